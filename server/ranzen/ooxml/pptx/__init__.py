"""Conversion between pptx packages and Yjs documents."""

from ranzen.ooxml.pptx.creation import create_package
from ranzen.ooxml.pptx.exporter import export_package
from ranzen.ooxml.pptx.importer import import_package

__all__ = ["SCHEMA_VERSION", "create_package", "export_package", "import_package"]

SCHEMA_VERSION = 1
