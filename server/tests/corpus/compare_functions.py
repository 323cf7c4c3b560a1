"""Fails if the calculation gives a value that differs from LibreOffice's."""

import itertools
import json
import math
import random
import re
import tempfile
from pathlib import Path

from openpyxl.worksheet.formula import ArrayFormula

from ranzen.ooxml.xlsx.calculation import rules
from ranzen.ooxml.xlsx.calculation.supervisor import calculate_workbook
from ranzen.ooxml.xlsx.schema import ErrorValue
from ranzen.ooxml.xlsx.state import WorkbookState
from tests.corpus.function_cases import ARGUMENTS, FORMULAS, KNOWN_DIFFERENCES, ROWS, SIGNATURES
from tests.corpus.package_checks import convert_with_libreoffice
from tests.corpus.xlsx_checks import read_values
from tests.ooxml.xlsx.support import EditedWorkbook, create_formula, create_workbook

CASES_PER_SIGNATURE = 60
FORMULA_COLUMN = 20
SPELLINGS = {
    rules.normalize_function_name(spelling): spelling
    for spelling in json.loads(Path(rules.__file__).with_name("functions.json").read_bytes())
}


def list_calls():
    generator = random.Random(8)
    for names, kinds in SIGNATURES:
        choices = [ARGUMENTS.get(kind, kind).split() for kind in kinds.split()]
        combinations = list(itertools.product(*choices))
        for name in names.split():
            count = min(len(combinations), CASES_PER_SIGNATURE)
            yield from (
                f"{name}({','.join(entry)})" for entry in generator.sample(combinations, count)
            )


def add_prefixes(formula):
    return re.sub(r"[A-Z][A-Z0-9.]*(?=\()", lambda match: SPELLINGS[match[0]], formula)


def is_array_formula(formula):
    return formula in FORMULAS or "8*2" in formula or "8>2" in formula


def calculate_with_libreoffice(formulas):
    workbook = create_workbook(*ROWS)
    for row, formula in enumerate(formulas, 1):
        cell = workbook.active.cell(row, FORMULA_COLUMN)
        text = f"={add_prefixes(formula)}"
        cell.value = ArrayFormula(cell.coordinate, text) if is_array_formula(formula) else text
    with tempfile.TemporaryDirectory() as directory:
        workbook.save(path := Path(directory, "input.xlsx"))
        values = read_values(convert_with_libreoffice(path, "xlsx", Path(directory, "output")))
    return [values.get(("Noten", row, FORMULA_COLUMN), "") for row in range(1, len(formulas) + 1)]


def calculate_with_engine(formulas):
    sheet = EditedWorkbook(create_workbook(*ROWS)).sheet.to_py()
    positions = [(row, FORMULA_COLUMN) for row in range(1, len(formulas) + 1)]
    for (row, column), formula in zip(positions, formulas, strict=True):
        sheet["cells"][f"{row},{column}"] = create_formula(add_prefixes(formula), "en")
    values = calculate_workbook(WorkbookState({}, {"s0": sheet}))["s0"].values
    return [values.get(position) for position in positions]


def is_wrong_value(value, expected):
    """An error is no wrong value, and #NAME? means that LibreOffice lacks the function."""
    if value is None or isinstance(value, ErrorValue) or expected == "#NAME?":
        return False
    if isinstance(value, str) or isinstance(expected, str):
        return value != expected
    return not math.isclose(value, expected, rel_tol=1e-7, abs_tol=1e-9)


def find_wrong_values():
    formulas = [
        formula
        for formula in dict.fromkeys([*list_calls(), *FORMULAS])
        if not any(re.search(pattern, formula) for pattern in KNOWN_DIFFERENCES)
    ]
    values = dict(zip(formulas, calculate_with_engine(formulas), strict=True))
    formulas = [formula for formula in formulas if values[formula] is not None]
    assert len(formulas) > len(values) / 2, "the engine calculated too few formulas"
    return {
        formula: (values[formula], expected)
        for formula, expected in zip(formulas, calculate_with_libreoffice(formulas), strict=True)
        if is_wrong_value(values[formula], expected)
    }


if __name__ == "__main__":
    wrong_values = find_wrong_values()
    assert not wrong_values, f"the engine and LibreOffice differ: {wrong_values}"
