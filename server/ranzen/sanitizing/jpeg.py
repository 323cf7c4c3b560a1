"""Drops the metadata segments of JPEG files. Pillow could do so only by compressing them again."""

import re

from ranzen.sanitizing.errors import SanitizingError

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = 0xDA
# Inside compressed data, 0xFF is followed only by 0x00 or by a restart marker.
MARKER = re.compile(rb"\xff[^\x00\x01\xd0-\xd8\xff]")
# Comments and application segments, except the three that define colours.
METADATA_SEGMENT = re.compile(
    rb"\xff(?!\xe0..JFIF\0|\xe2..ICC_PROFILE\0|\xee..Adobe)[\xe0-\xfe]", re.DOTALL
)
JPEG_2000_SIGNATURE = b"\0\0\0\x0cjP  "
JPEG_2000_IMAGE_BOXES = (b"jP  ", b"ftyp", b"jp2h", b"jp2c")


def sanitize_jpeg(content: bytes) -> bytes:
    """Whatever follows the image, such as the video of a motion photo, is dropped too."""
    parts = [START_OF_IMAGE]
    marker = MARKER.search(content)
    while marker and marker[0] != END_OF_IMAGE:
        start = marker.start()
        end = marker.end() + int.from_bytes(content[marker.end() : marker.end() + 2])
        marker = MARKER.search(content, end)
        if content[start + 1] == START_OF_SCAN:
            end = marker.start() if marker else len(content)
        if not METADATA_SEGMENT.match(content, start):
            parts.append(content[start:end])
    return b"".join([*parts, END_OF_IMAGE])


def sanitize_jpeg_2000(content: bytes) -> bytes:
    if not content.startswith(JPEG_2000_SIGNATURE):
        # A bare codestream has no boxes.
        return content
    boxes, start = [], 0
    while start + 8 <= len(content):
        size_bytes = int.from_bytes(content[start : start + 4]) or len(content) - start
        if size_bytes == 1:
            size_bytes = int.from_bytes(content[start + 8 : start + 16])
        if size_bytes < 8:
            raise SanitizingError(f"a box has size_bytes={size_bytes}")
        if content[start + 4 : start + 8] in JPEG_2000_IMAGE_BOXES:
            boxes.append(content[start : start + size_bytes])
        start += size_bytes
    return b"".join(boxes)
