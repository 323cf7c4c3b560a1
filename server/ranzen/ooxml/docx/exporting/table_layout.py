"""The grid positions and column widths of an edited table."""

from dataclasses import dataclass
from statistics import mean

from ranzen.ooxml.docx.table_grid import MAX_COLUMN_COUNT
from ranzen.ooxml.rich_text import Node, is_number

MAX_COLUMN_POINTS = 1584


@dataclass(frozen=True)
class Slot:
    """The part of a cell that lies in one row, which is one `w:tc`."""

    node: Node
    column_index: int
    column_span: int
    row_span: int = 1
    # How many rows above this one the cell starts.
    row_offset: int = 0

    @property
    def end_column_index(self) -> int:
        return self.column_index + self.column_span

    @property
    def is_empty_filler(self) -> bool:
        has_content = any(
            block.children or block.type != "paragraph" for block in self.node.get_child_nodes()
        )
        return self.node.attributes.get("isFiller") is True and not has_content


def lay_out_rows(rows: list[Node]) -> list[list[Slot]]:
    slot_rows: list[list[Slot]] = []
    for row_index, row in enumerate(rows):
        continued_slots = [
            Slot(slot.node, slot.column_index, slot.column_span, slot.row_span, slot.row_offset + 1)
            for slot in (slot_rows[-1] if slot_rows else [])
            if slot.row_offset + 1 < slot.row_span
        ]
        slot_rows.append(_lay_out_row(row, continued_slots, len(rows) - row_index))
    return slot_rows


def _lay_out_row(row: Node, continued_slots: list[Slot], max_row_span: int) -> list[Slot]:
    slots: list[Slot] = []
    cells = row.get_child_nodes("tableCell")
    while cells or continued_slots:
        column_index = slots[-1].end_column_index if slots else 0
        if continued_slots and continued_slots[0].column_index <= column_index:
            slots.append(continued_slots.pop(0))
        else:
            # Concurrent edits can leave a gap before a merged cell. An empty cell closes it.
            cell = cells.pop(0) if cells else Node("tableCell")
            column_span = min(max(cell.get_integer("colspan") or 1, 1), MAX_COLUMN_COUNT)
            row_span = min(max(cell.get_integer("rowspan") or 1, 1), max_row_span)
            slots.append(Slot(cell, column_index, column_span, row_span))
    return slots


def read_column_widths(slot_rows: list[list[Slot]]) -> list[float]:
    """Return the width that the cells state for each column. A new column gets the mean."""
    slots = [slot for row in slot_rows for slot in row]
    widths: dict[int, float] = {}
    for slot in slots:
        values = slot.node.attributes.get("colwidth")
        for index, width in enumerate(
            values if isinstance(values, list) else [], slot.column_index
        ):
            if is_number(width) and 0 < width <= MAX_COLUMN_POINTS:
                widths.setdefault(index, width)
    default_width = mean(widths.values()) if widths else 1
    column_count = max(slot.end_column_index for slot in slots)
    return [widths.get(index, default_width) for index in range(column_count)]
