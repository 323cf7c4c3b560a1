"""Clean-up of the relationships and parts that an edit leaves unused."""

from collections.abc import Iterator
from contextlib import contextmanager

from ranzen.ooxml.package import (
    PACKAGE_ROOT,
    STRICT_RELATIONSHIPS,
    TRANSITIONAL_RELATIONSHIPS,
    Element,
    Package,
)

RELATIONSHIP_ATTRIBUTE_PREFIXES = (
    f"{{{TRANSITIONAL_RELATIONSHIPS}}}",
    f"{{{STRICT_RELATIONSHIPS}}}",
    "{urn:schemas-microsoft-com:office:office}relid",
)


def find_relationship_attributes(root: Element) -> Iterator[tuple[Element, str]]:
    """Yield each element and attribute name, from `root` down, that holds a relationship id."""
    for element in root.iter("*"):
        for name, value in element.items():
            if value and name.startswith(RELATIONSHIP_ATTRIBUTE_PREFIXES):
                yield element, name


def find_referenced_ids(root: Element) -> set[str]:
    return {element.attrib[name] for element, name in find_relationship_attributes(root)}


def remove_relationships(package: Package, source_part: str, relationship_ids: set[str]) -> None:
    for relationship_id in relationship_ids & package.get_relationships(source_part).keys():
        package.remove_relationship(source_part, relationship_id)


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
