"""Classification of shapes. The kind decides what the editor may change."""

from typing import Literal

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.markup import find_element, find_elements, get_attribute

ShapeKind = Literal[
    "shape", "line", "picture", "table", "group", "chart", "diagram", "media", "equation", "object"
]

LINE_PRESETS = ("line", "straightConnector1")
MEDIA_NAMES = ("audioFile", "videoFile", "wavAudioFile", "quickTimeFile", "audioCd")
KIND_BY_GRAPHIC_TYPE: dict[str, ShapeKind] = {
    "chart": "chart",
    "chartex": "chart",
    "diagram": "diagram",
}


def get_shape_kind(shape: Element) -> ShapeKind:
    match get_local_name(shape):
        case "grpSp":
            return "group"
        case "pic":
            names = map(get_local_name, find_elements(shape, "nvPicPr/nvPr/*"))
            return "media" if any(name in MEDIA_NAMES for name in names) else "picture"
        # The rich text model has no equations, so text that contains one is not editable.
        case _ if find_element(shape, ".//oMath") is not None:
            return "equation"
        case "sp" | "cxnSp":
            is_line = get_preset(shape) in LINE_PRESETS and not shape.findtext(".//{*}t")
            return "line" if is_line else "shape"
        case "graphicFrame" if find_table(shape) is not None:
            return "table"
    graphic_type = get_attribute(find_element(shape, ".//graphicData"), "uri").rpartition("/")[2]
    return KIND_BY_GRAPHIC_TYPE.get(graphic_type, "object")


def has_editable_text(shape: Element) -> bool:
    return get_local_name(shape) == "sp" and get_shape_kind(shape) == "shape"


def get_preset(shape: Element) -> str:
    return get_attribute(find_element(shape, "spPr/prstGeom"), "prst")


def find_table(shape: Element) -> Element | None:
    return find_element(shape, "graphic/graphicData/tbl")


def find_variants(shape: Element) -> list[Element]:
    """Return the alternatives of an `AlternateContent` element, fallback last, or `[shape]`."""
    if get_local_name(shape) == "AlternateContent":
        return find_elements(shape, "*/*") or [shape]
    return [shape]
