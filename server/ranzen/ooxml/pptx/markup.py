"""Attribute parsing and element construction for Strict and Transitional PresentationML."""

import math
from functools import cache
from pathlib import Path
from string import Template

from lxml import etree

from ranzen.ooxml.package import (
    STRICT_RELATIONSHIPS,
    TRANSITIONAL_RELATIONSHIPS,
    Element,
    parse_xml,
)
from ranzen.ooxml.theme import STRICT_DRAWING_NAMESPACE, TRANSITIONAL_DRAWING_NAMESPACE

EMU_PER_PIXEL = 9525
EMU_PER_POINT = 12700
ANGLE_UNITS_PER_DEGREE = 60000
PERCENTAGE_UNITS = 100000
# PowerPoint refuses coordinates beyond a signed 32-bit integer.
MAX_ATTRIBUTE_VALUE = 2**31 - 1

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")
TRANSITIONAL_NAMESPACES = {
    "a": TRANSITIONAL_DRAWING_NAMESPACE,
    "p": "http://schemas.openxmlformats.org/presentationml/2006/main",
    "r": TRANSITIONAL_RELATIONSHIPS,
    "table": "http://schemas.openxmlformats.org/drawingml/2006/table",
}
STRICT_NAMESPACES = {
    "a": STRICT_DRAWING_NAMESPACE,
    "p": "http://purl.oclc.org/ooxml/presentationml/main",
    "r": STRICT_RELATIONSHIPS,
    "table": "http://purl.oclc.org/ooxml/drawingml/table",
}


def get_namespaces(element: Element) -> dict[str, str]:
    """Return the namespaces, by prefix, of the conformance class that `element` belongs to."""
    is_strict = str(element.tag).startswith("{http://purl.oclc.org/")
    return STRICT_NAMESPACES if is_strict else TRANSITIONAL_NAMESPACES


def load_template(name: str, namespaces: dict[str, str], **values: str) -> Element:
    return parse_xml(_read_template(name).substitute(namespaces, **values).encode())


def create_element(context: Element, tag: str, **attributes: str) -> Element:
    """Create a detached element for a `tag` such as `a:p`, in the namespaces of `context`."""
    prefix, _, local_name = tag.partition(":")
    namespace = get_namespaces(context)[prefix]
    return etree.Element(f"{{{namespace}}}{local_name}", attributes, {prefix: namespace})


def append_element(parent: Element, tag: str, **attributes: str) -> Element:
    child = create_element(parent, tag, **attributes)
    parent.append(child)
    return child


def ensure_first_child(parent: Element, tag: str) -> Element:
    child = parent.find(f"{{*}}{tag.partition(':')[2]}")
    if child is None:
        child = create_element(parent, tag)
        parent.insert(0, child)
    return child


def find_element(parent: Element | None, path: str) -> Element | None:
    """Find the first match of a `path` of local names, such as `spPr/xfrm`."""
    return None if parent is None else parent.find(_compile_path(path))


def find_elements(parent: Element | None, path: str) -> list[Element]:
    return [] if parent is None else parent.findall(_compile_path(path))


def get_attribute(element: Element | None, name: str, default: str = "") -> str:
    return default if element is None else element.get(name, default)


def get_number(element: Element | None, name: str, default: float = 0) -> float:
    """Return a numeric attribute. A Strict percentage (`50%`) gives its Transitional value."""
    text = get_attribute(element, name)
    try:
        number = float(text[:-1]) * 1000 if text.endswith("%") else float(text)
    except ValueError:
        return default
    return number if math.fabs(number) <= MAX_ATTRIBUTE_VALUE else default


def get_pixels(element: Element | None, name: str, default_emu: float = 0) -> float:
    return get_number(element, name, default_emu) / EMU_PER_PIXEL


def get_fraction(element: Element | None, name: str, default: float = 1) -> float:
    return get_number(element, name, default * PERCENTAGE_UNITS) / PERCENTAGE_UNITS


def get_flag(element: Element | None, name: str, *, default: bool = False) -> bool:
    return get_attribute(element, name, "1" if default else "0") in ("1", "true", "on")


def get_relationship_id(element: Element | None, name: str = "id") -> str:
    if element is None:
        return ""
    return element.get(f"{{{get_namespaces(element)['r']}}}{name}", "")


def set_relationship_id(element: Element, relationship_id: str, name: str = "id") -> None:
    element.set(f"{{{get_namespaces(element)['r']}}}{name}", relationship_id)


def set_optional_attribute(element: Element, name: str, value: str | None) -> None:
    if value is None:
        element.attrib.pop(name, "")
    else:
        element.set(name, value)


def format_emu(pixels: float) -> str:
    return str(round(pixels * EMU_PER_PIXEL))


@cache
def _compile_path(path: str) -> str:
    return "/".join(step if step in ("", ".", "*") else f"{{*}}{step}" for step in path.split("/"))


@cache
def _read_template(name: str) -> Template:
    lines = (TEMPLATE_DIRECTORY / f"{name}.xml").read_text(encoding="utf-8").splitlines()
    return Template("".join(line.strip() for line in lines))
