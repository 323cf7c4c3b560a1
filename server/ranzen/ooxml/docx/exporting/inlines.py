"""The content of an edited paragraph."""

import itertools
import re

from ranzen.ooxml.docx.exporting.checkboxes import write_checkbox_state
from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.images import build_image
from ranzen.ooxml.docx.exporting.run_properties import write_run_marks
from ranzen.ooxml.docx.exporting.wrappers import Item, NewLink, create_item
from ranzen.ooxml.docx.importing.inlines import CHARACTERS_BY_ELEMENT
from ranzen.ooxml.docx.importing.run_marks import read_link_address
from ranzen.ooxml.docx.markup import append_element, create_element, find_child, qualify_name
from ranzen.ooxml.docx.structure import INSERTION_NAMES, get_wrappers
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Marks, Node, Text

ELEMENTS_BY_CHARACTER = {value: name for name, value in CHARACTERS_BY_ELEMENT.items()} | {
    "\n": "br"
}
SPECIAL_CHARACTER = re.compile(f"([{''.join(ELEMENTS_BY_CHARACTER)}])")
ALLOWED_NEW_LINK = re.compile(r"(https?://|mailto:|#)\S", re.IGNORECASE)
XML_SPACE = "{http://www.w3.org/XML/1998/namespace}space"


def build_inlines(context: ExportContext, paragraph: Node) -> list[Item]:
    items = (
        _build_text(context, child) if isinstance(child, Text) else _build_atom(context, child)
        for child in paragraph.children
    )
    return [item for item in items if item is not None]


def _build_text(context: ExportContext, text: Text) -> Item:
    source_run = _find_source_run(context, text.marks)
    source_wrappers = [] if source_run is None else get_wrappers(source_run)
    addresses = {
        wrapper: read_link_address(context.source, context.source.main_part, wrapper)
        for wrapper in source_wrappers
    }
    run = _create_run(context, source_run)
    write_run_marks(context, run, text.marks, was_link=any(addresses.values()))
    _append_text(run, text.text)

    wrappers = [
        wrapper
        for wrapper in source_wrappers
        if _is_wrapper_kept(wrapper, addresses[wrapper], text.marks)
    ]
    address = text.marks.get("link", "")
    if address not in addresses.values() and ALLOWED_NEW_LINK.match(address):
        # The schema allows no link inside a tracked insertion.
        outer_wrappers = list(itertools.takewhile(lambda item: not _is_insertion(item), wrappers))
        return Item(run, [*outer_wrappers, NewLink(address), *wrappers[len(outer_wrappers) :]])
    return Item(run, list(wrappers))


def _is_insertion(wrapper: Element) -> bool:
    return get_local_name(wrapper) in INSERTION_NAMES


def _find_source_run(context: ExportContext, marks: Marks) -> Element | None:
    elements = context.source.elements
    index = int(marks.get("runSource", len(elements)))
    is_run = index < len(elements) and elements[index].tag == qualify_name(context.source.body, "r")
    return elements[index] if is_run else None


def _is_wrapper_kept(wrapper: Element, address: str, marks: Marks) -> bool:
    if _is_insertion(wrapper):
        return "trackedInsertion" in marks
    return not address or address == marks.get("link")


def _create_run(context: ExportContext, source_run: Element | None) -> Element:
    is_first_copy = source_run not in context.copies
    run = context.copy_or_create(source_run, "r")
    if is_first_copy and find_child(source_run, "lastRenderedPageBreak") is not None:
        append_element(run, "lastRenderedPageBreak")
    return run


def _append_text(run: Element, text: str) -> None:
    for segment in filter(None, SPECIAL_CHARACTER.split(text)):
        if segment in ELEMENTS_BY_CHARACTER:
            append_element(run, ELEMENTS_BY_CHARACTER[segment])
        else:
            element = append_element(run, "t")
            element.text = segment
            element.set(XML_SPACE, "preserve")


def _build_atom(context: ExportContext, node: Node) -> Item | None:
    source = context.find_source(node)
    element = _build_atom_element(context, node, source)
    if element is None:
        return None
    source_parent = None if source is None else source.getparent()
    if source_parent is not None and get_local_name(source_parent) != "r":
        return create_item(element, source)
    run = _create_run(context, source_parent)
    run.append(element)
    return create_item(run, source)


def _build_atom_element(
    context: ExportContext, node: Node, source: Element | None
) -> Element | None:
    if node.type == "image":
        return build_image(context, node)
    if source is not None:
        element = context.copy_verbatim(source)
        if context.has_changed(node, "isChecked"):
            write_checkbox_state(element, is_checked=node.attributes.get("isChecked") is True)
        return element
    if node.type == "pageBreak":
        return create_element(context.source.body, "br", type="page")
    return create_element(context.source.body, "br") if node.type == "hardBreak" else None
