"""The editor sockets of this worker process, and the periodic check of their rights."""

import threading
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import func, select, update

from ranzen.auth.sessions import record_activity
from ranzen.clock import get_current_time
from ranzen.context import Runtime, ServiceContext
from ranzen.editing.access import (
    SessionRights,
    authenticate_editor,
    compute_access,
    require_session_rights,
)
from ranzen.editing.errors import DocumentFullError, ImportInProgressError, SchemaMismatchError
from ranzen.editing.models import EditorMode, EditSession, ImportState
from ranzen.editing.schemas import Access, DocumentStatus, Participant, SocketCredentials
from ranzen.editing.tasks import enqueue_due_saves
from ranzen.editing.updates import NAMESPACE
from ranzen.errors import ApiError, PermissionDeniedError

logger = structlog.get_logger()

MAX_PARTICIPANT_COUNT = 100
STATUS_INTERVAL_SECONDS = 4
CONNECTION_LEASE = timedelta(seconds=20)


@dataclass
class Connection:
    socket_id: str
    edit_session_id: UUID
    auth_session_id: UUID
    generation_id: UUID
    drive_id: UUID
    user: Participant
    accepts_updates: bool
    # The newest update at the latest status, and at the one before it or at the connect. A client
    # that lacks the latter has missed more than the broadcasts in flight.
    status_sequence: int
    expected_sequence: int
    has_new_input: bool = False
    # Keeps the result of an earlier check from overwriting that of a later one.
    check_lock: threading.Lock = field(default_factory=threading.Lock)


connections: dict[str, Connection] = {}


def open_connection(
    context: ServiceContext, socket_id: str, credentials: SocketCredentials
) -> Connection:
    rights = authenticate_editor(context, credentials.token)
    edit_session = rights.edit_session
    _check_admission(context, rights, credentials.schema_version)
    edit_session.socket_id = socket_id
    _renew_lease(context, rights, socket_id)
    return Connection(
        socket_id=socket_id,
        edit_session_id=edit_session.id,
        auth_session_id=edit_session.auth_session_id,
        generation_id=edit_session.generation_id,
        drive_id=rights.node.drive_id,
        user=rights.participant,
        accepts_updates=rights.accepts_updates,
        status_sequence=rights.generation.last_sequence,
        expected_sequence=rights.generation.last_sequence,
    )


def close_connection(context: ServiceContext, connection: Connection) -> None:
    # After a reconnect, the edit session already belongs to a newer socket.
    context.session.execute(
        update(EditSession)
        .filter_by(id=connection.edit_session_id, socket_id=connection.socket_id)
        .values(socket_id=None, connected_until=get_current_time())
    )
    # Of two editors who leave together, at least one must see that the other is gone.
    context.commit()
    enqueue_due_saves.run(context, connection.generation_id)


def send_status_periodically(runtime: Runtime, connection: Connection) -> None:
    """Covers expiring shares, and rechecks and broadcasts that Redis has lost."""
    while connection.socket_id in connections:
        try:
            send_status(runtime, connection)
        except Exception:
            logger.exception("editor_status_failed")
        runtime.socketio.sleep(STATUS_INTERVAL_SECONDS)


def send_status(runtime: Runtime, connection: Connection) -> None:
    """Check the socket's rights, tell the client the result, and disconnect it if it has none."""
    # The socket is local. Bypassing Redis keeps the status arriving while Redis is down.
    server = runtime.socketio.server  # type: ignore[attr-defined]
    socket_id = connection.socket_id
    with connection.check_lock:
        with runtime.open_context() as context:
            status = _check_connection(context, connection)
        payload = status.model_dump(mode="json")
        server.emit("status", payload, to=socket_id, namespace=NAMESPACE, ignore_queue=True)
    if status.access is Access.NONE:
        server.disconnect(socket_id, NAMESPACE, ignore_queue=True)


def _check_connection(context: ServiceContext, connection: Connection) -> DocumentStatus:
    if connection.has_new_input:
        connection.has_new_input = False
        record_activity(context, connection.auth_session_id)
    try:
        rights = require_session_rights(context, connection.edit_session_id)
    except ApiError:
        connection.accepts_updates = False
        return DocumentStatus(access=Access.NONE)

    connection.accepts_updates = rights.accepts_updates
    connection.drive_id = rights.node.drive_id
    connection.expected_sequence = connection.status_sequence
    connection.status_sequence = rights.generation.last_sequence
    _renew_lease(context, rights, connection.socket_id)
    return DocumentStatus(
        access=compute_access(context, rights),
        sequence=rights.generation.last_sequence,
        has_export_failed=rights.generation.has_export_failed,
    )


def _renew_lease(context: ServiceContext, rights: SessionRights, socket_id: str) -> None:
    connected_until = get_current_time() + CONNECTION_LEASE
    context.session.execute(
        update(EditSession)
        .filter_by(id=rights.edit_session.id, socket_id=socket_id)
        .values(connected_until=connected_until, can_edit=rights.accepts_updates)
    )


def _check_admission(context: ServiceContext, rights: SessionRights, schema_version: int) -> None:
    edit_session, generation = rights.edit_session, rights.generation
    if edit_session.mode is not EditorMode.LIVE:
        raise PermissionDeniedError(f"mode={edit_session.mode} has no socket")
    if generation.import_state is not ImportState.READY:
        raise ImportInProgressError(f"generation_id={generation.id} is not imported")
    # A client deletes whatever its schema lacks from the shared document.
    if schema_version != generation.schema_version:
        message = f"schema_version={schema_version}, expected {generation.schema_version}"
        raise SchemaMismatchError(message)

    # The row lock keeps concurrent connections from all passing the count.
    context.session.refresh(generation, with_for_update={"key_share": True})
    other_count = select(func.count()).where(
        EditSession.generation_id == generation.id,
        EditSession.id != edit_session.id,
        EditSession.connected_until > get_current_time(),
    )
    if context.session.scalars(other_count).one() >= MAX_PARTICIPANT_COUNT:
        raise DocumentFullError(f"document has {MAX_PARTICIPANT_COUNT} participants")
