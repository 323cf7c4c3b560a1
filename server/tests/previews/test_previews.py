from io import BytesIO
from uuid import UUID

import pillow_heif
import pytest
from PIL import ExifTags, Image

from ranzen.previews.tasks import requeue_lost_thumbnails
from ranzen.previews.text import MAX_PREVIEW_BYTES
from ranzen.scanning.tasks import scan_version
from tests.support.clock import advance_clock
from tests.support.files import (
    get_json,
    get_node,
    list_object_keys,
    post_upload,
    update_node,
    upload_file,
)
from tests.support.pdfs import create_form_pdf, create_pdf

ROTATED_90_DEGREES = 6


def create_image(image_format, **options):
    pillow_heif.register_heif_opener()
    output = BytesIO()
    Image.new("RGB", (200, 100), "navy").save(output, image_format, **options)
    return output.getvalue()


def open_thumbnail(user, node):
    return Image.open(BytesIO(user.client.get(f"/nodes/{node['id']}/thumbnail").data))


def get_text_preview(user, content):
    return get_json(user.client.get(f"/nodes/{upload_file(user, 'a', content)['id']}/text"))


def test_photo_thumbnail_is_upright_and_has_no_metadata(teacher):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: ROTATED_90_DEGREES, ExifTags.Base.Artist: "Emma"})

    thumbnail = open_thumbnail(
        teacher, upload_file(teacher, "a.JPG", create_image("JPEG", exif=exif))
    )

    assert (thumbnail.size, dict(thumbnail.getexif())) == ((100, 200), {})


def test_iphone_photo_gets_a_thumbnail(teacher):
    assert upload_file(teacher, "IMG_0001.HEIC", create_image("HEIF"))["hasThumbnail"]


def test_pdf_thumbnail_shows_the_first_page(teacher):
    assert open_thumbnail(teacher, upload_file(teacher, "a.pdf", create_pdf())).height == 768


def test_pdf_thumbnail_shows_a_filled_form_field(teacher):
    node = upload_file(teacher, "a.pdf", create_form_pdf(question=" ", answer="Hypotenuse"))

    darkest_value, _ = open_thumbnail(teacher, node).convert("L").getextrema()

    assert darkest_value < 128


def test_pdf_with_only_an_owner_password_gets_a_thumbnail(teacher):
    assert upload_file(teacher, "a.pdf", create_pdf(owner_password="a"))["hasThumbnail"]


def test_password_protected_pdf_is_clean_without_a_preview(teacher):
    node = upload_file(teacher, "a.pdf", create_pdf(owner_password="a", user_password="b"))

    assert (node["scanState"], node["isEncrypted"], node["hasThumbnail"]) == ("clean", True, False)


def test_damaged_image_is_kept_without_a_thumbnail(teacher):
    node = upload_file(teacher, "a.png", b"not an image")

    assert node["scanState"] == "clean"
    assert teacher.client.get(f"/nodes/{node['id']}/thumbnail").status_code == 404


def test_thumbnail_is_deleted_with_its_file(teacher, run_jobs, object_store):
    node = upload_file(teacher, "a.png", create_image("PNG"))

    update_node(teacher, node["id"], deleted=True)
    teacher.client.delete("/trash")
    run_jobs()

    assert list_object_keys(object_store) == []


def test_thumbnail_job_that_was_lost_is_enqueued_again(teacher, context, job_queue, run_job):
    node = get_json(post_upload(teacher, "a.png", create_image("PNG")))
    scan_version.run(context, UUID(node["latestVersionId"]))
    context.commit()
    job_queue.messages.clear()

    with advance_clock(minutes=6):
        run_job(requeue_lost_thumbnails)

    assert get_node(teacher, node["id"])["hasThumbnail"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_text_preview_reads_the_encodings_that_windows_saves(teacher, encoding):
    preview = get_text_preview(teacher, "Größe: 5 €\r\nÜbung".encode(encoding))

    assert preview == {"text": "Größe: 5 €\nÜbung", "isTruncated": False}


def test_long_text_is_cut_between_characters(teacher):
    preview = get_text_preview(teacher, ("x" + "ü" * MAX_PREVIEW_BYTES).encode())

    assert (set(preview["text"]), preview["isTruncated"]) == ({"x", "ü"}, True)


def test_image_gets_a_thumbnail_once_it_has_its_extension(teacher, run_jobs):
    node = upload_file(teacher, "Scan", create_image("PNG"))

    update_node(teacher, node["id"], name="Scan.png")
    run_jobs()

    assert get_node(teacher, node["id"])["hasThumbnail"]
