"""Bookmarks and other invisible markers return next to the content that they stood beside."""

import copy

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.structure import (
    CONTAINER_NAMES,
    find_wrapper_content,
    get_content_parent,
    is_marker,
    is_property,
)
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element


def restore_markers(context: ExportContext, parent: Element, new_parent: Element | None) -> None:
    """Copy the markers below `parent`. `new_parent` is its copy, or None if it was deleted."""
    pending_markers: list[Element] = []
    previous: Element | None = None
    for child in parent:
        if is_marker(child):
            pending_markers.append(copy.deepcopy(child))
            if previous is not None and get_local_name(child).endswith("End"):
                previous = _insert_after(previous, pending_markers)
                pending_markers = []
        elif not is_property(child):
            _restore_nested_markers(context, child)
            if copies := context.copies.get(child):
                for marker in pending_markers:
                    copies[0].addprevious(marker)
                pending_markers = []
                # Copies in other paragraphs were split off or pasted, and extend no range.
                previous = [item for item in copies if item.getparent() is copies[0].getparent()][
                    -1
                ]
    if previous is not None:
        _insert_after(previous, pending_markers)
    elif new_parent is not None:
        new_parent.extend(pending_markers)


def _insert_after(previous: Element, markers: list[Element]) -> Element:
    for marker in markers:
        previous.addnext(marker)
        previous = marker
    return previous


def _restore_nested_markers(context: ExportContext, element: Element) -> None:
    is_container = get_local_name(element) in CONTAINER_NAMES
    is_wrapper = find_wrapper_content(element) is not None
    if (is_container or is_wrapper) and element not in context.verbatim_elements:
        copies = context.copies.get(element)
        new_parent = get_content_parent(copies[0]) if copies else None
        restore_markers(context, get_content_parent(element), new_parent)
