"""Zip files that are streamed from the object store in constant memory."""

import re
from collections.abc import Iterator, Sequence

from zipstream import ZipStream

from ranzen.adapters.object_store import ObjectStore
from ranzen.nodes.names import generate_name_candidates

CHUNK_BYTES = 256 * 1024
RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*\x00-\x1f]')
RESERVED_WINDOWS_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\..*)?", re.IGNORECASE)


def make_portable_name(name: str) -> str:
    """Return a name that Windows, macOS and Linux can all extract."""
    name = RESERVED_CHARACTERS.sub("_", name).rstrip(". ")
    return f"_{name}" if not name or RESERVED_WINDOWS_NAME.fullmatch(name) else name


class ZipArchive:
    """Each method takes an entry's path as `names`: its folders, then its own name."""

    def __init__(self, object_store: ObjectStore) -> None:
        self._object_store = object_store
        self._used_paths: set[str] = set()
        # Without compression the size is known in advance, so a client can show its progress.
        self.stream = ZipStream(sized=True)

    def add_folder(self, names: Sequence[str]) -> list[str]:
        """Return the names that the folder received, for the paths of its entries."""
        path = self._allocate_path(names, is_file=False)
        self.stream.mkdir(path)
        return path.split("/")

    def add_object(self, names: Sequence[str], object_key: str, size_bytes: int) -> None:
        path = self._allocate_path(names, is_file=True)
        self.stream.add(self._read_object(object_key), path, size=size_bytes)

    def add_text(self, names: Sequence[str], text: str) -> None:
        self.stream.add(text, self._allocate_path(names, is_file=True))

    def _allocate_path(self, names: Sequence[str], *, is_file: bool) -> str:
        """Join `names` to a portable path that is unique regardless of case."""
        *folder_names, name = map(make_portable_name, names)
        candidates = generate_name_candidates(name, is_file=is_file)
        paths = ("/".join([*folder_names, candidate]) for candidate in candidates)
        path = next(path for path in paths if path.lower() not in self._used_paths)
        self._used_paths.add(path.lower())
        return path

    def _read_object(self, object_key: str) -> Iterator[bytes]:
        with self._object_store.open_object(object_key) as stream:
            while chunk := stream.read(CHUNK_BYTES):
                yield chunk
