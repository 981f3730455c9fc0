import asyncio
import secrets
import uuid
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import BinaryIO

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.clock import get_current_time
from kipdee.errors import ErrorCode, NotFoundError
from kipdee.media.images import ProcessedPhoto, process_photo
from kipdee.media.models import Media
from kipdee.media.storage import write_photo_files
from kipdee.rate_limits.service import RateLimit, commit_hit

UPLOAD_LIMIT = RateLimit("uploads_per_day", 200, timedelta(days=1))

# One thread bounds the memory that concurrent uploads use for decoded pixels.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def process_upload(
    session: AsyncSession, user_id: uuid.UUID, file: BinaryIO
) -> ProcessedPhoto:
    await commit_hit(session, UPLOAD_LIMIT, str(user_id))
    # Reading in the thread keeps a queued upload on disk, not in memory.
    return await asyncio.get_running_loop().run_in_executor(
        image_executor, lambda: process_photo(file.read())
    )


async def store_photo(session: AsyncSession, user_id: uuid.UUID, photo: ProcessedPhoto) -> str:
    """Return the photo's storage key, which is the same for a repeated upload."""
    result = await session.execute(
        insert(Media)
        .values(key=secrets.token_hex(16), user_id=user_id, content_hash=photo.content_hash)
        .on_conflict_do_update(
            index_elements=[Media.user_id, Media.content_hash],
            set_={"uploaded_at": get_current_time()},
        )
        .returning(Media.key)
    )
    key = result.scalar_one()
    await asyncio.to_thread(write_photo_files, key, photo)
    return key


async def check_media_ownership(
    session: AsyncSession, user_id: uuid.UUID, keys: Collection[str]
) -> None:
    # FOR KEY SHARE keeps the cleanup task from deleting a row that is about to be referenced.
    owned_keys = await session.scalars(
        select(Media.key)
        .where(Media.user_id == user_id, Media.key.in_(keys))
        .with_for_update(read=True, key_share=True)
    )
    if missing_keys := set(keys) - set(owned_keys):
        raise NotFoundError(f"key={min(missing_keys)}", ErrorCode.MEDIA_NOT_FOUND)
