from datetime import timedelta

from sqlalchemy import delete

from ranzen.audit.models import AuditEvent
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.scanning.models import ScanEvent

AUDIT_RETENTION = timedelta(days=365)


@define_job(queue=Queue.SLOW, interval=timedelta(hours=6))
def purge_audit_entries(context: ServiceContext) -> None:
    cutoff = get_current_time() - AUDIT_RETENTION
    context.session.execute(delete(AuditEvent).where(AuditEvent.at < cutoff))
    context.session.execute(delete(ScanEvent).where(ScanEvent.at < cutoff))
