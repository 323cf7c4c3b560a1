import pytest

from tests.support.files import (
    create_folder,
    create_folder_chain,
    get_error,
    get_node,
    get_used_bytes,
    list_names,
    patch_node,
    run_concurrently,
    update_node,
    upload_file,
)


def test_descendants_follow_a_moved_folder(teacher):
    _, moved, child, grandchild = create_folder_chain(teacher, 4)
    target = create_folder(teacher, "Ziel")

    update_node(teacher, moved["id"], parentId=target["id"])

    ancestor_ids = [crumb["id"] for crumb in get_node(teacher, grandchild["id"])["breadcrumbs"]]
    assert ancestor_ids == [str(teacher.root_node_id), target["id"], moved["id"], child["id"]]


def test_null_parent_moves_to_the_root_and_resolves_a_name_conflict(teacher):
    _, child = create_folder_chain(teacher, 2)

    update_node(teacher, child["id"], parentId=None)

    assert list_names(teacher) == ["Ordner", "Ordner (2)"]


@pytest.mark.parametrize("target_index", [0, 2], ids=["itself", "descendant"])
def test_folder_cannot_move_into_its_own_subtree(teacher, target_index):
    folders = create_folder_chain(teacher, 3)

    response = patch_node(teacher, folders[0]["id"], parentId=folders[target_index]["id"])

    assert get_error(response) == (422, "move_into_descendant")


def test_only_one_of_two_racing_moves_into_each_other_succeeds(teacher):
    ids = [create_folder(teacher)["id"] for _ in range(2)]

    responses = run_concurrently(
        lambda user, index: patch_node(user, ids[index], parentId=ids[1 - index]), [teacher] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_move_that_exceeds_the_depth_limit_is_refused(teacher):
    target = create_folder_chain(teacher, 63)[-1]
    moved, _ = create_folder_chain(teacher, 2)

    response = patch_node(teacher, moved["id"], parentId=target["id"])

    assert get_error(response) == (422, "depth_limit_exceeded")


def test_move_to_another_drive_transfers_the_charge_of_all_versions(people, teacher):
    space = people.create_space(teacher)
    folder = create_folder(teacher)
    for size_bytes in (10, 20):
        upload_file(teacher, content=bytes(size_bytes), parent_id=folder["id"])

    update_node(teacher, folder["id"], parentId=space.root_node_id)

    assert get_used_bytes(teacher) == 0
    assert teacher.client.get(f"/spaces/{space.id}").json["usedBytes"] == 30


def test_move_to_a_full_drive_is_refused(people, teacher):
    space = people.create_space(teacher, quota_bytes=5)
    node = upload_file(teacher, content=bytes(10))

    response = patch_node(teacher, node["id"], parentId=space.root_node_id)

    assert get_error(response) == (413, "quota_exceeded")


def test_move_to_a_personal_drive_changes_the_owner(people, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")
    node = upload_file(student, parent_id=space.root_node_id)

    assert update_node(teacher, node["id"], parentId=None)["ownerId"] == str(teacher.id)


def test_trashed_descendant_stays_in_the_original_drive(people, teacher):
    space = people.create_space(teacher)
    folder = create_folder(teacher)
    private_file = upload_file(teacher, "Noten.txt", bytes(10), folder["id"])
    update_node(teacher, private_file["id"], deleted=True)

    update_node(teacher, folder["id"], parentId=space.root_node_id)

    assert teacher.client.get(f"/trash?spaceId={space.id}").json["items"] == []
    assert update_node(teacher, private_file["id"], deleted=False)["spaceId"] is None
    assert get_used_bytes(teacher) == 10


def test_edit_recipient_cannot_move_a_file_into_the_own_drive(people, teacher, student):
    folder = create_folder(teacher)
    node = upload_file(teacher, parent_id=folder["id"])
    people.create_share(teacher, folder["id"], student, "edit")

    assert get_error(patch_node(student, node["id"], parentId=None)) == (403, "permission_denied")
