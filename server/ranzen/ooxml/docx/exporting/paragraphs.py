"""Edited and new paragraphs."""

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.inlines import build_inlines
from ranzen.ooxml.docx.exporting.lists import resolve_list_id
from ranzen.ooxml.docx.exporting.wrappers import append_items
from ranzen.ooxml.docx.formatting import MAX_LIST_LEVEL
from ranzen.ooxml.docx.markup import append_element, ensure_properties, set_property
from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

PARAGRAPH_PROPERTY_ORDER = (
    *("pStyle", "keepNext", "keepLines", "pageBreakBefore", "framePr", "widowControl", "numPr"),
    *("suppressLineNumbers", "pBdr", "shd", "tabs", "suppressAutoHyphens", "kinsoku", "wordWrap"),
    *("overflowPunct", "topLinePunct", "autoSpaceDE", "autoSpaceDN", "bidi", "adjustRightInd"),
    *("snapToGrid", "spacing", "ind", "contextualSpacing", "mirrorIndents", "suppressOverlap"),
    *("jc", "textDirection", "textAlignment", "textboxTightWrap", "outlineLvl", "divId"),
    *("cnfStyle", "rPr", "sectPr", "pPrChange"),
)
TRANSITIONAL_ALIGNMENTS = {"left": "left", "center": "center", "right": "right", "justify": "both"}
STRICT_ALIGNMENTS = TRANSITIONAL_ALIGNMENTS | {"left": "start", "right": "end"}


def build_paragraph(context: ExportContext, node: Node) -> Element:
    source = context.find_source(node)
    if source is not None and context.is_unchanged(node):
        return context.copy_verbatim(source)
    paragraph = context.copy_or_create(source, "p")
    if context.has_changed(node, "styleId"):
        _write_style(context, ensure_properties(paragraph), node.get_string("styleId"))
    if context.has_changed(node, "textAlign"):
        _write_alignment(context, ensure_properties(paragraph), node.get_string("textAlign"))
    if context.has_changed(node, "listId", "listType", "listLevel"):
        _write_list(context, ensure_properties(paragraph), node)
    if context.has_changed(node, "indent") and "indent" not in node.attributes:
        remove_children(ensure_properties(paragraph), "ind")
    append_items(context, paragraph, build_inlines(context, node))
    return paragraph


def _write_style(context: ExportContext, properties: Element, style_id: str | None) -> None:
    remove_children(properties, "pStyle")
    if style_id and context.source.styles.is_paragraph_style(style_id):
        context.require_style(style_id)
        set_property(properties, "pStyle", PARAGRAPH_PROPERTY_ORDER, val=style_id)


def _write_alignment(context: ExportContext, properties: Element, alignment: str | None) -> None:
    remove_children(properties, "jc")
    values = STRICT_ALIGNMENTS if context.source.is_strict else TRANSITIONAL_ALIGNMENTS
    if alignment in values:
        set_property(properties, "jc", PARAGRAPH_PROPERTY_ORDER, val=values[alignment])


def _write_list(context: ExportContext, properties: Element, node: Node) -> None:
    remove_children(properties, "numPr")
    list_id, level = resolve_list_id(context, node), node.get_integer("listLevel")
    if list_id is None and level is not None:
        list_id = context.source.styles.get_format(node.get_string("styleId")).get("listId")
    if list_id is None:
        return
    numbering = set_property(properties, "numPr", PARAGRAPH_PROPERTY_ORDER)
    append_element(numbering, "ilvl", val=min(max(level or 0, 0), MAX_LIST_LEVEL))
    append_element(numbering, "numId", val=list_id)
