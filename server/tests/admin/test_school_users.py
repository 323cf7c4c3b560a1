import pytest

from tests.support.files import download_file, get_error, get_json, upload_file


@pytest.fixture
def list_user_names(list_items):
    return lambda **query: [user["displayName"] for user in list_items("users", **query)]


def get_quota(user):
    return get_json(user.client.get("/me"))["quotaBytes"]


def test_lists_only_the_own_school_by_name(list_user_names, teacher, student, external_teacher):
    assert list_user_names() == ["Emma Schneider", "Lena Kaya", "Maria Weber"]


def test_next_page_continues_the_list(admin, school, list_user_names, teacher, student):
    first_page = get_json(admin.client.get(f"/admin/schools/{school.id}/users?limit=2"))

    assert list_user_names(cursor=first_page["nextCursor"]) == ["Maria Weber"]


def test_searches_names_in_any_spelling_and_order(people, list_user_names):
    people.create_user(name="Jörg Müller")

    assert list_user_names(q="Mueller, jorg") == ["Jörg Müller"]


def test_filters_by_role(list_user_names, teacher, student):
    assert list_user_names(role="teacher") == ["Lena Kaya"]


def test_filters_by_class(people, list_items, student):
    group = people.create_group(student, name="8b")

    [user] = list_items("users", groupId=group.id)

    assert (user["displayName"], user["classNames"]) == ("Emma Schneider", ["8b"])


def test_filters_by_state(people, list_user_names, student):
    people.deactivate_user(student)

    assert list_user_names(state="inactive") == ["Emma Schneider"]


def test_lists_classes_in_natural_order(people, list_items, student):
    for name in ("10a", "8b"):
        people.create_group(student, name=name)

    assert [group["name"] for group in list_items("groups")] == ["8b", "10a"]


def test_sets_the_quota_of_one_user(admin, student):
    response = admin.client.patch(f"/admin/users/{student.id}", json={"quotaBytes": 5_000_000_000})

    assert get_json(response)["quotaBytes"] == get_quota(student) == 5_000_000_000


def test_sets_the_quota_of_many_users(admin, teacher, student):
    admin.client.patch("/admin/users", json={"userIds": [teacher.id, student.id], "quotaBytes": 7})

    assert (get_quota(teacher), get_quota(student)) == (7, 7)


def test_user_of_another_school_fails_the_whole_bulk_update(admin, student, external_teacher):
    previous_quota = get_quota(student)
    body = {"userIds": [student.id, external_teacher.id], "quotaBytes": 7}

    assert get_error(admin.client.patch("/admin/users", json=body)) == (403, "permission_denied")
    assert get_quota(student) == previous_quota


def test_quota_below_usage_deletes_nothing(admin, student):
    node = upload_file(student, content=b"Aufsatz")

    admin.client.patch(f"/admin/users/{student.id}", json={"quotaBytes": 0})

    assert download_file(student, node["id"]) == b"Aufsatz"


def test_signing_a_user_out_ends_the_session(admin, student):
    admin.client.delete(f"/admin/users/{student.id}/sessions")

    assert get_error(student.client.get("/me")) == (401, "unauthenticated")


def test_storage_of_an_active_user_cannot_be_deleted(admin, student):
    assert get_error(admin.client.delete(f"/admin/users/{student.id}/storage")) == (
        409,
        "user_active",
    )


def test_deletes_the_storage_of_a_user_who_left(people, admin, student, object_store, run_jobs):
    upload_file(student)
    people.deactivate_user(student)

    admin.client.delete(f"/admin/users/{student.id}/storage")
    run_jobs()

    assert list(object_store.list_objects("")) == []


def test_deleting_storage_keeps_the_users_files_in_spaces(people, admin, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")
    node = upload_file(student, content=b"Referat", parent_id=space.root_node_id)
    people.deactivate_user(student)

    admin.client.delete(f"/admin/users/{student.id}/storage")

    assert download_file(teacher, node["id"]) == b"Referat"
