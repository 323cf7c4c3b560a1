"""Writes uncompressed RAR 5 archives, which libarchive can only read."""

import struct
import zlib

SIGNATURE = b"Rar!\x1a\x07\x01\x00"
MAIN_HEADER, FILE_HEADER, END_HEADER = 1, 2, 5
HAS_DATA_FLAG = 0x2
DIRECTORY_FLAG = 0x1
STORED_METHOD = 0
UNIX_HOST = 1


def encode_integers(*values):
    """Seven bits per byte, least significant first."""
    output = bytearray()
    for value in values:
        groups = [value >> shift & 0x7F for shift in range(0, max(value.bit_length(), 1), 7)]
        output += bytes([*(group | 0x80 for group in groups[:-1]), groups[-1]])
    return bytes(output)


def encode_header(fields):
    header = encode_integers(len(fields)) + fields
    return struct.pack("<I", zlib.crc32(header)) + header


def encode_member(name, content):
    flags, mode = (DIRECTORY_FLAG, 0o40755) if name.endswith("/") else (0, 0o100644)
    encoded_name = name.rstrip("/").encode()
    fields = encode_integers(
        *(FILE_HEADER, HAS_DATA_FLAG, len(content), flags, len(content)),
        *(mode, STORED_METHOD, UNIX_HOST, len(encoded_name)),
    )
    return encode_header(fields + encoded_name) + content


def create_rar(members):
    """A name that ends with a slash is a directory."""
    return b"".join(
        [
            SIGNATURE,
            encode_header(encode_integers(MAIN_HEADER, 0, 0)),
            *(encode_member(name, content) for name, content in members.items()),
            encode_header(encode_integers(END_HEADER, 0, 0)),
        ]
    )
