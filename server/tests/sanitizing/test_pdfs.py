from base64 import a85encode
from io import BytesIO

import pikepdf
import pypdfium2
import pytest
from pikepdf import Array, Dictionary, Name

from ranzen.sanitizing.errors import SanitizingError
from tests.support.editors import build_photo
from tests.support.pdfs import create_pdf

PHOTO = build_photo(Artist="Emma")


def add_author(pdf):
    with pdf.open_metadata() as metadata:
        metadata["dc:creator"] = ["Emma"]


def add_attachment(pdf):
    pdf.attachments["Noten.txt"] = b"Emma"


def add_drawn_comment(pdf):
    appearance = pdf.make_stream(b"0 0 50 50 re f", Subtype=Name.Form, BBox=[0, 0, 50, 50])
    comment = Dictionary(Subtype=Name.Square, Rect=[0, 0, 50, 50], T="Emma", Contents="Emma")
    comment.AP = Dictionary(N=appearance)
    pdf.pages[0].Annots = Array([pdf.make_indirect(comment)])


def add_photo(pdf, content=PHOTO, filters=Name.DCTDecode, **entries):
    image = pdf.make_stream(content, Subtype=Name.Image, Filter=filters, **entries)
    image.Width, image.Height, image.BitsPerComponent = 40, 20, 8
    image.ColorSpace = Name.DeviceRGB
    name = pdf.pages[0].add_resource(image, Name.XObject)
    pdf.pages[0].contents_add(f"q 200 0 0 100 0 0 cm {name} Do Q".encode())


def add_ascii_photo(pdf):
    add_photo(pdf, a85encode(PHOTO) + b"~>", [Name.ASCII85Decode, Name.DCTDecode])


def add_photo_with_xmp(pdf):
    add_photo(pdf, build_photo(), Metadata=pdf.make_stream(b"Emma"))


def add_photo_on_a_hidden_layer(pdf):
    layer = pdf.make_indirect(Dictionary(Type=Name.OCG, Name="Lösung"))
    pdf.Root.OCProperties = Dictionary(OCGs=[layer], D=Dictionary(OFF=[layer]))
    add_photo(pdf, OC=layer)


EDITS = [
    *(add_author, add_attachment, add_drawn_comment),
    *(add_photo, add_ascii_photo, add_photo_with_xmp, add_photo_on_a_hidden_layer),
]


def create_edited_pdf(edit_pdf):
    output = BytesIO()
    with pikepdf.open(BytesIO(create_pdf())) as pdf:
        edit_pdf(pdf)
        pdf.save(output)
    return output.getvalue()


def decompress_pdf(content):
    output = BytesIO()
    level = pikepdf.StreamDecodeLevel.generalized
    with pikepdf.open(BytesIO(content)) as pdf:
        pdf.save(output, compress_streams=False, stream_decode_level=level)
    return output.getvalue()


def render_page(content):
    return pypdfium2.PdfDocument(content)[0].render().to_pil().tobytes()


@pytest.mark.parametrize("edit_pdf", EDITS)
def test_metadata_is_removed(sanitize, edit_pdf):
    copy = sanitize(create_edited_pdf(edit_pdf))

    assert b"Emma" not in copy + decompress_pdf(copy)


@pytest.mark.parametrize("edit_pdf", EDITS)
def test_page_looks_the_same(sanitize, edit_pdf):
    content = create_edited_pdf(edit_pdf)

    assert render_page(sanitize(content)) == render_page(content)


def test_photo_in_an_ascii_encoding_is_cleaned_too(sanitize):
    with pikepdf.open(BytesIO(sanitize(create_edited_pdf(add_ascii_photo)))) as copy:
        [photo] = copy.pages[0].Resources.XObject.values()

        assert photo.read_raw_bytes() == sanitize(PHOTO)


def test_text_stays_selectable(sanitize):
    page = pypdfium2.PdfDocument(sanitize(create_pdf("Wandertag")))[0]

    assert page.get_textpage().get_text_bounded() == "Wandertag"


def test_pdf_that_only_restricts_editing_is_copied(sanitize):
    assert render_page(sanitize(create_pdf(owner_password="a"))) == render_page(create_pdf())


def test_password_protected_pdf_is_refused(sanitize):
    with pytest.raises(SanitizingError):
        sanitize(create_pdf(owner_password="a", user_password="b"))
