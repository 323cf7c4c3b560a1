from dev.fake_virus_scanner import EICAR
from dev.stack.editor_client import append_text, get_text
from tests.support.editors import build_docx, download_text
from tests.support.files import (
    create_document,
    list_nodes,
    list_versions,
    post_upload,
    upload_file,
)


def post_unsent_update(user, node_id, editor, text):
    update = append_text(editor.document, text)
    body = {"generationId": editor.config["generationId"], "update": update}
    return user.client.post(f"/nodes/{node_id}/document-updates", json=body)


def read_texts_by_name(user):
    return {node["name"]: download_text(user, node["id"]) for node in list_nodes(user)}


def test_restore_first_saves_live_edits(editor, teacher, node_id):
    editor.type_text(" Welt")

    teacher.client.post(f"/nodes/{node_id}/versions/1/restore")

    sources = [version["source"] for version in list_versions(teacher, node_id)]
    assert sources == ["restore", "editor", "upload"]


def test_editor_reopens_with_the_restored_content(editor, open_editor, teacher, node_id):
    editor.type_text(" Welt")

    teacher.client.post(f"/nodes/{node_id}/versions/1/restore")

    assert get_text(open_editor(teacher, node_id).document) == "Hallo"


def test_editor_is_read_only_while_a_replacement_is_pending(editor, teacher):
    post_upload(teacher, "Brief.docx", build_docx("Neu"))

    assert editor.receive_access() == "replacementPending"


def test_editor_stays_read_only_while_a_replacements_scan_fails(editor, teacher, virus_scanner):
    virus_scanner.is_available = False

    upload_file(teacher, "Brief.docx", build_docx("Neu"))

    assert editor.receive_access() == "replacementPending"


def test_editor_reloads_after_a_clean_replacement(editor, teacher):
    upload_file(teacher, "Brief.docx", build_docx("Neu"))

    assert editor.receive_access() == "replaced"


def test_editing_continues_after_a_blocked_replacement(editor, teacher):
    upload_file(teacher, "Brief.docx", EICAR)

    assert editor.receive_access() == "edit"


def test_replacement_conflicts_with_unsaved_live_edits(editor, teacher, node_id):
    (version,) = list_versions(teacher, node_id)
    editor.type_text(" Welt")

    upload_file(teacher, "Brief.docx", build_docx("Neu"), baseVersionId=version["id"])

    expected_texts = {"Brief.docx": "Hallo Welt", "Brief (conflict).docx": "Neu"}
    assert read_texts_by_name(teacher) == expected_texts


def test_edit_that_crosses_a_replacement_becomes_a_conflict_copy(editor, teacher, run_jobs):
    post_upload(teacher, "Brief.docx", build_docx("Neu"))
    editor.type_text(" Welt")
    run_jobs()

    expected_texts = {"Brief.docx": "Neu", "Brief (conflict).docx": "Hallo Welt"}
    assert read_texts_by_name(teacher) == expected_texts


def test_unsent_update_reaches_the_file(editor, teacher, node_id):
    editor.disconnect()

    post_unsent_update(teacher, node_id, editor, " Welt")

    assert download_text(teacher, node_id) == "Hallo Welt"


def test_unsent_update_can_exceed_the_json_body_limit(editor, teacher, node_id):
    assert post_unsent_update(teacher, node_id, editor, "x" * 1_500_000).status_code == 200


def test_unsent_updates_to_replaced_content_share_one_conflict_copy(
    editor, teacher, node_id, run_jobs
):
    upload_file(teacher, "Brief.docx", build_docx("Neu"))
    editor.disconnect()

    for text in (" liebe", " Welt"):
        post_unsent_update(teacher, node_id, editor, text)
        run_jobs()

    expected_texts = {"Brief.docx": "Neu", "Brief (conflict).docx": "Hallo liebe Welt"}
    assert read_texts_by_name(teacher) == expected_texts


def test_recipients_conflict_copy_goes_to_their_own_drive(
    co_editor, teacher, student, node_id, run_jobs
):
    upload_file(teacher, "Brief.docx", build_docx("Neu"))
    co_editor.disconnect()

    post_unsent_update(student, node_id, co_editor, " Welt")
    run_jobs()

    assert read_texts_by_name(student) == {"Brief (conflict).docx": "Hallo Welt"}


def test_unsent_update_needs_the_edit_right(viewer, student, node_id):
    assert post_unsent_update(student, node_id, viewer, "x").status_code == 403


def test_unsent_update_refuses_the_generation_of_another_node(viewer, student):
    own_node = create_document(student)

    assert post_unsent_update(student, own_node["id"], viewer, "x").status_code == 404
