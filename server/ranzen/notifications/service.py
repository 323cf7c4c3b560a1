from sqlalchemy import func, or_, select, update

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.assignments.models import Assignment
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.models import Node
from ranzen.notifications import schemas
from ranzen.notifications.models import Notification
from ranzen.pagination import AnySelect, Page, PageQuery, fetch_page
from ranzen.permissions import build_visibility_filter
from ranzen.permissions.memberships import select_space_ids
from ranzen.spaces.models import Space


def list_notifications(
    context: ServiceContext, actor: Actor, query: PageQuery
) -> Page[schemas.Notification]:
    statement = (
        _select_visible_notifications(actor)
        .add_columns(
            Notification.__table__,
            User.display_name.label("sender_name"),
            Node.kind.label("node_kind"),
            func.coalesce(Assignment.title, Node.name, Space.name).label("subject_name"),
        )
        .join(User, User.id == Notification.sender_id)
        .outerjoin(Space, Space.id == Notification.space_id)
        .outerjoin(Assignment, Assignment.id == Notification.assignment_id)
    )
    sort_keys = [Notification.created_at, Notification.id]
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page(items=list(map(schemas.Notification.model_validate, rows)), next_cursor=next_cursor)


def count_unread_notifications(context: ServiceContext, actor: Actor) -> int:
    statement = _select_visible_notifications(actor).where(Notification.read_at.is_(None))
    return context.session.scalars(statement.with_only_columns(func.count())).one()


def mark_notifications_read(
    context: ServiceContext, actor: Actor, marker: schemas.ReadMarker
) -> None:
    statement = update(Notification).where(
        Notification.recipient_id == actor.user_id,
        Notification.created_at <= marker.until,
        Notification.read_at.is_(None),
    )
    if marker.id is not None:
        statement = statement.where(Notification.id == marker.id)
    context.session.execute(statement.values(read_at=get_current_time()))
    publish_change(context, Topic.NOTIFICATIONS, actor.user_id)


def _select_visible_notifications(actor: Actor) -> AnySelect:
    """Return a statement without columns over those whose node or space the actor still sees."""
    is_member = Notification.space_id.in_(select_space_ids(actor.user_id))
    return (
        select()
        .outerjoin_from(Notification, Node, Node.id == Notification.node_id)
        .where(Notification.recipient_id == actor.user_id)
        .where(or_(is_member, build_visibility_filter(actor)))
    )
