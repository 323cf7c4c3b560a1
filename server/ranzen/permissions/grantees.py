"""Whom a user can find in a picker, share with and add to a space."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, Role, SchoolMembership, User
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.permissions.memberships import select_space_ids
from ranzen.sharing.models import GranteeType
from ranzen.spaces.models import Space


def build_same_school_filter(actor: Actor) -> ColumnElement[bool]:
    return _build_membership_filter(SchoolMembership.school_id.in_(actor.school_ids))


def build_reachable_user_filter(actor: Actor) -> ColumnElement[bool]:
    """Match the people of the actor's schools and, for staff, the staff of all schools."""
    is_colleague = SchoolMembership.role != Role.STUDENT if actor.is_staff else false()
    return _build_membership_filter(SchoolMembership.school_id.in_(actor.school_ids) | is_colleague)


def build_reachable_group_filter(actor: Actor) -> ColumnElement[bool]:
    return Group.school_id.in_(actor.school_ids)


def build_reachable_space_filter(actor: Actor) -> ColumnElement[bool]:
    return Space.id.in_(select_space_ids(actor.user_id))


def require_reachable_grantee(
    context: ServiceContext, actor: Actor, grantee_type: GranteeType, grantee_id: UUID
) -> None:
    if grantee_type is GranteeType.USER:
        statement = select(build_reachable_user_filter(actor)).where(User.id == grantee_id)
    elif grantee_type is GranteeType.CLASS:
        statement = select(build_reachable_group_filter(actor)).where(Group.id == grantee_id)
    else:
        statement = select(build_reachable_space_filter(actor)).where(Space.id == grantee_id)
    is_reachable = context.session.scalar(statement)
    if is_reachable is None:
        raise NotFoundError(f"grantee_id={grantee_id} of type={grantee_type} does not exist")
    if not is_reachable:
        raise PermissionDeniedError(
            f"user_id={actor.user_id} may not grant access to grantee_id={grantee_id}"
        )


def _build_membership_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    memberships = select(SchoolMembership).where(SchoolMembership.user_id == User.id, condition)
    return User.active & memberships.exists()
