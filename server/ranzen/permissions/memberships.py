"""Who is a member of which space, directly or through a group."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, exists, or_, select, union_all
from sqlalchemy.orm import aliased

from ranzen.accounts.models import GroupMembership, User
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.permissions.coverage import build_coverage_filter
from ranzen.permissions.expressions import IdExpression
from ranzen.spaces.models import Space, SpaceMember, SpaceRole

_member = aliased(SpaceMember)
_space = aliased(Space)
_drive = aliased(Drive)


def select_space_roles(user_id: IdExpression) -> Select[UUID, SpaceRole]:
    """Select (space_id, role) for the user's undeleted spaces, one row per membership."""
    return (
        select(_member.space_id, _member.role)
        .join_from(_member, _space, _space.id == _member.space_id)
        .where(
            _space.deleted_at.is_(None),
            or_(
                _member.user_id == user_id,
                build_coverage_filter(user_id, _member.group_id, _member.join_deadline),
            ),
        )
        .correlate_except(_member, _space)
    )


def select_space_ids(user_id: IdExpression, role: SpaceRole | None = None) -> Select[UUID]:
    """Select the user's spaces, or only those in which the user holds `role`."""
    query = select_space_roles(user_id).with_only_columns(_member.space_id)
    return query.where(_member.role == role) if role else query


def select_space_drives(user_id: IdExpression) -> Select[UUID, UUID, SpaceRole]:
    """Select (drive_id, root_node_id, role), one row per membership of the user."""
    return (
        select_space_roles(user_id)
        .join(_drive, _drive.space_id == _member.space_id)
        .with_only_columns(_drive.id.label("drive_id"), _drive.root_node_id, _member.role)
        .correlate_except(_drive)
    )


def select_space_users(*space_ids: UUID) -> CompoundSelect[UUID, UUID, SpaceRole]:
    """Select (space_id, user_id, role) for active members, one row per membership."""
    members = (
        select(SpaceMember.space_id, User.id.label("user_id"), SpaceMember.role)
        .select_from(SpaceMember)
        .where(SpaceMember.space_id.in_(space_ids), User.active)
    )
    is_covered = and_(
        GroupMembership.group_id == SpaceMember.group_id,
        GroupMembership.joined_at <= SpaceMember.join_deadline,
    )
    return union_all(
        members.join(User, User.id == SpaceMember.user_id),
        members.join(GroupMembership, is_covered).join(User, User.id == GroupMembership.user_id),
    )


def list_space_user_ids(context: ServiceContext, space_id: UUID) -> set[UUID]:
    return {row.user_id for row in context.session.execute(select_space_users(space_id))}


def build_has_manager_filter() -> ColumnElement[bool]:
    """Match the spaces that have an active manager."""
    manager = aliased(User)
    return exists().where(
        _member.space_id == Space.id,
        _member.role == SpaceRole.MANAGER,
        manager.id == _member.user_id,
        manager.active,
    )
