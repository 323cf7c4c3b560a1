"""Recolouring of the grey textures that themes use as backgrounds."""

import io

from PIL import Image, ImageOps

from ranzen.ooxml.images import DECODED_FORMATS, DECODING_ERRORS, JPEG_QUALITY
from ranzen.ooxml.office_format import Resource


def apply_duotone(content: bytes, dark_color: str, light_color: str) -> Resource | None:
    """Map black to `dark_color` and white to `light_color`. Return None if decoding fails."""
    output = io.BytesIO()
    try:
        with Image.open(io.BytesIO(content), formats=DECODED_FORMATS) as image:
            recolored = ImageOps.colorize(image.convert("L"), dark_color, light_color)
            recolored.save(output, "JPEG", quality=JPEG_QUALITY)
    except DECODING_ERRORS:
        return None
    return Resource(output.getvalue(), "image/jpeg")
