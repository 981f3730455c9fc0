import hashlib
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, JpegImagePlugin

from kipdee.errors import PayloadTooLargeError, UnsupportedMediaTypeError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
PHOTO_EDGE_PIXELS = 2000
PHOTO_QUALITY = 80
THUMBNAIL_EDGE_PIXELS = 280
THUMBNAIL_QUALITY = 60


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
    full = encode_jpeg(image, PHOTO_QUALITY)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return ProcessedPhoto(
        content_hash=hashlib.sha256(content).hexdigest(),
        full=full,
        thumbnail=encode_jpeg(image, THUMBNAIL_QUALITY),
    )


def decode_jpeg(content: bytes) -> Image.Image:
    try:
        # Unlike Image.open, this reads the header without Pillow's own, higher pixel limit.
        source = JpegImagePlugin.JpegImageFile(BytesIO(content))
        pixel_count = source.width * source.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise PayloadTooLargeError(f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}")
        source.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS), reducing_gap=1)
        image = ImageOps.exif_transpose(source).convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaTypeError("file is not a complete JPEG image") from error
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
