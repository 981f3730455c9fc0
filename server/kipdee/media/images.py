import hashlib
import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image

from kipdee.errors import PayloadTooLargeError, UnsupportedMediaTypeError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
# Keeps the short edge of a thumbnail above 0 pixels.
MAX_ASPECT_RATIO = 100
PHOTO_EDGE_PIXELS = 2000
PHOTO_QUALITY = 80
# These keep even a square thumbnail of random noise under 25 KB.
THUMBNAIL_EDGE_PIXELS = 240
THUMBNAIL_QUALITY = 50
# ImageOps.exif_transpose also rewrites the other EXIF tags, and raises on one of the wrong type.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedPhoto:
    content_hash: str
    full: bytes
    thumbnail: bytes


def process_photo(content: bytes) -> ProcessedPhoto:
    """Re-encode an uploaded JPEG upright, scaled down and without metadata."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"byte_count={len(content)} exceeds {MAX_UPLOAD_BYTES}")
    image = decode_jpeg(content)
    # Optimizing holds the GIL for the whole image, which blocks the event loop at this size.
    full = encode_jpeg(image, PHOTO_QUALITY, optimize=False)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return ProcessedPhoto(
        content_hash=hashlib.sha256(content).hexdigest(),
        full=full,
        thumbnail=encode_jpeg(image, THUMBNAIL_QUALITY, optimize=True),
    )


def decode_jpeg(content: bytes) -> Image.Image:
    try:
        # Reads the header only. "JPEG" includes multi-picture (MPO) files.
        source = Image.open(BytesIO(content), formats=["JPEG"])
        check_dimensions(source)
        transpose = TRANSPOSE_BY_ORIENTATION.get(source.getexif().get(ExifTags.Base.Orientation, 1))
        source.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS), reducing_gap=1)
        image = source.convert("RGB")
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"pixel_count exceeds {MAX_PIXEL_COUNT}") from error
    except (IndexError, OSError, SyntaxError, ValueError, struct.error) as error:
        raise UnsupportedMediaTypeError("file is not a complete JPEG image") from error
    image.info.clear()
    return image if transpose is None else image.transpose(transpose)


def check_dimensions(image: Image.Image) -> None:
    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}")
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        raise UnsupportedMediaTypeError(
            f"size={image.size} exceeds aspect_ratio={MAX_ASPECT_RATIO}"
        )


def encode_jpeg(image: Image.Image, quality: int, *, optimize: bool) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=optimize)
    return output.getvalue()
