from datetime import datetime

import pytest
from sqlalchemy import select

from dev.fake_virus_scanner import EICAR
from ranzen.clock import get_current_time
from ranzen.versions.models import VersionPin
from tests.support.assignments import (
    create_assignment,
    download_archive,
    get_assignment,
    list_notification_kinds,
    list_statuses,
    open_submission,
    post_submission_action,
    put_submission,
    submit_assignment,
    update_assignment,
)
from tests.support.clock import advance_clock
from tests.support.files import (
    create_document,
    get_error,
    get_json,
    get_node,
    list_nodes,
    patch_node,
    post_upload,
    update_node,
    upload_file,
)
from tests.support.sharing import post_comment

SUBMITTED_ARCHIVE = {"Emma Schneider/Antwort.txt": b"Pythagoras"}


@pytest.fixture
def receipt(student, submission, answer):
    return submit_assignment(student, submission)


def test_receipt_holds_the_servers_time_and_the_newest_versions(student, submission, answer):
    upload_file(student, "Antwort.txt", b"neu", submission["rootNodeId"])
    start_time = get_current_time()

    receipt = submit_assignment(student, submission)

    assert start_time <= datetime.fromisoformat(receipt["submittedAt"]) <= get_current_time()
    assert [(file["relativePath"], file["versionNumber"]) for file in receipt["files"]] == [
        ("Antwort.txt", 2)
    ]


def test_repeated_hand_in_returns_the_same_receipt(student, submission, receipt):
    assert submit_assignment(student, submission) == receipt


def test_trashed_file_is_not_handed_in(student, submission, answer):
    update_node(student, answer["id"], deleted=True)

    assert submit_assignment(student, submission)["files"] == []


def test_progress_counts_handed_in_work(teacher, assignment, receipt):
    assert get_assignment(teacher, assignment)["progress"] == {
        "studentCount": 2,
        "submittedCount": 1,
    }


def test_statuses_before_the_due_time(teacher, assignment, receipt):
    assert list_statuses(teacher, assignment) == {
        "Emma Schneider": "submitted",
        "Noah Fischer": "open",
    }


def test_statuses_after_the_due_time(teacher, student, assignment, submission):
    with advance_clock(days=2):
        submit_assignment(student, submission)
        statuses = list_statuses(teacher, assignment)

    assert statuses == {"Emma Schneider": "late", "Noah Fischer": "missing"}


def test_work_of_a_student_who_left_stays_with_the_teacher(
    people, teacher, student, assignment, receipt
):
    people.deactivate_user(student)

    assert list_statuses(teacher, assignment)["Emma Schneider"] == "submitted"


def test_handed_in_work_is_read_only_for_the_student(student, receipt):
    response = post_upload(student, "Antwort.txt", b"neu", receipt["rootNodeId"])

    assert get_error(response) == (403, "permission_denied")


def test_edit_after_the_return_does_not_change_the_archive(teacher, student, assignment, receipt):
    post_submission_action(teacher, receipt, "return")

    node = upload_file(student, "Antwort.txt", b"neu", receipt["rootNodeId"])
    update_node(student, node["id"], name="Anders.txt")
    upload_file(student, "Nachtrag.txt", b"neu", receipt["rootNodeId"])

    assert download_archive(teacher, assignment) == SUBMITTED_ARCHIVE


def test_newer_version_marks_the_file_as_superseded(teacher, receipt):
    upload_file(teacher, "Antwort.txt", b"korrigiert", receipt["rootNodeId"])

    [file] = get_json(teacher.client.get(f"/submissions/{receipt['id']}"))["files"]

    assert (file["versionNumber"], file["isSuperseded"]) == (1, True)


def test_handed_in_version_is_protected_from_pruning(context, answer, receipt):
    pinned_ids = context.session.scalars(select(VersionPin.version_id))

    assert list(map(str, pinned_ids)) == [answer["currentVersionId"]]


@pytest.mark.parametrize("user_fixture", ["student", "teacher"])
def test_returned_file_cannot_be_trashed(request, teacher, answer, receipt, user_fixture):
    post_submission_action(teacher, receipt, "return")

    response = patch_node(request.getfixturevalue(user_fixture), answer["id"], deleted=True)

    assert get_error(response) == (403, "permission_denied")


def test_hand_in_after_withdrawal_records_the_new_version(teacher, student, assignment, receipt):
    post_submission_action(student, receipt, "withdraw")
    upload_file(student, "Antwort.txt", b"neu", receipt["rootNodeId"])

    submit_assignment(student, receipt)

    assert download_archive(teacher, assignment) == {"Emma Schneider/Antwort.txt": b"neu"}


@pytest.mark.parametrize("action", ["submit", "withdraw"])
def test_closed_assignment_refuses_the_students_action(
    teacher, student, assignment, receipt, action
):
    update_assignment(teacher, assignment, closed=True)

    assert get_error(post_submission_action(student, receipt, action)) == (409, "assignment_closed")


def test_closed_assignment_cannot_be_started(teacher, student, assignment):
    update_assignment(teacher, assignment, closed=True)

    assert get_error(put_submission(student, assignment)) == (409, "assignment_closed")


@pytest.mark.parametrize("closed", [True, False])
def test_draft_is_editable_only_while_the_assignment_is_open(
    teacher, student, assignment, answer, closed
):
    update_assignment(teacher, assignment, closed=not closed)

    update_assignment(teacher, assignment, closed=closed)

    assert get_node(student, answer["id"])["capabilities"]["canEdit"] is not closed


def test_student_is_notified_of_the_return(teacher, student, receipt):
    post_submission_action(teacher, receipt, "return")

    assert list_notification_kinds(student) == ["submissionReturned", "assignmentCreated"]


def test_student_reads_the_teachers_feedback(teacher, student, receipt):
    post_comment(teacher, receipt["rootNodeId"], "Gut gemacht")

    comments = get_json(student.client.get(f"/nodes/{receipt['rootNodeId']}/comments"))["items"]

    assert [comment["body"] for comment in comments] == ["Gut gemacht"]


def test_draft_cannot_be_returned(teacher, submission):
    assert get_error(post_submission_action(teacher, submission, "return")) == (
        409,
        "not_submitted",
    )


def test_file_that_awaits_its_scan_is_handed_in(teacher, student, assignment, submission, run_jobs):
    post_upload(student, "Antwort.txt", b"Pythagoras", submission["rootNodeId"])
    submit_assignment(student, submission)

    run_jobs()

    assert download_archive(teacher, assignment) == SUBMITTED_ARCHIVE


def test_blocked_replacement_falls_back_to_the_clean_version(
    teacher, student, assignment, submission, answer, run_jobs
):
    post_upload(student, "Antwort.txt", EICAR, submission["rootNodeId"])
    submit_assignment(student, submission)

    run_jobs()

    assert download_archive(teacher, assignment) == SUBMITTED_ARCHIVE


def test_copy_of_a_template_without_an_extension_is_editable(teacher, student, space):
    template = update_node(teacher, create_document(teacher)["id"], name="Blatt 7")

    submission = open_submission(
        student, create_assignment(teacher, space, templateNodeId=template["id"])
    )

    assert list_nodes(student, submission["rootNodeId"])[0]["documentType"] == "text"


def test_document_without_an_extension_is_handed_in_with_one(student, submission):
    document = create_document(student, parent_id=submission["rootNodeId"])
    update_node(student, document["id"], name="Aufgabe 1.2")

    assert submit_assignment(student, submission)["files"][0]["relativePath"] == "Aufgabe 1.2.docx"
