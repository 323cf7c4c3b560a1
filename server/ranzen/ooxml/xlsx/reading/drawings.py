"""Charts, images and shapes that float above the cells. Lengths are in EMU."""

from collections.abc import Iterator

from ranzen.ooxml.images import read_image_resource
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Element, Package
from ranzen.ooxml.xlsx.areas import MAX_COLUMN, MAX_ROW
from ranzen.ooxml.xlsx.formulas import FormulaEncoder
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    get_relationship_id,
    omit_empty,
    parse_number,
)
from ranzen.ooxml.xlsx.reading.charts import read_chart
from ranzen.ooxml.xlsx.reading.colors import Palette

ANCHOR_TAGS = ("{*}twoCellAnchor", "{*}oneCellAnchor", "{*}absoluteAnchor")


def iterate_anchors(drawing_root: Element) -> Iterator[tuple[str, Element, Element]]:
    """Yield each drawing's id, its child of `drawing_root`, and its anchor.

    The last two differ if the anchor is wrapped in `mc:AlternateContent`.
    """
    for index, child in enumerate(list(drawing_root)):
        anchor = next(child.iter(*ANCHOR_TAGS), None)
        if anchor is not None and not get_flag(anchor.find(".//{*}cNvPr"), "hidden"):
            yield f"d{index}", child, anchor


def read_anchor(anchor: Element) -> JsonObject:
    start, end = anchor.find("{*}from"), anchor.find("{*}to")
    if start is not None and end is not None:
        return {"start": _read_marker(start), "end": _read_marker(end)}
    position, extent = anchor.find("{*}pos"), anchor.find("{*}ext")
    offset = {"x": get_integer(position, "x"), "y": get_integer(position, "y")}
    return {
        "start": {"row": "1", "column": "1", **offset} if start is None else _read_marker(start),
        "width": get_integer(extent, "cx"),
        "height": get_integer(extent, "cy"),
    }


def _read_marker(marker: Element) -> JsonObject:
    def read_value(name: str, limit: int) -> int:
        return max(0, min(int(parse_number(marker.findtext(f"{{*}}{name}")) or 0), limit - 1))

    return {
        "row": str(read_value("row", MAX_ROW) + 1),
        "column": str(read_value("col", MAX_COLUMN) + 1),
        "x": read_value("colOff", 2**31),
        "y": read_value("rowOff", 2**31),
    }


def _is_hidden(element: Element) -> bool:
    """The members of a group can be hidden one by one."""
    owners = element.iterancestors("{*}sp", "{*}grpSp")
    return any(get_flag(owner.find("*/{*}cNvPr"), "hidden") for owner in owners)


class DrawingReader:
    def __init__(self, package: Package, palette: Palette, encoder: FormulaEncoder) -> None:
        self.resources: dict[str, Resource] = {}
        self._package = package
        self._palette = palette
        self._encoder = encoder

    def read_drawings(self, sheet_part: str) -> dict[str, JsonObject]:
        part = self._package.find_related_part(sheet_part, "drawing")
        if part is None:
            return {}
        relationships = self._package.get_relationships(part).values()
        targets = {entry.id: entry.target for entry in relationships if not entry.is_external}
        return {
            drawing_id: {"anchor": read_anchor(anchor)} | self._read_content(anchor, targets)
            for drawing_id, _, anchor in iterate_anchors(self._package.read_xml(part))
        }

    def _read_content(self, anchor: Element, targets: dict[str, str]) -> JsonObject:
        chart_part = targets.get(get_relationship_id(anchor.find("{*}graphicFrame//{*}chart")))
        if chart_part and self._package.has_part(chart_part):
            chart = read_chart(self._package.read_xml(chart_part), self._palette, self._encoder)
            return {"kind": "chart", "chart": chart} if chart else {"kind": "otherChart"}
        image_part = targets.get(get_relationship_id(anchor.find("{*}pic//{*}blip"), "embed"))
        if image_part and (resource := read_image_resource(self._package, image_part)):
            self.resources[resource.id] = resource
            description = get_attribute(anchor.find(".//{*}cNvPr"), "descr")
            return omit_empty({"kind": "image", "resourceId": resource.id, "text": description})
        text = "\n".join(
            "".join(text.text or "" for text in paragraph.iter("{*}t"))
            for paragraph in anchor.iterfind(".//{*}txBody/{*}p")
            if not _is_hidden(paragraph)
        )
        shape = anchor.find("{*}sp")
        if shape is None:
            return {"kind": "otherObject", "text": text.strip()}
        fill = shape.find("{*}spPr/{*}solidFill")
        if fill is None and shape.find("{*}spPr/{*}noFill") is None:
            fill = shape.find("{*}style/{*}fillRef")
        color = self._palette.read_drawing_color(fill)
        return omit_empty({"kind": "shape", "text": text, "fill": color})
