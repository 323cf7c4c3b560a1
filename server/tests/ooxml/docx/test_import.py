import pytest

from ranzen.ooxml import docx
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import Package
from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import OpenDocument, SavedDocument, open_document
from tests.ooxml.docx.samples import STYLES, build_measurement_table


def get_style(document, style_id):
    return next(style for style in document.definitions["styles"] if style["id"] == style_id)


def test_new_document_has_one_empty_paragraph():
    document = OpenDocument(docx.create_package("de"))
    assert [(block.type, block.children) for block in document.blocks] == [("paragraph", [])]


@pytest.mark.parametrize(("language", "tag"), [("de", "de-DE"), ("en", "en-GB")])
def test_new_document_is_spell_checked_in_the_language_of_its_creator(language, tag):
    created = SavedDocument(docx.create_package(language))
    assert created.query("//w:lang/@w:val", "styles") == [tag]


@pytest.mark.parametrize(
    ("properties", "mark", "expected"),
    [
        ("<w:b/>", "bold", True),
        ('<w:b w:val="false"/>', "bold", False),
        ('<w:u w:val="wave"/>', "underline", True),
        ("<w:dstrike/>", "strike", True),
        ('<w:sz w:val="21"/>', "fontSize", 10.5),
        ('<w:color w:val="ff0000"/>', "color", "#FF0000"),
        ('<w:highlight w:val="yellow"/>', "highlight", "#FFFF00"),
        ('<w:shd w:val="clear" w:fill="B2F2BB"/>', "highlight", "#B2F2BB"),
        ('<w:vertAlign w:val="subscript"/>', "verticalAlign", "subscript"),
    ],
)
def test_run_property_becomes_a_mark(properties, mark, expected):
    document = open_document(xml.build_paragraph(xml.build_run("Text", properties)))
    assert document.inlines[0].marks[mark] == expected


def test_marks_keep_their_range_after_multibyte_characters():
    document = open_document(
        xml.build_paragraph("Größe 😀 ", xml.build_run("fett", "<w:b/>"), " normal")
    )
    assert [text.text for text in document.inlines if "bold" in text.marks] == ["fett"]


def test_theme_font_is_resolved():
    document = open_document(
        xml.build_paragraph(xml.build_run("Text", '<w:rFonts w:asciiTheme="majorHAnsi"/>')),
        theme='<a:majorFont><a:latin typeface="Cambria"/></a:majorFont>',
    )
    assert document.inlines[0].marks["fontFamily"] == "Cambria"


def test_style_inherits_from_its_base():
    base = xml.build_style("Base", '<w:rPr><w:b/><w:sz w:val="20"/></w:rPr>')
    derived = xml.build_style("Task", '<w:basedOn w:val="Base"/><w:rPr><w:sz w:val="28"/></w:rPr>')
    document = open_document(xml.build_paragraph(), styles=base + derived)
    assert get_style(document, "Task")["format"] == {"bold": True, "fontSize": 14}


def test_style_that_is_based_on_itself_is_read():
    styles = xml.build_style("Loop", '<w:basedOn w:val="Loop"/><w:rPr><w:b/></w:rPr>')
    assert get_style(open_document(xml.build_paragraph(), styles=styles), "Loop")["format"]["bold"]


def test_built_in_style_with_a_german_id_is_not_offered_twice():
    styles = open_document(xml.build_paragraph(), styles=STYLES).definitions["styles"]
    assert [style["id"] for style in styles if style["name"] == "heading 1"] == ["berschrift1"]


def test_private_use_bullet_becomes_a_unicode_bullet():
    document = open_document(
        xml.build_list_item("Text"), numbering=xml.build_numbering(("bullet", "\uf0b7"))
    )
    assert document.definitions["lists"]["1"]["levels"][0]["text"] == "•"


def test_strict_lengths_with_units_are_read():
    paragraph = xml.build_paragraph("Text", properties='<w:ind w:start="2.54cm" w:hanging="18pt"/>')
    indent = open_document(paragraph, is_strict=True).blocks[0].attributes["indent"]
    assert indent == {"indentLeft": 72, "indentFirstLine": -18}


def test_table_style_shades_only_the_header_row():
    document = open_document(build_measurement_table(), styles=STYLES)
    indexes = [row.children[0].get_integer("formatIndex") for row in document.blocks[0].children]
    shadings = [document.definitions["cellFormats"][index].get("shading") for index in indexes]
    assert shadings == ["#4472C4", None, None, None]


def test_picture_is_stored_outside_the_document():
    document = open_document(xml.build_paragraph(xml.build_picture()))
    resource_id = document.inlines[0].attributes["resourceId"]
    assert document.resources[resource_id].content == xml.build_png()


def test_anchored_picture_floats_to_its_side():
    document = open_document(xml.build_paragraph(xml.build_picture("right")))
    assert document.inlines[0].attributes["placement"] == "right"


