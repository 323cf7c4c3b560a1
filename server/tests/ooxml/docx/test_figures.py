import pytest
from lxml import etree

from tests.ooxml.docx import builders as xml
from tests.ooxml.docx.editing import open_document

COVER = xml.build_anchored_shape(120, 60)


def read_items(*children, properties=""):
    """Return the parts of a paragraph's figure from back to front."""
    document = open_document(xml.build_paragraph(*children, properties=properties))
    return sorted(document.definitions["figureItems"].values(), key=lambda item: item["layer"])


def read_positions(*children, properties=""):
    return [(item["left"], item["top"]) for item in read_items(*children, properties=properties)]


def test_shape_keeps_its_position_in_front_of_an_inline_picture():
    assert read_positions(COVER, xml.build_picture()) == [(0, 0), (120, 60)]


def test_picture_in_a_field_is_part_of_a_figure():
    field = xml.build_field_start("INCLUDEPICTURE") + xml.build_picture() + xml.FIELD_END
    assert read_positions(COVER, field) == [(0, 0), (120, 60)]


def test_centered_picture_is_offset_by_half_of_the_free_width():
    positions = read_positions(COVER, xml.build_picture(), properties='<w:jc w:val="center"/>')
    assert positions[0] == (145.65, 0)


def test_row_of_anchored_pictures_keeps_its_arrangement():
    pictures = [xml.build_anchored_picture(left, 0) for left in (100, 0, 50)]
    assert read_positions(*pictures) == [(100, 0), (0, 0), (50, 0)]


@pytest.mark.parametrize(
    "children",
    [
        pytest.param([COVER, "Bild: ", xml.build_picture()], id="picture after text"),
        pytest.param([COVER, COVER], id="no picture"),
        pytest.param([xml.build_anchored_shape(0, 0, "cloud"), xml.build_picture()], id="cloud"),
        pytest.param([xml.build_anchored_picture(left, 0) for left in (0, 50)], id="two floats"),
        pytest.param([xml.build_anchored_picture(0, top) for top in (0, 300, 600)], id="scattered"),
    ],
)
def test_paragraph_has_no_figure(children):
    assert read_items(*children) == []


@pytest.mark.parametrize(
    ("vml_attributes", "expected_fill"),
    [
        ("", "white"),
        ('fillcolor="#4472c4 [3204]"', "#4472c4"),
        ('filled="f"', "none"),
        ('fillcolor="&quot;&gt;"', "white"),
    ],
)
def test_shape_takes_its_fill_from_the_vml_copy(vml_attributes, expected_fill):
    shape = xml.build_anchored_shape(0, 0, vml_attributes=vml_attributes)
    _, item = read_items(shape, xml.build_picture())
    assert etree.fromstring(item["svg"]).find("{*}g").get("fill") == expected_fill
