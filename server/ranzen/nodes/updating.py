"""Applies a `NodeUpdate`: restore, move, rename, tags and trash, in this order."""

from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.nodes import schemas
from ranzen.nodes.access import lock_node_drives, require_capability, require_node
from ranzen.nodes.copying import copy_subtree
from ranzen.nodes.events import announce_node_change
from ranzen.nodes.file_types import assign_file_type
from ranzen.nodes.models import Node
from ranzen.nodes.moving import move_node
from ranzen.nodes.names import CONFLICT_SUFFIX, OnConflict, add_name_suffix
from ranzen.nodes.tree import find_available_name, require_name
from ranzen.permissions import Capability
from ranzen.scanning.firewall import enforce_firewall
from ranzen.trash.service import restore_node, trash_node


def update_node(
    context: ServiceContext, actor: Actor, node_id: UUID, update: schemas.NodeUpdate
) -> Node:
    """Return the changed node, or the conflict copy that a rename made."""
    is_move = "parent_id" in update.model_fields_set
    parent_id = update.parent_id or actor.root_node_id
    lock_node_drives(context, [node_id, parent_id] if is_move else [node_id])

    if update.deleted is False:
        restore_node(context, actor, node_id, update.on_conflict)
    node = require_node(context, actor, node_id, Capability.VIEW)
    name = update.name or node.name
    is_conflict = name != node.name and update.expected_name not in (None, node.name)
    if is_conflict:
        name = add_name_suffix(name, CONFLICT_SUFFIX, is_file=node.is_file)

    if is_move:
        move_node(context, actor, node, parent_id)
    if update.name is not None:
        node = _rename_node(context, actor, node, name, is_conflict=is_conflict)
    if update.on_conflict is OnConflict.FAIL:
        require_name(node, name)
    if update.tags is not None:
        require_capability(context, actor, node, Capability.EDIT)
        node.tags = update.tags
    if update.deleted:
        trash_node(context, actor, node)
    announce_node_change(context, node)
    return node


def _rename_node(
    context: ServiceContext, actor: Actor, node: Node, name: str, *, is_conflict: bool
) -> Node:
    require_capability(context, actor, node, Capability.RENAME)
    if node.is_file:
        enforce_firewall(context, actor.user_id, node.drive_id, [name])
    # After two competing renames a file exists under both names. A folder takes the later one.
    if is_conflict and node.is_file:
        parent = context.session.get_one(Node, node.parent_id)
        node = copy_subtree(context, node, parent, actor.user_id)
    node.name = find_available_name(
        context, node.parent_id, name, is_file=node.is_file, node_id=node.id
    )
    node.updated_at = get_current_time()
    if node.is_file:
        assign_file_type(node)
    return node
