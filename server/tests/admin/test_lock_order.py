"""Admin actions while a page of the directory sync is being stored."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from dev.stack.waiting import wait_until
from ranzen.accounts.models import Language, Role, User
from ranzen.adapters.schulconnex import Organization
from ranzen.user_directory.accounts import DirectoryAccount, DirectoryMembership
from ranzen.user_directory.provisioning import provision_accounts
from tests.support.files import get_error

COUNT_BLOCKED_BACKENDS = text("""
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
""")


@pytest.fixture
def sync_user(context, school):
    """Returns a function that stores a student as the sync does, without a commit."""

    def provision_student(user):
        organization = Organization.model_construct(id=school.directory_id, name="See", code="NI")
        membership = DirectoryMembership(organization, Role.STUDENT)
        directory_id = context.session.get_one(User, user.id).directory_id
        account = DirectoryAccount(directory_id, "Emma", None, Language.GERMAN, [membership])
        provision_accounts(context, [account])

    return provision_student


@pytest.fixture
def start_request(context):
    """Returns a function that runs a request until it ends or waits for a lock of `context`."""
    with ThreadPoolExecutor() as executor:

        def run_until_blocked(send_request, *arguments, **options):
            future = executor.submit(send_request, *arguments, **options)
            wait_until(lambda: future.done() or context.session.scalar(COUNT_BLOCKED_BACKENDS))
            return future

        yield run_until_blocked
        context.session.rollback()


def test_bulk_quota_change_does_not_deadlock(context, people, admin, sync_user, start_request):
    students = [people.create_user("student") for _ in range(2)]
    first, last = sorted(students, key=lambda student: student.actor.drive_id)
    body = {"userIds": [first.id, last.id], "quotaBytes": 7}

    sync_user(last)
    quota_change = start_request(admin.client.patch, "/admin/users", json=body)
    sync_user(first)
    context.commit()

    assert quota_change.result().status_code == 204


def test_storage_of_a_user_who_is_being_reactivated_is_kept(
    context, people, admin, student, sync_user, start_request
):
    people.deactivate_user(student)

    sync_user(student)
    deletion = start_request(admin.client.delete, f"/admin/users/{student.id}/storage")
    context.commit()

    assert get_error(deletion.result()) == (409, "user_active")
