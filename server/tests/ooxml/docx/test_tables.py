from ranzen.ooxml import docx
from ranzen.ooxml.rich_text import Node
from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import OpenDocument, create_paragraph, open_document

MERGED_TABLE = xml.build_table(
    xml.build_row(xml.build_cell("A", '<w:vMerge w:val="restart"/>'), "B"),
    xml.build_row(xml.build_cell("", "<w:vMerge/>"), "C"),
)
RAGGED_TABLE = xml.build_table(
    xml.build_row("A", "B"),
    xml.build_row("C", properties='<w:gridBefore w:val="1"/>'),
    xml.build_row("D"),
)


def create_cell(text, **attributes):
    return Node("tableCell", attributes, [create_paragraph(text)])


def get_rows(document):
    return document.blocks[0].children


def list_cell_values(document, name):
    return [[cell.attributes.get(name) for cell in row.children] for row in get_rows(document)]


def test_vertically_merged_cells_become_one_cell():
    assert list_cell_values(open_document(MERGED_TABLE), "rowspan") == [[2, 1], [1]]


def test_ragged_rows_are_filled():
    fillers = list_cell_values(open_document(RAGGED_TABLE), "isFiller")
    assert fillers == [[None, None], [True, None], [None, True]]


def test_empty_fillers_are_not_saved():
    document = open_document(RAGGED_TABLE)
    get_rows(document)[0].children[0].children = [create_paragraph("neu")]
    saved = document.save()
    assert saved.query("count(//w:tc)") == 4
    assert saved.query("//w:gridBefore/@w:val") == ["1"]


def test_text_typed_into_a_filler_is_saved():
    document = open_document(RAGGED_TABLE)
    get_rows(document)[1].children[0].children = [create_paragraph("neu")]
    assert document.save().query("//w:tr[2][not(.//w:gridBefore)]//w:t/text()") == ["neu", "C"]


def test_row_inserted_into_a_merged_cell_extends_it():
    document = open_document(MERGED_TABLE)
    get_rows(document)[0].children[0].attributes["rowspan"] = 3
    get_rows(document).insert(1, Node("tableRow", {}, [create_cell("neu")]))
    assert list_cell_values(document.save().reopen(), "rowspan") == [[3, 1], [1], [1]]


def test_split_cell_is_no_longer_merged():
    document = open_document(MERGED_TABLE)
    get_rows(document)[0].children[0].attributes["rowspan"] = 1
    get_rows(document)[1].children.insert(0, create_cell("neu"))
    assert document.save().query("//w:vMerge") == []


def test_table_keeps_its_width_when_a_column_is_added():
    document = open_document(xml.build_table(xml.build_row("A", "B"), widths=(3000, 6000)))
    get_rows(document)[0].children.append(create_cell("C"))
    assert document.save().query("//w:gridCol/@w:w") == ["2000", "4000", "3000"]


def test_new_cell_takes_the_shading_of_its_neighbour():
    document = open_document(
        xml.build_table(xml.build_row(xml.build_cell("A", '<w:shd w:fill="FFEE00"/>'), "B"))
    )
    cells = get_rows(document)[0].children
    cells.append(create_cell("C", formatSource=cells[0].attributes["source"]))
    assert document.save().query("//w:tc[.//w:shd]//w:t/text()") == ["A", "C"]


def test_edit_in_a_nested_table_is_saved():
    nested_table = xml.build_table(xml.build_row("innen", ""))
    document = open_document(
        xml.build_table(xml.build_row(xml.build_cell(nested_table + xml.build_paragraph()), "B"))
    )
    nested_row = get_rows(document)[0].children[0].children[0].children[0]
    nested_row.children[1].children = [create_paragraph("neu")]
    assert document.save().query("//w:tbl//w:tbl//w:t/text()") == ["innen", "neu"]


def test_cell_always_ends_with_a_paragraph():
    nested_table = xml.build_table(xml.build_row("innen", ""))
    document = open_document(
        xml.build_table(xml.build_row(xml.build_cell(nested_table + xml.build_paragraph()), "B"))
    )
    get_rows(document)[0].children[0].children.pop()
    assert document.save().query_names("//w:tc[w:tbl]/*[last()]") == ["p"]


def test_new_table_spans_the_text_width():
    document = OpenDocument(docx.create_package("de"))
    row = Node("tableRow", {}, [create_cell("A"), create_cell("B")])
    document.blocks.insert(0, Node("table", {}, [row]))
    assert document.save().query("//w:gridCol/@w:w") == ["4536", "4536"]
