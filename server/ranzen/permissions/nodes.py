"""A user's rights on given nodes. Rights pass down the tree, and the highest wins."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import Protocol
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.nodes.models import NodeKind
from ranzen.permissions.capabilities import AccessLevel, Capabilities, build_capabilities
from ranzen.permissions.expressions import USER_ID_PARAMETER
from ranzen.permissions.memberships import select_space_drives
from ranzen.permissions.shares import build_received_share_filter
from ranzen.permissions.submissions import SubmissionAccess, load_submission_access
from ranzen.sharing.models import Share, SharePermission
from ranzen.spaces.models import SpaceRole, get_highest_space_role

ROLE_LEVELS = {
    SpaceRole.VIEWER: AccessLevel.VIEW,
    SpaceRole.EDITOR: AccessLevel.EDIT,
    SpaceRole.MANAGER: AccessLevel.MANAGE,
}
PERMISSION_LEVELS = {
    SharePermission.VIEW: AccessLevel.VIEW,
    SharePermission.COMMENT: AccessLevel.COMMENT,
    SharePermission.EDIT: AccessLevel.EDIT,
}
_ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid())))


class NodeLocation(Protocol):
    """The columns of a node that rights depend on. A Node and a column row both provide them."""

    @property
    def id(self) -> UUID: ...
    @property
    def drive_id(self) -> UUID: ...
    @property
    def ancestor_ids(self) -> Sequence[UUID]: ...
    @property
    def owner_id(self) -> UUID: ...
    @property
    def kind(self) -> NodeKind: ...


@dataclass
class _Grants:
    """What one user holds on the paths to a set of nodes."""

    levels_by_node_id: dict[UUID, AccessLevel]
    roles_by_drive_id: dict[UUID, SpaceRole] = field(default_factory=dict)
    submissions_by_root_id: dict[UUID, SubmissionAccess] = field(default_factory=dict)

    def get_level(self, node_id: UUID) -> AccessLevel:
        return self.levels_by_node_id.get(node_id, AccessLevel.NONE)

    def raise_level(self, node_id: UUID, level: AccessLevel) -> None:
        self.levels_by_node_id[node_id] = max(level, self.get_level(node_id))


def compute_capabilities(
    context: ServiceContext, actor: Actor, nodes: Sequence[NodeLocation]
) -> dict[UUID, Capabilities]:
    """Return the actor's capabilities by node id, whether or not the nodes are trashed."""
    grants = _load_grants(context, actor, nodes)
    return {node.id: _compute_node_capabilities(actor, grants, node) for node in nodes}


def list_visible_ancestor_ids(
    context: ServiceContext, actor: Actor, node: NodeLocation
) -> Sequence[UUID]:
    """Return the ancestors that the actor may see, topmost first."""
    grants = _load_grants(context, actor, [node])
    for index, ancestor_id in enumerate(node.ancestor_ids):
        if grants.get_level(ancestor_id) >= AccessLevel.VIEW:
            return node.ancestor_ids[index:]
    return []


def _compute_node_capabilities(actor: Actor, grants: _Grants, node: NodeLocation) -> Capabilities:
    is_folder = node.kind is NodeKind.FOLDER
    if node.drive_id == actor.drive_id:
        parent_level = AccessLevel.MANAGE if node.ancestor_ids else AccessLevel.NONE
        return build_capabilities(AccessLevel.MANAGE, parent_level, is_folder=is_folder)

    parent_level = max(map(grants.get_level, node.ancestor_ids), default=AccessLevel.NONE)
    level = max(parent_level, grants.get_level(node.id))
    if submission := grants.submissions_by_root_id.get(_get_root_id(node)):
        return build_capabilities(
            level,
            parent_level,
            is_folder=is_folder,
            is_in_submission=True,
            is_handed_in=submission.is_handed_in(node.id, is_folder=is_folder),
        )
    is_editor = grants.roles_by_drive_id.get(node.drive_id) is SpaceRole.EDITOR
    if is_editor and node.owner_id == actor.user_id:
        level = AccessLevel.OWN
    return build_capabilities(level, parent_level, is_folder=is_folder)


def _get_root_id(node: NodeLocation) -> UUID:
    return node.ancestor_ids[0] if node.ancestor_ids else node.id


def _load_grants(context: ServiceContext, actor: Actor, nodes: Iterable[NodeLocation]) -> _Grants:
    grants = _Grants({actor.root_node_id: AccessLevel.MANAGE})
    if foreign_nodes := [node for node in nodes if node.drive_id != actor.drive_id]:
        _add_space_roles(context, actor, grants)
        _add_submissions(context, actor, foreign_nodes, grants)
        _add_shares(context, actor, foreign_nodes, grants)
    return grants


def _add_space_roles(context: ServiceContext, actor: Actor, grants: _Grants) -> None:
    """Load all of the actor's spaces. With a list of drives, PostgreSQL would plan every call."""
    parameters = {"user_id": actor.user_id}
    for drive_id, root_node_id, role in context.session.execute(_build_role_query(), parameters):
        known_role = grants.roles_by_drive_id.get(drive_id, role)
        grants.roles_by_drive_id[drive_id] = get_highest_space_role([role, known_role])
        grants.raise_level(root_node_id, ROLE_LEVELS[role])


def _add_submissions(
    context: ServiceContext, actor: Actor, nodes: list[NodeLocation], grants: _Grants
) -> None:
    roles_by_root_id = {
        _get_root_id(node): role
        for node in nodes
        if (role := grants.roles_by_drive_id.get(node.drive_id))
    }
    # The root of each space already has its level, so the remaining roots are submissions.
    root_ids = roles_by_root_id.keys() - grants.levels_by_node_id.keys()
    grants.submissions_by_root_id = load_submission_access(context, root_ids)
    for root_id, submission in grants.submissions_by_root_id.items():
        grants.raise_level(root_id, submission.get_level(actor.user_id, roles_by_root_id[root_id]))


def _add_shares(
    context: ServiceContext, actor: Actor, nodes: list[NodeLocation], grants: _Grants
) -> None:
    path_ids = {
        path_id
        for node in nodes
        if grants.get_level(_get_root_id(node)) < AccessLevel.EDIT  # No share grants more.
        for path_id in (*node.ancestor_ids, node.id)
    }
    if not path_ids:
        return
    parameters = {"user_id": actor.user_id, "ids": list(path_ids)}
    for node_id, permission in context.session.execute(_build_share_query(), parameters):
        grants.raise_level(node_id, PERMISSION_LEVELS[permission])


@cache
def _build_role_query() -> Select[UUID, UUID, SpaceRole]:
    return select_space_drives(USER_ID_PARAMETER)


@cache
def _build_share_query() -> Select[UUID, SharePermission]:
    return select(Share.node_id, Share.permission).where(
        Share.node_id == _ANY_ID, build_received_share_filter(USER_ID_PARAMETER)
    )
