"""Permanent deletion. Callers have checked rights."""

from sqlalchemy import ColumnElement, delete, func, select

from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive, QuotaReservation
from ranzen.drives.quota import release_reservation
from ranzen.drives.service import lock_drive, publish_drive_change
from ranzen.nodes.events import publish_node_change, publish_usage_change
from ranzen.nodes.models import Node, build_subtree_filter
from ranzen.nodes.tree import set_parent
from ranzen.objects.service import schedule_object_deletion
from ranzen.signals import access_changed, nodes_deleting
from ranzen.versions.models import IS_STORED_VERSION, Version


def purge_trash_entry(context: ServiceContext, node: Node) -> None:
    """Delete what was trashed together with `node`. The caller holds the drive's lock."""
    detach_trashed_descendants(context, node)
    delete_subtree(context, node)


def detach_trashed_descendants(context: ServiceContext, node: Node) -> None:
    """Move the separate trash entries below `node` to its root, so that they outlast it."""
    entries = context.session.scalars(
        select(Node)
        .where(Node.ancestor_ids.contains([node.id]), Node.trash_root_id == Node.id)
        # Deepest first, so that moving one entry changes no path of those that follow.
        .order_by(func.cardinality(Node.ancestor_ids).desc())
        .execution_options(populate_existing=True)
    ).all()
    for entry in entries:
        set_parent(context, entry, context.session.get_one(Node, node.root_id), entry.name)


def delete_subtree(context: ServiceContext, node: Node) -> None:
    """Delete the node and all its descendants, trashed or not."""
    drive = lock_drive(context, node.drive_id)
    publish_node_change(context, node)
    publish_usage_change(context, drive, node)
    _delete_nodes(context, drive, build_subtree_filter(node.id))


def empty_drive(context: ServiceContext, drive: Drive) -> None:
    """Delete everything in the drive but its root."""
    drive = lock_drive(context, drive.id)
    _delete_nodes(context, drive, Node.id != drive.root_node_id)
    publish_drive_change(context, drive)


def delete_drive(context: ServiceContext, drive: Drive) -> None:
    drive = lock_drive(context, drive.id)
    reservation_ids = select(QuotaReservation.id).where(QuotaReservation.drive_id == drive.id)
    for reservation_id in context.session.scalars(reservation_ids).all():
        release_reservation(context, reservation_id)
    _delete_nodes(context, drive)
    context.session.delete(drive)
    context.session.flush()


def _delete_nodes(context: ServiceContext, drive: Drive, *conditions: ColumnElement[bool]) -> None:
    session = context.session
    node_ids = list(session.scalars(select(Node.id).where(Node.drive_id == drive.id, *conditions)))
    nodes_deleting.send(context, node_ids=node_ids)
    versions = session.execute(
        select(Version.object_key, Version.size_bytes).where(
            build_id_filter(Version.node_id, node_ids), IS_STORED_VERSION
        )
    ).all()
    session.execute(delete(Node).where(build_id_filter(Node.id, node_ids)))
    drive.used_bytes -= sum(version.size_bytes for version in versions)
    schedule_object_deletion(context, (version.object_key for version in versions))
    access_changed.send(context, drive_id=drive.id)
