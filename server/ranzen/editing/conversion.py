"""Converts between office files and snapshots in a child process with time and memory limits.

The child receives one format's function, so it spends no time on importing the other two.
"""

from functools import partial

from ranzen.editing.snapshots import export_snapshot, import_snapshot
from ranzen.ooxml.formats import OFFICE_FORMATS, DocumentType
from ranzen.ooxml.office_format import Resource
from ranzen.subprocess_limits import run_with_limits

TIMEOUT_SECONDS = 180
MEMORY_LIMIT_BYTES = 4_000_000_000


def import_file(
    document_type: DocumentType, content: bytes, *, is_public: bool
) -> tuple[bytes, list[Resource]]:
    """Return the file's snapshot and the resources that it refers to."""
    return run_with_limits(
        import_snapshot,
        partial(OFFICE_FORMATS[document_type].import_package, is_public=is_public),
        content,
        timeout_seconds=TIMEOUT_SECONDS,
        memory_limit_bytes=MEMORY_LIMIT_BYTES,
    )


def export_file(
    document_type: DocumentType, base_content: bytes, snapshot: bytes, resources: list[Resource]
) -> bytes:
    return run_with_limits(
        export_snapshot,
        OFFICE_FORMATS[document_type].export_package,
        base_content,
        snapshot,
        resources,
        timeout_seconds=TIMEOUT_SECONDS,
        memory_limit_bytes=MEMORY_LIMIT_BYTES,
    )
