from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from ranzen.clock import get_current_time


@pytest.fixture
def space(people, teacher):
    return people.create_space(teacher)


def set_role(user, space, member, role):
    return user.client.put(f"/spaces/{space.id}/members/{member.id}", json={"role": role})


def remove_member(user, space, member):
    return user.client.delete(f"/spaces/{space.id}/members/{member.id}")


def get_space(user, space):
    return user.client.get(f"/spaces/{space.id}")


def list_members(user, space):
    return user.client.get(f"/spaces/{space.id}/members").json["items"]


def test_added_user_gets_the_role(teacher, student, space):
    member = set_role(teacher, space, student, "editor").json

    assert (member["userId"], member["role"]) == (str(student.id), "editor")
    assert get_space(student, space).json["myRole"] == "editor"


def test_removed_user_loses_access(teacher, student, space):
    set_role(teacher, space, student, "editor")

    remove_member(teacher, space, student)

    assert get_space(student, space).status_code == 403


def test_member_can_leave(teacher, student, space):
    set_role(teacher, space, student, "viewer")

    assert remove_member(student, space, student).status_code == 204


def test_added_class_makes_its_students_members_who_cannot_leave(people, teacher, student, space):
    group = people.create_group(student)

    teacher.client.put(f"/spaces/{space.id}/groups/{group.id}", json={"role": "viewer"})

    assert {"myRole": "viewer", "canLeave": False}.items() <= get_space(student, space).json.items()


def test_removed_class_loses_access(people, teacher, student, space):
    group = people.create_group(student)
    people.add_to_space(group, space, "viewer")

    teacher.client.delete(f"/spaces/{space.id}/groups/{group.id}")

    assert get_space(student, space).status_code == 403


def test_class_cannot_be_a_manager(people, teacher, student, space):
    group = people.create_group(student)

    response = teacher.client.put(f"/spaces/{space.id}/groups/{group.id}", json={"role": "manager"})

    assert response.status_code == 422


def test_members_are_listed_managers_first_then_classes(people, teacher, student, space):
    people.add_to_space(student, space, "editor")
    people.add_to_space(people.create_group(student, name="Robotik"), space, "viewer")

    names = [member["grantee"]["name"] for member in list_members(student, space)]

    assert names == ["Lena Kaya", "Robotik", "Emma Schneider"]


def test_only_managers_see_who_is_not_covered(people, teacher, student, space):
    group = people.create_group(student)
    people.add_to_space(group, space, "viewer")
    next_year = get_current_time() + timedelta(days=366)
    people.add_to_group(people.create_user("student", name="Nele Neu"), group, next_year)

    assert list_members(teacher, space)[1]["uncoveredNames"] == ["Nele Neu"]
    assert list_members(student, space)[1]["uncoveredNames"] == []


def test_last_manager_cannot_leave(teacher, space):
    response = remove_member(teacher, space, teacher)

    assert (response.status_code, response.json["code"]) == (409, "last_manager")


def test_inactive_manager_does_not_count_as_a_manager(people, teacher, admin, space):
    people.add_to_space(admin, space, "manager")
    people.deactivate_user(admin)

    assert set_role(teacher, space, teacher, "editor").json["code"] == "last_manager"


def test_member_can_leave_a_space_without_a_manager(people, teacher, student, space):
    people.add_to_space(student, space, "viewer")
    people.deactivate_user(teacher)

    assert remove_member(student, space, student).status_code == 204


def test_one_manager_stays_when_two_demote_each_other(people, teacher, admin, space):
    people.add_to_space(admin, space, "manager")

    with ThreadPoolExecutor(2) as pool:
        pool.submit(set_role, teacher, space, admin, "viewer")
        pool.submit(set_role, admin, space, teacher, "viewer")

    assert [member["role"] for member in list_members(teacher, space)] == ["manager", "viewer"]


def test_teacher_of_another_school_brings_that_school_into_the_space(people, teacher, space):
    other_school = people.create_school()

    set_role(teacher, space, people.create_user("teacher", school=other_school), "editor")

    assert str(other_school.id) in get_space(teacher, space).json["schoolIds"]


def test_school_leaves_the_space_with_its_last_member(people, school, teacher, space):
    external_teacher = people.create_user("teacher", school=people.create_school())
    set_role(teacher, space, external_teacher, "editor")

    remove_member(teacher, space, external_teacher)

    assert get_space(teacher, space).json["schoolIds"] == [str(school.id)]


def test_student_of_another_school_cannot_be_added(people, teacher, space):
    external_student = people.create_user("student", school=people.create_school())

    assert set_role(teacher, space, external_student, "viewer").status_code == 403
