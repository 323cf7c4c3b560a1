"""Reading and writing of SpreadsheetML attributes, children and strings."""

import math
import re
from collections.abc import Mapping, Sequence
from typing import Any

from lxml import etree

from ranzen.ooxml.elements import INVALID_XML_CHARACTERS, insert_in_order
from ranzen.ooxml.package import Element

JsonObject = dict[str, Any]

ESCAPED_CHARACTER = re.compile("_x((?![Dd][89A-Fa-f])[0-9A-Fa-f]{4})_")


def parse_number(text: str | None) -> float | None:
    """Return None unless `text` is a finite number."""
    try:
        number = float(text) if text else math.nan
    except ValueError:
        return None
    return number if math.isfinite(number) else None


def format_number(number: float) -> str:
    return repr(float(number)).removesuffix(".0")


def get_attribute(element: Element | None, name: str = "val") -> str | None:
    return None if element is None else element.get(name)


def get_number(element: Element | None, name: str = "val") -> float | None:
    return parse_number(get_attribute(element, name))


def get_integer(element: Element | None, name: str, default: int = 0) -> int:
    number = get_number(element, name)
    return default if number is None or not 0 <= number < 2**53 else int(number)


def get_flag(element: Element | None, name: str, default: bool = False) -> bool:
    value = get_attribute(element, name)
    return default if value is None else value in ("1", "true")


def get_relationship_id(element: Element | None, local_name: str = "id") -> str:
    attributes = [] if element is None else element.items()
    return next((value for name, value in attributes if name.endswith(f"}}{local_name}")), "")


def omit_empty(values: JsonObject) -> JsonObject:
    """Drop the entries that are None or False, which keeps the Yjs document small."""
    return {key: value for key, value in values.items() if value is not None and value is not False}


def add_child(parent: Element, name: str, attributes: Mapping[str, str] | None = None) -> Element:
    """Append an element in the namespace of `parent`."""
    return etree.SubElement(parent, etree.QName(etree.QName(parent).namespace, name), attributes)


def ensure_child(parent: Element, name: str, child_order: Sequence[str]) -> Element:
    child = parent.find(f"{{*}}{name}")
    if child is None:
        child = insert_in_order(parent, add_child(parent, name), child_order)
    return child


def set_attribute(element: Element, name: str, value: str | None) -> None:
    """Set the attribute, or remove it if `value` is None."""
    if value is not None:
        element.set(name, value)
    elif name in element.attrib:
        del element.attrib[name]


def update_count(container: Element) -> None:
    """Correct the `count` attribute, and remove `container` if it is empty, as Excel requires."""
    parent = container.getparent()
    if len(container) == 0 and parent is not None:
        parent.remove(container)
    elif "count" in container.attrib:
        container.set("count", str(len(container)))


def unescape_text(text: str) -> str:
    """Decode the `_x000D_` notation of the ST_Xstring type."""
    return ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), text)


def escape_text(text: str) -> str:
    text = ESCAPED_CHARACTER.sub(lambda match: f"_x005F{match[0]}", text)
    return INVALID_XML_CHARACTERS.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
