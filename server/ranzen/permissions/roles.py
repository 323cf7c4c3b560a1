"""Checks of a user's role at a school or in a space."""

from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.permissions.memberships import select_space_roles
from ranzen.spaces.models import Space, SpaceRole, get_highest_space_role


def require_staff(actor: Actor) -> None:
    if not actor.is_staff:
        raise PermissionDeniedError(f"user_id={actor.user_id} is neither a teacher nor an admin")


def require_school_admin(actor: Actor, school_id: UUID) -> None:
    if actor.roles.get(school_id) is not Role.ADMIN:
        raise PermissionDeniedError(
            f"user_id={actor.user_id} is not an admin of school_id={school_id}"
        )


def get_space_role(context: ServiceContext, actor: Actor, space_id: UUID) -> SpaceRole | None:
    query = select_space_roles(actor.user_id)
    rows = context.session.execute(query.where(query.selected_columns.space_id == space_id)).all()
    return get_highest_space_role(row.role for row in rows) if rows else None


def require_space_role(
    context: ServiceContext, actor: Actor, space_id: UUID, minimum_role: SpaceRole
) -> Space:
    """Return the space. A missing or deleted one raises 404, a lower role 403."""
    space = context.session.get(Space, space_id)
    if space is None or space.deleted_at is not None:
        raise NotFoundError(f"space_id={space_id} does not exist")
    role = get_space_role(context, actor, space_id)
    if role is None or get_highest_space_role([role, minimum_role]) is not role:
        raise PermissionDeniedError(
            f"user_id={actor.user_id} lacks role={minimum_role} in space_id={space_id}"
        )
    return space
