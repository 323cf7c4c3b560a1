"""A snapshot is a whole Yjs document as one gzipped update, which HTTP serves as it is."""

import gzip
from collections.abc import Callable
from typing import Any

from pycrdt import Doc

from ranzen.ooxml.office_format import ImportedDocument, Resource, ResourceLoader

COMPRESSION_LEVEL = 3


def create_snapshot(document: Doc[Any]) -> bytes:
    return gzip.compress(document.get_update(), COMPRESSION_LEVEL)


def load_snapshot(snapshot: bytes) -> Doc[Any]:
    document: Doc[Any] = Doc()
    document.apply_update(gzip.decompress(snapshot))
    return document


def import_snapshot(
    import_package: Callable[[bytes], ImportedDocument], content: bytes
) -> tuple[bytes, list[Resource]]:
    imported = import_package(content)
    return create_snapshot(imported.document), imported.resources


def export_snapshot(
    export_package: Callable[[bytes, Doc[Any], ResourceLoader], bytes],
    base_content: bytes,
    snapshot: bytes,
    resources: list[Resource],
) -> bytes:
    resources_by_id = {resource.id: resource for resource in resources}
    return export_package(base_content, load_snapshot(snapshot), resources_by_id.get)
