import pytest
from pptx.dml.color import RGBColor
from pptx.enum.dml import MSO_THEME_COLOR
from pptx.enum.text import PP_ALIGN
from pptx.util import Pt

from ranzen.ooxml.pptx.shared_types import write_map
from ranzen.ooxml.rich_text import Text, write_nodes
from tests.ooxml.pptx.support import (
    EditedFile,
    add_animations,
    append_xml,
    create_presentation,
    create_text,
)

ADDRESS = "https://example.org/vulkane"


def get_title_run(presentation):
    return presentation.slides[0].shapes.title.text_frame.paragraphs[0].runs[0]


def format_title(edited, name, value):
    text = edited.get_paragraph().children[0]
    text.format(0, len(text), {name: None if value is None else {"value": value}})


def test_typed_text_is_saved():
    edited = EditedFile(create_presentation("Vulkane"))

    edited.get_paragraph().children[0].insert(7, " <in> Europa & Asien")

    assert edited.export_shapes()[0].text == "Vulkane <in> Europa & Asien"


def test_edited_run_keeps_its_theme_color():
    presentation = create_presentation()
    get_title_run(presentation).font.color.theme_color = MSO_THEME_COLOR.ACCENT_2
    edited = EditedFile(presentation)

    format_title(edited, "bold", True)

    font = get_title_run(edited.export_presentation()).font
    assert font.color.theme_color == MSO_THEME_COLOR.ACCENT_2


@pytest.mark.parametrize(
    ("mark_name", "value", "property_name", "expected"),
    [
        ("bold", True, "bold", True),
        ("bold", False, "bold", False),
        ("italic", True, "italic", True),
        ("underline", True, "underline", True),
        ("fontSize", 10.5, "size", Pt(10.5)),
        ("fontFamily", "Georgia", "name", "Georgia"),
    ],
)
def test_mark_is_saved(mark_name, value, property_name, expected):
    edited = EditedFile(create_presentation())

    format_title(edited, mark_name, value)

    assert getattr(get_title_run(edited.export_presentation()).font, property_name) == expected


def test_color_is_saved():
    edited = EditedFile(create_presentation())

    format_title(edited, "color", "#d32f2f")

    assert get_title_run(edited.export_presentation()).font.color.rgb == RGBColor(211, 47, 47)


def test_text_that_replaces_all_runs_keeps_their_size():
    presentation = create_presentation()
    get_title_run(presentation).font.size = Pt(12)
    edited = EditedFile(presentation)

    del edited.get_paragraph().children[0]
    write_nodes(edited.get_paragraph(), [Text("Neu")])

    assert get_title_run(edited.export_presentation()).font.size == Pt(12)


def test_edited_run_keeps_its_hyperlink():
    presentation = create_presentation()
    get_title_run(presentation).hyperlink.address = ADDRESS
    edited = EditedFile(presentation)

    format_title(edited, "italic", True)

    assert get_title_run(edited.export_presentation()).hyperlink.address == ADDRESS


@pytest.mark.parametrize(("address", "expected"), [(ADDRESS, ADDRESS), ("file:///setup.exe", None)])
def test_only_a_web_address_becomes_a_new_hyperlink(address, expected):
    edited = EditedFile(create_presentation())

    format_title(edited, "link", address)

    assert get_title_run(edited.export_presentation()).hyperlink.address == expected


def test_field_survives_an_edit_of_its_paragraph():
    presentation = create_presentation()
    [paragraph] = presentation.slides[0].shapes.title.element.xpath(".//a:p")
    append_xml(paragraph, '<a:fld id="{1}" type="slidenum"><a:t>1</a:t></a:fld>')
    edited = EditedFile(presentation)

    edited.get_paragraph().children[0].insert(0, "Die ")

    assert edited.export_shapes()[0].element.xpath(".//a:fld/@type") == ["slidenum"]


def test_alignment_is_saved():
    edited = EditedFile(create_presentation())

    edited.get_paragraph().attributes["textAlign"] = "right"

    assert edited.export_shapes()[0].text_frame.paragraphs[0].alignment == PP_ALIGN.RIGHT


