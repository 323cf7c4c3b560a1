"""Run and paragraph properties as the flat formats of editor/src/text/model/definitions.ts.

Lengths are in points. A format holds only the values that its element sets, so `|` applies
inheritance.
"""

from typing import Any

from ranzen.ooxml.docx.markup import (
    TWIPS_PER_POINT,
    find_child,
    get_color,
    get_flag,
    get_integer,
    get_points,
    get_toggle,
    get_value,
    index_children,
    parse_points,
)
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import MARK_VALIDATORS, omit_none
from ranzen.ooxml.theme import Theme

Format = dict[str, Any]

AUTOMATIC_COLOR = "#000000"
AUTOMATIC_SPACING_POINTS = 14
SINGLE_LINE_POINTS = 240 / TWIPS_PER_POINT
MAX_LIST_LEVEL = 8
TEXT_FORMAT_NAMES = {
    *("bold", "italic", "underline", "strike", "verticalAlign", "color", "highlight"),
    *("fontSize", "fontFamily", "capitalization", "isHidden"),
}
HIGHLIGHT_COLORS = {
    "yellow": "#FFFF00",
    "green": "#00FF00",
    "cyan": "#00FFFF",
    "magenta": "#FF00FF",
    "blue": "#0000FF",
    "red": "#FF0000",
    "black": "#000000",
    "white": "#FFFFFF",
    "darkBlue": "#000080",
    "darkCyan": "#008080",
    "darkGreen": "#008000",
    "darkMagenta": "#800080",
    "darkRed": "#800000",
    "darkYellow": "#808000",
    "darkGray": "#808080",
    "lightGray": "#C0C0C0",
}
ALIGNMENTS = {
    "left": "left",
    "start": "left",
    "center": "center",
    "right": "right",
    "end": "right",
    "both": "justify",
    "distribute": "justify",
}
# The suffix of the format key for each child of a border or margin list.
SIDES = {
    "top": "Top",
    "bottom": "Bottom",
    "left": "Left",
    "start": "Left",
    "right": "Right",
    "end": "Right",
    "insideH": "InsideH",
    "insideV": "InsideV",
    "between": "Between",
}


def read_text_format(properties: Element | None, theme: Theme) -> Format:
    """Read a `w:rPr`. All keys but `isHidden` are mark names."""
    if properties is None:
        return {}
    children = index_children(properties)
    values = {
        "bold": get_toggle(children.get("b")),
        "italic": get_toggle(children.get("i")),
        "underline": get_flag(children.get("u"), "val"),
        "strike": get_toggle(children.get("dstrike")) or get_toggle(children.get("strike")),
        "verticalAlign": get_value(children.get("vertAlign")),
        "color": "color" in children and (get_color(children["color"]) or AUTOMATIC_COLOR),
        "highlight": HIGHLIGHT_COLORS.get(get_value(children.get("highlight")) or "")
        or read_shading(children.get("shd")),
        "fontSize": parse_points(get_value(children.get("sz")), units_per_point=2),
        "fontFamily": _read_font(children.get("rFonts"), theme),
        "capitalization": _read_capitalization(children),
    }
    marks = {name: value for name, value in values.items() if MARK_VALIDATORS[name](value)}
    return marks | omit_none({"isHidden": get_toggle(children.get("vanish"))})


def read_paragraph_format(properties: Element | None) -> Format:
    """Read a `w:pPr`."""
    if properties is None:
        return {}
    children = index_children(properties)
    list_level = get_integer(find_child(children.get("numPr"), "ilvl"))
    values = {
        "textAlign": ALIGNMENTS.get(get_value(children.get("jc")) or ""),
        "listId": get_value(find_child(children.get("numPr"), "numId")),
        "listLevel": list_level and min(max(list_level, 0), MAX_LIST_LEVEL),
        "hasContextualSpacing": get_toggle(children.get("contextualSpacing")),
        "isRightToLeft": get_toggle(children.get("bidi")),
        "shading": read_shading(children.get("shd")),
        "tabStops": _read_tab_stops(children["tabs"]) if "tabs" in children else None,
        **_read_indent(children.get("ind")),
        **_read_spacing(children.get("spacing")),
        **read_borders(children.get("pBdr")),
    }
    return omit_none(values)


def read_shading(shading: Element | None) -> str | None:
    """Read a `w:shd` as #RRGGBB, or as "none" if it removes an inherited shading."""
    if shading is None:
        return None
    pattern = get_value(shading) or ""
    if pattern == "solid":
        return get_color(shading, "color") or AUTOMATIC_COLOR
    fill = get_color(shading, "fill")
    percent = pattern.removeprefix("pct")
    if fill in (None, "#FFFFFF") and percent.isdecimal() and len(percent) <= 2:
        return "#" + f"{round(255 * (1 - int(percent) / 100)):02X}" * 3
    return fill or "none"


def read_borders(borders: Element | None) -> Format:
    return {
        f"border{SIDES[name]}": _read_border(border)
        for name, border in index_children(borders).items()
        if name in SIDES
    }


def _read_border(border: Element) -> Format:
    style = get_value(border) or "none"
    width = parse_points(get_value(border, "sz"), units_per_point=8) or 0.5
    return {
        "style": style,
        "width": 0 if style in ("none", "nil") else width,
        "color": get_color(border, "color") or AUTOMATIC_COLOR,
    }


def _read_font(fonts: Element | None, theme: Theme) -> str | None:
    theme_font = get_value(fonts, "asciiTheme")
    if theme_font:
        return theme.major_font if theme_font.startswith("major") else theme.minor_font
    return get_value(fonts, "ascii") or get_value(fonts, "hAnsi")


def _read_capitalization(children: dict[str, Element]) -> str | None:
    if get_toggle(children.get("caps")):
        return "uppercase"
    if get_toggle(children.get("smallCaps")):
        return "smallCaps"
    return "none" if "caps" in children else None


def _read_indent(indent: Element | None) -> Format:
    hanging = get_points(indent, "hanging")
    return {
        "indentLeft": get_points(indent, "left", "start"),
        "indentRight": get_points(indent, "right", "end"),
        "indentFirstLine": get_points(indent, "firstLine") if hanging is None else -hanging,
    }


def _read_spacing(spacing: Element | None) -> Format:
    values: Format = {
        key: AUTOMATIC_SPACING_POINTS
        if get_flag(spacing, f"{side}Autospacing")
        else get_points(spacing, side)
        for key, side in (("spaceBefore", "before"), ("spaceAfter", "after"))
    }
    values["hasAutomaticSpacing"] = get_flag(spacing, "afterAutospacing")
    if line := get_points(spacing, "line"):
        rule = get_value(spacing, "lineRule") or "auto"
        value = round(line / SINGLE_LINE_POINTS, 2) if rule == "auto" else line
        values["lineSpacing"] = {"rule": rule, "value": abs(value)}
    return values


def _read_tab_stops(tabs: Element) -> list[Format]:
    return [
        {
            "position": get_points(tab, "pos") or 0,
            "alignment": ALIGNMENTS.get(get_value(tab) or "", "left"),
            "leader": get_value(tab, "leader") or "none",
        }
        for tab in tabs.iterchildren("{*}tab")
        if get_value(tab) not in ("clear", "bar", "num")
    ]
