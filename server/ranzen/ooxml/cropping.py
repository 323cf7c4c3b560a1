"""Office programs keep what was cropped from a picture. A public link must not deliver it."""

import re

from ranzen.ooxml.elements import remove_children, remove_element
from ranzen.ooxml.images import add_image_part, crop_image
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.relationships import (
    find_referenced_ids,
    find_relationship_attributes,
    remove_relationships,
)

# Strict files have a percent sign. Transitional ones count thousandths of a percent.
PERCENTAGE = re.compile(r"(-?[0-9]{1,9}(?:\.[0-9]+)?)(%?)")


def apply_picture_crops(package: Package) -> None:
    """Replace each cropped raster picture with its visible part."""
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
            for picture in root.findall(".//*[{*}srcRect]"):
                _apply_crop(package, part_name, picture, images)
            remove_relationships(package, part_name, previous_ids - find_referenced_ids(root))


def _apply_crop(
    package: Package, part_name: str, picture: Element, images: dict[str, Relationship]
) -> None:
    rectangle = next(picture.iterchildren("{*}srcRect"))
    insets = [_parse_fraction(rectangle.get(side, "")) for side in "ltrb"]
    reference, attribute = next(find_relationship_attributes(picture), (picture, "embed"))
    relationship = images.get(reference.get(attribute, ""))
    if relationship is None or max(insets) <= 0:
        return
    image = crop_image(package.read_part(relationship.target), insets)
    if image and (image_part := add_image_part(package, image, "media")):
        reference.set(attribute, package.add_relationship(part_name, relationship.type, image_part))
        # An extension can refer to the whole picture as an SVG file.
        remove_children(reference, "extLst")
        remove_element(rectangle)


def _parse_fraction(text: str) -> float:
    match = PERCENTAGE.fullmatch(text)
    return float(match[1]) / (100 if match[2] else 100_000) if match else 0
