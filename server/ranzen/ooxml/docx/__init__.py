"""Text documents. docs/text-documents.md describes the Yjs document and the patching."""

from ranzen.ooxml.docx.creation import create_package
from ranzen.ooxml.docx.exporting.document import export_package
from ranzen.ooxml.docx.importing.document import import_package

SCHEMA_VERSION = 1

__all__ = ["SCHEMA_VERSION", "create_package", "export_package", "import_package"]
