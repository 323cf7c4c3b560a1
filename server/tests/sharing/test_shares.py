import pytest

from ranzen.signals import access_changed
from tests.support.files import create_folder, get_node, list_nodes, run_concurrently
from tests.support.sharing import create_link, get_node_status, list_shares, post_share


@pytest.fixture(autouse=True)
def july(time_machine):
    time_machine.move_to("2027-07-10T10:00Z")


@pytest.fixture
def folder_id(teacher):
    return create_folder(teacher, "Material")["id"]


def list_shared(user, direction, **query):
    return user.client.get("/shared-nodes", query_string={"direction": direction, **query}).json


def test_revoked_share_ends_access(teacher, student, folder_id):
    share = post_share(teacher, folder_id, student).json

    teacher.client.delete(f"/shares/{share['id']}")

    assert get_node_status(student, folder_id) == 403
    assert list_shares(teacher, folder_id) == []


def test_changed_permission_applies_at_once(teacher, student, folder_id):
    share = post_share(teacher, folder_id, student, "edit").json

    teacher.client.patch(f"/shares/{share['id']}", json={"permission": "view"})

    assert not get_node(student, folder_id)["capabilities"]["canEdit"]


def test_sharing_again_replaces_the_share_and_rechecks_sockets(teacher, student, folder_id):
    post_share(teacher, folder_id, student, "edit")

    drive_ids = []
    with access_changed.connected_to(lambda _, drive_id: drive_ids.append(drive_id)):
        post_share(teacher, folder_id, student, "view")

    assert [share["permission"] for share in list_shares(teacher, folder_id)] == ["view"]
    assert drive_ids == [teacher.actor.drive_id]


def test_concurrent_shares_with_one_grantee_leave_one_share(teacher, student, folder_id):
    responses = run_concurrently(
        lambda user, _: post_share(user, folder_id, student), [teacher] * 3
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert len(list_shares(teacher, folder_id)) == 1


@pytest.mark.parametrize(("time", "expected_status"), [("21:55", 200), ("22:00", 403)])
def test_share_ends_with_its_expiry_day(
    teacher, student, folder_id, time_machine, time, expected_status
):
    post_share(teacher, folder_id, student, expiryDate="2027-07-15")

    time_machine.move_to(f"2027-07-15T{time}Z")

    assert get_node_status(student, folder_id) == expected_status


@pytest.mark.parametrize(
    ("changes", "expected"), [({"permission": "edit"}, "2027-07-15"), ({"expiryDate": None}, None)]
)
def test_only_an_explicit_null_removes_the_expiry(teacher, student, folder_id, changes, expected):
    share = post_share(teacher, folder_id, student, expiryDate="2027-07-15").json

    response = teacher.client.patch(f"/shares/{share['id']}", json=changes)

    assert response.json["expiryDate"] == expected


@pytest.mark.parametrize(
    "options",
    [
        {"permission": "download"},
        {"password": "12345678"},
        {"expiryDate": "2027-07-09"},
        {"expiryDate": "9999-12-31"},
        {"grantee_type": "link"},
    ],
)
def test_invalid_options_are_refused(teacher, student, folder_id, options):
    assert post_share(teacher, folder_id, student, **options).status_code == 422


def test_share_with_a_space_follows_its_members(people, teacher, student, folder_id):
    space = people.create_space(teacher)
    post_share(teacher, folder_id, space, grantee_type="space")
    assert get_node_status(student, folder_id) == 403

    people.add_to_space(people.create_group(student), space, "viewer")

    assert get_node_status(student, folder_id) == 200


def test_foreign_space_cannot_be_a_grantee(people, teacher, admin, folder_id):
    space = people.create_space(admin)

    assert post_share(teacher, folder_id, space, grantee_type="space").status_code == 403


def test_class_of_another_school_cannot_be_a_grantee(people, teacher, folder_id):
    group = people.create_group(school=people.create_school())

    assert post_share(teacher, folder_id, group, grantee_type="class").status_code == 403


def test_only_staff_share_with_staff_of_another_school(people, teacher, student, folder_id):
    external_teacher = people.create_user("teacher", school=people.create_school())

    assert post_share(teacher, folder_id, external_teacher).status_code == 201
    assert post_share(student, create_folder(student)["id"], external_teacher).status_code == 403


def test_shared_row_carries_a_marker(teacher, student, folder_id):
    create_folder(teacher, "Privat")

    post_share(teacher, folder_id, student)

    assert [node["isShared"] for node in list_nodes(teacher)] == [True, False]


def test_received_list_shows_a_node_once_and_no_other_grantee(
    people, teacher, student, admin, folder_id
):
    post_share(teacher, folder_id, student)
    post_share(teacher, folder_id, people.create_group(student), grantee_type="class")
    post_share(teacher, folder_id, admin)

    [entry] = list_shared(student, "received")["items"]

    assert (entry["node"]["name"], entry["sharedByName"]) == ("Material", "Lena Kaya")
    assert [grantee["name"] for grantee in entry["grantees"]] == ["Emma Schneider", "7b"]


def test_given_list_names_grantees_and_links(teacher, student, folder_id):
    post_share(teacher, folder_id, student)
    create_link(teacher, folder_id)

    [entry] = list_shared(teacher, "given")["items"]

    assert [grantee["name"] for grantee in entry["grantees"]] == ["Emma Schneider"]
    assert entry["hasLink"]


def test_teacher_does_not_receive_a_share_with_the_own_class(people, teacher, folder_id):
    post_share(teacher, folder_id, people.create_group(teacher), grantee_type="class")

    assert list_shared(teacher, "received")["items"] == []


def test_shared_list_pages_newest_first(teacher, student, folder_id):
    post_share(teacher, folder_id, student)
    post_share(teacher, create_folder(teacher, "Neu")["id"], student)

    first_page = list_shared(student, "received", limit=1)
    second_page = list_shared(student, "received", cursor=first_page["nextCursor"])

    entries = first_page["items"] + second_page["items"]
    assert [entry["node"]["name"] for entry in entries] == ["Neu", "Material"]
