"""Turns nodes into their API form, with a number of queries that does not grow with the rows."""

from collections.abc import Callable, Collection, Sequence
from functools import cache
from operator import itemgetter
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Subquery, Uuid, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.nodes import schemas
from ranzen.nodes.access import create_not_found_error
from ranzen.nodes.models import Node, NodeKind, build_availability_filter
from ranzen.pagination import AnyRow, AnySelect
from ranzen.permissions import build_is_shared_expression, compute_capabilities
from ranzen.schemas import JsonObject
from ranzen.spaces.models import Space
from ranzen.versions.models import IS_NOT_CLEAN_VERSION, ScanState, Version

# Needs `Drive` in the FROM clause.
DISPLAY_NAME = case(
    (
        (Node.id == Drive.root_node_id) & Drive.space_id.is_not(None),
        select(Space.name).where(Space.id == Drive.space_id).correlate(Drive).scalar_subquery(),
    ),
    else_=Node.name,
).label("name")
IS_ROOT = Node.parent_id.is_(None).label("is_root")

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
_NODE_LIST_ADAPTER = TypeAdapter(list[schemas.Node])
_COLUMN_FIELD_NAMES = [name for name in schemas.Node.model_fields if name != "capabilities"]
_JSON_NAMES = [to_camel(name) for name in _COLUMN_FIELD_NAMES]


class _Location(NamedTuple):
    id: UUID
    drive_id: UUID
    ancestor_ids: Sequence[UUID]
    owner_id: UUID
    kind: NodeKind


def describe_node(context: ServiceContext, actor: Actor, node_id: UUID) -> schemas.Node:
    """Describe a node. This checks no rights."""
    parameters = {"viewer_id": actor.user_id, "node_id": node_id}
    rows = context.session.execute(_build_single_row_statement(), parameters).all()
    if not rows:
        raise create_not_found_error(node_id)
    return describe_rows(context, actor, rows)[0]


def describe_nodes(
    context: ServiceContext, actor: Actor, node_ids: Collection[UUID]
) -> dict[UUID, schemas.Node]:
    """Describe the nodes that exist, by id. This checks no rights."""
    statement = select_node_rows(actor).where(build_id_filter(Node.id, node_ids))
    rows = context.session.execute(statement).all()
    return {node.id: node for node in describe_rows(context, actor, rows)}


def select_node_rows(actor: Actor) -> AnySelect:
    """Select the rows for `describe_rows`. The caller adds its conditions on `Node`."""
    return build_node_row_statement().params(viewer_id=actor.user_id)


def describe_rows(
    context: ServiceContext, actor: Actor, rows: Sequence[AnyRow]
) -> list[schemas.Node]:
    return _NODE_LIST_ADAPTER.validate_python(build_node_objects(context, actor, rows))


def build_node_objects(
    context: ServiceContext, actor: Actor, rows: Sequence[AnyRow]
) -> list[JsonObject]:
    """Return the fields of `schemas.Node` under their JSON names, without building models."""
    if not rows:
        return []
    get_location = _create_column_getter(rows[0], _Location._fields)
    get_fields = _create_column_getter(rows[0], _COLUMN_FIELD_NAMES)
    locations = [_Location._make(get_location(row)) for row in rows]
    parents = _locate_parents(locations)
    capabilities = compute_capabilities(context, actor, [*parents, *locations])
    hidden_parent_ids = [parent.id for parent in parents if not capabilities[parent.id].can_view]
    nodes = [dict(zip(_JSON_NAMES, get_fields(row), strict=True)) for row in rows]
    for node in nodes:
        node["capabilities"] = capabilities[node["id"]].json_object
        if node["parentId"] in hidden_parent_ids:
            node["parentId"] = None
    return nodes


def _create_column_getter(row: AnyRow, names: Sequence[str]) -> Callable[[AnyRow], tuple[Any, ...]]:
    """Reading a row by index is several times faster than by name."""
    return itemgetter(*map(row._fields.index, names))


def _locate_parents(locations: list[_Location]) -> list[_Location]:
    children = {child.ancestor_ids[-1]: child for child in locations if child.ancestor_ids}
    return [
        child._replace(id=parent_id, ancestor_ids=child.ancestor_ids[:-1], kind=NodeKind.FOLDER)
        for parent_id, child in children.items()
    ]


@cache
def _build_single_row_statement() -> AnySelect:
    return build_node_row_statement().where(Node.id == bindparam("node_id"))


@cache
def build_node_row_statement() -> AnySelect:
    """Like `select_node_rows`, with `VIEWER_ID` left for the caller to bind."""
    current, owner = aliased(Version), aliased(User)
    own_upload = _select_newest_unscanned_uploads()
    is_newer_upload = (own_upload.c.node_id == Node.id) & (
        own_upload.c.number > func.coalesce(current.number, 0)
    )
    latest_version_id = case(
        (own_upload.c.scan_state != ScanState.BLOCKED, own_upload.c.id),
        else_=Node.current_version_id,
    )
    return (
        select(
            *(Node.id, Node.parent_id, Node.ancestor_ids, Node.drive_id, Drive.space_id, IS_ROOT),
            *(Node.kind, Node.document_type, DISPLAY_NAME, Node.mime, Node.size_bytes, Node.tags),
            *(Node.current_version_id, Node.created_at, Node.updated_at, Node.deleted_at),
            *(Node.owner_id, owner.display_name.label("owner_name")),
            func.coalesce(own_upload.c.scan_state, ScanState.CLEAN.value).label("scan_state"),
            own_upload.c.scan_reason,
            latest_version_id.label("latest_version_id"),
            current.is_encrypted.is_(True).label("is_encrypted"),
            current.has_thumbnail.is_(True).label("has_thumbnail"),
            build_is_shared_expression().label("is_shared"),
            _build_child_count().label("child_count"),
        )
        .join_from(Node, Drive, Drive.id == Node.drive_id)
        .join(owner, owner.id == Node.owner_id)
        .outerjoin(current, current.id == Node.current_version_id)
        .outerjoin(own_upload, is_newer_upload)
    )


def _select_newest_unscanned_uploads() -> Subquery:
    return (
        select(Version.id, Version.node_id, Version.number, Version.scan_state, Version.scan_reason)
        .where(Version.author_id == VIEWER_ID, IS_NOT_CLEAN_VERSION)
        .ext(distinct_on(Version.node_id))
        .order_by(Version.node_id, Version.number.desc())
        .subquery()
    )


def _build_child_count() -> ColumnElement[int]:
    child = aliased(Node)
    child_count = select(func.count()).where(
        child.parent_id == Node.id, build_availability_filter(VIEWER_ID, child)
    )
    return case((Node.is_file, 0), else_=child_count.scalar_subquery())
