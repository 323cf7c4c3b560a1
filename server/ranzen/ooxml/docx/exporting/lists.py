"""Numbering definitions for the lists that were started in the editor.

editor/src/text/model/lists.ts draws such lists with the same markers and indents.
"""

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.formatting import MAX_LIST_LEVEL
from ranzen.ooxml.docx.markup import append_element, create_element, get_integer
from ranzen.ooxml.docx.numbering import NO_LIST_ID
from ranzen.ooxml.elements import insert_in_order
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

NUMBERING_ORDER = ("numPicBullet", "abstractNum", "num", "numIdMacAtCleanup")
BULLETS = ("•", "◦", "▪")
NUMBER_FORMATS = ("decimal", "lowerLetter", "lowerRoman")
LEVEL_INDENT_TWIPS = 720
HANGING_INDENT_TWIPS = 360


def resolve_list_id(context: ExportContext, paragraph: Node) -> str | None:
    """Return the paragraph's `w:numId`, or None if it follows its style."""
    list_id, list_type = paragraph.get_string("listId"), paragraph.get_string("listType")
    if list_type == "none" or list_id == NO_LIST_ID:
        return NO_LIST_ID
    if list_id in context.source.lists:
        return list_id
    if list_type not in ("bullet", "number"):
        return None
    if (list_id, list_type) not in context.new_list_ids:
        context.new_list_ids[list_id, list_type] = _add_list(context, list_type)
    return context.new_list_ids[list_id, list_type]


def _add_list(context: ExportContext, list_type: str) -> str:
    numbering = context.source.edit_part("numbering")
    abstract_id = _allocate_id(numbering, "abstractNum")
    abstract_list = create_element(numbering, "abstractNum", abstractNumId=abstract_id)
    append_element(abstract_list, "multiLevelType", val="hybridMultilevel")
    for level_index in range(MAX_LIST_LEVEL + 1):
        _append_level(abstract_list, level_index, list_type, is_strict=context.source.is_strict)
    insert_in_order(numbering, abstract_list, NUMBERING_ORDER)

    list_id = _allocate_id(numbering, "num")
    instance = create_element(numbering, "num", numId=list_id)
    append_element(instance, "abstractNumId", val=abstract_id)
    insert_in_order(numbering, instance, NUMBERING_ORDER)
    return str(list_id)


def _allocate_id(numbering: Element, name: str) -> int:
    elements = numbering.iterchildren(f"{{*}}{name}")
    return max([0, *(get_integer(element, f"{name}Id") or 0 for element in elements)]) + 1


def _append_level(abstract_list: Element, index: int, list_type: str, *, is_strict: bool) -> None:
    if list_type == "bullet":
        number_format, text = "bullet", BULLETS[index % len(BULLETS)]
    else:
        number_format, text = NUMBER_FORMATS[index % len(NUMBER_FORMATS)], f"%{index + 1}."
    leading_side = "start" if is_strict else "left"
    level = append_element(abstract_list, "lvl", ilvl=index)
    append_element(level, "start", val=1)
    append_element(level, "numFmt", val=number_format)
    append_element(level, "lvlText", val=text)
    append_element(level, "lvlJc", val=leading_side)
    indent = {leading_side: LEVEL_INDENT_TWIPS * (index + 1), "hanging": HANGING_INDENT_TWIPS}
    append_element(append_element(level, "pPr"), "ind", **indent)
