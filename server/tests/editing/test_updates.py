import base64
import gzip

import pytest

from dev.stack.editor_client import append_text, get_text, record_update
from ranzen.editing.connections import connections, send_status
from ranzen.web import get_runtime
from tests.support.editors import EditorClient
from tests.support.files import get_json, update_node


def delete_last_text(editor):
    def delete_text(paragraph):
        del paragraph.children[len(paragraph.children) - 1]

    editor.emit("update", record_update(editor.document, delete_text))


def test_acknowledged_update_is_in_the_stored_state(editor, teacher, node_id):
    editor.type_text(" Welt")

    assert get_text(EditorClient(teacher, node_id).load().document) == "Hallo Welt"


def test_updates_are_numbered_in_order(editor, co_editor):
    acknowledgements = [editor.type_text("a"), co_editor.type_text("b")]

    assert acknowledgements == [{"sequence": 1}, {"sequence": 2}]


def test_viewer_receives_updates(editor, viewer):
    editor.type_text(" Welt")

    (message,) = viewer.receive_events("update")
    viewer.document.apply_update(base64.b64decode(message["update"]))

    assert get_text(viewer.document) == "Hallo Welt"


def test_update_that_is_sent_twice_applies_once(editor):
    update = append_text(editor.document, " Welt")

    editor.emit("update", update)
    editor.emit("update", update)

    assert get_text(editor.load().document) == "Hallo Welt"


def test_sync_returns_missed_updates(editor, viewer):
    editor.type_text(" Welt")

    viewer.document.apply_update(viewer.emit("sync", viewer.document.get_state())["update"])

    assert get_text(viewer.document) == "Hallo Welt"


@pytest.mark.parametrize("update", ["not base64!", "/////w==", "", 7])
def test_malformed_update_is_refused(editor, update):
    assert editor.emit("update", update) == {"error": "validation_failed"}


def test_viewers_update_is_refused(viewer):
    assert viewer.type_text("x") == {"error": "permission_denied"}


def test_state_holds_no_deleted_text(editor, viewer):
    editor.type_text("Lösung: 42")
    editor.load()
    delete_last_text(editor)

    assert "Lösung".encode() not in gzip.decompress(viewer.send_request("GET", "state").data)


def test_sync_holds_no_deleted_text(editor, viewer):
    editor.type_text("Lösung: 42")
    delete_last_text(editor)

    assert "Lösung".encode() not in viewer.emit("sync", b"\x00")["update"]


@pytest.mark.parametrize("is_paragraph_deleted", [True, False])
def test_unsent_update_reports_whether_its_text_was_deleted(
    editor, co_editor, teacher, node_id, is_paragraph_deleted
):
    def delete_paragraph(paragraph):
        del paragraph.parent.children[0]

    update = append_text(editor.document, "Hund")
    if is_paragraph_deleted:
        co_editor.emit("update", record_update(co_editor.document, delete_paragraph))
    text_id = {"client": editor.document.client_id, "clock": 0}
    body = {"generationId": editor.config["generationId"], "update": update, "textIds": [text_id]}

    response = teacher.client.post(f"/nodes/{node_id}/document-updates", json=body)

    assert get_json(response)["deletedTextIds"] == ([text_id] if is_paragraph_deleted else [])


def test_presence_carries_the_name_from_the_directory(editor, co_editor):
    co_editor.emit("presence", "AQ==")

    (message,) = editor.receive_events("presence")

    assert message["user"]["name"] == "Emma Schneider"


def test_editor_turns_read_only_when_edit_is_revoked(teacher, edit_share, co_editor):
    teacher.client.patch(f"/shares/{edit_share.id}", json={"permission": "view"})

    assert co_editor.receive_access() == "view"


def test_update_is_refused_after_edit_is_revoked(teacher, edit_share, co_editor):
    teacher.client.patch(f"/shares/{edit_share.id}", json={"permission": "view"})

    assert co_editor.type_text("x") == {"error": "permission_denied"}


def test_socket_closes_when_the_share_is_revoked(teacher, edit_share, co_editor):
    teacher.client.delete(f"/shares/{edit_share.id}")

    assert not co_editor.is_connected


def test_socket_closes_when_the_file_is_trashed(teacher, node_id, editor):
    update_node(teacher, node_id, deleted=True)

    assert not editor.is_connected


def test_socket_closes_at_sign_out(teacher, editor):
    teacher.client.post("/auth/logout")

    assert not editor.is_connected


def test_editor_token_ends_at_sign_out(teacher, editor):
    teacher.client.post("/auth/logout")

    assert editor.send_request("GET", "state").status_code == 401


def test_periodic_status_closes_a_socket_whose_revocation_was_not_announced(
    app, context, edit_share, co_editor
):
    context.session.delete(edit_share)
    context.commit()
    (connection,) = connections.values()

    send_status(get_runtime(app), connection)

    assert not co_editor.is_connected
