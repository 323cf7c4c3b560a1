"""A PDF, recording, GIF or SVG file without its metadata. It is stored when it is first requested.

An empty object records that no such copy can be made, so that no visitor repeats the attempt.
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import structlog

from ranzen.context import ServiceContext
from ranzen.objects.keys import get_sanitized_copy_key
from ranzen.objects.service import download_temporary_file
from ranzen.sanitizing.errors import SanitizingError
from ranzen.sanitizing.files import sanitize_file
from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits

logger = structlog.get_logger()

MEMORY_LIMIT_BYTES = 2_000_000_000


def store_sanitized_copy(context: ServiceContext, version_key: str, timeout_seconds: int) -> int:
    """Store the copy unless it exists, and return its size. The caller holds its key's lock."""
    object_store, key = context.adapters.object_store, get_sanitized_copy_key(version_key)
    if (size_bytes := object_store.get_object_size(key)) is not None:
        return size_bytes
    with (
        download_temporary_file(context, version_key) as source_path,
        TemporaryDirectory(prefix="ranzen-") as output_directory,
    ):
        output_path = Path(output_directory, "copy")
        try:
            run_with_limits(
                sanitize_file,
                source_path,
                output_path,
                timeout_seconds=timeout_seconds,
                memory_limit_bytes=MEMORY_LIMIT_BYTES,
            )
        except (SanitizingError, SubprocessLimitError) as error:
            logger.info("sanitizing_failed", object_key=version_key, error=str(error))
            output_path.write_bytes(b"")
        with output_path.open("rb") as output:
            object_store.put_object(key, output)
        return output_path.stat().st_size
