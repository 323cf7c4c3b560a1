"""Writes row and column properties, merged cells and frozen panes."""

import itertools

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import format_area, format_position
from ranzen.ooxml.xlsx.markup import (
    add_child,
    ensure_child,
    format_number,
    set_attribute,
    update_count,
)
from ranzen.ooxml.xlsx.reading.layout import get_column_range, read_frozen_counts, read_view
from ranzen.ooxml.xlsx.schema import LineProperties
from ranzen.ooxml.xlsx.state import DEFAULT_LINE, SheetState
from ranzen.ooxml.xlsx.writing.context import WORKSHEET_ORDER
from ranzen.ooxml.xlsx.writing.styles import StyleWriter


def write_row_properties(
    element: Element, row: int, sheet: SheetState, styles: StyleWriter
) -> None:
    properties = sheet.get_row(row)
    element.set("r", str(row))
    set_attribute(element, "spans", None)
    set_attribute(
        element, "ht", None if properties.size is None else format_number(properties.size)
    )
    set_attribute(element, "s", _get_style_attribute(properties, styles))
    _set_flag(element, "customFormat", properties.style is not None)
    _set_flag(element, "customHeight", properties.is_custom_size)
    _set_flag(element, "hidden", properties.is_hidden)


def write_columns(worksheet: Element, sheet: SheetState, styles: StyleWriter) -> None:
    container = ensure_child(worksheet, "cols", WORKSHEET_ORDER)
    originals = {
        str(column): element for element in container for column in get_column_range(element)
    }
    column_ids = [*originals, *sheet.column_properties]
    last_column = max(map(sheet.columns.find_end, column_ids), default=0)
    default_width = read_view(worksheet)["defaultColumnWidth"]

    def describe_column(column: int) -> tuple[Element | None, LineProperties]:
        return originals.get(sheet.columns.get_id(column)), sheet.get_column(column)

    container[:] = []
    for (original, properties), run in itertools.groupby(
        range(1, last_column + 1), describe_column
    ):
        if original is None and properties == DEFAULT_LINE:
            continue
        columns = list(run)
        element = add_child(container, "col", None if original is None else dict(original.attrib))
        element.attrib.update({"min": str(columns[0]), "max": str(columns[-1])})
        width = default_width if properties.size is None else properties.size
        element.set("width", format_number(width))
        set_attribute(element, "style", _get_style_attribute(properties, styles))
        _set_flag(element, "customWidth", properties.is_custom_size)
        _set_flag(element, "hidden", properties.is_hidden)
    update_count(container)


def write_merges(worksheet: Element, sheet: SheetState) -> None:
    container = ensure_child(worksheet, "mergeCells", WORKSHEET_ORDER)
    container[:] = []
    for area in sheet.list_merges():
        add_child(container, "mergeCell", {"ref": format_area(area)})
    update_count(container)


def write_frozen_pane(worksheet: Element, sheet: SheetState) -> None:
    row_count, column_count = sheet.frozen_counts
    old_row_count, old_column_count = read_frozen_counts(worksheet)
    if (row_count, column_count) == (old_row_count, old_column_count):
        return
    views = ensure_child(worksheet, "sheetViews", WORKSHEET_ORDER)
    view = ensure_child(views, "sheetView", ["sheetView"])
    view.set("workbookViewId", view.get("workbookViewId", "0"))
    # Each selection names its pane.
    if (bool(row_count), bool(column_count)) != (bool(old_row_count), bool(old_column_count)):
        remove_children(view, "pane", "selection")
    if row_count or column_count:
        active_pane = ("bottom" if row_count else "top") + ("Right" if column_count else "Left")
        pane = ensure_child(view, "pane", ["pane", "pivotSelection", "extLst"])
        set_attribute(pane, "xSplit", str(column_count) if column_count else None)
        set_attribute(pane, "ySplit", str(row_count) if row_count else None)
        pane.set("topLeftCell", format_position(row_count + 1, column_count + 1))
        pane.attrib.update({"activePane": active_pane, "state": "frozen"})


def _get_style_attribute(properties: LineProperties, styles: StyleWriter) -> str | None:
    return None if properties.style is None else str(styles.get_index(properties.style))


def _set_flag(element: Element, name: str, value: bool) -> None:
    set_attribute(element, name, "1" if value else None)
