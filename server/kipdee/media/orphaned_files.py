"""Deletes the files without a row, which an interrupted upload or deletion leaves."""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.clock import get_current_time
from kipdee.database import open_session
from kipdee.media.models import Media
from kipdee.settings import get_settings

# An upload writes its files before its row commits, so a new file may have no row yet.
ORPHANED_FILE_LIFETIME = timedelta(days=1)
# Interruptions are rare, so a higher ratio indicates an empty, half-restored or wrong database.
MAX_ORPHANED_RATIO = 0.05

logger = logging.getLogger(__name__)


async def delete_orphaned_files(engine: AsyncEngine) -> None:
    file_count = 0
    orphaned_paths: list[Path] = []
    for directory in get_settings().media_directory.glob("[0-9a-f][0-9a-f]"):
        keys_by_path = await asyncio.to_thread(find_old_files, directory)
        stored_keys = await filter_stored_keys(engine, set(keys_by_path.values()))
        file_count += len(keys_by_path)
        orphaned_paths += [path for path, key in keys_by_path.items() if key not in stored_keys]

    if len(orphaned_paths) > MAX_ORPHANED_RATIO * file_count:
        logger.error(
            "deleted no file: orphaned_count=%s of file_count=%s exceeds MAX_ORPHANED_RATIO",
            len(orphaned_paths),
            file_count,
        )
        return
    for path in orphaned_paths:
        await asyncio.to_thread(path.unlink, missing_ok=True)


async def filter_stored_keys(engine: AsyncEngine, keys: set[str]) -> set[str]:
    async with open_session(engine) as session:
        return set(await session.scalars(select(Media.key).where(Media.key.in_(keys))))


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
