import io

import pytest
from PIL import Image
from sqlalchemy import select

from dev.fake_virus_scanner import EICAR
from ranzen.scanning.models import ScanEvent
from tests.support.editors import EditorClient, build_photo
from tests.support.files import create_document, get_error, get_json


@pytest.fixture
def post_image(editor, teacher, node_id):
    def post_image(content, name="Foto.jpg", user=teacher):
        query = {"generationId": editor.config["generationId"], "name": name}
        path = f"/nodes/{node_id}/document-images"
        return user.client.post(path, query_string=query, data=content)

    return post_image


def test_viewer_can_load_an_inserted_image(post_image, viewer):
    image = get_json(post_image(build_photo()))

    response = viewer.send_request("GET", f"resources/{image['resourceId']}")

    assert Image.open(io.BytesIO(response.data)).size == (40, 20)


def test_token_of_another_document_cannot_load_the_image(post_image, teacher):
    image = get_json(post_image(build_photo()))
    other_editor = EditorClient(teacher, create_document(teacher)["id"])

    assert other_editor.send_request("GET", f"resources/{image['resourceId']}").status_code == 404


def test_photo_is_turned_upright(post_image):
    image = get_json(post_image(build_photo(Orientation=6)))

    assert (image["width"], image["height"]) == (20, 40)


def test_photo_loses_its_metadata(post_image, editor):
    image = get_json(post_image(build_photo(Artist="Emma Schneider")))

    assert b"Emma" not in editor.send_request("GET", f"resources/{image['resourceId']}").data


def test_large_photo_is_scaled_down(post_image):
    assert get_json(post_image(build_photo((4800, 100))))["width"] == 2400


def test_same_image_can_be_inserted_twice(post_image):
    assert get_json(post_image(build_photo())) == get_json(post_image(build_photo()))


@pytest.mark.parametrize(
    ("content", "name", "expected_error"),
    [
        pytest.param(EICAR, "Foto.jpg", (422, "image_blocked"), id="virus"),
        pytest.param(build_photo(), "Foto.exe", (415, "extension_blocked"), id="extension"),
        pytest.param(b"<svg/>", "Foto.svg", (422, "image_unreadable"), id="format"),
        pytest.param(bytes(25_000_001), "Foto.jpg", (413, "payload_too_large"), id="size"),
    ],
)
def test_image_is_refused_with_the_cause(post_image, content, name, expected_error):
    assert get_error(post_image(content, name)) == expected_error


def test_blocked_image_is_in_the_audit(context, post_image):
    post_image(EICAR)

    assert context.session.scalars(select(ScanEvent.file_name)).all() == ["Foto.jpg"]


def test_image_is_refused_while_the_scanner_is_down(post_image, virus_scanner):
    virus_scanner.is_available = False

    assert post_image(build_photo()).status_code == 503


def test_viewer_cannot_insert_an_image(post_image, viewer, student):
    assert post_image(build_photo(), user=student).status_code == 403


def test_viewer_can_load_a_pasted_image(editor, viewer):
    image = get_json(editor.paste_image(build_photo()))

    assert viewer.send_request("GET", f"resources/{image['resourceId']}").status_code == 200


def test_pasted_image_is_scanned(editor):
    assert editor.paste_image(EICAR).json["code"] == "image_blocked"


def test_pasted_image_passes_the_firewall(editor):
    assert editor.paste_image(build_photo(), "image.exe").json["code"] == "extension_blocked"


def test_pasted_image_can_exceed_the_json_body_limit(editor):
    assert editor.paste_image(build_photo() + bytes(1_500_000)).status_code == 201


def test_viewer_cannot_paste_an_image(viewer):
    assert viewer.paste_image(build_photo()).status_code == 403


def test_preview_cannot_paste_an_image(editor, teacher, node_id):
    assert EditorClient(teacher, node_id, "preview").paste_image(build_photo()).status_code == 403
