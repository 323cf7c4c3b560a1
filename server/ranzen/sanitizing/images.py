"""Removes metadata from an image and keeps its format, size and animation."""

import re
from base64 import b64decode, b64encode
from io import BytesIO
from urllib.parse import unquote_to_bytes

from PIL import Image

from ranzen.sanitizing.errors import SanitizingError
from ranzen.sanitizing.jpeg import sanitize_jpeg
from ranzen.sanitizing.svg import sanitize_svg

MIMES_BY_SIGNATURE = {
    rb"\xff\xd8\xff": "image/jpeg",
    rb"\x89PNG": "image/png",
    rb"GIF8[79]a": "image/gif",
    rb"(?:\xef\xbb\xbf)?\s*<|\xff\xfe<\0": "image/svg+xml",
}
PNG_SIGNATURE_BYTES = 8
DRAWN_PNG_CHUNKS = {
    *(b"IHDR", b"PLTE", b"IDAT", b"IEND", b"tRNS", b"acTL", b"fcTL", b"fdAT"),
    *(b"cHRM", b"cICP", b"gAMA", b"iCCP", b"sRGB"),
}


def detect_image_mime(content: bytes) -> str | None:
    """Return None unless `sanitize_image` supports the format."""
    mimes = (mime for signature, mime in MIMES_BY_SIGNATURE.items() if re.match(signature, content))
    return next(mimes, None)


def sanitize_image(content: bytes) -> bytes:
    match detect_image_mime(content):
        case "image/jpeg":
            return sanitize_jpeg(content)
        case "image/png":
            return _sanitize_png(content)
        case "image/gif":
            return _sanitize_gif(content)
        case "image/svg+xml":
            return sanitize_svg(content, _sanitize_data_url)
    raise SanitizingError("content is not a JPEG, PNG, GIF or SVG image")


def _sanitize_png(content: bytes) -> bytes:
    """Copy the chunks, since compressing the pictures of a presentation again takes seconds."""
    parts, start = [content[:PNG_SIGNATURE_BYTES]], PNG_SIGNATURE_BYTES
    while start < len(content):
        # A chunk has 4 bytes each of length, type and checksum.
        end = start + int.from_bytes(content[start : start + 4]) + 12
        chunk_type = content[start + 4 : start + 8]
        if chunk_type in DRAWN_PNG_CHUNKS:
            parts.append(content[start:end])
        start = len(content) if chunk_type == b"IEND" else end
    return b"".join(parts)


def _sanitize_gif(content: bytes) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["GIF"]) as image:
        # A comment is the only metadata that Pillow would copy.
        image.save(output, "GIF", save_all=True, comment=b"")
    return output.getvalue()


def _sanitize_data_url(url: str) -> str:
    header, _, payload = url.partition(",")
    content = unquote_to_bytes(payload)
    image = sanitize_image(b64decode(content) if header.endswith(";base64") else content)
    return f"data:{detect_image_mime(image)};base64,{b64encode(image).decode()}"
