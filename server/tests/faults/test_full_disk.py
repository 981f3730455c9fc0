import resource
from contextlib import contextmanager

import pytest
from starlette.formparsers import MultiPartParser

from kipdee.media.models import Media
from kipdee.settings import get_settings
from tests.support.photos import create_image, post_photo
from tests.support.responses import get_error
from tests.support.rows import count_rows

FREE_BYTES = 100
# An upload above `spool_max_size` goes to a temporary file before the route reads it.
CONTENT_BY_FAILING_FILE = {
    "photo": create_image(),
    "spool": create_image() + bytes(MultiPartParser.spool_max_size),
}


@pytest.fixture(params=CONTENT_BY_FAILING_FILE)
def content(request):
    return CONTENT_BY_FAILING_FILE[request.param]


@contextmanager
def simulate_full_disk():
    """Make the kernel refuse writes past `FREE_BYTES` in any file. A mount would need root."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (FREE_BYTES, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


def list_media_files():
    return set(get_settings().media_directory.glob("*/*"))


async def test_upload_returns_503(customer, content):
    with simulate_full_disk():
        response = await post_photo(customer, content)

    assert get_error(response) == (503, "service_unavailable")


async def test_upload_stores_no_row(engine, customer, content):
    with simulate_full_disk():
        await post_photo(customer, content)

    assert await count_rows(engine, Media) == 0


async def test_upload_leaves_no_partial_file(customer, content):
    earlier_files = list_media_files()

    with simulate_full_disk():
        await post_photo(customer, content)

    assert list_media_files() == earlier_files


async def test_upload_succeeds_when_the_disk_has_space_again(customer, content):
    with simulate_full_disk():
        await post_photo(customer, content)

    assert (await post_photo(customer, content)).status_code == 201
