"""Changes to a file tree. Callers have checked rights and hold the drive's lock."""

from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, cast, func, literal, select, update

from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.nodes.access import get_node_drive
from ranzen.nodes.errors import DepthLimitExceededError, NameConflictError
from ranzen.nodes.events import announce_node_change
from ranzen.nodes.file_types import assign_file_type
from ranzen.nodes.models import NATURAL_COLLATION, Node, NodeKind, build_subtree_filter
from ranzen.nodes.names import generate_name_candidates

MAX_FOLDER_DEPTH = 64

_NAME_KEY = func.lower(cast(bindparam("name"), Text).collate(NATURAL_COLLATION)).collate("C")
_CHILD_BY_NAME = (
    select(Node)
    .filter_by(parent_id=bindparam("parent_id"), name_key=_NAME_KEY, deleted_at=None)
    .execution_options(populate_existing=True)
)


def find_child_by_name(context: ServiceContext, parent_id: UUID | None, name: str) -> Node | None:
    return context.session.scalar(_CHILD_BY_NAME, {"parent_id": parent_id, "name": name})


def find_available_name(
    context: ServiceContext,
    parent_id: UUID | None,
    name: str,
    *,
    is_file: bool,
    node_id: UUID | None = None,
) -> str:
    """Append " (2)", " (3)" and so on until no child but `node_id` has the name."""

    def is_name_available(candidate: str) -> bool:
        sibling = find_child_by_name(context, parent_id, candidate)
        return sibling is None or sibling.id == node_id

    return next(filter(is_name_available, generate_name_candidates(name, is_file=is_file)))


def require_name(node: Node, requested_name: str) -> None:
    """Refuse if the node got a suffix. For clients that ask for `onConflict=fail`."""
    if node.name != requested_name:
        raise NameConflictError(f"name already exists in parent_id={node.parent_id}")


def insert_node(
    context: ServiceContext,
    parent: Node,
    name: str,
    creator_id: UUID,
    *,
    is_file: bool,
    node_id: UUID | None = None,
) -> Node:
    """Add a folder, or a file that still lacks its first version."""
    node = build_child_node(get_node_drive(context, parent), parent, creator_id, node_id)
    node.name = find_available_name(context, parent.id, name, is_file=is_file)
    return add_node(context, node, is_file=is_file)


def add_node(context: ServiceContext, node: Node, *, is_file: bool) -> Node:
    """Like `insert_node`, for a node from `build_child_node` that has an available name."""
    if is_file:
        assign_file_type(node)
    else:
        check_folder_depth(len(node.ancestor_ids))
    context.session.add(node)
    context.session.flush()
    announce_node_change(context, node)
    return node


def build_child_node(
    drive: Drive, parent: Node, creator_id: UUID, node_id: UUID | None = None
) -> Node:
    return Node(
        id=node_id or uuid4(),
        drive_id=drive.id,
        parent_id=parent.id,
        ancestor_ids=parent.path_ids,
        owner_id=drive.owner_id or creator_id,
        uploader_id=creator_id,
        kind=NodeKind.FOLDER,
    )


def set_parent(context: ServiceContext, node: Node, parent: Node, name: str) -> None:
    """Move the node and its descendants below `parent`, where it is called `name`."""
    kept_ids = Node.ancestor_ids[len(node.path_ids) : func.cardinality(Node.ancestor_ids)]
    context.session.execute(
        update(Node)
        .where(Node.ancestor_ids.contains([node.id]))
        .values(
            ancestor_ids=func.array_cat(literal(parent.path_ids, Node.ancestor_ids.type), kept_ids),
            drive_id=parent.drive_id,
        )
    )
    node.parent_id = parent.id
    node.ancestor_ids = parent.path_ids
    node.drive_id = parent.drive_id
    node.name = name


def check_subtree_depth(context: ServiceContext, node: Node, parent: Node) -> None:
    """Refuse if the node's deepest folder would be too deep below `parent`."""
    deepest = select(func.max(func.cardinality(Node.ancestor_ids))).where(
        build_subtree_filter(node.id), ~Node.is_file
    )
    if (depth := context.session.scalar(deepest)) is not None:
        check_folder_depth(depth - len(node.ancestor_ids) + len(parent.path_ids))


def check_folder_depth(depth: int) -> None:
    if depth > MAX_FOLDER_DEPTH:
        raise DepthLimitExceededError(
            f"folder depth={depth} exceeds max_depth={MAX_FOLDER_DEPTH}", max_depth=MAX_FOLDER_DEPTH
        )
