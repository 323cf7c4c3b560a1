"""Tables in the shape that prosemirror-tables expects."""

from ranzen.ooxml.docx.formatting import ALIGNMENTS
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.importing.table_style import TableStyle
from ranzen.ooxml.docx.markup import find_child, get_points, get_value, parse_points
from ranzen.ooxml.docx.table_grid import GridCell, TableGrid, read_table_grid
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node

# A relative width without a percent sign counts fiftieths of a percent.
FULL_RELATIVE_WIDTH = 5000


def read_table(context: ImportContext, table: Element) -> Node | None:
    """Return None if the editor cannot represent the table."""
    text_width = context.source.page["textWidth"]
    grid = read_table_grid(table, text_width)
    if grid is None:
        return None
    style = TableStyle(context.source.styles, table, grid)
    rows = [
        context.create_node(
            "tableRow",
            row.element,
            [
                _read_cell(context, grid, style, cell)
                for cell in row.cells
                if cell.row_index == index
            ],
            height=get_points(find_child(row.element, "trPr", "trHeight"), "val"),
        )
        for index, row in enumerate(grid.rows)
    ]
    return context.create_node(
        "table",
        table,
        rows,
        widthRatio=_read_relative_width(table) or round(sum(grid.column_widths) / text_width, 3),
        alignment=ALIGNMENTS.get(get_value(find_child(table, "tblPr", "jc")) or ""),
    )


def _read_relative_width(table: Element) -> float | None:
    width = find_child(table, "tblPr", "tblW")
    if get_value(width, "type") != "pct":
        return None
    value = get_value(width, "w") or ""
    return parse_points(value.removesuffix("%"), 100 if "%" in value else FULL_RELATIVE_WIDTH)


def _read_cell(context: ImportContext, grid: TableGrid, style: TableStyle, cell: GridCell) -> Node:
    geometry = {
        "colspan": cell.column_span,
        "rowspan": cell.row_span,
        "colwidth": grid.column_widths[cell.column_index : cell.end_column_index],
    }
    if cell.element is None or (context.is_public and _is_tracked_deletion(grid, cell)):
        return Node("tableCell", {**geometry, "isFiller": True}, [Node("paragraph")])
    blocks = context.read_blocks(context, cell.element)
    format_index = context.register_cell_format(style.get_cell_format(cell))
    return context.create_node(
        "tableCell", cell.element, blocks, formatIndex=format_index, **geometry
    )


def _is_tracked_deletion(grid: TableGrid, cell: GridCell) -> bool:
    row_deletion = find_child(grid.rows[cell.row_index].element, "trPr", "del")
    return row_deletion is not None or find_child(cell.element, "tcPr", "cellDel") is not None
