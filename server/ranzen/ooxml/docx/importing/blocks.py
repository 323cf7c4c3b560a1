"""Paragraphs and the other blocks of a body, cell, text box or note."""

from dataclasses import replace

from ranzen.ooxml.docx.fields import FIELD
from ranzen.ooxml.docx.formatting import read_paragraph_format, read_text_format
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.importing.inlines import read_inlines
from ranzen.ooxml.docx.importing.tables import read_table
from ranzen.ooxml.docx.markup import find_child, find_outermost, get_value
from ranzen.ooxml.docx.structure import DELETION_NAMES, iterate_content
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

EDITABLE_KEYS = ("textAlign", "listId", "listLevel")
INDENT_KEYS = ("indentLeft", "indentRight", "indentFirstLine")


def read_blocks(context: ImportContext, container: Element) -> list[Node]:
    """Return at least one block, as the editor's schema requires."""
    elements = () if context.is_too_deep else iterate_content(container)
    blocks = [block for element in elements for block in _read_block(context, element)]
    return blocks or [Node("paragraph")]


def _read_block(context: ImportContext, element: Element) -> list[Node]:
    name = get_local_name(element)
    if name == "p":
        # A section break is a node of its own, so that joining paragraphs cannot remove it.
        sections = [] if context.is_preview else element.findall("{*}pPr/{*}sectPr")
        section_breaks = [context.create_locked_block(item, "sectionBreak") for item in sections]
        return [_read_paragraph(context, element), *section_breaks]
    if name == "tbl" and not context.enter_table().is_too_deep:
        table = read_table(context.enter_table(), element)
        if table is not None:
            return [table]
    if name in DELETION_NAMES:
        return [] if context.is_public else [context.create_locked_block(element, "deletion")]
    kind = "field" if name in (FIELD, "sdt") else "other"
    return [context.create_locked_block(element, kind, _read_preview(context, element))]


def _read_preview(context: ImportContext, element: Element) -> list[Node]:
    context = context.enter_preview()
    if context.is_too_deep:
        return []
    children = find_outermost(element, ("p", "tbl"), ("Fallback", *DELETION_NAMES))
    return [block for child in children for block in _read_block(context, child)]


def _read_paragraph(context: ImportContext, paragraph: Element) -> Node:
    properties = find_child(paragraph, "pPr")
    style_id = get_value(find_child(properties, "pStyle"))
    is_hidden = context.source.styles.get_format(style_id).get("isHidden", False)
    if is_hidden != context.is_paragraph_hidden:
        context = replace(context, is_paragraph_hidden=is_hidden)
    layout = read_paragraph_format(properties)
    editable_values = {key: layout.pop(key, None) for key in EDITABLE_KEYS}
    indent = {key: layout.pop(key) for key in INDENT_KEYS if key in layout}
    return context.create_node(
        "paragraph",
        paragraph,
        read_inlines(context, iterate_content(paragraph)),
        styleId=style_id,
        indent=indent or None,
        layout=layout or None,
        markFormat=read_text_format(find_child(properties, "rPr"), context.source.theme) or None,
        **editable_values,
    )
