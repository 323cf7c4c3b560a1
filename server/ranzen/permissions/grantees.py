"""Whom a user can find in a picker, share with and add to a space."""

from uuid import UUID

from sqlalchemy import Boolean, any_, bindparam, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, Role, SchoolMembership, User
from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.permissions.expressions import USER_ID_PARAMETER
from ranzen.permissions.memberships import select_space_ids
from ranzen.sharing.models import GranteeType
from ranzen.spaces.models import Space

# The conditions below take their values from `get_reach_parameters`.
ACTOR_SCHOOL_IDS = bindparam("actor_school_ids", type_=ID_ARRAY)
_MEMBERSHIPS = select(SchoolMembership).where(SchoolMembership.user_id == User.id)
_IS_OWN_SCHOOL = SchoolMembership.school_id == any_(ACTOR_SCHOOL_IDS)
_IS_COLLEAGUE = bindparam("is_actor_staff", type_=Boolean) & (SchoolMembership.role != Role.STUDENT)

IS_SAME_SCHOOL_USER = User.active & _MEMBERSHIPS.where(_IS_OWN_SCHOOL).exists()
# The people of the actor's schools and, for staff, the staff of all schools.
IS_REACHABLE_USER = User.active & _MEMBERSHIPS.where(_IS_OWN_SCHOOL | _IS_COLLEAGUE).exists()
IS_REACHABLE_GROUP = Group.school_id == any_(ACTOR_SCHOOL_IDS)
IS_REACHABLE_SPACE = Space.id.in_(select_space_ids(USER_ID_PARAMETER))


def get_reach_parameters(actor: Actor) -> dict[str, object]:
    return {
        "user_id": actor.user_id,
        "actor_school_ids": actor.school_ids,
        "is_actor_staff": actor.is_staff,
    }


def require_reachable_grantee(
    context: ServiceContext, actor: Actor, grantee_type: GranteeType, grantee_id: UUID
) -> None:
    if grantee_type is GranteeType.USER:
        statement = select(IS_REACHABLE_USER).where(User.id == grantee_id)
    elif grantee_type is GranteeType.CLASS:
        statement = select(IS_REACHABLE_GROUP).where(Group.id == grantee_id)
    else:
        statement = select(IS_REACHABLE_SPACE).where(Space.id == grantee_id)
    is_reachable = context.session.scalar(statement, get_reach_parameters(actor))
    if is_reachable is None:
        raise NotFoundError(f"grantee_id={grantee_id} of type={grantee_type} does not exist")
    if not is_reachable:
        raise PermissionDeniedError(
            f"user_id={actor.user_id} may not grant access to grantee_id={grantee_id}"
        )
