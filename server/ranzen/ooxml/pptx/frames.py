"""The position, size and rotation of a shape."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.markup import (
    ANGLE_UNITS_PER_DEGREE,
    EMU_PER_PIXEL,
    MAX_ATTRIBUTE_VALUE,
    create_element,
    ensure_first_child,
    find_element,
    format_emu,
    get_flag,
    get_number,
    get_pixels,
    set_optional_attribute,
)

MAX_PIXELS = MAX_ATTRIBUTE_VALUE / EMU_PER_PIXEL

Coordinate = Annotated[float, Field(ge=-MAX_PIXELS, le=MAX_PIXELS)]
Length = Annotated[float, Field(ge=0, le=MAX_PIXELS)]


class Frame(BaseModel):
    """In CSS pixels and clockwise degrees. A shape is flipped first, then rotated."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    x: Coordinate
    y: Coordinate
    width: Length
    height: Length
    rotation: Annotated[float, Field(ge=0, le=360)]
    flip_x: bool
    flip_y: bool


def read_frame(inheritance_chain: list[Element]) -> Frame:
    transforms = map(_find_transform, inheritance_chain)
    transform = next(
        (entry for entry in transforms if find_element(entry, "ext") is not None), None
    )
    offset, extent = find_element(transform, "off"), find_element(transform, "ext")
    return Frame(
        x=get_pixels(offset, "x"),
        y=get_pixels(offset, "y"),
        width=abs(get_pixels(extent, "cx")),
        height=abs(get_pixels(extent, "cy")),
        rotation=get_number(transform, "rot") / ANGLE_UNITS_PER_DEGREE % 360,
        flip_x=get_flag(transform, "flipH"),
        flip_y=get_flag(transform, "flipV"),
    )


def write_frame(shape: Element, frame: Frame) -> None:
    properties = _find_properties(shape)
    if properties is not None:
        ensure_first_child(properties, "a:xfrm")
    transform = _find_transform(shape)
    if transform is None:
        return
    remove_children(transform, "off", "ext")
    transform[0:0] = [
        create_element(shape, "a:off", x=format_emu(frame.x), y=format_emu(frame.y)),
        create_element(shape, "a:ext", cx=format_emu(frame.width), cy=format_emu(frame.height)),
    ]
    angle = round(frame.rotation * ANGLE_UNITS_PER_DEGREE)
    set_optional_attribute(transform, "rot", str(angle) if angle else None)
    set_optional_attribute(transform, "flipH", "1" if frame.flip_x else None)
    set_optional_attribute(transform, "flipV", "1" if frame.flip_y else None)


def _find_properties(shape: Element) -> Element | None:
    return next(shape.iterchildren("{*}spPr", "{*}grpSpPr"), None)


def _find_transform(shape: Element) -> Element | None:
    properties = _find_properties(shape)
    return find_element(shape if properties is None else properties, "xfrm")
