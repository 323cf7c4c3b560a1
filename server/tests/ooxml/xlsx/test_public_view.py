import pytest
from openpyxl.drawing.spreadsheet_drawing import AnchorMarker, TwoCellAnchor
from openpyxl.formatting.rule import CellIsRule, FormulaRule
from openpyxl.styles import PatternFill

from ranzen.ooxml.package import build_archive
from tests.ooxml.xlsx.support import (
    EditedWorkbook,
    create_grade_workbook,
    create_package_with_sheet,
    create_workbook,
    read_parts,
    save_workbook,
)


def read_public_cells(workbook):
    return EditedWorkbook(workbook, is_public=True).sheet["cells"].to_py()


def read_public_update(workbook):
    return EditedWorkbook(workbook, is_public=True).document.get_update()


def create_workbook_with_secrets():
    workbook = create_workbook(["=Geheim!A1*2"], ["Lösungszeile"])
    workbook.active.row_dimensions[2].hidden = True
    hidden_sheet = workbook.create_sheet("Geheim")
    hidden_sheet.append([21, "Musterlösung"])
    hidden_sheet.sheet_state = "hidden"
    return workbook


def test_public_import_omits_hidden_sheets_and_rows():
    update = EditedWorkbook(create_workbook_with_secrets(), is_public=True).document.get_update()

    secrets = ("Geheim", "Musterlösung", "Lösungszeile")
    assert [secret for secret in secrets if secret.encode() in update] == []


def test_public_import_shows_results_that_depend_on_a_hidden_sheet():
    edited = EditedWorkbook(create_workbook_with_secrets(), is_public=True)

    assert edited.sheet["cells"].to_py() == {"1,1": 42}


def test_public_import_omits_the_heading_of_a_hidden_table_column():
    workbook = create_grade_workbook()
    workbook.active.column_dimensions["C"].hidden = True

    assert b"Prozent" not in EditedWorkbook(workbook, is_public=True).document.get_update()


@pytest.mark.parametrize(("hidden_row_count", "image_count"), [(1, 1), (2, 0)])
def test_public_import_omits_a_picture_whose_rows_are_all_hidden(hidden_row_count, image_count):
    workbook = create_grade_workbook()
    workbook.active._images[0].anchor = TwoCellAnchor(to=AnchorMarker(col=2, row=2))
    workbook.active.row_dimensions.group(1, hidden_row_count, hidden=True)

    assert len(EditedWorkbook(workbook, is_public=True).imported.resources) == image_count


def test_public_import_omits_notes():
    update = EditedWorkbook(create_grade_workbook(), is_public=True).document.get_update()

    assert b"nachgeschrieben" not in update


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [(";;;", []), (";;", ["Paris"]), ("0;0;0;", [42]), ("0;;;@", [42, "Paris"])],
)
def test_public_import_omits_values_that_their_format_hides(number_format, expected):
    workbook = create_workbook([42, "Paris"])
    for cell in workbook.active[1]:
        cell.number_format = number_format

    assert [value for _, value in sorted(read_public_cells(workbook).items())] == expected


def test_public_import_omits_a_column_of_zero_width():
    content = create_package_with_sheet(
        '<cols><col min="2" max="2" width="0" customWidth="1"/></cols>'
        "<sheetData><row><c><v>1</v></c><c><v>2</v></c></row></sheetData>"
    )

    assert read_public_cells(content) == {"1,1": 1}


def test_public_import_omits_values_that_a_merged_cell_covers():
    row = "<row><c><v>1</v></c><c><v>2</v></c><c><v>3</v></c></row>"
    content = create_package_with_sheet(
        f'<sheetData>{row * 2}</sheetData><mergeCells><mergeCell ref="A1:B2"/></mergeCells>'
    )

    assert read_public_cells(content) == {"1,1": 1, "1,3": 3, "2,3": 3}


@pytest.mark.parametrize(
    "rule", [CellIsRule("equal", ['"Paris"']), FormulaRule(['LOWER(A1)="Paris"'])]
)
def test_public_import_omits_a_rule_that_checks_an_answer(rule):
    workbook = create_workbook(["?"])
    workbook.active.conditional_formatting.add("A1", rule)

    assert b"Paris" not in read_public_update(workbook)


def test_public_import_keeps_a_rule_that_compares_with_a_limit():
    workbook = create_workbook([9])
    workbook.active.conditional_formatting.add("A1", CellIsRule("lessThan", ["10"]))

    settings = EditedWorkbook(workbook, is_public=True).sheet["settings"]

    assert [rule["formulas"] for rule in settings["conditionalFormats"]] == [["10"]]


def test_public_import_omits_the_formats_of_hidden_cells():
    workbook = create_workbook_with_secrets()
    workbook["Geheim"]["A1"].number_format = '0 "Joule"'
    workbook.active["A2"].fill = PatternFill("solid", fgColor="00AB12")

    update = read_public_update(workbook)

    assert [secret for secret in (b"Joule", b"00AB12") if secret in update] == []


def test_public_import_omits_the_text_of_a_hidden_shape_in_a_group():
    shapes = "".join(
        f'<sp><nvSpPr><cNvPr hidden="{is_hidden}"/></nvSpPr>'
        f"<txBody><p><t>{text}</t></p></txBody></sp>"
        for is_hidden, text in ((0, "Frage"), (1, "Antwort"))
    )
    drawing = f"<wsDr><absoluteAnchor><grpSp>{shapes}</grpSp></absoluteAnchor></wsDr>"
    parts = read_parts(save_workbook(create_grade_workbook()))
    content = build_archive(parts | {"xl/drawings/drawing1.xml": drawing.encode()})

    assert EditedWorkbook(content, is_public=True).sheet["drawings"]["d0"]["text"] == "Frage"
