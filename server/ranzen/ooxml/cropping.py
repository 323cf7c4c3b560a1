"""Office programs keep what was cropped from a picture. A public link must not deliver it."""

import re
from collections.abc import Iterator

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.images import add_image_part, crop_image, draw_placeholder
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.relationships import (
    find_referenced_ids,
    find_relationship_attributes,
    remove_relationships,
)

NUMBER_WITH_UNIT = re.compile(r"\s*(-?(?:[0-9]{1,9}\.?[0-9]*|\.[0-9]+))([%f]?)\s*")
# Strict files have a percent sign. Transitional ones count thousandths of a percent.
DRAWING_UNITS_PER_WHOLE = {"%": 100, "": 100_000}
VML_UNITS_PER_WHOLE = {"%": 100, "f": 65_536, "": 1}
VML_CROP_ATTRIBUTES = ("cropleft", "croptop", "cropright", "cropbottom")


def apply_picture_crops(package: Package, *, hides_uncroppable: bool = False) -> None:
    """Replace each cropped raster picture with its visible part.

    With `hides_uncroppable`, any other cropped picture, such as EMF, WMF or SVG, becomes a notice.
    """
    for part_name in package.part_names:
        relationships = package.get_relationships(part_name).values()
        images = {
            entry.id: entry
            for entry in relationships
            if entry.kind == "image" and package.has_part(entry.target)
        }
        if images and part_name.endswith(".xml"):
            root = package.edit_xml(part_name)
            previous_ids = find_referenced_ids(root)
            for picture, insets in list(_find_crops(root)):
                if max(insets) > 0:
                    _apply_crop(package, part_name, picture, insets, images, hides_uncroppable)
            remove_relationships(package, part_name, previous_ids - find_referenced_ids(root))


def _find_crops(root: Element) -> Iterator[tuple[Element, list[float]]]:
    """Yield each picture with the fractions that are cut off at its left, top, right and bottom."""
    for picture in root.iterfind(".//*[{*}srcRect]"):
        values = map(next(picture.iterchildren("{*}srcRect")).get, "ltrb")
        yield picture, [_parse_fraction(value, DRAWING_UNITS_PER_WHOLE) for value in values]
    for picture in root.iter("{*}imagedata"):
        values = map(picture.get, VML_CROP_ATTRIBUTES)
        yield picture, [_parse_fraction(value, VML_UNITS_PER_WHOLE) for value in values]


def _apply_crop(
    package: Package,
    part_name: str,
    picture: Element,
    insets: list[float],
    images: dict[str, Relationship],
    hides_uncroppable: bool,
) -> None:
    references = [
        (element, attribute)
        for element, attribute in find_relationship_attributes(picture)
        if element.get(attribute) in images
    ]
    if not references:
        return
    first_element, first_attribute = references[0]
    relationship = images[first_element.attrib[first_attribute]]
    image = crop_image(package.read_part(relationship.target), insets)
    if image is None and hides_uncroppable:
        image = draw_placeholder()
    if image and (image_part := add_image_part(package, image, "media")):
        relationship_id = package.add_relationship(part_name, relationship.type, image_part)
        for element, attribute in references:
            element.set(attribute, relationship_id)
        _remove_crop(picture)


def _remove_crop(picture: Element) -> None:
    remove_children(picture, "srcRect")
    for name in VML_CROP_ATTRIBUTES:
        picture.attrib.pop(name, None)
    for blip in picture.iterchildren("{*}blip"):
        # An extension refers to the SVG form of the picture, which can be its only form.
        for element, attribute in list(find_relationship_attributes(blip)):
            blip.set(attribute, element.attrib[attribute])
        remove_children(blip, "extLst")


def _parse_fraction(text: str | None, units_per_whole: dict[str, int]) -> float:
    match = NUMBER_WITH_UNIT.fullmatch(text or "")
    if match is None or match[2] not in units_per_whole:
        return 0
    return float(match[1]) / units_per_whole[match[2]]
