"""The shapes that a user can insert. Import offers them, and export builds new shapes from them."""

from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.markup import load_template

PICTURE_TEMPLATE = "picture"
TABLE_TEMPLATE = "table"
SQUARE_WIDTH = "1800000"
WIDE_WIDTH = "2880000"
PRESET_WIDTHS = {
    "rect": WIDE_WIDTH,
    "roundRect": WIDE_WIDTH,
    "ellipse": SQUARE_WIDTH,
    "triangle": SQUARE_WIDTH,
    "diamond": SQUARE_WIDTH,
    "pentagon": SQUARE_WIDTH,
    "star5": SQUARE_WIDTH,
    "heart": SQUARE_WIDTH,
    "rightArrow": WIDE_WIDTH,
    "wedgeRoundRectCallout": WIDE_WIDTH,
}


def create_shape_templates(namespaces: dict[str, str]) -> dict[str, Element]:
    """Return each template by the `source` that refers to it."""
    return {
        "textBox": load_template("text_box", namespaces),
        "line": load_template("line", namespaces, line_end="none"),
        "arrow": load_template("line", namespaces, line_end="triangle"),
        PICTURE_TEMPLATE: load_template("picture", namespaces),
        TABLE_TEMPLATE: load_template("table", namespaces),
        **{
            preset: load_template("shape", namespaces, preset=preset, width=width)
            for preset, width in PRESET_WIDTHS.items()
        },
    }
