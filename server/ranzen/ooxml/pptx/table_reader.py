"""Conversion of a table to rows, columns and cells that merge separately."""

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import Palette
from ranzen.ooxml.pptx.deck import Deck, Page
from ranzen.ooxml.pptx.graphics import Json
from ranzen.ooxml.pptx.markup import (
    EMU_PER_POINT,
    find_element,
    find_elements,
    get_attribute,
    get_flag,
    get_fraction,
    get_number,
    get_pixels,
    load_template,
)
from ranzen.ooxml.pptx.shared_types import SharedMap, SharedText
from ranzen.ooxml.pptx.text_formats import ANCHORS, TEXT_DIRECTIONS
from ranzen.ooxml.pptx.text_reader import read_paragraphs
from ranzen.ooxml.rich_text import omit_none

CELL_BORDERS = {"lnT": "top", "lnR": "right", "lnB": "bottom", "lnL": "left"}
DEFAULT_MARGINS = {"marT": 45720, "marR": 91440, "marB": 45720, "marL": 91440}
# The attribute of `tblPr` that enables each region of a table style.
REGION_FLAGS = {
    **{name: name for name in ("firstRow", "lastRow", "firstCol", "lastCol")},
    **{"band1H": "bandRow", "band2H": "bandRow", "band1V": "bandCol", "band2V": "bandCol"},
}


def read_table(table: Element, page: Page, deck: Deck) -> Json:
    """A row's or column's id is its index in the file. A cell's id is `<row id>:<column id>`."""
    cells = find_cells(table)
    return {
        "columns": _build_tracks(read_column_widths(table)),
        "rows": _build_tracks(read_row_heights(table)),
        "cells": SharedMap({key: _read_cell(key, cell, page) for key, cell in cells.items()}),
        "tableStyle": _read_table_style(find_element(table, "tblPr"), page.palette, deck),
    }


def read_column_widths(table: Element) -> list[float]:
    return [abs(get_pixels(column, "w")) for column in find_elements(table, "tblGrid/gridCol")]


def read_row_heights(table: Element) -> list[float]:
    return [abs(get_pixels(row, "h")) for row in find_elements(table, "tr")]


def find_cells(table: Element) -> dict[str, Element]:
    return {
        f"{row_index}:{column_index}": cell
        for row_index, row in enumerate(find_elements(table, "tr"))
        for column_index, cell in enumerate(find_elements(row, "tc"))
    }


def _build_tracks(sizes: list[float]) -> SharedMap:
    tracks = {str(index): SharedMap(position=index, size=size) for index, size in enumerate(sizes)}
    return SharedMap(tracks)


def _read_cell(cell_id: str, cell: Element, page: Page) -> SharedMap:
    properties = find_element(cell, "tcPr")
    lines = {side: find_element(properties, name) for name, side in CELL_BORDERS.items()}
    cell_format = {
        "fill": _read_translucent_fill(properties, page.palette),
        "borders": _read_borders(lines, page.palette),
        "insets": [get_pixels(properties, name, emu) for name, emu in DEFAULT_MARGINS.items()],
        "anchor": ANCHORS.get(get_attribute(properties, "anchor")),
        "direction": TEXT_DIRECTIONS.get(get_attribute(properties, "vert")),
    }
    return SharedMap(
        source=cell_id,
        format=omit_none(cell_format),
        rowSpan=get_number(cell, "rowSpan") or None,
        columnSpan=get_number(cell, "gridSpan") or None,
        text=SharedText(read_paragraphs(find_element(cell, "txBody"), page)),
    )


def _read_table_style(properties: Element | None, palette: Palette, deck: Deck) -> Json:
    """Return the format of each enabled region, such as `firstRow`."""
    style = _find_table_style(properties, deck)
    enabled_names = [name for name, flag in REGION_FLAGS.items() if get_flag(properties, flag)]
    return {
        name: _read_region(find_element(style, name), palette)
        for name in ("wholeTbl", *enabled_names)
    }


def _find_table_style(properties: Element | None, deck: Deck) -> Element | None:
    if properties is None:
        return None
    styles_part = deck.package.find_related_part(deck.main_part, "tableStyles")
    styles = list(deck.package.read_xml(styles_part)) if styles_part else []
    # Generated files refer to PowerPoint's default style without defining it.
    styles.append(load_template("table_style", deck.namespaces))
    style_id = properties.findtext("{*}tableStyleId", "")
    inline_style = find_element(properties, "tableStyle")
    return next((style for style in styles if style.get("styleId") == style_id), inline_style)


def _read_region(region: Element | None, palette: Palette) -> Json:
    text_style = find_element(region, "tcTxStyle")
    sides = find_elements(region, "tcStyle/tcBdr/*")
    lines = {get_local_name(side): find_element(side, "*") for side in sides}
    fill = _read_translucent_fill(find_element(region, "tcStyle/fill"), palette)
    return omit_none(
        {
            "fill": fill or palette.read_color(find_element(region, "tcStyle/fillRef")),
            "color": palette.read_color(text_style),
            "bold": get_flag(text_style, "b") or None,
            "borders": _read_borders(lines, palette),
        }
    )


def _read_borders(lines: dict[str, Element | None], palette: Palette) -> Json:
    return {
        side: {"color": color, "width": get_pixels(line, "w", EMU_PER_POINT)}
        for side, line in lines.items()
        if (color := palette.read_fill(line) or palette.read_color(line))
    }


def _read_translucent_fill(parent: Element | None, palette: Palette) -> str | None:
    """Return a fill as `Palette.read_fill` does, or as #RRGGBBAA."""
    fill = palette.read_fill(parent)
    alpha = get_fraction(find_element(parent, "solidFill/*/alpha"), "val")
    return f"{fill}{round(alpha * 255):02X}" if fill and 0 < alpha < 1 else fill
