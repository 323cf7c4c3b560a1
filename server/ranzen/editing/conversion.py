"""Converts between office files and snapshots in a child process with time and memory limits."""

from ranzen.editing.snapshots import create_snapshot, load_snapshot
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
        _import_snapshot,
        document_type,
        content,
        is_public,
        timeout_seconds=TIMEOUT_SECONDS,
        memory_limit_bytes=MEMORY_LIMIT_BYTES,
    )


def export_file(
    document_type: DocumentType, base_content: bytes, snapshot: bytes, resources: list[Resource]
) -> bytes:
    return run_with_limits(
        _export_snapshot,
        document_type,
        base_content,
        snapshot,
        resources,
        timeout_seconds=TIMEOUT_SECONDS,
        memory_limit_bytes=MEMORY_LIMIT_BYTES,
    )


def _import_snapshot(
    document_type: DocumentType, content: bytes, is_public: bool
) -> tuple[bytes, list[Resource]]:
    imported = OFFICE_FORMATS[document_type].import_package(content, is_public=is_public)
    return create_snapshot(imported.document), imported.resources


def _export_snapshot(
    document_type: DocumentType, base_content: bytes, snapshot: bytes, resources: list[Resource]
) -> bytes:
    resources_by_id = {resource.id: resource for resource in resources}
    document = load_snapshot(snapshot)
    return OFFICE_FORMATS[document_type].export_package(base_content, document, resources_by_id.get)
