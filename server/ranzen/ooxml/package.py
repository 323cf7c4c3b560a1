"""An Open Packaging Conventions container: parts, content types and relationships."""

import io
import itertools
import posixpath
import zipfile
import zlib
from dataclasses import dataclass
from urllib.parse import quote, unquote

from lxml import etree

from ranzen.ooxml.errors import UnsupportedPackageError

Element = etree._Element

MAX_PACKAGE_BYTES = 100_000_000
MAX_UNPACKED_BYTES = 500_000_000

CONTENT_TYPES_PART = "[Content_Types].xml"
CONTENT_TYPES_NAMESPACE = "http://schemas.openxmlformats.org/package/2006/content-types"
RELATIONSHIPS_NAMESPACE = "http://schemas.openxmlformats.org/package/2006/relationships"
RELATIONSHIPS_CONTENT_TYPE = "application/vnd.openxmlformats-package.relationships+xml"
TRANSITIONAL_RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
STRICT_RELATIONSHIPS = "http://purl.oclc.org/ooxml/officeDocument/relationships"
# The source of the package's own relationships.
PACKAGE_ROOT = ""
# A password-protected office file is an OLE compound file instead of a zip archive.
COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ARCHIVE_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError, ValueError)


@dataclass(frozen=True)
class Relationship:
    id: str
    type: str
    # A part name, or a URL if `is_external`.
    target: str
    is_external: bool

    @property
    def kind(self) -> str:
        """The last segment of `type`, which is equal in Strict and Transitional files."""
        return self.type.rpartition("/")[2]


def parse_xml(content: bytes) -> Element:
    return etree.fromstring(content, etree.XMLParser(resolve_entities=False, no_network=True))


def serialize_xml(root: Element) -> bytes:
    return etree.tostring(root, xml_declaration=True, encoding="UTF-8", standalone=True)


def get_relationships_part(source_part: str) -> str:
    directory, file_name = posixpath.split(source_part)
    return posixpath.join(directory, "_rels", f"{file_name}.rels")


class Package:
    """A package in memory. Part names have no leading slash.

    A part that is never passed to `edit_xml` or `write_part` is written back byte for byte.
    """

    def __init__(self, content: bytes) -> None:
        self._parts = _read_archive(content)
        self._parsed_parts: dict[str, Element] = {}
        self._edited_part_names: set[str] = set()

    @property
    def part_names(self) -> list[str]:
        return list(self._parts)

    @property
    def is_strict(self) -> bool:
        root_types = {entry.type for entry in self.get_relationships(PACKAGE_ROOT).values()}
        return f"{STRICT_RELATIONSHIPS}/officeDocument" in root_types

    def has_part(self, part_name: str) -> bool:
        return part_name in self._parts

    def read_part(self, part_name: str) -> bytes:
        if part_name in self._edited_part_names:
            return serialize_xml(self._parsed_parts[part_name])
        if part_name not in self._parts:
            raise UnsupportedPackageError("damaged", f"part_name={part_name!r} is missing")
        return self._parts[part_name]

    def read_xml(self, part_name: str) -> Element:
        """Return the part's root element. Changes are saved only after `edit_xml`."""
        if part_name not in self._parsed_parts:
            try:
                self._parsed_parts[part_name] = parse_xml(self.read_part(part_name))
            except etree.XMLSyntaxError as error:
                message = f"part_name={part_name!r} is not well-formed XML"
                raise UnsupportedPackageError("damaged", message) from error
        return self._parsed_parts[part_name]

    def edit_xml(self, part_name: str) -> Element:
        """Return the same element as `read_xml`, and serialize it when the package is saved."""
        root = self.read_xml(part_name)
        self._edited_part_names.add(part_name)
        return root

    def write_part(self, part_name: str, content: bytes, content_type: str | None = None) -> None:
        """Add or replace a part. Pass `content_type` for a new one."""
        self._discard_parsed_part(part_name)
        self._parts[part_name] = content
        if content_type is not None:
            self._remove_content_type(part_name)
            etree.SubElement(
                self.edit_xml(CONTENT_TYPES_PART),
                f"{{{CONTENT_TYPES_NAMESPACE}}}Override",
                {"PartName": f"/{part_name}", "ContentType": content_type},
            )

    def write_relationships(self, source_part: str, content: bytes) -> None:
        """Office refuses a part without a content type, and a default for `.rels` is optional."""
        part_name = get_relationships_part(source_part)
        is_declared = self.get_content_type(part_name) == RELATIONSHIPS_CONTENT_TYPE
        self.write_part(part_name, content, None if is_declared else RELATIONSHIPS_CONTENT_TYPE)

    def delete_part(self, part_name: str) -> None:
        """Remove a part with its content type and its outgoing relationships."""
        for deleted_name in (part_name, get_relationships_part(part_name)):
            self._discard_parsed_part(deleted_name)
            self._parts.pop(deleted_name, None)
            self._remove_content_type(deleted_name)

    def allocate_part_name(self, template: str) -> str:
        """Return the first unused name for a `template` such as `ppt/slides/slide{}.xml`."""
        candidates = (template.format(number) for number in itertools.count(1))
        return next(name for name in candidates if name not in self._parts)

    def get_content_type(self, part_name: str) -> str:
        extension = part_name.rpartition(".")[2].lower()
        content_type = "application/octet-stream"
        for entry in self.read_xml(CONTENT_TYPES_PART).iterchildren("{*}Override", "{*}Default"):
            if entry.get("PartName") == f"/{part_name}":
                return entry.get("ContentType", content_type)
            if entry.get("Extension", "").lower() == extension:
                content_type = entry.get("ContentType", content_type)
        return content_type

    def validate_structure(self) -> None:
        """Parse the parts that only export needs, so that a file that opens can also be saved."""
        self.read_xml(CONTENT_TYPES_PART)
        for part_name in self._parts:
            self.get_relationships(part_name)
        if properties_part := self.find_related_part(PACKAGE_ROOT, "extended-properties"):
            self.read_xml(properties_part)

    def get_main_part(self) -> str:
        main_part = self.find_related_part(PACKAGE_ROOT, "officeDocument")
        if main_part is None:
            raise UnsupportedPackageError("damaged", "the package has no officeDocument part")
        return main_part

    def find_related_part(self, source_part: str, kind: str) -> str | None:
        for relationship in self.get_relationships(source_part).values():
            if relationship.kind == kind and self.has_part(relationship.target):
                return relationship.target
        return None

    def get_relationships(self, source_part: str) -> dict[str, Relationship]:
        """Return the relationships of `source_part` by id."""
        relationships_part = get_relationships_part(source_part)
        if not self.has_part(relationships_part):
            return {}
        elements = self.read_xml(relationships_part).iterchildren("{*}Relationship")
        relationships = (_read_relationship(source_part, element) for element in elements)
        return {relationship.id: relationship for relationship in relationships}

    def get_relationship_type(self, kind: str) -> str:
        """Return the type for a new relationship: Strict in a Strict file, else Transitional."""
        return f"{STRICT_RELATIONSHIPS if self.is_strict else TRANSITIONAL_RELATIONSHIPS}/{kind}"

    def relate_part(
        self, source_part: str, kind: str, target: str, *, is_external: bool = False
    ) -> str:
        """Add a relationship of a standard `kind`, such as `image`, and return its id."""
        relationship_type = self.get_relationship_type(kind)
        return self.add_relationship(
            source_part, relationship_type, target, is_external=is_external
        )

    def add_relationship(
        self, source_part: str, relationship_type: str, target: str, *, is_external: bool = False
    ) -> str:
        """Relate `source_part` to `target`, a part name or URL, and return the new id."""
        relationships_part = get_relationships_part(source_part)
        if not self.has_part(relationships_part):
            empty_part = f'<Relationships xmlns="{RELATIONSHIPS_NAMESPACE}"/>'
            self.write_relationships(source_part, empty_part.encode())
        root = self.edit_xml(relationships_part)
        used_ids = {element.get("Id") for element in root}
        candidates = (f"rId{number}" for number in itertools.count(len(root) + 1))
        relationship_id = next(candidate for candidate in candidates if candidate not in used_ids)
        attributes = {"Id": relationship_id, "Type": relationship_type}
        if is_external:
            attributes |= {"Target": target, "TargetMode": "External"}
        else:
            source_directory = posixpath.dirname(f"/{source_part}")
            attributes["Target"] = quote(posixpath.relpath(f"/{target}", source_directory))
        etree.SubElement(root, f"{{{RELATIONSHIPS_NAMESPACE}}}Relationship", attributes)
        return relationship_id

    def remove_relationship(self, source_part: str, relationship_id: str) -> None:
        root = self.edit_xml(get_relationships_part(source_part))
        root[:] = [element for element in root if element.get("Id") != relationship_id]

    def serialize(self) -> bytes:
        return build_archive({name: self.read_part(name) for name in self._parts})

    def _discard_parsed_part(self, part_name: str) -> None:
        self._parsed_parts.pop(part_name, None)
        self._edited_part_names.discard(part_name)

    def _remove_content_type(self, part_name: str) -> None:
        for entry in list(self.read_xml(CONTENT_TYPES_PART)):
            if entry.get("PartName") == f"/{part_name}":
                self.edit_xml(CONTENT_TYPES_PART).remove(entry)


