"""Updates whose author had not received a co-editor's acknowledged edits."""

import gzip

import pytest
from pycrdt import Doc, Map, XmlElement, XmlFragment, XmlText

from dev.stack.editor_client import record_update
from ranzen.editing.connections import connections, send_status
from ranzen.editing.discarded_content import find_discarded_texts
from ranzen.editing.snapshots import create_snapshot, load_snapshot
from ranzen.web import get_runtime
from tests.support.editors import EditorClient, download_text, read_docx_text
from tests.support.files import get_json, list_versions

INSERTED_TEXT = "schöne 🌍"


def delete_paragraph(paragraph):
    del paragraph.parent.children[0]


def delete_first_character(paragraph):
    del paragraph.children[0][0]


def insert_text(paragraph):
    paragraph.children[0].insert(len("Hallo"), f" {INSERTED_TEXT}")


@pytest.fixture
def late_editor(editor, co_editor):
    """Has reconnected after a co-editor typed into the first paragraph and left."""
    editor.disconnect()
    co_editor.emit("update", record_update(co_editor.document, insert_text))
    co_editor.disconnect()
    return editor.connect()


def send_change(editor, change_paragraph):
    return editor.emit("update", record_update(editor.document, change_paragraph), 0)


def deliver_unsent_deletion(editor, user, node_id):
    update = record_update(editor.document, delete_paragraph)
    body = {"generationId": editor.config["generationId"], "update": update}
    return get_json(user.client.post(f"/nodes/{node_id}/document-updates", json=body))


def download_first_save(user, node_id):
    with user.client.get(f"/nodes/{node_id}/versions/2/content") as response:
        return read_docx_text(response.data)


def test_late_deletion_returns_the_co_editors_text(late_editor):
    acknowledgement = send_change(late_editor, delete_paragraph)

    assert acknowledgement["discardedTexts"] == [f"Hallo {INSERTED_TEXT}"]


def test_late_deletion_first_saves_the_co_editors_text(late_editor, teacher, node_id):
    send_change(late_editor, delete_paragraph)

    assert download_first_save(teacher, node_id) == f"Hallo {INSERTED_TEXT}"


def test_late_deletion_is_applied(late_editor, teacher, node_id):
    send_change(late_editor, delete_paragraph)

    assert download_text(teacher, node_id) == ""


def test_state_holds_no_discarded_text(late_editor, teacher, node_id):
    send_change(late_editor, delete_paragraph)

    state = EditorClient(teacher, node_id, "preview").send_request("GET", "state").data
    assert INSERTED_TEXT.encode() not in gzip.decompress(state)


def test_late_update_that_discards_nothing_adds_no_version(late_editor, teacher, node_id):
    send_change(late_editor, delete_first_character)

    assert len(list_versions(teacher, node_id)) == 1


def test_late_deletion_of_received_text_returns_nothing(late_editor):
    assert send_change(late_editor.load(), delete_paragraph)["discardedTexts"] == []


def test_unsent_deletion_first_saves_the_co_editors_text(late_editor, teacher, node_id):
    deliver_unsent_deletion(late_editor, teacher, node_id)

    assert download_first_save(teacher, node_id) == f"Hallo {INSERTED_TEXT}"


def test_unsent_deletion_returns_the_co_editors_text(late_editor, teacher, node_id):
    delivery = deliver_unsent_deletion(late_editor, teacher, node_id)

    assert delivery["discardedTexts"] == [f"Hallo {INSERTED_TEXT}"]


def test_deletion_on_a_stalled_socket_returns_the_co_editors_text(app, editor, co_editor):
    co_editor.emit("update", record_update(co_editor.document, insert_text))
    co_editor.disconnect()
    (connection,) = connections.values()
    for _ in range(2):
        send_status(get_runtime(app), connection)

    assert send_change(editor, delete_paragraph)["discardedTexts"] == [f"Hallo {INSERTED_TEXT}"]


@pytest.mark.parametrize(
    ("content_type", "expected_texts"), [(XmlText, ["Katze"]), (XmlElement, [])]
)
def test_deleted_slide_discards_content_that_was_added_meanwhile(content_type, expected_texts):
    text_box = XmlFragment()
    document = Doc({"slides": Map({"first": Map({"text": text_box})})})
    late_document = load_snapshot(create_snapshot(document))
    text_box.children.append(content_type("Katze"))
    del late_document.get("slides", type=Map)["first"]

    update = late_document.get_update(document.get_state())

    assert find_discarded_texts(create_snapshot(document), update) == expected_texts
