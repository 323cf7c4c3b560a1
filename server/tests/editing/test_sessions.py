from datetime import timedelta

import lxml.html
import pytest
import time_machine

from dev.stack.editor_client import get_text
from ranzen.clock import get_current_time
from ranzen.drives.models import Drive
from ranzen.editing import connections
from ranzen.editing.importing import RETRY_DELAY
from tests.support.editors import EditorClient, create_edit_session
from tests.support.files import get_error, run_concurrently, update_node, upload_file


def test_page_url_is_valid_once(teacher, node_id):
    url = create_edit_session(teacher, node_id)["url"]

    assert [teacher.client.get(url).status_code for _ in range(2)] == [200, 404]


def test_page_url_expires_after_60_seconds(teacher, node_id):
    url = create_edit_session(teacher, node_id)["url"]

    with time_machine.travel(get_current_time() + timedelta(seconds=61)):
        assert teacher.client.get(url).status_code == 404


def test_page_url_needs_the_session_token(client, teacher, node_id):
    assert client.get(create_edit_session(teacher, node_id)["url"]).status_code == 401


def test_page_url_refuses_another_users_token(teacher, student, node_id, edit_share):
    assert student.client.get(create_edit_session(teacher, node_id)["url"]).status_code == 404


def test_page_does_not_contain_the_session_token(teacher, node_id):
    assert teacher.token not in EditorClient(teacher, node_id).page.text


def test_editor_token_is_no_session_token(client, teacher, node_id):
    token = EditorClient(teacher, node_id).config["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_page_escapes_the_file_name(teacher, node_id):
    update_node(teacher, node_id, name='"><img src=x>.docx')

    assert "<img" not in EditorClient(teacher, node_id).page.text


def test_page_preloads_only_common_fonts(teacher, node_id):
    page = lxml.html.fromstring(EditorClient(teacher, node_id).page.text)

    font_urls = page.xpath("//link[@as='font']/@href")
    assert font_urls == ["/static/assets/outfit-latin-400-normal-a.woff2"]


def test_edit_session_refuses_other_file_types(teacher):
    node = upload_file(teacher, "Brief.odt")

    response = teacher.client.post(f"/nodes/{node['id']}/edit-session")

    assert get_error(response) == (422, "validation_failed")


def test_concurrent_first_openers_share_one_import(teacher, node_id):
    first, second = run_concurrently(lambda user, _: EditorClient(user, node_id), [teacher] * 2)

    first.load().document.apply_update(second.load().document.get_update())

    assert get_text(first.document) == "Hallo"


def test_import_job_that_runs_again_does_not_double_the_content(
    teacher, node_id, job_queue, run_jobs
):
    first = EditorClient(teacher, node_id)
    import_messages = list(job_queue.messages)
    first.load()
    job_queue.messages.extend(import_messages)
    run_jobs()

    first.document.apply_update(EditorClient(teacher, node_id).load().document.get_update())

    assert get_text(first.document) == "Hallo"


def test_lost_import_job_is_enqueued_again(teacher, node_id, job_queue):
    editor = EditorClient(teacher, node_id)
    job_queue.messages.clear()

    with time_machine.travel(get_current_time() + RETRY_DELAY):
        assert get_text(editor.load().document) == "Hallo"


@pytest.mark.parametrize(
    ("content", "reason"),
    [(b"not a zip", "damaged"), (bytes.fromhex("d0cf11e0a1b11ae1") + bytes(600), "encrypted")],
    ids=["damaged", "encrypted"],
)
def test_unreadable_file_is_refused_with_the_reason(teacher, content, reason):
    node = upload_file(teacher, "Brief.docx", content)

    response = EditorClient(teacher, node["id"]).send_request("GET", "state")

    assert (response.status_code, response.json["details"]) == (422, {"reason": reason})


def test_full_drive_opens_read_only(context, teacher, node_id):
    context.session.get_one(Drive, teacher.actor.drive_id).quota_bytes = 1
    context.commit()

    assert EditorClient(teacher, node_id).config["access"] == "storageFull"


def test_preview_gets_no_socket(teacher, node_id):
    assert not EditorClient(teacher, node_id, mode="preview").load().connect().is_connected


def test_page_with_another_schema_version_gets_no_socket(teacher, node_id):
    assert not EditorClient(teacher, node_id).load().connect(schema_version=0).is_connected


def test_socket_is_refused_past_the_participant_limit(open_editor, teacher, node_id, monkeypatch):
    monkeypatch.setattr(connections, "MAX_PARTICIPANT_COUNT", 2)

    editors = [open_editor(teacher, node_id) for _ in range(3)]

    assert [editor.is_connected for editor in editors] == [True, True, False]
