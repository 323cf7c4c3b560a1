"""Backgrounds and background fills, resolved to the plain fills that the page's renderer draws."""

from copy import deepcopy
from dataclasses import dataclass

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.pptx.colors import COLOR_TAGS, FILL_NAMES
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.markup import find_element, find_elements, get_number

FIRST_BACKGROUND_STYLE_INDEX = 1001


@dataclass(frozen=True)
class Fill:
    element: Element
    # The relationships of the slide, layout, master or theme that defines `element`.
    relationships: dict[str, Relationship]


def find_fill(properties: Element | None, page: Page) -> Fill | None:
    children = find_elements(properties, "*")
    fills = (child for child in children if get_local_name(child) in FILL_NAMES)
    return next((Fill(element, page.relationships) for element in fills), None)


def find_background(page: Page) -> tuple[Element | None, Page]:
    """Return the `bgPr` or `bgRef` element that applies to `page`, and the page that holds it."""
    for owner in (page, *page.ancestors):
        if (background := find_element(owner.root, "cSld/bg/*")) is not None:
            return background, owner
    return None, page


def find_background_fill(page: Page, package: Package) -> Fill | None:
    background, owner = find_background(page)
    return find_fill(background, owner) or find_theme_fill(background, page, package)


def find_theme_fill(reference: Element | None, page: Page, package: Package) -> Fill | None:
    """Return the background style that a `bgRef` or `fillRef` names, in the reference's colour."""
    index = int(get_number(reference, "idx")) - FIRST_BACKGROUND_STYLE_INDEX
    if reference is None or index < 0:
        return None
    theme_part = package.find_related_part(page.ancestors[-1].part, "theme")
    if theme_part is None:
        return None
    styles = find_elements(package.read_xml(theme_part), "themeElements/fmtScheme/bgFillStyleLst/*")
    color = next(reference.iterchildren(*COLOR_TAGS), None)
    if color is None or index >= len(styles):
        return None
    return Fill(_apply_color(styles[index], color), package.get_relationships(theme_part))


def _apply_color(style: Element, color: Element) -> Element:
    fill = deepcopy(style)
    for placeholder in fill.findall(".//{*}schemeClr[@val='phClr']"):
        placeholder.tag = color.tag
        placeholder.attrib.update(color.items())
        placeholder[0:0] = list(deepcopy(color))
    return fill
