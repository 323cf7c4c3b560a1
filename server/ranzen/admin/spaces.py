from uuid import UUID

from sqlalchemy import exists, func, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role, SchoolMembership, User
from ranzen.admin import schemas
from ranzen.admin.errors import SpaceHasManagerError
from ranzen.admin.lists import build_name_filter, load_page
from ranzen.admin.schemas import AuditAction, AuditDetails
from ranzen.admin.scope import AdminScope, require_admin_scope
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.drives.service import get_space_drive
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.nodes.models import NATURAL_COLLATION
from ranzen.pagination import Page
from ranzen.permissions import require_school_admin
from ranzen.permissions.memberships import build_has_manager_filter
from ranzen.spaces import members as space_members
from ranzen.spaces import service as space_service
from ranzen.spaces.models import Space, SpaceMember, SpaceRole, SpaceSchool


def list_spaces(
    context: ServiceContext, actor: Actor, school_id: UUID, query: schemas.NameQuery
) -> Page[schemas.SchoolSpace]:
    require_school_admin(actor, school_id)
    manager_names = (
        select(User.display_name)
        .join(SpaceMember, SpaceMember.user_id == User.id)
        .where(SpaceMember.space_id == Space.id, SpaceMember.role == SpaceRole.MANAGER, User.active)
        .order_by(User.display_name)
    )
    statement = (
        select(
            Space.id,
            Space.name,
            Space.type,
            Space.deleted_at,
            Drive.quota_bytes,
            Drive.used_bytes,
            func.array(manager_names.scalar_subquery()).label("manager_names"),
        )
        .join_from(Space, SpaceSchool)
        .join(Drive, Drive.space_id == Space.id)
        .where(SpaceSchool.school_id == school_id, build_name_filter(query.q, Space.name))
    )
    sort_keys = (
        Space.deleted_at.is_not(None),
        build_has_manager_filter(),
        Space.name.collate(NATURAL_COLLATION),
        Space.id,
    )
    return load_page(context, schemas.SchoolSpace, statement, query, sort_keys)


def set_space_quota(
    context: ServiceContext, actor: Actor, space_id: UUID, quota_bytes: int
) -> None:
    space, scope = _lock_space(context, actor, space_id)
    get_space_drive(context, space_id).quota_bytes = quota_bytes
    space_service.publish_space_change(context, space_id)
    details = AuditDetails(name=space.name, size_bytes=quota_bytes)
    scope.record_action(AuditAction.SPACE_QUOTA_CHANGED, details)


def assign_manager(context: ServiceContext, actor: Actor, space_id: UUID, user_id: UUID) -> None:
    """Give a space without a manager to a teacher. An admin never gains access this way."""
    space, scope = _lock_space(context, actor, space_id)
    is_teacher = exists().where(
        SchoolMembership.user_id == user_id,
        SchoolMembership.school_id.in_(scope.school_ids),
        SchoolMembership.role == Role.TEACHER,
        User.id == SchoolMembership.user_id,
        User.active,
    )
    if user_id == actor.user_id or not context.session.scalar(select(is_teacher)):
        raise PermissionDeniedError(
            f"user_id={user_id} is not another active teacher at a school of space_id={space_id}"
        )
    managed_space = select(Space.id).where(Space.id == space_id, build_has_manager_filter())
    if context.session.scalar(managed_space):
        raise SpaceHasManagerError(f"space_id={space_id} has an active manager")

    space_members.assign_manager(context, actor, space_id, user_id)
    manager_name = context.session.get_one(User, user_id).display_name
    details = AuditDetails(name=space.name, manager_name=manager_name)
    scope.record_action(AuditAction.SPACE_MANAGER_ASSIGNED, details)


def restore_space(context: ServiceContext, actor: Actor, space_id: UUID) -> None:
    space, scope = _lock_space(context, actor, space_id)
    if space.deleted_at is not None:
        space_service.restore_space(context, space)
        scope.record_action(AuditAction.SPACE_RESTORED, AuditDetails(name=space.name))


def _lock_space(context: ServiceContext, actor: Actor, space_id: UUID) -> tuple[Space, AdminScope]:
    space = context.session.get(Space, space_id, with_for_update={"key_share": True})
    if space is None:
        raise NotFoundError(f"space_id={space_id} does not exist")
    school_ids = select(SpaceSchool.school_id).where(SpaceSchool.space_id == space_id)
    return space, require_admin_scope(context, actor, context.session.scalars(school_ids))