def test_equation_becomes_mathml():
    [equation] = open_document(xml.build_paragraph(xml.build_fraction("x", "2,5"))).inlines
    numerator = ["mrow", ["mrow", ["mrow", ["mi", "x"]]]]
    denominator = ["mrow", ["mrow", ["mrow", ["mn", "2,5"]]]]
    assert equation.attributes["math"] == ["mrow", ["mfrac", numerator, denominator]]


@pytest.mark.parametrize(
    ("content", "kind", "text"),
    [
        (xml.build_text_box("Merke"), "textBox", "Merke"),
        (xml.FOOTNOTE_REFERENCE, "footnote", "Quelle"),
        (xml.build_tracked_deletion("falsch"), "deletion", "falsch"),
        (
            xml.build_field_start("DATE") + xml.build_run("1. Mai") + xml.FIELD_END,
            "field",
            "1. Mai",
        ),
        (xml.build_drawing('<c:chart r:id="chart"/>', "c"), "chart", "Noten"),
        ('<w:r><w:sym w:font="Wingdings" w:char="F04A"/></w:r>', "symbol", "☺"),
    ],
)
def test_locked_content_shows_its_text(content, kind, text):
    chart = "<c:title><a:p><a:r><a:t>Noten</a:t></a:r></a:p></c:title>"
    document = open_document(
        xml.build_paragraph(content), footnotes=xml.build_footnote("Quelle"), chart=chart
    )
    [node] = document.inlines
    assert node.attributes["kind"] == kind
    assert text in str(node.attributes["preview"])


def test_binomial_coefficient_has_no_fraction_bar():
    properties = '<m:f><m:fPr><m:type m:val="noBar"/></m:fPr>'
    binomial = xml.build_fraction("n", "k").replace("<m:f>", properties)
    [equation] = open_document(xml.build_paragraph(binomial)).inlines
    assert equation.attributes["math"][1][0] == "mtable"


def test_field_over_several_paragraphs_is_one_locked_block():
    document = open_document(
        xml.build_paragraph(xml.build_field_start("TOC"), "Kapitel 1"),
        xml.build_paragraph("Kapitel 2", xml.FIELD_END),
        xml.build_paragraph("Text"),
    )
    assert [block.type for block in document.blocks] == ["lockedBlock", "paragraph"]


def test_first_page_header_is_not_shown_unless_it_is_enabled():
    section = '<w:sectPr><w:headerReference w:type="first" r:id="header"/></w:sectPr>'
    document = open_document(xml.build_paragraph(), section, header=xml.build_paragraph("Entwurf"))
    assert "header" not in document.definitions


@pytest.mark.parametrize(
    "block",
    [
        xml.build_paragraph(xml.build_tracked_deletion("Geheim")),
        xml.build_paragraph(f'<w:moveFrom w:id="1">{xml.build_run("Geheim")}</w:moveFrom>'),
        xml.build_paragraph(xml.build_text_box(xml.build_tracked_deletion("Geheim"))),
        xml.build_paragraph(
            xml.build_field_start("REF"), xml.build_tracked_deletion("Geheim"), xml.FIELD_END
        ),
        xml.build_paragraph(xml.build_run("Geheim", "<w:vanish/>")),
        xml.build_paragraph("Geheim", properties='<w:pStyle w:val="Solution"/>'),
        xml.build_paragraph('<w:r><w:commentReference w:id="1"/></w:r>'),
        xml.build_table(xml.build_row("Geheim", "", properties='<w:del w:id="1"/>')),
    ],
    ids=["deletion", "move", "text box", "field", "hidden", "hidden style", "comment", "row"],
)
def test_public_import_omits_deleted_and_hidden_text(block):
    document = open_document(
        block,
        xml.build_paragraph("Sichtbar"),
        is_public=True,
        styles=xml.build_style("Solution", "<w:rPr><w:vanish/></w:rPr>"),
        comments=f'<w:comment w:id="1">{xml.build_paragraph("Geheim")}</w:comment>',
    )
    assert b"Sichtbar" in document.update
    assert b"Geheim" not in document.update


@pytest.mark.parametrize(
    "main_part",
    [b"<workbook/>", f"<!DOCTYPE d><w:document {xml.DECLARATIONS}><w:body/></w:document>".encode()],
    ids=["other format", "document type declaration"],
)
def test_unusable_main_part_is_refused(main_part):
    package = Package(docx.create_package("de"))
    package.write_part("word/document.xml", main_part)
    with pytest.raises(UnsupportedPackageError, match="damaged"):
        docx.import_package(package.serialize())


def test_only_an_empty_control_has_a_prompt():
    filled_control = xml.build_control(xml.build_run("Emma"))
    document = open_document(xml.build_paragraph(xml.build_prompt("Hier tippen"), filled_control))
    run_source = document.inlines[0].marks["runSource"]
    assert document.definitions["prompts"] == [{"runSources": [run_source], "text": "Hier tippen"}]
