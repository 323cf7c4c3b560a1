"""Selects the sanitizer by a file's content, since one object can have several names."""

import errno
from pathlib import Path

from ranzen.sanitizing.errors import SanitizingError
from ranzen.sanitizing.images import detect_image_mime, sanitize_image

# A PDF's signature can be anywhere in this many bytes.
HEADER_SIZE_BYTES = 1024


def sanitize_file(source_path: Path, output_path: Path) -> None:
    """Write a copy of a PDF, image or recording that holds what is shown, and no metadata."""
    # These load large native libraries, which the calling worker does not need.
    from ranzen.sanitizing.pdfs import sanitize_pdf
    from ranzen.sanitizing.recordings import sanitize_recording

    with source_path.open("rb") as source:
        header = source.read(HEADER_SIZE_BYTES)
    try:
        if detect_image_mime(header):
            output_path.write_bytes(sanitize_image(source_path.read_bytes()))
        elif b"%PDF-" in header:
            sanitize_pdf(source_path, output_path)
        else:
            sanitize_recording(source_path, output_path)
    except Exception as error:
        # A full disk says nothing about the file, so a later attempt can succeed.
        if isinstance(error, OSError) and error.errno == errno.ENOSPC:
            raise OSError(errno.ENOSPC, "no space left for output_path") from None
        # Each parser has its own error types, and their messages can quote the content.
        raise SanitizingError(type(error).__name__) from None
