from datetime import timedelta

import pytest

from ranzen.auth.sessions import create_session
from tests.support.files import create_folder
from tests.support.sharing import get_node_status, list_shares, post_share


@pytest.fixture(autouse=True)
def september(time_machine):
    time_machine.move_to("2026-09-01T08:00Z")


@pytest.fixture
def group(people, student):
    return people.create_group(student, name="7b")


@pytest.fixture
def share(teacher, group):
    return post_share(teacher, create_folder(teacher)["id"], group, grantee_type="class").json


@pytest.fixture
def space(people, teacher, group):
    space = people.create_space(teacher)
    teacher.client.put(f"/spaces/{space.id}/groups/{group.id}", json={"role": "editor"})
    return space


@pytest.fixture
def successor(context, people, teacher, student, group, share, space, time_machine):
    """A child who joins the class with the same directory id one year after the grants."""
    time_machine.shift(timedelta(days=365))
    for user in (teacher, student):
        user.client.environ_base["HTTP_AUTHORIZATION"] = (
            f"Bearer {create_session(context, user.id)}"
        )
    successor = people.create_user("student", name="Nele Neu")
    people.add_to_group(successor, group)
    return successor


def get_statuses(user, share, space):
    return get_node_status(user, share["nodeId"]), get_node_status(user, space.root_node_id)


def test_student_who_joins_during_the_school_year_is_covered(
    people, group, share, space, time_machine
):
    time_machine.move_to("2027-02-01T08:00Z")
    newcomer = people.create_user("student")
    people.add_to_group(newcomer, group)

    assert get_statuses(newcomer, share, space) == (200, 200)


def test_next_years_class_with_the_same_id_sees_nothing(successor, share, space):
    assert get_statuses(successor, share, space) == (403, 403)


def test_next_years_class_with_a_new_id_sees_nothing(people, share, space):
    successor = people.create_user("student")
    people.create_group(successor, name="7b")

    assert get_statuses(successor, share, space) == (403, 403)


@pytest.mark.usefixtures("successor")
def test_student_who_stays_in_the_class_keeps_access(student, share, space):
    assert get_statuses(student, share, space) == (200, 200)


@pytest.mark.usefixtures("successor")
def test_teacher_sees_who_is_not_covered(teacher, share):
    assert list_shares(teacher, share["nodeId"])[0]["uncoveredNames"] == ["Nele Neu"]
    assert teacher.client.get("/shared-nodes?direction=given").json["items"][0]["needsRenewal"]


def test_renewal_covers_the_current_members(teacher, successor, group, share, space):
    teacher.client.post(f"/shares/{share['id']}/renew")
    teacher.client.post(f"/spaces/{space.id}/groups/{group.id}/renew")

    assert get_statuses(successor, share, space) == (200, 200)


def test_changing_a_grant_does_not_renew_it(teacher, successor, group, share, space):
    teacher.client.patch(f"/shares/{share['id']}", json={"permission": "edit"})
    teacher.client.put(f"/spaces/{space.id}/groups/{group.id}", json={"role": "viewer"})

    assert get_statuses(successor, share, space) == (403, 403)
