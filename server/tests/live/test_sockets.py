import pytest

from ranzen.live.recheck import RecheckScope, request_recheck
from tests.support.clock import advance_clock
from tests.support.files import create_folder, get_json, post_upload, update_node


@pytest.fixture
def folder(teacher):
    return create_folder(teacher)


@pytest.fixture
def share(people, teacher, student, folder):
    return people.create_share(teacher, folder["id"], student)


@pytest.fixture
def subscriber(connect_socket, student, folder, share):
    socket = connect_socket(student.token)
    assert socket.subscribe("node", folder["id"]) is None
    return socket


@pytest.mark.parametrize("token", ["invalid", None, 7])
def test_socket_needs_a_valid_token(connect_socket, token):
    assert not connect_socket(token).client.is_connected()


def test_subscriber_learns_only_the_id_of_a_changed_folder(teacher, folder, subscriber):
    create_folder(teacher, "Neu", folder["id"])

    [event] = subscriber.client.get_received()
    assert (event["name"], event["args"]) == ("changed", [{"topic": "node", "id": folder["id"]}])


def test_scan_result_reaches_the_folder(teacher, folder, subscriber, run_jobs):
    get_json(post_upload(teacher, parent_id=folder["id"]))
    subscriber.pop_changes()

    run_jobs()

    assert subscriber.pop_changes() == {("node", folder["id"])}


def test_move_reaches_the_former_folder(teacher, folder, subscriber):
    child = create_folder(teacher, "Neu", folder["id"])
    subscriber.pop_changes()

    update_node(teacher, child["id"], parentId=None)

    assert subscriber.pop_changes() == {("node", folder["id"])}


def test_usage_change_reaches_the_user_without_a_subscription(connect_socket, teacher):
    socket = connect_socket(teacher.token)

    post_upload(teacher)

    assert socket.pop_changes() == {("user", str(teacher.id))}


def test_refused_write_sends_no_event(teacher, folder, subscriber):
    create_folder(teacher, "Neu", folder["id"])
    subscriber.pop_changes()

    body = {"kind": "folder", "name": "Neu", "parentId": folder["id"], "onConflict": "fail"}
    teacher.client.post("/nodes", json=body)

    assert subscriber.pop_changes() == set()


def test_unsubscribing_ends_the_events(teacher, folder, subscriber):
    subscriber.client.emit("unsubscribe", {"topic": "node", "id": folder["id"]})

    create_folder(teacher, "Neu", folder["id"])

    assert subscriber.pop_changes() == set()


def test_subscription_needs_rights(people, connect_socket, teacher, student, folder):
    socket = connect_socket(student.token)

    assert socket.subscribe("node", folder["id"]) == "permission_denied"
    assert socket.subscribe("space", people.create_space(teacher).id) == "permission_denied"
    assert socket.subscribe("user", teacher.id) == "validation_failed"
    create_folder(teacher, "Neu", folder["id"])
    assert socket.pop_changes() == set()


def test_revoked_share_sends_a_last_event_and_then_none(teacher, folder, share, subscriber):
    teacher.client.delete(f"/shares/{share.id}")
    assert ("node", folder["id"]) in subscriber.pop_changes()

    create_folder(teacher, "Neu", folder["id"])

    assert subscriber.pop_changes() == set()


def test_trashing_a_folder_reaches_subscribers_of_its_descendants(connect_socket, teacher, folder):
    child = create_folder(teacher, "Neu", folder["id"])
    socket = connect_socket(teacher.token)
    socket.subscribe("node", child["id"])

    update_node(teacher, folder["id"], deleted=True)

    assert ("node", child["id"]) in socket.pop_changes()


def test_sign_out_disconnects_only_that_session(connect_socket, teacher, student):
    sockets = [connect_socket(user.token) for user in (student, teacher)]

    student.client.post("/auth/logout")

    assert [socket.client.is_connected() for socket in sockets] == [False, True]


def test_global_recheck_disconnects_an_expired_session(connect_socket, context, student):
    socket = connect_socket(student.token)

    with advance_clock(days=31):
        request_recheck(context, RecheckScope(is_global=True))
        context.commit()

    assert not socket.client.is_connected()
