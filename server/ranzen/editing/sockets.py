"""The `/editor` namespace. `editor/src/session/protocol.ts` lists its events."""

from flask_socketio import SocketIO, emit, join_room
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError

from ranzen.context import ServiceContext
from ranzen.editing.connections import (
    close_connection,
    connections,
    open_connection,
    send_status,
    send_status_periodically,
)
from ranzen.editing.document_state import compact_state, compute_missing_update
from ranzen.editing.schemas import SocketCredentials
from ranzen.editing.updates import NAMESPACE, accept_update, preserve_discarded_content
from ranzen.errors import (
    ApiError,
    PermissionDeniedError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from ranzen.live.recheck import RecheckScope, start_recheck_listener
from ranzen.live.sockets import get_socket_id
from ranzen.signals import socket_recheck_requested
from ranzen.web import get_runtime, open_context
from ranzen.web.error_handlers import OUTAGE_ERRORS

MAX_PRESENCE_BYTES = 4096


def register_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", handle_connect, NAMESPACE)
    socketio.on_event("disconnect", handle_disconnect, NAMESPACE)
    socketio.on_event("update", handle_update, NAMESPACE)
    socketio.on_event("sync", handle_sync, NAMESPACE)
    socketio.on_event("presence", handle_presence, NAMESPACE)
    socketio.on_error(NAMESPACE)(acknowledge_error)


def acknowledge_error(error: BaseException) -> dict[str, str]:
    if isinstance(error, ApiError):
        return {"error": error.code}
    if isinstance(error, OUTAGE_ERRORS):
        return {"error": ServiceUnavailableError.code}
    raise error


def handle_connect(auth: object = None) -> None:
    start_recheck_listener()
    try:
        credentials = SocketCredentials.model_validate(auth)
        with open_context() as context:
            connection = open_connection(context, get_socket_id(), credentials)
    except ValidationError:
        raise ConnectionRefusedError(UnauthenticatedError.code) from None
    except (ApiError, *OUTAGE_ERRORS) as error:
        raise ConnectionRefusedError(acknowledge_error(error)["error"]) from None

    connections[connection.socket_id] = connection
    join_room(str(connection.generation_id))
    emit("joined", to=str(connection.generation_id), include_self=False)
    runtime = get_runtime()
    runtime.socketio.start_background_task(send_status_periodically, runtime, connection)


def handle_disconnect(_reason: str) -> None:
    if connection := connections.pop(get_socket_id(), None):
        emit("left", connection.socket_id, to=str(connection.generation_id))
        with open_context() as context:
            close_connection(context, connection)


def handle_update(encoded_update: str, base_sequence: object = None) -> dict[str, object]:
    """`base_sequence` is the update up to which the author had received all when they edited."""
    connection = connections[get_socket_id()]
    if not connection.accepts_updates:
        raise PermissionDeniedError(f"edit_session_id={connection.edit_session_id} is read-only")
    connection.has_new_input = True
    acknowledgement: dict[str, object] = {}
    if isinstance(base_sequence, int) and base_sequence < connection.expected_sequence:
        with open_context() as context:
            acknowledgement["discardedTexts"] = preserve_discarded_content(
                context, connection.generation_id, encoded_update
            )
    with open_context() as context:
        # One statement commits by itself, so its row lock never waits for this busy process.
        context.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        acknowledgement["sequence"] = accept_update(
            context, connection.generation_id, connection.user.id, encoded_update, get_socket_id()
        )
    return acknowledgement


def handle_sync(state_vector: bytes) -> dict[str, int | bytes]:
    with open_context() as context:
        state = compact_state(context, connections[get_socket_id()].generation_id)
    return {"sequence": state.sequence, "update": compute_missing_update(state, state_vector)}


def handle_presence(awareness_update: object) -> None:
    if not isinstance(awareness_update, str) or len(awareness_update) > MAX_PRESENCE_BYTES:
        return
    connection = connections[get_socket_id()]
    message = {
        "socketId": connection.socket_id,
        "user": connection.user.model_dump(mode="json"),
        "awarenessUpdate": awareness_update,
    }
    emit("presence", message, to=str(connection.generation_id), include_self=False)


@socket_recheck_requested.connect
def recheck_editor_connections(context: ServiceContext, scope: RecheckScope) -> None:
    for connection in list(connections.values()):
        if scope.covers(connection.auth_session_id, connection.drive_id):
            send_status(context.runtime, connection)
