from uuid import UUID

from sqlalchemy import func, select, update

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.drives.quota import charge_quota
from ranzen.nodes.access import get_node_drive, require_capability, require_node
from ranzen.nodes.errors import MoveIntoDescendantError
from ranzen.nodes.events import publish_node_change, publish_usage_change
from ranzen.nodes.models import Node, build_subtree_filter
from ranzen.nodes.tree import check_subtree_depth, find_available_name, set_parent
from ranzen.permissions import Capability
from ranzen.scanning.firewall import enforce_firewall
from ranzen.signals import access_changed, nodes_moved_to_drive
from ranzen.trash.purging import detach_trashed_descendants
from ranzen.versions.models import IS_STORED_VERSION, Version


def move_node(context: ServiceContext, actor: Actor, node: Node, parent_id: UUID) -> None:
    """The caller holds the locks of both drives, so two racing moves cannot form a cycle."""
    require_capability(context, actor, node, Capability.MOVE)
    parent = require_node(context, actor, parent_id, Capability.ADD_CHILDREN)
    if parent.id == node.parent_id:
        return
    if node.id in parent.path_ids:
        raise MoveIntoDescendantError(f"parent_id={parent.id} lies inside node_id={node.id}")

    # A submission has its own root and rights, so it counts as another drive.
    is_leaving_root = parent.root_id != node.root_id
    if is_leaving_root:
        require_capability(context, actor, node, Capability.MOVE_TO_OTHER_DRIVE)
        # What was trashed earlier must not turn up in the other drive's trash.
        detach_trashed_descendants(context, node)
    check_subtree_depth(context, node, parent)
    enforce_firewall(context, actor.user_id, parent.drive_id, _list_file_names(context, node))
    if parent.drive_id != node.drive_id:
        _transfer_usage(context, node, parent)

    publish_node_change(context, node)
    name = find_available_name(context, parent.id, node.name, is_file=node.is_file)
    set_parent(context, node, parent, name)
    if is_leaving_root:
        nodes_moved_to_drive.send(context, node_ids=_transfer_ownership(context, actor, node))
    access_changed.send(context, drive_id=parent.drive_id)


def _list_file_names(context: ServiceContext, node: Node) -> list[str]:
    statement = select(Node.name).where(
        build_subtree_filter(node.id), Node.is_file, Node.deleted_at.is_(None)
    )
    return list(context.session.scalars(statement))


def _transfer_usage(context: ServiceContext, node: Node, parent: Node) -> None:
    total_size = (
        select(func.sum(Version.size_bytes))
        .join(Node, Node.id == Version.node_id)
        .where(build_subtree_filter(node.id), IS_STORED_VERSION)
    )
    size_bytes = int(context.session.scalar(total_size) or 0)
    source_drive, target_drive = get_node_drive(context, node), get_node_drive(context, parent)
    charge_quota(context, target_drive, size_bytes)
    source_drive.used_bytes -= size_bytes
    publish_usage_change(context, source_drive, node)
    publish_usage_change(context, target_drive, parent)
    access_changed.send(context, drive_id=source_drive.id)


def _transfer_ownership(context: ServiceContext, actor: Actor, node: Node) -> list[UUID]:
    """Give the moved subtree to its new drive's user or to the mover, and return its ids."""
    owner_id = get_node_drive(context, node).owner_id or actor.user_id
    statement = update(Node).where(build_subtree_filter(node.id)).values(owner_id=owner_id)
    return list(context.session.scalars(statement.returning(Node.id)))
