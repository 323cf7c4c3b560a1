from base64 import b64decode, b64encode
from io import BytesIO

import pytest
from lxml import etree
from PIL import Image, ImageSequence, PngImagePlugin

from ranzen.sanitizing.errors import SanitizingError
from ranzen.sanitizing.jpeg import sanitize_jpeg_2000
from tests.support.editors import build_photo


def encode_image(image_format, **options):
    output = BytesIO()
    Image.effect_noise((64, 64), 90).convert("RGB").save(output, image_format, **options)
    return output.getvalue()


def create_png():
    texts = PngImagePlugin.PngInfo()
    texts.add_text("Author", "Emma")
    exif = Image.open(BytesIO(build_photo(Artist="Emma"))).getexif()
    return encode_image("PNG", pnginfo=texts, exif=exif)


def create_animation():
    second_frame = Image.new("RGB", (64, 64), "red")
    options = {"append_images": [second_frame], "duration": [100, 300], "loop": 0}
    return encode_image("GIF", save_all=True, comment=b"Emma", **options)


def create_svg(body="", attributes=""):
    namespaces = 'xmlns="http://www.w3.org/2000/svg" xmlns:editor="urn:editor"'
    return f"<svg {namespaces} {attributes}>{body}</svg>".encode()


def read_frames(content):
    frames = ImageSequence.Iterator(Image.open(BytesIO(content)))
    return [(frame.convert("RGB").tobytes(), frame.info.get("duration")) for frame in frames]


RASTER_IMAGES = {
    "EXIF": build_photo(Artist="Emma"),
    "progressive": encode_image("JPEG", progressive=True, comment=b"Emma", xmp=b"<a>Emma</a>"),
    "restart markers": encode_image("JPEG", restart_marker_rows=1, comment=b"Emma"),
    "appended data": encode_image("JPEG") + build_photo(Artist="Emma"),
    "PNG": create_png(),
    "GIF": create_animation(),
}


@pytest.mark.parametrize("name", RASTER_IMAGES)
def test_metadata_is_removed(sanitize, name):
    assert b"Emma" in RASTER_IMAGES[name]
    assert b"Emma" not in sanitize(RASTER_IMAGES[name])


@pytest.mark.parametrize("name", RASTER_IMAGES)
def test_pixels_and_animation_are_kept(sanitize, name):
    assert read_frames(sanitize(RASTER_IMAGES[name])) == read_frames(RASTER_IMAGES[name])


def test_jpeg_2000_keeps_only_its_image():
    image = encode_image("JPEG2000")

    assert sanitize_jpeg_2000(image + b"\0\0\0\x0cxml Emma") == image


@pytest.mark.parametrize(
    "content",
    [
        create_svg("<metadata><editor:creator>Emma</editor:creator></metadata>"),
        create_svg("<title>Emma</title><g><desc>Emma</desc></g>"),
        create_svg("<!-- Emma --><?editor Emma?><editor:view>Emma</editor:view>"),
        create_svg('<image href="file:///home/Emma/a.jpg" data-name="Emma"/>'),
        create_svg(attributes='editor:path="/home/Emma" content="Emma"'),
        b'<!-- Emma --><!DOCTYPE svg [<!ENTITY name "Emma">]>' + create_svg(),
    ],
)
def test_svg_metadata_is_removed(sanitize, content):
    assert b"Emma" not in sanitize(content)


def test_svg_drawing_is_kept(sanitize):
    body = '<text id="a" x="1">Hallo <tspan>Welt</tspan>!</text><use href="#a"/>'

    assert body.encode() in sanitize(create_svg(f"<title>Emma</title>{body}"))


def test_photo_inside_an_svg_loses_its_metadata(sanitize):
    url = f"data:image/jpeg;base64,{b64encode(build_photo(Artist='Emma')).decode()}"

    [image] = etree.fromstring(sanitize(create_svg(f'<image href="{url}"/>')))

    assert b64decode(image.get("href").partition(",")[2]) == build_photo_without_metadata()


def build_photo_without_metadata():
    output = BytesIO()
    Image.new("RGB", (40, 20), "orange").save(output, "JPEG")
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        b"<html>Emma</html>",
        create_svg("<g>"),
        create_svg("<style>a { background: url(data:image/jpeg;base64,AAAA) }</style>"),
        create_svg('<image href="data:image/tiff;base64,SUkqAA=="/>'),
    ],
    ids=["not SVG", "damaged", "image in a style sheet", "unknown image format"],
)
def test_svg_that_cannot_be_cleaned_is_refused(sanitize, content):
    with pytest.raises(SanitizingError):
        sanitize(content)


def test_svg_cannot_include_a_local_file(sanitize, tmp_path):
    (tmp_path / "other.txt").write_text("Emma")
    doctype = f'<!DOCTYPE svg [<!ENTITY file SYSTEM "{tmp_path}/other.txt">]>'

    with pytest.raises(SanitizingError):
        sanitize(doctype.encode() + create_svg("<text>&file;</text>"))
