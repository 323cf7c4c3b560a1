import pytest
from flask import abort
from sqlalchemy import select

from dev.fake_directory.records import FakeAffiliation, FakePerson
from dev.fake_directory.sample_people import (
    CLASS_8B,
    CLASS_10A,
    ROBOTICS_COURSE,
    SAMPLE_SCHOOL,
    SECOND_SCHOOL,
)
from ranzen.accounts.models import Group, GroupMembership, School, User
from ranzen.accounts.service import describe_user
from ranzen.user_directory.deactivation import (
    confirm_pending_deactivations,
    count_pending_deactivations,
)
from ranzen.user_directory.sync import get_last_sync
from ranzen.user_directory.tasks import run_directory_sync
from tests.support.directory import build_auth_headers, sign_in

STUDENT_IDS = [f"test-student-{index}" for index in range(9)]


@pytest.fixture
def run_sync(context):
    def run():
        run_directory_sync.run(context)
        context.commit()
        return get_last_sync(context)

    return run


@pytest.fixture(autouse=True)
def listed_people(fake_directory, run_sync):
    """A synced school of one teacher and nine students."""
    teacher_affiliation = FakeAffiliation(SAMPLE_SCHOOL, "Lehr", [ROBOTICS_COURSE])
    people = fake_directory.people
    people["test-teacher"] = FakePerson(
        "test-teacher", "Lena Kaya", [teacher_affiliation], "k@b.de"
    )
    for person_id in STUDENT_IDS:
        affiliation = FakeAffiliation(SAMPLE_SCHOOL, "Lern", [CLASS_8B])
        people[person_id] = FakePerson(person_id, "Mia Sommer", [affiliation])
    run_sync()
    return people


def get_user(context, directory_id):
    context.session.expire_all()
    user_id = context.session.scalar(select(User.id).where(User.directory_id == directory_id))
    return describe_user(context, user_id)


def list_groups(context, directory_id):
    statement = select(Group.name, Group.kind).join(GroupMembership).join(User)
    return context.session.execute(statement.where(User.directory_id == directory_id)).all()


def list_inactive_ids(context):
    return sorted(context.session.scalars(select(User.directory_id).where(~User.active)))


def remove_students(listed_people, count):
    return {person_id: listed_people.pop(person_id) for person_id in STUDENT_IDS[:count]}


def get_school_id(context):
    return context.session.scalars(select(School.id)).one()


def test_sync_creates_schools_people_and_roles(context):
    user = get_user(context, "test-teacher")

    assert (user.display_name, user.email, user.role) == ("Lena Kaya", "k@b.de", "teacher")
    assert [school.name for school in user.schools] == ["Gymnasium am See"]


def test_sync_creates_classes_and_courses(context):
    assert list_groups(context, STUDENT_IDS[0]) == [("8b", "class")]
    assert list_groups(context, "test-teacher") == [("Robotik-AG", "course")]


def test_repeated_sync_keeps_the_join_times(context, run_sync):
    join_times = select(GroupMembership.user_id, GroupMembership.joined_at)
    expected = set(context.session.execute(join_times))

    run_sync()

    assert set(context.session.execute(join_times)) == expected


def test_sync_moves_a_student_to_another_class(context, listed_people, run_sync):
    listed_people[STUDENT_IDS[0]].affiliations[0].groups = [CLASS_10A]

    run_sync()

    assert list_groups(context, STUDENT_IDS[0]) == [("10a", "class")]


def test_student_who_changes_school_keeps_the_drive(context, listed_people, run_sync):
    root_node_id = get_user(context, STUDENT_IDS[0]).root_node_id
    listed_people[STUDENT_IDS[0]].affiliations = [FakeAffiliation(SECOND_SCHOOL, "Lern")]

    run_sync()

    user = get_user(context, STUDENT_IDS[0])
    assert [school.name for school in user.schools] == ["Gesamtschule Nord"]
    assert user.root_node_id == root_node_id


def test_sync_deactivates_up_to_20_percent_of_a_school(context, listed_people, run_sync):
    remove_students(listed_people, 2)

    assert run_sync().deactivated_count == 2
    assert list_inactive_ids(context) == STUDENT_IDS[:2]


def test_sessions_stay_ended_when_a_deactivated_person_returns(
    client, context, listed_people, run_sync
):
    headers = build_auth_headers(sign_in(client, STUDENT_IDS[0]))
    removed_people = remove_students(listed_people, 1)
    run_sync()
    listed_people.update(removed_people)
    run_sync()

    assert list_inactive_ids(context) == []
    assert client.get("/me", headers=headers).status_code == 401


def test_deactivating_over_20_percent_waits_for_confirmation(context, listed_people, run_sync):
    remove_students(listed_people, 3)

    run_sync()

    assert list_inactive_ids(context) == []
    assert count_pending_deactivations(context, get_school_id(context)) == 3


def test_confirmation_deactivates_the_pending_people(context, listed_people, run_sync):
    remove_students(listed_people, 3)
    run_sync()

    confirm_pending_deactivations(context, get_school_id(context))

    assert list_inactive_ids(context) == STUDENT_IDS[:3]


def test_pending_deactivation_ends_when_people_are_listed_again(context, listed_people, run_sync):
    removed_people = remove_students(listed_people, 3)
    run_sync()
    listed_people.update(removed_people)

    run_sync()

    assert count_pending_deactivations(context, get_school_id(context)) == 0


def test_empty_sync_deactivates_nobody(context, listed_people, run_sync):
    listed_people.clear()

    assert run_sync().result == "empty"
    assert list_inactive_ids(context) == []
    assert count_pending_deactivations(context, get_school_id(context)) == 0


def test_partial_sync_deactivates_nobody(context, fake_directory, run_sync):
    first_page = fake_directory.list_records(None, 9)
    fake_directory.list_records = lambda offset, limit: abort(500) if offset else first_page

    assert run_sync().result == "failed"
    assert list_inactive_ids(context) == []


def test_unreadable_record_leaves_its_person_active(context, fake_directory, run_sync):
    records = [*fake_directory.list_records(None, 9), {"pid": "test-teacher"}]
    fake_directory.list_records = lambda offset, limit: records

    assert run_sync().result == "succeeded"
    assert list_inactive_ids(context) == []


def test_sync_command_prints_its_result(app):
    result = app.test_cli_runner().invoke(args=["sync-directory"])

    assert result.output == "result=succeeded listed=10 deactivated=0\n"


def test_sync_command_fails_when_the_directory_fails(app, fake_directory):
    fake_directory.list_records = lambda *_: abort(500)

    assert app.test_cli_runner().invoke(args=["sync-directory"]).exit_code == 1


def test_appointed_admin_stays_admin_after_a_sync(app, context, run_sync):
    app.test_cli_runner().invoke(args=["appoint-admin", SAMPLE_SCHOOL.code, "lena kaya"])

    run_sync()

    assert get_user(context, "test-teacher").role == "admin"


def test_student_cannot_be_appointed_admin(app):
    result = app.test_cli_runner().invoke(
        args=["appoint-admin", SAMPLE_SCHOOL.code, STUDENT_IDS[0]]
    )

    assert "matches 0 active teachers" in result.output
