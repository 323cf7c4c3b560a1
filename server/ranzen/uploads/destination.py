"""Decides whether an upload becomes a new file, a new version or a conflict copy."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.drives.service import lock_drive
from ranzen.errors import ValidationFailedError
from ranzen.nodes.access import (
    has_capability,
    is_available,
    load_node,
    require_capability,
    require_node,
)
from ranzen.nodes.creating import require_replayed_node
from ranzen.nodes.errors import NameConflictError
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.nodes.names import CONFLICT_SUFFIX, OnConflict, add_name_suffix
from ranzen.nodes.tree import find_available_name, find_child_by_name
from ranzen.permissions import Capability
from ranzen.uploads.schemas import UploadTarget
from ranzen.versions.models import IS_STORED_VERSION, Version


@dataclass(frozen=True)
class NewFile:
    parent: Node
    name: str
    """No other child of `parent` has this name."""
    node_id: UUID | None


@dataclass(frozen=True)
class NewVersion:
    node: Node


@dataclass(frozen=True)
class Replay:
    """An earlier request already created the file."""

    node: Node


Destination = NewFile | NewVersion | Replay


def get_drive_id(destination: Destination) -> UUID:
    return (destination.parent if isinstance(destination, NewFile) else destination.node).drive_id


def resolve_destination(context: ServiceContext, actor: Actor, target: UploadTarget) -> Destination:
    """Check rights and conflicts. The result holds only while its drive is locked."""
    if target.id and (node := load_node(context, target.id)):
        if not node.is_file:
            raise ValidationFailedError(f"id={node.id} is not a file")
        if target.on_conflict is not OnConflict.REPLACE:
            return Replay(require_replayed_node(context, actor, node))
        require_node(context, actor, node.id, Capability.EDIT)
        return _resolve_replacement(context, actor, target, node)

    parent_id = target.parent_id or actor.root_node_id
    parent = require_node(context, actor, parent_id, Capability.ADD_CHILDREN)
    sibling = find_child_by_name(context, parent.id, target.name)
    if sibling and target.on_conflict is OnConflict.FAIL:
        raise NameConflictError(f"name already exists in parent_id={parent.id}")
    is_replaceable = sibling and sibling.is_file and is_available(sibling, actor.user_id)
    if sibling and is_replaceable and target.on_conflict is OnConflict.REPLACE:
        require_capability(context, actor, sibling, Capability.EDIT)
        return _resolve_replacement(context, actor, target, sibling)
    name = (
        find_available_name(context, parent.id, target.name, is_file=True)
        if sibling
        else target.name
    )
    return NewFile(parent, name, target.id)


def lock_destination(
    context: ServiceContext, actor: Actor, target: UploadTarget, expected_drive_id: UUID
) -> Destination:
    """Resolve the destination under its drive's lock, even if it has moved to another drive."""
    while True:
        drive = lock_drive(context, expected_drive_id)
        destination = resolve_destination(context, actor, target)
        expected_drive_id = get_drive_id(destination)
        if expected_drive_id == drive.id:
            return destination


def _resolve_replacement(
    context: ServiceContext, actor: Actor, target: UploadTarget, node: Node
) -> Destination:
    if target.base_version_id is None or _is_newest_version(context, node, target.base_version_id):
        return NewVersion(node)
    parent = context.session.get_one(Node, node.parent_id, populate_existing=True)
    # With a share of only the file, the conflict copy goes to the uploader's own drive.
    if not has_capability(context, actor, parent, Capability.ADD_CHILDREN):
        parent = context.session.get_one(Node, actor.root_node_id)
    name = add_document_extension(node.name, node.document_type)
    name = add_name_suffix(name, CONFLICT_SUFFIX, is_file=True)
    name = find_available_name(context, parent.id, name, is_file=True)
    return NewFile(parent, name, None if target.id == node.id else target.id)


def _is_newest_version(context: ServiceContext, node: Node, version_id: UUID) -> bool:
    """A pending version counts as a change, and a blocked one does not."""
    version = context.session.get(Version, version_id)
    if version is None or version.node_id != node.id:
        return False
    last_number = select(func.max(Version.number)).where(
        Version.node_id == node.id, IS_STORED_VERSION
    )
    return version.number >= context.session.scalars(last_number).one()
