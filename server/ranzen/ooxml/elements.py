"""Helpers for XML elements that work in both Strict and Transitional files."""

import re
from collections.abc import Sequence

from ranzen.ooxml.package import Element

INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")


def remove_invalid_characters(text: str) -> str:
    """Remove the characters that XML 1.0 cannot represent, on which lxml raises."""
    return INVALID_XML_CHARACTERS.sub("", text)


def get_local_name(element: Element) -> str:
    """Return the tag without its namespace, or "" for a comment or processing instruction."""
    return element.tag.rpartition("}")[2] if isinstance(element.tag, str) else ""


def insert_in_order(parent: Element, child: Element, child_order: Sequence[str]) -> Element:
    """Insert and return `child`. `child_order` lists the schema's sequence as local names."""
    successor_names = child_order[child_order.index(get_local_name(child)) + 1 :]
    for sibling in parent:
        if get_local_name(sibling) in successor_names:
            sibling.addprevious(child)
            return child
    parent.append(child)
    return child


def remove_children(parent: Element, *local_names: str) -> None:
    for child in list(parent):
        if get_local_name(child) in local_names:
            parent.remove(child)


def remove_element(element: Element) -> None:
    parent = element.getparent()
    if parent is not None:
        parent.remove(element)
