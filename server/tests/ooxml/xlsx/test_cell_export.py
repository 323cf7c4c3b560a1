import math

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont
from pycrdt import Map

from ranzen.ooxml.xlsx.importer import SHEET_MAP_NAMES
from tests.ooxml.xlsx.support import EditedWorkbook, create_grade_workbook, create_workbook


@pytest.fixture
def edited():
    return EditedWorkbook(create_workbook(["Geheimnis", 2]))


@pytest.mark.parametrize("value", [1.5, True, "007", " Größe 😀 ", "<b>&", "a\nb"])
def test_typed_value_is_saved(edited, value):
    edited.sheet["cells"]["3,2"] = value

    assert edited.load_saved().active["B3"].value == value


def test_text_that_looks_like_a_formula_stays_text(edited):
    edited.sheet["cells"]["1,1"] = "=1+1"

    assert edited.load_saved().active["A1"].data_type == "s"


def test_control_characters_survive_a_save(edited):
    edited.sheet["cells"]["1,1"] = "a\x07_x0041_"

    assert EditedWorkbook(edited.export()).sheet["cells"]["1,1"] == "a\x07_x0041_"


def test_deleted_text_leaves_the_file(edited):
    del edited.sheet["cells"]["1,1"]

    assert "Geheimnis" not in edited.read_saved_text()


def test_unedited_rich_text_keeps_its_runs():
    text = CellRichText("m", TextBlock(InlineFont(vertAlign="superscript"), "2"))
    edited = EditedWorkbook(create_workbook([text]))
    edited.sheet["rowPresence"]["0.5"] = True

    assert edited.load_saved(rich_text=True).active["A2"].value == text


def test_style_patch_keeps_the_rest_of_the_format():
    edited = EditedWorkbook(create_grade_workbook())
    edited.sheet["styles"]["6,1"] = {"base": edited.sheet["styles"]["6,1"], "isItalic": True}

    font = edited.load_saved().active["A6"].font
    assert (font.b, font.i) == (True, True)


def test_every_kind_of_format_is_saved(edited):
    edited.sheet["styles"]["1,2"] = {
        "base": 0,
        "numberFormat": '0.00 "€"',
        "fontSize": 14,
        "color": "#D32F2F",
        "fill": "#FFF3BF",
        "borderTop": {"style": "medium", "color": "#000000"},
        "horizontal": "center",
        "isWrapped": True,
    }

    cell = edited.load_saved().active["B1"]
    assert cell.number_format == '0.00 "€"'
    assert (cell.font.sz, cell.font.color.rgb) == (14, "FFD32F2F")
    assert cell.fill.fgColor.rgb == "FFFFF3BF"
    assert cell.border.top.style == "medium"
    assert (cell.alignment.horizontal, cell.alignment.wrap_text) == ("center", True)


def test_cell_takes_the_style_of_its_column(edited):
    edited.sheet["columnProperties"]["2"] = {"style": {"base": 0, "isBold": True}}

    assert edited.load_saved().active["B1"].font.b


def test_sizes_are_saved(edited):
    edited.sheet["columnProperties"]["2"] = {"size": 30, "isCustomSize": True}
    edited.sheet["rowProperties"]["4"] = {"size": 40, "isCustomSize": True}

    sheet = edited.load_saved().active
    assert (sheet.column_dimensions["B"].width, sheet.row_dimensions[4].height) == (30, 40)


def test_frozen_lines_are_saved(edited):
    edited.sheet.update({"frozenRow": "2", "frozenColumn": "1"})

    assert edited.load_saved().active.freeze_panes == "B3"


def test_row_inserted_among_frozen_rows_keeps_the_selections():
    edited = EditedWorkbook(create_grade_workbook())
    edited.sheet["rowPresence"]["0.5"] = True

    view = edited.load_saved().active.sheet_view
    assert (view.pane.ySplit, view.selection[0].pane) == (2, "bottomLeft")


def test_overlapping_merges_are_reduced_to_the_first(edited):
    edited.sheet["merges"].update({"3,2,4,3": True, "2,1,3,2": True})

    assert str(edited.load_saved().active.merged_cells) == "A2:B3"


@pytest.mark.parametrize(
    "value",
    [None, math.inf, -1, "\x00", [1], {"formula": 5}, {"base": 1e99, "fill": "x"}, {"anchor": {}}],
)
def test_malformed_values_do_not_prevent_a_save(edited, value):
    for name in SHEET_MAP_NAMES:
        edited.sheet[name].update(dict.fromkeys(["5,5", "7", "", "x,y", "9" * 50], value))
    edited.sheet.update({"frozenRow": value, "position": value, "name": value, "settings": value})
    edited.sheets.update({"plain": value, "nested": Map({"cells": value, "position": 9})})

    assert "Geheimnis" in [sheet["A1"].value for sheet in edited.load_saved()]
