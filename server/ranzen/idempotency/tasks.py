from datetime import timedelta

from sqlalchemy import delete

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.idempotency.models import IdempotencyRecord
from ranzen.jobs import Queue, define_job

# A device can stay offline with an unacknowledged write for the whole summer holidays.
RECORD_RETENTION = timedelta(days=60)


@define_job(queue=Queue.SLOW, interval=timedelta(hours=1))
def purge_idempotency_records(context: ServiceContext) -> None:
    cutoff = get_current_time() - RECORD_RETENTION
    context.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
