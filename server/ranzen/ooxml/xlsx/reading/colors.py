"""Resolution of theme, indexed and RGB colours to `#RRGGBB`."""

import colorsys

from ranzen.ooxml.package import Element
from ranzen.ooxml.theme import HEX_COLOR, Theme
from ranzen.ooxml.xlsx.markup import get_integer, get_number

ACCENT_NAMES = [f"accent{number}" for number in range(1, 7)]
THEME_COLOR_NAMES = dict(
    enumerate(["lt1", "dk1", "lt2", "dk2", *ACCENT_NAMES, "hlink", "folHlink"])
)
SCHEME_ALIASES = {"bg1": "lt1", "tx1": "dk1", "bg2": "lt2", "tx2": "dk2"}
# ECMA-376 part 1, 18.8.27.
DEFAULT_INDEXED_COLORS = """
    000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF
    000000 FFFFFF FF0000 00FF00 0000FF FFFF00 FF00FF 00FFFF
    800000 008000 000080 808000 800080 008080 C0C0C0 808080
    9999FF 993366 FFFFCC CCFFFF 660066 FF8080 0066CC CCCCFF
    000080 FF00FF FFFF00 00FFFF 800080 800000 008080 0000FF
    00CCFF CCFFFF CCFFCC FFFF99 99CCFF FF99CC CC99FF FFCC99
    3366FF 33CCCC 99CC00 FFCC00 FF9900 FF6600 666699 969696
    003366 339966 003300 333300 993300 993366 333399 333333
"""
DRAWING_PERCENT = 100_000


class Palette:
    def __init__(self, theme: Theme, styles_root: Element) -> None:
        self._theme_colors = theme.colors
        custom_entries = styles_root.iterfind("{*}colors/{*}indexedColors/{*}rgbColor")
        custom_colors = [entry.get("rgb", "")[-6:] for entry in custom_entries]
        self._indexed_colors = dict(enumerate(custom_colors or DEFAULT_INDEXED_COLORS.split()))

    def get_theme_color(self, name: str, tint: float = 0) -> str | None:
        return _apply_tint(self._theme_colors.get(SCHEME_ALIASES.get(name, name)), tint)

    def read_color(self, element: Element | None) -> str | None:
        """Resolve a SpreadsheetML colour. Return None for the automatic colour."""
        if element is None:
            return None
        tint = get_number(element, "tint") or 0
        if "theme" in element.attrib:
            name = THEME_COLOR_NAMES.get(get_integer(element, "theme"), "")
            return self.get_theme_color(name, tint)
        if "rgb" in element.attrib:
            return _apply_tint(element.get("rgb", "")[-6:], tint)
        return _apply_tint(self._indexed_colors.get(get_integer(element, "indexed", -1)), tint)

    def read_drawing_color(self, fill: Element | None) -> str | None:
        """Resolve the DrawingML colour inside `fill`."""
        color = None if fill is None else fill.find("*")
        if color is None:
            return None
        offset = get_number(color.find("{*}lumOff"))
        factor = get_number(color.find("{*}lumMod")) or DRAWING_PERCENT
        tint = (offset or factor - DRAWING_PERCENT) / DRAWING_PERCENT
        value = color.get("lastClr") or color.get("val", "")
        return self.get_theme_color(value, tint) or _apply_tint(value, tint)


def _apply_tint(hex_color: str | None, tint: float) -> str | None:
    if hex_color is None or not HEX_COLOR.fullmatch(hex_color) or abs(tint) > 1:
        return None
    red, green, blue = (channel / 255 for channel in bytes.fromhex(hex_color))
    hue, lightness, saturation = colorsys.rgb_to_hls(red, green, blue)
    lightness = lightness * (1 + tint) if tint < 0 else lightness * (1 - tint) + tint
    channels = colorsys.hls_to_rgb(hue, lightness, saturation)
    return "#" + bytes(round(channel * 255) for channel in channels).hex().upper()
