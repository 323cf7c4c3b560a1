"""The fill and outline of a shape, and the background of a slide."""

from ranzen.ooxml.elements import insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import FILL_NAMES, NO_FILL, Palette, create_fill
from ranzen.ooxml.pptx.graphics import Json
from ranzen.ooxml.pptx.markup import (
    EMU_PER_POINT,
    append_element,
    create_element,
    ensure_first_child,
    find_element,
    find_elements,
    get_number,
)

SHAPE_PROPERTY_CHILDREN = (
    *("xfrm", "custGeom", "prstGeom", *FILL_NAMES, "ln"),
    *("effectLst", "effectDag", "scene3d", "sp3d", "extLst"),
)


def read_appearance(shape: Element, palette: Palette) -> Json:
    """Return the values that the fill and outline controls show before any edit."""

    def read_color(properties: Element | None, reference_name: str) -> str:
        reference = find_element(shape, f"style/{reference_name}")
        style_color = palette.read_color(reference) if get_number(reference, "idx") else None
        return palette.read_fill(properties) or style_color or NO_FILL

    line = find_element(shape, "spPr/ln")
    return {
        "fill": read_color(find_element(shape, "spPr"), "fillRef"),
        "outlineColor": read_color(line, "lnRef"),
        "outlineWidth": get_number(line, "w", EMU_PER_POINT) / EMU_PER_POINT,
    }


def write_fill(shape: Element, color: str) -> None:
    for properties in find_elements(shape, "spPr"):
        shape.attrib.pop("useBgFill", "")
        remove_children(properties, *FILL_NAMES)
        insert_in_order(properties, create_fill(shape, color), SHAPE_PROPERTY_CHILDREN)


def write_outline(shape: Element, color: str | None, width_points: float | None) -> None:
    for properties in find_elements(shape, "spPr"):
        line = find_element(properties, "ln")
        if line is None:
            line = create_element(shape, "a:ln")
            insert_in_order(properties, line, SHAPE_PROPERTY_CHILDREN)
        if color:
            remove_children(line, *FILL_NAMES)
            line.insert(0, create_fill(shape, color))
        if width_points:
            line.set("w", str(round(width_points * EMU_PER_POINT)))


def write_background(slide_root: Element, color: str) -> None:
    reset_background(slide_root).insert(0, create_fill(slide_root, color))


def reset_background(slide_root: Element) -> Element:
    """Give the slide a background without a fill, and return its `bgPr` element."""
    common_data = find_elements(slide_root, "cSld")[0]
    remove_children(common_data, "bg")
    properties = append_element(ensure_first_child(common_data, "p:bg"), "p:bgPr")
    append_element(properties, "a:effectLst")
    return properties
