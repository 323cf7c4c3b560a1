from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
import time_machine
from sqlalchemy import func, select, update

from dev.stack.editor_client import get_text
from ranzen.clock import get_current_time
from ranzen.drives.models import Drive
from ranzen.editing import saving
from ranzen.editing.generations import find_open_generation, is_replacement_pending
from ranzen.editing.models import EditSession, Generation
from ranzen.editing.tasks import delete_unused_generations, enqueue_due_saves
from ranzen.scanning.tasks import purge_blocked_versions
from ranzen.subprocess_limits import SubprocessLimitError
from tests.support.editors import build_docx, download_text, read_docx_text
from tests.support.files import create_folder, get_json, list_versions, update_node, upload_file
from tests.support.sharing import create_link


@pytest.fixture
def run_job_later(context, run_jobs):
    def run_job_later(job, delay):
        with time_machine.travel(get_current_time() + delay):
            job.run(context)
            context.commit()
            run_jobs()

    return run_job_later


def list_version_numbers(user, node_id):
    return [version["number"] for version in list_versions(user, node_id)]


def count_generations(context):
    return context.session.scalar(select(func.count(Generation.id)))


def test_each_explicit_save_adds_a_version(editor, teacher, node_id):
    for text in ("a", "b"):
        editor.type_text(text)
        editor.save()

    assert list_version_numbers(teacher, node_id) == [3, 2, 1]


def test_opening_without_editing_adds_no_version(editor, teacher, node_id, run_jobs):
    editor.save()
    editor.disconnect()
    run_jobs()

    assert list_version_numbers(teacher, node_id) == [1]


def test_last_editor_leaving_adds_a_version(editor, viewer, teacher, node_id, run_jobs):
    editor.type_text("a")
    editor.disconnect()
    run_jobs()

    assert list_version_numbers(teacher, node_id) == [2, 1]


def test_leaving_before_a_co_editor_adds_no_version(editor, co_editor, teacher, node_id, run_jobs):
    editor.type_text("a")
    editor.disconnect()
    run_jobs()

    assert list_version_numbers(teacher, node_id) == [1]


def test_socket_that_ends_without_disconnect_leads_to_a_version(
    editor, teacher, node_id, run_job_later
):
    editor.type_text("a")

    run_job_later(enqueue_due_saves, timedelta(seconds=30))

    assert list_version_numbers(teacher, node_id) == [2, 1]


@pytest.mark.parametrize(("minutes", "expected_numbers"), [(5, [1]), (10, [2, 1])])
def test_ten_minutes_of_editing_add_a_version(
    context, editor, teacher, node_id, run_job_later, minutes, expected_numbers
):
    editor.type_text("a")
    lease_end = get_current_time() + timedelta(hours=1)
    context.session.execute(update(EditSession).values(connected_until=lease_end))

    run_job_later(enqueue_due_saves, timedelta(minutes=minutes))

    assert list_version_numbers(teacher, node_id) == expected_numbers


def test_version_names_the_author_of_the_last_edit(editor, co_editor, teacher, node_id):
    co_editor.type_text("a")
    editor.save()

    assert list_versions(teacher, node_id)[0]["authorName"] == "Emma Schneider"


def test_download_contains_live_edits(editor, teacher, node_id):
    editor.type_text(" Welt")

    assert download_text(teacher, node_id) == "Hallo Welt"


def test_download_that_accepts_stale_content_adds_no_version(editor, teacher, node_id):
    editor.type_text(" Welt")

    headers = {"Cache-Control": "max-stale"}
    response = teacher.client.get(f"/nodes/{node_id}/content", headers=headers, buffered=True)

    assert response.status_code == 200
    assert list_version_numbers(teacher, node_id) == [1]


def test_download_returns_the_clean_version_while_the_scanner_is_down(
    editor, teacher, node_id, virus_scanner
):
    editor.type_text(" Welt")
    virus_scanner.is_available = False

    assert download_text(teacher, node_id) == "Hallo"


