import pytest

from dev.fake_virus_scanner import EICAR
from tests.support.files import (
    download_file,
    get_json,
    list_names,
    post_upload,
    update_node,
    upload_file,
)


@pytest.fixture
def original(teacher):
    return upload_file(teacher, "a.txt", b"version 1")


def replace_file(user, base, content=b"replacement"):
    query = {"id": base["id"], "baseVersionId": base["latestVersionId"]}
    return get_json(post_upload(user, base["name"], content, **query))


def test_stale_replacement_becomes_a_conflict_copy(teacher, original, run_jobs):
    upload_file(teacher, "a.txt", b"from B")

    copy = replace_file(teacher, original, b"from A")
    run_jobs()

    assert copy["name"] == "a (conflict).txt"
    assert download_file(teacher, copy["id"]) == b"from A"
    assert download_file(teacher, original["id"]) == b"from B"


def test_pending_version_counts_as_a_change(teacher, original):
    post_upload(teacher, "a.txt")

    assert replace_file(teacher, original)["name"] == "a (conflict).txt"


def test_blocked_version_is_no_change(teacher, original):
    upload_file(teacher, "a.txt", EICAR)

    assert replace_file(teacher, original)["id"] == original["id"]


def test_device_does_not_conflict_with_its_own_pending_replacement(teacher, original):
    replace_file(teacher, replace_file(teacher, original))

    assert list_names(teacher) == ["a.txt"]


def test_replacement_follows_a_renamed_file(teacher, original, run_jobs):
    update_node(teacher, original["id"], name="b.txt")

    replace_file(teacher, original, b"replacement")
    run_jobs()

    assert list_names(teacher) == ["b.txt"]
    assert download_file(teacher, original["id"]) == b"replacement"


def test_replacement_of_a_trashed_file_is_refused(teacher, original):
    update_node(teacher, original["id"], deleted=True)

    assert post_upload(teacher, id=original["id"]).status_code == 404


def test_recipient_of_one_file_gets_the_conflict_copy(people, teacher, student, original):
    people.create_share(teacher, original["id"], student, "edit")
    upload_file(teacher, "a.txt", b"version 2")

    replace_file(student, original)

    assert (list_names(student), list_names(teacher)) == (["a (conflict).txt"], ["a.txt"])
