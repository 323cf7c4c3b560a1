import pytest

from ranzen.objects.tasks import delete_due_objects
from ranzen.trash.tasks import purge_expired_trash
from tests.support.clock import advance_clock
from tests.support.files import (
    create_folder,
    download_file,
    get_error,
    get_json,
    get_used_bytes,
    list_names,
    list_object_keys,
    list_versions,
    patch_node,
    update_node,
    upload_file,
)


@pytest.fixture
def folder(teacher):
    return create_folder(teacher, "Mathe")


@pytest.fixture
def file(teacher, folder):
    upload_file(teacher, "a.txt", b"old", folder["id"])
    return upload_file(teacher, "a.txt", b"newer", folder["id"])


def list_trash(user, space_id=None):
    return get_json(user.client.get("/trash", query_string={"spaceId": space_id}))["items"]


def test_trashed_folder_is_one_entry_and_hides_its_content(teacher, folder, file):
    update_node(teacher, folder["id"], deleted=True)

    assert [entry["name"] for entry in list_trash(teacher)] == ["Mathe"]
    assert list_names(teacher) == []
    assert teacher.client.get(f"/nodes/{file['id']}/content").status_code == 404


def test_restored_folder_brings_its_content_back(teacher, folder, file):
    update_node(teacher, folder["id"], deleted=True)

    update_node(teacher, folder["id"], deleted=False)

    assert download_file(teacher, file["id"]) == b"newer"
    assert list_trash(teacher) == []


def test_restored_folder_leaves_an_earlier_entry_in_the_trash(teacher, folder, file):
    update_node(teacher, file["id"], deleted=True)
    update_node(teacher, folder["id"], deleted=True)

    update_node(teacher, folder["id"], deleted=False)

    assert [entry["id"] for entry in list_trash(teacher)] == [file["id"]]


def test_restore_resolves_a_name_conflict(teacher, folder):
    update_node(teacher, folder["id"], deleted=True)
    create_folder(teacher, "Mathe")

    assert update_node(teacher, folder["id"], deleted=False)["name"] == "Mathe (2)"


@pytest.mark.parametrize("is_folder_purged", [False, True])
def test_file_whose_folder_is_gone_is_restored_to_the_root(teacher, folder, file, is_folder_purged):
    update_node(teacher, file["id"], deleted=True)
    update_node(teacher, folder["id"], deleted=True)
    if is_folder_purged:
        assert teacher.client.delete(f"/trash/{folder['id']}").status_code == 204

    restored = update_node(teacher, file["id"], deleted=False)

    assert (restored["id"], restored["parentId"]) == (file["id"], str(teacher.root_node_id))
    assert len(list_versions(teacher, file["id"])) == 2


def test_storage_is_broken_down_into_files_versions_and_trash(teacher, file):
    update_node(teacher, upload_file(teacher, "b.txt", bytes(100))["id"], deleted=True)

    assert teacher.client.get("/me/storage").json == {
        "quotaBytes": 2_000_000_000,
        "usedBytes": 108,
        "fileBytes": 5,
        "versionBytes": 3,
        "trashBytes": 100,
    }


def test_emptying_the_trash_frees_quota_and_objects(teacher, folder, file, run_jobs, object_store):
    update_node(teacher, file["id"], deleted=True)
    update_node(teacher, folder["id"], deleted=True)

    teacher.client.delete("/trash")
    run_jobs()

    assert list_trash(teacher) == []
    assert get_used_bytes(teacher) == 0
    assert list_object_keys(object_store) == []


def test_objects_outlive_their_rows_by_the_retention_period(
    teacher, file, settings, run_job, object_store, monkeypatch
):
    monkeypatch.setattr(settings, "object_retention_hours", 48)
    update_node(teacher, file["id"], deleted=True)
    teacher.client.delete("/trash")

    with advance_clock(hours=47):
        run_job(delete_due_objects)
    assert len(list_object_keys(object_store)) == 2
    with advance_clock(hours=49):
        run_job(delete_due_objects)
    assert list_object_keys(object_store) == []


def test_node_outside_the_trash_cannot_be_deleted_permanently(teacher, folder):
    assert teacher.client.delete(f"/trash/{folder['id']}").status_code == 404


@pytest.mark.parametrize(("age_days", "expected_used_bytes"), [(29, 8), (31, 0)])
def test_trash_is_purged_after_30_days(
    teacher, folder, file, run_job, age_days, expected_used_bytes
):
    with advance_clock(days=-age_days):
        update_node(teacher, folder["id"], deleted=True)

    run_job(purge_expired_trash)

    assert get_used_bytes(teacher) == expected_used_bytes


class TestSpaceTrash:
    @pytest.fixture
    def space(self, people, teacher):
        return people.create_space(teacher)

    @pytest.fixture
    def entry(self, teacher, space):
        folder = create_folder(teacher, parent_id=space.root_node_id)
        return update_node(teacher, folder["id"], deleted=True)

    def test_editor_sees_who_deleted_what(self, people, student, space, entry):
        people.add_to_space(student, space, "editor")

        [listed_entry] = list_trash(student, space.id)

        assert (listed_entry["id"], listed_entry["deletedByName"]) == (entry["id"], "Lena Kaya")

    def test_editor_cannot_delete_permanently(self, people, student, space, entry):
        people.add_to_space(student, space, "editor")

        assert student.client.delete(f"/trash/{entry['id']}").status_code == 403
        assert student.client.delete(f"/trash?spaceId={space.id}").status_code == 403

    def test_viewer_neither_sees_nor_restores_an_entry(self, people, student, space, entry):
        people.add_to_space(student, space, "viewer")

        assert list_trash(student, space.id) == []
        assert get_error(patch_node(student, entry["id"], deleted=False)) == (404, "not_found")
