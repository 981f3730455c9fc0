import math

import pytest

from tests.support.collateral import DETAILS_BY_TYPE
from tests.support.request_body import CHUNK_BYTES, StreamedBody
from tests.support.responses import get_error
from tests.support.valid_requests import create_valid_request

MAX_BODY_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
VALID_BODY = b'{"language": "lo"}'
# PostgreSQL refuses each of these, and Pydantic accepts them unless a field type says otherwise.
UNSTORABLE_VALUES = ["noy-field-1\x00", "noy-field-1\ud800", math.nan, math.inf, 10**400]
JSON_ROUTES = [
    ("POST /auth/register", {}),
    ("POST /auth/verify", {}),
    ("POST /auth/login", {}),
    ("POST /auth/forgot", {}),
    ("POST /auth/reset", {}),
    ("POST /auth/refresh", {}),
    ("POST /auth/change-password", {}),
    ("PATCH /me", {}),
    ("PUT /kyc", {"kind": "individual"}),
    ("PUT /kyc", {"kind": "business"}),
    ("POST /applications", {}),
    ("POST /applications/{id}/submit", {}),
    ("PATCH /collateral/{id}", {}),
    *(("POST /collateral", {"collateral_type": name}) for name in DETAILS_BY_TYPE),
]


def walk_pointers(value, pointer="body"):
    if isinstance(value, dict):
        for name, child in value.items():
            yield from walk_pointers(child, f"{pointer}.{name}")
    else:
        yield pointer


@pytest.mark.parametrize(("route", "options"), JSON_ROUTES, ids=str)
async def test_every_field_refuses_unstorable_values(factory, route, options):
    request = await create_valid_request(factory, route, **options)

    status_codes = {
        (pointer, value): (await request.replace_input(pointer, value).send_request()).status_code
        for pointer in walk_pointers(request.inputs["body"])
        for value in UNSTORABLE_VALUES
    }

    assert status_codes == dict.fromkeys(status_codes, 422)


@pytest.mark.parametrize(
    ("url", "expected_error"),
    [
        ("/applications/%00", (422, "invalid_input")),
        ("/media/%00", (422, "invalid_input")),
        ("/activity?limit=NaN", (422, "invalid_input")),
        ("/media-files?signature=%00", (404, "not_found")),
        ("/media-files?signature=%ED%A0%80.a.b", (404, "not_found")),
    ],
)
async def test_malformed_url_parameter_is_refused(customer, url, expected_error):
    response = await customer.get(url)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_input"), id="empty"),
        pytest.param(b'{"language":', (422, "invalid_input"), id="truncated"),
        pytest.param(b"[]", (422, "invalid_input"), id="array"),
        pytest.param(b'{"language": "\xff"}', (400, "bad_request"), id="invalid_utf8"),
        pytest.param(b"[" * 20_000, (400, "bad_request"), id="deep_nesting"),
        pytest.param(b"9" * 20_000, (400, "bad_request"), id="20000_digits"),
    ],
)
async def test_malformed_json_is_refused(customer, content, expected_error):
    response = await customer.patch("/me", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 200), (MAX_BODY_BYTES + 1, 413)]
)
async def test_json_body_is_at_most_64_kb(customer, byte_count, expected_status):
    content = VALID_BODY.ljust(byte_count)

    response = await customer.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_json_body_is_refused_at_the_limit(customer):
    body = StreamedBody(10 * MAX_BODY_BYTES, VALID_BODY)

    response = await customer.patch("/me", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_bytes <= MAX_BODY_BYTES + CHUNK_BYTES
