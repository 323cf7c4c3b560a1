"""Reads text files in the encodings that Windows, macOS and phones save."""

import codecs
from itertools import takewhile
from typing import BinaryIO

import charset_normalizer

UTF8_CONTINUATION_BYTES = range(0x80, 0xC0)


def read_text_prefix(stream: BinaryIO, max_bytes: int) -> str:
    """Decode the first `max_bytes`, or return "" if they are no text."""
    content = stream.read(max_bytes)
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16", errors="ignore")
    # Complete the last character, since a truncated one makes valid UTF-8 undecodable.
    content += bytes(takewhile(lambda byte: byte in UTF8_CONTINUATION_BYTES, stream.read(3)))
    # With its defaults, the detector misreads many short Windows-1252 texts.
    best_match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=10, steps=1, chunk_size=1
    ).best()
    return "" if best_match is None else str(best_match)
