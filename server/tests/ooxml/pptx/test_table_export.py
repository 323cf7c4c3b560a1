from pptx.dml.color import RGBColor

from ranzen.ooxml.package import Package
from ranzen.ooxml.pptx import create_package
from ranzen.ooxml.pptx.shared_types import SharedMap, write_map
from tests.ooxml.pptx.support import BOUNDS, EditedFile, create_presentation, create_text


def import_table(*, merges_first_row=False):
    presentation = create_presentation()
    table = presentation.slides[0].shapes.add_table(2, 2, *BOUNDS).table
    if merges_first_row:
        table.cell(0, 0).merge(table.cell(0, 1))
    for cell, text in zip(table.iter_cells(), "abcd", strict=True):
        cell.text = text
    edited = EditedFile(presentation)
    return edited, edited.get_shape(2)


def export_cell_texts(edited):
    return [[cell.text for cell in row.cells] for row in edited.export_shapes()[-1].table.rows]


def delete_column(table, column_id):
    del table["columns"][column_id]
    for row_id in table["rows"]:
        del table["cells"][f"{row_id}:{column_id}"]


def append_row(table, first_cell_text):
    write_map(table["rows"], {"new": SharedMap(position=2, size=50)})
    write_map(table["cells"], {"new:0": SharedMap(text=create_text(first_cell_text))})


def add_table(edited):
    edited.add_shape(
        "table",
        rows=SharedMap(row=SharedMap(size=50)),
        columns=SharedMap(column=SharedMap(size=200)),
        cells=SharedMap({"row:column": SharedMap(text=create_text("Vesuv"))}),
    )


def test_cell_text_is_saved():
    edited, table = import_table()

    table["cells"]["1:0"]["text"].children[0].children[0].insert(1, "!")

    assert export_cell_texts(edited) == [["a", "b"], ["c!", "d"]]


def test_inserted_row_is_saved_even_with_a_missing_cell():
    edited, table = import_table()

    write_map(table["rows"], {"new": SharedMap(position=0.5, size=40)})
    write_map(table["cells"], {"new:1": SharedMap(text=create_text("x"))})

    assert export_cell_texts(edited) == [["a", "b"], ["", "x"], ["c", "d"]]


def test_deleted_column_is_removed():
    edited, table = import_table()

    delete_column(table, "0")

    assert export_cell_texts(edited) == [["b"], ["d"]]


def test_deleted_column_is_restored_for_text_in_a_concurrently_inserted_row():
    edited, table = import_table()

    delete_column(table, "0")
    append_row(table, "Lava")

    assert export_cell_texts(edited) == [["", "b"], ["", "d"], ["Lava", ""]]


def test_deleted_column_is_not_restored_for_an_empty_cell():
    edited, table = import_table()

    delete_column(table, "0")
    append_row(table, "")

    assert export_cell_texts(edited) == [["b"], ["d"], [""]]


def test_frame_follows_the_column_widths():
    edited, table = import_table()

    table["columns"]["0"]["size"] = 50

    assert edited.export_shapes()[-1].width == 1905000


def test_merged_cell_stays_merged():
    edited, table = import_table(merges_first_row=True)

    del table["rows"]["1"]

    assert edited.export_shapes()[-1].table.cell(0, 0).span_width == 2


def test_merge_is_shortened_to_the_remaining_columns():
    edited, table = import_table(merges_first_row=True)

    delete_column(table, "1")

    assert not edited.export_shapes()[-1].table.cell(0, 0).is_merge_origin


def test_cell_fill_is_saved():
    edited, table = import_table()

    table["cells"]["0:1"]["fill"] = "#FF0000"

    assert edited.export_shapes()[-1].table.cell(0, 1).fill.fore_color.rgb == RGBColor(255, 0, 0)


def test_table_without_rows_is_removed():
    edited, table = import_table()

    table["rows"].clear()
    table["cells"].clear()

    assert not any(shape.has_table for shape in edited.export_shapes())


def test_new_table_is_saved():
    edited = EditedFile(create_package("de"))

    add_table(edited)

    assert export_cell_texts(edited) == [["Vesuv"]]


def test_style_of_a_new_table_is_defined_in_the_file():
    edited = EditedFile(create_package("de"))

    add_table(edited)

    assert b"Medium Style 2" in Package(edited.export_content()).read_part("ppt/tableStyles.xml")


def test_unedited_cell_without_a_text_body_gains_none():
    presentation = create_presentation()
    table = presentation.slides[0].shapes.add_table(1, 1, *BOUNDS)
    [body] = table.element.xpath(".//a:txBody")
    body.getparent().remove(body)

    assert EditedFile(presentation).export_shapes()[-1].element.xpath(".//a:txBody") == []
