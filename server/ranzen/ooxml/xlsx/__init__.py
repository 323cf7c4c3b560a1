"""Spreadsheets: xlsx files and their Yjs documents. See docs/spreadsheets.md."""

from ranzen.ooxml.xlsx.exporter import export_package
from ranzen.ooxml.xlsx.importer import import_package
from ranzen.ooxml.xlsx.new_package import create_package

SCHEMA_VERSION = 1

__all__ = ["SCHEMA_VERSION", "create_package", "export_package", "import_package"]
