"""Decodes untrusted images, so it runs only through `run_with_limits`."""

from io import BytesIO
from pathlib import Path

from ranzen.ooxml.images import DECODING_ERRORS
from ranzen.ooxml.office_format import Resource
from ranzen.previews.rendering import load_image

# Fills an A4 page at 200 dpi, or a slide on a projector.
MAX_IMAGE_SIZE = 2400
JPEG_QUALITY = 85
MAX_GRAPHIC_COLOR_COUNT = 4096


def convert_image(file_path: Path) -> tuple[Resource, tuple[int, int]] | None:
    """Return an upright PNG or JPEG with its size, or None if the file is not an image.

    The result has none of the original's metadata, such as the location of a child's photo.
    """
    try:
        image = load_image(file_path, MAX_IMAGE_SIZE)
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    except DECODING_ERRORS:
        return None
    image.info.clear()
    is_photo = image.mode == "RGB" and image.getcolors(MAX_GRAPHIC_COLOR_COUNT) is None
    image_format = "jpeg" if is_photo else "png"
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return Resource(output.getvalue(), f"image/{image_format}"), image.size
