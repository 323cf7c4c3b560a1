import io

import pytest
from lxml import etree
from PIL import Image
from pptx.dml.color import RGBColor

from ranzen.ooxml.package import Package
from tests.ooxml.pptx.support import (
    BOUNDS,
    EditedFile,
    append_xml,
    create_image,
    create_presentation,
    save_presentation,
)

THEME_PART = "ppt/theme/theme1.xml"


def relate_image(page):
    return page.part.get_or_add_image_part(io.BytesIO(create_image()))[1]


def read_drawn_image(edited, graphic):
    [relationship_id] = etree.fromstring(graphic["xml"]).xpath("//@*[local-name()='embed']")
    targets = {entry["id"]: entry["target"] for entry in graphic["relationships"]}
    return edited.resources[targets[relationship_id].partition(".")[0]].content


def import_with_theme_picture(presentation, effects=""):
    """The master of python-pptx uses the theme's first background style."""
    package = Package(save_presentation(presentation))
    package.write_part("ppt/media/texture.png", create_image(), "image/png")
    relationship_id = package.relate_part(THEME_PART, "image", "ppt/media/texture.png")
    styles = package.edit_xml(THEME_PART).find(".//{*}bgFillStyleLst")
    styles.clear()
    image = f'<a:blip r:embed="{relationship_id}">{effects}</a:blip>'
    append_xml(styles, f"<a:blipFill>{image}</a:blipFill>")
    return EditedFile(package.serialize())


def import_grouped_paragraph(xml):
    presentation = create_presentation()
    text_box = presentation.slides[0].shapes.add_group_shape().shapes.add_textbox(*BOUNDS)
    append_xml(text_box.element.xpath(".//a:p")[0], xml)
    return EditedFile(presentation).get_shape(2)["definition"]["graphic"]["xml"]


def test_placeholder_is_drawn_with_the_fill_of_the_master():
    presentation = create_presentation()
    fill = presentation.slide_master.placeholders[0].fill
    fill.solid()
    fill.fore_color.rgb = RGBColor.from_string("1C2A4E")

    assert "1C2A4E" in EditedFile(presentation).get_shape()["definition"]["graphic"]["xml"]


def test_outline_of_the_layout_overrides_that_of_the_master():
    presentation = create_presentation()
    layout = presentation.slides[0].slide_layout
    layout.slide_master.placeholders[0].line.color.rgb = RGBColor.from_string("1C2A4E")
    layout.placeholders[0].line.color.rgb = RGBColor.from_string("F08200")

    appearance = EditedFile(presentation).get_shape()["definition"]["appearance"]

    assert appearance["outlineColor"] == "#F08200"


def test_placeholder_is_drawn_with_the_picture_fill_of_the_layout():
    presentation = create_presentation()
    layout = presentation.slides[0].slide_layout
    fill = f'<a:blipFill><a:blip r:embed="{relate_image(layout)}"/></a:blipFill>'
    append_xml(layout.placeholders[0].element.spPr, fill)

    edited = EditedFile(presentation)

    assert read_drawn_image(edited, edited.get_shape()["definition"]["graphic"]) == create_image()


def test_backdrop_is_drawn_with_the_picture_of_the_theme():
    edited = import_with_theme_picture(create_presentation())

    assert read_drawn_image(edited, edited.get_slide()["backdrop"]) == create_image()


def test_picture_of_the_theme_is_recolored_with_the_background_color():
    duotone = '<a:duotone><a:schemeClr val="phClr"/><a:srgbClr val="00FFFF"/></a:duotone>'
    edited = import_with_theme_picture(create_presentation(), duotone)

    image = Image.open(io.BytesIO(read_drawn_image(edited, edited.get_slide()["backdrop"])))

    # Red has a luminance of 30%, which lies 30% of the way from the white background to cyan.
    assert image.getpixel((0, 0)) == pytest.approx((179, 255, 255), abs=3)


def test_full_slide_shape_with_background_fill_is_drawn_with_the_background_picture():
    presentation = create_presentation()
    bounds = (0, 0, presentation.slide_width, presentation.slide_height)
    presentation.slides[0].shapes.add_textbox(*bounds).element.set("useBgFill", "1")

    edited = import_with_theme_picture(presentation)

    assert read_drawn_image(edited, edited.get_shape(2)["definition"]["graphic"]) == create_image()


def test_picture_bullet_of_the_master_becomes_a_resource():
    presentation = create_presentation()
    master = presentation.slide_master
    [level] = master.element.xpath(".//p:bodyStyle/a:lvl1pPr")
    level.clear()
    append_xml(level, f'<a:buBlip><a:blip r:embed="{relate_image(master)}"/></a:buBlip>')

    edited = EditedFile(presentation)

    part_name = edited.get_text_style(1)["levels"][0]["bulletImage"]
    assert edited.resources[edited.design["bulletImages"][part_name]].content == create_image()


def test_placeholder_inherits_its_letter_spacing_from_the_master():
    presentation = create_presentation()
    presentation.slide_master.element.xpath(".//p:titleStyle//a:defRPr")[0].set("spc", "300")

    assert EditedFile(presentation).get_text_style(0)["levels"][0]["letterSpacing"] == 3


def test_symbol_font_bullet_in_a_group_becomes_one_unicode_character():
    bullet = '<a:pPr><a:buFont typeface="Wingdings"/><a:buChar char="§§"/></a:pPr>'

    assert 'char="▪"' in import_grouped_paragraph(bullet)


def test_symbol_font_arrow_in_a_group_becomes_its_unicode_character():
    run = '<a:r><a:rPr><a:sym typeface="Wingdings"/></a:rPr><a:t>Magma \uf0e0 Lava</a:t></a:r>'

    assert "Magma → Lava" in import_grouped_paragraph(run)
