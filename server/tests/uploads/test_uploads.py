import unicodedata
from uuid import uuid4

import pytest

from tests.support.files import (
    create_folder,
    download_file,
    get_error,
    get_json,
    get_node,
    get_used_bytes,
    list_names,
    list_object_keys,
    list_versions,
    post_upload,
    run_concurrently,
    update_node,
    upload_file,
)


def post_with_content_length(user, content, content_length):
    environ = {"CONTENT_LENGTH": str(content_length), "wsgi.input_terminated": True}
    return user.client.post("/uploads?name=a.txt", data=content, environ_overrides=environ)


def test_upload_is_pending_until_its_scan_ends(teacher, run_jobs):
    node = get_json(post_upload(teacher, "Blatt.bin", bytes(2_000_000)))
    assert (node["scanState"], node["sizeBytes"]) == ("pending", 2_000_000)
    assert teacher.client.get(f"/nodes/{node['id']}/content").status_code == 404

    run_jobs()

    assert get_node(teacher, node["id"])["scanState"] == "clean"
    assert get_used_bytes(teacher) == 2_000_000


def test_pending_upload_is_invisible_to_others(people, teacher, student):
    folder = create_folder(teacher)
    people.create_share(teacher, folder["id"], student, "edit")

    node = get_json(post_upload(student, parent_id=folder["id"]))

    assert list_names(teacher, folder["id"]) == []
    assert teacher.client.get(f"/nodes/{node['id']}").status_code == 404


def test_empty_file_is_allowed(teacher):
    assert download_file(teacher, upload_file(teacher, content=b"")["id"]) == b""


def test_form_content_type_leaves_the_body_alone(teacher, run_jobs):
    headers = {"Content-Type": "application/x-www-form-urlencoded"}
    node = get_json(post_upload(teacher, content=b"a=1&b=2", headers=headers))
    run_jobs()

    assert download_file(teacher, node["id"]) == b"a=1&b=2"


@pytest.mark.parametrize(
    "name", ["Übung.txt", "übung.TXT", unicodedata.normalize("NFD", "Übung.txt")]
)
def test_upload_over_an_existing_name_adds_a_version(teacher, name):
    original = upload_file(teacher, "Übung.txt", b"first")

    upload_file(teacher, name, b"second")

    assert list_names(teacher) == ["Übung.txt"]
    assert download_file(teacher, original["id"]) == b"second"


def test_on_conflict_rename_keeps_both(teacher):
    upload_file(teacher, "test.md")

    assert upload_file(teacher, "Test.md", onConflict="rename")["name"] == "Test (2).md"


def test_on_conflict_fail_returns_409(teacher):
    upload_file(teacher)

    assert get_error(post_upload(teacher, onConflict="fail")) == (409, "name_conflict")


def test_upload_never_replaces_a_folder(teacher):
    create_folder(teacher, "Mathe")

    assert upload_file(teacher, "Mathe")["name"] == "Mathe (2)"


def test_upload_never_replaces_someone_elses_unscanned_file(people, teacher, student):
    folder = create_folder(teacher)
    people.create_share(teacher, folder["id"], student, "edit")
    post_upload(student, "a.txt", parent_id=folder["id"])

    assert get_json(post_upload(teacher, "a.txt", parent_id=folder["id"]))["name"] == "a (2).txt"


def test_twenty_simultaneous_uploads_of_one_name_give_twenty_files(people, teacher, run_jobs):
    folder = create_folder(teacher)
    students = [people.create_user("student") for _ in range(20)]
    people.create_share(teacher, folder["id"], people.create_group(*students), "edit")

    def hand_in(user, _index):
        return post_upload(user, "Hausaufgabe.bin", parent_id=folder["id"], onConflict="rename")

    run_concurrently(hand_in, students)
    run_jobs()

    assert len(list_names(teacher, folder["id"])) == 20


def test_repeated_upload_with_the_same_id_adds_nothing(teacher):
    node_id = uuid4()

    for _ in range(2):
        upload_file(teacher, content=b"12345", id=node_id, onConflict="rename")

    assert (list_names(teacher), get_used_bytes(teacher)) == (["a.txt"], 5)


def test_truncated_replacement_leaves_no_trace(people, run_jobs, object_store):
    user = people.create_user(quota_bytes=105)
    node = upload_file(user, content=b"12345")

    response = post_with_content_length(user, bytes(50), 100)
    run_jobs()

    assert get_error(response) == (408, "upload_interrupted")
    assert len(list_versions(user, node["id"])) == len(list_object_keys(object_store)) == 1
    assert post_upload(user, content=bytes(100)).status_code == 201


def test_file_above_1_gb_is_refused_with_the_limit(teacher):
    response = post_with_content_length(teacher, b"", 1_000_000_001)

    assert get_error(response) == (413, "payload_too_large")
    assert response.json["details"] == {"maxBytes": 1_000_000_000}


def test_upload_of_unknown_length_is_refused(teacher):
    response = post_upload(teacher, headers={"Transfer-Encoding": "chunked"})

    assert get_error(response) == (411, "length_required")


def test_upload_into_a_folder_that_is_trashed_meanwhile_is_refused(
    teacher, run_jobs, object_store, monkeypatch
):
    folder = create_folder(teacher)
    put_object = object_store.put_object

    def put_object_and_trash_folder(key, stream):
        put_object(key, stream)
        run_concurrently(lambda user, _: update_node(user, folder["id"], deleted=True), [teacher])

    monkeypatch.setattr(object_store, "put_object", put_object_and_trash_folder)

    assert post_upload(teacher, parent_id=folder["id"]).status_code == 404
    run_jobs()
    assert list_object_keys(object_store) == []
