"""Edited and new tables."""

import copy
from collections.abc import Callable

from ranzen.ooxml.docx.exporting.context import ExportContext
from ranzen.ooxml.docx.exporting.table_layout import Slot, lay_out_rows, read_column_widths
from ranzen.ooxml.docx.exporting.wrappers import Item, append_items, create_item
from ranzen.ooxml.docx.markup import (
    TWIPS_PER_POINT,
    append_element,
    create_element,
    ensure_properties,
    find_child,
    get_integer,
    set_property,
)
from ranzen.ooxml.docx.table_grid import read_table_grid
from ranzen.ooxml.docx.templates import load_template
from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

BlockAppender = Callable[[ExportContext, Element, list[Node]], None]

ROW_PROPERTY_ORDER = (
    *("cnfStyle", "divId", "gridBefore", "gridAfter", "wBefore", "wAfter", "cantSplit"),
    *("trHeight", "tblHeader", "tblCellSpacing", "jc", "hidden", "ins", "del", "trPrChange"),
)
CELL_PROPERTY_ORDER = (
    *("cnfStyle", "tcW", "gridSpan", "hMerge", "vMerge", "tcBorders", "shd", "noWrap", "tcMar"),
    *("textDirection", "tcFitText", "vAlign", "hideMark", "headers", "cellIns", "cellDel"),
    *("cellMerge", "tcPrChange"),
)


def build_table(context: ExportContext, node: Node, append_blocks: BlockAppender) -> Element | None:
    """Return None for a table without cells."""
    source = context.find_source(node)
    if source is not None and context.is_unchanged(node):
        return context.copy_verbatim(source)
    rows = node.get_child_nodes("tableRow")
    slot_rows = lay_out_rows(rows)
    if not any(slot_rows):
        return None
    builder = TableBuilder(context, source, read_column_widths(slot_rows), append_blocks)
    table = builder.build_empty_table()
    items = [
        builder.build_row(row, slots) for row, slots in zip(rows, slot_rows, strict=True) if slots
    ]
    append_items(context, table, items)
    return table


class TableBuilder:
    def __init__(
        self,
        context: ExportContext,
        source: Element | None,
        column_widths: list[float],
        append_blocks: BlockAppender,
    ) -> None:
        self._context = context
        self._source = source
        self._append_blocks = append_blocks
        text_width = context.source.page["textWidth"]
        grid = None if source is None else read_table_grid(source, text_width)
        self._has_new_columns = grid is None or grid.column_widths != column_widths
        self._continuations = {
            cell.element: cell.continuations
            for row in (grid.rows if grid else [])
            for cell in row.cells
        }
        # The table keeps its width when columns are added or removed.
        scale = (sum(grid.column_widths) if grid else text_width) / sum(column_widths)
        self._column_twips = [round(width * scale * TWIPS_PER_POINT) for width in column_widths]

    def build_empty_table(self) -> Element:
        if self._source is None:
            table = load_template("table", is_strict=self._context.source.is_strict)
        else:
            table = self._context.copy_without_content(self._source)
        if self._has_new_columns:
            grid = set_property(table, "tblGrid", ("tblPr", "tblGrid"))
            for twips in self._column_twips:
                append_element(grid, "gridCol", w=twips)
        return table

    def build_row(self, node: Node, slots: list[Slot]) -> Item:
        source = self._context.find_source(node)
        row = self._context.copy_or_create(source, "tr")
        used_indexes = [index for index, slot in enumerate(slots) if not slot.is_empty_filler]
        if used_indexes:
            slots = slots[used_indexes[0] : used_indexes[-1] + 1]
        _write_count(row, "gridBefore", slots[0].column_index, default=0)
        if self._has_new_columns or source is None:
            _write_count(
                row, "gridAfter", len(self._column_twips) - slots[-1].end_column_index, default=0
            )
        append_items(self._context, row, [self._build_cell(slot) for slot in slots])
        return create_item(row, source)

    def _build_cell(self, slot: Slot) -> Item:
        source = self._context.find_source(slot.node)
        continuations = self._continuations.get(source, [])
        if 0 < slot.row_offset <= len(continuations):
            continuation = continuations[slot.row_offset - 1]
            item = create_item(self._context.copy_verbatim(continuation), continuation)
        elif source is None or slot.row_offset > 0:
            item = Item(self._create_cell(slot), [])
        else:
            item = create_item(self._context.copy_without_content(source), source)
            if source not in self._continuations or slot.row_span != len(continuations) + 1:
                _write_vertical_merge(item.element, slot)
            self._append_blocks(self._context, item.element, slot.node.get_child_nodes())
        is_span_changed = _write_count(item.element, "gridSpan", slot.column_span, default=1)
        if self._has_new_columns or is_span_changed or source is None:
            twips = sum(self._column_twips[slot.column_index : slot.end_column_index])
            set_property(
                ensure_properties(item.element), "tcW", CELL_PROPERTY_ORDER, w=twips, type="dxa"
            )
        return item

    def _create_cell(self, slot: Slot) -> Element:
        """Create a cell with the borders and shading of the cell that it was inserted beside."""
        attributes = slot.node.attributes
        model_index = attributes.get("source", attributes.get("formatSource"))
        model = self._context.find_source(Node("tableCell", {"source": model_index}))
        cell = create_element(self._context.source.body, "tc")
        for name in ("tcBorders", "shd", "tcMar", "vAlign"):
            if (model_property := find_child(model, "tcPr", name)) is not None:
                ensure_properties(cell).append(copy.deepcopy(model_property))
        _write_vertical_merge(cell, slot)
        self._append_blocks(
            self._context, cell, [] if slot.row_offset else slot.node.get_child_nodes()
        )
        return cell


def _write_vertical_merge(cell: Element, slot: Slot) -> None:
    properties = ensure_properties(cell)
    remove_children(properties, "vMerge")
    if slot.row_span > 1:
        value = "continue" if slot.row_offset else "restart"
        set_property(properties, "vMerge", CELL_PROPERTY_ORDER, val=value)


def _write_count(element: Element, name: str, count: int, *, default: int) -> bool:
    """Set a column count of a row or cell, and return whether it changed."""
    if (get_integer(element.find(f"*/{{*}}{name}")) or default) == count:
        return False
    properties = ensure_properties(element)
    remove_children(properties, name)
    if count != default:
        order = CELL_PROPERTY_ORDER if name in CELL_PROPERTY_ORDER else ROW_PROPERTY_ORDER
        set_property(properties, name, order, val=count)
    return True
