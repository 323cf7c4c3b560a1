import pytest

from dev.fake_directory.records import FakeAffiliation, FakePerson
from dev.fake_directory.sample_people import SECOND_SCHOOL
from ranzen.accounts.models import User
from ranzen.user_directory.sync import sync_directory
from tests.support.files import create_folder, get_json
from tests.support.sharing import get_node_status


@pytest.fixture
def change_school(context, fake_directory):
    def change_school(*users):
        for user in users:
            person_id = context.session.get_one(User, user.id).directory_id
            affiliation = FakeAffiliation(SECOND_SCHOOL, "Lehr" if user.actor.is_staff else "Lern")
            fake_directory.people[person_id] = FakePerson(person_id, "Kim Muster", [affiliation])
        sync_directory(context)
        context.commit()

    return change_school


@pytest.fixture
def share_folder(people):
    def share_folder(owner, grantee):
        folder_id = create_folder(owner)["id"]
        people.create_share(owner, folder_id, grantee)
        return folder_id

    return share_folder


@pytest.mark.parametrize("role", ["student", "teacher"])
def test_shares_from_the_former_school_end(people, teacher, share_folder, change_school, role):
    recipient = people.create_user(role)
    folder_id = share_folder(teacher, recipient)

    change_school(recipient)

    assert get_node_status(recipient, folder_id) == 403


@pytest.mark.parametrize("grantee_type", ["user", "class", "space"])
def test_shares_with_the_former_school_end(
    people, teacher, student, admin, share_folder, change_school, grantee_type
):
    space = people.create_space(admin)
    people.add_to_space(student, space, "viewer")
    grantees = {"user": student, "class": people.create_group(student), "space": space}
    folder_id = share_folder(teacher, grantees[grantee_type])

    change_school(teacher)

    assert get_node_status(student, folder_id) == 403


def test_share_from_a_teacher_of_a_third_school_stays(people, teacher, share_folder, change_school):
    folder_id = share_folder(people.create_user(school=people.create_school()), teacher)

    change_school(teacher)

    assert get_node_status(teacher, folder_id) == 200


def test_share_stays_between_people_who_move_together(people, student, share_folder, change_school):
    classmate = people.create_user("student")
    folder_id = share_folder(classmate, student)

    change_school(student, classmate)

    assert get_node_status(student, folder_id) == 200


def test_membership_in_a_space_of_the_former_school_ends(people, teacher, student, change_school):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")

    change_school(student)

    assert get_node_status(student, space.root_node_id) == 403


def test_space_whose_manager_changes_school_is_flagged(
    people, school, teacher, admin, change_school
):
    people.create_space(teacher)

    change_school(teacher)

    overview = get_json(admin.client.get(f"/admin/schools/{school.id}/overview"))
    assert overview["unmanagedSpaceCount"] == 1
