"""A figure is a paragraph's pictures and shapes that only make sense in their arrangement.

Examples are arrows on a screenshot, boxes that cover the answers in a diagram, and a row of cards.
"""

import itertools
from dataclasses import dataclass

from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.importing.shapes import read_shape
from ranzen.ooxml.docx.markup import (
    EMU_PER_POINT,
    FALSE_VALUES,
    find_child,
    get_value,
    parse_points,
)
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

ROTATION_UNITS_PER_DEGREE = 60_000
CELL_PADDING_POINTS = 5.4
MAX_ITEM_COUNT = 200
# Two objects that do not overlap can float to the two sides of the text instead.
MAX_FLOAT_COUNT = 2
# Objects that cover less of their bounding box are spread over a page, and unrelated.
MIN_COVERED_SHARE = 0.3
FREE_SPACE_SHARES = {"center": 0.5, "right": 1}


@dataclass
class Item:
    source_index: int
    is_picture: bool
    left: float
    top: float
    width: float
    height: float
    # Sorts objects behind the text first, then an inline picture, then objects in front of it.
    stacking_key: tuple[int, float]
    appearance: Format

    def overlaps(self, other: "Item") -> bool:
        return (
            -self.width < self.left - other.left < other.width
            and -self.height < self.top - other.top < other.height
        )


def read_figure_items(context: ImportContext) -> dict[str, Format]:
    """Return the position of each part of a figure within its paragraph, by the node's source."""
    descriptions = {}
    for source_index, node in context.nodes_by_source.items():
        if not any("placement" in child.attributes for child in node.get_child_nodes()):
            continue
        items = _read_items(context, context.source.elements[source_index], node)
        if not _is_figure(items):
            continue
        for layer, item in enumerate(sorted(items, key=lambda item: item.stacking_key)):
            descriptions[str(item.source_index)] = {
                "figureId": source_index,
                "layer": layer,
                "left": round(item.left, 2),
                "top": item.top,
                "width": item.width,
                "height": item.height,
                **item.appearance,
            }
    return descriptions


def _is_figure(items: list[Item]) -> bool:
    if len(items) > MAX_ITEM_COUNT or not any(item.is_picture for item in items):
        return False
    if any(first.overlaps(second) for first, second in itertools.combinations(items, 2)):
        return True
    width = max(item.left + item.width for item in items) - min(item.left for item in items)
    height = max(item.top + item.height for item in items) - min(item.top for item in items)
    covered_area = sum(item.width * item.height for item in items)
    return len(items) > MAX_FLOAT_COUNT and covered_area >= MIN_COVERED_SHARE * width * height


def _read_items(context: ImportContext, paragraph: Element, node: Node) -> list[Item]:
    anchored_nodes = [child for child in node.get_child_nodes() if "placement" in child.attributes]
    # Of the inline content, only the first has a position that is known without a layout.
    inlines = (
        child
        for child in node.children
        if not isinstance(child, Node) or "placement" not in child.attributes
    )
    first = next(inlines, None)
    pictures = [first] if isinstance(first, Node) and _find_picture(first) else []
    column_width = _get_column_width(context, paragraph)
    items = (
        _read_item(context.source, paragraph, child, column_width)
        for child in (*pictures, *anchored_nodes)
    )
    return [item for item in items if item]


def _find_picture(node: Node) -> Node | None:
    """A picture that was pasted from a web page is the result of a field."""
    match node.attributes:
        case {"kind": "field", "preview": [{"type": "image", "attrs": attributes}]}:
            return Node("image", attributes)
    return node if node.type == "image" else None


def _get_column_width(context: ImportContext, paragraph: Element) -> float:
    cell = next(paragraph.iterancestors("{*}tc"), None)
    cell_node = None if cell is None else context.nodes_by_source.get(context.source.indexes[cell])
    if cell_node is None:
        return float(context.source.page["textWidth"])
    return float(sum(cell_node.attributes["colwidth"])) - 2 * CELL_PADDING_POINTS


def _read_item(
    source: SourceDocument, paragraph: Element, node: Node, column_width: float
) -> Item | None:
    source_index = node.attributes["source"]
    drawing = source.elements[source_index]
    picture = _find_picture(node)
    width, height = ((picture or node).get_number(name) or 0 for name in ("width", "height"))
    appearance = {} if picture else read_shape(drawing, width, height)
    anchor = drawing.find(".//{*}anchor")
    position: tuple[float, float] | None = None
    if anchor is not None:
        position = _read_anchor_position(source, anchor, column_width - width)
    elif "placement" not in node.attributes:
        position = _compute_inline_offset(source, paragraph, column_width - width), 0
    if appearance is None or position is None:
        return None
    if (transform := drawing.find(".//{*}xfrm[@rot]")) is not None:
        appearance["rotation"] = parse_points(transform.get("rot"), ROTATION_UNITS_PER_DEGREE)
    stacking_key = _read_stacking_key(anchor)
    return Item(source_index, bool(picture), *position, width, height, stacking_key, appearance)


def _read_anchor_position(
    source: SourceDocument, anchor: Element, free_width: float
) -> tuple[float, float] | None:
    """Return None for a position that depends on the pagination or on the text."""
    vertical_offset = anchor.findtext("{*}positionV[@relativeFrom='paragraph']/{*}posOffset")
    top = parse_points(vertical_offset, EMU_PER_POINT)
    horizontal = find_child(anchor, "positionH")
    origins = {"column": 0, "margin": 0, "page": -source.page["marginLeft"]}
    if top is None or horizontal is None or horizontal.get("relativeFrom") not in origins:
        return None
    offset = parse_points(horizontal.findtext("{*}posOffset"), EMU_PER_POINT)
    if offset is None:
        return free_width * FREE_SPACE_SHARES.get(horizontal.findtext("{*}align", ""), 0), top
    return origins[horizontal.attrib["relativeFrom"]] + offset, top


def _compute_inline_offset(source: SourceDocument, paragraph: Element, free_width: float) -> float:
    styles = source.styles
    style_id = get_value(find_child(paragraph, "pPr", "pStyle")) or styles.default_paragraph_id
    values = styles.get_format(style_id) | styles.read_format(paragraph)
    indent: float = values.get("indentLeft", 0) + values.get("indentFirstLine", 0)
    share = FREE_SPACE_SHARES.get(values.get("textAlign", ""), 0)
    return indent + max(free_width - indent - float(values.get("indentRight", 0)), 0) * share


def _read_stacking_key(anchor: Element | None) -> tuple[int, float]:
    if anchor is None:
        return 0, 0
    is_in_front = anchor.get("behindDoc", "0") in FALSE_VALUES
    return 1 if is_in_front else -1, parse_points(anchor.get("relativeHeight"), 1) or 0
