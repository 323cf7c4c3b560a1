"""Simple shapes as SVG: boxes, ellipses, lines and arrows."""

import re

from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.markup import FALSE_VALUES, find_child, parse_points
from ranzen.ooxml.package import Element

# The image extends this far beyond the shape, for outlines and arrowheads. See figures.css.
MARGIN_POINTS = 12
# A longer text is easier to read in a frame of its own than scaled down in a figure.
MAX_TEXT_LENGTH = 100
DEFAULT_STROKE_POINTS = 0.75
FULL_OPACITY = 65536
VML_COLOR = re.compile("#[0-9a-f]{3,6}|[a-z]+", re.IGNORECASE)
LINE_NAMES = ("line", "straightConnector1")
# Corners as fractions of the width and the height.
BOX = [(0.0, 0.0), (1, 0), (1, 1), (0, 1)]
ARROW = [(0, 0.25), (0.6, 0.25), (0.6, 0), (1, 0.5), (0.6, 1), (0.6, 0.75), (0, 0.75)]
POLYGONS = {
    "rect": BOX,
    "roundRect": BOX,
    "rightArrow": ARROW,
    "leftArrow": [(1 - x, y) for x, y in ARROW],
    "downArrow": [(y, x) for x, y in ARROW],
    "upArrow": [(y, 1 - x) for x, y in ARROW],
}


def read_shape(drawing: Element, width: float, height: float) -> Format | None:
    """Return how to draw the shape in `drawing`, or None if it is not a simple one."""
    shape = drawing.find("{*}Choice/{*}drawing/*/{*}graphic/*/{*}wsp")
    geometry = find_child(shape, "spPr", "prstGeom")
    # The VML copy for older programs has the colours with the theme and the style applied.
    legacy_shape = drawing.find("{*}Fallback/{*}pict/*[@style]")
    if shape is None or geometry is None or legacy_shape is None or not _is_label(shape):
        return None
    outline = _build_outline(shape, geometry.get("prst", ""), width, height)
    if outline is None:
        return None
    return {
        "svg": _build_svg(outline, legacy_shape, width, height),
        "isTextCentered": shape.find("{*}bodyPr[@anchor='ctr']") is not None,
        "isTextWhite": shape.find("{*}style/{*}fontRef/*[@val='lt1']") is not None,
    }


def _is_label(shape: Element) -> bool:
    text = "".join(shape.itertext("{*}t", with_tail=False))
    return len(text) <= MAX_TEXT_LENGTH and next(shape.iter("{*}blip", "{*}tbl"), None) is None


def _build_outline(shape: Element, name: str, width: float, height: float) -> str | None:
    if name == "ellipse":
        return f'<ellipse cx="{width / 2}" cy="{height / 2}" rx="{width / 2}" ry="{height / 2}"/>'
    if name in POLYGONS:
        return f'<polygon points="{_format_points(shape, POLYGONS[name], width, height)}"/>'
    if name not in LINE_NAMES:
        return None
    markers = "".join(
        f' marker-{side}="url(#arrow)"'
        for side, end_name in (("start", "headEnd"), ("end", "tailEnd"))
        if _is_set(find_child(shape, "spPr", "ln", end_name), "type")
    )
    return f'<polyline points="{_format_points(shape, [(0, 0), (1, 1)], width, height)}"{markers}/>'


def _is_set(element: Element | None, attribute: str) -> bool:
    return element is not None and element.get(attribute, "0") not in FALSE_VALUES


def _format_points(
    shape: Element, corners: list[tuple[float, float]], width: float, height: float
) -> str:
    transform = find_child(shape, "spPr", "xfrm")
    if _is_set(transform, "flipH"):
        corners = [(1 - x, y) for x, y in corners]
    if _is_set(transform, "flipV"):
        corners = [(x, 1 - y) for x, y in corners]
    return " ".join(f"{x * width:g},{y * height:g}" for x, y in corners)


def _build_svg(outline: str, legacy_shape: Element, width: float, height: float) -> str:
    fill = _read_color(legacy_shape, "filled", "fillcolor", "white")
    stroke = _read_color(legacy_shape, "stroked", "strokecolor", "black")
    stroke_width = parse_points(legacy_shape.get("strokeweight"), 1) or DEFAULT_STROKE_POINTS
    size = f"{width + 2 * MARGIN_POINTS:g} {height + 2 * MARGIN_POINTS:g}"
    return (
        '<svg xmlns="http://www.w3.org/2000/svg"'
        f' viewBox="{-MARGIN_POINTS} {-MARGIN_POINTS} {size}">'
        '<marker id="arrow" orient="auto-start-reverse" overflow="visible">'
        f'<path d="M1 0l-5 2.5v-5z" fill="{stroke}"/></marker>'
        f'<g fill="{fill}" fill-opacity="{_read_opacity(legacy_shape):g}"'
        f' stroke="{stroke}" stroke-width="{stroke_width:g}">{outline}</g></svg>'
    )


def _read_color(legacy_shape: Element, switch_name: str, color_name: str, default: str) -> str:
    if legacy_shape.get(switch_name) in ("f", "false"):
        return "none"
    match = VML_COLOR.match(legacy_shape.get(color_name, ""))
    return match[0] if match else default


def _read_opacity(legacy_shape: Element) -> float:
    fill = find_child(legacy_shape, "fill")
    if fill is None:
        return 1
    if fill.get("on") in ("f", "false"):
        return 0
    value = fill.get("opacity", "1")
    return parse_points(value.removesuffix("f"), FULL_OPACITY if "f" in value else 1) or 0
