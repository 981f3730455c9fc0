import asyncio

from fastapi import APIRouter
from fastapi.responses import FileResponse

from kipdee.audit.service import record_document_view
from kipdee.console.context import Context
from kipdee.errors import NotFoundError
from kipdee.media.models import Media
from kipdee.media.schemas import StorageKey
from kipdee.media.storage import PhotoSize, get_photo_path

router = APIRouter(prefix="/photos")


@router.get("/{key}")
async def download_photo(context: Context, key: StorageKey) -> FileResponse:
    media = await context.session.get(Media, key)
    path = get_photo_path(key, PhotoSize.FULL)
    if media is None or not await asyncio.to_thread(path.is_file):
        raise NotFoundError(f"photo key={key}")
    record_document_view(context.session, context.staff.id, media.user_id)
    return FileResponse(path, media_type="image/jpeg")
