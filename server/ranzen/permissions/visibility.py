"""The nodes for which compute_capabilities grants VIEW, as a condition of a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.permissions.expressions import USER_ID_PARAMETER, IdExpression
from ranzen.permissions.memberships import select_space_drives
from ranzen.permissions.shares import build_received_share_filter
from ranzen.permissions.submissions import select_submission_root_ids
from ranzen.sharing.models import Share
from ranzen.spaces.models import SpaceRole

IdArray = ColumnElement[Sequence[UUID]]


@dataclass(frozen=True)
class VisibleScope:
    """What a user may see at this moment. Its filter is short, so it is quick to plan."""

    actor: Actor
    managed_drive_ids: frozenset[UUID]
    granted_node_ids: frozenset[UUID]

    @property
    def parameters(self) -> dict[str, object]:
        """The values for `build_scope_filter`."""
        return {
            "user_id": self.actor.user_id,
            "personal_drive_id": self.actor.drive_id,
            # With an empty array, PostgreSQL tests all grants again on each row that it finds.
            "managed_drive_ids": [self.actor.drive_id, *self.managed_drive_ids],
            "granted_node_ids": list(self.granted_node_ids),
        }

    def contains_node(self, drive_id: UUID, path_ids: Sequence[UUID]) -> bool:
        is_managed = drive_id == self.actor.drive_id or drive_id in self.managed_drive_ids
        return is_managed or not self.granted_node_ids.isdisjoint(path_ids)


def build_visibility_filter(actor: Actor) -> ColumnElement[bool]:
    """Match the available nodes for which compute_capabilities grants VIEW."""
    return _build_user_filter(actor.user_id, actor.drive_id)


@cache
def build_scope_filter() -> ColumnElement[bool]:
    """Match the nodes of a `VisibleScope`, whose `parameters` the caller binds."""
    return _combine_grants(
        USER_ID_PARAMETER,
        bindparam("personal_drive_id", type_=Uuid()),
        bindparam("managed_drive_ids", type_=ARRAY(Uuid())),
        bindparam("granted_node_ids", type_=ARRAY(Uuid())),
    )


def load_visible_scope(context: ServiceContext, actor: Actor) -> VisibleScope:
    row = context.session.execute(_build_scope_query(), {"user_id": actor.user_id}).one()
    return VisibleScope(actor, frozenset(row[0]), frozenset(row[1]))


# The expression holds no rights, only the SQL that finds them. Building it costs more than a
# short query does.
@lru_cache(maxsize=256)
def _build_user_filter(user_id: UUID, personal_drive_id: UUID) -> ColumnElement[bool]:
    return _combine_grants(user_id, personal_drive_id, *_build_grant_arrays(user_id))


@cache
def _build_scope_query() -> Select[Sequence[UUID], Sequence[UUID]]:
    return select(*_build_grant_arrays(USER_ID_PARAMETER))


def _build_grant_arrays(user_id: IdExpression) -> tuple[IdArray, IdArray]:
    """Return the ids of the drives that the user manages, and of the nodes granted to the user."""
    drives = select_space_drives(user_id).cte()
    managed_drive_ids = select(drives.c.drive_id).where(drives.c.role == SpaceRole.MANAGER)
    granted_node_ids = union_all(
        select(drives.c.root_node_id),
        select_submission_root_ids(user_id, select(drives.c.drive_id)),
        select(Share.node_id).where(build_received_share_filter(user_id)),
    ).cte()
    return (
        func.array(managed_drive_ids.scalar_subquery()),
        func.array(select(granted_node_ids).scalar_subquery()),
    )


def _combine_grants(
    user_id: UUID | ColumnElement[UUID],
    personal_drive_id: IdExpression,
    managed_drive_ids: IdArray,
    granted_node_ids: IdArray,
) -> ColumnElement[bool]:
    return and_(
        build_availability_filter(user_id),
        or_(
            Node.drive_id == personal_drive_id,
            Node.drive_id == any_(managed_drive_ids),
            Node.id == any_(granted_node_ids),
            Node.ancestor_ids.overlap(granted_node_ids),
        ),
    )
