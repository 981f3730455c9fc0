from io import BytesIO

from PIL import Image

from kipdee.media.storage import PhotoSize, get_photo_path


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_image(size=(64, 48), color="teal", image_format="JPEG", **save_options):
    return encode_image(Image.new("RGB", size, color), image_format, **save_options)


async def post_photo(client, content):
    return await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_photo(client, color="teal"):
    """Return the storage key of a new photo."""
    response = await post_photo(client, create_image(color=color))
    return response.raise_for_status().json()["key"]


def count_photo_files(key):
    return sum(get_photo_path(key, size).exists() for size in PhotoSize)
