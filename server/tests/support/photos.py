from io import BytesIO

from PIL import Image


def create_image(size=(64, 48), color="teal", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photo(client, content):
    return await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_photo(client, color="teal"):
    """Return the storage key of a new photo."""
    response = await post_photo(client, create_image(color=color))
    return response.raise_for_status().json()["key"]
