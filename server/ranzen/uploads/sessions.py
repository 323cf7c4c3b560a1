"""Resumable uploads. Every call can be repeated."""

import math
from datetime import timedelta
from typing import IO, NoReturn
from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.adapters.object_store import ObjectNotFoundError
from ranzen.context import ServiceContext
from ranzen.drives.models import QuotaReservation
from ranzen.drives.quota import extend_reservation, release_reservation
from ranzen.errors import NotFoundError, ValidationFailedError
from ranzen.locks import acquire_transaction_lock
from ranzen.nodes.access import require_node
from ranzen.nodes.models import Node
from ranzen.permissions import Capability
from ranzen.uploads import schemas
from ranzen.uploads.body import RequestBodyReader
from ranzen.uploads.destination import resolve_destination
from ranzen.uploads.models import UploadSession
from ranzen.uploads.service import complete_upload, reserve_upload, save_replaced_edits

PART_SIZE_BYTES = 8_000_000
# A session without a new part for this long is abandoned.
SESSION_LIFETIME = timedelta(hours=24)


class PartsMissingError(ValidationFailedError):
    code = "parts_missing"


def create_session(
    context: ServiceContext, actor: Actor, creation: schemas.UploadSessionCreation
) -> schemas.UploadSession:
    if _find_locked_session(context, actor, creation.id):
        return describe_session(context, actor, creation.id)

    target = creation.to_target()
    destination = resolve_destination(context, actor, target)
    reservation = reserve_upload(
        context, actor, target, destination, creation.size_bytes, SESSION_LIFETIME
    )
    object_store = context.adapters.object_store
    reservation.multipart_upload_id = object_store.create_multipart_upload(reservation.object_key)
    context.session.flush()
    context.session.add(
        UploadSession(
            user_id=actor.user_id,
            id=creation.id,
            target=target.model_dump(mode="json"),
            size_bytes=creation.size_bytes,
            reservation_id=reservation.id,
        )
    )
    return schemas.UploadSession(
        id=creation.id, part_size_bytes=PART_SIZE_BYTES, received_part_numbers=[]
    )


def describe_session(
    context: ServiceContext, actor: Actor, session_id: UUID
) -> schemas.UploadSession:
    upload_session, reservation = _require_session(context, actor, session_id)
    etags = _list_unassembled_parts(context, reservation) if reservation else None
    part_numbers = _get_part_numbers(upload_session.size_bytes) if etags is None else etags
    return schemas.UploadSession(
        id=session_id, part_size_bytes=PART_SIZE_BYTES, received_part_numbers=sorted(part_numbers)
    )


def upload_part(
    context: ServiceContext,
    actor: Actor,
    part: schemas.PartPath,
    body: IO[bytes],
    size_bytes: int,
) -> None:
    upload_session, reservation = _require_session(context, actor, part.id)
    _check_part_size(upload_session.size_bytes, part.number, size_bytes)
    if reservation is None:
        return
    extend_reservation(context, reservation.id, SESSION_LIFETIME)
    # The transfer holds neither a lock nor a database connection.
    context.commit()
    content = RequestBodyReader(body, size_bytes).read(size_bytes)
    try:
        context.adapters.object_store.put_part(
            reservation.object_key, str(reservation.multipart_upload_id), part.number, content
        )
    except ObjectNotFoundError:
        # Harmless if the parts were assembled meanwhile. Otherwise this ends the session.
        describe_session(context, actor, part.id)


def complete_session(context: ServiceContext, actor: Actor, session_id: UUID) -> Node:
    upload_session, reservation = _require_session(context, actor, session_id)
    target = schemas.UploadTarget.model_validate(upload_session.target)
    if reservation is not None:
        _assemble_parts(context, reservation)
        save_replaced_edits(context, resolve_destination(context, actor, target))
        # Saving edits may have committed, and a repeated request may have overtaken this one.
        upload_session, reservation = _require_session(context, actor, session_id)
    if reservation is not None:
        upload_session.reservation_id = None
        upload_session.node_id = complete_upload(context, actor, target, reservation).id
    assert upload_session.node_id is not None
    return require_node(
        context, actor, upload_session.node_id, Capability.VIEW, include_own_blocked=True
    )


def cancel_session(context: ServiceContext, actor: Actor, session_id: UUID) -> None:
    _, reservation = _require_session(context, actor, session_id)
    if reservation is not None:
        release_reservation(context, reservation.id)


def _find_locked_session(
    context: ServiceContext, actor: Actor, session_id: UUID
) -> UploadSession | None:
    acquire_transaction_lock(context.session, f"upload-session:{actor.user_id}:{session_id}")
    return context.session.get(UploadSession, (actor.user_id, session_id), populate_existing=True)


def _require_session(
    context: ServiceContext, actor: Actor, session_id: UUID
) -> tuple[UploadSession, QuotaReservation | None]:
    """Return the locked session and its reservation, which a completed session no longer has."""
    upload_session = _find_locked_session(context, actor, session_id)
    if upload_session is not None and upload_session.reservation_id is None:
        return upload_session, None
    if upload_session is not None and (
        reservation := context.session.get(QuotaReservation, upload_session.reservation_id)
    ):
        return upload_session, reservation
    raise NotFoundError(f"upload session_id={session_id} does not exist")


def _get_part_numbers(file_size_bytes: int) -> range:
    return range(1, math.ceil(file_size_bytes / PART_SIZE_BYTES) + 1)


def _check_part_size(file_size_bytes: int, part_number: int, size_bytes: int) -> None:
    if part_number not in _get_part_numbers(file_size_bytes):
        raise ValidationFailedError(f"size_bytes={file_size_bytes} has no part {part_number}")
    expected_bytes = min(PART_SIZE_BYTES, file_size_bytes - (part_number - 1) * PART_SIZE_BYTES)
    if size_bytes != expected_bytes:
        raise ValidationFailedError(
            f"part {part_number} has size_bytes={size_bytes}, expected {expected_bytes}"
        )


def _list_unassembled_parts(
    context: ServiceContext, reservation: QuotaReservation
) -> dict[int, str] | None:
    """Return the ETags by part number, or None if the parts already form the object."""
    object_store = context.adapters.object_store
    if object_store.get_object_size(reservation.object_key) == reservation.size_bytes:
        return None
    try:
        return object_store.list_parts(reservation.object_key, str(reservation.multipart_upload_id))
    except ObjectNotFoundError:
        _end_session_without_parts(context, reservation)


def _end_session_without_parts(context: ServiceContext, reservation: QuotaReservation) -> NoReturn:
    """The store lost the parts, as after restoring a backup. A 404 makes the client start over."""
    message = f"parts of reservation_id={reservation.id} no longer exist"
    release_reservation(context, reservation.id)
    context.commit()
    raise NotFoundError(message)


def _assemble_parts(context: ServiceContext, reservation: QuotaReservation) -> None:
    etags = _list_unassembled_parts(context, reservation)
    if etags is None:
        return
    part_numbers = _get_part_numbers(reservation.size_bytes)
    if missing_numbers := [number for number in part_numbers if number not in etags]:
        raise PartsMissingError(
            f"part_numbers={missing_numbers} are missing", part_numbers=[*missing_numbers]
        )
    context.adapters.object_store.complete_multipart_upload(
        reservation.object_key,
        str(reservation.multipart_upload_id),
        [etags[number] for number in part_numbers],
    )
