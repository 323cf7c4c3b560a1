"""A table as a rectangular grid. The editor would rewrite a table that is not rectangular."""

from dataclasses import dataclass, field

from ranzen.ooxml.docx.markup import find_child, get_integer, get_points, get_value
from ranzen.ooxml.docx.structure import iterate_content
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element

MAX_COLUMN_COUNT = 256


@dataclass
class GridCell:
    # None for a filler, which covers columns that its row leaves empty.
    element: Element | None
    row_index: int
    column_index: int
    column_span: int
    # The `w:tc` elements below that are merged into this cell.
    continuations: list[Element] = field(default_factory=list)

    @property
    def row_span(self) -> int:
        return len(self.continuations) + 1

    @property
    def end_column_index(self) -> int:
        return self.column_index + self.column_span


@dataclass
class GridRow:
    element: Element
    # Includes merged cells that start in an earlier row.
    cells: list[GridCell]

    @property
    def column_count(self) -> int:
        return self.cells[-1].end_column_index if self.cells else 0


@dataclass
class TableGrid:
    rows: list[GridRow]
    column_widths: list[float]


def read_table_grid(table: Element, text_width: float) -> TableGrid | None:
    """Return None if the table is empty, too wide, or holds something besides rows and cells."""
    rows: list[GridRow] = []
    for element in iterate_content(table):
        cell_names = {get_local_name(cell) for cell in iterate_content(element)}
        if get_local_name(element) != "tr" or cell_names != {"tc"}:
            return None
        rows.append(_read_row(element, len(rows), rows[-1].cells if rows else []))
    column_count = max((row.column_count for row in rows), default=0)
    if not 0 < column_count <= MAX_COLUMN_COUNT:
        return None
    for row_index, row in enumerate(rows):
        if missing_count := column_count - row.column_count:
            row.cells.append(GridCell(None, row_index, row.column_count, missing_count))
    return TableGrid(rows, _read_column_widths(table, column_count, text_width))


def _read_row(element: Element, row_index: int, cells_above: list[GridCell]) -> GridRow:
    row = GridRow(element, [])
    merge_targets = {
        (cell.column_index, cell.column_span): cell
        for cell in cells_above
        if cell.element is not None
    }
    skipped_count = get_integer(find_child(element, "trPr", "gridBefore")) or 0
    if skipped_count > 0:
        row.cells.append(GridCell(None, row_index, 0, skipped_count))
    for cell in iterate_content(element):
        column_span = max(get_integer(find_child(cell, "tcPr", "gridSpan")) or 1, 1)
        merge = find_child(cell, "tcPr", "vMerge")
        merge_target = merge_targets.get((row.column_count, column_span))
        if merge is not None and get_value(merge) != "restart" and merge_target:
            merge_target.continuations.append(cell)
            row.cells.append(merge_target)
        else:
            row.cells.append(GridCell(cell, row_index, row.column_count, column_span))
    return row


def _read_column_widths(table: Element, column_count: int, text_width: float) -> list[float]:
    widths = [get_points(column, "w") or 0 for column in table.iterfind("{*}tblGrid/{*}gridCol")]
    if len(widths) < column_count or not any(widths):
        return [round(text_width / column_count, 2)] * column_count
    return [max(width, 0.05) for width in widths[:column_count]]
