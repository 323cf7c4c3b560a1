"""Copies hold the current content and the tags, without earlier versions, shares or comments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.drives.quota import charge_quota
from ranzen.nodes import schemas
from ranzen.nodes.access import get_node_drive, lock_node_drives, require_node
from ranzen.nodes.errors import CopyLimitExceededError
from ranzen.nodes.events import publish_node_change, publish_usage_change
from ranzen.nodes.models import Node, build_availability_filter, build_subtree_filter
from ranzen.nodes.names import OnConflict
from ranzen.nodes.tree import (
    build_child_node,
    check_subtree_depth,
    find_available_name,
    require_name,
)
from ranzen.permissions import Capability
from ranzen.scanning.firewall import enforce_firewall
from ranzen.signals import nodes_changed
from ranzen.versions.models import IS_STORED_VERSION, Version, VersionSource
from ranzen.versions.service import build_version_copy, save_live_edits, send_version_signals

MAX_COPIED_NODE_COUNT = 5000


def copy_node(
    context: ServiceContext, actor: Actor, node_id: UUID, options: schemas.NodeCopy
) -> Node:
    parent_id = options.parent_id or actor.root_node_id
    source = require_node(context, actor, node_id, Capability.VIEW)
    save_live_edits(context, *_load_subtree(context, source, actor.user_id))

    lock_node_drives(context, [node_id, parent_id])
    source = require_node(context, actor, node_id, Capability.VIEW)
    parent = require_node(context, actor, parent_id, Capability.ADD_CHILDREN)
    copy = copy_subtree(context, source, parent, actor.user_id)
    if options.on_conflict is OnConflict.FAIL:
        require_name(copy, source.name)
    return copy


def copy_subtree(context: ServiceContext, source: Node, parent: Node, creator_id: UUID) -> Node:
    """The caller has checked rights and holds the locks of both drives."""
    nodes = _load_subtree(context, source, creator_id)
    versions_by_node_id = _load_copied_versions(context, nodes)
    drive = get_node_drive(context, parent)
    check_subtree_depth(context, source, parent)
    enforce_firewall(context, creator_id, drive.id, [node.name for node in nodes if node.is_file])
    charge_quota(
        context, drive, sum(version.size_bytes for version in versions_by_node_id.values())
    )

    root_copy = _build_node_copy(drive, source, parent, creator_id)
    root_copy.name = find_available_name(context, parent.id, source.name, is_file=source.is_file)
    copies_by_source_id = {source.id: root_copy}
    for node in nodes[1:]:
        parent_copy = copies_by_source_id[node.ancestor_ids[-1]]
        copies_by_source_id[node.id] = _build_node_copy(drive, node, parent_copy, creator_id)
    file_copies = [
        _attach_version_copy(copies_by_source_id[node_id], version, creator_id)
        for node_id, version in versions_by_node_id.items()
    ]

    context.session.add_all(copies_by_source_id.values())
    context.session.flush()
    context.session.add_all(version for _, version in file_copies)
    context.session.flush()
    for node, version in file_copies:
        send_version_signals(context, node, version)
    nodes_changed.send(context, nodes=list(copies_by_source_id.values()))
    publish_node_change(context, root_copy)
    publish_usage_change(context, drive, root_copy)
    return root_copy


def _load_subtree(context: ServiceContext, root: Node, user_id: UUID) -> Sequence[Node]:
    """Return the available nodes, parents before their children."""
    nodes = context.session.scalars(
        select(Node)
        .where(build_subtree_filter(root.id), build_availability_filter(user_id))
        .order_by(func.cardinality(Node.ancestor_ids))
        .limit(MAX_COPIED_NODE_COUNT + 1)
        .execution_options(populate_existing=True)
    ).all()
    if len(nodes) > MAX_COPIED_NODE_COUNT:
        raise CopyLimitExceededError(
            f"node_id={root.id} holds more than max_node_count={MAX_COPIED_NODE_COUNT} nodes",
            max_node_count=MAX_COPIED_NODE_COUNT,
        )
    return nodes


def _load_copied_versions(context: ServiceContext, nodes: Sequence[Node]) -> dict[UUID, Version]:
    """Return each file's current version, or its newest upload if none is clean yet."""
    versions = context.session.scalars(
        select(Version)
        .join(Node, Node.id == Version.node_id)
        .where(
            build_id_filter(Node.id, (node.id for node in nodes)),
            IS_STORED_VERSION,
            (Version.id == Node.current_version_id) | Node.current_version_id.is_(None),
        )
        .order_by(Version.number)
    )
    return {version.node_id: version for version in versions}


def _build_node_copy(drive: Drive, source: Node, parent: Node, creator_id: UUID) -> Node:
    copy = build_child_node(drive, parent, creator_id)
    copy.name = source.name
    copy.kind = source.kind
    copy.document_type = source.document_type
    copy.mime = source.mime
    copy.tags = source.tags
    return copy


def _attach_version_copy(node: Node, source: Version, author_id: UUID) -> tuple[Node, Version]:
    version = build_version_copy(source, author_id, VersionSource.COPY)
    version.node_id = node.id
    version.number = 1
    node.size_bytes = version.size_bytes
    node.current_version_id = version.id if version.is_clean else None
    return node, version
