"""The blocks of the body or of a cell."""

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.paragraphs import PARAGRAPH_PROPERTY_ORDER, build_paragraph
from ranzen.ooxml.docx.exporting.tables import build_table
from ranzen.ooxml.docx.exporting.wrappers import Item, append_items, create_item
from ranzen.ooxml.docx.markup import create_element, ensure_properties, find_child
from ranzen.ooxml.elements import get_local_name, insert_in_order, remove_element
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node


def append_blocks(context: ExportContext, parent: Element, nodes: list[Node]) -> None:
    is_cell = get_local_name(parent) == "tc"
    items: list[Item] = []
    for node in nodes:
        element = _build_block(context, node)
        if element is None:
            continue
        if get_local_name(element) != "sectPr":
            items.append(create_item(element, context.find_source(node)))
        elif not is_cell:
            _end_section(items, element)
    # Word rejects a cell that does not end with a paragraph.
    if not items or (is_cell and get_local_name(items[-1].element) in ("tbl", "altChunk")):
        items.append(Item(create_element(parent, "p"), None))
    append_items(context, parent, items)


def _build_block(context: ExportContext, node: Node) -> Element | None:
    if node.type == "paragraph":
        paragraph = build_paragraph(context, node)
        # The node of the section break decides which paragraph ends the section now.
        for section in paragraph.findall("{*}pPr/{*}sectPr"):
            remove_element(section)
        return paragraph
    if node.type == "table":
        return build_table(context, node, append_blocks)
    source = context.find_source(node)
    return (
        context.copy_verbatim(source) if node.type == "lockedBlock" and source is not None else None
    )


def _end_section(items: list[Item], section: Element) -> None:
    """Store `section` in the last paragraph of `items`, and add one if that is not possible."""
    is_after_paragraph = bool(items) and get_local_name(items[-1].element) == "p"
    if not is_after_paragraph or find_child(items[-1].element, "pPr", "sectPr") is not None:
        items.append(Item(create_element(section, "p"), None))
    insert_in_order(ensure_properties(items[-1].element), section, PARAGRAPH_PROPERTY_ORDER)
