import pytest
from openpyxl.chart import BarChart, LineChart, PieChart, ScatterChart
from pycrdt import Map

from tests.ooxml.xlsx.support import (
    EditedWorkbook,
    create_grade_workbook,
    create_workbook,
    read_parts,
)

ANCHOR = {
    "start": {"row": "5", "column": "2", "x": 0, "y": 0},
    "end": {"row": "15", "column": "6", "x": 0, "y": 0},
}


@pytest.fixture
def edited():
    return EditedWorkbook(create_grade_workbook())


def test_added_sheet_is_saved_at_its_position(edited):
    edited.sheets["n1"] = Map({"name": "Neu", "position": 0.5, "cells": Map({"1,1": "x"})})

    workbook = edited.load_saved()
    assert (workbook.sheetnames, workbook["Neu"]["A1"].value) == (
        ["Noten", "Neu", "Übersicht"],
        "x",
    )


def test_renamed_sheet_is_quoted_in_references(edited):
    edited.sheet["name"] = "7b's Noten"

    assert edited.load_saved()["Übersicht"]["B1"].value == "='7b''s Noten'!B6"


def test_reordered_sheet_keeps_its_print_area(edited):
    edited.sheet["position"] = 5

    assert [sheet.print_area for sheet in edited.load_saved()] == ["", "'Noten'!$A$1:$C$7"]


def test_equal_sheet_names_get_a_number(edited):
    edited.sheets["s1"]["name"] = "noten"

    assert edited.load_saved().sheetnames == ["Noten", "noten (2)"]


def test_deleted_sheet_leaves_nothing_in_the_file(edited):
    del edited.sheets["s0"]

    text = edited.read_saved_text()
    assert [word for word in ("Noten", "Anna", "nachgeschrieben", "Liste") if word in text] == []


def test_workbook_without_sheets_is_saved_with_an_empty_one(edited):
    edited.sheets.clear()

    assert edited.load_saved().sheetnames == ["Tabelle1"]


def test_hidden_sheet_and_protection_stay():
    workbook = create_grade_workbook()
    workbook["Übersicht"].sheet_state = "veryHidden"
    workbook["Noten"].protection.sheet = True

    saved = EditedWorkbook(workbook).load_saved()

    assert (saved["Übersicht"].sheet_state, saved["Noten"].protection.sheet) == ("veryHidden", True)


@pytest.mark.parametrize(
    ("chart_type", "chart_class"),
    [("bar", BarChart), ("line", LineChart), ("scatter", ScatterChart), ("pie", PieChart)],
)
@pytest.mark.parametrize("titles", [{}, {"title": "Weg & Zeit", "valueTitle": "m"}])
def test_new_chart_is_saved_as_a_native_chart(chart_type, chart_class, titles):
    edited = EditedWorkbook(create_workbook([1, 4], [2, 5]))
    series = {"categories": "\x01s0!$1,$1,$2,$1\x01", "values": "\x01s0!$1,$2,$2,$2\x01"}
    chart = {"type": chart_type, "series": [series], **titles}
    edited.sheet["drawings"]["n1"] = {"kind": "chart", "anchor": ANCHOR, "chart": chart}

    [saved_chart] = edited.load_saved().active._charts

    values = saved_chart.series[0].val or saved_chart.series[0].yVal
    assert (type(saved_chart), values.numRef.f) == (chart_class, "Noten!$B$1:$B$2")


def test_chart_cache_follows_the_cells(edited):
    edited.sheet["cells"]["3,2"] = 11

    points = edited.load_saved().active._charts[0].series[0].val.numRef.numCache.pt
    assert [float(point.v) for point in points] == [18, 11, 15]


def test_moved_chart_gets_its_new_anchor(edited):
    edited.sheet["drawings"]["d0"] |= {"anchor": ANCHOR}

    anchor = edited.load_saved().active._charts[0].anchor
    assert (anchor._from.row, anchor.to.col) == (4, 5)


def test_deleted_image_leaves_the_file(edited):
    del edited.sheet["drawings"]["d1"]

    assert [name for name in read_parts(edited.export()) if "media" in name] == []
