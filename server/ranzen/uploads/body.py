import time
from collections.abc import Callable
from http import HTTPStatus
from typing import IO

from werkzeug.exceptions import ClientDisconnected

from ranzen.errors import ApiError

CHUNK_SIZE_BYTES = 256 * 1024
PROGRESS_INTERVAL_SECONDS = 30


class UploadInterruptedError(ApiError):
    status = HTTPStatus.REQUEST_TIMEOUT
    code = "upload_interrupted"


class RequestBodyReader:
    """Reads exactly `size_bytes`.

    When a client disconnects, its body simply ends, and the truncated file would be stored.
    """

    def __init__(
        self, body: IO[bytes], size_bytes: int, on_progress: Callable[[], None] | None = None
    ) -> None:
        self._body = body
        self._remaining_bytes = size_bytes
        self._on_progress = on_progress
        self._last_progress_time = time.monotonic()

    def read(self, size: int, /) -> bytes:
        final_remaining_bytes = max(self._remaining_bytes - size, 0)
        chunks = []
        while missing_bytes := self._remaining_bytes - final_remaining_bytes:
            chunks.append(self._read_chunk(min(missing_bytes, CHUNK_SIZE_BYTES)))
            self._report_progress()
        return b"".join(chunks)

    def _read_chunk(self, size: int) -> bytes:
        try:
            chunk = self._body.read(size)
        except (ClientDisconnected, OSError):
            chunk = b""
        if not chunk:
            raise UploadInterruptedError(f"body ended with missing_bytes={self._remaining_bytes}")
        self._remaining_bytes -= len(chunk)
        return chunk

    def _report_progress(self) -> None:
        elapsed_seconds = time.monotonic() - self._last_progress_time
        if self._on_progress and elapsed_seconds >= PROGRESS_INTERVAL_SECONDS:
            self._on_progress()
            self._last_progress_time = time.monotonic()
