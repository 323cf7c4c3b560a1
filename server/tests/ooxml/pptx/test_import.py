import contextlib

import pytest
from pptx.enum.dml import MSO_THEME_COLOR
from pptx.util import Pt

from ranzen.ooxml import docx
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import Package
from ranzen.ooxml.pptx import import_package
from ranzen.ooxml.rich_text import read_nodes
from tests.ooxml.mutation import generate_mutations
from tests.ooxml.pptx.support import (
    BOUNDS,
    EditedFile,
    add_animations,
    add_chart,
    add_picture,
    append_xml,
    create_image,
    create_presentation,
    save_presentation,
)


def create_rich_presentation():
    presentation = create_presentation()
    slide = presentation.slides[0]
    add_picture(slide)
    add_chart(slide)
    slide.shapes.add_table(2, 2, *BOUNDS)
    slide.shapes.add_group_shape().shapes.add_textbox(*BOUNDS)
    slide.notes_slide.notes_text_frame.text = "Langsam sprechen"
    for layout in list(presentation.slide_layouts):
        if layout != slide.slide_layout:
            presentation.slide_layouts.remove(layout)
    return presentation


def test_shapes_are_classified():
    edited = EditedFile(create_rich_presentation())

    kinds = [edited.get_shape(index)["definition"]["kind"] for index in range(6)]

    assert kinds == ["shape", "shape", "picture", "chart", "table", "group"]


def test_placeholder_inherits_its_frame_from_the_master():
    frame = EditedFile(create_presentation()).get_shape(0)["frame"]

    assert (frame["x"], frame["width"]) == (48, 864)


def test_placeholder_is_drawn_with_the_geometry_of_the_master():
    graphic = EditedFile(create_presentation()).get_shape(0)["definition"]["graphic"]

    assert '<a:prstGeom prst="rect"' in graphic["xml"]


def test_placeholder_inherits_each_list_level_from_the_master():
    levels = EditedFile(create_presentation()).get_text_style(1)["levels"]

    formats = [(level["fontSize"], level["bulletCharacter"]) for level in levels[:2]]

    assert formats == [(32, "•"), (28, "–")]


def test_darkened_theme_color_is_resolved():
    presentation = create_presentation()
    color = presentation.slides[0].shapes.title.text_frame.paragraphs[0].runs[0].font.color
    color.theme_color = MSO_THEME_COLOR.ACCENT_1
    color.brightness = -0.25

    [run] = read_nodes(EditedFile(presentation).get_paragraph())

    assert run.marks["color"] == "#376092"


def test_size_of_all_runs_becomes_the_default_of_their_paragraph():
    presentation = create_presentation()
    presentation.slides[0].shapes.title.text_frame.paragraphs[0].runs[0].font.size = Pt(12)

    assert EditedFile(presentation).get_paragraph().attributes["importedFormat"] == {"fontSize": 12}


def test_symbol_font_arrow_becomes_its_unicode_character():
    [run] = read_nodes(EditedFile(create_presentation("Magma \uf0e0 Lava")).get_paragraph())

    assert run.text == "Magma → Lava"


def test_text_with_an_equation_is_not_editable():
    presentation = create_presentation()
    [paragraph] = presentation.slides[0].shapes.title.element.xpath(".//a:p")
    append_xml(paragraph, '<m xmlns="urn:math"><oMath/></m>')

    shape = EditedFile(presentation).get_shape(0)

    assert (shape["definition"]["kind"], "text" in shape) == ("equation", False)


def test_entrances_are_numbered_by_click():
    presentation = create_presentation()
    add_animations(presentation.slides[0], '<p:spTgt spid="3"/>', '<p:spTgt spid="2"/>')

    assert EditedFile(presentation).get_slide()["effects"] == [
        {"click": 1, "shapeId": "ppt/slides/slide1.xml#1", "isEntrance": True},
        {"click": 2, "shapeId": "ppt/slides/slide1.xml#0", "isEntrance": True},
    ]


def test_only_images_become_resources():
    resources = EditedFile(create_rich_presentation()).resources.values()

    assert [resource.content for resource in resources] == [create_image()]


def test_deleted_text_leaves_the_document():
    edited = EditedFile(create_presentation("Geheim"))

    edited.get_paragraph().children[0].clear()

    assert b"Geheim" not in edited.document.get_update()


@pytest.mark.parametrize("secret", [b"Stromboli", b"Langsam", b"Vulkane", b".png"])
def test_content_of_a_deleted_slide_leaves_the_document(secret):
    edited = EditedFile(create_rich_presentation())
    assert secret in edited.document.get_update()

    edited.delete_slide(0)

    assert secret not in edited.document.get_update()


def test_public_import_has_no_speaker_notes():
    edited = EditedFile(create_rich_presentation(), is_public=True)

    assert b"Langsam" not in edited.document.get_update()


def test_public_import_has_no_hidden_slide():
    presentation = create_presentation("Frage", "Antwort")
    presentation.slides[1].element.set("show", "0")

    update = EditedFile(presentation, is_public=True).document.get_update()

    assert (b"Frage" in update, b"Antwort" in update) == (True, False)


def test_public_import_has_no_hidden_shape_of_a_group():
    presentation = create_presentation()
    text_box = presentation.slides[0].shapes.add_group_shape().shapes.add_textbox(*BOUNDS)
    text_box.text = "Antwort"
    text_box.element.xpath(".//p:cNvPr")[0].set("hidden", "1")

    assert b"Antwort" not in EditedFile(presentation, is_public=True).document.get_update()


def test_mutated_file_is_refused_or_can_be_saved():
    content = save_presentation(create_rich_presentation())
    saved_count = 0

    for mutation in generate_mutations(content, seed=9, count=150):
        edited = None
        with contextlib.suppress(UnsupportedPackageError):
            edited = EditedFile(mutation)
        if edited:
            saved_count += edited.export_content().startswith(b"PK")

    assert saved_count > 0


@pytest.mark.parametrize("part_name", ["[Content_Types].xml", "docProps/app.xml"])
def test_file_that_could_not_be_saved_is_refused(part_name):
    package = Package(save_presentation(create_presentation()))
    package.write_part(part_name, b"<truncated")

    with pytest.raises(UnsupportedPackageError, match="not well-formed"):
        import_package(package.serialize())


def test_file_of_another_format_is_refused():
    with pytest.raises(UnsupportedPackageError, match="no slide layout"):
        import_package(docx.create_package("de"))
