"""What the visitor of a public link receives: the visible values and their appearance."""

from bisect import bisect_right

from ranzen.ooxml.xlsx.areas import Position
from ranzen.ooxml.xlsx.calculation.supervisor import calculate_workbook
from ranzen.ooxml.xlsx.markup import JsonObject
from ranzen.ooxml.xlsx.reading.layout import SheetLayout
from ranzen.ooxml.xlsx.schema import ErrorValue
from ranzen.ooxml.xlsx.state import WorkbookState

# Any other operator, and any formula, can hold the answer of a worksheet that checks itself.
LIMIT_OPERATORS = ("lessThan", "lessThanOrEqual", "greaterThan", "greaterThanOrEqual")


def reduce_to_public_view(
    settings: JsonObject, sheets: dict[str, JsonObject]
) -> tuple[JsonObject, dict[str, JsonObject]]:
    """Remove hidden sheets and cells, and all formulas, names, notes and validations."""
    if any(_lacks_stored_values(sheet) for sheet in sheets.values()):
        _fill_stored_values(settings, sheets)
    visible_sheets = {
        sheet_id: _reduce_sheet(sheet, settings["styles"])
        for sheet_id, sheet in sheets.items()
        if not sheet["settings"].get("isHidden")
    }
    used_indexes = {0}.union(*map(_list_style_indexes, visible_sheets.values()))
    # A number format can hold text.
    styles: list[JsonObject] = [
        style if index in used_indexes else {} for index, style in enumerate(settings["styles"])
    ]
    return settings | {"names": [], "styles": styles}, visible_sheets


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


def _reduce_sheet(sheet: JsonObject, styles: list[JsonObject]) -> JsonObject:
    settings = sheet["settings"]
    layout = SheetLayout(
        sheet["rowProperties"], sheet["columnProperties"], settings.get("trailingColumns")
    )
    values = sheet["cells"] | sheet["storedValues"]
    covered_keys = _find_covered_keys(list(values), list(sheet["merges"]))
    number_formats = {index: str(style["numberFormat"]) for index, style in enumerate(styles)}

    def is_in_hidden_line(key: str) -> bool:
        row, column = _parse_key(key)
        return layout.is_row_hidden(row) or layout.is_column_hidden(column)

    def is_visible(key: str, value: object) -> bool:
        style_index = sheet["styles"].get(key, layout.get_inherited_style(*_parse_key(key)))
        is_blanked = _is_blanked(value, number_formats.get(style_index, ""))
        return not (
            _is_formula(value) or is_blanked or key in covered_keys or is_in_hidden_line(key)
        )

    return sheet | {
        "cells": {key: value for key, value in values.items() if is_visible(key, value)},
        "styles": {
            key: style for key, style in sheet["styles"].items() if not is_in_hidden_line(key)
        },
        "storedValues": {},
        "annotations": {},
        "drawings": {
            drawing_id: drawing
            for drawing_id, drawing in sheet["drawings"].items()
            if not _is_in_hidden_lines(drawing["anchor"], layout)
        },
        "settings": settings
        | {
            "validations": [],
            "tables": [table | {"name": "", "columnNames": []} for table in settings["tables"]],
            "conditionalFormats": list(filter(_is_public_rule, settings["conditionalFormats"])),
        },
    }


def _parse_key(cell_key: str) -> Position:
    row, column = cell_key.split(",")
    return int(row), int(column)


def _find_covered_keys(cell_keys: list[str], merges: list[str]) -> set[str]:
    """LibreOffice keeps the values of the cells that a merged cell covers."""
    positions = sorted(map(_parse_key, cell_keys))
    covered_keys: set[str] = set()
    for merge in merges:
        top, left, bottom, right = map(int, merge.split(","))
        start, end = bisect_right(positions, (top, left)), bisect_right(positions, (bottom, right))
        covered_keys.update(
            f"{row},{column}" for row, column in positions[start:end] if left <= column <= right
        )
    return covered_keys


def _is_blanked(value: object, number_format: str) -> bool:
    """The format `;;;` hides every value. Its sections are positive, negative, zero and text."""
    sections = [section.strip(' "') for section in number_format.split(";")]
    if isinstance(value, float):
        return len(sections) > 1 and not any(sections[:3])
    return sections[3:] == [""]


def _is_public_rule(rule: JsonObject) -> bool:
    return not rule["formulas"] or (
        rule["type"] == "cellIs" and rule.get("operator") in LIMIT_OPERATORS
    )


def _list_style_indexes(sheet: JsonObject) -> list[int]:
    trailing_columns = sheet["settings"].get("trailingColumns", {})
    lines = [
        *sheet["rowProperties"].values(),
        *sheet["columnProperties"].values(),
        trailing_columns,
    ]
    return [*sheet["styles"].values(), *(line.get("style", 0) for line in lines)]


def _is_in_hidden_lines(anchor: JsonObject, layout: SheetLayout) -> bool:
    if "end" not in anchor:
        return False
    rows, columns = (
        range(int(anchor["start"][name]), int(anchor["end"][name]) + (anchor["end"][offset] > 0))
        for name, offset in (("row", "y"), ("column", "x"))
    )
    return all(map(layout.is_row_hidden, rows)) or all(map(layout.is_column_hidden, columns))
