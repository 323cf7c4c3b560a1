"""Complex fields, which Word stores as loose runs between a begin and an end character.

`group_fields` encloses each field in a temporary element, so that other code can treat it like
any other element and never separates its begin from its end.
"""

import re

from lxml import etree

from ranzen.ooxml.docx.markup import find_child, get_value
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element

# The temporary elements have no namespace, so removing them leaves no declaration behind.
FIELD = "complexField"
FIELD_RESULT = "complexFieldResult"
FIELD_CODE_NAMES = ("fldChar", "instrText", "delInstrText")
# Word never recalculates the result of these fields, so edits to it last.
EDITABLE_FIELD_TYPES = ("HYPERLINK", "FORMTEXT")
HYPERLINK_INSTRUCTION = re.compile(r'HYPERLINK\s+(?P<bookmark_switch>\\l\s+)?"(?P<target>[^"]+)"')


def group_fields(root: Element) -> None:
    begin_runs: list[Element] = []
    for character in list(root.iter("{*}fldChar")):
        run = character.getparent()
        if run is None or get_local_name(run) != "r":
            continue
        character_type = get_value(character, "fldCharType")
        if character_type == "begin":
            begin_runs.append(run)
        elif character_type == "end" and begin_runs:
            _group_field(begin_runs.pop(), run)


def ungroup_fields(root: Element) -> None:
    etree.strip_tags(root, FIELD, FIELD_RESULT)


def find_editable_result(field: Element) -> Element | None:
    is_editable = _read_instruction(field).upper().startswith(EDITABLE_FIELD_TYPES)
    return field.find(FIELD_RESULT) if is_editable else None


def read_hyperlink_address(field: Element) -> str:
    """Return the URL or "#bookmark" of a HYPERLINK field, and "" for other fields."""
    match = HYPERLINK_INSTRUCTION.match(_read_instruction(field))
    if match is None:
        return ""
    return f"#{match['target']}" if match["bookmark_switch"] else match["target"]


def _read_instruction(field: Element) -> str:
    return "".join(part.text or "" for part in field.iterfind("{*}r/{*}instrText")).strip()


def _group_field(begin_run: Element, end_run: Element) -> None:
    end_by_parent = {item.getparent(): item for item in (end_run, *end_run.iterancestors())}
    first = next(
        item
        for item in (begin_run, *begin_run.iterancestors())
        if item.getparent() in end_by_parent
    )
    if get_local_name(first) in ("tr", "tc"):
        return
    last = end_by_parent[first.getparent()]
    field = etree.Element(FIELD)
    first.addprevious(field)
    while last.getparent() is not field and (sibling := field.getnext()) is not None:
        field.append(sibling)
    _group_result(field)


def _group_result(field: Element) -> None:
    for index, child in enumerate(field[:-1]):
        if get_value(find_child(child, "fldChar"), "fldCharType") == "separate":
            code_elements = [*field[: index + 1], field[-1]]
            if not any(_has_visible_content(element) for element in code_elements):
                result = etree.Element(FIELD_RESULT)
                result.extend(field[index + 1 : -1])
                child.addnext(result)
            return


def _has_visible_content(element: Element) -> bool:
    invisible_names = ("rPr", "lastRenderedPageBreak", *FIELD_CODE_NAMES)
    return element.tag != FIELD and any(
        get_local_name(child) not in invisible_names for child in element
    )
