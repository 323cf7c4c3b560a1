from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from ranzen.auth.models import AuthSession
from ranzen.auth.sessions import authenticate_token, create_session, record_activity
from ranzen.auth.tasks import purge_sessions
from ranzen.auth.tokens import sign_token
from ranzen.signals import sessions_revoked


@pytest.fixture
def shared_device_token(context, student):
    token = create_session(context, student.id, is_trusted_device=False, device_name="iPad 12")
    context.commit()
    return token


def get_status(client, token, idle_seconds=0):
    headers = {"Authorization": f"Bearer {token}", "X-Idle-Seconds": str(idle_seconds)}
    return client.get("/me", headers=headers).status_code


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer ü"])
def test_request_without_a_valid_token_gets_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_token_signed_with_another_key_gets_401(client, student):
    claims = {"sid": str(student.actor.session_id), "aud": "session"}

    assert get_status(client, jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))) == 401


def test_token_for_another_audience_gets_401(client, student, settings):
    token = sign_token(settings, "editor", {"sid": str(student.actor.session_id)})

    assert get_status(client, token) == 401


def test_anonymous_request_does_not_run_as_the_previous_user(client, student):
    get_status(client, student.token)

    assert client.get("/me").status_code == 401


def test_sign_out_ends_only_that_session(client, student, shared_device_token):
    assert student.client.post("/auth/logout").status_code == 204

    assert get_status(client, student.token) == 401
    assert get_status(client, shared_device_token) == 200


def test_sign_out_announces_the_session_to_open_sockets(student):
    revoked_ids = []
    with sessions_revoked.connected_to(lambda _, session_ids: revoked_ids.extend(session_ids)):
        student.client.post("/auth/logout")

    assert revoked_ids == [student.actor.session_id]


def test_inactive_user_gets_401(client, people, student):
    people.deactivate_user(student)

    assert get_status(client, student.token) == 401


@pytest.mark.parametrize(("idle_minutes", "expected_status"), [(25, 200), (30, 401)])
def test_shared_device_session_ends_after_30_idle_minutes(
    client, shared_device_token, time_machine, idle_minutes, expected_status
):
    time_machine.move_to(timedelta(minutes=idle_minutes))

    assert get_status(client, shared_device_token) == expected_status


@pytest.mark.parametrize(("idle_days", "expected_status"), [(29, 200), (30, 401)])
def test_trusted_device_session_ends_after_30_idle_days(
    client, student, time_machine, idle_days, expected_status
):
    time_machine.move_to(timedelta(days=idle_days))

    assert get_status(client, student.token) == expected_status


def test_user_input_extends_the_session(client, shared_device_token, time_machine):
    time_machine.move_to(timedelta(minutes=20))
    get_status(client, shared_device_token, idle_seconds=0)
    time_machine.shift(timedelta(minutes=20))

    assert get_status(client, shared_device_token) == 200


def test_polling_does_not_extend_the_session(client, shared_device_token, time_machine):
    time_machine.move_to(timedelta(minutes=20))
    get_status(client, shared_device_token, idle_seconds=20 * 60)
    time_machine.shift(timedelta(minutes=20))

    assert get_status(client, shared_device_token) == 401


@pytest.mark.parametrize("idle_seconds", ["-99999999", "9" * 400, "soon", "1.5"])
def test_invalid_idle_header_is_harmless(client, shared_device_token, time_machine, idle_seconds):
    assert get_status(client, shared_device_token, idle_seconds) == 200

    time_machine.move_to(timedelta(minutes=31))
    assert get_status(client, shared_device_token) == 401


def test_activity_does_not_revive_an_expired_session(
    client, context, shared_device_token, time_machine
):
    session_id = authenticate_token(context, shared_device_token).session_id
    time_machine.move_to(timedelta(minutes=31))

    record_activity(context, session_id)
    context.commit()

    assert get_status(client, shared_device_token) == 401


def test_device_list_shows_only_own_sessions(student, teacher, shared_device_token):
    sessions = student.client.get("/me/sessions").json["items"]

    assert [(item["deviceName"], item["isCurrent"]) for item in sessions] == [
        ("iPad 12", False),
        (None, True),
    ]


def test_revoking_another_device_ends_its_session(client, student, shared_device_token):
    tablet = student.client.get("/me/sessions").json["items"][0]

    student.client.delete(f"/me/sessions/{tablet['id']}")

    assert get_status(client, shared_device_token) == 401


def test_purge_deletes_only_expired_sessions(context, student, shared_device_token, time_machine):
    time_machine.move_to(timedelta(hours=1))

    purge_sessions.run(context)

    assert context.session.scalars(select(AuthSession.id)).all() == [student.actor.session_id]
