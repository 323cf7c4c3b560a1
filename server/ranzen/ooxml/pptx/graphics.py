"""The XML and images from which the page draws one shape or one background.

A graphic is stored inside its shape or slide, so deleting that removes it from the Yjs document.
"""

from typing import Any

from lxml import etree

from ranzen.ooxml.images import read_image_resource
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.relationships import find_used_relationship_ids

Json = dict[str, Any]

# Workbooks, media, comments and other parts that are not drawn never reach the page.
DRAWN_PART_KINDS = (
    *("slideMaster", "theme", "themeOverride"),
    *("chart", "chartStyle", "chartColorStyle", "diagramDrawing"),
)
# The page decodes these itself. They are served as plain bytes, because SVG can hold scripts.
VECTOR_EXTENSIONS = ("svg", "emf", "wmf")


class GraphicReader:
    def __init__(self, package: Package) -> None:
        self._package = package
        self._image_names: dict[str, str | None] = {}
        self.resources: dict[str, Resource] = {}

    def read_graphic(self, element: Element, relationships: dict[str, Relationship]) -> Json:
        used_ids = find_used_relationship_ids(self._package, element, relationships)
        used_relationships = [entry for entry in relationships.values() if entry.id in used_ids]
        parts: Json = {}
        return {
            "xml": _serialize_element(element),
            "relationships": self._read_relationships(used_relationships, parts),
            "parts": parts,
        }

    def collect_part(self, part_name: str, kind: str, parts: Json) -> None:
        """Add the part, and the drawn parts that it relates to, to `parts`."""
        if part_name in parts:
            return
        xml = _serialize_element(self._package.read_xml(part_name))
        part = parts[part_name] = Json(kind=kind, xml=xml)
        relationships = list(self._package.get_relationships(part_name).values())
        part["relationships"] = self._read_relationships(relationships, parts)

    def _read_relationships(self, relationships: list[Relationship], parts: Json) -> list[Json]:
        entries = []
        for relationship in relationships:
            kind, target = relationship.kind, relationship.target
            if relationship.is_external or not self._package.has_part(target):
                continue
            if kind in DRAWN_PART_KINDS:
                self.collect_part(target, kind, parts)
                entries.append({"id": relationship.id, "kind": kind, "target": target})
            elif kind == "image" and (image_name := self._get_image_name(target)):
                entries.append({"id": relationship.id, "kind": kind, "target": image_name})
        return entries

    def _get_image_name(self, part_name: str) -> str | None:
        if part_name not in self._image_names:
            self._image_names[part_name] = self._import_image(part_name)
        return self._image_names[part_name]

    def _import_image(self, part_name: str) -> str | None:
        """Return `<resource id>.<extension>`, or None if the page cannot draw the image."""
        extension = part_name.rpartition(".")[2].lower()
        if resource := read_image_resource(self._package, part_name):
            extension = resource.mime.removeprefix("image/")
        elif extension in VECTOR_EXTENSIONS:
            resource = Resource(self._package.read_part(part_name), "application/octet-stream")
        else:
            return None
        self.resources[resource.id] = resource
        return f"{resource.id}.{extension}"


def _serialize_element(element: Element) -> str:
    return etree.tostring(element, encoding="unicode", with_tail=False)
