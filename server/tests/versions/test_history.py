import hashlib

import pytest

from tests.support.files import (
    create_document,
    download_file,
    get_error,
    get_json,
    get_used_bytes,
    list_versions,
    post_upload,
    upload_file,
)


@pytest.fixture
def node_id(teacher):
    upload_file(teacher, content=b"first")
    return upload_file(teacher, content=b"second")["id"]


def restore_version(user, node_id, number):
    return user.client.post(f"/nodes/{node_id}/versions/{number}/restore")


def test_versions_are_listed_newest_first(teacher, node_id):
    versions = list_versions(teacher, node_id)

    assert [(item["number"], item["sizeBytes"], item["isCurrent"]) for item in versions] == [
        (2, 6, True),
        (1, 5, False),
    ]


def test_version_has_author_and_hash_but_no_object_key(teacher, node_id):
    version = list_versions(teacher, node_id)[0]

    assert version["authorName"] == "Lena Kaya"
    assert version["sha256"] == hashlib.sha256(b"second").hexdigest()
    assert "objectKey" not in version


def test_new_document_is_clean_version_1(teacher):
    node = create_document(teacher)

    assert node["scanState"] == "clean"
    assert [version["number"] for version in list_versions(teacher, node["id"])] == [1]


def test_restore_adds_a_version_with_the_earlier_content(teacher, node_id):
    version = get_json(restore_version(teacher, node_id, 1))

    assert (version["number"], version["restoredFromNumber"], version["isCurrent"]) == (3, 1, True)
    assert download_file(teacher, node_id) == b"first"


def test_restored_version_is_charged(teacher, node_id):
    restore_version(teacher, node_id, 1)

    assert get_used_bytes(teacher) == 5 + 6 + 5


def test_earlier_version_can_be_downloaded(teacher, node_id):
    assert teacher.client.get(f"/nodes/{node_id}/versions/1/content").data == b"first"


def test_pending_version_can_be_neither_downloaded_nor_restored(teacher, node_id):
    post_upload(teacher, content=b"unscanned")

    assert teacher.client.get(f"/nodes/{node_id}/versions/3/content").status_code == 404
    assert restore_version(teacher, node_id, 3).status_code == 404


def test_pending_version_is_listed_only_for_its_author(people, teacher, student, node_id):
    people.create_share(teacher, node_id, student, "edit")
    post_upload(teacher, content=b"unscanned")

    assert list_versions(teacher, node_id)[0]["scanState"] == "pending"
    assert len(list_versions(student, node_id)) == 2


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "versions"), ("GET", "versions/1/content"), ("POST", "versions/1/restore")],
)
def test_commenter_has_no_access_to_versions(people, teacher, student, node_id, method, path):
    people.create_share(teacher, node_id, student, "comment")

    response = student.client.open(f"/nodes/{node_id}/{path}", method=method)

    assert get_error(response) == (403, "permission_denied")
