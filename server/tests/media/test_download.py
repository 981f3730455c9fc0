from io import BytesIO

import pytest
from PIL import Image

from kipdee.media.storage import delete_photo_files
from tests.support.photos import create_image, post_photo
from tests.support.responses import get_error


@pytest.fixture
async def key(customer):
    return (await post_photo(customer, create_image((800, 600)))).json()["key"]


@pytest.fixture
async def urls(customer, key, freeze_clock):
    return (await customer.get(f"/media/{key}")).json()


@pytest.mark.parametrize(
    ("url_name", "expected_size"), [("url", (800, 600)), ("thumbnailUrl", (240, 180))]
)
async def test_signed_url_returns_the_jpeg_without_a_token(client, urls, url_name, expected_size):
    response = await client.get(urls[url_name])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == expected_size


async def test_photo_is_not_cacheable(client, urls):
    response = await client.get(urls["url"])

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(300, 200), (301, 404)])
async def test_signed_url_lasts_5_minutes(
    client, urls, advance_clock, elapsed_seconds, expected_status
):
    advance_clock(seconds=elapsed_seconds)

    response = await client.get(urls["url"])

    assert response.status_code == expected_status


async def test_signature_of_another_url_is_refused(client, urls):
    unsigned_url, _ = urls["url"].rsplit(".", 1)
    _, thumbnail_signature = urls["thumbnailUrl"].rsplit(".", 1)

    response = await client.get(f"{unsigned_url}.{thumbnail_signature}")

    assert get_error(response) == (404, "not_found")


async def test_storage_key_is_not_a_signature(client, key):
    response = await client.get("/media-files", params={"signature": key})

    assert get_error(response) == (404, "not_found")


async def test_signed_url_returns_404_when_the_file_is_deleted(client, key, urls):
    delete_photo_files(key)

    response = await client.get(urls["url"])

    assert get_error(response) == (404, "not_found")
