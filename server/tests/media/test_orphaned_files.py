import pytest
from sqlalchemy import delete

from kipdee.database import open_session
from kipdee.media.models import Media
from kipdee.media.orphaned_files import delete_orphaned_files
from kipdee.media.storage import PhotoSize, get_photo_path
from kipdee.settings import get_settings
from tests.support.photos import count_photo_files

KEYS = [f"{index:02x}" * 16 for index in range(20)]


def create_file(path):
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return path


@pytest.fixture(autouse=True)
async def media_directory(engine, customer, tmp_path, monkeypatch):
    """A media directory with 20 photos, each with a row and 2 files."""
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path)
    async with open_session(engine) as session:
        for key in KEYS:
            session.add(Media(key=key, user_id=customer.user_id, content_hash=key))
            for size in PhotoSize:
                create_file(get_photo_path(key, size))
    return tmp_path


async def delete_rows(engine, row_count):
    async with open_session(engine) as session:
        await session.execute(delete(Media).where(Media.key.in_(KEYS[:row_count])))


@pytest.mark.parametrize(("elapsed_hours", "expected_file_count"), [(23, 2), (25, 0)])
async def test_files_without_a_row_are_deleted_after_a_day(
    engine, advance_clock, elapsed_hours, expected_file_count
):
    await delete_rows(engine, 1)
    advance_clock(hours=elapsed_hours)

    await delete_orphaned_files(engine)

    assert count_photo_files(KEYS[0]) == expected_file_count


async def test_files_with_a_row_are_kept(engine, advance_clock):
    await delete_rows(engine, 1)
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert sum(map(count_photo_files, KEYS[1:])) == 38


@pytest.mark.parametrize("missing_row_count", [2, 10, 20])
async def test_no_file_is_deleted_when_over_5_percent_have_no_row(
    engine, advance_clock, missing_row_count
):
    await delete_rows(engine, missing_row_count)
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert sum(map(count_photo_files, KEYS)) == 40


async def test_empty_database_logs_an_error(engine, advance_clock, caplog):
    await delete_rows(engine, 20)
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    [record] = caplog.records
    assert record.levelname == "ERROR"
    assert "orphaned_count=40 of file_count=40" in record.message


async def test_temporary_file_of_an_interrupted_upload_is_deleted(
    engine, media_directory, advance_clock
):
    path = create_file(media_directory / "ab" / "tmp1234.tmp")
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert not path.exists()


async def test_file_outside_the_photo_directories_is_kept(engine, media_directory, advance_clock):
    path = create_file(media_directory / "lost+found" / "1234")
    advance_clock(days=2)

    await delete_orphaned_files(engine)

    assert path.exists()
