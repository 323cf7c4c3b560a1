"""The virus scanner, and its implementation on clamd."""

from typing import BinaryIO, Protocol

from clamav_client.clamd import ClamdError, ClamdNetworkSocket

from ranzen.settings import ClamdSettings

PING_TIMEOUT_SECONDS = 2


class VirusScannerError(Exception):
    """The scanner gave no verdict."""


class VirusScanner(Protocol):
    def check_health(self) -> None:
        """Raise `VirusScannerError` unless the scanner answers."""

    def scan_stream(self, stream: BinaryIO) -> str | None:
        """Return the name of the matching ClamAV signature or alert, or None if there is none."""


class ClamdVirusScanner:
    def __init__(self, settings: ClamdSettings) -> None:
        self._settings = settings

    def check_health(self) -> None:
        try:
            self._create_client(PING_TIMEOUT_SECONDS).ping()
        except (ClamdError, OSError) as error:
            raise VirusScannerError(f"clamd PING failed: {error}") from error

    def scan_stream(self, stream: BinaryIO) -> str | None:
        try:
            results = self._create_client(self._settings.clamd_timeout_seconds).instream(stream)
        except (ClamdError, OSError) as error:
            raise VirusScannerError(f"clamd INSTREAM failed: {error}") from error
        match results.get("stream"):
            case ("OK", _):
                return None
            case ("FOUND", str(signature)):
                return signature
        raise VirusScannerError(f"clamd INSTREAM gave no verdict: results={results}")

    def _create_client(self, timeout_seconds: float) -> ClamdNetworkSocket:
        # A client holds its socket as an attribute, so concurrent calls cannot share one.
        return ClamdNetworkSocket(
            self._settings.clamd_host, self._settings.clamd_port, timeout_seconds
        )
