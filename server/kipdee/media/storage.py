"""Photo files under `MEDIA_DIRECTORY`. These functions block, so call them in a thread."""

import os
import tempfile
from enum import StrEnum, auto
from pathlib import Path

from kipdee.errors import ServiceUnavailableError
from kipdee.media.images import ProcessedPhoto
from kipdee.settings import get_settings


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_photo_path(key: str, size: PhotoSize) -> Path:
    return get_settings().media_directory / key[:2] / f"{key}.{size}.jpg"


def write_photo_files(key: str, photo: ProcessedPhoto) -> None:
    directory = get_photo_path(key, PhotoSize.FULL).parent
    try:
        directory.mkdir(mode=0o700, exist_ok=True)
        write_file_atomically(get_photo_path(key, PhotoSize.FULL), photo.full)
        write_file_atomically(get_photo_path(key, PhotoSize.THUMBNAIL), photo.thumbnail)
        sync_directory(directory)
        sync_directory(directory.parent)
    except OSError as error:
        raise ServiceUnavailableError(f"media write failed with errno={error.errno}") from error


def delete_photo_files(key: str) -> None:
    for size in PhotoSize:
        get_photo_path(key, size).unlink(missing_ok=True)


def write_file_atomically(path: Path, content: bytes) -> None:
    descriptor, temporary_name = tempfile.mkstemp(dir=path.parent, suffix=".tmp")
    temporary_path = Path(temporary_name)
    try:
        with os.fdopen(descriptor, "wb") as file:
            file.write(content)
            file.flush()
            os.fsync(descriptor)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