def test_new_numbered_list_gets_a_hanging_indent():
    edited = EditedFile(create_presentation())

    edited.get_paragraph().attributes["listType"] = "number"

    title = edited.export_shapes()[0].element
    assert title.xpath(".//a:pPr[a:buAutoNum]/@indent") == ["-342900"]


def test_font_scale_is_saved():
    edited = EditedFile(create_presentation())

    edited.get_shape()["fontScale"] = 0.85

    assert edited.export_shapes()[0].element.xpath(".//a:normAutofit/@fontScale") == ["85000"]


def test_animation_follows_its_paragraph_when_an_earlier_one_is_deleted():
    presentation = create_presentation()
    presentation.slides[0].placeholders[1].text = "Lava\nAsche"
    target = '<p:spTgt spid="3"><p:txEl><p:pRg st="{0}" end="{0}"/></p:txEl></p:spTgt>'
    add_animations(presentation.slides[0], target.format(0), target.format(1))
    edited = EditedFile(presentation)

    del edited.get_shape(1)["text"].children[0]

    assert edited.export_presentation().slides[0].element.xpath(".//p:pRg/@st") == ["0"]


def test_shape_whose_last_animated_paragraph_is_deleted_leaves_the_build_list():
    presentation = create_presentation()
    slide = presentation.slides[0]
    slide.placeholders[1].text = "Lava\nAsche"
    paragraph = '<p:spTgt spid="3"><p:txEl><p:pRg st="0" end="0"/></p:txEl></p:spTgt>'
    add_animations(slide, '<p:spTgt spid="2"/>', paragraph)
    append_xml(slide.element[-1], '<p:bldLst><p:bldP spid="2"/><p:bldP spid="3"/></p:bldLst>')
    edited = EditedFile(presentation)

    del edited.get_shape(1)["text"].children[0]

    assert edited.export_presentation().slides[0].element.xpath(".//p:bldP/@spid") == ["2"]


def test_first_speaker_notes_are_saved():
    edited = EditedFile(create_presentation())

    write_map(edited.get_slide(), {"notes": create_text("Laut", "Langsam")})

    notes = edited.export_presentation().slides[0].notes_slide
    assert notes.notes_text_frame.text == "Laut\nLangsam"


def test_existing_speaker_notes_are_patched():
    presentation = create_presentation()
    presentation.slides[0].notes_slide.notes_text_frame.text = "sprechen"
    edited = EditedFile(presentation)

    edited.get_slide()["notes"].children[0].children[0].insert(0, "Laut ")

    notes = edited.export_presentation().slides[0].notes_slide
    assert notes.notes_text_frame.text == "Laut sprechen"


def test_symbol_font_arrow_is_kept_when_its_run_is_formatted():
    edited = EditedFile(create_presentation("Magma \uf0e0 Lava"))

    format_title(edited, "bold", True)

    assert edited.export_shapes()[0].text == "Magma \uf0e0 Lava"


def import_title_with_line_break():
    presentation = create_presentation("Vulkane")
    [paragraph] = presentation.slides[0].shapes.title.element.xpath(".//a:p")
    append_xml(paragraph, '<a:r><a:t/></a:r><a:br><a:rPr sz="800"/></a:br>')
    return EditedFile(presentation)


def test_line_break_keeps_its_font_size_when_text_is_typed():
    edited = import_title_with_line_break()

    edited.get_paragraph().children[0].insert(7, "!")

    assert edited.export_shapes()[0].element.xpath(".//a:br/a:rPr/@sz") == ["800"]


def test_line_break_takes_the_font_size_of_reformatted_text():
    edited = import_title_with_line_break()

    format_title(edited, "fontSize", 20)

    assert edited.export_shapes()[0].element.xpath(".//a:br/a:rPr/@sz") == ["2000"]


def test_empty_run_before_a_line_break_is_kept_when_text_is_typed():
    edited = import_title_with_line_break()

    edited.get_paragraph().children[0].insert(7, "!")

    assert edited.export_shapes()[0].text_frame.paragraphs[0].runs[-1].text == ""


def test_edited_run_keeps_its_symbol_font_character():
    edited = EditedFile(create_presentation("Magma \uf0e0 Lava"))

    del edited.get_paragraph().children[0][0:6]

    assert edited.export_shapes()[0].text == "\uf0e0 Lava"
