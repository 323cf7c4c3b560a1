"""The interface between the editor service and one office format."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Literal, Protocol

from pycrdt import Doc

Language = Literal["de", "en"]


@dataclass(frozen=True)
class Resource:
    """Bytes that an editor needs and that stay outside the Yjs document, such as an image.

    A client can fetch a resource only by its `id`. Deleting the last reference from the Yjs
    document therefore hides the resource from later readers.
    """

    content: bytes
    mime: str

    @cached_property
    def id(self) -> str:
        return hashlib.sha256(self.content).hexdigest()


# Returns None for an unknown resource id.
ResourceLoader = Callable[[str], Resource | None]


@dataclass(frozen=True)
class ImportedDocument:
    document: Doc[Any]
    resources: list[Resource]


class OfficeFormat(Protocol):
    """Implemented by the packages `ooxml.docx`, `ooxml.xlsx` and `ooxml.pptx`."""

    # Version of the Yjs document's structure. The editor page declares the same number.
    SCHEMA_VERSION: int

    def create_package(self, language: Language) -> bytes:
        """Return the content of a new, empty file."""

    def import_package(self, content: bytes, *, is_public: bool = False) -> ImportedDocument:
        """Convert `content` to a Yjs document, or raise `UnsupportedPackageError`.

        With `is_public`, hidden sheets, speaker notes and tracked deletions are left out.
        """

    def export_package(
        self, content: bytes, document: Doc[Any], load_resource: ResourceLoader
    ) -> bytes:
        """Patch `content`, the file that `document` was imported from, with all edits since."""
