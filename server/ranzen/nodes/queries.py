"""Reading nodes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from ranzen.accounts.actor import Actor
from ranzen.comments.models import Comment
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.nodes import schemas
from ranzen.nodes.access import require_node
from ranzen.nodes.describing import (
    DISPLAY_NAME,
    IS_ROOT,
    describe_node,
    describe_rows,
    select_node_rows,
)
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.pagination import Page, fetch_page
from ranzen.permissions import Capability, build_visibility_filter, list_visible_ancestor_ids

SORT_COLUMNS = {
    schemas.NodeSort.NAME: (Node.name,),
    schemas.NodeSort.UPDATED_AT: (Node.updated_at,),
    schemas.NodeSort.SIZE: (Node.size_bytes, Node.name),
}


def list_children(
    context: ServiceContext, actor: Actor, query: schemas.NodeListQuery
) -> Page[schemas.Node]:
    parent = require_node(context, actor, query.parent_id or actor.root_node_id, Capability.VIEW)
    statement = select_node_rows(actor).where(
        Node.parent_id == parent.id, build_availability_filter(actor.user_id)
    )
    is_descending = query.order is schemas.SortOrder.DESCENDING
    folders_first = ~Node.is_file if is_descending else Node.is_file
    sort_keys = [folders_first, *SORT_COLUMNS[query.sort], Node.id]
    rows, next_cursor = fetch_page(
        context.session, statement, query, sort_keys, is_descending=is_descending
    )
    return Page[schemas.Node](items=describe_rows(context, actor, rows), next_cursor=next_cursor)


def get_node_detail(context: ServiceContext, actor: Actor, node_id: UUID) -> schemas.NodeDetail:
    node = require_node(context, actor, node_id, Capability.VIEW, include_own_blocked=True)
    summary = describe_node(context, actor, node.id)
    return schemas.NodeDetail(
        **dict(summary),
        breadcrumbs=_list_breadcrumbs(context, list_visible_ancestor_ids(context, actor, node)),
        comment_count=_count_comments(context, node) if summary.capabilities.can_comment else 0,
    )


def filter_readable_node_ids(
    context: ServiceContext, actor: Actor, node_ids: Sequence[UUID]
) -> list[UUID]:
    statement = select(Node.id).where(
        build_id_filter(Node.id, node_ids), build_visibility_filter(actor)
    )
    return list(context.session.scalars(statement))


def _list_breadcrumbs(
    context: ServiceContext, ancestor_ids: Sequence[UUID]
) -> list[schemas.Breadcrumb]:
    rows = context.session.execute(
        select(Node.id, DISPLAY_NAME, IS_ROOT)
        .join_from(Node, Drive, Drive.id == Node.drive_id)
        .where(build_id_filter(Node.id, ancestor_ids))
        .order_by(func.cardinality(Node.ancestor_ids))
    )
    return [schemas.Breadcrumb.model_validate(row) for row in rows]


def _count_comments(context: ServiceContext, node: Node) -> int:
    return context.session.scalars(select(func.count()).where(Comment.node_id == node.id)).one()
