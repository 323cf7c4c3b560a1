"""Tables: their columns for structured references, and an approximation of their style."""

import re

from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import encode_area, parse_area
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    omit_empty,
    unescape_text,
)
from ranzen.ooxml.xlsx.reading.colors import ACCENT_NAMES, Palette
from ranzen.ooxml.xlsx.reading.styles import StyleReader

BUILT_IN_STYLE_PATTERN = re.compile(r"TableStyle(Light|Medium|Dark)([0-9]{1,2})")
# Built-in styles come in families of seven: one grey and one for each accent.
FAMILY_COLORS = ["dk1", *ACCENT_NAMES]
STYLE_PARTS = {
    "wholeTable": "body",
    "headerRow": "header",
    "totalRow": "totals",
    "firstRowStripe": "oddRow",
    "secondRowStripe": "evenRow",
}


def read_table(table: Element, styles: StyleReader) -> JsonObject | None:
    area = parse_area(table.get("ref"))
    if area is None:
        return None
    columns = table.iterfind("{*}tableColumns/{*}tableColumn")
    return {
        "name": get_table_name(table),
        "area": encode_area(area),
        "headerRowCount": get_integer(table, "headerRowCount", 1),
        "totalsRowCount": get_integer(table, "totalsRowCount"),
        "columnNames": [unescape_text(column.get("name", "")) for column in columns],
        "styles": _read_table_styles(table.find("{*}tableStyleInfo"), styles),
    }


def get_table_name(table: Element) -> str:
    return table.get("displayName") or table.get("name", "")


def _read_table_styles(style_info: Element | None, styles: StyleReader) -> JsonObject:
    name = get_attribute(style_info, "name") or ""
    parts = {
        STYLE_PARTS[element.get("type", "")]: styles.read_differential_style(element)
        for style in styles.root.iterfind("{*}tableStyles/{*}tableStyle")
        if style.get("name") == name
        for element in style.iterchildren("*")
        if element.get("type") in STYLE_PARTS
    }
    if match := BUILT_IN_STYLE_PATTERN.fullmatch(name):
        parts = _approximate_built_in_style(match[1], int(match[2]), styles.palette)
    if not get_flag(style_info, "showRowStripes"):
        return {part: style for part, style in parts.items() if not part.endswith("Row")}
    return parts


def _approximate_built_in_style(weight: str, number: int, palette: Palette) -> JsonObject:
    family, color_index = divmod(number - 1, len(FAMILY_COLORS))
    color = palette.get_theme_color(FAMILY_COLORS[color_index]) or "#000000"
    stripe_color = palette.get_theme_color(FAMILY_COLORS[color_index], 0.85)
    has_filled_header = weight != "Light" or family == 1
    header: JsonObject = {"borderBottom": {"style": "thin", "color": color}}
    if has_filled_header:
        header = {"fill": color, "color": "#FFFFFF"}
    return {
        "header": header | {"isBold": True},
        "totals": {"isBold": True, "borderTop": {"style": "double", "color": color}},
        "oddRow": omit_empty({"fill": stripe_color}),
    }
