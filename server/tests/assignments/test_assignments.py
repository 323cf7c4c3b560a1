import pytest

from tests.support.assignments import (
    build_due_time,
    create_assignment,
    list_notification_kinds,
    open_submission,
    post_assignment,
    submit_assignment,
    update_assignment,
)
from tests.support.files import (
    download_file,
    get_error,
    get_json,
    get_node,
    get_used_bytes,
    list_nodes,
    run_concurrently,
    update_node,
    upload_file,
)


@pytest.fixture
def template(teacher):
    return upload_file(teacher, "Blatt.txt", b"Aufgabe 1")


@pytest.fixture
def worksheet_assignment(teacher, space, template):
    return create_assignment(teacher, space, templateNodeId=template["id"])


def download_copies(user, assignment):
    nodes = list_nodes(user, open_submission(user, assignment)["rootNodeId"])
    return {node["name"]: download_file(user, node["id"]) for node in nodes}


def list_titles(user, path):
    return [item["title"] for item in get_json(user.client.get(path))["items"]]


def test_students_are_notified_of_a_new_assignment(assignment, student):
    assert list_notification_kinds(student) == ["assignmentCreated"]


@pytest.mark.parametrize(
    "body", [{"title": " "}, {"dueAt": "2027-01-01T10:00:00"}, {"instructions": "x" * 5001}]
)
def test_invalid_assignment_returns_422(teacher, space, body):
    assert get_error(post_assignment(teacher, space, **body)) == (422, "validation_failed")


def test_staff_space_takes_no_assignments(people, teacher):
    response = post_assignment(teacher, people.create_space(teacher, type="staff"))

    assert get_error(response) == (422, "validation_failed")


def test_update_changes_only_the_given_fields(teacher, worksheet_assignment):
    updated_assignment = update_assignment(teacher, worksheet_assignment, title="Blatt 8")

    assert updated_assignment == worksheet_assignment | {"title": "Blatt 8"}


def test_each_student_edits_an_own_copy_of_the_template(student, classmate, worksheet_assignment):
    root_id = open_submission(student, worksheet_assignment)["rootNodeId"]

    upload_file(student, "Blatt.txt", b"Antwort", root_id)

    assert download_copies(student, worksheet_assignment) == {"Blatt.txt": b"Antwort"}
    assert download_copies(classmate, worksheet_assignment) == {"Blatt.txt": b"Aufgabe 1"}


def test_opening_on_two_devices_at_once_creates_one_copy(student, worksheet_assignment):
    run_concurrently(lambda user, _: open_submission(user, worksheet_assignment), [student] * 2)

    assert list(download_copies(student, worksheet_assignment)) == ["Blatt.txt"]


def test_later_change_of_the_template_reaches_no_student(teacher, student, worksheet_assignment):
    node = upload_file(teacher, "Blatt.txt", b"Musterloesung")
    update_node(teacher, node["id"], name="Lösung.txt")

    assert download_copies(student, worksheet_assignment) == {"Blatt.txt": b"Aufgabe 1"}


def test_new_template_is_added_beside_existing_work(teacher, student, assignment, answer, template):
    update_assignment(teacher, assignment, templateNodeId=template["id"])

    expected_files = {"Antwort.txt": b"Pythagoras", "Blatt.txt": b"Aufgabe 1"}
    assert download_copies(student, assignment) == expected_files


def test_removed_template_is_not_copied(teacher, student, worksheet_assignment):
    update_assignment(teacher, worksheet_assignment, templateNodeId=None)

    assert download_copies(student, worksheet_assignment) == {}


def test_unreadable_file_cannot_be_the_template(teacher, student, space):
    response = post_assignment(teacher, space, templateNodeId=upload_file(student)["id"])

    assert get_error(response) == (403, "permission_denied")


def test_title_with_a_slash_gives_a_valid_submission_name(teacher, student, space):
    submission = open_submission(student, create_assignment(teacher, space, title="S. 12/13"))

    assert get_node(student, submission["rootNodeId"])["name"] == "S. 12_13 – Emma Schneider"


def test_open_assignments_are_listed_by_due_date(teacher, student, space):
    for title, days in (("Später", 5), ("Überfällig", -1), ("Bald", 1)):
        create_assignment(teacher, space, title=title, dueAt=build_due_time(days))

    assert list_titles(student, "/assignments") == ["Überfällig", "Bald", "Später"]


def test_submitted_and_closed_assignments_are_not_open(teacher, student, space, submission):
    submit_assignment(student, submission)
    update_assignment(teacher, create_assignment(teacher, space), closed=True)

    assert list_titles(student, "/assignments") == []


def test_space_lists_closed_assignments_last(teacher, space, assignment):
    closed = create_assignment(teacher, space, title="Alt", dueAt=build_due_time(days=9))
    update_assignment(teacher, closed, closed=True)

    assert list_titles(teacher, f"/spaces/{space.id}/assignments") == ["Blatt 7", "Alt"]


def test_submission_counts_toward_the_quota_of_the_space(teacher, student, space, answer):
    space_usage = get_json(teacher.client.get(f"/spaces/{space.id}"))["usedBytes"]

    assert (space_usage, get_used_bytes(student)) == (answer["sizeBytes"], 0)


def test_deleting_an_assignment_deletes_its_submissions(
    teacher, student, assignment, submission, answer, object_store, run_jobs
):
    submit_assignment(student, submission)

    teacher.client.delete(f"/assignments/{assignment['id']}")
    run_jobs()

    assert get_error(student.client.get(f"/nodes/{answer['id']}")) == (404, "not_found")
    assert list(object_store.list_objects("")) == []
