"""Placeholders: shapes that inherit their frame and text style from the layout and master."""

from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.deck import Page, find_shapes
from ranzen.ooxml.pptx.markup import (
    find_element,
    find_elements,
    get_attribute,
    get_namespaces,
    load_template,
)

PLACEHOLDER_PATH = "*/nvPr/ph"
TITLE_TYPES = ("title", "ctrTitle")
FOOTER_TYPES = ("dt", "ftr", "sldNum", "hdr")


def get_placeholder_type(shape: Element) -> str | None:
    placeholder = find_element(shape, PLACEHOLDER_PATH)
    return None if placeholder is None else placeholder.get("type", "obj")


def get_master_type(shape: Element) -> str | None:
    """Return the type of the master's placeholder that `shape` inherits from."""
    placeholder_type = get_placeholder_type(shape)
    if placeholder_type is None or placeholder_type in FOOTER_TYPES:
        return placeholder_type
    return "title" if placeholder_type in TITLE_TYPES else "body"


def find_inheritance_chain(shape: Element, page: Page) -> list[Element]:
    """Return `shape`, followed by its placeholders on the layout and the master."""
    chain = [shape]
    if get_placeholder_type(shape) is not None:
        for ancestor in page.ancestors:
            chain += _find_matches(chain[-1], find_shapes(ancestor.root))[:1]
    return chain


def create_layout_placeholders(layout: Page) -> dict[str, Element]:
    """Create the empty shapes of a new slide, by `source`."""
    return {
        source: create_placeholder(get_namespaces(layout.root), _get_reference(shape))
        for source, shape in layout.shapes.items()
        if get_master_type(shape) in ("title", "body")
    }


def create_placeholder(namespaces: dict[str, str], reference: dict[str, str]) -> Element:
    shape = load_template("placeholder", namespaces)
    find_elements(shape, PLACEHOLDER_PATH)[0].attrib.update(reference)
    return shape


def _find_matches(shape: Element, candidates: list[Element]) -> list[Element]:
    """Return the placeholders of the same family, those with equal index or type first."""
    index, placeholder_type = _get_index(shape), get_placeholder_type(shape)
    master_type = get_master_type(shape)
    return sorted(
        (candidate for candidate in candidates if get_master_type(candidate) == master_type),
        key=lambda match: (
            _get_index(match) != index,
            get_placeholder_type(match) != placeholder_type,
        ),
    )


def _get_index(shape: Element) -> str:
    return get_attribute(find_element(shape, PLACEHOLDER_PATH), "idx", "0")


def _get_reference(shape: Element) -> dict[str, str]:
    attributes = find_elements(shape, PLACEHOLDER_PATH)[0].items()
    return {name: value for name, value in attributes if name != "hasCustomPrompt"}