def create_empty_package() -> Package:
    content_types = (
        f'<Types xmlns="{CONTENT_TYPES_NAMESPACE}">'
        f'<Default Extension="rels" ContentType="{RELATIONSHIPS_CONTENT_TYPE}"/>'
        '<Default Extension="xml" ContentType="application/xml"/></Types>'
    )
    return Package(build_archive({CONTENT_TYPES_PART: content_types.encode()}))


def build_archive(parts: dict[str, bytes]) -> bytes:
    """Zip `parts` with a fixed timestamp, so that equal parts give equal bytes."""
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for part_name, content in parts.items():
            archive.writestr(zipfile.ZipInfo(part_name), content, zipfile.ZIP_DEFLATED)
    return output.getvalue()


def _read_archive(content: bytes) -> dict[str, bytes]:
    if len(content) > MAX_PACKAGE_BYTES:
        message = f"size_bytes={len(content)} exceeds {MAX_PACKAGE_BYTES}"
        raise UnsupportedPackageError("too_large", message)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnsupportedPackageError("encrypted", "the file is an OLE compound file")
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            # Some Windows programs separate directories with backslashes.
            members = {member.filename.replace("\\", "/"): member for member in archive.infolist()}
            unpacked_bytes = sum(member.file_size for member in members.values())
            if unpacked_bytes > MAX_UNPACKED_BYTES:
                message = f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_BYTES}"
                raise UnsupportedPackageError("too_large", message)
            return {name: archive.read(members[name]) for name in members if not name.endswith("/")}
    except ARCHIVE_ERRORS as error:
        raise UnsupportedPackageError("damaged", "the file is not a readable zip") from error


def _read_relationship(source_part: str, element: Element) -> Relationship:
    target = element.get("Target", "")
    is_external = element.get("TargetMode") == "External"
    if not is_external:
        absolute_path = posixpath.join(posixpath.dirname(f"/{source_part}"), unquote(target))
        target = posixpath.normpath(absolute_path).lstrip("/")
    return Relationship(element.get("Id", ""), element.get("Type", ""), target, is_external)
