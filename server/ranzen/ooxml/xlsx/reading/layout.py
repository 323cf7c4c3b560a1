"""Sizes, visibility and default styles of rows and columns, and the sheet's view."""

from collections.abc import Iterator
from dataclasses import dataclass

from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import MAX_COLUMN
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    get_number,
    omit_empty,
)

# LibreOffice describes "all remaining columns" by a range that ends here or later.
MIN_TRAILING_COLUMN = 1024
DEFAULT_BASE_COLUMN_WIDTH = 8
# The cell padding that Excel adds to baseColWidth, in characters.
COLUMN_PADDING = 0.9
ROW_ATTRIBUTES = frozenset(("ht", "customHeight", "hidden", "customFormat"))


@dataclass(frozen=True)
class SheetLayout:
    rows: dict[str, JsonObject]
    columns: dict[str, JsonObject]
    # The properties of every column from `start` on, stored once.
    trailing_columns: JsonObject | None

    def get_column(self, column: int) -> JsonObject:
        if self.trailing_columns and column >= self.trailing_columns["start"]:
            return self.trailing_columns
        return self.columns.get(str(column), {})

    def get_row_style(self, row: int) -> int | None:
        return self.rows.get(str(row), {}).get("style")

    def get_column_style(self, column: int) -> int:
        return int(self.get_column(column).get("style", 0))

    def get_inherited_style(self, row: int, column: int) -> int:
        row_style = self.get_row_style(row)
        return self.get_column_style(column) if row_style is None else row_style

    def is_row_hidden(self, row: int) -> bool:
        return _is_line_hidden(self.rows.get(str(row), {}))

    def is_column_hidden(self, column: int) -> bool:
        return _is_line_hidden(self.get_column(column))


def _is_line_hidden(properties: JsonObject) -> bool:
    return "isHidden" in properties or properties.get("size") == 0


def iterate_rows(worksheet: Element) -> Iterator[tuple[int, Element]]:
    row = 0
    for element in worksheet.iterfind("{*}sheetData/{*}row"):
        row = get_integer(element, "r") or row + 1
        yield row, element


def read_layout(worksheet: Element) -> SheetLayout:
    rows = {
        str(row): properties
        for row, element in iterate_rows(worksheet)
        if (properties := _read_row(element))
    }
    columns: dict[str, JsonObject] = {}
    trailing_columns = None
    for element in worksheet.iterfind("{*}cols/{*}col"):
        indexes = get_column_range(element)
        if indexes.stop > MIN_TRAILING_COLUMN and trailing_columns is None:
            trailing_columns = _read_column(element) | {"start": indexes.start}
        elif trailing_columns is None:
            columns |= dict.fromkeys(map(str, indexes), _read_column(element))
    return SheetLayout(rows, columns, trailing_columns)


def get_column_range(element: Element) -> range:
    return range(get_integer(element, "min") or 1, min(get_integer(element, "max"), MAX_COLUMN) + 1)


def read_frozen_counts(worksheet: Element) -> tuple[int, int]:
    pane = worksheet.find("{*}sheetViews/{*}sheetView/{*}pane")
    if get_attribute(pane, "state") not in ("frozen", "frozenSplit"):
        return 0, 0
    return get_integer(pane, "ySplit"), get_integer(pane, "xSplit")


def read_view(worksheet: Element) -> JsonObject:
    defaults = worksheet.find("{*}sheetFormatPr")
    base_width = get_integer(defaults, "baseColWidth", DEFAULT_BASE_COLUMN_WIDTH)
    view = worksheet.find("{*}sheetViews/{*}sheetView")
    return {
        "defaultColumnWidth": get_number(defaults, "defaultColWidth")
        or base_width + COLUMN_PADDING,
        "defaultRowHeight": get_number(defaults, "defaultRowHeight"),
        "areGridLinesHidden": not get_flag(view, "showGridLines", default=True),
        "areZerosHidden": not get_flag(view, "showZeros", default=True),
    }


def _read_row(element: Element) -> JsonObject:
    if ROW_ATTRIBUTES.isdisjoint(element.keys()):
        return {}
    return omit_empty(
        {
            "size": get_number(element, "ht"),
            "isCustomSize": get_flag(element, "customHeight"),
            "isHidden": get_flag(element, "hidden"),
            "style": get_integer(element, "s") if get_flag(element, "customFormat") else None,
        }
    )


def _read_column(element: Element) -> JsonObject:
    return omit_empty(
        {
            "size": get_number(element, "width"),
            "isCustomSize": get_flag(element, "customWidth"),
            "isHidden": get_flag(element, "hidden"),
            "style": get_integer(element, "style") or None,
        }
    )
