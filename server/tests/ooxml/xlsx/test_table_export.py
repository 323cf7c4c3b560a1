import pytest
from openpyxl.worksheet.table import Table, TableColumn

from tests.ooxml.xlsx.support import EditedWorkbook, create_formula, create_workbook


@pytest.fixture
def edited():
    workbook = create_workbook(["Name", "Punkte"], ["Anna", 18], ["Summe", "=SUBTOTAL(109,B2:B2)"])
    columns = [
        TableColumn(id=1, name="Name", totalsRowLabel="Summe"),
        TableColumn(id=2, name="Punkte", totalsRowFunction="sum"),
    ]
    table = Table(displayName="Liste", ref="A1:B3", totalsRowCount=1, tableColumns=columns)
    workbook.active.add_table(table)
    return EditedWorkbook(workbook)


def read_totals(edited):
    columns = edited.load_saved().active.tables["Liste"].tableColumns
    return [(column.totalsRowLabel, column.totalsRowFunction) for column in columns]


@pytest.mark.parametrize(("content", "name"), [(create_formula("1+1"), "=1+1"), (True, "TRUE")])
def test_header_cell_is_saved_as_the_text_that_names_its_column(edited, content, name):
    edited.sheet["cells"]["1,2"] = content

    sheet = edited.load_saved(data_only=True).active
    assert (sheet["B1"].value, sheet.tables["Liste"].column_names[1]) == (name, name)


def test_unedited_totals_row_keeps_its_label_and_function(edited):
    assert read_totals(edited) == [("Summe", None), (None, "sum")]


def test_table_follows_its_edited_totals_row(edited):
    edited.sheet["cells"]["3,1"] = "Gesamt"
    del edited.sheet["cells"]["3,2"]

    assert read_totals(edited) == [("Gesamt", None), (None, None)]
