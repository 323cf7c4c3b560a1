from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from sqlalchemy import delete, select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.jobs import Queue, define_job
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.notifications.models import Notification
from ranzen.notifications.share_mail import send_share_mail

MAIL_RETRY_PERIOD = timedelta(days=1)
NOTIFICATION_RETENTION = timedelta(days=90)


@define_job(queue=Queue.SLOW, interval=timedelta(minutes=10))
def send_share_mails(context: ServiceContext) -> None:
    """Send the pending mails. One that the mail server does not take waits for the next run."""
    next_pending = (
        select(Notification)
        .join(Node)
        # The mail about a file that is still being scanned waits too.
        .where(Notification.is_mail_pending, build_availability_filter(None))
        .where(Notification.created_at > get_current_time() - MAIL_RETRY_PERIOD)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    deferred_ids: list[UUID] = []
    while notification := context.session.scalar(
        next_pending.where(~build_id_filter(Notification.id, deferred_ids))
    ):
        try:
            send_share_mail(context, notification)
        except (SMTPRecipientsRefused, SMTPDataError):
            deferred_ids.append(notification.id)
        else:
            notification.is_mail_pending = False
        context.commit()


@define_job(queue=Queue.SLOW, interval=timedelta(days=1))
def purge_notifications(context: ServiceContext) -> None:
    cutoff = get_current_time() - NOTIFICATION_RETENTION
    context.session.execute(delete(Notification).where(Notification.created_at < cutoff))
