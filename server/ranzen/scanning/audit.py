from uuid import UUID

from ranzen.accounts.schools import list_drive_school_ids
from ranzen.context import ServiceContext
from ranzen.scanning.models import ScanEvent
from ranzen.signals import scan_event_recorded


def record_scan_event(context: ServiceContext, drive_id: UUID, event: ScanEvent) -> None:
    """Add the event to the audit of each of the drive's schools."""
    event.school_ids = list(list_drive_school_ids(context, drive_id))
    context.session.add(event)
    context.session.flush()
    scan_event_recorded.send(context, event=event)
