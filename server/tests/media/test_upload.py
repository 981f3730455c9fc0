import asyncio
import struct

import pytest
from PIL import Image
from sqlalchemy import select

from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.media.models import Media
from kipdee.media.storage import PhotoSize, delete_photo_files, get_photo_path
from tests.support.limits import set_hit_count
from tests.support.photos import create_image, encode_image, post_photo, upload_photo
from tests.support.request_body import CHUNK_BYTES, StreamedBody
from tests.support.responses import get_error, get_field_errors

MEGABYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
START_OF_FRAME_MARKER = b"\xff\xc0"


def create_image_with_declared_edge(edge_pixels):
    content = bytearray(create_image())
    size_offset = content.index(START_OF_FRAME_MARKER) + 5
    struct.pack_into(">HH", content, size_offset, edge_pixels, edge_pixels)
    return bytes(content)


def create_truncated_image(size):
    content = encode_image(Image.linear_gradient("L").resize(size))
    return content[: len(content) // 2]


ACCEPTED_FILES = {
    "baseline": create_image(),
    "progressive": create_image(progressive=True),
    "multi_picture": create_image(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (32, 24))]
    ),
    "greyscale": encode_image(Image.new("L", (64, 48))),
    "cmyk": encode_image(Image.new("CMYK", (64, 48))),
    "5_mb": create_image().ljust(5 * MEGABYTE),
}
UNSUPPORTED_FILES = {
    "png": create_image(image_format="PNG"),
    "webp": create_image(image_format="WEBP"),
    "text": b"not an image",
    "empty": b"",
    "truncated_header": create_image()[:100],
    "truncated_small": create_truncated_image((640, 480)),
    "truncated_large": create_truncated_image((2400, 1800)),
}
OVERSIZE_FILES = {
    "5_mb_and_1_byte": create_image().ljust(5 * MEGABYTE + 1),
    "declares_9000_pixels": create_image_with_declared_edge(9000),
    "declares_20000_pixels": create_image_with_declared_edge(20_000),
}


async def list_media(engine):
    async with open_session(engine) as session:
        return (await session.scalars(select(Media))).all()


@pytest.mark.parametrize("file_name", ACCEPTED_FILES)
async def test_upload_accepts_a_jpeg(customer, file_name):
    response = await post_photo(customer, ACCEPTED_FILES[file_name])

    assert response.status_code == 201


@pytest.mark.parametrize("file_name", UNSUPPORTED_FILES)
async def test_upload_returns_415_for_another_file_named_jpg(customer, file_name):
    response = await post_photo(customer, UNSUPPORTED_FILES[file_name])

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("file_name", OVERSIZE_FILES)
async def test_upload_returns_413_for_too_many_bytes_or_pixels(customer, file_name):
    response = await post_photo(customer, OVERSIZE_FILES[file_name])

    assert get_error(response) == (413, "payload_too_large")


async def test_50_mb_upload_is_refused_before_the_body_is_read(customer):
    body = StreamedBody(50 * MEGABYTE, FILE_PART_HEADER)
    headers = MULTIPART_HEADERS | {"Content-Length": str(len(body.content))}

    response = await customer.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_bytes) == (413, 0)


async def test_chunked_50_mb_upload_is_refused_at_the_limit(customer):
    body = StreamedBody(50 * MEGABYTE, FILE_PART_HEADER)

    response = await customer.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_bytes <= 5 * MEGABYTE + CHUNK_BYTES


async def test_anonymous_upload_is_refused_before_the_body_is_read(client):
    body = StreamedBody(MEGABYTE, FILE_PART_HEADER)

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.read_bytes) == (401, 0)


async def test_upload_holds_no_database_connection_while_the_body_arrives(engine, customer):
    connection_counts = []

    async def stream_body():
        yield FILE_PART_HEADER
        connection_counts.append(engine.pool.checkedout())
        yield create_image() + b"\r\n--part--\r\n"

    response = await customer.post("/media", content=stream_body(), headers=MULTIPART_HEADERS)

    assert (response.status_code, connection_counts) == (201, [0])


@pytest.mark.parametrize(
    "request_options",
    [{}, {"json": {"file": "photo"}}, {"data": {"file": "photo"}}, {"files": {"photo": b"photo"}}],
)
async def test_upload_requires_a_file_part(customer, request_options):
    response = await customer.post("/media", **request_options)

    assert get_field_errors(response) == {"file": "required"}


@pytest.mark.parametrize(
    "request_options",
    [
        pytest.param({"files": [("file", b"one"), ("file", b"two")]}, id="two_files"),
        pytest.param({"content": b"no parts", "headers": MULTIPART_HEADERS}, id="no_parts"),
        pytest.param({"headers": {"Content-Type": "multipart/form-data"}}, id="no_boundary"),
    ],
)
async def test_upload_returns_400_for_a_malformed_form(customer, request_options):
    response = await customer.post("/media", **request_options)

    assert get_error(response) == (400, "bad_request")


@pytest.mark.usefixtures("full_pool")
async def test_parallel_uploads_of_the_same_bytes_get_one_key(engine, customer):
    keys = await asyncio.gather(*(upload_photo(customer) for _ in range(10)))

    [media] = await list_media(engine)
    assert set(keys) == {media.key}


async def test_same_bytes_from_another_user_get_another_key(factory, customer):
    other_key = await upload_photo(await factory.create_customer())

    assert await upload_photo(customer) != other_key


async def test_repeated_upload_restarts_the_retention_period(
    engine, customer, freeze_clock, advance_clock
):
    await upload_photo(customer)
    advance_clock(minutes=10)

    await upload_photo(customer)

    [media] = await list_media(engine)
    assert media.uploaded_at == get_current_time()


async def test_repeated_upload_restores_missing_files(customer):
    key = await upload_photo(customer)
    delete_photo_files(key)

    await upload_photo(customer)

    assert all(get_photo_path(key, size).is_file() for size in PhotoSize)


@pytest.mark.parametrize(
    ("upload_count", "elapsed_hours", "expected_status"),
    [(199, 0, 201), (200, 0, 429), (200, 23, 429), (200, 24, 201)],
)
async def test_user_gets_200_uploads_a_day(
    factory, engine, customer, advance_clock, upload_count, elapsed_hours, expected_status
):
    await upload_photo(customer)
    await set_hit_count(engine, upload_count)
    advance_clock(hours=elapsed_hours)

    response = await post_photo(await factory.sign_in(customer), create_image())

    assert response.status_code == expected_status


async def test_refused_file_counts_towards_the_limit(engine, customer):
    await upload_photo(customer)
    await set_hit_count(engine, 199)
    await post_photo(customer, UNSUPPORTED_FILES["png"])

    response = await post_photo(customer, create_image())

    assert get_error(response) == (429, "rate_limited")


async def test_upload_limit_is_per_user(factory, engine, customer):
    await upload_photo(customer)
    await set_hit_count(engine, 200)

    response = await post_photo(await factory.create_customer(), create_image())

    assert response.status_code == 201
