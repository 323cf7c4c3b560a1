"""Stores content that the server made itself. Callers have checked rights."""

import hashlib
from io import BytesIO
from uuid import UUID

from ranzen.context import ServiceContext
from ranzen.nodes.access import create_not_found_error, lock_node_drives
from ranzen.nodes.models import Node
from ranzen.nodes.tree import insert_node
from ranzen.objects.keys import generate_version_key
from ranzen.objects.service import schedule_object_deletion
from ranzen.versions.models import ScanState, Version, VersionSource
from ranzen.versions.service import add_version, build_version_copy


def store_version(
    context: ServiceContext, node: Node, content: bytes, author_id: UUID, source: VersionSource
) -> Version:
    """Add `content` to a file, trashed or not. An editor's save is never refused for quota."""
    version = _put_content(context, content, author_id, source)
    return add_version(context, _lock_node(context, node), version)


def store_file(
    context: ServiceContext,
    parent: Node,
    name: str,
    content: bytes,
    author_id: UUID,
    source: VersionSource,
) -> Node:
    """Add a new file. A name conflict is resolved with " (2)"."""
    return _insert_file(context, parent, name, _put_content(context, content, author_id, source))


def copy_version_to_folder(
    context: ServiceContext, version: Version, parent: Node, name: str, author_id: UUID
) -> Node:
    """Add a new file with the content of `version`."""
    # With its drive locked, the version cannot be deleted before the copy refers to its object.
    lock_node_drives(context, [version.node_id, parent.id])
    if context.session.get(Version, version.id, populate_existing=True) is None:
        raise create_not_found_error(version.node_id)
    copy = build_version_copy(version, author_id, VersionSource.COPY)
    return _insert_file(context, parent, name, copy)


def _insert_file(context: ServiceContext, parent: Node, name: str, version: Version) -> Node:
    parent = _lock_node(context, parent)
    if parent.deleted_at is not None:
        raise create_not_found_error(parent.id)
    node = insert_node(context, parent, name, version.author_id, is_file=True)
    add_version(context, node, version)
    return node


def _lock_node(context: ServiceContext, node: Node) -> Node:
    locked_node = lock_node_drives(context, [node.id]).get(node.id)
    if locked_node is None:
        raise create_not_found_error(node.id)
    return locked_node


def _put_content(
    context: ServiceContext, content: bytes, author_id: UUID, source: VersionSource
) -> Version:
    object_key = generate_version_key()
    context.adapters.object_store.put_object(object_key, BytesIO(content))
    context.run_after_rollback(lambda context: schedule_object_deletion(context, [object_key]))
    return Version(
        object_key=object_key,
        size_bytes=len(content),
        sha256=hashlib.sha256(content).hexdigest(),
        author_id=author_id,
        source=source,
        # An empty document holds no byte from a user.
        scan_state=ScanState.CLEAN if source is VersionSource.NEW_DOCUMENT else ScanState.PENDING,
    )
