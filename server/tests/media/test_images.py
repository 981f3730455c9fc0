import random
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps, TiffTags

from kipdee.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from kipdee.media.images import process_photo
from tests.support.photos import create_image, encode_image


def open_image(content):
    return Image.open(BytesIO(content))


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "PRIVATE"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (17.0, 58.0, 0.0)
    return exif.tobytes()


def pack_tag(tag, value_type):
    return struct.pack(">HH", tag, value_type)


def create_noise(size):
    return Image.frombytes("L", size, random.Random(1).randbytes(size[0] * size[1]))


def find_white_box(image):
    return image.convert("1", dither=Image.Dither.NONE).getbbox()


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4000, 3000), (2000, 1500)),
        ((1000, 2500), (800, 2000)),
        ((5000, 5000), (2000, 2000)),
        ((640, 480), (640, 480)),
        ((4000, 40), (2000, 20)),
    ],
)
def test_photo_is_at_most_2000_pixels_long(size, expected_size):
    photo = process_photo(create_image(size))

    assert open_image(photo.full).size == expected_size


def test_photo_above_25_megapixels_is_refused():
    with pytest.raises(PayloadTooLargeError, match="pixel_count=25005000"):
        process_photo(encode_image(Image.new("L", (5001, 5000))))


@pytest.mark.parametrize("size", [(4000, 1), (1, 600)])
def test_photo_too_narrow_for_a_thumbnail_is_refused(size):
    with pytest.raises(UnsupportedMediaTypeError, match="aspect_ratio"):
        process_photo(create_image(size))


@pytest.mark.parametrize("orientation", range(10))
def test_photo_is_stored_upright(orientation):
    image = Image.new("L", (64, 32))
    image.paste(255, (0, 0, 16, 16))
    content = encode_image(image, exif=create_exif(orientation))

    photo = process_photo(content)

    stored, expected = open_image(photo.full), ImageOps.exif_transpose(open_image(content))
    assert (stored.size, find_white_box(stored)) == (expected.size, find_white_box(expected))


def test_photo_with_a_mistyped_exif_tag_is_stored_upright():
    exif = create_exif(orientation=6).replace(
        pack_tag(ExifTags.Base.Make, TiffTags.ASCII),
        pack_tag(ExifTags.Base.ImageWidth, TiffTags.ASCII),
    )

    photo = process_photo(create_image((64, 48), exif=exif))

    assert open_image(photo.full).size == (48, 64)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize(
    "exif",
    [
        pytest.param(b"Exif\0\0not a TIFF header", id="invalid_header"),
        pytest.param(create_exif()[:12], id="truncated_header"),
        pytest.param(
            create_exif().replace(
                pack_tag(ExifTags.Base.Orientation, TiffTags.SHORT),
                pack_tag(ExifTags.Base.Orientation, TiffTags.RATIONAL),
            ),
            id="orientation_outside_the_file",
        ),
    ],
)
def test_photo_with_an_unreadable_orientation_is_refused(exif):
    with pytest.raises(UnsupportedMediaTypeError):
        process_photo(create_image(exif=exif, dpi=(72, 72)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_image(exif=create_exif()), id="exif"),
        pytest.param(create_image(comment="PRIVATE"), id="comment"),
        pytest.param(create_image(xmp=b"PRIVATE"), id="xmp"),
        pytest.param(create_image() + b"PRIVATE", id="trailing_data"),
    ],
)
def test_metadata_is_removed(content):
    photo = process_photo(content)

    expected = process_photo(create_image())
    assert (photo.full, photo.thumbnail) == (expected.full, expected.thumbnail)


def test_thumbnail_of_a_detailed_photo_is_under_25_kb():
    # Noise at the thumbnail's own resolution is the least compressible content.
    image = create_noise((240, 240))

    photo = process_photo(encode_image(image))

    assert len(photo.thumbnail) < 25_000


def test_thumbnail_keeps_the_aspect_ratio():
    photo = process_photo(create_image((1500, 2000)))

    assert open_image(photo.thumbnail).size == (180, 240)
