"""The two transactions of an upload: the reservation before its transfer, the completion after."""

from datetime import timedelta
from typing import IO

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.drives.models import QuotaReservation
from ranzen.drives.quota import (
    extend_reservation,
    pop_reservation,
    release_reservation,
    reserve_quota,
)
from ranzen.drives.service import lock_drive
from ranzen.errors import PayloadTooLargeError
from ranzen.nodes.access import get_node_drive
from ranzen.nodes.models import Node
from ranzen.nodes.tree import add_node, build_child_node
from ranzen.scanning.firewall import enforce_firewall
from ranzen.uploads.body import RequestBodyReader, UploadInterruptedError
from ranzen.uploads.destination import (
    Destination,
    NewFile,
    NewVersion,
    Replay,
    get_drive_id,
    lock_destination,
    resolve_destination,
)
from ranzen.uploads.schemas import UploadTarget
from ranzen.versions.models import ScanState, Version, VersionSource
from ranzen.versions.service import add_version, save_live_edits

MAX_FILE_BYTES = 1_000_000_000
# Frees the quota of an upload whose worker died.
RESERVATION_LIFETIME = timedelta(minutes=3)


def upload_file(
    context: ServiceContext, actor: Actor, target: UploadTarget, body: IO[bytes], size_bytes: int
) -> Node:
    destination = resolve_destination(context, actor, target)
    if isinstance(destination, Replay):
        return destination.node
    reservation = reserve_upload(
        context, actor, target, destination, size_bytes, RESERVATION_LIFETIME
    )
    reservation_id = reservation.id
    # The transfer holds neither a lock nor a database connection.
    context.commit()

    def extend_lifetime() -> None:
        extend_reservation(context, reservation_id, RESERVATION_LIFETIME)
        context.commit()

    try:
        reader = RequestBodyReader(body, size_bytes, on_progress=extend_lifetime)
        context.adapters.object_store.put_object(reservation.object_key, reader)
        save_replaced_edits(context, destination)
    finally:
        # Registered only here, because each commit above would clear it.
        context.run_after_rollback(lambda context: release_reservation(context, reservation_id))
    return complete_upload(context, actor, target, reservation)


def reserve_upload(
    context: ServiceContext,
    actor: Actor,
    target: UploadTarget,
    destination: Destination,
    size_bytes: int,
    lifetime: timedelta,
) -> QuotaReservation:
    check_file_size(size_bytes)
    drive_id = get_drive_id(destination)
    stored_name = destination.name if isinstance(destination, NewFile) else destination.node.name
    enforce_firewall(context, actor.user_id, drive_id, [target.name, stored_name])
    return reserve_quota(context, lock_drive(context, drive_id), size_bytes, lifetime)


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"size_bytes={size_bytes} exceeds max_bytes={MAX_FILE_BYTES}", max_bytes=MAX_FILE_BYTES
        )


def save_replaced_edits(context: ServiceContext, destination: Destination) -> None:
    """Live edits become a version first, with which the upload's base version then conflicts."""
    if isinstance(destination, NewVersion):
        save_live_edits(context, destination.node, is_replacement=True)


def complete_upload(
    context: ServiceContext, actor: Actor, target: UploadTarget, reservation: QuotaReservation
) -> Node:
    """Add the stored object as a pending version. Rights and names are checked again."""
    destination = lock_destination(context, actor, target, reservation.drive_id)
    if isinstance(destination, Replay):
        release_reservation(context, reservation.id)
        return destination.node
    if (drive_id := get_drive_id(destination)) != reservation.drive_id:
        enforce_firewall(context, actor.user_id, drive_id, [target.name])

    version = Version(
        object_key=reservation.object_key,
        size_bytes=reservation.size_bytes,
        author_id=actor.user_id,
        source=VersionSource.UPLOAD,
        scan_state=ScanState.PENDING,
    )
    if pop_reservation(context, reservation.id) is None:
        raise UploadInterruptedError(f"reservation_id={reservation.id} has expired")
    if isinstance(destination, NewVersion):
        node = destination.node
    else:
        node = _add_file(context, actor, destination, version.size_bytes)
        version.number = 1
    add_version(context, node, version)
    return node


def _add_file(context: ServiceContext, actor: Actor, file: NewFile, size_bytes: int) -> Node:
    drive = get_node_drive(context, file.parent)
    node = build_child_node(drive, file.parent, actor.user_id, file.node_id)
    node.name = file.name
    node.size_bytes = size_bytes
    return add_node(context, node, is_file=True)
