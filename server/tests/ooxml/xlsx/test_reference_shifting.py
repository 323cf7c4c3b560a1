import pytest

from ranzen.ooxml.package import Package
from ranzen.ooxml.xlsx.new_package import relate_part
from tests.ooxml.xlsx.support import (
    EditedWorkbook,
    create_grade_workbook,
    create_package_with_sheet,
    create_workbook,
)

SPARKLINE_XML = """
    <sheetData/><extLst><ext uri="{05C60535-1F16-4fd2-B633-F4F36F0B64E0}"
      xmlns:x14="http://schemas.microsoft.com/office/spreadsheetml/2009/9/main"
      xmlns:xm="http://schemas.microsoft.com/office/excel/2006/main">
    <x14:sparklineGroups><x14:sparklineGroup><x14:sparklines><x14:sparkline>
    <xm:f>Noten!A2:C2</xm:f><xm:sqref>D2</xm:sqref>
    </x14:sparkline></x14:sparklines></x14:sparklineGroup></x14:sparklineGroups></ext></extLst>
"""


@pytest.fixture
def edited():
    return EditedWorkbook(create_grade_workbook())


@pytest.fixture(scope="module")
def shifted():
    """The grade list with a new row after row 2 and a new first column."""
    edited = EditedWorkbook(create_grade_workbook())
    edited.sheet["rowPresence"]["2.5"] = True
    edited.sheet["columnPresence"]["0.5"] = True
    edited.sheets["s1"]["rowPresence"]["0.5"] = True
    return edited.load_saved().active


def test_insertion_extends_a_range(shifted):
    assert shifted["C7"].value == "=SUM(C2:C5)"


def test_insertion_shifts_a_reference_from_another_sheet(shifted):
    assert shifted.parent["Übersicht"]["B2"].value == "=Noten!C7"


def test_insertion_shifts_names(shifted):
    assert shifted.parent.defined_names["Maximum"].attr_text == "Übersicht!$A$2"


def test_insertion_shifts_print_settings(shifted):
    assert (shifted.print_area, shifted.row_breaks.brk[0].id) == ("'Noten'!$B$1:$D$8", 5)


def test_insertion_shifts_merges(shifted):
    assert str(shifted.merged_cells) == "B8:D8"


def test_insertion_shifts_column_widths(shifted):
    assert shifted.column_dimensions["B"].width == 14


def test_insertion_shifts_a_table_and_its_filter(shifted):
    table = shifted.tables["Liste"]
    assert (table.ref, table.autoFilter.ref) == ("B1:D5", "B1:D5")


def test_insertion_shifts_conditional_formats(shifted):
    [entry] = shifted.conditional_formatting
    assert (str(entry.sqref), entry.rules[0].formula) == ("C2:C5", ["C2<10"])


def test_insertion_shifts_validations(shifted):
    [validation] = shifted.data_validations.dataValidation
    assert (str(validation.sqref), validation.formula2) == ("C2:C5", "Übersicht!$A$2")


def test_insertion_shifts_notes_and_links(shifted):
    assert shifted["B4"].comment.text == "Hat nachgeschrieben"
    assert shifted["B5"].hyperlink.target == "https://example.org/cem"


def test_insertion_shifts_the_data_of_a_chart(shifted):
    assert shifted._charts[0].series[0].val.numRef.f == "Noten!$C$2:$C$5"


def test_insertion_shifts_anchors(shifted):
    marker = shifted._charts[0].anchor._from
    assert (marker.row, marker.col) == (9, 1)


