"""The "Shared" list: one entry per node that the user has received or has shared."""

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.nodes.describing import describe_nodes
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.pagination import AnySelect, Page, fetch_page
from ranzen.permissions.shares import build_active_share_filter, build_received_share_filter
from ranzen.sharing.grantees import build_uncovered_names_expression, describe_grantees
from ranzen.sharing.models import Share
from ranzen.sharing.schemas import ShareDirection, SharedNode, SharedNodeQuery


def list_shared_nodes(
    context: ServiceContext, actor: Actor, query: SharedNodeQuery
) -> Page[SharedNode]:
    entries = _select_entries(actor, _build_direction_filter(actor, query.direction)).subquery()
    sort_keys = [entries.c.shared_at, entries.c.node_id]
    rows, next_cursor = fetch_page(
        context.session, select(entries), query, sort_keys, is_descending=True
    )
    nodes = describe_nodes(context, actor, [row.node_id for row in rows])
    grantee_ids = {grantee_id for row in rows for grantee_id in row.grantee_ids if grantee_id}
    grantees = describe_grantees(context, actor, grantee_ids)
    items = [
        SharedNode(
            node=nodes[row.node_id],
            shared_at=row.shared_at,
            shared_by_name=row.shared_by_name,
            grantees=[grantees[grantee_id] for grantee_id in row.grantee_ids if grantee_id],
            has_link=row.has_link,
            needs_renewal=row.needs_renewal,
        )
        for row in rows
        if row.node_id in nodes
    ]
    return Page(items=items, next_cursor=next_cursor)


def _build_direction_filter(actor: Actor, direction: ShareDirection) -> ColumnElement[bool]:
    is_own_share = Share.created_by_id == actor.user_id
    if direction is ShareDirection.GIVEN:
        return and_(is_own_share, build_active_share_filter())
    return and_(~is_own_share, build_received_share_filter(actor.user_id))


def _select_entries(actor: Actor, is_listed_share: ColumnElement[bool]) -> AnySelect:
    grantee_id = func.coalesce(
        Share.grantee_user_id, Share.grantee_group_id, Share.grantee_space_id
    )
    uncovered_names = build_uncovered_names_expression(Share.grantee_group_id, Share.join_deadline)
    needs_renewal = and_(
        Share.created_by_id == actor.user_id, func.cardinality(uncovered_names) > 0
    )
    return (
        select(
            Share.node_id,
            func.max(Share.created_at).label("shared_at"),
            func.min(User.display_name).label("shared_by_name"),
            func.array_agg(aggregate_order_by(grantee_id, Share.created_at)).label("grantee_ids"),
            func.bool_or(Share.token.is_not(None)).label("has_link"),
            func.bool_or(needs_renewal).label("needs_renewal"),
        )
        .join_from(Share, Node)
        .join(User, User.id == Share.created_by_id)
        .where(is_listed_share, build_availability_filter(actor.user_id))
        .group_by(Share.node_id)
    )
