import pytest
from pptx.dml.color import RGBColor
from pptx.enum.shapes import MSO_CONNECTOR, MSO_SHAPE
from pptx.util import Pt

from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Package
from ranzen.ooxml.pptx.shared_types import write_map
from tests.ooxml.pptx.support import (
    BOUNDS,
    EditedFile,
    add_animations,
    add_chart,
    add_picture,
    clone_record,
    create_image,
    create_presentation,
    create_text,
    find_broken_references,
)

FRAME = {"x": 100, "y": 200, "width": 300, "height": 400}


def test_moved_placeholder_gets_its_own_frame():
    edited = EditedFile(create_presentation())

    edited.get_shape()["frame"] |= FRAME | {"rotation": 45}

    title = edited.export_shapes()[0]
    assert (title.left, title.top, title.width, title.height, title.rotation) == (*BOUNDS, 45)


def test_resized_group_keeps_the_coordinates_of_its_members():
    presentation = create_presentation()
    presentation.slides[0].shapes.add_group_shape().shapes.add_textbox(*BOUNDS)
    edited = EditedFile(presentation)

    edited.get_shape(2)["frame"] |= {"width": 600}

    widths = edited.export_shapes()[2].element.xpath("p:grpSpPr/a:xfrm/*/@cx")
    assert widths == ["5715000", "2857500"]


def test_fill_is_saved():
    edited = EditedFile(create_presentation())

    edited.get_shape()["fill"] = "#F08200"

    assert edited.export_shapes()[0].fill.fore_color.rgb == RGBColor(240, 130, 0)


def test_outline_is_saved():
    edited = EditedFile(create_presentation())

    write_map(edited.get_shape(), {"outlineColor": "#000000", "outlineWidth": 3})

    line = edited.export_shapes()[0].line
    assert (line.color.rgb, line.width) == (RGBColor(0, 0, 0), Pt(3))


def test_order_is_saved():
    edited = EditedFile(create_presentation("Vulkane"))

    edited.get_shape(0)["position"] = 5

    assert [shape.text for shape in edited.export_shapes()] == ["", "Vulkane"]


def test_new_shape_is_built_from_its_template():
    edited = EditedFile(create_presentation())

    edited.add_shape("ellipse", text=create_text("Krater"))

    shape = edited.export_shapes()[-1]
    assert (shape.auto_shape_type, shape.text) == (MSO_SHAPE.OVAL, "Krater")


def test_new_picture_embeds_its_resource():
    edited = EditedFile(create_presentation())
    resource = Resource(create_image(), "image/png")
    edited.resources[resource.id] = resource

    edited.add_shape("picture", resource.id)

    assert edited.export_shapes()[-1].image.blob == create_image()


def test_picture_with_an_unknown_resource_is_left_out():
    edited = EditedFile(create_presentation())

    edited.add_shape("picture", "unknown")

    assert len(edited.export_shapes()) == 2


def test_duplicated_shape_gets_an_unused_id():
    edited = EditedFile(create_presentation())

    write_map(edited.get_slide()["shapes"], {"copy": clone_record(edited.get_shape())})

    assert len({shape.shape_id for shape in edited.export_shapes()}) == 3


def test_picture_can_move_to_another_slide_while_its_own_is_deleted():
    presentation = create_presentation("Eins", "Zwei")
    add_picture(presentation.slides[0])
    edited = EditedFile(presentation)

    write_map(edited.get_slide(1)["shapes"], {"copy": clone_record(edited.get_shape(2))})
    edited.delete_slide(0)

    assert edited.export_shapes()[-1].image.blob == create_image()


def test_deleted_chart_leaves_no_part_or_relationship():
    presentation = create_presentation()
    add_chart(presentation.slides[0])
    edited = EditedFile(presentation)

    edited.delete_shape(2)

    content = edited.export_content()
    assert not any("chart" in name or "embed" in name for name in Package(content).part_names)
    assert find_broken_references(content) == []


def test_deleted_shape_takes_only_its_own_animation_along():
    presentation = create_presentation()
    add_animations(presentation.slides[0], '<p:spTgt spid="2"/>', '<p:spTgt spid="3"/>')
    edited = EditedFile(presentation)

    edited.delete_shape(0)

    assert edited.export_presentation().slides[0].element.xpath(".//@spid") == ["3"]


def test_deleting_the_last_animated_shape_removes_the_timing():
    presentation = create_presentation()
    add_animations(presentation.slides[0], '<p:spTgt spid="2"/>')
    edited = EditedFile(presentation)

    edited.delete_shape(0)

    assert edited.export_presentation().slides[0].element.xpath("p:timing") == []


def test_connector_is_detached_from_a_deleted_shape():
    presentation = create_presentation()
    shapes = presentation.slides[0].shapes
    shapes.add_connector(MSO_CONNECTOR.STRAIGHT, *BOUNDS).begin_connect(shapes.title, 0)
    edited = EditedFile(presentation)

    edited.delete_shape(0)

    assert edited.export_shapes()[-1].element.xpath(".//a:stCxn") == []


@pytest.mark.parametrize("value", ["<x", -1, float("nan"), [1], {"x": 1e300}])
def test_malformed_values_leave_the_shape_unchanged(value):
    edited = EditedFile(create_presentation())
    expected_content = edited.export_content()
    names = ("definition", "frame", "fill", "outlineColor", "outlineWidth", "fontScale", "text")

    write_map(edited.get_shape(), dict.fromkeys(names, value))

    assert edited.export_content() == expected_content