@pytest.mark.parametrize(
    ("formula", "expected"),
    [
        ("=A2", "=#REF!"),
        ("=SUM(A2:A4)", "=SUM(A2:A3)"),
        ("=SUM(A1:A2)", "=SUM(A1:A1)"),
        ("=SUM($3:$4,B:B)", "=SUM($2:$3,B:B)"),
        ("=SUM((A3,A4))", "=SUM((A2,A3))"),
        ("=SUM(A3:B4 B4:C5)", "=SUM(A2:B3 B3:C4)"),
        ("=SUM(A3:INDEX(A3:A9,2))", "=SUM(A2:INDEX(A2:A8,2))"),
        ('="Größe A3"&A3', '="Größe A3"&A2'),
        ("=LOG10(A3)+[1]Noten!A3", "=LOG10(A2)+[1]Noten!A3"),
    ],
)
def test_deleting_row_2_rewrites_a_formula(formula, expected):
    edited = EditedWorkbook(create_workbook([None, None, None, formula]))
    edited.sheet["rowPresence"]["2"] = False

    assert edited.load_saved().active["D1"].value == expected


def test_conditional_format_survives_the_deletion_of_its_first_row(edited):
    edited.sheet["rowPresence"]["2"] = False

    [entry] = edited.load_saved().active.conditional_formatting
    assert (str(entry.sqref), entry.rules[0].formula) == ("B2:B3", ["B2<10"])


def test_deleted_rows_take_their_text_notes_and_links_along(edited):
    edited.sheet["rowPresence"].update({"3": False, "4": False})

    text = edited.read_saved_text()
    assert [word for word in (">Ben<", "nachgeschrieben", "example.org") if word in text] == []


def test_sorted_row_takes_its_formula_and_note_along(edited):
    edited.sheet["rowSortKeys"].update({"2": "3", "3": "2"})

    sheet = edited.load_saved().active
    assert [cell.value for cell in sheet[2]] == ["Ben", 9, "=B2/Maximum"]
    assert sheet["A2"].comment.text == "Hat nachgeschrieben"


@pytest.mark.parametrize(
    ("owner_part", "kind", "child"),
    [
        ("xl/worksheets/sheet1.xml", "pivotTable", '<location ref="E3:F9"/>'),
        ("xl/workbook.xml", "pivotCacheDefinition", '<worksheetSource ref="E3:F9" sheet="Noten"/>'),
    ],
)
def test_insertion_shifts_pivot_tables(owner_part, kind, child):
    package = Package(create_package_with_sheet("<sheetData/>"))
    package.write_part("xl/pivot.xml", f"<definition>{child}</definition>".encode())
    relate_part(package, owner_part, kind, "xl/pivot.xml")
    edited = EditedWorkbook(package.serialize())
    edited.sheet["rowPresence"]["0.5"] = True

    assert edited.parse_saved("xl/pivot.xml")[0].get("ref") == "E4:F10"


def test_insertion_shifts_sparklines():
    edited = EditedWorkbook(create_package_with_sheet(SPARKLINE_XML))
    edited.sheet["rowPresence"]["0.5"] = True

    assert [child.text for child in edited.parse_saved().find(".//{*}sparkline")] == [
        "Noten!A3:C3",
        "D3",
    ]


def test_deleting_the_last_sparkline_leaves_no_empty_list():
    edited = EditedWorkbook(create_package_with_sheet(SPARKLINE_XML))
    edited.sheet["rowPresence"]["2"] = False

    assert edited.parse_saved().find("{*}extLst") is None


def test_column_inserted_into_a_table_gets_a_header(edited):
    edited.sheet["columnPresence"]["1.5"] = True

    sheet = edited.load_saved().active
    expected_names = ["Name", "Spalte", "Punkte", "Prozent"]
    assert sheet.tables["Liste"].column_names == [cell.value for cell in sheet[1]] == expected_names


def test_edited_table_header_renames_structured_references(edited):
    edited.sheet["cells"]["1,2"] = "BE"

    assert edited.load_saved()["Übersicht"]["C1"].value == "=MAX(Liste[BE])"


def test_deleted_table_column_invalidates_structured_references(edited):
    edited.sheet["columnPresence"]["2"] = False

    assert edited.load_saved()["Übersicht"]["C1"].value == "=MAX(#REF!)"
