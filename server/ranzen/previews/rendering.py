"""Decodes untrusted files, so it runs only through `run_with_limits`."""

from io import BytesIO
from pathlib import Path

import pillow_heif
import pypdfium2
from PIL import Image, ImageOps

WEBP_QUALITY = 75
# Pillow picks a decoder by content, and some others, such as EPS, start external programs.
IMAGE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "BMP", "TIFF", "AVIF", "HEIF")


class UnreadableFileError(Exception):
    """The file is damaged or is not of its extension's type."""


class PasswordRequiredError(Exception):
    """The PDF opens only with a password."""


def render_image(file_path: Path, max_size: int, is_pdf: bool) -> bytes:
    """Return a WebP image without the original's metadata, such as a photo's location."""
    try:
        decode_file = _render_first_page if is_pdf else load_image
        image = decode_file(file_path, max_size)
        output = BytesIO()
        image.convert("RGBA").save(output, "WEBP", quality=WEBP_QUALITY)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise PasswordRequiredError from None
        raise UnreadableFileError(repr(error)) from None
    except Exception as error:
        raise UnreadableFileError(repr(error)) from None
    return output.getvalue()


def load_image(file_path: Path, max_size: int) -> Image.Image:
    pillow_heif.register_heif_opener()
    with Image.open(file_path, formats=IMAGE_FORMATS) as image:
        image.thumbnail((max_size, max_size))
        return ImageOps.exif_transpose(image)


def _render_first_page(file_path: Path, max_size: int) -> Image.Image:
    with pypdfium2.PdfDocument(file_path) as document:
        document.init_forms()
        page = document[0]
        image: Image.Image = page.render(scale=max_size / max(page.get_size())).to_pil()
        return image.copy()
