"""Reduces the pictures of a package to what the visitor of a public link may receive."""

from ranzen.ooxml.cropping import apply_picture_crops
from ranzen.ooxml.images import DECODING_ERRORS, draw_placeholder
from ranzen.ooxml.package import Package
from ranzen.sanitizing.errors import SanitizingError
from ranzen.sanitizing.images import detect_image_mime, sanitize_image


def sanitize_pictures(package: Package) -> None:
    """Remove what is cropped off, and metadata such as the location of a photo."""
    apply_picture_crops(package, hides_uncroppable=True)
    image_parts = {
        relationship.target
        for part_name in package.part_names
        for relationship in package.get_relationships(part_name).values()
        if relationship.kind == "image" and package.has_part(relationship.target)
    }
    for part_name in image_parts:
        content = package.read_part(part_name)
        # The import converts other raster formats to PNG, which drops their metadata.
        if detect_image_mime(content):
            try:
                package.write_part(part_name, sanitize_image(content))
            except (SanitizingError, EOFError, *DECODING_ERRORS):
                package.write_part(part_name, draw_placeholder().content)
