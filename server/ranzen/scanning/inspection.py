"""Scans a file, and each member of an archive on its own.

clamd answers OK for ZIP64 archives without reading their members. An archive's headers can
hide that format, so every ZIP archive is unpacked, and every other container that can hold one.
"""

import mmap
import re
import shutil
import struct
import zipfile
import zlib
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryDirectory
from typing import BinaryIO

from ranzen.adapters.virus_scanner import VirusScanner
from ranzen.scanning.containers import (
    ContainerType,
    UnpackingError,
    detect_container_type,
    unpack_container,
)
from ranzen.scanning.zip_headers import ZIP64_VERSION, has_zip64_header
from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits
from ranzen.versions.models import ScanReason

MAX_UNPACKED_BYTES = 2_000_000_000
MAX_MEMBER_COUNT = 20_000
MAX_ARCHIVE_DEPTH = 8
CHUNK_SIZE_BYTES = 1024 * 1024
UNPACKING_TIMEOUT_SECONDS = 600
UNPACKING_MEMORY_LIMIT_BYTES = 2_000_000_000

ZIP_ENCRYPTED_FLAG = 0x1
DIRECTORY_ENTRY_PATTERN = re.compile(rb"PK\x01\x02")
DAMAGED_ARCHIVE_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    struct.error,
    EOFError,
    NotImplementedError,
    OverflowError,
    ValueError,
)
REASONS_BY_ALERT_PREFIX = {
    "Heuristics.Encrypted.": ScanReason.ENCRYPTED_ARCHIVE,
    "Heuristics.Limits.Exceeded": ScanReason.SCAN_INCOMPLETE,
}


@dataclass(frozen=True)
class Threat:
    reason: ScanReason
    signature: str | None = None


INCOMPLETE_SCAN = Threat(ScanReason.SCAN_INCOMPLETE)


def find_threat(scanner: VirusScanner, file: BinaryIO) -> Threat | None:
    """Return why `file`, whose `name` is its path, must be blocked."""
    return _Inspection(scanner, MAX_UNPACKED_BYTES, MAX_MEMBER_COUNT).inspect_file(file, depth=0)


@dataclass
class _Inspection:
    scanner: VirusScanner
    remaining_bytes: int
    remaining_member_count: int

    def inspect_file(self, file: BinaryIO, depth: int) -> Threat | None:
        file.seek(0)
        if signature := self.scanner.scan_stream(file):
            return _classify_signature(signature)
        container_type = detect_container_type(file)
        if container_type and (threat := self._inspect_container(file, container_type, depth + 1)):
            return threat
        try:
            if zipfile.is_zipfile(file):
                return self._inspect_zip(file, depth + 1)
        except DAMAGED_ARCHIVE_ERRORS:
            pass
        # The scanner's verdict stands for a damaged archive, unless it cannot read the format.
        return INCOMPLETE_SCAN if has_zip64_header(file, 0) else None

    def _inspect_container(
        self, file: BinaryIO, container_type: ContainerType, depth: int
    ) -> Threat | None:
        if depth > MAX_ARCHIVE_DEPTH:
            return INCOMPLETE_SCAN
        with TemporaryDirectory(prefix="ranzen-") as output_directory:
            try:
                run_with_limits(
                    unpack_container,
                    Path(file.name),
                    container_type,
                    Path(output_directory),
                    self.remaining_bytes,
                    self.remaining_member_count,
                    timeout_seconds=UNPACKING_TIMEOUT_SECONDS,
                    memory_limit_bytes=UNPACKING_MEMORY_LIMIT_BYTES,
                )
            except (UnpackingError, SubprocessLimitError):
                return INCOMPLETE_SCAN
            member_paths = list(Path(output_directory).iterdir())
            self.remaining_member_count -= len(member_paths)
            self.remaining_bytes -= sum(path.stat().st_size for path in member_paths)
            for member_path in member_paths:
                with member_path.open("rb") as member_file:
                    if threat := self.inspect_file(member_file, depth):
                        return threat
        return None

    def _inspect_zip(self, file: BinaryIO, depth: int) -> Threat | None:
        # Counted first, because zipfile loads the whole directory into memory.
        self.remaining_member_count -= _count_directory_entries(file)
        if depth > MAX_ARCHIVE_DEPTH or self.remaining_member_count < 0:
            return INCOMPLETE_SCAN
        with zipfile.ZipFile(file) as archive:
            self.remaining_bytes -= sum(member.file_size for member in archive.infolist())
            if self.remaining_bytes < 0:
                return INCOMPLETE_SCAN
            for member in archive.infolist():
                if threat := self._inspect_member(file, archive, member, depth):
                    return threat
        return None

    def _inspect_member(
        self, file: BinaryIO, archive: zipfile.ZipFile, member: zipfile.ZipInfo, depth: int
    ) -> Threat | None:
        if member.flag_bits & ZIP_ENCRYPTED_FLAG:
            return Threat(ScanReason.ENCRYPTED_ARCHIVE)
        with (
            NamedTemporaryFile(prefix="ranzen-") as temporary_file,
            Path(temporary_file.name).open("w+b") as member_file,
        ):
            if _extract_member(archive, member, member_file):
                return self.inspect_file(member_file, depth)
        # The scanner's verdict covers a member only in the classic format, which it reads itself.
        needs_newer_reader = member.extract_version >= ZIP64_VERSION
        is_unscanned = needs_newer_reader or has_zip64_header(file, member.header_offset)
        return INCOMPLETE_SCAN if is_unscanned else None


def _extract_member(archive: zipfile.ZipFile, member: zipfile.ZipInfo, output: BinaryIO) -> bool:
    """Return False for a damaged member and for an unsupported compression method."""
    # zipfile bounds its memory only with these methods.
    if member.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
        return False
    if member.header_offset < 0:
        return False
    try:
        with archive.open(member) as stream:
            shutil.copyfileobj(stream, output, CHUNK_SIZE_BYTES)
    except DAMAGED_ARCHIVE_ERRORS:
        return False
    return True


def _count_directory_entries(file: BinaryIO) -> int:
    with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        return sum(
            1 for _ in islice(DIRECTORY_ENTRY_PATTERN.finditer(content), MAX_MEMBER_COUNT + 1)
        )


def _classify_signature(signature: str) -> Threat:
    for prefix, reason in REASONS_BY_ALERT_PREFIX.items():
        if signature.startswith(prefix):
            return Threat(reason, signature)
    return Threat(ScanReason.VIRUS, signature)
