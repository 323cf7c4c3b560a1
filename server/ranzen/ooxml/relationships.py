"""Copying of related parts, and clean-up of those that an edit leaves unused."""

import posixpath
import re
from collections.abc import Collection, Iterator
from contextlib import contextmanager

from ranzen.ooxml.package import (
    PACKAGE_ROOT,
    STRICT_RELATIONSHIPS,
    TRANSITIONAL_RELATIONSHIPS,
    Element,
    Package,
    Relationship,
    get_relationships_part,
)

RELATIONSHIP_ATTRIBUTE_PREFIXES = (
    f"{{{TRANSITIONAL_RELATIONSHIPS}}}",
    f"{{{STRICT_RELATIONSHIPS}}}",
    "{urn:schemas-microsoft-com:office:office}relid",
)
# Copies share these targets. Office demands one owner for any other part, such as a chart.
SHARED_KINDS = ("image", "hdphoto", "media", "audio", "video", "slide", "customXml")
# SmartArt data names its drawing by the `relId` of a relationship of the slide or document.
DRAWING_REFERENCE_PATH = "{*}extLst/{*}ext/{*}dataModelExt"


def find_relationship_attributes(root: Element) -> Iterator[tuple[Element, str]]:
    """Yield each element and attribute name, from `root` down, that holds a relationship id."""
    for element in root.iter("*"):
        for name, value in element.items():
            if value and name.startswith(RELATIONSHIP_ATTRIBUTE_PREFIXES):
                yield element, name


def find_referenced_ids(root: Element) -> set[str]:
    return {element.attrib[name] for element, name in find_relationship_attributes(root)}


def find_used_relationship_ids(
    package: Package, element: Element, relationships: dict[str, Relationship]
) -> set[str]:
    """Return the ids that `element` refers to, directly or through SmartArt data."""
    used_ids = find_referenced_ids(element)
    for relationship_id in used_ids & relationships.keys():
        relationship = relationships[relationship_id]
        if relationship.kind == "diagramData" and package.has_part(relationship.target):
            references = package.read_xml(relationship.target).iterfind(DRAWING_REFERENCE_PATH)
            used_ids.update(reference.get("relId", "") for reference in references)
    return used_ids


def copy_relationship(
    package: Package, relationship: Relationship, siblings: dict[str, Relationship], part_name: str
) -> str:
    """Give `part_name` a copy of `relationship`, one of `siblings`, and return its id."""
    target = relationship.target
    if package.has_part(target) and relationship.kind not in SHARED_KINDS:
        target = copy_part(package, target, SHARED_KINDS)
        if relationship.kind == "diagramData":
            _copy_diagram_drawing(package, target, siblings, part_name)
    return package.add_relationship(
        part_name, relationship.type, target, is_external=relationship.is_external
    )


def _copy_diagram_drawing(
    package: Package, data_part: str, siblings: dict[str, Relationship], part_name: str
) -> None:
    for reference in package.edit_xml(data_part).iterfind(DRAWING_REFERENCE_PATH):
        drawing = siblings.get(reference.get("relId", ""))
        if drawing and drawing.kind == "diagramDrawing":
            reference.set("relId", copy_relationship(package, drawing, siblings, part_name))


def remove_relationships(package: Package, source_part: str, relationship_ids: set[str]) -> None:
    for relationship_id in relationship_ids & package.get_relationships(source_part).keys():
        package.remove_relationship(source_part, relationship_id)


def copy_part(package: Package, part_name: str, shared_kinds: Collection[str]) -> str:
    """Copy a part and all parts that it relates to, except by `shared_kinds`. Return its name."""
    copy_names: dict[str, str] = {}

    def copy_once(source_name: str) -> str:
        if source_name in copy_names:
            return copy_names[source_name]
        copy_name = copy_names[source_name] = _copy_content(package, source_name)
        relationships = package.get_relationships(source_name)
        if relationships:
            relationships_part = get_relationships_part(copy_name)
            content = package.read_part(get_relationships_part(source_name))
            package.write_relationships(copy_name, content)
            for element in package.edit_xml(relationships_part).iterchildren("{*}Relationship"):
                relationship = relationships[element.get("Id", "")]
                if package.has_part(relationship.target) and relationship.kind not in shared_kinds:
                    element.set("Target", f"/{copy_once(relationship.target)}")
        return copy_name

    return copy_once(part_name)


def _copy_content(package: Package, part_name: str) -> str:
    stem, extension = posixpath.splitext(re.sub(r"[^A-Za-z0-9_/.-]", "", part_name))
    copy_name = package.allocate_part_name(f"{stem.rstrip('0123456789')}{{}}{extension}")
    package.write_part(copy_name, package.read_part(part_name), package.get_content_type(part_name))
    return copy_name


@contextmanager
def delete_orphaned_parts(package: Package) -> Iterator[None]:
    """On exit, delete the parts that became unreachable inside the `with` block."""
    previous_orphans = _find_orphaned_parts(package)
    yield
    for part_name in _find_orphaned_parts(package) - previous_orphans:
        package.delete_part(part_name)


def _find_orphaned_parts(package: Package) -> set[str]:
    orphans = {name for name in package.part_names if not name.endswith(".rels")}
    pending_parts = [PACKAGE_ROOT]
    while pending_parts:
        for relationship in package.get_relationships(pending_parts.pop()).values():
            if relationship.target in orphans:
                orphans.remove(relationship.target)
                pending_parts.append(relationship.target)
    return orphans
