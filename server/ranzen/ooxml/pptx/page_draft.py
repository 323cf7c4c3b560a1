"""A slide or notes page while export patches it."""

from copy import deepcopy

from ranzen.ooxml.package import Element, Package, Relationship, serialize_xml
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.graphics import find_drawing_reference, find_used_relationship_ids
from ranzen.ooxml.pptx.parts import add_part
from ranzen.ooxml.relationships import (
    copy_part,
    find_referenced_ids,
    find_relationship_attributes,
    remove_relationships,
)

# Copies share these targets. PowerPoint demands one owner for any other part, such as a chart.
SHARED_KINDS = ("image", "hdphoto", "media", "audio", "video", "slide", "customXml")
# These apply to a whole page although no attribute refers to them.
PAGE_KINDS = ("themeOverride", "vmlDrawing")


class PageDraft:
    def __init__(self, package: Package, source: Page, new_part_kind: str | None = None) -> None:
        """Start from `source`. With `new_part_kind`, the draft is stored as a part of its own."""
        self.package = package
        self.source = source
        self.root = deepcopy(source.root)
        if new_part_kind is None:
            self.part = source.part
            self._used_ids = find_used_relationship_ids(package, self.root, source.relationships)
        else:
            self.part = add_part(package, new_part_kind, self.root)
            self._used_ids = set()
            self.adopt_references(self.root, source)
            for relationship in source.relationships.values():
                if relationship.kind in PAGE_KINDS:
                    self._copy_relationship(relationship, source)

    def add_reference(self, kind: str, target: str, *, is_external: bool = False) -> str:
        relationship_type = self.package.get_relationship_type(kind)
        return self.package.add_relationship(
            self.part, relationship_type, target, is_external=is_external
        )

    def adopt_references(self, element: Element, source: Page) -> None:
        """Give `element`, a copy from `source`, relationships of its own."""
        new_ids = {
            old_id: self._copy_relationship(source.relationships[old_id], source)
            for old_id in sorted(find_referenced_ids(element) & source.relationships.keys())
        }
        for owner, name in find_relationship_attributes(element):
            owner.set(name, new_ids.get(owner.attrib[name], ""))
        self._used_ids.update(new_ids.values())

    def save_part(self) -> None:
        """Store the page if it changed, and drop the relationships that it no longer uses."""
        content = serialize_xml(self.root)
        if content == serialize_xml(self.source.root):
            return
        self.package.write_part(self.part, content)
        relationships = self.package.get_relationships(self.part)
        used_ids = find_used_relationship_ids(self.package, self.root, relationships)
        remove_relationships(self.package, self.part, self._used_ids - used_ids)

    def _copy_relationship(self, relationship: Relationship, source: Page) -> str:
        target = relationship.target
        if self.package.has_part(target) and relationship.kind not in SHARED_KINDS:
            target = copy_part(self.package, target, SHARED_KINDS)
            if relationship.kind == "diagramData":
                self._copy_diagram_drawing(target, source)
        return self.package.add_relationship(
            self.part, relationship.type, target, is_external=relationship.is_external
        )

    def _copy_diagram_drawing(self, data_part: str, source: Page) -> None:
        reference = find_drawing_reference(self.package.edit_xml(data_part))
        if reference is None:
            return
        drawing = source.relationships.get(reference.get("relId", ""))
        if drawing and drawing.kind == "diagramDrawing":
            reference.set("relId", self._copy_relationship(drawing, source))
