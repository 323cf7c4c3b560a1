"""Quota checks and reservations. Callers hold the drive's lock wherever they pass a `Drive`."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, select, update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive, QuotaReservation
from ranzen.errors import ApiError
from ranzen.objects.keys import generate_version_key
from ranzen.objects.service import discard_object
from ranzen.versions.pruning import choose_versions_to_prune, prune_versions

_RESERVED_BYTES = select(func.sum(QuotaReservation.size_bytes)).where(
    QuotaReservation.drive_id == bindparam("drive_id"),
    QuotaReservation.expires_at > bindparam("current_time"),
)
_POP_RESERVATION = (
    delete(QuotaReservation)
    .where(QuotaReservation.id == bindparam("reservation_id"))
    .returning(QuotaReservation)
    .execution_options(synchronize_session=False)
)


class QuotaExceededError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "quota_exceeded"


def get_free_bytes(context: ServiceContext, drive: Drive) -> int:
    """Return the quota that is neither used nor reserved. It is negative above the quota."""
    parameters = {"drive_id": drive.id, "current_time": get_current_time()}
    reserved_bytes = context.session.scalar(_RESERVED_BYTES, parameters)
    return drive.quota_bytes - drive.used_bytes - int(reserved_bytes or 0)


def charge_quota(context: ServiceContext, drive: Drive, size_bytes: int) -> None:
    """Add `size_bytes` to the usage. Prune old versions if that makes them fit, else refuse."""
    if prunable_version_ids := _check_quota(context, drive, size_bytes):
        prune_versions(context, drive, prunable_version_ids)
    drive.used_bytes += size_bytes


def reserve_quota(
    context: ServiceContext, drive: Drive, size_bytes: int, lifetime: timedelta
) -> QuotaReservation:
    """Hold quota for an upload. Nothing is pruned before all its bytes have arrived."""
    _check_quota(context, drive, size_bytes)
    reservation = QuotaReservation(
        id=uuid4(),
        drive_id=drive.id,
        size_bytes=size_bytes,
        object_key=generate_version_key(),
        expires_at=get_current_time() + lifetime,
    )
    context.session.add(reservation)
    return reservation


def extend_reservation(context: ServiceContext, reservation_id: UUID, lifetime: timedelta) -> None:
    context.session.execute(
        update(QuotaReservation)
        .where(QuotaReservation.id == reservation_id)
        .values(expires_at=get_current_time() + lifetime)
    )


def pop_reservation(context: ServiceContext, reservation_id: UUID) -> QuotaReservation | None:
    """Delete and return the reservation. The one caller that gets it owns its object."""
    return context.session.scalar(_POP_RESERVATION, {"reservation_id": reservation_id})


def release_reservation(context: ServiceContext, reservation_id: UUID) -> None:
    """Free the quota of a failed or abandoned upload, and delete the bytes that arrived."""
    if reservation := pop_reservation(context, reservation_id):
        discard_object(context, reservation.object_key, reservation.multipart_upload_id)


def _check_quota(context: ServiceContext, drive: Drive, size_bytes: int) -> list[UUID]:
    """Return the ids of the versions that must be pruned for `size_bytes` to fit."""
    free_bytes = get_free_bytes(context, drive)
    if size_bytes <= max(free_bytes, 0):
        return []
    version_ids = choose_versions_to_prune(context, drive, size_bytes - free_bytes)
    if version_ids is None:
        raise QuotaExceededError(
            f"size_bytes={size_bytes} exceeds free_bytes={free_bytes} for drive_id={drive.id}",
            free_bytes=max(free_bytes, 0),
        )
    return version_ids
