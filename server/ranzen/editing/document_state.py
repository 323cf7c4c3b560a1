"""A generation's Yjs state in PostgreSQL: an append-only log of updates on top of a snapshot."""

import base64
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from pycrdt import Doc
from sqlalchemy import LargeBinary, bindparam, delete, func, insert, select, update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.editing.models import DocumentUpdate, Generation
from ranzen.editing.snapshots import create_snapshot, load_snapshot
from ranzen.errors import PayloadTooLargeError, ValidationFailedError

MAX_UPDATE_BYTES = 15_000_000
AUTOSAVE_INTERVAL = timedelta(minutes=10)

# The row lock numbers the updates without gaps, in the order of their commits.
_NEXT_SEQUENCE = (
    update(Generation)
    .where(Generation.id == bindparam("target_id"))
    .values(
        last_sequence=Generation.last_sequence + 1,
        last_author_id=bindparam("author_id"),
        save_due_at=func.coalesce(Generation.save_due_at, bindparam("due_at")),
    )
    .returning(Generation.id, Generation.last_sequence)
    .cte()
)
_APPEND_UPDATE = (
    insert(DocumentUpdate)
    .from_select(
        ["generation_id", "sequence", "content"],
        select(_NEXT_SEQUENCE, bindparam("update", type_=LargeBinary())),
    )
    .returning(DocumentUpdate.sequence)
)


@dataclass(frozen=True)
class DocumentState:
    snapshot: bytes
    sequence: int


def decode_update(encoded_update: str) -> bytes:
    """Refuse anything but a well-formed Yjs update, since a stored one must always load."""
    try:
        content = base64.b64decode(encoded_update, validate=True)
        if len(content) > MAX_UPDATE_BYTES:
            message = f"update has size_bytes={len(content)}, max_bytes={MAX_UPDATE_BYTES}"
            raise PayloadTooLargeError(message, max_bytes=MAX_UPDATE_BYTES)
        Doc[Any]().apply_update(content)
    except (TypeError, ValueError) as error:
        raise ValidationFailedError("update is not a Yjs update in base64") from error
    return content


def append_update(
    context: ServiceContext, generation_id: UUID, author_id: UUID, content: bytes
) -> int:
    """Return the update's sequence number."""
    parameters = {
        "target_id": generation_id,
        "author_id": author_id,
        "due_at": get_current_time() + AUTOSAVE_INTERVAL,
        "update": content,
    }
    return context.session.connection().scalars(_APPEND_UPDATE, parameters).one()


def compact_state(context: ServiceContext, generation_id: UUID) -> DocumentState:
    """Merge the log into the snapshot and return it, without deleted content. May commit."""
    # One statement, so that a concurrent compaction cannot remove updates between two reads.
    logged_updates = (
        select(DocumentUpdate.content)
        .where(DocumentUpdate.generation_id == generation_id)
        .order_by(DocumentUpdate.sequence)
        .scalar_subquery()
    )
    columns = select(Generation.snapshot, Generation.last_sequence, func.array(logged_updates))
    row = context.session.execute(columns.where(Generation.id == generation_id)).one()
    snapshot, sequence, updates = row
    if not updates:
        return DocumentState(snapshot, sequence)

    document = load_snapshot(snapshot)
    for content in updates:
        document.apply_update(content)
    state = DocumentState(create_snapshot(document), sequence)
    _store_state(context, generation_id, state)
    return state


def compute_missing_update(state: DocumentState, state_vector: bytes) -> bytes:
    """Return what a client with `state_vector` lacks."""
    try:
        return load_snapshot(state.snapshot).get_update(state_vector)
    except (TypeError, ValueError) as error:
        raise ValidationFailedError("state_vector is not a Yjs state vector") from error


def _store_state(context: ServiceContext, generation_id: UUID, state: DocumentState) -> None:
    context.session.execute(
        update(Generation)
        .where(Generation.id == generation_id, Generation.snapshot_sequence < state.sequence)
        .values(snapshot=state.snapshot, snapshot_sequence=state.sequence)
    )
    context.session.execute(
        delete(DocumentUpdate).where(
            DocumentUpdate.generation_id == generation_id, DocumentUpdate.sequence <= state.sequence
        )
    )
    # Every editor's next update waits for the row lock.
    context.commit()
