"""Reading and writing WordprocessingML values in both Strict and Transitional files."""

import re
from collections.abc import Collection, Iterator, Sequence

from lxml import etree

from ranzen.ooxml.elements import get_local_name, insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.theme import HEX_COLOR

CONTENT_TYPE_TEMPLATE = "application/vnd.openxmlformats-officedocument.wordprocessingml.{}+xml"
TWIPS_PER_POINT = 20
EMU_PER_POINT = 12_700
POINTS_BY_UNIT = {
    "pt": 1,
    "in": 72,
    "cm": 72 / 2.54,
    "mm": 72 / 25.4,
    "pc": 12,
    "pi": 12,
    "px": 0.75,
}
LENGTH = re.compile(r"(-?[0-9]{0,10}\.?[0-9]{1,20})(pt|in|cm|mm|pc|pi|px)?")
INTEGER = re.compile(r"-?[0-9]{1,9}")
SHORT_HEXADECIMAL = re.compile("[0-9A-Fa-f]{1,4}")
FALSE_VALUES = ("0", "false", "off", "none")


def find_child(parent: Element | None, *path: str) -> Element | None:
    """Follow the local names in `path` down from `parent`."""
    for name in path:
        if parent is not None:
            parent = next(parent.iterchildren(f"{{*}}{name}"), None)
    return parent


def find_outermost(
    parent: Element, names: Collection[str], skipped_names: Collection[str] = ()
) -> Iterator[Element]:
    """Yield the descendants in `names` that lie neither in each other nor in `skipped_names`."""
    for child in parent:
        name = get_local_name(child)
        if name in names:
            yield child
        elif name not in skipped_names:
            yield from find_outermost(child, names, skipped_names)


def index_children(parent: Element | None) -> dict[str, Element]:
    return {} if parent is None else {get_local_name(child): child for child in parent}


def qualify_name(element: Element, local_name: str) -> str:
    """Return `local_name` in the namespace of `element`."""
    namespace, brace, _ = str(element.tag).rpartition("}")
    return f"{namespace}{brace}{local_name}"


def get_value(element: Element | None, attribute: str = "val") -> str | None:
    return None if element is None else element.get(qualify_name(element, attribute))


def get_integer(element: Element | None, attribute: str = "val") -> int | None:
    value = get_value(element, attribute)
    return int(value) if value and INTEGER.fullmatch(value) else None


def get_hexadecimal(element: Element | None, attribute: str = "val") -> int | None:
    value = get_value(element, attribute)
    return int(value, 16) if value and SHORT_HEXADECIMAL.fullmatch(value) else None


def get_toggle(element: Element | None) -> bool | None:
    """Read an on/off element such as `w:b`, which is on if it has no value."""
    return None if element is None else get_value(element) not in FALSE_VALUES


def get_flag(element: Element | None, attribute: str) -> bool | None:
    value = get_value(element, attribute)
    return None if value is None else value not in FALSE_VALUES


def get_color(element: Element | None, attribute: str = "val") -> str | None:
    value = get_value(element, attribute)
    return f"#{value.upper()}" if value and HEX_COLOR.fullmatch(value) else None


def parse_points(value: str | None, units_per_point: float) -> float | None:
    """Convert a length to points. `units_per_point` applies if `value` names no unit."""
    match = LENGTH.fullmatch(value or "")
    if match is None:
        return None
    number, unit = match.groups()
    return round(float(number) * (POINTS_BY_UNIT[unit] if unit else 1 / units_per_point), 2)


def get_points(element: Element | None, *attributes: str) -> float | None:
    """Read the first of `attributes` that is present, a length in twips."""
    values = (get_value(element, attribute) for attribute in attributes)
    return parse_points(next(filter(None, values), None), TWIPS_PER_POINT)


def set_value(element: Element, value: str | int, attribute: str = "val") -> None:
    element.set(qualify_name(element, attribute), str(value))


def create_element(reference: Element, local_name: str, **attributes: str | int) -> Element:
    """Create a detached element in the namespace of `reference`."""
    element = etree.Element(qualify_name(reference, local_name))
    for attribute, value in attributes.items():
        set_value(element, value, attribute)
    return element


def append_element(parent: Element, local_name: str, **attributes: str | int) -> Element:
    element = create_element(parent, local_name, **attributes)
    parent.append(element)
    return element


def ensure_properties(element: Element) -> Element:
    """Return the property child of `element`, such as `w:pPr` of `w:p`, and add it if missing."""
    name = f"{get_local_name(element)}Pr"
    properties = find_child(element, name)
    if properties is None:
        properties = create_element(element, name)
        element.insert(len(element.findall("{*}tblPrEx")), properties)
    return properties


def set_property(
    properties: Element, name: str, order: Sequence[str], **attributes: str | int
) -> Element:
    """Add or replace the child `name`. `order` is the schema's sequence for `properties`."""
    remove_children(properties, name)
    return insert_in_order(properties, create_element(properties, name, **attributes), order)
