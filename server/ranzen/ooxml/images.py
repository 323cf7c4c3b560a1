"""Images on their way from a package to an editor, and from an editor into a package."""

import io

from PIL import ExifTags, Image, ImageDraw, ImageOps

from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Package

# Formats that both browsers and office programs display. MPO is a camera's JPEG.
MIME_BY_FORMAT = {"PNG": "image/png", "JPEG": "image/jpeg", "MPO": "image/jpeg", "GIF": "image/gif"}
DECODED_FORMATS = ("PNG", "JPEG", "GIF", "BMP", "TIFF", "WEBP")
DECODING_ERRORS = (OSError, ValueError, SyntaxError, Image.DecompressionBombError)
UPRIGHT_ORIENTATION = 1
JPEG_QUALITY = 90
# One import serves visitors of both languages.
PLACEHOLDER_TEXT = "Bild im Link ausgeblendet\nPicture hidden on this link"
PLACEHOLDER_SIZE = (600, 400)


def read_image_resource(package: Package, part_name: str) -> Resource | None:
    """Return the part as PNG, JPEG or GIF, or None if it is missing, damaged, EMF, WMF or SVG."""
    if not package.has_part(part_name):
        return None
    return _convert_image(package.read_part(part_name), applies_orientation=False)


def add_image_part(package: Package, resource: Resource, media_directory: str) -> str | None:
    """Store `resource` once and return its part name, or None if it is not an image."""
    # Office programs ignore the EXIF orientation that the editor's browser applied.
    image = _convert_image(resource.content, applies_orientation=True)
    if image is None:
        return None
    part_name = f"{media_directory}/image-{image.id[:16]}.{image.mime.removeprefix('image/')}"
    package.write_part(part_name, image.content, image.mime)
    return part_name


def crop_image(content: bytes, insets: list[float]) -> Resource | None:
    """Cut off the fractions `insets` at the left, top, right and bottom. A negative one pads."""
    left, top, right, bottom = insets
    try:
        with Image.open(io.BytesIO(content), formats=DECODED_FORMATS) as image:
            width, height = image.size
            start = round(left * width), round(top * height)
            box = (*start, round((1 - right) * width), round((1 - bottom) * height))
            if MIME_BY_FORMAT.get(image.format or "") == "image/jpeg" and min(insets) >= 0:
                return _encode_image(image.crop(box), "JPEG")
            return _encode_image(image.convert("RGBA").crop(box), "PNG")
    except DECODING_ERRORS:
        return None


def draw_placeholder() -> Resource:
    """Return the notice that replaces a picture which a public link must not deliver."""
    image = Image.new("RGB", PLACEHOLDER_SIZE, "#e9ecef")
    center = (image.width / 2, image.height / 2)
    ImageDraw.Draw(image).multiline_text(
        center, PLACEHOLDER_TEXT, "#1c2a4e", anchor="mm", spacing=16, align="center", font_size=40
    )
    return _encode_image(image, "PNG")


def _convert_image(content: bytes, *, applies_orientation: bool) -> Resource | None:
    try:
        with Image.open(io.BytesIO(content), formats=DECODED_FORMATS) as image:
            mime = MIME_BY_FORMAT.get(image.format or "")
            if mime is None:
                return _encode_image(image.convert("RGBA"), "PNG")
            if applies_orientation and mime == "image/jpeg" and _is_rotated(image):
                return _encode_image(ImageOps.exif_transpose(image), "JPEG")
            return Resource(content, mime)
    except DECODING_ERRORS:
        return None


def _is_rotated(image: Image.Image) -> bool:
    orientation: int = image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    return orientation != UPRIGHT_ORIENTATION


def _encode_image(image: Image.Image, image_format: str) -> Resource:
    output = io.BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return Resource(output.getvalue(), MIME_BY_FORMAT[image_format])
