import pytest

from tests.support.files import get_error, get_json, upload_file
from tests.support.sharing import create_link


@pytest.fixture
def space(people, teacher):
    return people.create_space(teacher, name="Physik")


@pytest.fixture
def unmanaged_space(people):
    former_teacher = people.create_user("teacher")
    space = people.create_space(former_teacher, name="Theater")
    people.deactivate_user(former_teacher)
    return space


def put_manager(admin, space, user):
    return admin.client.put(f"/admin/spaces/{space.id}/manager", json={"userId": user.id})


def get_space(user, space):
    return get_json(user.client.get(f"/spaces/{space.id}"))


def test_lists_spaces_without_a_manager_first(list_items, space, unmanaged_space):
    spaces = [(item["name"], item["managerNames"]) for item in list_items("spaces")]

    assert spaces == [("Theater", []), ("Physik", ["Lena Kaya"])]


def test_next_page_continues_the_list(admin, school, list_items, space, unmanaged_space):
    first_page = get_json(admin.client.get(f"/admin/schools/{school.id}/spaces?limit=1"))

    assert [item["name"] for item in list_items("spaces", cursor=first_page["nextCursor"])] == [
        "Physik"
    ]


def test_sets_a_space_quota_above_the_default(admin, teacher, space):
    admin.client.patch(f"/admin/spaces/{space.id}", json={"quotaBytes": 50_000_000_000})

    assert get_space(teacher, space)["quotaBytes"] == 50_000_000_000


def test_assigns_a_teacher_to_a_space_without_a_manager(admin, teacher, unmanaged_space):
    put_manager(admin, unmanaged_space, teacher)

    assert get_space(teacher, unmanaged_space)["myRole"] == "manager"


def test_space_with_a_manager_gets_no_second_one(people, admin, space):
    response = put_manager(admin, space, people.create_user("teacher"))

    assert get_error(response) == (409, "space_has_manager")


@pytest.mark.parametrize("user_fixture", ["admin", "student", "external_teacher"])
def test_only_a_teacher_of_the_school_becomes_manager(
    request, admin, unmanaged_space, user_fixture
):
    response = put_manager(admin, unmanaged_space, request.getfixturevalue(user_fixture))

    assert get_error(response) == (403, "permission_denied")


def test_overview_counts_spaces_without_a_manager(get_overview, space, unmanaged_space):
    assert get_overview()["unmanagedSpaceCount"] == 1


def test_restores_a_deleted_space(admin, teacher, space):
    assert teacher.client.delete(f"/spaces/{space.id}").status_code == 204

    admin.client.post(f"/admin/spaces/{space.id}/restore")

    assert get_space(teacher, space)["name"] == "Physik"


def test_lists_the_schools_links_without_their_token(list_items, teacher, external_teacher):
    link = create_link(teacher, upload_file(teacher, "Brief.txt")["id"])
    create_link(external_teacher, upload_file(external_teacher)["id"])

    [item] = list_items("links")

    assert (item["nodeName"], item["expiryDate"]) == ("Brief.txt", link["expiryDate"])
    assert link["token"] not in str(item)


def test_revoked_link_is_unavailable(admin, teacher, client):
    link = create_link(teacher, upload_file(teacher)["id"])

    admin.client.delete(f"/admin/links/{link['id']}")

    assert get_error(client.get(f"/public/{link['token']}")) == (404, "link_unavailable")


def test_admin_cannot_revoke_an_internal_share(people, admin, teacher, student):
    share = people.create_share(teacher, upload_file(teacher)["id"], student)

    assert get_error(admin.client.delete(f"/admin/links/{share.id}")) == (404, "not_found")
