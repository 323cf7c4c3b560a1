"""An object store in a local directory."""

import io
import shutil
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from ranzen.adapters.object_store import ObjectInfo, ObjectNotFoundError, Readable

CHUNK_SIZE_BYTES = 1_000_000


class FakeObjectStore:
    def __init__(self, data_directory: Path) -> None:
        self._object_directory = data_directory / "objects"
        self._upload_directory = data_directory / "uploads"

    def check_health(self) -> None:
        self._object_directory.mkdir(parents=True, exist_ok=True)

    def put_object(self, key: str, stream: Readable) -> None:
        self._write_atomically(key, iter(lambda: stream.read(CHUNK_SIZE_BYTES), b""))

    def open_object(self, key: str, byte_range: range | None = None) -> BinaryIO:
        object_path = self._object_directory / key
        if not object_path.is_file():
            raise ObjectNotFoundError(f"key={key} does not exist")
        if not byte_range:
            return object_path.open("rb")
        with object_path.open("rb") as file:
            file.seek(byte_range.start)
            return io.BytesIO(file.read(len(byte_range)))

    def get_object_size(self, key: str) -> int | None:
        object_path = self._object_directory / key
        return object_path.stat().st_size if object_path.is_file() else None

    def delete_objects(self, keys: Sequence[str]) -> None:
        for key in keys:
            (self._object_directory / key).unlink(missing_ok=True)

    def list_objects(self, prefix: str) -> Iterator[ObjectInfo]:
        for object_path in sorted(self._object_directory.rglob("*")):
            key = object_path.relative_to(self._object_directory).as_posix()
            if object_path.is_file() and key.startswith(prefix):
                status = object_path.stat()
                yield ObjectInfo(key, status.st_size, datetime.fromtimestamp(status.st_mtime, UTC))

    def create_multipart_upload(self, key: str) -> str:
        upload_id = uuid4().hex
        (self._upload_directory / upload_id).mkdir(parents=True)
        return upload_id

    def put_part(self, key: str, upload_id: str, part_number: int, content: bytes) -> str:
        etag = str(part_number)
        (self._get_part_directory(upload_id) / etag).write_bytes(content)
        return etag

    def list_parts(self, key: str, upload_id: str) -> dict[int, str]:
        return {int(path.name): path.name for path in self._get_part_directory(upload_id).iterdir()}

    def complete_multipart_upload(self, key: str, upload_id: str, etags: Sequence[str]) -> None:
        part_directory = self._get_part_directory(upload_id)
        self._write_atomically(key, ((part_directory / etag).read_bytes() for etag in etags))
        shutil.rmtree(part_directory)

    def abort_multipart_upload(self, key: str, upload_id: str) -> None:
        shutil.rmtree(self._upload_directory / upload_id, ignore_errors=True)

    def _get_part_directory(self, upload_id: str) -> Path:
        part_directory = self._upload_directory / upload_id
        if not part_directory.is_dir():
            raise ObjectNotFoundError(f"upload_id={upload_id} does not exist")
        return part_directory

    def _write_atomically(self, key: str, chunks: Iterable[bytes]) -> None:
        object_path = self._object_directory / key
        temporary_path = self._upload_directory / uuid4().hex
        for path in (object_path, temporary_path):
            path.parent.mkdir(parents=True, exist_ok=True)
        try:
            with temporary_path.open("wb") as file:
                file.writelines(chunks)
            temporary_path.replace(object_path)
        finally:
            temporary_path.unlink(missing_ok=True)
