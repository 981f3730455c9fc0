"""Draws sample documents, each marked as a specimen."""

from io import BytesIO

from PIL import Image, ImageDraw

IMAGE_SIZE = (1600, 1200)


def draw_specimen(title: str, lines: list[str], *, has_portrait: bool = False) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "#9C8468")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle(
        (110, 150, 1490, 1050), 60, fill="#E6F0F7" if has_portrait else "#FBF3DC"
    )
    draw.rounded_rectangle((180, 220, 1420, 340), 30, fill="#7F9FC4")
    draw.text((800, 280), title.upper(), fill="white", anchor="mm", font_size=64)
    if has_portrait:
        draw.rounded_rectangle((180, 400, 520, 820), 24, fill="#B9CCE2")
        draw.ellipse((270, 460, 430, 620), fill="#5F7FA6")
        draw.pieslice((210, 660, 490, 980), 180, 360, fill="#5F7FA6")
    text_position = (580 if has_portrait else 200, 420)
    draw.multiline_text(text_position, "\n".join(lines), fill="#33445C", font_size=64, spacing=44)
    draw.text((800, 930), "SPECIMEN", fill="#C0262D", anchor="mm", font_size=130)
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
