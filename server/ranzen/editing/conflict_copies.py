"""Keeps edits to content that has since been replaced, as a "(conflict)" copy."""

from uuid import UUID

from ranzen.accounts.actor import load_actor
from ranzen.context import ServiceContext
from ranzen.editing.models import Generation
from ranzen.nodes.access import has_capability, load_node
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.nodes.names import CONFLICT_SUFFIX, add_name_suffix
from ranzen.permissions import Capability
from ranzen.versions.models import VersionSource
from ranzen.versions.storing import store_file, store_version


def store_conflict_copy(
    context: ServiceContext, generation: Generation, node: Node, content: bytes, author_id: UUID
) -> None:
    """Late edits of several authors share one copy if it lies in a folder that they all use."""
    parent = _choose_parent(context, node, author_id)
    copy = load_node(context, generation.conflict_node_id) if generation.conflict_node_id else None
    if copy and copy.deleted_at is None and copy.parent_id == parent.id:
        store_version(context, copy, content, author_id, VersionSource.EDITOR)
        return
    name = add_document_extension(node.name, generation.document_type)
    name = add_name_suffix(name, CONFLICT_SUFFIX, is_file=True)
    copy = store_file(context, parent, name, content, author_id, VersionSource.EDITOR)
    generation.conflict_node_id = copy.id


def _choose_parent(context: ServiceContext, node: Node, author_id: UUID) -> Node:
    """Return the original's folder, or the author's own root if they cannot add to that."""
    parent = context.session.get_one(Node, node.parent_id)
    author = load_actor(context, author_id)
    can_add = author is None or has_capability(context, author, parent, Capability.ADD_CHILDREN)
    if can_add and parent.deleted_at is None:
        return parent
    root_node_id = author.root_node_id if author else node.root_id
    return context.session.get_one(Node, root_node_id)
