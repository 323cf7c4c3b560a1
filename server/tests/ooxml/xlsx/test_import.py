import contextlib

import pytest
from openpyxl.styles import Color, PatternFill

from ranzen.ooxml import xlsx
from ranzen.ooxml.errors import UnsupportedPackageError
from tests.ooxml.mutation import generate_mutations
from tests.ooxml.xlsx.support import (
    EditedWorkbook,
    create_climate_workbook,
    create_grade_workbook,
    create_package_with_sheet,
    create_workbook,
    save_workbook,
)


def import_rows(rows_xml):
    return EditedWorkbook(create_package_with_sheet(f"<sheetData>{rows_xml}</sheetData>"))


@pytest.mark.parametrize(("language", "name"), [("de", "Tabelle1"), ("en", "Sheet1")])
def test_new_workbook_has_one_sheet_named_in_its_language(language, name):
    assert EditedWorkbook(xlsx.create_package(language)).load_saved().sheetnames == [name]


def test_cells_keep_their_types():
    sheet = EditedWorkbook(create_workbook(["007", 1.5, True, "#N/A"])).sheet

    assert sheet["cells"].to_py() == {
        "1,1": "007",
        "1,2": 1.5,
        "1,3": True,
        "1,4": {"error": "#N/A"},
    }


def test_rows_and_cells_without_references_count_up():
    edited = import_rows("<row/><row><c><v>1</v></c><c><v>2</v></c></row>")

    assert edited.sheet["cells"].to_py() == {"2,1": 1, "2,2": 2}


def test_iso_date_becomes_a_serial_number():
    edited = import_rows('<row><c t="d"><v>2027-05-14T12:00:00</v></c></row>')

    assert edited.sheet["cells"]["1,1"] == 46521.5


def test_shared_formula_is_adjusted_for_each_cell():
    edited = import_rows(
        '<row r="1"><c r="B1"><f t="shared" si="0" ref="B1:B2">A1+$A$1</f></c></row>'
        '<row r="2"><c r="B2"><f t="shared" si="0"/></c></row>'
    )

    assert edited.load_saved().active["B2"].value == "=A2+$A$1"


def test_theme_color_is_resolved_with_its_tint():
    workbook = create_workbook(["x"])
    workbook.active["A1"].fill = PatternFill("solid", fgColor=Color(theme=0, tint=-0.5))

    styles = EditedWorkbook(workbook).document["workbook"]["settings"]["styles"]

    assert styles[1]["fill"] == "#808080"


def test_chart_and_image_become_drawings():
    edited = EditedWorkbook(create_grade_workbook())

    drawings = edited.sheet["drawings"]
    assert drawings["d0"]["chart"]["type"] == "bar"
    assert [drawings["d1"]["resourceId"]] == [entry.id for entry in edited.imported.resources]


def test_combined_chart_keeps_its_secondary_axis():
    chart = EditedWorkbook(create_climate_workbook()).sheet["drawings"]["d0"]["chart"]

    assert ["isSecondary" in series for series in chart["series"]] == [False, True]
    assert (chart["secondaryTitle"], chart["secondaryScale"]) == ("mm", {"maximum": 120})


def test_series_keeps_its_labels_and_point_colors():
    bars = EditedWorkbook(create_climate_workbook()).sheet["drawings"]["d0"]["chart"]["series"][1]

    assert (bars["hasLabels"], bars["pointColors"]) == (True, {"2": "#000080"})


def test_more_than_200_000_filled_cells_are_refused():
    row = "<row>" + "<c><v>1</v></c>" * 1000 + "</row>"

    with pytest.raises(UnsupportedPackageError) as error:
        import_rows(row * 200 + "<row><c><v>1</v></c></row>")

    assert error.value.reason == "too_many_cells"


def test_mutated_files_are_imported_or_refused():
    imported_count = 0
    for content in generate_mutations(save_workbook(create_grade_workbook()), seed=8, count=500):
        with contextlib.suppress(UnsupportedPackageError):
            xlsx.import_package(content)
            imported_count += 1

    assert 0 < imported_count < 500
