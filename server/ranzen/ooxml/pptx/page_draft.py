"""A slide or notes page while export patches it."""

from copy import deepcopy

from ranzen.ooxml.package import Element, Package, Relationship, serialize_xml
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.parts import add_part
from ranzen.ooxml.relationships import (
    copy_relationship,
    find_referenced_ids,
    find_relationship_attributes,
    find_used_relationship_ids,
    remove_relationships,
)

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
        return self.package.relate_part(self.part, kind, target, is_external=is_external)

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
        return copy_relationship(self.package, relationship, source.relationships, self.part)
