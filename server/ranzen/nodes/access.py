"""Loads and locks nodes for a user: 404 if a node is unavailable, 403 if an action is forbidden."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.drives.service import LOCK_DRIVES
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.nodes.models import Node
from ranzen.permissions import Capability, compute_capabilities

_LOAD_NODE = (
    select(Node).where(Node.id == bindparam("node_id")).execution_options(populate_existing=True)
)
# Unlike an array parameter, a list of one id lets PostgreSQL keep the statement's plan.
_HAS_NODE_ID = Node.id.in_(bindparam("node_ids", expanding=True))
_LOAD_NODES = select(Node).where(_HAS_NODE_ID).execution_options(populate_existing=True)
_LOCK_NODE_DRIVES = LOCK_DRIVES.where(Drive.id.in_(select(Node.drive_id).where(_HAS_NODE_ID)))


def require_node(
    context: ServiceContext,
    actor: Actor,
    node_id: UUID,
    capability: Capability,
    *,
    include_own_blocked: bool = False,
) -> Node:
    """Refuse a node that is missing, trashed, someone else's unscanned upload, or forbidden.

    A blocked file is gone. `include_own_blocked` lets its uploader still learn the verdict.
    """
    node = load_node(context, node_id)
    if node is None:
        raise create_not_found_error(node_id)
    is_own_blocked = node.is_blocked and node.uploader_id == actor.user_id
    if not is_available(node, actor.user_id) and not (include_own_blocked and is_own_blocked):
        raise create_not_found_error(node_id)
    require_capability(context, actor, node, capability)
    return node


def require_locked_node(
    context: ServiceContext, actor: Actor, node_id: UUID, capability: Capability
) -> Node:
    """Like `require_node`, for a write: the node's drive stays locked until the commit."""
    node = lock_node_drives(context, [node_id]).get(node_id)
    if node is None or not is_available(node, actor.user_id):
        raise create_not_found_error(node_id)
    require_capability(context, actor, node, capability)
    return node


def require_capability(
    context: ServiceContext, actor: Actor, node: Node, capability: Capability
) -> None:
    capabilities = compute_capabilities(context, actor, [node])[node.id]
    if capabilities.allows(capability):
        return
    # A classmate must not even learn that an id belongs to a submission.
    if not capabilities.can_view and is_in_submission(node, get_node_drive(context, node)):
        raise create_not_found_error(node.id)
    raise PermissionDeniedError(
        f"user_id={actor.user_id} lacks capability={capability} on node_id={node.id}"
    )


def has_capability(
    context: ServiceContext, actor: Actor, node: Node, capability: Capability
) -> bool:
    return compute_capabilities(context, actor, [node])[node.id].allows(capability)


def load_node(context: ServiceContext, node_id: UUID) -> Node | None:
    """Read the row again, since one that was loaded before a lock may be stale."""
    return context.session.scalar(_LOAD_NODE, {"node_id": node_id})


def get_node_drive(context: ServiceContext, node: Node) -> Drive:
    return context.session.get_one(Drive, node.drive_id)


def lock_node_drives(context: ServiceContext, node_ids: Sequence[UUID]) -> dict[UUID, Node]:
    """Like `lock_drive`, for the drives that hold the nodes. Return the existing nodes by id."""
    parameters = {"node_ids": list(node_ids)}
    while True:
        drives = context.session.scalars(_LOCK_NODE_DRIVES, parameters).all()
        context.retain_rows(*drives)
        # A node may have moved to another drive while this transaction waited.
        nodes = context.session.scalars(_LOAD_NODES, parameters).all()
        if {drive.id for drive in drives}.issuperset(node.drive_id for node in nodes):
            return {node.id: node for node in nodes}


def is_available(node: Node, user_id: UUID) -> bool:
    """The same condition as `build_availability_filter`, for a loaded node."""
    return node.deleted_at is None and is_scanned_or_own(node, user_id)


def is_scanned_or_own(node: Node, user_id: UUID) -> bool:
    return not node.is_file or node.current_version_id is not None or node.uploader_id == user_id


def is_in_submission(node: Node, drive: Drive) -> bool:
    return node.root_id != drive.root_node_id


def create_not_found_error(node_id: UUID) -> NotFoundError:
    return NotFoundError(f"node_id={node_id} does not exist")
