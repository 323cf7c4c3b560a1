"""The look of each cell, resolved from the table style, the table and the cell itself."""

from ranzen.ooxml.docx.formatting import SIDES, Format, read_borders, read_shading
from ranzen.ooxml.docx.markup import (
    find_child,
    get_flag,
    get_hexadecimal,
    get_points,
    get_value,
    index_children,
)
from ranzen.ooxml.docx.styles import StyleSheet
from ranzen.ooxml.docx.table_grid import GridCell, TableGrid
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import omit_none

# Word 2007 stores the options of `w:tblLook` only as bits of a hexadecimal value.
OPTION_BITS = {
    "firstRow": 0x20,
    "lastRow": 0x40,
    "firstColumn": 0x80,
    "lastColumn": 0x100,
    "noHBand": 0x200,
    "noVBand": 0x400,
}
INNER_BORDERS = {"Top": "InsideH", "Bottom": "InsideH", "Left": "InsideV", "Right": "InsideV"}
ROW_EDGES = {"Top", "Bottom"}
COLUMN_EDGES = {"Left", "Right"}


class TableStyle:
    def __init__(self, styles: StyleSheet, table: Element, grid: TableGrid) -> None:
        self._styles = styles
        self._grid = grid
        self._options = _read_options(find_child(table, "tblPr", "tblLook"))
        style_id = get_value(find_child(table, "tblPr", "tblStyle"))
        self._region_formats: dict[str | None, Format] = {}
        for style in styles.get_inheritance_chain(style_id or styles.find_default_id("table")):
            self._add_region_format("wholeTable", style)
            for region in style.iterchildren("{*}tblStylePr"):
                self._add_region_format(get_value(region, "type"), region)
        self._add_region_format("wholeTable", table)

    def get_cell_format(self, cell: GridCell) -> Format:
        table_edges = self._get_table_edges(cell)
        row_exceptions = find_child(self._grid.rows[cell.row_index].element, "tblPrEx")
        table_format = self._region_formats["wholeTable"] | _read_box_format(row_exceptions)
        cell_format = _select_borders(table_format, table_edges)
        for region, edges in self._get_regions(cell, table_edges):
            cell_format |= _select_borders(
                self._region_formats.get(region, {}), edges | table_edges
            )
        own_format = _read_box_format(find_child(cell.element, "tcPr"))
        return cell_format | _select_borders(own_format, ROW_EDGES | COLUMN_EDGES)

    def _add_region_format(self, region: str | None, parent: Element) -> None:
        self._region_formats[region] = (
            self._region_formats.get(region, {})
            | self._styles.read_format(parent)
            | _read_box_format(find_child(parent, "tblPr"))
            | _read_box_format(find_child(parent, "tcPr"))
        )

    def _get_table_edges(self, cell: GridCell) -> set[str]:
        is_at_edge = {
            "Top": cell.row_index == 0,
            "Bottom": cell.row_index + cell.row_span == len(self._grid.rows),
            "Left": cell.column_index == 0,
            "Right": cell.end_column_index == len(self._grid.column_widths),
        }
        return {side for side in is_at_edge if is_at_edge[side]}

    def _get_regions(self, cell: GridCell, table_edges: set[str]) -> list[tuple[str, set[str]]]:
        """Return the regions of the style that contain `cell`, by ascending precedence."""
        options = self._options
        is_first_row = "firstRow" in options and "Top" in table_edges
        is_first_column = "firstColumn" in options and "Left" in table_edges
        row_band = (cell.row_index - ("firstRow" in options)) % 2 + 1
        column_band = (cell.column_index - ("firstColumn" in options)) % 2 + 1
        candidates = [
            (
                f"band{column_band}Vert",
                COLUMN_EDGES,
                "noVBand" not in options and not is_first_column,
            ),
            (f"band{row_band}Horz", ROW_EDGES, "noHBand" not in options and not is_first_row),
            ("firstCol", COLUMN_EDGES, is_first_column),
            ("lastCol", COLUMN_EDGES, "lastColumn" in options and "Right" in table_edges),
            ("firstRow", ROW_EDGES, is_first_row),
            ("lastRow", ROW_EDGES, "lastRow" in options and "Bottom" in table_edges),
        ]
        return [(region, edges) for region, edges, is_included in candidates if is_included]


def _read_options(look: Element | None) -> set[str]:
    bits = get_hexadecimal(look) or 0
    return {name for name, bit in OPTION_BITS.items() if get_flag(look, name) or bits & bit}


def _read_box_format(properties: Element | None) -> Format:
    """Read a `w:tblPr`, `w:tblPrEx` or `w:tcPr`."""
    children = index_children(properties)
    margins = index_children(children.get("tcMar", children.get("tblCellMar")))
    values = {
        "shading": read_shading(children.get("shd")),
        "contentAlignment": get_value(children.get("vAlign")),
        **read_borders(children.get("tcBorders", children.get("tblBorders"))),
        **{
            f"padding{SIDES[name]}": get_points(margins[name], "w")
            for name in margins
            if name in SIDES
        },
    }
    return omit_none(values)


def _select_borders(region_format: Format, region_edges: set[str]) -> Format:
    """Give a cell the outer borders of its region at `region_edges`, and inner ones elsewhere."""
    cell_format = {
        key: value for key, value in region_format.items() if not key.startswith("border")
    }
    for side, inner_side in INNER_BORDERS.items():
        border = region_format.get(f"border{side if side in region_edges else inner_side}")
        cell_format[f"border{side}"] = border
    return omit_none(cell_format)
