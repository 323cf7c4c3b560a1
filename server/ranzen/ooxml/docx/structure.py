"""Classification of the children of a body, table, row, cell or paragraph.

- Content becomes a node or text of the Yjs document.
- A wrapper, such as a content control, encloses editable content and has no node of its own.
- A marker, such as a bookmark, shows nothing and stays out of the Yjs document.
"""

from collections.abc import Iterator

from ranzen.ooxml.docx.fields import FIELD, FIELD_RESULT, find_editable_result
from ranzen.ooxml.docx.markup import find_child, get_value
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element

CONTAINER_NAMES = ("body", "tbl", "tr", "tc", "p")
INSERTION_NAMES = ("ins", "moveTo")
DELETION_NAMES = ("del", "moveFrom")
PLAIN_WRAPPER_NAMES = ("hyperlink", "smartTag", "customXml", "dir", "bdo", *INSERTION_NAMES)


def is_property(element: Element) -> bool:
    return get_local_name(element).endswith(("Pr", "tblPrEx", "tblGrid"))


def is_marker(element: Element) -> bool:
    return not is_property(element) and next(_iterate_element(element), None) is None


def find_checkbox(element: Element) -> Element | None:
    """Return the state element if `element` is a checkbox control or a checkbox form field."""
    if element.tag == FIELD:
        return find_child(element, "r", "fldChar", "ffData", "checkBox")
    is_inline_control = find_child(element, "sdtContent", "r") is not None
    return find_child(element, "sdtPr", "checkbox") if is_inline_control else None


def find_wrapper_content(element: Element) -> Element | None:
    """Return the parent of the content that `element` wraps, or None if it is no wrapper."""
    name = get_local_name(element)
    if name == "sdt":
        return None if _is_opaque_control(element) else find_child(element, "sdtContent")
    if name == FIELD:
        return find_editable_result(element)
    return element if name in PLAIN_WRAPPER_NAMES else None


def get_content_parent(element: Element) -> Element:
    """Return the element that directly holds the content of a container or wrapper."""
    return next(element.iterchildren("{*}sdtContent", FIELD_RESULT), element)


def iterate_content(container: Element) -> Iterator[Element]:
    """Yield the content of `container` in order, including that inside wrappers."""
    for child in container:
        if not is_property(child):
            yield from _iterate_element(child)


def iterate_run_content(run: Element) -> Iterator[Element]:
    for child in run:
        name = get_local_name(child)
        if name not in ("", "rPr", "lastRenderedPageBreak") and (name != "t" or child.text):
            yield child


def get_wrappers(content: Element) -> list[Element]:
    """Return the wrappers between `content` and its container, outermost first."""
    wrappers: list[Element] = []
    for ancestor in content.iterancestors():
        if get_local_name(ancestor) in CONTAINER_NAMES:
            break
        if find_wrapper_content(ancestor) is not None:
            wrappers.insert(0, ancestor)
    return wrappers


def _iterate_element(element: Element) -> Iterator[Element]:
    name = get_local_name(element)
    if name == "r":
        if next(iterate_run_content(element), None) is not None:
            yield element
    elif (content := find_wrapper_content(element)) is not None:
        yield from iterate_content(content)
    elif name not in ("", "proofErr") and not name.endswith(("Start", "End")):
        yield element


def _is_opaque_control(control: Element) -> bool:
    # Rows and cells stay part of their table's grid.
    if any(find_child(control, "sdtContent", name) is not None for name in ("tr", "tc", "sdt")):
        return False
    lock = get_value(find_child(control, "sdtPr", "lock"))
    return lock in ("contentLocked", "sdtContentLocked") or find_checkbox(control) is not None
