from pathlib import Path

from itsdangerous import BadData, URLSafeTimedSerializer

from kipdee.errors import NotFoundError
from kipdee.media.storage import PhotoSize, get_photo_path
from kipdee.settings import get_settings

SIGNED_URL_LIFETIME_SECONDS = 5 * 60
DOWNLOAD_PATH = "/media-files"


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt="media")


def create_signed_url(key: str, size: PhotoSize) -> str:
    return f"{DOWNLOAD_PATH}?signature={create_serializer().dumps([key, size])}"


def get_signed_photo_path(signature: str) -> Path:
    try:
        key, size = create_serializer().loads(signature, max_age=SIGNED_URL_LIFETIME_SECONDS)
    except BadData as error:
        raise NotFoundError("a photo with this unexpired signature") from error
    path = get_photo_path(key, PhotoSize(size))
    if not path.is_file():
        raise NotFoundError(f"file of key={key}")
    return path
