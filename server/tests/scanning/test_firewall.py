import pytest

from ranzen.spaces.models import SpaceSchool
from tests.support.files import (
    create_folder,
    get_error,
    list_names,
    list_object_keys,
    patch_node,
    post_copy,
    post_upload,
    upload_file,
)

BLOCKED = (415, "extension_blocked")


@pytest.mark.parametrize("name", ["setup.exe", "SETUP.EXE", "setup.exe. ", "Blatt.pdf.exe", ".exe"])
def test_blocked_extension_is_refused_and_nothing_is_stored(teacher, object_store, name):
    response = post_upload(teacher, name)

    assert get_error(response) == BLOCKED
    assert response.json["details"] == {"extension": "exe"}
    assert list_names(teacher) == list_object_keys(object_store) == []


@pytest.mark.parametrize("name", ["Hexe", "setup.exe.bin"])
def test_only_the_last_extension_counts(teacher, name):
    assert post_upload(teacher, name).status_code == 201


def test_folder_name_has_no_extension(teacher):
    assert patch_node(teacher, create_folder(teacher)["id"], name="example.com").status_code == 200


def test_rename_cannot_bypass_the_firewall(teacher):
    assert get_error(patch_node(teacher, upload_file(teacher)["id"], name="a.exe")) == BLOCKED


def test_refusal_appears_in_the_admin_audit(student, admin, school):
    post_upload(student, "setup.exe")

    [event] = admin.client.get(f"/admin/schools/{school.id}/scan-events").json["items"]

    assert (event["fileName"], event["reason"]) == ("setup.exe", "extension_blocked")


class TestSpaceOfTwoSchools:
    @pytest.fixture
    def space(self, people, context, teacher):
        space = people.create_space(teacher, type="crossSchool")
        strict_school = people.create_school(blocked_extensions=["mp3"])
        context.session.add(SpaceSchool(space_id=space.id, school_id=strict_school.id))
        context.commit()
        return space

    @pytest.fixture
    def folder(self, teacher):
        folder = create_folder(teacher)
        upload_file(teacher, "Lied.mp3", parent_id=folder["id"])
        return folder

    def test_upload_obeys_the_lists_of_all_schools(self, teacher, space):
        assert get_error(post_upload(teacher, "Lied.mp3", parent_id=space.root_node_id)) == BLOCKED

    def test_move_checks_the_whole_folder(self, teacher, space, folder):
        assert get_error(patch_node(teacher, folder["id"], parentId=space.root_node_id)) == BLOCKED

    def test_copy_checks_the_whole_folder(self, teacher, space, folder):
        assert get_error(post_copy(teacher, folder["id"], space.root_node_id)) == BLOCKED
