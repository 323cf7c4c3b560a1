"""A file's type comes from its name, never from a client's Content-Type."""

import mimetypes
from pathlib import PurePosixPath

from ranzen.nodes.models import DocumentType, Node, NodeKind
from ranzen.nodes.names import append_to_name

UNKNOWN_MIME = "application/octet-stream"
DOCUMENT_EXTENSIONS = {
    DocumentType.TEXT: ".docx",
    DocumentType.SPREADSHEET: ".xlsx",
    DocumentType.PRESENTATION: ".pptx",
}
DOCUMENT_TYPES_BY_EXTENSION = {value: key for key, value in DOCUMENT_EXTENSIONS.items()}
# A new `MimeTypes` holds only Python's own table, so the result is the same on every host.
MIMES_BY_EXTENSION = mimetypes.MimeTypes().types_map[True] | {
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ".odt": "application/vnd.oasis.opendocument.text",
    ".ods": "application/vnd.oasis.opendocument.spreadsheet",
    ".odp": "application/vnd.oasis.opendocument.presentation",
    ".7z": "application/x-7z-compressed",
    ".epub": "application/epub+zip",
    ".flac": "audio/flac",
    ".gz": "application/gzip",
    ".java": "text/x-java",
    ".log": "text/plain",
    ".m4a": "audio/mp4",
    ".md": "text/markdown",
    ".ogg": "audio/ogg",
    ".rar": "application/vnd.rar",
    ".rtf": "application/rtf",
    ".tex": "text/x-tex",
    ".webp": "image/webp",
}


def assign_file_type(node: Node) -> None:
    """An office document stays editable under a name without a known extension."""
    extension = PurePosixPath(node.name).suffix.lower()
    mime = MIMES_BY_EXTENSION.get(extension, UNKNOWN_MIME)
    if mime == UNKNOWN_MIME and node.document_type is not None:
        return
    node.mime = mime
    node.document_type = DOCUMENT_TYPES_BY_EXTENSION.get(extension)
    node.kind = NodeKind.OFFICE_DOC if node.document_type else NodeKind.FILE


def add_document_extension(name: str, document_type: DocumentType | None) -> str:
    """Return a name from which a copy, or another program, can tell the document's type."""
    extension = DOCUMENT_EXTENSIONS[document_type] if document_type else ""
    return name if name.lower()[1:].endswith(extension) else append_to_name(name, extension)
