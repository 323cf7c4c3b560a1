"""A snapshot is a whole Yjs document as one gzipped update, which HTTP serves as it is."""

import gzip
from typing import Any

from pycrdt import Doc

COMPRESSION_LEVEL = 3


def create_snapshot(document: Doc[Any]) -> bytes:
    return gzip.compress(document.get_update(), COMPRESSION_LEVEL)


def load_snapshot(snapshot: bytes) -> Doc[Any]:
    document: Doc[Any] = Doc()
    document.apply_update(gzip.decompress(snapshot))
    return document
