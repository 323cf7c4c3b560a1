import io

import pytest
from PIL import Image

from ranzen.ooxml import docx, pptx
from ranzen.ooxml.images import PLACEHOLDER_SIZE
from ranzen.ooxml.package import Package
from tests.ooxml.docx import builders as xml
from tests.ooxml.pptx.support import create_presentation, save_presentation
from tests.support.editors import build_photo

METAFILE = b"\x01\0\0\0 EMF with the whole class list"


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


def create_vml_document(crop):
    image = f'<v:imagedata r:id="image" {crop}/>'
    shape = f'<v:shape xmlns:v="urn:schemas-microsoft-com:vml">{image}</v:shape>'
    return xml.build_docx(xml.build_paragraph(f"<w:r><w:pict>{shape}</w:pict></w:r>"))


def replace_picture_with_metafile(content):
    package = Package(content)
    package.write_part("word/media/image.emf", METAFILE, "image/x-emf")
    relationships = package.read_part("word/_rels/document.xml.rels")
    package.write_relationships("word/document.xml", relationships.replace(b".png", b".emf"))
    return package.serialize()


def read_public_resources(content):
    imported = docx.import_package(content, is_public=True)
    return [resource.content for resource in imported.resources]


@pytest.mark.parametrize("crop", ['cropleft="16384f"', 'cropright=".25"', 'cropleft="25%"'])
def test_public_document_has_only_the_visible_part_of_a_vml_picture(crop):
    imported = docx.import_package(create_vml_document(crop), is_public=True)

    assert read_image_sizes(imported) == [(30, 20)]


@pytest.mark.parametrize(
    "content",
    [create_document('l="1000"'), create_vml_document('croptop=".1"')],
    ids=["DrawingML", "VML"],
)
def test_cropped_metafile_is_replaced_with_a_notice(content):
    resources = read_public_resources(replace_picture_with_metafile(content))

    assert [Image.open(io.BytesIO(resource)).size for resource in resources] == [PLACEHOLDER_SIZE]


def test_uncropped_metafile_is_delivered():
    assert read_public_resources(replace_picture_with_metafile(create_document(""))) == [METAFILE]


def test_cropped_metafile_of_a_presentation_is_replaced_with_a_notice():
    presentation = create_presentation()
    picture = presentation.slides[0].shapes.add_picture(io.BytesIO(xml.build_png()), 0, 0)
    picture.crop_left = 0.25
    package = Package(save_presentation(presentation))
    [image_part] = [name for name in package.part_names if name.startswith("ppt/media/")]
    package.write_part(image_part, METAFILE)

    imported = pptx.import_package(package.serialize(), is_public=True)

    assert read_image_sizes(imported) == [PLACEHOLDER_SIZE]


def test_photo_in_a_public_document_has_no_metadata():
    body = xml.build_paragraph(xml.build_picture())

    [photo] = read_public_resources(xml.build_docx(body, image=build_photo(Artist="Emma")))

    assert (b"Emma" in photo, Image.open(io.BytesIO(photo)).size) == (False, (40, 20))
