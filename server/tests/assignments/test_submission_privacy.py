"""The classmate is an editor of the space, the highest role that a class can have."""

import pytest

from tests.support.assignments import (
    open_submission,
    post_submission_action,
    submit_assignment,
)
from tests.support.files import (
    get_error,
    get_json,
    patch_node,
    update_node,
    upload_file,
)
from tests.support.search import search_names
from tests.support.sharing import post_comment, post_link, post_share


def complete_submission(teacher, student, submission):
    node = upload_file(student, "Antwort.txt", b"neu", submission["rootNodeId"])
    update_node(
        student, upload_file(student, parent_id=submission["rootNodeId"])["id"], deleted=True
    )
    submit_assignment(student, submission)
    get_json(post_comment(teacher, node["id"]))
    get_json(post_submission_action(teacher, submission, "return"))


@pytest.mark.parametrize(
    "path",
    [
        "/nodes?parentId={root_id}",
        "/nodes/{root_id}",
        "/assignments",
        "/assignments/{assignment_id}",
        "/spaces/{space_id}/assignments",
        "/trash?spaceId={space_id}",
        "/search?spaceId={space_id}",
        "/search/recent",
        "/search/filters",
        "/notifications",
    ],
)
def test_classmates_response_does_not_change(teacher, student, classmate, space, assignment, path):
    url = path.format(root_id=space.root_node_id, space_id=space.id, assignment_id=assignment["id"])
    expected_response = get_json(classmate.client.get(url))

    complete_submission(teacher, student, open_submission(student, assignment))

    assert get_json(classmate.client.get(url)) == expected_response


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/submissions/{submission_id}"),
        ("POST", "/submissions/{submission_id}/submit"),
        ("GET", "/nodes?parentId={root_id}"),
        ("GET", "/nodes/{root_id}/comments"),
        ("POST", "/uploads?name=a.txt&parentId={root_id}"),
        ("GET", "/nodes/{node_id}"),
        ("GET", "/nodes/{node_id}/content"),
        ("GET", "/nodes/{node_id}/versions"),
        ("POST", "/nodes/{node_id}/edit-session"),
    ],
)
def test_ids_do_not_exist_for_a_classmate(classmate, submission, answer, method, path):
    url = path.format(
        submission_id=submission["id"], root_id=submission["rootNodeId"], node_id=answer["id"]
    )

    assert get_error(classmate.client.open(url, method=method, data=b"x")) == (404, "not_found")


@pytest.mark.parametrize("resource", ["submissions", "archive"])
def test_classmate_cannot_read_the_teachers_views(classmate, assignment, resource):
    response = classmate.client.get(f"/assignments/{assignment['id']}/{resource}")

    assert get_error(response) == (403, "permission_denied")


def test_only_student_and_manager_find_the_content(teacher, student, classmate, admin, answer):
    names = [search_names(user, "Pythagoras") for user in (student, teacher, classmate, admin)]

    assert names == [["Antwort.txt"], ["Antwort.txt"], [], []]


def test_classmate_receives_no_socket_event(
    teacher, student, classmate, space, assignment, connect_socket
):
    socket = connect_socket(classmate.token)
    assert socket.subscribe("space", space.id) is None
    assert socket.subscribe("node", space.root_node_id) is None

    complete_submission(teacher, student, open_submission(student, assignment))

    assert socket.pop_changes() == set()


def test_classmate_cannot_subscribe_to_a_submission(classmate, submission, connect_socket):
    assert (
        connect_socket(classmate.token).subscribe("node", submission["rootNodeId"]) == "not_found"
    )


def test_manager_receives_a_socket_event_on_hand_in(teacher, student, submission, connect_socket):
    socket = connect_socket(teacher.token)

    submit_assignment(student, submission)

    assert socket.pop_changes() == {("user", str(teacher.id))}


@pytest.mark.parametrize("user_fixture", ["student", "teacher"])
def test_submission_cannot_be_shared(request, classmate, answer, user_fixture):
    response = post_share(request.getfixturevalue(user_fixture), answer["id"], classmate)

    assert get_error(response) == (403, "permission_denied")


def test_submission_gets_no_public_link(teacher, answer):
    assert get_error(post_link(teacher, answer["id"])) == (403, "permission_denied")


@pytest.mark.parametrize("user_fixture", ["student", "teacher"])
def test_file_cannot_move_into_the_spaces_tree(request, space, answer, user_fixture):
    response = patch_node(
        request.getfixturevalue(user_fixture), answer["id"], parentId=space.root_node_id
    )

    assert get_error(response) == (403, "permission_denied")
