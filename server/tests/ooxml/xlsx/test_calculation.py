import json
from pathlib import Path
from xml.sax.saxutils import escape

import pytest

from ranzen.ooxml.xlsx.areas import encode_cell_key
from ranzen.ooxml.xlsx.calculation import supervisor
from ranzen.ooxml.xlsx.schema import ErrorValue
from ranzen.ooxml.xlsx.state import WorkbookState
from tests.ooxml.xlsx.support import (
    EditedWorkbook,
    create_formula,
    create_grade_workbook,
    create_package_with_sheet,
    create_workbook,
)

# The editor's tests run the same cases, so both sides give equal results.
SHARED = json.loads(Path(__file__).with_name("calculation_cases.json").read_bytes())


@pytest.fixture(scope="module")
def shared_results():
    cells = {encode_cell_key(reference): value for reference, value in SHARED["cells"].items()}
    for row, (language, formula, _) in enumerate(SHARED["cases"], 100):
        cells[f"{row},1"] = create_formula(formula, language)
    workbook = WorkbookState({}, {"s0": {"name": "Noten", "cells": cells}})
    values = supervisor.calculate_workbook(workbook)["s0"].values
    return {tuple(case[:2]): values[row, 1] for row, case in enumerate(SHARED["cases"], 100)}


@pytest.mark.parametrize(("language", "formula", "expected"), SHARED["cases"])
def test_formula_gives_the_expected_value(shared_results, language, formula, expected):
    expected_value = ErrorValue(**expected) if isinstance(expected, dict) else expected
    assert shared_results[language, formula] == expected_value


def test_saved_values_follow_an_edit_through_names_tables_and_sheets():
    edited = EditedWorkbook(create_grade_workbook())
    edited.sheet["cells"]["3,2"] = 20

    workbook = edited.load_saved(data_only=True)

    assert workbook["Noten"]["C3"].value == 1
    assert [cell.value for cell in workbook["Übersicht"][1]] == [20, 53, 20]


@pytest.mark.parametrize(
    "formula",
    [
        "IFERROR(WEBSERVICE(C1),0)",
        "[1]Extern!A1",
        "A1+1",
        'INDIRECT("Faktor")',
        "ROW(INDEX(C1:C3,2))",
        "SUM([Punkte])",
        "SUMIF(C1:C3,1,D1:D9)",
        "PRICE(46000,47000,0.03,0.04,100,2)",
        "SUM(C1:INDEX(C1:C3,2))",
        'COUNTIFS(C1:C3,"<>x",D1:D3,1)',
        "NPV(0.1,C1:C3*2)",
        "_xlfn.LET(_xlpm.x,C1:C3*2,NPV(0.1,_xlpm.x))",
        "SUM(ROUND(OFFSET(C1,0,0,3),D1:D3))",
        "SUM(ROUND(C1:C3,D1:D3))",
    ],
)
def test_uncomputable_formula_keeps_its_stored_value(formula):
    cells = f"<c><f>{escape(formula)}</f><v>7</v></c>"
    edited = EditedWorkbook(create_package_with_sheet(f"<sheetData><row>{cells}</row></sheetData>"))
    edited.sheet["cells"]["1,2"] = create_formula("|1,1|*2")

    assert [cell.value for cell in edited.load_saved(data_only=True).active[1]] == [7, 14]


def test_text_from_another_formula_is_read_as_a_german_number():
    edited = EditedWorkbook(create_workbook())
    edited.sheet["cells"]["1,1"] = create_formula('1&","&234')
    edited.sheet["cells"]["1,2"] = create_formula("|1,1|*2")

    assert edited.load_saved(data_only=True).active["B1"].value == 2.468


def test_column_without_a_table_name_belongs_to_the_table_in_its_row():
    workbook = create_grade_workbook()
    workbook["Noten"]["C4"] = "=SUM([Punkte])"

    assert EditedWorkbook(workbook).load_saved(data_only=True)["Noten"]["C4"].value == 42


def test_formulas_that_differ_only_in_their_parentheses_have_their_own_results():
    edited = EditedWorkbook(create_workbook(["=(2^3)^2", "=2^(3^2)", "=(1+2)%", "=1+2%"]))

    assert next(edited.load_saved(data_only=True).active.values) == (64, 512, 0.03, 1.02)


def test_range_of_sheets_includes_those_between_its_ends():
    workbook = create_workbook([1, "=SUM(Noten:Juni!A1)"])
    for name, value in (("Mai", 2), ("Juni", 4), ("Juli", 8)):
        workbook.create_sheet(name).append([value])

    assert EditedWorkbook(workbook).load_saved(data_only=True)["Noten"]["B1"].value == 7


def test_old_formula_intersects_a_range_with_its_row():
    edited = EditedWorkbook(create_workbook([1], [2, "=A1:A3*10"], [3]))

    assert [cell.value for cell in edited.load_saved(data_only=True).active["B"]] == [
        None,
        20,
        None,
    ]


def test_spilling_formula_is_saved_as_a_dynamic_array():
    edited = EditedWorkbook(create_workbook([2], [1]))
    edited.sheet["cells"]["1,2"] = create_formula("_xlfn._xlws.SORT(|1,1,2,1|)")

    reopened = EditedWorkbook(edited.export()).sheet

    assert reopened["cells"]["1,2"]["mode"] == "dynamic"
    assert reopened["storedValues"].to_py() == {"1,2": 1, "2,2": 2}


@pytest.mark.parametrize(
    ("formula", "is_array"),
    [
        ("LARGE(|1,1,2,1|,1)", False),
        ("SUM(LARGE(|1,1,2,1|,|1,1,2,1|))", True),
        ("ROUND(INDEX(|1,1,2,1|,2),0)", False),
        ("SUM(ROUND(OFFSET(|1,1|,0,0,2),0))", True),
    ],
)
def test_range_in_a_scalar_parameter_makes_an_array_formula(formula, is_array):
    edited = EditedWorkbook(create_workbook([2], [1]))
    edited.sheet["cells"]["1,2"] = create_formula(formula)

    assert (edited.parse_saved().find(".//{*}f").get("t") == "array") == is_array


@pytest.mark.parametrize("formula", ["SUM(EXPAND(1,10^6,1000))", "MULTINOMIAL(10^12,10^12)"])
def test_formula_that_exceeds_a_limit_does_not_prevent_other_results(formula):
    edited = EditedWorkbook(create_workbook([2, "=A1*3"]))
    edited.sheet["cells"]["5,1"] = create_formula(formula)

    assert [cell.value for cell in edited.load_saved(data_only=True).active[1]] == [2, 6]
