import io

import pytest
from PIL import ExifTags, Image

from ranzen.ooxml.images import add_image_part, crop_image, read_image_resource
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Package, build_archive, create_empty_package

ROTATED_ORIENTATION = 6


def encode_image(image_format, **options):
    output = io.BytesIO()
    Image.new("RGB", (4, 2)).save(output, image_format, **options)
    return output.getvalue()


def read_resource(content):
    return read_image_resource(Package(build_archive({"image.png": content})), "image.png")


def test_mime_follows_the_content_and_not_the_extension():
    content = encode_image("JPEG")

    assert read_resource(content) == Resource(content, "image/jpeg")


def test_tiff_is_converted_to_png():
    assert read_resource(encode_image("TIFF")).content.startswith(b"\x89PNG")


@pytest.mark.parametrize("content", [b"", b"<svg onload='alert(1)'/>", b"\x89PNG\r\n\x1a\n"])
def test_other_content_gives_no_resource(content):
    assert read_resource(content) is None


def test_picture_cropped_to_nothing_gives_no_resource():
    assert crop_image(encode_image("PNG"), [0.5, 0, 0.5, 0]) is None


def test_inserted_photo_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_ORIENTATION
    photo = Resource(encode_image("JPEG", exif=exif), "image/jpeg")
    package = create_empty_package()

    part_name = add_image_part(package, photo, "media")

    assert Image.open(io.BytesIO(package.read_part(part_name))).size == (2, 4)
