from tests.support.files import (
    create_document,
    create_folder,
    download_file,
    get_error,
    get_json,
    get_node,
    list_names,
    patch_node,
    post_upload,
    update_node,
    upload_file,
)


def test_rename_to_a_taken_name_gets_a_number(teacher):
    upload_file(teacher, "test.md")
    node = upload_file(teacher, "other.md")

    assert update_node(teacher, node["id"], name="Test.md")["name"] == "Test (2).md"


def test_rename_that_changes_only_case_gets_no_number(teacher):
    node = upload_file(teacher, "test.md")

    assert update_node(teacher, node["id"], name="TEST.md")["name"] == "TEST.md"


def test_on_conflict_fail_returns_409_and_keeps_the_name(teacher):
    create_folder(teacher, "a")
    folder = create_folder(teacher, "b")

    response = patch_node(teacher, folder["id"], name="a", onConflict="fail")

    assert get_error(response) == (409, "name_conflict")
    assert list_names(teacher) == ["a", "b"]


def test_new_extension_changes_the_type_of_a_file(teacher):
    node = upload_file(teacher, "Scan")

    assert update_node(teacher, node["id"], name="Scan.PDF")["mime"] == "application/pdf"


def test_document_stays_editable_without_its_extension(teacher):
    node = create_document(teacher)

    assert update_node(teacher, node["id"], name="Erörterung")["documentType"] == "text"


def test_wrong_office_extension_can_be_taken_back(teacher):
    node = upload_file(teacher, "Notizen.txt")
    update_node(teacher, node["id"], name="Notizen.docx")

    assert update_node(teacher, node["id"], name="Notizen.txt")["mime"] == "text/plain"


def test_tags_are_stored_normalized(teacher):
    folder = create_folder(teacher)

    update_node(teacher, folder["id"], tags=[" algebra", "Algebra", "8b"])

    assert get_node(teacher, folder["id"])["tags"] == ["algebra", "8b"]


def test_rename_based_on_the_current_name_is_no_conflict(teacher):
    node = upload_file(teacher, "a.txt")

    update_node(teacher, node["id"], name="b.txt", expectedName="a.txt")

    assert list_names(teacher) == ["b.txt"]


def test_two_devices_that_choose_the_same_name_do_not_conflict(teacher):
    node = upload_file(teacher, "a.txt")

    for _ in range(2):
        update_node(teacher, node["id"], name="b.txt", expectedName="a.txt")

    assert list_names(teacher) == ["b.txt"]


def test_competing_renames_keep_a_file_twice(teacher):
    node = upload_file(teacher, "a.txt", b"content")
    update_node(teacher, node["id"], name="b.txt")

    copy = update_node(teacher, node["id"], name="c.txt", expectedName="a.txt")

    assert list_names(teacher) == ["b.txt", "c (conflict).txt"]
    assert download_file(teacher, copy["id"]) == b"content"


def test_conflict_copy_of_a_pending_file_waits_for_its_own_scan(teacher, run_jobs):
    node = get_json(post_upload(teacher, "a.txt"))
    update_node(teacher, node["id"], name="b.txt")

    copy = update_node(teacher, node["id"], name="c.txt", expectedName="a.txt")

    assert copy["scanState"] == "pending"
    run_jobs()
    assert get_node(teacher, copy["id"])["scanState"] == "clean"


def test_competing_renames_give_a_folder_the_later_name(teacher):
    folder = create_folder(teacher, "a")
    update_node(teacher, folder["id"], name="b")

    update_node(teacher, folder["id"], name="c", expectedName="a")

    assert list_names(teacher) == ["c (conflict)"]


def test_root_cannot_be_renamed(teacher):
    assert patch_node(teacher, teacher.root_node_id, name="a").status_code == 403
