"""Deletes the photos that no record uses."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.clock import get_current_time
from kipdee.collateral.models import CollateralPhoto
from kipdee.database import open_session
from kipdee.kyc.models import IdDocument
from kipdee.media.models import Media
from kipdee.media.storage import delete_photo_files
from kipdee.settings import get_settings

UNREFERENCED_MEDIA_LIFETIME = timedelta(days=30)
# An upload writes its files before its row commits, so a new file may have no row yet.
ORPHANED_FILE_LIFETIME = timedelta(days=1)
BATCH_SIZE = 500
REFERENCING_COLUMNS = [IdDocument.front_key, IdDocument.back_key, CollateralPhoto.storage_key]


async def delete_unreferenced_media(engine: AsyncEngine) -> None:
    """Delete the rows first: an interruption then leaves orphaned files, never a broken row."""
    while keys := await delete_unreferenced_rows(engine):
        for key in keys:
            await asyncio.to_thread(delete_photo_files, key)


async def delete_unreferenced_rows(engine: AsyncEngine) -> list[str]:
    """Commit the deletion of one batch and return its keys. A request's locked rows stay."""
    batch = (
        select(Media.key)
        .where(Media.uploaded_at <= get_current_time() - UNREFERENCED_MEDIA_LIFETIME)
        .where(*(~exists().where(column == Media.key) for column in REFERENCING_COLUMNS))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with open_session(engine) as session:
        keys = list(await session.scalars(batch))
        await session.execute(delete(Media).where(Media.key.in_(keys)))
    return keys


async def delete_orphaned_files(engine: AsyncEngine) -> None:
    """Delete the files without a row, which an interrupted upload or deletion leaves."""
    for directory in get_settings().media_directory.glob("[0-9a-f][0-9a-f]"):
        keys_by_path = await asyncio.to_thread(find_old_files, directory)
        async with open_session(engine) as session:
            statement = select(Media.key).where(Media.key.in_(set(keys_by_path.values())))
            stored_keys = set(await session.scalars(statement))
        for path, key in keys_by_path.items():
            if key not in stored_keys:
                await asyncio.to_thread(path.unlink, missing_ok=True)


def find_old_files(directory: Path) -> dict[Path, str]:
    """Map each file older than `ORPHANED_FILE_LIFETIME` to the storage key in its name."""
    cutoff = (get_current_time() - ORPHANED_FILE_LIFETIME).timestamp()
    keys_by_path = {}
    for path in directory.iterdir():
        # A concurrent upload can rename its temporary file after the listing.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime <= cutoff:
                keys_by_path[path] = path.name.partition(".")[0]
    return keys_by_path
