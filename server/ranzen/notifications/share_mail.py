"""The mail about a new share. It names the sender and the node, and holds no content."""

from sqlalchemy import select

from ranzen.accounts.actor import load_actor
from ranzen.accounts.models import Language, User
from ranzen.context import ServiceContext
from ranzen.mail.delivery import deliver_mail
from ranzen.nodes.models import Node
from ranzen.notifications.models import Notification
from ranzen.permissions import build_visibility_filter

SUBJECTS = {
    Language.GERMAN: "{sender} hat „{node}“ mit dir geteilt",
    Language.ENGLISH: "{sender} shared “{node}” with you",
}
TEXTS = {
    Language.GERMAN: (
        "Hallo {recipient},\n\n{subject}.\n\n"
        "Du findest die Freigabe in der Ranzen-App unter Dateien › Geteilt.\n\n"
        "Diese E-Mails kannst du in der App unter Konto abschalten.\n"
    ),
    Language.ENGLISH: (
        "Hello {recipient},\n\n{subject}.\n\n"
        "You can find it in the Ranzen app under Files › Shared.\n\n"
        "You can turn these emails off in the app under Account.\n"
    ),
}


def send_share_mail(context: ServiceContext, notification: Notification) -> None:
    """Send nothing if the recipient takes no mail or has lost access meanwhile."""
    recipient = context.session.get_one(User, notification.recipient_id)
    if not recipient.email or not recipient.mail_notifications_enabled:
        return
    actor = load_actor(context, recipient.id)
    node_name = actor and context.session.scalar(
        select(Node.name).where(Node.id == notification.node_id, build_visibility_filter(actor))
    )
    if not node_name:
        return
    sender = context.session.get_one(User, notification.sender_id)
    subject = SUBJECTS[recipient.language].format(sender=sender.display_name, node=node_name)
    text = TEXTS[recipient.language].format(recipient=recipient.display_name, subject=subject)
    deliver_mail(context.settings, recipient.email, subject, text)
