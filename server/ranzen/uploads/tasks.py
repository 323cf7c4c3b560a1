from datetime import timedelta

from sqlalchemy import delete, select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.models import QuotaReservation
from ranzen.drives.quota import release_reservation
from ranzen.idempotency.tasks import RECORD_RETENTION
from ranzen.jobs import Queue, define_job
from ranzen.uploads.models import UploadSession

BATCH_SIZE = 1000


@define_job(queue=Queue.SLOW, interval=timedelta(minutes=1))
def release_abandoned_uploads(context: ServiceContext) -> None:
    expired_ids = (
        select(QuotaReservation.id)
        .where(QuotaReservation.expires_at <= get_current_time())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for reservation_id in context.session.scalars(expired_ids).all():
        release_reservation(context, reservation_id)


@define_job(queue=Queue.SLOW, interval=timedelta(hours=1))
def purge_completed_upload_sessions(context: ServiceContext) -> None:
    context.session.execute(
        delete(UploadSession).where(
            UploadSession.node_id.is_not(None),
            UploadSession.created_at < get_current_time() - RECORD_RETENTION,
        )
    )
