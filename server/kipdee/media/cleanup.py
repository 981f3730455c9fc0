"""Deletes the photos that no record uses."""

import asyncio
from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.clock import get_current_time
from kipdee.collateral.models import CollateralPhoto
from kipdee.database import open_session
from kipdee.kyc.models import IdDocument
from kipdee.media.models import Media
from kipdee.media.storage import delete_photo_files

UNREFERENCED_MEDIA_LIFETIME = timedelta(days=30)
BATCH_SIZE = 500
REFERENCING_COLUMNS = [IdDocument.front_key, IdDocument.back_key, CollateralPhoto.storage_key]


async def delete_unreferenced_media(engine: AsyncEngine) -> None:
    """Delete the rows first: an interruption then leaves orphaned files, never a dangling row."""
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
