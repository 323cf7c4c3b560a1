"""Calculates a workbook in a subprocess, and works around formulas that hang or crash it."""

import re
from bisect import bisect_left
from collections.abc import Collection, Iterable, Mapping
from dataclasses import replace

from ranzen.ooxml.xlsx.areas import Position
from ranzen.ooxml.xlsx.calculation.engine import (
    EngineFormula,
    EngineSheet,
    SheetResults,
    evaluate_sheets,
)
from ranzen.ooxml.xlsx.calculation.rules import RULES
from ranzen.ooxml.xlsx.calculation.syntax import ALL_COLUMNS, UnsupportedFormulaError
from ranzen.ooxml.xlsx.calculation.translation import FormulaTranslator
from ranzen.ooxml.xlsx.schema import CellContent, CellValue, Formula, RichText
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState
from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits

BASE_CPU_SECONDS = 3
CPU_SECONDS_PER_CELL = 0.0002
TIMEOUT_SECONDS = 60
MEMORY_LIMIT_BYTES = 1_000_000_000
MAX_EXCLUDED_PATTERNS = 2
MAX_CONVERSION_PASSES = 2
CELL_REFERENCE = re.compile(r"\$?[A-Z]{1,3}\$?[0-9]+")
NUMERIC_TEXT = re.compile(RULES["numericText"])


def calculate_workbook(workbook: WorkbookState) -> dict[str, SheetResults]:
    """Return the results by sheet id. A formula that cannot be computed keeps its stored value."""
    sheets = workbook.sheets.values()
    columns = _find_numeric_text_columns(
        cells for sheet in sheets for cells in (sheet.cells, sheet.stored_values)
    )
    for _ in range(MAX_CONVERSION_PASSES):
        results = _calculate_sheets(workbook, columns)
        result_columns = _find_numeric_text_columns(entry.values for entry in results.values())
        if result_columns <= columns:
            return results
        columns |= result_columns
    return _calculate_sheets(workbook, ALL_COLUMNS)


def _find_numeric_text_columns(sheets: Iterable[Mapping[Position, CellContent]]) -> set[int]:
    return {
        column
        for cells in sheets
        for (_, column), content in cells.items()
        if isinstance(content, str | RichText)
        and NUMERIC_TEXT.match(content if isinstance(content, str) else content.text)
    }


def _calculate_sheets(
    workbook: WorkbookState, numeric_text_columns: Collection[int]
) -> dict[str, SheetResults]:
    sheets = [
        _build_engine_sheet(workbook, sheet, numeric_text_columns)
        for sheet in workbook.sheets.values()
    ]
    names = {
        entry.name: workbook.render_formula(entry.formula, None)
        for entry in workbook.settings.names
        if entry.sheet_id is None and entry.name.upper() not in RULES["lambdas"]
    }
    return dict(zip(workbook.sheets, _evaluate_safe_formulas(sheets, names), strict=True))


def _evaluate_safe_formulas(sheets: list[EngineSheet], names: dict[str, str]) -> list[SheetResults]:
    # Copies of one formula share a pattern, so one search finds a whole filled column.
    formulas = (formula for sheet in sheets for formula in sheet.formulas.values())
    # Typed formulas come last: they are the likeliest cause, and probes without it are quick.
    ordered_formulas = sorted(formulas, key=lambda formula: formula.mode == "dynamic")
    patterns = list(dict.fromkeys(filter(None, map(_get_pattern, ordered_formulas))))

    def is_failing(last_index: int) -> bool:
        return _evaluate_patterns(sheets, names, set(patterns[: last_index + 1])) is None

    for attempt in range(MAX_EXCLUDED_PATTERNS + 1):
        if patterns and (results := _evaluate_patterns(sheets, names, set(patterns))):
            return results
        if patterns and attempt < MAX_EXCLUDED_PATTERNS:
            del patterns[bisect_left(range(len(patterns) - 1), True, key=is_failing)]
    return [_read_stored_results(sheet) for sheet in sheets]


def _get_pattern(formula: EngineFormula) -> str:
    return CELL_REFERENCE.sub("A1", formula.text or "")


def _evaluate_patterns(
    sheets: list[EngineSheet], names: dict[str, str], patterns: set[str]
) -> list[SheetResults] | None:
    def restrict_formulas(sheet: EngineSheet) -> dict[Position, EngineFormula]:
        return {
            position: formula if _get_pattern(formula) in patterns else replace(formula, text=None)
            for position, formula in sheet.formulas.items()
        }

    cell_count = sum(len(sheet.constants) + len(sheet.formulas) for sheet in sheets)
    try:
        return run_with_limits(
            evaluate_sheets,
            [replace(sheet, formulas=restrict_formulas(sheet)) for sheet in sheets],
            names,
            BASE_CPU_SECONDS + CPU_SECONDS_PER_CELL * cell_count,
            timeout_seconds=TIMEOUT_SECONDS,
            memory_limit_bytes=MEMORY_LIMIT_BYTES,
        )
    except SubprocessLimitError:
        return None


def _read_stored_results(sheet: EngineSheet) -> SheetResults:
    results = SheetResults()
    for position in sheet.formulas:
        results.keep_stored_values(sheet, position)
    return results


def _build_engine_sheet(
    workbook: WorkbookState, sheet: SheetState, numeric_text_columns: Collection[int]
) -> EngineSheet:
    constants: dict[Position, CellValue] = {}
    formulas: dict[Position, EngineFormula] = {}
    for position, content in sheet.cells.items():
        if isinstance(content, Formula):
            translator = FormulaTranslator(
                workbook, sheet, position[0], content, numeric_text_columns
            )
            try:
                text = translator.translate()
            except UnsupportedFormulaError:
                text = None
            is_oversized = content.size[0] * content.size[1] > RULES["maxResultCells"]
            size = (1, 1) if is_oversized else content.size
            formulas[position] = EngineFormula(text, size, content.mode)
        else:
            constants[position] = content.text if isinstance(content, RichText) else content
    hidden_ids = (row_id for row_id, row in sheet.row_properties.items() if row.is_hidden)
    hidden_rows = [row for row_id in hidden_ids if (row := sheet.rows.find_index(row_id))]
    return EngineSheet(sheet.name, constants, formulas, sheet.stored_values, hidden_rows)
