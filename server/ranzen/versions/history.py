"""Listing, reading and restoring a file's versions."""

from uuid import UUID

from sqlalchemy import bindparam, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.nodes.access import load_node, require_locked_node, require_node
from ranzen.nodes.models import Node
from ranzen.pagination import AnySelect, Page, PagedStatement, PageQuery
from ranzen.permissions import Capability
from ranzen.versions import schemas
from ranzen.versions.models import IS_STORED_VERSION, ScanState, Version, VersionSource
from ranzen.versions.service import (
    add_version,
    build_version_copy,
    get_current_version,
    save_live_edits,
)

_VERSION_ROWS: AnySelect = (
    select(
        Version.__table__,
        User.display_name.label("author_name"),
        Node.current_version_id.is_not_distinct_from(Version.id).label("is_current"),
    )
    .join_from(Version, User, User.id == Version.author_id)
    .join(Node, Node.id == Version.node_id)
)
_IS_OWN_UPLOAD = (Version.author_id == bindparam("viewer_id")) & IS_STORED_VERSION
_LISTED_VERSIONS = PagedStatement(
    _VERSION_ROWS.where(
        Version.node_id == bindparam("node_id"),
        (Version.scan_state == ScanState.CLEAN) | _IS_OWN_UPLOAD,
    ),
    [Version.number],
    is_descending=True,
)


def list_versions(
    context: ServiceContext, actor: Actor, node_id: UUID, query: PageQuery
) -> Page[schemas.Version]:
    require_node(context, actor, node_id, Capability.EDIT)
    rows, next_cursor = _LISTED_VERSIONS.fetch_page(
        context.session, query, node_id=node_id, viewer_id=actor.user_id
    )
    return Page(items=list(map(schemas.Version.model_validate, rows)), next_cursor=next_cursor)


def restore_version(
    context: ServiceContext, actor: Actor, node_id: UUID, number: int
) -> schemas.Version:
    node = require_node(context, actor, node_id, Capability.EDIT)
    save_live_edits(context, node, is_replacement=True)
    node = require_locked_node(context, actor, node_id, Capability.EDIT)
    original = require_clean_version(context, node, number)
    version = build_version_copy(original, actor.user_id, VersionSource.RESTORE)
    version.restored_from_number = number
    add_version(context, node, version)
    row = context.session.execute(_VERSION_ROWS.where(Version.id == version.id)).one()
    return schemas.Version.model_validate(row)


def require_clean_version(context: ServiceContext, node: Node, number: int) -> Version:
    version = context.session.scalar(
        select(Version).where(Version.node_id == node.id, Version.number == number)
    )
    if version is None or not version.is_clean:
        raise NotFoundError(f"node_id={node.id} has no clean version with number={number}")
    return version


def require_current_version(context: ServiceContext, node: Node) -> Version:
    version = get_current_version(context, node)
    if version is None:
        raise NotFoundError(f"node_id={node.id} has no clean content")
    return version


def require_download_version(context: ServiceContext, node: Node) -> Version:
    """Return the current version after saving live edits."""
    if node.document_type is not None:
        save_live_edits(context, node)
        load_node(context, node.id)
    return require_current_version(context, node)
