"""Writing of the marks that differ from a run's properties. All other properties stay."""

from typing import Any

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.formatting import HIGHLIGHT_COLORS
from ranzen.ooxml.docx.importing.run_marks import read_character_style, read_run_format
from ranzen.ooxml.docx.markup import ensure_properties, find_child, set_property
from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Marks

RUN_PROPERTY_ORDER = (
    *("rStyle", "rFonts", "b", "bCs", "i", "iCs", "caps", "smallCaps", "strike", "dstrike"),
    *("outline", "shadow", "emboss", "imprint", "noProof", "snapToGrid", "vanish", "webHidden"),
    *("color", "spacing", "w", "kern", "position", "sz", "szCs", "highlight", "u", "effect"),
    *("bdr", "shd", "fitText", "vertAlign", "rtl", "cs", "em", "lang", "eastAsianLayout"),
    *("specVanish", "oMath", "glow", "reflection", "textOutline", "textFill", "scene3d"),
    *("props3d", "ligatures", "numForm", "numSpacing", "stylisticSets", "cntxtAlts", "rPrChange"),
)
PROPERTY_NAMES_BY_MARK = {
    "bold": ("b", "bCs"),
    "italic": ("i", "iCs"),
    "underline": ("u",),
    "strike": ("strike", "dstrike"),
    "verticalAlign": ("vertAlign",),
    "color": ("color", "textFill"),
    "highlight": ("highlight", "shd"),
    "fontSize": ("sz", "szCs"),
    "fontFamily": ("rFonts",),
    "capitalization": ("caps", "smallCaps"),
}
HIGHLIGHT_NAMES = {color: name for name, color in HIGHLIGHT_COLORS.items()}


def write_run_marks(context: ExportContext, run: Element, marks: Marks, *, was_link: bool) -> None:
    had_properties = find_child(run, "rPr") is not None
    properties = ensure_properties(run)
    is_link = "link" in marks
    style_format = read_character_style(context.source, properties, is_link=was_link)
    is_style_cleared = any(
        name in style_format and name not in marks for name in PROPERTY_NAMES_BY_MARK
    )
    if is_style_cleared or is_link != was_link:
        remove_children(properties, "rStyle")
        if is_link and (style_id := context.source.styles.find_id("Hyperlink")):
            context.require_style(style_id)
            set_property(properties, "rStyle", RUN_PROPERTY_ORDER, val=style_id)
    current_format = read_run_format(context.source, properties, is_link=is_link)
    for mark_name in PROPERTY_NAMES_BY_MARK:
        if marks.get(mark_name) != current_format.get(mark_name):
            _write_mark(properties, mark_name, marks.get(mark_name))
    if len(properties) == 0 and not had_properties:
        run.remove(properties)


def _write_mark(properties: Element, mark_name: str, value: Any) -> None:
    remove_children(properties, *PROPERTY_NAMES_BY_MARK[mark_name])
    if value is not None:
        for name, attributes in _convert_mark(mark_name, value).items():
            set_property(properties, name, RUN_PROPERTY_ORDER, **attributes)


def _convert_mark(mark_name: str, value: Any) -> dict[str, dict[str, str | int]]:
    """Return the attributes of each property element that expresses the mark."""
    property_names = PROPERTY_NAMES_BY_MARK[mark_name]
    match mark_name:
        case "bold" | "italic":
            return {name: {} if value else {"val": 0} for name in property_names}
        case "strike":
            return {"strike": {} if value else {"val": 0}}
        case "underline":
            return {"u": {"val": "single" if value else "none"}}
        case "color":
            return {"color": {"val": value[1:].upper()}}
        case "highlight" if value.upper() in HIGHLIGHT_NAMES:
            return {"highlight": {"val": HIGHLIGHT_NAMES[value.upper()]}}
        case "highlight":
            return {"shd": {"val": "clear", "color": "auto", "fill": value[1:].upper()}}
        case "fontSize":
            return {name: {"val": round(value * 2)} for name in property_names}
        case "fontFamily":
            return {"rFonts": {"ascii": value, "hAnsi": value, "cs": value}}
        case "capitalization":
            return {"smallCaps" if value == "smallCaps" else "caps": {"val": int(value != "none")}}
        case _:
            return {"vertAlign": {"val": value}}
