import pytest

from tests.support.files import get_node, update_node, upload_file
from tests.support.sharing import post_comment, post_share


@pytest.fixture
def file_id(teacher, student):
    file_id = upload_file(teacher)["id"]
    post_share(teacher, file_id, student, "comment")
    return file_id


def list_comments(user, node_id, *fields):
    comments = user.client.get(f"/nodes/{node_id}/comments").json["items"]
    return [tuple(comment[field] for field in fields) for comment in comments]


def test_thread_lists_comments_oldest_first(teacher, student, file_id):
    post_comment(student, file_id, " Um 8 Uhr?\n<b>Wirklich?</b> ")
    post_comment(teacher, file_id, "Ja")

    assert list_comments(student, file_id, "authorName", "body") == [
        ("Emma Schneider", "Um 8 Uhr?\n<b>Wirklich?</b>"),
        ("Lena Kaya", "Ja"),
    ]


def test_owner_may_delete_but_not_edit_the_comments_of_others(teacher, student, file_id):
    post_comment(student, file_id)
    post_comment(teacher, file_id)

    assert list_comments(teacher, file_id, "canEdit", "canDelete") == [(False, True), (True, True)]
    assert list_comments(student, file_id, "canEdit", "canDelete") == [(True, True), (False, False)]


@pytest.mark.parametrize(("body", "is_marked"), [("neu", True), ("alt", False)])
def test_only_a_changed_text_marks_the_comment_as_edited(student, file_id, body, is_marked):
    comment_id = post_comment(student, file_id, "alt").json["id"]

    comment = student.client.patch(f"/comments/{comment_id}", json={"body": body}).json

    assert (comment["body"], comment["editedAt"] is not None) == (body, is_marked)


def test_deleted_comment_leaves_the_thread(teacher, student, file_id):
    comment_id = post_comment(student, file_id).json["id"]

    teacher.client.delete(f"/comments/{comment_id}")

    assert list_comments(student, file_id) == []


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("ä" * 5000, 201), ("ä" * 5001, 422), (" \n", 422), ("a\0", 422)],
    ids=["longest", "too-long", "blank", "nul"],
)
def test_body_is_validated(student, file_id, body, expected_status):
    assert post_comment(student, file_id, body).status_code == expected_status


def test_viewer_does_not_learn_that_comments_exist(teacher, admin, file_id):
    post_share(teacher, file_id, admin, "view")

    post_comment(teacher, file_id)

    assert get_node(admin, file_id)["commentCount"] == 0


def test_trashed_file_takes_no_comment(teacher, student, file_id):
    update_node(teacher, file_id, deleted=True)

    assert post_comment(student, file_id).status_code == 404
