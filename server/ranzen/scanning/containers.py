"""Unpacks compressed files and archives other than ZIP, through libarchive."""

import re
import tarfile
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

ISO_SIGNATURE_OFFSET = 32_769
HEADER_SIZE_BYTES = ISO_SIGNATURE_OFFSET + len(b"CD001")


@dataclass(frozen=True)
class ContainerType:
    """Names of libarchive. Some of its other filters start external programs."""

    format_name: str
    filter_name: str = "none"


TYPES_BY_SIGNATURE = {
    rb"\x1f\x8b\x08": ContainerType("raw", "gzip"),
    rb"BZh[1-9]1AY&SY": ContainerType("raw", "bzip2"),
    rb"\xfd7zXZ\x00": ContainerType("raw", "xz"),
    rb"\x28\xb5\x2f\xfd": ContainerType("raw", "zstd"),
    rb"7z\xbc\xaf\x27\x1c": ContainerType("7zip"),
    rb"Rar!\x1a\x07\x00": ContainerType("rar"),
    rb"Rar!\x1a\x07\x01\x00": ContainerType("rar5"),
    rb"MSCF\x00{4}": ContainerType("cab"),
    rb"xar!\x00\x1c": ContainerType("xar"),
    rb"0707(?:07[0-7]{70}|0[12][0-9A-Fa-f]{104})": ContainerType("cpio"),
    rb".{%d}CD001" % ISO_SIGNATURE_OFFSET: ContainerType("iso9660"),
}


class UnpackingError(Exception):
    """The container is damaged, encrypted, past a limit, or uses an unsupported method."""


def detect_container_type(file: BinaryIO) -> ContainerType | None:
    file.seek(0)
    header = file.read(HEADER_SIZE_BYTES)
    # The first bytes of a tar archive are a file name, which can imitate any signature.
    if _is_tar_header(header[: tarfile.BLOCKSIZE]):
        return ContainerType("tar")
    for signature, container_type in TYPES_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return container_type
    return None


def unpack_container(
    file_path: Path,
    container_type: ContainerType,
    output_directory: Path,
    max_bytes: int,
    max_member_count: int,
) -> None:
    """Write each member to a numbered file. This runs only through `run_with_limits`."""
    # The import loads a system library. Without it, only the scans of containers fail.
    import libarchive

    format_name, filter_name = container_type.format_name, container_type.filter_name
    # The raw format refuses a compressed file that unpacks to nothing.
    with (
        suppress(libarchive.ArchiveError),
        libarchive.file_reader(str(file_path), "empty", filter_name),
    ):
        return
    remaining_bytes = max_bytes
    try:
        with libarchive.file_reader(str(file_path), format_name, filter_name) as archive:
            for index, member in enumerate(archive):
                if index >= max_member_count:
                    raise UnpackingError(f"exceeds max_member_count={max_member_count}")
                # The RAR 5 reader fails when it is asked for a directory's content.
                if member.isdir and not member.size:
                    continue
                with (output_directory / str(index)).open("wb") as output:
                    for block in member.get_blocks():
                        remaining_bytes -= output.write(block)
                        if remaining_bytes < 0:
                            raise UnpackingError(f"exceeds max_bytes={max_bytes}")
    except libarchive.ArchiveError as error:
        # Its message can hold the name of a member.
        raise UnpackingError(f"libarchive failed with errno={error.errno}") from None


def _is_tar_header(block: bytes) -> bool:
    """The oldest tar format has no signature, but every header has a checksum."""
    try:
        tarfile.TarInfo.frombuf(block, "utf-8", "surrogateescape")
    except tarfile.HeaderError:
        return False
    return True
