"""Refuses file names whose extension one of the drive's schools blocks."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from ranzen.accounts.models import School
from ranzen.accounts.schools import select_drive_school_ids
from ranzen.context import ServiceContext
from ranzen.errors import ApiError
from ranzen.scanning.audit import record_scan_event
from ranzen.scanning.models import ScanEvent, ScanResult
from ranzen.versions.models import ScanReason

_BLOCKED_EXTENSIONS = select(func.unnest(School.blocked_extensions)).where(
    School.id.in_(select_drive_school_ids(bindparam("drive_id", type_=Uuid())))
)


class ExtensionBlockedError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "extension_blocked"


def enforce_firewall(
    context: ServiceContext, user_id: UUID, drive_id: UUID, file_names: Sequence[str]
) -> None:
    """`file_names` are normalized, so no trailing dot or space hides an extension."""
    if not file_names:
        return
    for extension in context.session.scalars(_BLOCKED_EXTENSIONS, {"drive_id": drive_id}).all():
        for name in file_names:
            if name.lower().endswith(f".{extension}"):
                _record_refusal(context, user_id, drive_id, name)
                raise ExtensionBlockedError(
                    f"extension={extension} is blocked for drive_id={drive_id}", extension=extension
                )


def _record_refusal(context: ServiceContext, user_id: UUID, drive_id: UUID, name: str) -> None:
    event = ScanEvent(
        uploader_id=user_id,
        file_name=name,
        result=ScanResult.BLOCKED,
        reason=ScanReason.EXTENSION_BLOCKED,
    )
    context.run_after_rollback(lambda context: record_scan_event(context, drive_id, event))
