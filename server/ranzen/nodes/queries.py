"""Reading nodes."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select

from ranzen.accounts.actor import Actor
from ranzen.comments.models import Comment
from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY, build_id_filter
from ranzen.drives.models import Drive
from ranzen.nodes import schemas
from ranzen.nodes.access import require_node
from ranzen.nodes.describing import (
    DISPLAY_NAME,
    IS_ROOT,
    VIEWER_ID,
    build_node_objects,
    build_node_row_statement,
    describe_node,
)
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.pagination import PagedStatement
from ranzen.permissions import Capability, build_visibility_filter, list_visible_ancestor_ids
from ranzen.schemas import JsonObject

SORT_COLUMNS = {
    schemas.NodeSort.NAME: (Node.name,),
    schemas.NodeSort.UPDATED_AT: (Node.updated_at,),
    schemas.NodeSort.SIZE: (Node.size_bytes, Node.name),
}

_BREADCRUMBS = (
    select(Node.id, DISPLAY_NAME, IS_ROOT)
    .join_from(Node, Drive, Drive.id == Node.drive_id)
    .where(Node.id == any_(bindparam("node_ids", type_=ID_ARRAY)))
    .order_by(func.cardinality(Node.ancestor_ids))
)
_COMMENT_COUNT = select(func.count()).where(Comment.node_id == bindparam("node_id"))


def list_children(
    context: ServiceContext, actor: Actor, query: schemas.NodeListQuery
) -> JsonObject:
    """Return the JSON form of `Page[schemas.Node]`. Models would double the time of a long list."""
    parent = require_node(context, actor, query.parent_id or actor.root_node_id, Capability.VIEW)
    rows, next_cursor = _build_child_statement(query.sort, query.order).fetch_page(
        context.session.connection(), query, parent_id=parent.id, viewer_id=actor.user_id
    )
    return {"items": build_node_objects(context, actor, rows), "nextCursor": next_cursor}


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


@cache
def _build_child_statement(sort: schemas.NodeSort, order: schemas.SortOrder) -> PagedStatement:
    statement = build_node_row_statement().where(
        Node.parent_id == bindparam("parent_id"), build_availability_filter(VIEWER_ID)
    )
    is_descending = order is schemas.SortOrder.DESCENDING
    folders_first = ~Node.is_file if is_descending else Node.is_file
    sort_keys = [folders_first, *SORT_COLUMNS[sort], Node.id]
    return PagedStatement(statement, sort_keys, is_descending=is_descending)


def _list_breadcrumbs(
    context: ServiceContext, ancestor_ids: Sequence[UUID]
) -> list[schemas.Breadcrumb]:
    rows = context.session.execute(_BREADCRUMBS, {"node_ids": list(ancestor_ids)})
    return [schemas.Breadcrumb.model_validate(row) for row in rows]


def _count_comments(context: ServiceContext, node: Node) -> int:
    return context.session.scalars(_COMMENT_COUNT, {"node_id": node.id}).one()
