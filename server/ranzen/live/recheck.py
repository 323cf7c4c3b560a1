"""Tells every API worker to check the rights of its open sockets again."""

from uuid import UUID

from flask import Flask, current_app
from pydantic import BaseModel

from ranzen.context import ServiceContext
from ranzen.signals import socket_recheck_requested
from ranzen.web import get_runtime, open_context

LISTENER_MARKER = "socket_recheck_listener"


class RecheckScope(BaseModel):
    is_global: bool = False
    drive_id: UUID | None = None
    session_ids: frozenset[UUID] = frozenset()

    def covers(self, session_id: UUID | None, drive_id: UUID | None) -> bool:
        is_in_drive = drive_id is not None and drive_id == self.drive_id
        return self.is_global or is_in_drive or session_id in self.session_ids


def request_recheck(context: ServiceContext, scope: RecheckScope) -> None:
    message = scope.model_dump_json()
    context.run_after_commit(
        lambda: context.adapters.broadcast.publish_message(message), key=message
    )


def start_recheck_listener() -> None:
    """Call this when a socket connects. Only a process that holds sockets needs to listen."""
    app: Flask = current_app._get_current_object()  # type: ignore[attr-defined]
    if LISTENER_MARKER in app.extensions:
        return
    app.extensions[LISTENER_MARKER] = True

    def handle_message(message: str | None) -> None:
        scope = (
            RecheckScope(is_global=True)
            if message is None
            else RecheckScope.model_validate_json(message)
        )
        with app.app_context(), open_context() as context:
            socket_recheck_requested.send(context, scope=scope)

    get_runtime().adapters.broadcast.add_listener(handle_message)
