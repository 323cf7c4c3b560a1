"""The colours and fonts of a theme part, and the theme of new files."""

import re
from dataclasses import dataclass
from pathlib import Path

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element, Package

THEME_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.theme+xml"
TRANSITIONAL_DRAWING_NAMESPACE = "http://schemas.openxmlformats.org/drawingml/2006/main"
STRICT_DRAWING_NAMESPACE = "http://purl.oclc.org/ooxml/drawingml/main"
DEFAULT_THEME_PATH = Path(__file__).with_name("default_theme.xml")
DEFAULT_FONT = "Calibri"
DEFAULT_COLORS = {"dk1": "000000", "lt1": "FFFFFF"}
HEX_COLOR = re.compile("[0-9A-Fa-f]{6}")


@dataclass(frozen=True)
class Theme:
    # RRGGBB by name: dk1, lt1, dk2, lt2, accent1 to accent6, hlink, folHlink.
    colors: dict[str, str]
    major_font: str
    minor_font: str


def read_theme(package: Package, source_part: str) -> Theme:
    """Read the theme that `source_part` relates to. Without one, only black and white are set."""
    theme_part = package.find_related_part(source_part, "theme")
    if theme_part is None:
        return Theme(DEFAULT_COLORS, DEFAULT_FONT, DEFAULT_FONT)
    root = package.read_xml(theme_part)
    return Theme(
        colors=DEFAULT_COLORS | _read_colors(root),
        major_font=_read_font(root, "majorFont"),
        minor_font=_read_font(root, "minorFont"),
    )


def add_default_theme(package: Package, source_part: str, theme_part: str) -> None:
    xml = DEFAULT_THEME_PATH.read_text(encoding="utf-8")
    if package.is_strict:
        xml = xml.replace(TRANSITIONAL_DRAWING_NAMESPACE, STRICT_DRAWING_NAMESPACE)
    package.write_part(theme_part, xml.encode(), THEME_CONTENT_TYPE)
    package.relate_part(source_part, "theme", theme_part)


def _read_colors(root: Element) -> dict[str, str]:
    colors = {}
    for entry in root.iterfind(".//{*}themeElements/{*}clrScheme/*"):
        for color in entry.iterchildren("{*}srgbClr", "{*}sysClr"):
            value = color.get("lastClr") or color.get("val", "")
            if HEX_COLOR.fullmatch(value):
                colors[get_local_name(entry)] = value.upper()
    return colors


def _read_font(root: Element, name: str) -> str:
    font = root.find(f".//{{*}}{name}/{{*}}latin")
    return DEFAULT_FONT if font is None else font.get("typeface") or DEFAULT_FONT
