import pytest

from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.rich_text import Node, Text
from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import SavedDocument, create_paragraph, open_document

BOOKMARK_START = '<w:bookmarkStart w:id="1" w:name="Ziel"/>'
BOOKMARK_END = '<w:bookmarkEnd w:id="1"/>'
SECTION = '<w:sectPr><w:pgSz w:orient="landscape"/></w:sectPr>'


@pytest.mark.parametrize(
    "content",
    [
        xml.build_fraction("1", "2"),
        xml.build_text_box("Merke"),
        xml.build_picture("left"),
        xml.build_tracked_deletion("falsch") + xml.build_tracked_insertion("richtig"),
        xml.build_field_start("DATE") + xml.build_run("1. Mai") + xml.FIELD_END,
        xml.build_field_start("FORMTEXT") + xml.build_run("Name") + xml.FIELD_END,
        xml.build_field_start("field without an end"),
        xml.build_control(xml.build_run("Name")),
        BOOKMARK_START + xml.build_run("Ziel") + BOOKMARK_END,
        '<w14:unknown w14:value="1"/>',
    ],
    ids=range(10),
)
def test_typing_beside_content_keeps_its_elements_in_order(content):
    document = open_document(xml.build_paragraph("Text", content))
    document.inlines[0].text = "Neuer Text"
    xpath = "//*[not(self::w:rPr)]"
    assert document.save().query_names(xpath) == SavedDocument(document.content).query_names(xpath)


def test_bookmark_outlives_its_text():
    document = open_document(xml.build_paragraph(BOOKMARK_START, "Ziel", BOOKMARK_END))
    document.inlines.clear()
    assert document.save().query_names("//w:p/*") == ["pPr", "bookmarkStart", "bookmarkEnd"]


def test_deleting_one_end_of_a_bookmark_removes_the_other():
    document = open_document(
        xml.build_paragraph(BOOKMARK_START, "A"), xml.build_paragraph("B", BOOKMARK_END)
    )
    del document.blocks[0]
    assert document.save().query_names("//w:p/*") == ["pPr", "r"]


def test_bookmark_never_ends_before_it_starts():
    document = open_document(
        xml.build_paragraph(BOOKMARK_START, "A"), xml.build_paragraph("B", BOOKMARK_END)
    )
    document.blocks.reverse()
    assert document.save().query_names("//*[@w:id]") == ["bookmarkStart", "bookmarkEnd"]


def test_splitting_the_last_paragraph_of_a_section_adds_no_section():
    document = open_document(xml.build_paragraph("Text", properties=SECTION))
    document.duplicate_block(0)
    document.blocks[1].children = [Text("Ende")]
    assert document.save().query("//w:p[.//w:sectPr]//w:t/text()") == ["Ende"]


def test_section_outlives_its_last_paragraph():
    document = open_document(xml.build_paragraph("A"), xml.build_paragraph("B", properties=SECTION))
    del document.blocks[1]
    assert document.save().query("//w:p[.//w:sectPr]//w:t/text()") == ["A"]


def test_paragraph_inserted_inside_a_content_control_stays_in_it():
    document = open_document(xml.build_control(xml.build_paragraph("A") + xml.build_paragraph("C")))
    document.blocks.insert(1, create_paragraph("B"))
    assert document.save().query("//w:sdt[1]//w:t/text()") == ["A", "B", "C"]


def test_edited_content_control_is_unbound_so_that_word_keeps_the_edit():
    control = xml.build_control(
        xml.build_run("Titel"), '<w:showingPlcHdr/><w:dataBinding w:xpath="/title"/>'
    )
    document = open_document(xml.build_paragraph(control))
    document.inlines[0].text = "Vulkane"
    assert document.save().query_names("//w:sdtPr/*") == ["id"]


@pytest.mark.parametrize(
    "checkbox",
    [
        xml.build_checkbox(),
        xml.build_field_start("FORMCHECKBOX", "<w:ffData><w:checkBox/></w:ffData>") + xml.FIELD_END,
    ],
    ids=["control", "form field"],
)
def test_ticked_checkbox_is_ticked_after_reopening(checkbox):
    document = open_document(xml.build_paragraph(checkbox))
    document.inlines[0].attributes["isChecked"] = True
    assert document.save().reopen().inlines[0].attributes["isChecked"] is True


def test_deleted_footnote_leaves_no_text_in_the_file():
    document = open_document(
        xml.build_paragraph(xml.FOOTNOTE_REFERENCE), footnotes=xml.build_footnote("Alt")
    )
    document.inlines.clear()
    assert document.save().query("//w:t", "footnotes") == []


def test_copied_footnote_reference_gets_a_footnote_of_its_own():
    document = open_document(
        xml.build_paragraph(xml.FOOTNOTE_REFERENCE), footnotes=xml.build_footnote("Text")
    )
    document.duplicate_block(0)
    saved = document.save()
    assert saved.query("//@w:id") == saved.query("//@w:id", "footnotes") == ["1", "2"]


def test_copied_picture_gets_an_id_of_its_own():
    document = open_document(xml.build_paragraph(xml.build_picture()))
    document.duplicate_block(0)
    assert len(set(document.save().query("//wp:docPr/@id"))) == 2


def test_split_paragraph_does_not_repeat_its_id():
    document = open_document(f'<w:p w14:paraId="0A1B2C3D">{xml.build_run("Text")}</w:p>')
    document.duplicate_block(0)
    assert document.save().query("//@w14:paraId") == ["0A1B2C3D"]


def test_deleted_picture_leaves_the_file():
    document = open_document(xml.build_paragraph(xml.build_picture()))
    document.inlines.clear()
    assert not document.save().package.has_part("word/media/image.png")


def test_resized_picture_stays_anchored():
    document = open_document(xml.build_paragraph(xml.build_picture("left")))
    document.inlines[0].attributes |= {"width": 100, "height": 50}
    assert document.save().query("//wp:anchor/wp:extent/@*") == ["1270000", "635000"]


@pytest.mark.parametrize("is_strict", [False, True])
def test_inserted_image_is_there_after_reopening(is_strict):
    image = Resource(xml.build_png("red"), "image/png")
    attributes = {"resourceId": image.id, "width": 30, "height": 15, "label": 'Rot & "flach"'}
    document = open_document(xml.build_paragraph(), is_strict=is_strict)
    document.resources[image.id] = image
    document.inlines.append(Node("image", attributes))
    assert document.save().reopen().inlines[0].attributes.items() >= attributes.items()


def test_pasted_chart_gets_a_part_of_its_own():
    chart = xml.build_drawing('<c:chart r:id="chart"/>', "c")
    document = open_document(xml.build_paragraph(chart), chart="")

    document.duplicate_block(0)

    saved = document.save()
    relationships = saved.package.get_relationships("word/document.xml")
    targets = [relationships[chart_id].target for chart_id in saved.query("//c:chart/@r:id")]
    assert targets == ["word/chart.xml", "word/chart1.xml"]


def test_deleted_smart_art_leaves_no_drawing_in_the_file():
    document = open_document(
        xml.build_paragraph(xml.build_drawing('<a:relIds r:dm="diagramData"/>', "a")),
        diagramData='<a:extLst><a:ext><a:dataModelExt relId="diagramDrawing"/></a:ext></a:extLst>',
        diagramDrawing="<a:t>Lösung</a:t>",
    )

    document.inlines.clear()

    assert [name for name in document.save().package.part_names if "diagram" in name] == []