def test_pending_save_is_no_replacement_for_a_generation_loaded_before_it(context, editor, node_id):
    editor.type_text("a")
    generation = find_open_generation(context, node_id)
    with context.runtime.open_context() as job_context:
        saving.save_document.run(job_context, generation.id, generation.last_sequence)

    assert not is_replacement_pending(context, generation)


def test_copy_contains_live_edits(editor, teacher, node_id):
    editor.type_text(" Welt")

    copy = get_json(teacher.client.post(f"/nodes/{node_id}/copy", json={}))

    assert download_text(teacher, copy["id"]) == "Hallo Welt"


def test_zip_file_of_a_folder_link_contains_live_edits(client, editor, teacher, node_id):
    folder_id = create_folder(teacher, "Post")["id"]
    update_node(teacher, node_id, parentId=folder_id)
    token = create_link(teacher, folder_id)["token"]
    editor.type_text(" Welt")

    archive = ZipFile(BytesIO(client.get(f"/public/{token}/nodes/{folder_id}/content").data))

    assert read_docx_text(archive.read("Post/Brief.docx")) == "Hallo Welt"


def test_save_is_not_refused_for_quota(context, editor, teacher, node_id):
    context.session.get_one(Drive, teacher.actor.drive_id).quota_bytes = 1
    context.commit()
    editor.type_text(" Welt")

    assert download_text(teacher, node_id) == "Hallo Welt"


def test_viewer_cannot_save(viewer):
    assert viewer.save().status_code == 403


def test_failed_export_is_repeated_later(editor, teacher, node_id, run_jobs, run_job_later):
    def fail_export(*_arguments):
        raise SubprocessLimitError

    editor.type_text(" Welt")
    editor.disconnect()
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(saving, "export_file", fail_export)
        with pytest.raises(SubprocessLimitError):
            run_jobs()

    run_job_later(enqueue_due_saves, timedelta(minutes=10))

    assert download_text(teacher, node_id) == "Hallo Welt"


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [
        ("GET", "content", 503),
        ("POST", "copy", 503),
        ("GET", "versions/1/content", 200),
        ("POST", "versions/1/restore", 201),
    ],
)
def test_failed_export_refuses_only_what_would_lack_the_edits(
    context, editor, teacher, node_id, method, path, expected_status
):
    editor.type_text(" Welt")
    context.session.execute(update(Generation).values(has_export_failed=True))
    context.commit()

    response = teacher.client.open(
        f"/nodes/{node_id}/{path}", method=method, json={}, buffered=True
    )

    assert response.status_code == expected_status


def test_replacement_long_after_a_blocked_save_reaches_the_editor(
    editor, open_editor, teacher, node_id, virus_scanner, run_job_later
):
    editor.type_text(" Welt")
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(virus_scanner, "scan_stream", lambda _stream: "Doc.Dropper")
        editor.save()
    run_job_later(purge_blocked_versions, timedelta(days=8))

    upload_file(teacher, "Brief.docx", build_docx("Neu"))

    assert get_text(open_editor(teacher, node_id).document) == "Neu"


def test_unused_generation_is_deleted_after_90_days(context, editor, run_job_later):
    run_job_later(delete_unused_generations, timedelta(days=91))

    assert count_generations(context) == 0


def test_generation_with_unsaved_edits_is_never_deleted(
    editor, open_editor, teacher, node_id, run_job_later
):
    editor.type_text(" Welt")

    run_job_later(delete_unused_generations, timedelta(days=91))

    assert get_text(open_editor(teacher, node_id).document) == "Hallo Welt"


def test_permanent_deletion_removes_the_generation(context, editor, teacher, node_id):
    update_node(teacher, node_id, deleted=True)

    teacher.client.delete(f"/trash/{node_id}")

    assert count_generations(context) == 0
