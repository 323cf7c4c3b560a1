"""The trash of a drive as a user sees it. An entry is a node that someone trashed directly."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.service import get_space_drive, lock_drive
from ranzen.nodes.access import create_not_found_error, load_node, lock_node_drives
from ranzen.nodes.describing import describe_rows, select_node_rows
from ranzen.nodes.models import Node, build_scanned_or_own_filter
from ranzen.pagination import Page, fetch_page
from ranzen.permissions import Capability, compute_capabilities, require_space_role
from ranzen.spaces.models import SpaceRole
from ranzen.trash import schemas
from ranzen.trash.purging import purge_trash_entry
from ranzen.trash.service import require_trash_access

TRASH_RETENTION = timedelta(days=30)


def list_trash(
    context: ServiceContext, actor: Actor, query: schemas.TrashQuery
) -> Page[schemas.TrashEntry]:
    drive_id = _require_drive_id(context, actor, query.space_id, SpaceRole.VIEWER)
    statement = (
        select_node_rows(actor)
        .add_columns(User.display_name.label("deleted_by_name"))
        .join(User, User.id == Node.deleted_by_id)
        .where(
            _build_entry_filter(drive_id),
            build_scanned_or_own_filter(actor.user_id),
            build_id_filter(
                Node.ancestor_ids[1], _list_editable_root_ids(context, actor, drive_id)
            ),
        )
    )
    rows, next_cursor = fetch_page(
        context.session, statement, query, [Node.deleted_at, Node.id], is_descending=True
    )
    entries = [
        schemas.TrashEntry(
            **dict(node),
            deleted_by_name=row.deleted_by_name,
            purge_at=row.deleted_at + TRASH_RETENTION,
        )
        for node, row in zip(describe_rows(context, actor, rows), rows, strict=True)
    ]
    return Page(items=entries, next_cursor=next_cursor)


def delete_trash_entry(context: ServiceContext, actor: Actor, node_id: UUID) -> None:
    lock_node_drives(context, [node_id])
    node = load_node(context, node_id)
    if node is None or node.trash_root_id is None:
        raise create_not_found_error(node_id)
    require_trash_access(context, actor, node, Capability.DELETE_PERMANENTLY)
    purge_trash_entry(context, node)


def empty_trash(context: ServiceContext, actor: Actor, space_id: UUID | None) -> None:
    drive = lock_drive(context, _require_drive_id(context, actor, space_id, SpaceRole.MANAGER))
    entries = context.session.scalars(select(Node).where(_build_entry_filter(drive.id))).all()
    capabilities = compute_capabilities(context, actor, entries)
    for entry in entries:
        if capabilities[entry.id].can_delete_permanently:
            purge_trash_entry(context, entry)


def _require_drive_id(
    context: ServiceContext, actor: Actor, space_id: UUID | None, minimum_role: SpaceRole
) -> UUID:
    if space_id is None:
        return actor.drive_id
    require_space_role(context, actor, space_id, minimum_role)
    return get_space_drive(context, space_id).id


def _build_entry_filter(drive_id: UUID) -> ColumnElement[bool]:
    return (Node.drive_id == drive_id) & (Node.trash_root_id == Node.id)


def _list_editable_root_ids(context: ServiceContext, actor: Actor, drive_id: UUID) -> list[UUID]:
    """A space's drive has one more root per submission, each with its own rights."""
    root_ids = select(Node.ancestor_ids[1]).where(_build_entry_filter(drive_id)).correlate(None)
    roots = context.session.scalars(select(Node).where(Node.id.in_(root_ids))).all()
    capabilities = compute_capabilities(context, actor, roots)
    return [root.id for root in roots if capabilities[root.id].can_edit]
