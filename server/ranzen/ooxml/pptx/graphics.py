"""The XML and images from which the page draws one shape or one background.

A graphic is stored inside its shape or slide, so deleting that removes it from the Yjs document.
"""

from copy import deepcopy
from typing import Any

from lxml import etree

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.images import read_image_resource
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.pptx.backgrounds import Fill
from ranzen.ooxml.pptx.colors import FILL_NAMES
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.duotone import apply_duotone
from ranzen.ooxml.pptx.markup import find_elements, get_relationship_id, set_relationship_id
from ranzen.ooxml.pptx.text_formats import read_bullet_character
from ranzen.ooxml.pptx.text_reader import read_run_text
from ranzen.ooxml.relationships import find_used_relationship_ids

Json = dict[str, Any]

# Workbooks, media, comments and other parts that are not drawn never reach the page.
DRAWN_PART_KINDS = (
    *("slideMaster", "theme", "themeOverride"),
    *("chart", "chartStyle", "chartColorStyle", "diagramDrawing"),
)
# The page decodes these itself. They are served as plain bytes, because SVG can hold scripts.
VECTOR_EXTENSIONS = ("svg", "emf", "wmf")
FILL_RELATIONSHIP_ID = "inheritedFill"


class GraphicReader:
    def __init__(self, package: Package) -> None:
        self._package = package
        self._image_names: dict[tuple[str, ...], str | None] = {}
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

    def read_filled_graphic(
        self, element: Element, properties: Element, fill: Fill, page: Page
    ) -> Json:
        """Add `fill` to `properties`, a descendant of `element`, and read the result."""
        fill_element = deepcopy(fill.element)
        remove_children(properties, *FILL_NAMES)
        properties.append(fill_element)
        image_name = None
        for image in find_elements(fill_element, "blip"):
            if relationship := fill.relationships.get(get_relationship_id(image, "embed")):
                colors = map(page.palette.resolve_color, find_elements(image, "duotone/*"))
                image_name = self.get_image_name(relationship.target, *colors)
            remove_children(image, "duotone", "extLst")
            set_relationship_id(image, FILL_RELATIONSHIP_ID, "embed")
        graphic = self.read_graphic(element, page.relationships)
        if image_name:
            entry = {"id": FILL_RELATIONSHIP_ID, "kind": "image", "target": image_name}
            graphic["relationships"].append(entry)
        return graphic

    def get_image_name(self, part_name: str, *duotone_colors: str) -> str | None:
        """Return `<resource id>.<extension>`, or None if the page cannot draw the image."""
        key = (part_name, *duotone_colors)
        if key not in self._image_names and self._package.has_part(part_name):
            self._image_names[key] = self._import_image(part_name, duotone_colors)
        return self._image_names.get(key)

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
            elif kind == "image" and (image_name := self.get_image_name(target)):
                entries.append({"id": relationship.id, "kind": kind, "target": image_name})
        return entries

    def _import_image(self, part_name: str, duotone_colors: tuple[str, ...]) -> str | None:
        extension = part_name.rpartition(".")[2].lower()
        if resource := read_image_resource(self._package, part_name):
            if duotone_colors:
                dark_color, light_color = duotone_colors[0], duotone_colors[-1]
                resource = apply_duotone(resource.content, dark_color, light_color) or resource
            extension = resource.mime.removeprefix("image/")
        elif extension in VECTOR_EXTENSIONS:
            resource = Resource(self._package.read_part(part_name), "application/octet-stream")
        else:
            return None
        self.resources[resource.id] = resource
        return f"{resource.id}.{extension}"


def _serialize_element(element: Element) -> str:
    """Characters of symbol fonts, which phones lack, are replaced as in editable text."""
    copy = deepcopy(element)
    for properties in copy.findall(".//{*}buChar/.."):
        find_elements(properties, "buChar")[0].set("char", read_bullet_character(properties))
        remove_children(properties, "buFont")
    for run in copy.findall(".//{*}sym/../.."):
        for text in find_elements(run, "t"):
            text.text = read_run_text(run)
    return etree.tostring(copy, encoding="unicode", with_tail=False)
