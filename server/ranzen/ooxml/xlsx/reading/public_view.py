"""What the visitor of a public link receives: the visible values and their appearance."""

from ranzen.ooxml.xlsx.calculation.supervisor import calculate_workbook
from ranzen.ooxml.xlsx.markup import JsonObject
from ranzen.ooxml.xlsx.reading.layout import SheetLayout
from ranzen.ooxml.xlsx.schema import ErrorValue
from ranzen.ooxml.xlsx.state import WorkbookState


def reduce_to_public_view(
    settings: JsonObject, sheets: dict[str, JsonObject]
) -> tuple[JsonObject, dict[str, JsonObject]]:
    """Remove hidden sheets, rows and columns, and all formulas, names, notes and validations."""
    if any(_lacks_stored_values(sheet) for sheet in sheets.values()):
        _fill_stored_values(settings, sheets)
    visible_sheets = {
        sheet_id: _reduce_sheet(sheet)
        for sheet_id, sheet in sheets.items()
        if not sheet["settings"].get("isHidden")
    }
    return settings | {"names": []}, visible_sheets


def _is_formula(content: object) -> bool:
    return isinstance(content, dict) and "formula" in content


def _lacks_stored_values(sheet: JsonObject) -> bool:
    cells = sheet.get("cells", {}).items()
    return any(_is_formula(content) and key not in sheet["storedValues"] for key, content in cells)


def _fill_stored_values(settings: JsonObject, sheets: dict[str, JsonObject]) -> None:
    for sheet_id, results in calculate_workbook(WorkbookState(settings, sheets)).items():
        sheets[sheet_id]["storedValues"] = {
            f"{row},{column}": value.model_dump() if isinstance(value, ErrorValue) else value
            for (row, column), value in results.values.items()
        }


def _reduce_sheet(sheet: JsonObject) -> JsonObject:
    settings = sheet["settings"]
    layout = SheetLayout(
        sheet["rowProperties"], sheet["columnProperties"], settings.get("trailingColumns")
    )
    cells = {
        key: value
        for key, value in (sheet["cells"] | sheet["storedValues"]).items()
        if not _is_formula(value) and not layout.is_hidden(key)
    }
    tables = [table | {"columnNames": []} for table in settings["tables"]]
    return sheet | {
        "cells": cells,
        "storedValues": {},
        "annotations": {},
        "drawings": {
            drawing_id: drawing
            for drawing_id, drawing in sheet["drawings"].items()
            if not _is_in_hidden_lines(drawing["anchor"], layout)
        },
        "settings": settings | {"validations": [], "tables": tables},
    }


def _is_in_hidden_lines(anchor: JsonObject, layout: SheetLayout) -> bool:
    if "end" not in anchor:
        return False
    rows, columns = (
        range(int(anchor["start"][name]), int(anchor["end"][name]) + (anchor["end"][offset] > 0))
        for name, offset in (("row", "y"), ("column", "x"))
    )
    are_rows_hidden = all("isHidden" in layout.rows.get(str(row), {}) for row in rows)
    return are_rows_hidden or all("isHidden" in layout.get_column(column) for column in columns)
