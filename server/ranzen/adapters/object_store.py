"""The interface to the store that holds all file content."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO, Protocol


class ObjectStoreError(Exception):
    """The object store is unreachable or refused a call."""


class ObjectNotFoundError(ObjectStoreError):
    """The object or multipart upload does not exist."""


class Readable(Protocol):
    def read(self, size: int, /) -> bytes:
        """Return `size` bytes, or fewer only at the end of the stream."""


@dataclass(frozen=True)
class ObjectInfo:
    key: str
    size_bytes: int
    modified_at: datetime


class ObjectStore(Protocol):
    def check_health(self) -> None:
        """Raise `ObjectStoreError` unless the store is usable."""

    def put_object(self, key: str, stream: Readable) -> None:
        """Store all of `stream`. If reading it raises, store nothing."""

    def open_object(self, key: str, byte_range: range | None = None) -> BinaryIO:
        """Return a stream, not seekable, that the caller closes."""

    def get_object_size(self, key: str) -> int | None:
        """Return None if the object does not exist."""

    def delete_objects(self, keys: Sequence[str]) -> None:
        """Delete the objects. Missing ones are no error."""

    def list_objects(self, prefix: str) -> Iterator[ObjectInfo]: ...

    def create_multipart_upload(self, key: str) -> str:
        """Return the upload id."""

    def put_part(self, key: str, upload_id: str, part_number: int, content: bytes) -> str:
        """Store or overwrite a part and return its ETag. Part numbers start at 1."""

    def list_parts(self, key: str, upload_id: str) -> dict[int, str]:
        """Return the ETags by part number."""

    def complete_multipart_upload(self, key: str, upload_id: str, etags: Sequence[str]) -> None: ...

    def abort_multipart_upload(self, key: str, upload_id: str) -> None:
        """Delete the parts. An unknown `upload_id` is no error."""
