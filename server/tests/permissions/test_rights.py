import pytest

from tests.support.files import (
    create_folder,
    get_json,
    get_node,
    list_nodes,
    patch_node,
    post_upload,
    update_node,
    upload_file,
)
from tests.support.sharing import get_node_status, list_shares, post_share

VIEW = {"canView"}
COMMENT = VIEW | {"canComment"}
EDIT = COMMENT | {"canEdit", "canRename", "canMove", "canTrash"}
OWN = EDIT | {"canShare", "canModerateComments"}
MANAGE = OWN | {"canMoveToOtherDrive", "canDeletePermanently"}


@pytest.fixture
def folder(teacher):
    return create_folder(teacher, "Material", create_folder(teacher, "Noten von Ben")["id"])


@pytest.fixture
def file(teacher, folder):
    return upload_file(teacher, parent_id=folder["id"])


@pytest.fixture
def space(people, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")
    return space


def get_capabilities(user, node):
    capabilities = get_node(user, node["id"])["capabilities"]
    return {name for name, is_granted in capabilities.items() if is_granted}


def set_space_role(manager, space, user, role):
    get_json(manager.client.put(f"/spaces/{space.id}/members/{user.id}", json={"role": role}))


def test_drive_owner_has_every_right(teacher, file):
    assert get_capabilities(teacher, file) == MANAGE


@pytest.mark.parametrize(
    ("permission", "expected"), [("view", VIEW), ("comment", COMMENT), ("edit", EDIT)]
)
def test_share_passes_down_the_tree(teacher, student, folder, file, permission, expected):
    post_share(teacher, folder["id"], student, permission)

    assert get_capabilities(student, file) == expected


@pytest.mark.parametrize(
    ("role", "expected"), [("viewer", VIEW), ("editor", EDIT), ("manager", MANAGE)]
)
def test_space_role_applies_to_the_whole_tree(people, teacher, admin, space, role, expected):
    file = upload_file(teacher, parent_id=space.root_node_id)
    people.add_to_space(admin, space, role)

    assert get_capabilities(admin, file) == expected


def test_edit_on_a_file_in_a_viewed_folder_applies_by_either_route(teacher, student, folder, file):
    post_share(teacher, folder["id"], student, "view")
    post_share(teacher, file["id"], student, "edit")

    [listed_file] = list_nodes(student, folder["id"])
    shared_file = student.client.get("/shared-nodes").json["items"][0]["node"]
    assert listed_file["capabilities"]["canEdit"]
    assert shared_file["capabilities"] == listed_file["capabilities"]


@pytest.mark.parametrize("changes", [{"name": "Neu"}, {"deleted": True}, {"parentId": None}])
def test_recipient_cannot_rename_trash_or_move_the_shared_node(teacher, student, folder, changes):
    post_share(teacher, folder["id"], student, "edit")

    assert patch_node(student, folder["id"], **changes).status_code == 403


def test_edit_recipient_can_copy_but_not_move_into_the_own_drive(teacher, student, folder, file):
    post_share(teacher, folder["id"], student, "edit")

    assert patch_node(student, file["id"], parentId=student.root_node_id).status_code == 403
    assert student.client.post(f"/nodes/{file['id']}/copy", json={}).status_code == 201


def test_recipient_sees_nothing_above_the_shared_node(teacher, student, folder, file):
    post_share(teacher, folder["id"], student)

    assert [item["name"] for item in get_node(student, file["id"])["breadcrumbs"]] == ["Material"]
    assert get_node(student, folder["id"])["parentId"] is None


def test_recipient_does_not_own_an_upload_to_a_personal_drive(teacher, student, folder):
    post_share(teacher, folder["id"], student, "edit")

    assert get_capabilities(student, upload_file(student, parent_id=folder["id"])) == EDIT


def test_unscanned_upload_is_missing_for_a_recipient(teacher, student, folder):
    post_share(teacher, folder["id"], student)

    pending_file = post_upload(teacher, parent_id=folder["id"]).json

    assert get_node_status(student, pending_file["id"]) == 404


def test_admin_cannot_read_a_file_of_the_own_school(admin, file):
    assert get_node_status(admin, file["id"]) == 403


def test_creator_owns_a_file_in_a_space_only_while_an_editor(teacher, student, space):
    file = upload_file(student, parent_id=space.root_node_id)
    assert get_capabilities(student, file) == OWN

    set_space_role(teacher, space, student, "viewer")

    assert get_capabilities(student, file) == VIEW


def test_ownership_in_a_space_does_not_pass_down(teacher, student, space):
    folder = create_folder(student, parent_id=space.root_node_id)

    assert get_capabilities(student, upload_file(teacher, parent_id=folder["id"])) == EDIT


def test_only_managers_share_a_folder_of_a_space(teacher, student, admin, space):
    folder = create_folder(student, parent_id=space.root_node_id)

    assert post_share(student, folder["id"], admin).status_code == 403
    assert post_share(teacher, folder["id"], admin).status_code == 201


def test_whole_drive_cannot_be_shared(teacher, student):
    assert post_share(teacher, teacher.root_node_id, student).status_code == 403


def test_share_stops_while_its_creator_is_inactive(people, teacher, student, file):
    post_share(teacher, file["id"], student)

    people.deactivate_user(teacher)

    assert get_node_status(student, file["id"]) == 403


def test_share_stops_while_its_creator_may_not_share(teacher, student, admin, space):
    file = upload_file(student, parent_id=space.root_node_id)
    post_share(student, file["id"], admin)

    set_space_role(teacher, space, student, "viewer")
    assert get_node_status(admin, file["id"]) == 403
    assert not list_shares(teacher, file["id"])[0]["isActive"]

    set_space_role(teacher, space, student, "editor")
    assert get_node_status(admin, file["id"]) == 200


def test_deleting_a_space_stops_the_shares_of_its_files(teacher, admin, space):
    file = upload_file(teacher, parent_id=space.root_node_id)
    post_share(teacher, file["id"], admin)

    teacher.client.delete(f"/spaces/{space.id}")

    assert get_node_status(admin, file["id"]) == 403


def test_moving_to_another_drive_revokes_the_shares_of_the_subtree(
    teacher, admin, space, folder, file
):
    post_share(teacher, file["id"], admin)

    update_node(teacher, folder["id"], parentId=space.root_node_id)

    assert list_shares(teacher, file["id"]) == []
    assert get_node_status(admin, file["id"]) == 403


def test_trashing_a_folder_suspends_the_shares_below_it(teacher, student, folder, file):
    post_share(teacher, file["id"], student)

    update_node(teacher, folder["id"], deleted=True)
    assert get_node_status(student, file["id"]) == 404
    assert student.client.get("/shared-nodes").json["items"] == []

    update_node(teacher, folder["id"], deleted=False)
    assert get_node_status(student, file["id"]) == 200
