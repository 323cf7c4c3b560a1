"""Trashing and restoring. Callers hold the drive's lock."""

from uuid import UUID

from sqlalchemy import update

from ranzen.accounts.actor import Actor
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.nodes.access import (
    create_not_found_error,
    get_node_drive,
    has_capability,
    is_scanned_or_own,
    load_node,
    require_capability,
)
from ranzen.nodes.events import publish_usage_change
from ranzen.nodes.models import Node, build_subtree_filter
from ranzen.nodes.names import OnConflict
from ranzen.nodes.tree import find_available_name, require_name, set_parent
from ranzen.permissions import Capability
from ranzen.signals import access_changed, node_trashing


def trash_node(context: ServiceContext, actor: Actor, node: Node) -> None:
    require_capability(context, actor, node, Capability.TRASH)
    node_trashing.send(context, node=node)
    # Descendants that were trashed earlier remain trash entries of their own.
    context.session.execute(
        update(Node)
        .where(build_subtree_filter(node.id), Node.deleted_at.is_(None))
        .values(deleted_at=get_current_time(), deleted_by_id=actor.user_id, trash_root_id=node.id)
    )
    access_changed.send(context, drive_id=node.drive_id)
    publish_usage_change(context, get_node_drive(context, node), node)


def restore_node(
    context: ServiceContext, actor: Actor, node_id: UUID, on_conflict: OnConflict
) -> None:
    """Put a trashed node back into its folder or, if that is gone, into its root."""
    node = load_node(context, node_id)
    if node is None or node.trash_root_id is None:
        return
    require_trash_access(context, actor, node, Capability.TRASH)
    parent = context.session.get_one(Node, node.parent_id)
    if parent.deleted_at is not None:
        parent = context.session.get_one(Node, node.root_id)
        require_capability(context, actor, parent, Capability.ADD_CHILDREN)

    original_name = node.name
    name = find_available_name(context, parent.id, original_name, is_file=node.is_file)
    set_parent(context, node, parent, name)
    if on_conflict is OnConflict.FAIL:
        require_name(node, original_name)
    context.session.execute(
        update(Node)
        .where(build_subtree_filter(node.id), Node.trash_root_id == node.trash_root_id)
        .values(deleted_at=None, deleted_by_id=None, trash_root_id=None)
    )
    publish_usage_change(context, get_node_drive(context, node), node)


def require_trash_access(
    context: ServiceContext, actor: Actor, node: Node, capability: Capability
) -> None:
    """A trashed node exists only for those who can edit it."""
    can_edit = has_capability(context, actor, node, Capability.EDIT)
    if not can_edit or not is_scanned_or_own(node, actor.user_id):
        raise create_not_found_error(node.id)
    require_capability(context, actor, node, capability)
