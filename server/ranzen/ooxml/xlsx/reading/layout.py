"""Sizes, visibility and default styles of rows and columns, and the sheet's view."""

from dataclasses import dataclass

from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import MAX_COLUMN, Position
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_integer,
    get_number,
    omit_empty,
)
from ranzen.ooxml.xlsx.reading.cells import iterate_rows

# LibreOffice describes "all remaining columns" by a range that ends here or later.
MIN_TRAILING_COLUMN = 1024
DEFAULT_BASE_COLUMN_WIDTH = 8
# The cell padding that Excel adds to baseColWidth, in characters.
COLUMN_PADDING = 0.9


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

    def omit_inherited_styles(self, style_indexes: dict[Position, int]) -> dict[str, int]:
        """Return, by cell key, the styles that differ from those of their row or column."""
        row_styles = {
            int(row): entry["style"] for row, entry in self.rows.items() if "style" in entry
        }
        columns = {column for _, column in style_indexes}
        column_styles = {column: self.get_column(column).get("style", 0) for column in columns}
        return {
            f"{row},{column}": style_index
            for (row, column), style_index in style_indexes.items()
            if style_index != row_styles.get(row, column_styles[column])
        }

    def is_hidden(self, cell_key: str) -> bool:
        row, column = cell_key.split(",")
        return "isHidden" in self.rows.get(row, {}) or "isHidden" in self.get_column(int(column))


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
