"""Runs IronCalc. Some formulas hang or crash it, so this runs only in a limited subprocess."""

import contextlib
import re
import signal
from dataclasses import dataclass, field
from typing import Any

import ironcalc

from ranzen.ooxml.xlsx.areas import Position, span_size
from ranzen.ooxml.xlsx.calculation.rules import RULES, find_used_lambdas
from ranzen.ooxml.xlsx.schema import CellValue, ErrorValue


@dataclass(frozen=True)
class EngineFormula:
    # None if the engine cannot compute the formula.
    text: str | None
    size: tuple[int, int]
    mode: str | None


@dataclass(frozen=True)
class EngineSheet:
    name: str
    constants: dict[Position, CellValue]
    formulas: dict[Position, EngineFormula]
    stored_values: dict[Position, CellValue]
    hidden_rows: list[int]


@dataclass
class SheetResults:
    # The results of formulas, with the cells that they spill into.
    values: dict[Position, CellValue] = field(default_factory=dict)
    sizes: dict[Position, tuple[int, int]] = field(default_factory=dict)

    def keep_stored_values(self, sheet: EngineSheet, position: Position) -> list[Position]:
        """Use the file's results for the formula at `position`, and return the cells it fills."""
        self.sizes[position] = sheet.formulas[position].size
        area = span_size(position, self.sizes[position])
        positions = [entry for entry in area.list_positions() if entry not in sheet.constants]
        for entry in positions:
            if entry in sheet.stored_values:
                self.values[entry] = sheet.stored_values[entry]
        return positions


def evaluate_sheets(
    sheets: list[EngineSheet], names: dict[str, str], cpu_limit_seconds: float
) -> list[SheetResults]:
    # The signal ends the process. Unlike a timeout, it does not depend on the machine's load.
    signal.setitimer(signal.ITIMER_PROF, cpu_limit_seconds)
    model = _create_model(sheets, names)
    results = [SheetResults() for _ in sheets]
    for index, sheet in enumerate(sheets):
        _load_sheet(model, index, sheet, results[index])
    model.evaluate()
    failures = [
        (index, position)
        for index, sheet in enumerate(sheets)
        for position in sheet.formulas.keys() & sheet.stored_values.keys()
        if _has_failed(model, index, position, sheet.formulas[position])
    ]
    for index, position in failures:
        _load_stored_values(model, index, sheets[index], position, results[index])
    if failures:
        model.evaluate()
    for index, sheet in enumerate(sheets):
        for position in sheet.formulas.keys() - results[index].sizes.keys():
            _read_results(model, index, position, results[index])
    return results


def _create_model(sheets: list[EngineSheet], names: dict[str, str]) -> ironcalc.UserModel:
    # IronCalc drops parentheses when a new sheet or name makes it parse the cells again.
    model = ironcalc.create_user_model("workbook", "en", RULES["timeZone"], "en")
    model.pause_evaluation()
    for index, sheet in enumerate(sheets):
        if index > 0:
            model.new_sheet()
        model.rename_sheet(index, sheet.name)
    texts = (formula.text or "" for sheet in sheets for formula in sheet.formulas.values())
    # Each new name parses all earlier ones again, so unused lambdas are left out.
    for name, formula in (names | find_used_lambdas(texts)).items():
        # The engine accepts only ranges and lambdas. The translation inlines the other names.
        with contextlib.suppress(ironcalc.WorkbookError):
            model.new_defined_name(name, None, formula)
    return model


def _load_sheet(
    model: ironcalc.UserModel, index: int, sheet: EngineSheet, results: SheetResults
) -> None:
    for row in sheet.hidden_rows:
        model.set_rows_hidden(index, row, row, True)
    for position, value in sheet.constants.items():
        _set_input(model, index, position, _format_input(value))
    for position, formula in sheet.formulas.items():
        if formula.text is None:
            _load_stored_values(model, index, sheet, position, results)
        elif formula.mode == "array":
            height, width = formula.size
            with contextlib.suppress(ironcalc.WorkbookError):
                model.set_user_array_formula(index, *position, width, height, f"={formula.text}")
        else:
            _set_input(model, index, position, f"={formula.text}")


def _load_stored_values(
    model: ironcalc.UserModel,
    index: int,
    sheet: EngineSheet,
    position: Position,
    results: SheetResults,
) -> None:
    for entry in results.keep_stored_values(sheet, position):
        value = results.values.get(entry, ErrorValue(error="#NAME?"))
        _set_input(model, index, entry, _format_input(value))


def _set_input(model: ironcalc.UserModel, index: int, position: Position, text: str) -> None:
    # The engine refuses a cell inside a fixed array, whose result then takes precedence.
    with contextlib.suppress(ironcalc.WorkbookError):
        model.set_user_input(index, *position, text)


def _format_input(value: CellValue) -> str:
    if isinstance(value, ErrorValue):
        return value.error if value.error.startswith("#") else "#VALUE!"
    return f"'{value}" if isinstance(value, str) else repr(value)


def _has_failed(
    model: ironcalc.UserModel, index: int, position: Position, formula: EngineFormula
) -> bool:
    value = model.get_cell_value(index, *position)
    # The engine's INDIRECT resolves no names, and its functions return one cell as a value.
    pattern = RULES["unsupportedErrorSources"].get(value)
    if pattern and re.search(pattern, formula.text or ""):
        return True
    spills = value == "#SPILL!" or _get_result_size(model, index, position) != (1, 1)
    # A formula from before dynamic arrays never spills in Excel.
    return value in RULES["unsupportedErrors"] or (spills and formula.mode is None)


def _get_result_size(model: ironcalc.UserModel, index: int, position: Position) -> tuple[int, int]:
    structure = model.get_cell_array_structure(index, *position)
    anchors: dict[str, Any] = structure if isinstance(structure, dict) else {}
    width, height = anchors.get("DynamicAnchor") or anchors.get("ArrayAnchor") or (1, 1)
    return height, width


def _read_results(
    model: ironcalc.UserModel, index: int, position: Position, results: SheetResults
) -> None:
    results.sizes[position] = _get_result_size(model, index, position)
    for entry in span_size(position, results.sizes[position]).list_positions():
        value = model.get_cell_value(index, *entry)
        if model.get_cell_type(index, *entry) == ironcalc.CellType.ErrorValue:
            results.values[entry] = ErrorValue(error=str(value))
        elif isinstance(value, float):
            # The editor reads 15 significant digits, which is also Excel's precision.
            results.values[entry] = float(f"{value:.15g}")
        elif value is not None:
            results.values[entry] = value
