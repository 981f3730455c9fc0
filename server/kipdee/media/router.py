from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import BinaryIO

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from kipdee.auth.dependencies import CurrentUser
from kipdee.auth.users import lock_active_user
from kipdee.database import Session
from kipdee.errors import DomainError, ErrorCode, FieldErrorCode, InvalidInputError
from kipdee.media import service
from kipdee.media.images import MAX_UPLOAD_BYTES
from kipdee.media.schemas import MediaKeyRead, MediaUrlsRead, StorageKey
from kipdee.media.signed_urls import DOWNLOAD_PATH, create_signed_url, get_signed_photo_path
from kipdee.media.storage import PhotoSize

MULTIPART_OVERHEAD_BYTES = 4096
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        }
    },
}

router = APIRouter(tags=["media"])


# With an UploadFile parameter, FastAPI would read the whole body before authenticating.
@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_photo(request: Request, session: Session, user: CurrentUser) -> MediaKeyRead:
    """Store a JPEG of up to 5 MB and 25 megapixels."""
    # Return the connection to the pool: the body can take minutes on a slow network.
    await session.commit()
    async with open_file_part(request) as file:
        photo = await service.process_upload(session, user.id, file)
    await lock_active_user(session, user.id)
    return MediaKeyRead(key=await service.store_photo(session, user.id, photo))


@router.get("/media/{key}")
async def get_photo_urls(session: Session, user: CurrentUser, key: StorageKey) -> MediaUrlsRead:
    """Return signed URLs for one of the customer's photos."""
    await service.check_media_ownership(session, user.id, [key])
    return MediaUrlsRead(
        url=create_signed_url(key, PhotoSize.FULL),
        thumbnail_url=create_signed_url(key, PhotoSize.THUMBNAIL),
    )


@router.get(DOWNLOAD_PATH, responses={200: {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}}})
def download_photo(signature: str) -> FileResponse:
    """Return the photo that a signed URL names."""
    return FileResponse(get_signed_photo_path(signature), media_type="image/jpeg")


@asynccontextmanager
async def open_file_part(request: Request) -> AsyncIterator[BinaryIO]:
    try:
        async with request.form(max_files=1) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidInputError({"file": FieldErrorCode.REQUIRED})
            yield file.file
    except ClientDisconnect as error:
        raise DomainError(ErrorCode.BAD_REQUEST, "client disconnected during upload") from error
