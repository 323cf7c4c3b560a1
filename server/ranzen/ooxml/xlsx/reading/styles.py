"""Cell formats, in the form of `CellStyle` in editor/src/spreadsheet/model/schema.ts."""

from ranzen.ooxml.package import Element, parse_xml
from ranzen.ooxml.theme import read_theme
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    get_number,
    omit_empty,
)
from ranzen.ooxml.xlsx.new_package import MAIN_NAMESPACE, STYLES_XML
from ranzen.ooxml.xlsx.reading.colors import Palette
from ranzen.ooxml.xlsx.source import SourceWorkbook

BORDER_KEYS = {
    "top": "borderTop",
    "bottom": "borderBottom",
    "left": "borderLeft",
    "start": "borderLeft",
    "right": "borderRight",
    "end": "borderRight",
}


class StyleReader:
    def __init__(self, source: SourceWorkbook) -> None:
        root = source.read_related_xml(source.part, "styles")
        if root is None:
            root = parse_xml(STYLES_XML.format(namespace=MAIN_NAMESPACE).encode())
        self.root = root
        self.palette = Palette(read_theme(source.package, source.part), root)
        self._differential_formats = dict(enumerate(root.iterfind("{*}dxfs/{*}dxf")))

    def read_cell_styles(self) -> list[JsonObject]:
        """Return one style for each value of a cell's `s` attribute."""
        fonts = dict(enumerate(map(self.read_font, self.root.iterfind("{*}fonts/*"))))
        fills = dict(enumerate(map(self._read_fill, self.root.iterfind("{*}fills/*"))))
        borders = dict(enumerate(map(self._read_borders, self.root.iterfind("{*}borders/*"))))
        number_formats = {
            get_integer(entry, "numFmtId"): entry.get("formatCode")
            for entry in self.root.iterfind("{*}numFmts/{*}numFmt")
        }
        styles = []
        for cell_format in self.root.iterfind("{*}cellXfs/*"):
            format_id = get_integer(cell_format, "numFmtId")
            styles.append(
                {"numberFormat": number_formats.get(format_id) or format_id}
                | fonts.get(get_integer(cell_format, "fontId"), {})
                | fills.get(get_integer(cell_format, "fillId"), {})
                | borders.get(get_integer(cell_format, "borderId"), {})
                | _read_alignment_and_protection(cell_format)
            )
        return styles

    def read_differential_style(self, owner: Element | None) -> JsonObject:
        """Read the format that a conditional format or a table style lays over cells."""
        element = None if owner is None else owner.find("{*}dxf")
        if element is None:
            element = self._differential_formats.get(get_integer(owner, "dxfId", -1))
        if element is None:
            return {}
        # Unlike in a cell format, the colour of a solid fill is bgColor here.
        fill = self.palette.read_color(element.find("{*}fill//{*}bgColor"))
        return (
            self.read_font(element.find("{*}font"))
            | self._read_borders(element.find("{*}border"))
            | omit_empty({"fill": fill})
        )

    def read_font(self, font: Element | None) -> JsonObject:
        if font is None:
            return {}
        return omit_empty(
            {
                "fontName": get_attribute(font.find("{*}name")),
                "fontSize": get_number(font.find("{*}sz")),
                "isBold": _has_font_flag(font, "b"),
                "isItalic": _has_font_flag(font, "i"),
                "isUnderlined": _has_font_flag(font, "u"),
                "isStruck": _has_font_flag(font, "strike"),
                "script": get_attribute(font.find("{*}vertAlign")),
                "color": self.palette.read_color(font.find("{*}color")),
            }
        )

    def _read_fill(self, fill: Element) -> JsonObject:
        pattern = get_attribute(fill.find("{*}patternFill"), "patternType")
        color_paths = {None: ".//{*}stop/{*}color", "solid": ".//{*}fgColor"}
        color = self.palette.read_color(fill.find(color_paths.get(pattern, ".//{*}bgColor")))
        return {} if pattern == "none" else omit_empty({"fill": color})

    def _read_borders(self, border: Element | None) -> JsonObject:
        borders = {}
        for name, key in BORDER_KEYS.items():
            side = None if border is None else border.find(f"{{*}}{name}")
            if side is not None and side.get("style", "none") != "none":
                color = self.palette.read_color(side.find("{*}color"))
                borders[key] = omit_empty({"style": side.get("style"), "color": color})
        return borders


def _has_font_flag(font: Element, name: str) -> bool:
    flag = font.find(f"{{*}}{name}")
    return flag is not None and flag.get("val") not in ("0", "false", "none")


def _read_alignment_and_protection(cell_format: Element) -> JsonObject:
    alignment = cell_format.find("{*}alignment")
    protection = cell_format.find("{*}protection")
    return omit_empty(
        {
            "horizontal": get_attribute(alignment, "horizontal"),
            "vertical": get_attribute(alignment, "vertical"),
            "isWrapped": get_flag(alignment, "wrapText"),
            "indent": get_integer(alignment, "indent") or None,
            "rotation": get_integer(alignment, "textRotation") or None,
            "isUnlocked": not get_flag(protection, "locked", default=True),
            "isFormulaHidden": get_flag(protection, "hidden"),
        }
    )
