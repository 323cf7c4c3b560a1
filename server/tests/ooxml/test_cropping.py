import io

import pytest
from PIL import Image

from ranzen.ooxml import docx, pptx
from tests.ooxml.docx import builders as xml
from tests.ooxml.pptx.support import create_presentation, save_presentation


def create_document(crop):
    picture = xml.build_picture().replace("</pic:blipFill>", f"<a:srcRect {crop}/></pic:blipFill>")
    return xml.build_docx(xml.build_paragraph(picture))


def read_image_sizes(imported):
    return [Image.open(io.BytesIO(resource.content)).size for resource in imported.resources]


@pytest.mark.parametrize(
    ("crop", "expected_size"),
    [('l="25000" b="50000"', (30, 10)), ('r="50%"', (20, 20)), ('t="50000" l="-25000"', (50, 10))],
)
def test_public_document_has_only_the_visible_part_of_a_picture(crop, expected_size):
    imported = docx.import_package(create_document(crop), is_public=True)

    assert read_image_sizes(imported) == [expected_size]


def test_public_presentation_has_only_the_visible_part_of_a_picture():
    presentation = create_presentation()
    presentation.slides[0].shapes.add_picture(io.BytesIO(xml.build_png()), 0, 0).crop_left = 0.25

    imported = pptx.import_package(save_presentation(presentation), is_public=True)

    assert read_image_sizes(imported) == [(30, 20)]
