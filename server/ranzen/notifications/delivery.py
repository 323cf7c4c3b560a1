from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.live.events import Topic, publish_change
from ranzen.notifications.models import Notification, NotificationKind
from ranzen.notifications.tasks import send_share_mails


def notify_users(
    context: ServiceContext,
    sender: Actor,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    node_id: UUID | None = None,
    space_id: UUID | None = None,
    assignment_id: UUID | None = None,
) -> None:
    """Notify everyone but the sender about a node, a space, or an assignment and its space."""
    recipient_ids = set(user_ids) - {sender.user_id}
    if not recipient_ids:
        return
    event = {
        "kind": kind,
        "sender_id": sender.user_id,
        "node_id": node_id,
        "space_id": space_id,
        "assignment_id": assignment_id,
    }
    # A repeated event replaces its notification and sends no second mail.
    is_recipient = build_id_filter(Notification.recipient_id, recipient_ids)
    replacement = delete(Notification).filter_by(**event).where(is_recipient)
    rows = context.session.execute(
        replacement.returning(Notification.recipient_id, Notification.is_mail_pending)
    )
    mailed_ids = {row.recipient_id for row in rows if not row.is_mail_pending}

    sends_mail = kind is NotificationKind.SHARE_RECEIVED and bool(context.settings.mail_server)
    for recipient_id in recipient_ids:
        is_mail_pending = sends_mail and recipient_id not in mailed_ids
        context.session.add(
            Notification(recipient_id=recipient_id, is_mail_pending=is_mail_pending, **event)
        )
        publish_change(context, Topic.NOTIFICATIONS, recipient_id)
    if sends_mail:
        send_share_mails.enqueue(context)
