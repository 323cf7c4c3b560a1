"""Spreadsheets: xlsx files and their Yjs documents. See docs/spreadsheets.md."""

from typing import Any

from pycrdt import Doc

from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.xlsx.importer import import_package
from ranzen.ooxml.xlsx.new_package import create_package

SCHEMA_VERSION = 1

__all__ = ["SCHEMA_VERSION", "create_package", "export_package", "import_package"]


def export_package(content: bytes, document: Doc[Any], load_resource: ResourceLoader) -> bytes:
    """`load_resource` is unused, since the editor inserts no images into a workbook."""
    # Each import of a workbook starts an interpreter, which should not wait for pydantic.
    from ranzen.ooxml.xlsx.exporter import export_workbook

    return export_workbook(content, document)
