"""The default Socket.IO namespace: rooms that a client joins only after a rights check."""

from dataclasses import dataclass, field
from uuid import UUID

from flask import request
from flask_socketio import SocketIO, disconnect, join_room, leave_room
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError

from ranzen.accounts.actor import Actor
from ranzen.auth.sessions import authenticate_session, authenticate_token
from ranzen.context import ServiceContext
from ranzen.errors import (
    ApiError,
    ServiceUnavailableError,
    UnauthenticatedError,
    ValidationFailedError,
)
from ranzen.live.events import CHANGE_EVENT, Topic, build_change_payload, get_room_name
from ranzen.live.recheck import RecheckScope, start_recheck_listener
from ranzen.live.subscriptions import Subscription, authorize_subscription
from ranzen.schemas import RequestModel
from ranzen.signals import socket_recheck_requested
from ranzen.web import open_context
from ranzen.web.error_handlers import OUTAGE_ERRORS

NAMESPACE = "/"
MAX_SUBSCRIPTION_COUNT = 500


class Credentials(RequestModel):
    token: str


@dataclass
class Connection:
    socket_id: str
    session_id: UUID
    drive_ids_by_subscription: dict[Subscription, UUID] = field(default_factory=dict)


# The sockets of this worker process, by socket id.
connections: dict[str, Connection] = {}


def register_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    socketio.on_event("subscribe", handle_subscribe)
    socketio.on_event("unsubscribe", handle_unsubscribe)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def handle_connect(auth: object = None) -> None:
    start_recheck_listener()
    try:
        with open_context() as context:
            actor = authenticate_token(context, Credentials.model_validate(auth).token)
    except (ApiError, ValidationError):
        raise ConnectionRefusedError(UnauthenticatedError.code) from None
    except OUTAGE_ERRORS:
        raise ConnectionRefusedError(ServiceUnavailableError.code) from None
    assert actor.session_id is not None
    connections[get_socket_id()] = Connection(get_socket_id(), actor.session_id)
    for topic in (Topic.USER, Topic.NOTIFICATIONS):
        join_room(get_room_name(topic, actor.user_id))


def handle_disconnect(_reason: str) -> None:
    connections.pop(get_socket_id(), None)


def handle_subscribe(payload: object = None) -> dict[str, str | None]:
    """Acknowledge with `{error}`: null, or the error code."""
    connection = connections[get_socket_id()]
    try:
        subscription = Subscription.model_validate(payload)
        if len(connection.drive_ids_by_subscription) >= MAX_SUBSCRIPTION_COUNT:
            raise ValidationFailedError(f"socket has {MAX_SUBSCRIPTION_COUNT} subscriptions")
        with open_context() as context:
            actor = authenticate_session(context, connection.session_id)
            drive_id = authorize_subscription(context, actor, subscription)
    except ValidationError:
        return {"error": ValidationFailedError.code}
    except ApiError as error:
        return {"error": error.code}
    connection.drive_ids_by_subscription[subscription] = drive_id
    join_room(subscription.room)
    return {"error": None}


def handle_unsubscribe(payload: object = None) -> dict[str, str | None]:
    try:
        _remove_subscription(connections[get_socket_id()], Subscription.model_validate(payload))
    except ValidationError:
        return {"error": ValidationFailedError.code}
    return {"error": None}


@socket_recheck_requested.connect
def recheck_connections(context: ServiceContext, scope: RecheckScope) -> None:
    for connection in list(connections.values()):
        subscriptions = [
            subscription
            for subscription, drive_id in connection.drive_ids_by_subscription.items()
            if scope.covers(connection.session_id, drive_id)
        ]
        if not subscriptions and not scope.covers(connection.session_id, None):
            continue
        try:
            actor = authenticate_session(context, connection.session_id)
        except ApiError:
            disconnect(connection.socket_id, NAMESPACE)
            connections.pop(connection.socket_id, None)
            continue
        for subscription in subscriptions:
            _recheck_subscription(context, actor, connection, subscription)


def _recheck_subscription(
    context: ServiceContext, actor: Actor, connection: Connection, subscription: Subscription
) -> None:
    try:
        drive_id = authorize_subscription(context, actor, subscription)
    except ApiError:
        _remove_subscription(connection, subscription)
        # One last event makes the client refetch, learn of the loss and drop its copy.
        payload = build_change_payload(subscription.topic, subscription.id)
        context.runtime.socketio.emit(CHANGE_EVENT, payload, to=connection.socket_id)
        return
    if subscription in connection.drive_ids_by_subscription:
        connection.drive_ids_by_subscription[subscription] = drive_id


def _remove_subscription(connection: Connection, subscription: Subscription) -> None:
    connection.drive_ids_by_subscription.pop(subscription, None)
    leave_room(subscription.room, connection.socket_id, NAMESPACE)
