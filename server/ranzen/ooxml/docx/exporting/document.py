"""The new body replaces the imported one. Other parts change only where an edit needs it."""

import copy
from collections import Counter
from typing import Any

from lxml import etree
from pycrdt import Doc, XmlFragment

from ranzen.ooxml.docx.exporting.blocks import append_blocks
from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.identifiers import repair_identifiers
from ranzen.ooxml.docx.exporting.markers import restore_markers
from ranzen.ooxml.docx.exporting.wrappers import release_edited_controls
from ranzen.ooxml.docx.fields import ungroup_fields
from ranzen.ooxml.docx.importing.document import BODY_KEY
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.package import Element, serialize_xml
from ranzen.ooxml.relationships import (
    SHARED_KINDS,
    copy_relationship,
    delete_orphaned_parts,
    find_relationship_attributes,
    find_used_relationship_ids,
    remove_relationships,
)
from ranzen.ooxml.rich_text import Node, read_nodes


def export_package(content: bytes, document: Doc[Any], load_resource: ResourceLoader) -> bytes:
    source = SourceDocument(content)
    context = ExportContext(source, load_resource)
    with document.transaction():
        nodes = read_nodes(document.get(BODY_KEY, type=XmlFragment))
    blocks = [node for node in nodes if isinstance(node, Node)]
    if blocks == context.imported_blocks:
        return content
    package = source.package
    with delete_orphaned_parts(package):
        original_root = package.read_xml(source.main_part)
        root = _build_root(context, original_root, blocks)
        _copy_parts_of_pasted_objects(source, root)
        _remove_unused_relationships(source, original_root, root)
        package.write_part(source.main_part, serialize_xml(root))
    return package.serialize()


def _build_root(context: ExportContext, original_root: Element, blocks: list[Node]) -> Element:
    original_body = context.source.body
    root = etree.Element(original_root.tag, original_root.attrib, original_root.nsmap)
    body_index = original_root.index(original_body)
    root.extend(copy.deepcopy(original_root[:body_index]))
    body = etree.SubElement(root, original_body.tag, nsmap=original_body.nsmap)
    root.extend(copy.deepcopy(original_root[body_index + 1 :]))
    append_blocks(context, body, blocks)
    restore_markers(context, original_body, body)
    body.extend(copy.deepcopy(original_body.findall("{*}sectPr")))
    release_edited_controls(context)
    ungroup_fields(body)
    repair_identifiers(context, body)
    return root


def _copy_parts_of_pasted_objects(source: SourceDocument, root: Element) -> None:
    """Give each copy of a chart, a diagram or an embedded object parts of its own."""
    relationships = source.package.get_relationships(source.main_part)
    remaining_counts = Counter(
        element.attrib[name] for element, name in find_relationship_attributes(source.body)
    )
    for element, name in find_relationship_attributes(root):
        relationship = relationships.get(element.attrib[name])
        if relationship is None or relationship.is_external or relationship.kind in SHARED_KINDS:
            continue
        remaining_counts[relationship.id] -= 1
        if remaining_counts[relationship.id] < 0:
            new_id = copy_relationship(
                source.package, relationship, relationships, source.main_part
            )
            element.set(name, new_id)


def _remove_unused_relationships(
    source: SourceDocument, original_root: Element, root: Element
) -> None:
    package = source.package
    relationships = package.get_relationships(source.main_part)
    original_ids = find_used_relationship_ids(package, original_root, relationships)
    used_ids = find_used_relationship_ids(package, root, relationships)
    remove_relationships(package, source.main_part, original_ids - used_ids)
