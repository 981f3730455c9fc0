from unittest.mock import patch

import pytest

from kipdee.database import open_session
from kipdee.media import cleanup
from kipdee.media.cleanup import delete_unreferenced_media
from kipdee.media.models import Media
from kipdee.media.service import check_media_ownership
from kipdee.models import Base
from tests.support.photos import count_photo_files, upload_photo
from tests.support.rows import count_rows


async def test_unreferenced_photo_is_deleted_after_30_days(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=30)

    await delete_unreferenced_media(engine)

    assert (await count_rows(engine, Media), count_photo_files(key)) == (0, 0)


async def test_unreferenced_photo_is_kept_for_29_days(engine, customer, advance_clock):
    key = await upload_photo(customer)
    advance_clock(days=29)

    await delete_unreferenced_media(engine)

    assert (await count_rows(engine, Media), count_photo_files(key)) == (1, 2)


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

    assert (await count_rows(engine, Media), count_photo_files(key)) == (1, 2)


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
