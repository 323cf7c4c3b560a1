from datetime import timedelta

import pytest
from sqlalchemy import select

from ranzen.spaces.models import Space
from ranzen.spaces.service import restore_space
from ranzen.spaces.tasks import purge_deleted_spaces
from ranzen.versions.models import Version
from tests.support.files import download_file, upload_file


def create_space(user, name="Mathematik 8b", type="class"):
    return user.client.post("/spaces", json={"name": name, "type": type})


def list_space_names(user):
    return [space["name"] for space in user.client.get("/spaces").json["items"]]


def test_creator_manages_a_new_space_with_the_default_quota(teacher, school):
    space = create_space(teacher).json

    assert (space["myRole"], space["memberCount"]) == ("manager", 1)
    assert (space["quotaBytes"], space["schoolIds"]) == (10**10, [str(school.id)])


def test_student_cannot_create_a_space(student):
    assert create_space(student).status_code == 403


def test_name_is_normalized(teacher):
    assert create_space(teacher, "  U\u0308bung\n 7a/b ").json["name"] == "Übung 7a/b"


@pytest.mark.parametrize("name", ["", "   ", "x" * 256, "a\0b"])
def test_invalid_name_is_refused(teacher, name):
    assert create_space(teacher, name).status_code == 422


def test_list_shows_own_spaces_in_natural_order(teacher, admin):
    for name in ("Klasse 10", "Ökologie", "Klasse 9", "Physik"):
        create_space(teacher, name)
    create_space(admin, "Schulleitung")

    assert list_space_names(teacher) == ["Klasse 9", "Klasse 10", "Ökologie", "Physik"]


def test_member_count_counts_each_active_person_once(people, teacher, student):
    former_student = people.create_user("student")
    space = people.create_space(teacher)
    people.add_to_space(people.create_group(teacher, student, former_student), space, "viewer")
    people.add_to_space(student, space, "editor")
    people.deactivate_user(former_student)

    assert teacher.client.get(f"/spaces/{space.id}").json["memberCount"] == 2


def test_highest_of_direct_and_class_role_applies(people, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(people.create_group(student), space, "editor")
    people.add_to_space(student, space, "viewer")

    assert student.client.get(f"/spaces/{space.id}").json["myRole"] == "editor"


def test_manager_changes_name_and_quota(people, teacher):
    space = people.create_space(teacher)
    changes = {"name": "Physik", "quotaBytes": 10**10}

    response = teacher.client.patch(f"/spaces/{space.id}", json=changes)

    assert changes.items() <= response.json.items()


def test_manager_cannot_exceed_the_default_quota(people, teacher):
    space = people.create_space(teacher)

    response = teacher.client.patch(f"/spaces/{space.id}", json={"quotaBytes": 10**10 + 1})

    assert (response.status_code, response.json["details"]) == (403, {"maxQuotaBytes": 10**10})


def test_deleted_space_is_gone_for_its_members(people, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")

    teacher.client.delete(f"/spaces/{space.id}")

    assert list_space_names(student) == []
    assert student.client.get(f"/spaces/{space.id}").status_code == 404


def test_deleted_space_can_be_restored_with_its_files_for_30_days(
    context, people, teacher, time_machine
):
    space = people.create_space(teacher)
    file = upload_file(teacher, content=b"Referat", parent_id=space.root_node_id)
    teacher.client.delete(f"/spaces/{space.id}")
    time_machine.move_to(timedelta(days=29))
    purge_deleted_spaces.run(context)

    restore_space(context, context.session.get_one(Space, space.id, populate_existing=True))
    context.commit()

    assert download_file(teacher, file["id"]) == b"Referat"


def test_deleted_space_is_purged_with_its_files_after_30_days(
    context, people, teacher, time_machine
):
    space, kept_space = people.create_space(teacher), people.create_space(teacher)
    upload_file(teacher, parent_id=space.root_node_id)
    teacher.client.delete(f"/spaces/{space.id}")
    time_machine.move_to(timedelta(days=31))

    purge_deleted_spaces.run(context)

    assert context.session.scalars(select(Space.id)).all() == [kept_space.id]
    assert context.session.scalars(select(Version)).all() == []
