"""Changes of a space's members. A space always keeps an active manager."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, SchoolMembership
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.live.events import Topic, publish_change
from ranzen.notifications.delivery import notify_users
from ranzen.notifications.models import NotificationKind
from ranzen.permissions import require_space_role
from ranzen.permissions.coverage import compute_join_deadline
from ranzen.permissions.grantees import require_reachable_grantee
from ranzen.permissions.memberships import build_has_manager_filter, list_space_user_ids
from ranzen.sharing.models import GranteeType
from ranzen.spaces.errors import LastManagerError
from ranzen.spaces.models import Space, SpaceMember, SpaceRole, SpaceSchool
from ranzen.spaces.service import announce_lost_access


def set_user_role(
    context: ServiceContext, actor: Actor, space_id: UUID, user_id: UUID, role: SpaceRole
) -> SpaceMember:
    with _change_members(context, actor, space_id):
        require_space_role(context, actor, space_id, SpaceRole.MANAGER)
        member = _find_member(context, space_id, SpaceMember.user_id == user_id)
        if member is None:
            require_reachable_grantee(context, actor, GranteeType.USER, user_id)
            member = SpaceMember(space_id=space_id, user_id=user_id)
        member.role = role
        context.session.add(member)
    return member


def set_group_role(
    context: ServiceContext, actor: Actor, space_id: UUID, group_id: UUID, role: SpaceRole
) -> SpaceMember:
    """Changing the role does not renew the membership."""
    with _change_members(context, actor, space_id):
        require_space_role(context, actor, space_id, SpaceRole.MANAGER)
        member = _find_member(context, space_id, SpaceMember.group_id == group_id)
        if member is None:
            require_reachable_grantee(context, actor, GranteeType.CLASS, group_id)
            join_deadline = compute_join_deadline(get_current_time())
            member = SpaceMember(space_id=space_id, group_id=group_id, join_deadline=join_deadline)
        member.role = role
        context.session.add(member)
    return member


def assign_manager(context: ServiceContext, actor: Actor, space_id: UUID, user_id: UUID) -> None:
    """Make the user a manager on behalf of an admin. The caller checks rights."""
    with _change_members(context, actor, space_id):
        member = _find_member(context, space_id, SpaceMember.user_id == user_id)
        member = member or SpaceMember(space_id=space_id, user_id=user_id)
        member.role = SpaceRole.MANAGER
        context.session.add(member)


def renew_group(
    context: ServiceContext, actor: Actor, space_id: UUID, group_id: UUID
) -> SpaceMember:
    """Cover the group's current members, and those who join in this school year."""
    with _change_members(context, actor, space_id):
        require_space_role(context, actor, space_id, SpaceRole.MANAGER)
        member = _require_member(context, space_id, SpaceMember.group_id == group_id)
        member.join_deadline = compute_join_deadline(get_current_time())
    return member


def remove_user(context: ServiceContext, actor: Actor, space_id: UUID, user_id: UUID) -> None:
    """A manager removes anyone, and every member can leave."""
    minimum_role = SpaceRole.VIEWER if user_id == actor.user_id else SpaceRole.MANAGER
    with _change_members(context, actor, space_id):
        require_space_role(context, actor, space_id, minimum_role)
        context.session.delete(_require_member(context, space_id, SpaceMember.user_id == user_id))


def remove_group(context: ServiceContext, actor: Actor, space_id: UUID, group_id: UUID) -> None:
    with _change_members(context, actor, space_id):
        require_space_role(context, actor, space_id, SpaceRole.MANAGER)
        context.session.delete(_require_member(context, space_id, SpaceMember.group_id == group_id))


@contextmanager
def _change_members(context: ServiceContext, actor: Actor, space_id: UUID) -> Iterator[None]:
    # Rights are checked under this lock, so two managers cannot demote each other.
    context.session.execute(select(Space.id).filter_by(id=space_id).with_for_update(key_share=True))
    had_manager = _has_manager(context, space_id)
    previous_user_ids = list_space_user_ids(context, space_id)

    yield

    # A space without a manager keeps its schools, so that their admins can still assign one.
    if _has_manager(context, space_id):
        _update_space_schools(context, space_id)
    elif had_manager:
        raise LastManagerError(f"space_id={space_id} would have no active manager")
    user_ids = list_space_user_ids(context, space_id)
    notify_users(
        context,
        actor,
        user_ids - previous_user_ids,
        NotificationKind.SPACE_JOINED,
        space_id=space_id,
    )
    publish_change(context, Topic.SPACE, space_id)
    for user_id in user_ids | previous_user_ids:
        publish_change(context, Topic.USER, user_id)
    announce_lost_access(context, space_id)


def _has_manager(context: ServiceContext, space_id: UUID) -> bool:
    statement = select(Space.id).where(Space.id == space_id, build_has_manager_filter())
    return context.session.scalar(statement) is not None


def _find_member(
    context: ServiceContext, space_id: UUID, condition: ColumnElement[bool]
) -> SpaceMember | None:
    statement = select(SpaceMember).where(SpaceMember.space_id == space_id, condition)
    return context.session.scalar(statement)


def _require_member(
    context: ServiceContext, space_id: UUID, condition: ColumnElement[bool]
) -> SpaceMember:
    if member := _find_member(context, space_id, condition):
        return member
    raise NotFoundError(f"space_id={space_id} has no such member")


def _update_space_schools(context: ServiceContext, space_id: UUID) -> None:
    """Keep the schools that still have a member, and add those of members from elsewhere."""
    is_space_school = SpaceSchool.space_id == space_id
    current_ids = set(context.session.scalars(select(SpaceSchool.school_id).where(is_space_school)))
    school_ids_per_member = context.session.scalars(
        select(func.array_agg(func.coalesce(SchoolMembership.school_id, Group.school_id)))
        .outerjoin_from(SpaceMember, Group)
        .outerjoin(SchoolMembership, SchoolMembership.user_id == SpaceMember.user_id)
        .where(SpaceMember.space_id == space_id)
        .group_by(SpaceMember.id)
    )
    required_ids: set[UUID] = set()
    for school_ids in school_ids_per_member:
        required_ids.update(current_ids.intersection(school_ids) or school_ids)

    context.session.execute(
        delete(SpaceSchool).where(is_space_school, SpaceSchool.school_id.not_in(required_ids))
    )
    context.session.add_all(
        SpaceSchool(space_id=space_id, school_id=school_id)
        for school_id in required_ids - current_ids
    )
