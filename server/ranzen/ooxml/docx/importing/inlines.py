"""The content of a paragraph."""

import copy
import re
from collections.abc import Iterable, Iterator

from ranzen.ooxml.docx.fields import FIELD, FIELD_CODE_NAMES, FIELD_RESULT, group_fields
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.importing.drawings import DRAWING_NAMES, read_drawing
from ranzen.ooxml.docx.importing.equations import convert_to_mathml
from ranzen.ooxml.docx.importing.run_marks import read_run_format, read_wrapper_marks
from ranzen.ooxml.docx.markup import (
    find_child,
    find_outermost,
    get_hexadecimal,
    get_integer,
    get_toggle,
    get_value,
)
from ranzen.ooxml.docx.source import NOTE_KINDS
from ranzen.ooxml.docx.structure import (
    DELETION_NAMES,
    find_checkbox,
    iterate_run_content,
)
from ranzen.ooxml.elements import get_local_name, remove_invalid_characters
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Marks, Node, Text, omit_none
from ranzen.ooxml.symbols import SYMBOLS_BY_FONT, convert_symbols

Inline = Node | Text

CHARACTERS_BY_ELEMENT = {"tab": "\t", "noBreakHyphen": "\u2011", "softHyphen": "\u00ad"}
NOTE_KINDS_BY_REFERENCE = {f"{kind}Reference": kind for kind in NOTE_KINDS}
NAMES_WITHOUT_PREVIEW = (*FIELD_CODE_NAMES, "footnoteRef", "endnoteRef", "annotationRef")
LINE_ENDING = re.compile("[\r\n]")


def read_inlines(context: ImportContext, elements: Iterable[Element]) -> list[Inline]:
    inlines: list[Inline] = []
    if context.is_too_deep:
        return inlines
    for element in elements:
        for inline in _read_element(context, element):
            previous = inlines[-1] if inlines else None
            # Yjs joins such texts too, and an unedited paragraph must compare equal on export.
            if (
                isinstance(inline, Text)
                and isinstance(previous, Text)
                and previous.marks == inline.marks
            ):
                previous.text += inline.text
            elif isinstance(inline, Node) or inline.text:
                inlines.append(inline)
    return inlines


def _read_element(context: ImportContext, element: Element) -> Iterator[Inline]:
    name = get_local_name(element)
    if name == "r":
        yield from _read_run(context, element)
    elif name in DELETION_NAMES:
        if not context.is_public:
            yield context.create_locked_inline(element, "deletion", _read_preview(context, element))
    elif name in ("oMath", "oMathPara"):
        yield context.create_locked_inline(element, "equation", math=convert_to_mathml(element))
    elif (checkbox := find_checkbox(element)) is not None:
        yield context.create_node("checkbox", element, isChecked=_is_checked(checkbox))
    elif name in (FIELD, "fldSimple", "sdt"):
        yield context.create_locked_inline(element, "field", _read_field_result(context, element))
    else:
        yield context.create_locked_inline(element, "other", _read_preview(context, element))


def _read_run(context: ImportContext, run: Element) -> Iterator[Inline]:
    marks = read_wrapper_marks(context.source, context.part_name, run)
    marks |= read_run_format(context.source, find_child(run, "rPr"), is_link="link" in marks)
    marks |= omit_none({"runSource": context.get_source_index(run)})
    if marks.pop("isHidden", context.is_paragraph_hidden):
        if not context.is_public and not context.is_preview:
            yield context.create_locked_inline(run, "hiddenText")
        return
    for child in iterate_run_content(run):
        if not (context.is_preview and get_local_name(child) in NAMES_WITHOUT_PREVIEW):
            yield _read_run_content(context, child, marks)


def _read_run_content(context: ImportContext, element: Element, marks: Marks) -> Inline:
    name = get_local_name(element)
    if symbols := _read_symbols(element, marks):
        symbol_marks: Marks = {key: marks[key] for key in ("fontSize", "color") if key in marks}
        return context.create_locked_inline(element, "symbol", [Text(symbols, symbol_marks)])
    if name in ("t", "delText"):
        return Text(LINE_ENDING.sub(" ", element.text or ""), marks)
    if name in CHARACTERS_BY_ELEMENT:
        return Text(CHARACTERS_BY_ELEMENT[name], marks)
    if name in ("br", "cr"):
        is_page_break = get_value(element, "type") == "page"
        return context.create_node("pageBreak" if is_page_break else "hardBreak", element)
    if name in DRAWING_NAMES:
        return read_drawing(context, element)
    if name in NOTE_KINDS_BY_REFERENCE:
        return _read_note(context, element, NOTE_KINDS_BY_REFERENCE[name])
    kind = "field" if name in FIELD_CODE_NAMES else "other"
    return context.create_locked_inline(element, kind, _read_preview(context, element))


def _read_symbols(element: Element, marks: Marks) -> str | None:
    name = get_local_name(element)
    if name == "sym" and (code := get_hexadecimal(element, "char")):
        character = remove_invalid_characters(chr(code))
        return convert_symbols(character, get_value(element, "font"))
    if name == "t" and marks.get("fontFamily") in SYMBOLS_BY_FONT:
        return convert_symbols(element.text or "", marks["fontFamily"])
    return "\t" if name == "ptab" else None


def _read_preview(context: ImportContext, element: Element) -> list[Inline]:
    content = find_outermost(element, ("r", "oMath", FIELD, *DELETION_NAMES), ("Fallback", "rPr"))
    return read_inlines(context.enter_preview(), content)


def _read_field_result(context: ImportContext, field: Element) -> list[Inline]:
    options = find_child(field, "r", "fldChar", "ffData", "ddList")
    if options is not None:
        entries = dict(enumerate(options.iterchildren("{*}listEntry")))
        selected = get_value(entries.get(get_integer(find_child(options, "result")) or 0))
        return [Text(selected)] if selected else []
    result = field.find(FIELD_RESULT)
    return _read_preview(context, field if result is None else result)


def _read_note(context: ImportContext, reference: Element, kind: str) -> Inline:
    if kind == "comment" and context.is_public:
        return Text("")
    note = context.source.notes.get((kind, get_value(reference, "id")))
    # A note that refers to a note is not followed, since that could be itself.
    if note is None or context.part_name != context.source.main_part:
        return context.create_locked_inline(reference, kind)
    preview = read_part_preview(context, context.source.find_part(f"{kind}s"), note)
    return context.create_locked_inline(reference, kind, preview, label=get_value(note, "author"))


def read_part_preview(
    context: ImportContext, part_name: str | None, container: Element
) -> list[Node]:
    """Read the blocks of a note, header or footer without changing its part."""
    container = copy.deepcopy(container)
    group_fields(container)
    return context.read_blocks(context.enter_preview(part_name), container)


def _is_checked(checkbox: Element) -> bool:
    is_checked = get_toggle(find_child(checkbox, "checked"))
    return bool(get_toggle(find_child(checkbox, "default")) if is_checked is None else is_checked)
