from unittest.mock import patch

import pytest

from kipdee.database import open_session
from kipdee.media import cleanup
from kipdee.media.cleanup import delete_orphaned_files, delete_unreferenced_media
from kipdee.media.images import process_photo
from kipdee.media.models import Media
from kipdee.media.service import check_media_ownership
from kipdee.media.storage import PhotoSize, get_photo_path, write_photo_files
from kipdee.models import Base
from kipdee.settings import get_settings
from tests.support.photos import create_image, upload_photo
from tests.support.rows import count_rows

ORPHANED_KEY = "ab" * 16


def count_files(key):
    return sum(get_photo_path(key, size).exists() for size in PhotoSize)


def create_media_file(relative_path):
    path = get_settings().media_directory / relative_path
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return path


async def test_unreferenced_photo_is_deleted_after_30_days(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=30)

    await delete_unreferenced_media(engine)

    assert (await count_rows(engine, Media), count_files(key)) == (0, 0)


async def test_unreferenced_photo_is_kept_for_29_days(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=29)

    await delete_unreferenced_media(engine)

    assert (await count_rows(engine, Media), count_files(key)) == (1, 2)


async def test_repeated_upload_restarts_the_30_days(engine, customer, advance_clock):
    await upload_photo(customer)
    advance_clock(minutes=10)
    await upload_photo(customer)
    advance_clock(days=30, minutes=-5)

    await delete_unreferenced_media(engine)

    assert await count_rows(engine, Media) == 1


async def test_photos_of_kyc_and_collateral_are_kept(engine, factory, customer, advance_clock):
    await factory.create_kyc(customer, "draft")
    await factory.create_collateral(customer)
    advance_clock(days=31)

    await delete_unreferenced_media(engine)

    assert await count_rows(engine, Media) == 3


async def test_photo_that_a_request_is_about_to_reference_is_kept(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=31)

    async with open_session(engine) as session:
        await check_media_ownership(session, customer.user_id, [key])
        await delete_unreferenced_media(engine)

    assert (await count_rows(engine, Media), count_files(key)) == (1, 2)


async def test_cleanup_continues_past_the_first_batch(engine, customer, advance_clock):
    for color in ("red", "green", "blue"):
        await upload_photo(customer, color)
    advance_clock(days=31)

    with patch.object(cleanup, "BATCH_SIZE", 2):
        await delete_unreferenced_media(engine)

    assert await count_rows(engine, Media) == 0


async def test_row_is_deleted_before_its_files(engine, customer, advance_clock):
    await upload_photo(customer)
    advance_clock(days=31)

    with patch("os.unlink", side_effect=PermissionError), pytest.raises(PermissionError):
        await delete_unreferenced_media(engine)

    assert await count_rows(engine, Media) == 0


def test_cleanup_checks_every_foreign_key_to_media():
    foreign_keys = [key for table in Base.metadata.sorted_tables for key in table.foreign_keys]

    columns = {key.parent for key in foreign_keys if key.references(Media.__table__)}

    assert columns == {attribute.expression for attribute in cleanup.REFERENCING_COLUMNS}


@pytest.mark.parametrize(("elapsed_hours", "expected_file_count"), [(23, 2), (25, 0)])
async def test_files_without_a_row_are_deleted_after_a_day(
    engine, advance_clock, elapsed_hours, expected_file_count
):
    write_photo_files(ORPHANED_KEY, process_photo(create_image()))
    advance_clock(hours=elapsed_hours)

    await delete_orphaned_files(engine)

    assert count_files(ORPHANED_KEY) == expected_file_count


async def test_files_with_a_row_are_kept(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert count_files(key) == 2


async def test_temporary_file_of_an_interrupted_upload_is_deleted(engine, advance_clock):
    path = create_media_file("ab/tmp1234.tmp")
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert not path.exists()


async def test_file_outside_the_photo_directories_is_kept(engine, advance_clock):
    path = create_media_file("lost+found/1234")
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert path.exists()
