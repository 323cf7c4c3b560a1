"""Copies of shapes for the page's renderer, which draws only what a shape itself states."""

from copy import deepcopy

from ranzen.ooxml.elements import get_local_name, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.backgrounds import (
    Fill,
    find_background,
    find_background_fill,
    find_fill,
    find_theme_fill,
)
from ranzen.ooxml.pptx.colors import NO_FILL, create_fill
from ranzen.ooxml.pptx.deck import Deck, Page
from ranzen.ooxml.pptx.frames import read_frame
from ranzen.ooxml.pptx.markup import append_element, find_element, find_elements, get_flag
from ranzen.ooxml.pptx.shape_kinds import MEDIA_NAMES

# Each entry lists the alternatives of one property.
GEOMETRY_TAGS = ("{*}prstGeom", "{*}custGeom")
INHERITED_TAGS = (GEOMETRY_TAGS, ("{*}ln",), ("{*}effectLst",))
MIN_FULL_SLIDE_COVERAGE = 0.9


def copy_drawn_shape(inheritance_chain: list[Element], *, keeps_text: bool) -> Element:
    """Return the shape with the geometry, outline, effects and style of its placeholders."""
    shape = deepcopy(inheritance_chain[0])
    if not keeps_text:
        remove_children(shape, "txBody")
    # What remains of a video or sound is drawn as its poster picture.
    for properties in find_elements(shape, ".//nvPicPr/nvPr"):
        remove_children(properties, *MEDIA_NAMES, "extLst")
    for properties in find_elements(shape, "spPr"):
        for placeholder in inheritance_chain[1:]:
            _inherit_child(shape, placeholder, ("{*}style",))
            for tags in INHERITED_TAGS:
                _inherit_child(properties, find_element(placeholder, "spPr"), tags)
        if next(properties.iterchildren(*GEOMETRY_TAGS), None) is None:
            append_element(properties, "a:prstGeom", prst="rect")
    return shape


def find_inherited_fill(inheritance_chain: list[Element], page: Page, deck: Deck) -> Fill | None:
    """Return the fill that a shape takes from the background, a placeholder or the theme."""
    shape = inheritance_chain[0]
    for entry in inheritance_chain:
        if get_flag(entry, "useBgFill"):
            return _get_matching_fill(inheritance_chain, page, deck)
        if fill := find_fill(find_element(entry, "spPr"), page.get_owner(entry)):
            return None if entry is shape else fill
        if (reference := find_element(entry, "style/fillRef")) is not None:
            return find_theme_fill(reference, page, deck.package)
    return None


def _get_matching_fill(inheritance_chain: list[Element], page: Page, deck: Deck) -> Fill:
    """A picture or gradient matches the background only on a shape of the slide's size."""
    frame, fill = read_frame(inheritance_chain), find_background_fill(page, deck.package)
    coverage = frame.width * frame.height / (deck.width * deck.height)
    if fill and (get_local_name(fill.element) == "solidFill" or coverage > MIN_FULL_SLIDE_COVERAGE):
        return fill
    background, _ = find_background(page)
    return Fill(create_fill(page.root, page.palette.read_color(background) or NO_FILL), {})


def _inherit_child(parent: Element, source: Element | None, tags: tuple[str, ...]) -> None:
    if source is not None and next(parent.iterchildren(*tags), None) is None:
        parent.extend(deepcopy(child) for child in source.iterchildren(*tags))
