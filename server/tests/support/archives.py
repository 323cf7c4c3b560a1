import io
import random
import zipfile

import libarchive

ENCRYPTED_FLAG = 0x1
LOCAL_FLAG_OFFSET = 6
DIRECTORY_FLAG_OFFSET = 8


def create_random_bytes(size_bytes, seed=1):
    return random.Random(seed).randbytes(size_bytes)


def create_zip(members, *, is_zip64=False, compression=zipfile.ZIP_DEFLATED):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", compression) as archive:
        for name, content in members.items():
            with archive.open(name, "w", force_zip64=is_zip64) as member:
                member.write(content)
    return output.getvalue()


def create_encrypted_zip():
    """zipfile cannot encrypt. Without the password, flagged random bytes look the same."""
    content = bytearray(create_zip({"secret.bin": create_random_bytes(500)}))
    content[LOCAL_FLAG_OFFSET] |= ENCRYPTED_FLAG
    content[content.rindex(b"PK\x01\x02") + DIRECTORY_FLAG_OFFSET] |= ENCRYPTED_FLAG
    return bytes(content)


def create_container(members, format_name, filter_name=None):
    """`format_name` and `filter_name` are libarchive's, such as `ustar` and `gzip`."""
    output = io.BytesIO()
    with libarchive.custom_writer(output.write, format_name, filter_name) as archive:
        for name, content in members.items():
            archive.add_file_from_memory(name, len(content), content)
    return output.getvalue()
