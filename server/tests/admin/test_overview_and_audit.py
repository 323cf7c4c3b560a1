import pytest

from dev.fake_virus_scanner import EICAR, EICAR_SIGNATURE
from ranzen.mail import tasks as mail_tasks
from tests.support.files import post_upload, upload_file


@pytest.fixture
def blocked_files(student):
    post_upload(student, "setup.exe")
    upload_file(student, "Virus.txt", EICAR)


@pytest.fixture
def sent_mails(settings, monkeypatch):
    """The `(recipient, subject, text)` of each delivered mail."""
    mails = []
    monkeypatch.setattr(settings, "mail_server", "mail.invalid")
    monkeypatch.setattr(mail_tasks, "deliver_mail", lambda _settings, *mail: mails.append(mail))
    return mails


def test_overview_sums_storage_by_role_and_space_type(people, get_overview, teacher, student):
    upload_file(student, content=b"1")
    upload_file(teacher, content=b"22")
    upload_file(teacher, content=b"333", parent_id=people.create_space(teacher).root_node_id)

    storage = {usage["category"]: usage["usedBytes"] for usage in get_overview()["storage"]}

    assert storage == {
        "students": 1,
        "staff": 2,
        "classSpaces": 3,
        "staffSpaces": 0,
        "crossSchoolSpaces": 0,
    }


def test_overview_orders_drives_by_their_used_fraction(
    people, get_overview, teacher, external_teacher
):
    upload_file(people.create_user(name="Fast Voll", quota_bytes=10), content=b"x" * 9)
    upload_file(teacher, content=b"x" * 100)
    upload_file(external_teacher)

    assert [drive["name"] for drive in get_overview()["fullestDrives"]] == [
        "Fast Voll",
        "Lena Kaya",
    ]


def test_overview_lists_blocked_files_newest_first(get_overview, blocked_files):
    file_names = [event["fileName"] for event in get_overview()["recentBlockedFiles"]]

    assert file_names == ["Virus.txt", "setup.exe"]


def test_confirming_the_sync_deactivates_pending_users(
    people, admin, school, get_overview, list_items
):
    user = people.create_user(is_deactivation_pending=True)
    assert get_overview()["pendingDeactivationCount"] == 1

    admin.client.post(f"/admin/schools/{school.id}/directory-sync/confirm")

    assert [item["id"] for item in list_items("users", state="inactive")] == [str(user.id)]


@pytest.mark.parametrize("query", [{"reason": "virus"}, {"q": "emma virus"}])
def test_filters_scan_events(list_items, blocked_files, query):
    [event] = list_items("scan-events", **query)

    assert (event["fileName"], event["uploaderName"]) == ("Virus.txt", "Emma Schneider")


def test_scan_events_of_another_school_are_not_listed(list_items, external_teacher):
    upload_file(external_teacher, content=EICAR)

    assert list_items("scan-events") == []


@pytest.mark.parametrize("query", [{"action": "user_signed_out"}, {"q": "emma"}])
def test_filters_audit_events(admin, teacher, student, list_items, query):
    admin.client.patch(f"/admin/users/{teacher.id}", json={"quotaBytes": 1})
    admin.client.delete(f"/admin/users/{student.id}/sessions")

    [event] = list_items("audit-events", **query)

    assert (event["action"], event["details"]["name"]) == ("user_signed_out", "Emma Schneider")


def test_virus_is_mailed_only_to_the_schools_admins(people, student, sent_mails):
    people.create_user("admin", email="admin@schule.example")
    people.create_user("teacher", email="lehrkraft@schule.example")
    people.create_user("admin", email="admin@andere.example", school=people.create_school())

    upload_file(student, content=EICAR)

    [(recipient, _subject, text)] = sent_mails
    assert recipient == "admin@schule.example"
    assert EICAR_SIGNATURE in text


def test_blocked_extension_sends_no_mail(people, student, sent_mails, run_jobs):
    people.create_user("admin", email="admin@schule.example")

    post_upload(student, "setup.exe")
    run_jobs()

    assert sent_mails == []
