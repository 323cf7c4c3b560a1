"""A scanner that knows only the EICAR test file, and answers with clamd's names."""

import io
import zipfile
import zlib
from typing import BinaryIO

from ranzen.adapters.virus_scanner import VirusScannerError

# Joined at run time, so that a virus scanner does not quarantine this source file.
EICAR = b"-".join([rb"X5O!P%@AP[4\PZX54(P^)7CC)7}$EICAR", b"STANDARD-ANTIVIRUS-TEST-FILE!$H+H*"])
EICAR_SIGNATURE = "Eicar-Test-Signature"
MAX_UNPACKED_BYTES = 2_000_000_000
ZIP_ENCRYPTED_FLAG = 0x1


class FakeVirusScanner:
    def __init__(self) -> None:
        self.is_available = True

    def check_health(self) -> None:
        if not self.is_available:
            raise VirusScannerError("is_available=False")

    def scan_stream(self, stream: BinaryIO) -> str | None:
        self.check_health()
        content = stream.read()
        if EICAR in content:
            return EICAR_SIGNATURE
        try:
            return _scan_zip_members(content)
        except (zipfile.BadZipFile, zlib.error, NotImplementedError, EOFError, ValueError):
            return None


def _scan_zip_members(content: bytes) -> str | None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if any(member.flag_bits & ZIP_ENCRYPTED_FLAG for member in members):
            return "Heuristics.Encrypted.Zip"
        if sum(member.file_size for member in members) > MAX_UNPACKED_BYTES:
            return "Heuristics.Limits.Exceeded.MaxScanSize"
        if any(EICAR in archive.read(member) for member in members):
            return EICAR_SIGNATURE
    return None
