from datetime import timedelta

import pytest

from ranzen.celery_worker import run_job
from ranzen.mail.tasks import send_mail
from ranzen.notifications.tasks import send_share_mails
from tests.support.files import post_upload, upload_file
from tests.support.sharing import post_share
from tests.support.smtp import UNKNOWN_ADDRESS, serve_mailbox

ADDRESS = "brandt@schule.example"


@pytest.fixture(autouse=True)
def mailbox(settings, monkeypatch):
    with serve_mailbox() as mailbox:
        monkeypatch.setattr(settings, "mail_server", "127.0.0.1")
        monkeypatch.setattr(settings, "mail_port", mailbox.port)
        monkeypatch.setattr(settings, "mail_use_tls", False)
        yield mailbox


@pytest.fixture
def colleague(people):
    return people.create_user(name="Tobias Brandt", email=ADDRESS)


@pytest.fixture
def file_id(teacher):
    return upload_file(teacher, "Übung {0}.txt", b"Musterloesung")["id"]


def list_recipients(mailbox):
    return [message["To"] for message in mailbox.messages]


def test_mail_names_sender_and_file_and_holds_no_content(
    teacher, colleague, file_id, mailbox, run_jobs
):
    post_share(teacher, file_id, colleague)
    run_jobs()

    [message] = mailbox.messages
    assert message["Subject"] == "Lena Kaya hat „Übung {0}.txt“ mit dir geteilt"
    assert "Musterloesung" not in message.get_content()


def test_mail_is_in_the_recipients_language(teacher, colleague, file_id, mailbox, run_jobs):
    colleague.client.patch("/me", json={"language": "en"})

    post_share(teacher, file_id, colleague)
    run_jobs()

    assert mailbox.messages[0].get_content().startswith("Hello Tobias Brandt,")


def test_mail_needs_an_address_and_the_switch(
    people, teacher, student, colleague, file_id, mailbox, run_jobs
):
    unsubscribed = people.create_user(email="lorenz@schule.example")
    unsubscribed.client.patch("/me", json={"mailNotificationsEnabled": False})
    group = people.create_group(student, colleague, unsubscribed)

    post_share(teacher, file_id, group, grantee_type="class")
    run_jobs()

    assert list_recipients(mailbox) == [ADDRESS]


def test_share_that_was_revoked_at_once_sends_no_mail(
    teacher, colleague, file_id, mailbox, run_jobs
):
    share = post_share(teacher, file_id, colleague).json
    teacher.client.delete(f"/shares/{share['id']}")

    run_jobs()

    assert mailbox.messages == []


def test_sharing_again_sends_no_second_mail(teacher, colleague, file_id, mailbox, run_jobs):
    for _ in range(2):
        post_share(teacher, file_id, colleague)
        run_jobs()

    assert list_recipients(mailbox) == [ADDRESS]


def test_mail_waits_for_the_virus_scan(app, teacher, colleague, mailbox, run_jobs):
    post_share(teacher, post_upload(teacher).json["id"], colleague)
    run_job(app, send_share_mails)
    assert mailbox.messages == []

    run_jobs()

    assert list_recipients(mailbox) == [ADDRESS]


def test_periodic_job_sends_the_mail_after_an_outage(
    app, teacher, colleague, file_id, mailbox, run_jobs
):
    mailbox.is_available = False
    post_share(teacher, file_id, colleague)
    run_jobs()

    mailbox.is_available = True
    run_job(app, send_share_mails)

    assert list_recipients(mailbox) == [ADDRESS]


@pytest.mark.parametrize("address", [UNKNOWN_ADDRESS, "jörg@" + "ö" * 70, "a b, c@"])
def test_undeliverable_address_does_not_hold_up_other_mail(
    people, teacher, colleague, file_id, mailbox, run_jobs, address
):
    post_share(teacher, file_id, colleague)
    post_share(teacher, file_id, people.create_user(email=address))

    run_jobs()

    assert ADDRESS in list_recipients(mailbox)


def test_send_mail_retries_after_an_outage(app, job_queue, mailbox, run_jobs):
    mailbox.is_available = False
    run_job(app, send_mail, ADDRESS, "Virus gefunden", "Text")
    assert [message.delay for message in job_queue.messages] == [timedelta(minutes=1)]

    mailbox.is_available = True
    run_jobs()

    assert list_recipients(mailbox) == [ADDRESS]


def test_line_break_in_a_subject_adds_no_header(app, mailbox):
    run_job(app, send_mail, ADDRESS, "Hallo\r\nBcc: x@example.org", "Text")

    assert mailbox.messages[0]["Subject"] == "Hallo Bcc: x@example.org"
