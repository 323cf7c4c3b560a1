"""Real WebSockets on several gunicorn workers, connected through Redis."""

from contextlib import ExitStack

import pytest

from dev.stack import wait_until

# Enough sockets to land on both workers.
SOCKET_COUNT = 8
EVENT_TIMEOUT_SECONDS = 60


@pytest.fixture
def sockets(teacher):
    with ExitStack() as exit_stack:
        yield [exit_stack.enter_context(teacher.connect_socket()) for _ in range(SOCKET_COUNT)]


def test_change_reaches_every_subscribed_socket(teacher, sockets):
    subscription = {"topic": "node", "id": teacher.user["rootNodeId"]}
    for socket in sockets:
        socket.call("subscribe", subscription)

    teacher.create_folder("Neu")

    events = [socket.receive(EVENT_TIMEOUT_SECONDS) for socket in sockets]
    assert events == [["changed", subscription]] * SOCKET_COUNT


def test_sign_out_disconnects_every_socket_of_the_session(teacher, sockets):
    assert all(socket.connected for socket in sockets)

    teacher.call_api("POST", "/auth/logout")

    # Shorter than the interval of the periodic recheck.
    wait_until(lambda: not any(socket.connected for socket in sockets), timeout_seconds=30)
