import pytest

from ranzen.ooxml import docx
from ranzen.ooxml.rich_text import Node, Text
from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import OpenDocument, create_paragraph, open_document
from tests.ooxml.docx.samples import NUMBERING, build_worksheet


def test_unedited_document_is_saved_byte_for_byte():
    document = OpenDocument(build_worksheet())
    assert document.save().content == document.content


def test_edited_run_keeps_properties_that_the_editor_does_not_know():
    document = open_document(xml.build_paragraph(xml.build_run("Hund", '<w:spacing w:val="40"/>')))
    document.inlines[0].text = "Hunde"
    assert document.save().query("//w:r[w:rPr/w:spacing]/w:t/text()") == ["Hunde"]


def test_unchanged_mark_keeps_its_original_property():
    document = open_document(xml.build_paragraph(xml.build_run("Hund", '<w:u w:val="wave"/>')))
    document.inlines[0].marks["bold"] = True
    assert document.save().query("//w:u/@w:val") == ["wave"]


@pytest.mark.parametrize(
    "marks",
    [
        {"bold": True},
        {"bold": False},
        {"italic": True},
        {"underline": True},
        {"strike": True},
        {"verticalAlign": "superscript"},
        {"color": "#D32F2F"},
        {"highlight": "#FFFF00"},
        {"highlight": "#B2F2BB"},
        {"fontSize": 10.5},
        {"fontFamily": "Arial"},
        {"capitalization": "smallCaps"},
        {"link": "https://example.org/?a=1&b=%C3%A4"},
    ],
    ids=str,
)
def test_new_mark_is_there_after_reopening(marks):
    document = OpenDocument(docx.create_package("de"))
    document.inlines.append(Text("Text", marks))
    assert document.save().reopen().inlines[0].marks.items() >= marks.items()


def test_run_properties_are_written_in_schema_order():
    document = open_document(
        xml.build_paragraph(xml.build_run("Text", '<w:i/><w:lang w:val="de-DE"/>'))
    )
    document.inlines[0].marks |= {"underline": True, "color": "#D32F2F", "bold": True}
    assert document.save().query_names("//w:rPr/*") == ["b", "bCs", "i", "color", "u", "lang"]


def test_removing_a_mark_that_a_character_style_supplies_removes_it_from_the_file():
    document = open_document(
        xml.build_paragraph(xml.build_run("Text", '<w:rStyle w:val="Strong"/>')),
        styles=xml.build_style("Strong", "<w:rPr><w:b/><w:i/></w:rPr>", "character"),
    )
    del document.inlines[0].marks["bold"]
    assert document.save().reopen().inlines[0].marks.keys() == {"italic", "runSource"}


def test_markup_and_white_space_stay_text():
    document = open_document(xml.build_paragraph("Text"))
    document.inlines[0].text = "  <w:p> & \t😀 "
    assert document.save().reopen().inlines[0].text == "  <w:p> & \t😀 "


def test_applying_a_missing_built_in_style_adds_its_definition():
    document = open_document(xml.build_paragraph("Titel"))
    document.blocks[0].attributes["styleId"] = "Heading1"
    saved = document.save()
    assert saved.query("//w:pStyle/@w:val") == ["Heading1"]
    assert saved.query("//w:style/@w:styleId", "styles") == ["Normal", "Heading1"]


@pytest.mark.parametrize(("is_strict", "expected"), [(False, "right"), (True, "end")])
def test_alignment_is_written_in_the_vocabulary_of_the_file(is_strict, expected):
    document = open_document(xml.build_paragraph("Text"), is_strict=is_strict)
    document.blocks[0].attributes["textAlign"] = "right"
    assert document.save().query("//*[local-name() = 'jc']/@*") == [expected]


def test_each_new_list_gets_a_definition_of_its_own():
    document = open_document(xml.build_list_item("alt"), numbering=NUMBERING)
    document.blocks += [create_paragraph("neu", listType="number", listId=key) for key in "aab"]
    saved = document.save()
    assert saved.query("//w:numId/@w:val") == ["1", "2", "2", "3"]
    assert saved.query("//w:num/w:abstractNumId/@w:val", "numbering") == ["0", "1", "2"]


def test_indented_item_stays_in_its_list():
    document = open_document(xml.build_list_item("Text"), numbering=NUMBERING)
    document.blocks[0].attributes["listLevel"] = 2
    assert document.save().query("//w:numPr/*/@w:val") == ["2", "1"]


def test_edited_link_text_keeps_its_hyperlink():
    link = f'<w:hyperlink r:id="hyperlink" w:tooltip="Info">{xml.build_run("hier")}</w:hyperlink>'
    document = open_document(xml.build_paragraph(link))
    document.inlines[0].text = "dort"
    assert document.save().query("//w:hyperlink[@w:tooltip]//w:t/text()") == ["dort"]


def test_new_link_encloses_a_tracked_insertion():
    document = open_document(xml.build_paragraph(xml.build_tracked_insertion("hier")))
    document.inlines[0].marks["link"] = xml.LINK_ADDRESS
    assert document.save().query("//w:hyperlink/w:ins//w:t/text()") == ["hier"]


def test_removed_link_leaves_no_address_in_the_file():
    link = f'<w:hyperlink r:id="hyperlink">{xml.build_run("hier")}</w:hyperlink>'
    document = open_document(xml.build_paragraph(link))
    del document.inlines[0].marks["link"]
    assert "hyperlink" not in document.save().package.get_relationships("word/document.xml")


@pytest.mark.parametrize("address", ["javascript:alert(1)", "file:///C:/start.exe"])
def test_new_link_with_another_scheme_is_saved_as_plain_text(address):
    document = open_document(xml.build_paragraph("Text"))
    document.inlines[0].marks["link"] = address
    assert document.save().query("//w:p/w:r/w:t/text()") == ["Text"]


def test_new_page_break_is_saved():
    document = open_document(xml.build_paragraph("Text"))
    document.inlines.append(Node("pageBreak"))
    assert document.save().query("//w:r/w:br/@w:type") == ["page"]


def test_emptied_document_keeps_a_paragraph_and_its_page_setup():
    document = OpenDocument(build_worksheet())
    document.blocks = []
    assert document.save().query_names("w:body/*") == ["p", "sectPr"]
