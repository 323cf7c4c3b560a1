from datetime import timedelta

import pytest
from sqlalchemy import select

from ranzen.notifications.models import Notification
from ranzen.notifications.tasks import purge_notifications
from tests.support.files import create_folder, post_upload, upload_file
from tests.support.sharing import post_comment, post_share


@pytest.fixture
def file_id(teacher):
    return upload_file(teacher, "Blatt.txt")["id"]


def list_notifications(user):
    return user.client.get("/notifications").json["items"]


def list_events(user):
    return [
        (item["kind"], item["senderName"], item["subjectName"]) for item in list_notifications(user)
    ]


def list_kinds(user):
    return [item["kind"] for item in list_notifications(user)]


def get_unread_count(user):
    return user.client.get("/notifications/summary").json["unreadCount"]


def test_share_with_a_class_notifies_everyone_but_the_sender(people, teacher, student, file_id):
    post_share(teacher, file_id, people.create_group(teacher, student), grantee_type="class")

    assert list_events(student) == [("shareReceived", "Lena Kaya", "Blatt.txt")]
    assert list_events(teacher) == []


def test_share_of_an_unscanned_file_is_shown_once_it_is_clean(teacher, student, run_jobs):
    post_share(teacher, post_upload(teacher).json["id"], student)
    assert list_kinds(student) == []

    run_jobs()

    assert list_kinds(student) == ["shareReceived"]


def test_notification_disappears_with_the_access(teacher, student, file_id):
    share = post_share(teacher, file_id, student).json

    teacher.client.delete(f"/shares/{share['id']}")

    assert (list_events(student), get_unread_count(student)) == ([], 0)


def test_only_a_new_space_member_is_notified(people, teacher, student, admin):
    space = people.create_space(teacher, name="Physik")
    people.add_to_space(admin, space, "viewer")

    for member in (student, admin):
        teacher.client.put(f"/spaces/{space.id}/members/{member.id}", json={"role": "editor"})

    assert list_events(student) == [("spaceJoined", "Lena Kaya", "Physik")]
    assert list_events(admin) == []


def test_several_comments_of_one_author_notify_the_owner_once(teacher, student, file_id):
    post_share(teacher, file_id, student, "comment")

    post_comment(student, file_id)
    post_comment(student, file_id)

    assert list_events(teacher) == [("commentAdded", "Emma Schneider", "Blatt.txt")]


def test_reply_notifies_earlier_commenters_and_not_the_whole_class(
    people, teacher, student, file_id
):
    classmate = people.create_user("student")
    people.create_share(teacher, file_id, people.create_group(student, classmate), "comment")
    post_comment(student, file_id)

    post_comment(teacher, file_id)

    assert (list_kinds(student), list_kinds(classmate)) == (["commentAdded"], [])


def test_viewer_is_not_notified_of_a_comment(people, teacher, student, file_id):
    people.create_share(teacher, file_id, student, "view")

    post_comment(teacher, file_id)

    assert list_kinds(student) == []


def test_marking_all_read_spares_a_newer_notification(teacher, student, file_id):
    post_share(teacher, file_id, student)
    [seen] = list_notifications(student)
    post_share(teacher, create_folder(teacher)["id"], student)

    student.client.post("/notifications/read", json={"until": seen["createdAt"]})

    assert get_unread_count(student) == 1


def test_marking_one_read_spares_older_ones(teacher, student, file_id):
    post_share(teacher, file_id, student)
    post_share(teacher, create_folder(teacher)["id"], student)
    newest = list_notifications(student)[0]

    student.client.post(
        "/notifications/read", json={"until": newest["createdAt"], "id": newest["id"]}
    )

    assert [item["readAt"] is None for item in list_notifications(student)] == [False, True]


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_notifications_are_kept_for_90_days(
    context, teacher, student, file_id, time_machine, age_days, expected_count
):
    post_share(teacher, file_id, student)
    time_machine.move_to(timedelta(days=age_days))

    purge_notifications.run(context)

    assert len(context.session.scalars(select(Notification)).all()) == expected_count
