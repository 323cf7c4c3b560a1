"""Everything that is learned by reading a new version once."""

import hashlib
import mmap
from dataclasses import dataclass
from typing import BinaryIO

from ranzen.adapters.object_store import ObjectStoreError
from ranzen.context import ServiceContext
from ranzen.objects.service import download_temporary_file
from ranzen.scanning.inspection import Threat, find_threat
from ranzen.versions.models import Version

COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ENCRYPTED_PACKAGE_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


@dataclass(frozen=True)
class ScanReport:
    threat: Threat | None
    sha256: str
    is_encrypted_office_file: bool


def create_scan_report(context: ServiceContext, version: Version) -> ScanReport:
    with download_temporary_file(context, version.object_key) as path, path.open("rb") as file:
        if (size_bytes := path.stat().st_size) != version.size_bytes:
            raise ObjectStoreError(
                f"version_id={version.id} has size_bytes={version.size_bytes}, "
                f"but its object has {size_bytes}"
            )
        return ScanReport(
            sha256=hashlib.file_digest(file, "sha256").hexdigest(),
            is_encrypted_office_file=_is_encrypted_office_file(file),
            threat=find_threat(context.adapters.virus_scanner, file),
        )


def _is_encrypted_office_file(file: BinaryIO) -> bool:
    """Office wraps a password-protected package in a compound file with a stream of this name."""
    file.seek(0)
    if file.read(len(COMPOUND_FILE_SIGNATURE)) != COMPOUND_FILE_SIGNATURE:
        return False
    with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        return content.find(ENCRYPTED_PACKAGE_STREAM_NAME) != -1
