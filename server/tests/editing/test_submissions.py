import pytest
from sqlalchemy import update

from ranzen.editing.models import Generation
from tests.support.assignments import (
    create_assignment,
    download_archive,
    open_submission,
    post_submission_action,
    submit_assignment,
)
from tests.support.editors import read_docx_text
from tests.support.files import get_error, list_nodes


@pytest.fixture
def assignment(people, teacher, student, node_id):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "viewer")
    return create_assignment(teacher, space, templateNodeId=node_id)


@pytest.fixture
def submission(student, assignment):
    return open_submission(student, assignment)


@pytest.fixture(autouse=True)
def editor(open_editor, student, submission):
    """The student's editor, with an unsaved edit to the template's copy."""
    (worksheet,) = list_nodes(student, submission["rootNodeId"])
    editor = open_editor(student, worksheet["id"])
    editor.type_text(" Welt")
    return editor


def test_teacher_receives_live_edits(teacher, student, assignment, submission):
    submit_assignment(student, submission)

    (content,) = download_archive(teacher, assignment).values()
    assert read_docx_text(content) == "Hallo Welt"


def test_open_editor_is_refused_after_handing_in(editor, student, submission):
    submit_assignment(student, submission)

    assert editor.type_text("!") == {"error": "permission_denied"}


def test_live_edits_can_be_handed_in_while_the_scanner_is_down(student, submission, virus_scanner):
    virus_scanner.is_available = False

    (file,) = submit_assignment(student, submission)["files"]

    assert (file["versionNumber"], file["scanState"]) == (2, "error")


def test_handing_in_is_refused_after_a_failed_export(context, student, submission):
    context.session.execute(update(Generation).values(has_export_failed=True))
    context.commit()

    response = post_submission_action(student, submission, "submit")

    assert get_error(response) == (503, "save_in_progress")
