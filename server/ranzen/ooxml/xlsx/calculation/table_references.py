"""Resolution of structured references, such as `Grades[[#This Row],[Points]]`."""

import re

from ranzen.ooxml.xlsx.areas import Area, format_area
from ranzen.ooxml.xlsx.formulas import REFERENCE_ERROR, format_sheet_prefix
from ranzen.ooxml.xlsx.schema import Table
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState

# An apostrophe escapes the next character.
SPECIFIER_PATTERN = re.compile(r"\[((?:'.|[^\[\]'])*)\]", re.DOTALL)


def unescape_column_name(specifier: str) -> str:
    return re.sub("'(.)", r"\1", specifier)


def resolve_table_reference(
    reference: str, workbook: WorkbookState, own_sheet: SheetState, own_row: int
) -> str | None:
    """Return the A1 form of `reference`, or None for a plain name or an ambiguous table."""
    table_name = (reference.partition("[")[0] or _find_table_name(own_sheet, own_row)).lower()
    if not table_name:
        return None
    for sheet in workbook.sheets.values():
        for table in sheet.settings.tables:
            if table.name.lower() == table_name:
                area = _resolve_area(SPECIFIER_PATTERN.findall(reference), table, sheet, own_row)
                return (
                    format_sheet_prefix(sheet.name) + format_area(area) if area else REFERENCE_ERROR
                )
    return REFERENCE_ERROR if "[" in reference else None


def _find_table_name(sheet: SheetState, row: int) -> str:
    """Excel 2007 omits the name of a formula's own table, as in SUM([Points])."""
    areas = {table.name: sheet.resolve_area(table.area) for table in sheet.settings.tables}
    names = [name for name, area in areas.items() if area and area.top <= row <= area.bottom]
    return names[0] if len(names) == 1 else ""


def _resolve_area(
    specifiers: list[str], table: Table, sheet: SheetState, own_row: int
) -> Area | None:
    area = sheet.resolve_area(table.area)
    if area is None:
        return None
    data_rows = area.top + table.header_row_count, area.bottom - table.totals_row_count
    section_rows = {
        "#all": (area.top, area.bottom),
        "#data": data_rows,
        "#headers": (area.top,),
        "#totals": (area.bottom,),
        "#this row": (own_row,),
    }
    first_column = table.area.split(",")[1]
    column_indexes = {
        name.lower(): sheet.columns.find_index(str(int(first_column) + offset))
        for offset, name in enumerate(table.column_names)
        if first_column.isdigit()
    }
    rows: list[int] = []
    columns: list[int] = []
    for specifier in filter(None, map(str.lower, specifiers)):
        if specifier in section_rows:
            rows += section_rows[specifier]
        elif column := column_indexes.get(unescape_column_name(specifier)):
            columns.append(column)
        else:
            return None
    rows, columns = rows or list(data_rows), columns or [area.left, area.right]
    return Area(min(rows), min(columns), max(rows), max(columns))
