from tests.support.files import (
    create_folder,
    create_folder_chain,
    download_file,
    get_error,
    get_json,
    get_used_bytes,
    list_names,
    list_nodes,
    list_versions,
    post_copy,
    post_upload,
    update_node,
    upload_file,
)
from tests.support.queries import count_queries


def test_copy_has_the_current_content_as_its_only_version(teacher):
    upload_file(teacher, "a.txt", b"old")
    node = upload_file(teacher, "a.txt", b"new")

    copy = get_json(post_copy(teacher, node["id"]))

    assert copy["name"] == "a (2).txt"
    assert download_file(teacher, copy["id"]) == b"new"
    assert len(list_versions(teacher, copy["id"])) == 1


def test_viewer_copies_a_folder_tree_into_the_own_drive(people, teacher, student):
    folder, subfolder = create_folder_chain(teacher, 2)
    upload_file(teacher, "a.txt", b"12345", subfolder["id"])
    people.create_share(teacher, folder["id"], student)

    copy = get_json(post_copy(student, folder["id"]))

    [subfolder_copy] = list_nodes(student, copy["id"])
    [file_copy] = list_nodes(student, subfolder_copy["id"])
    assert (file_copy["name"], file_copy["ownerId"]) == ("a.txt", str(student.id))
    assert get_used_bytes(student) == 5


def test_copy_leaves_out_trashed_and_unscanned_files(people, teacher, student):
    folder = create_folder(teacher)
    update_node(teacher, upload_file(teacher, parent_id=folder["id"])["id"], deleted=True)
    post_upload(teacher, "pending.txt", parent_id=folder["id"])
    people.create_share(teacher, folder["id"], student)

    assert list_names(student, get_json(post_copy(student, folder["id"]))["id"]) == []


def test_folder_copied_into_itself_is_copied_once(teacher):
    folder = create_folder(teacher)

    assert get_json(post_copy(teacher, folder["id"], folder["id"]))["childCount"] == 0


def test_copy_outlives_its_permanently_deleted_original(teacher, run_jobs):
    node = upload_file(teacher, content=b"content")
    copy = get_json(post_copy(teacher, node["id"]))

    update_node(teacher, node["id"], deleted=True)
    teacher.client.delete("/trash")
    run_jobs()

    assert download_file(teacher, copy["id"]) == b"content"


def test_copy_needs_quota(people):
    user = people.create_user(quota_bytes=15)
    node = upload_file(user, content=bytes(10))

    assert get_error(post_copy(user, node["id"])) == (413, "quota_exceeded")


def test_copy_of_too_many_nodes_is_refused(teacher, monkeypatch):
    monkeypatch.setattr("ranzen.nodes.copying.MAX_COPIED_NODE_COUNT", 2)
    folder = create_folder_chain(teacher, 3)[0]

    assert get_error(post_copy(teacher, folder["id"])) == (422, "copy_limit_exceeded")


def test_query_count_does_not_grow_with_the_copied_files(teacher, context):
    def count_copy_queries(file_count):
        folder_id = create_folder(teacher, f"{file_count} Dateien")["id"]
        for number in range(file_count):
            upload_file(teacher, f"{number}.txt", parentId=folder_id)
        return count_queries(context, lambda: get_json(post_copy(teacher, folder_id)))

    assert count_copy_queries(2) == count_copy_queries(10)
