"""Recognizes ZIP64 in the local header of a member, which zipfile does not report."""

import os
import struct
from collections.abc import Iterator
from typing import BinaryIO

ZIP64_VERSION = 45
ZIP64_EXTRA_FIELD_ID = 0x0001
LOCAL_HEADER_SIGNATURE = b"PK\x03\x04"
# The signature, the version, and the lengths of the name and of the extra fields.
LOCAL_HEADER = struct.Struct("<4sB21xHH")
# The id and the length of the data.
EXTRA_FIELD_HEADER = struct.Struct("<HH")


def has_zip64_header(file: BinaryIO, offset: int) -> bool:
    """Some programs, such as Python 3.11.2, write the ZIP64 field with an older version."""
    if not 0 <= offset <= file.seek(0, os.SEEK_END) - LOCAL_HEADER.size:
        return False
    file.seek(offset)
    signature, version, name_length, extra_length = LOCAL_HEADER.unpack(
        file.read(LOCAL_HEADER.size)
    )
    if signature != LOCAL_HEADER_SIGNATURE:
        return False
    file.seek(name_length, os.SEEK_CUR)
    field_ids = _iterate_field_ids(file.read(extra_length))
    return version == ZIP64_VERSION or ZIP64_EXTRA_FIELD_ID in field_ids


def _iterate_field_ids(extra_fields: bytes) -> Iterator[int]:
    offset = 0
    while offset + EXTRA_FIELD_HEADER.size <= len(extra_fields):
        field_id, data_length = EXTRA_FIELD_HEADER.unpack_from(extra_fields, offset)
        yield field_id
        offset += EXTRA_FIELD_HEADER.size + data_length
