"""The new body replaces the imported one. Other parts change only where an edit needs it."""

from typing import Any

from pycrdt import Doc, XmlFragment

from ranzen.ooxml.docx.exporting.blocks import append_blocks
from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.identifiers import count_identifiers, repair_identifiers
from ranzen.ooxml.docx.exporting.markers import restore_markers
from ranzen.ooxml.docx.exporting.wrappers import release_edited_controls
from ranzen.ooxml.docx.fields import ungroup_fields
from ranzen.ooxml.docx.importing.document import BODY_KEY
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.relationships import (
    delete_orphaned_parts,
    find_referenced_ids,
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
    with delete_orphaned_parts(source.package):
        root = source.package.edit_xml(source.main_part)
        original_ids = find_referenced_ids(root)
        _replace_body(context, blocks)
        remove_relationships(
            source.package, source.main_part, original_ids - find_referenced_ids(root)
        )
    return source.package.serialize()


def _replace_body(context: ExportContext, blocks: list[Node]) -> None:
    body = context.source.body
    original_counts = count_identifiers(body)
    new_body = body.makeelement(body.tag, nsmap=body.nsmap)
    append_blocks(context, new_body, blocks)
    restore_markers(context, body, new_body)
    release_edited_controls(context)
    body[:] = [*new_body, *body.findall("{*}sectPr")]
    ungroup_fields(body)
    repair_identifiers(context, original_counts)
