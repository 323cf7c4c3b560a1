from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, func, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, GroupKind, GroupMembership, SchoolMembership, User
from ranzen.admin import schemas
from ranzen.admin.errors import UserActiveError
from ranzen.admin.lists import build_name_filter, load_page
from ranzen.admin.schemas import AuditAction, AuditDetails, UserState
from ranzen.admin.scope import AdminScope, require_admin_scope
from ranzen.auth.sessions import revoke_user_sessions
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.drives.service import publish_drive_change
from ranzen.errors import NotFoundError
from ranzen.nodes.models import NATURAL_COLLATION
from ranzen.pagination import Page, PageQuery
from ranzen.permissions import require_school_admin
from ranzen.trash.purging import empty_drive

USER_STATE = case(
    (~User.active, UserState.INACTIVE.value),
    (User.is_deactivation_pending, UserState.PENDING.value),
    else_=UserState.ACTIVE.value,
)


def list_users(
    context: ServiceContext, actor: Actor, school_id: UUID, query: schemas.SchoolUserQuery
) -> Page[schemas.SchoolUser]:
    require_school_admin(actor, school_id)
    groups = (
        select(Group.name)
        .join(GroupMembership)
        .where(GroupMembership.user_id == User.id, Group.school_id == school_id)
    )
    class_names = groups.where(Group.kind == GroupKind.CLASS).order_by(Group.name)
    statement = (
        select(
            User.id,
            User.display_name,
            USER_STATE.label("state"),
            SchoolMembership.role,
            Drive.quota_bytes,
            Drive.used_bytes,
            func.array(class_names.scalar_subquery()).label("class_names"),
        )
        .join_from(User, SchoolMembership)
        .join(Drive, Drive.owner_id == User.id)
        .where(SchoolMembership.school_id == school_id)
        .where(build_name_filter(query.q, User.display_name))
    )
    if query.role is not None:
        statement = statement.where(SchoolMembership.role == query.role)
    if query.group_id is not None:
        statement = statement.where(groups.where(Group.id == query.group_id).exists())
    if query.state is not None:
        statement = statement.where(statement.selected_columns.state == query.state.value)
    sort_keys = (User.display_name.collate(NATURAL_COLLATION), User.id)
    return load_page(context, schemas.SchoolUser, statement, query, sort_keys)


def list_groups(
    context: ServiceContext, actor: Actor, school_id: UUID, query: PageQuery
) -> Page[schemas.SchoolGroup]:
    require_school_admin(actor, school_id)
    statement = select(Group.id, Group.name).where(
        Group.school_id == school_id,
        Group.kind == GroupKind.CLASS,
        Group.id.in_(select(GroupMembership.group_id)),
    )
    sort_keys = (Group.name.collate(NATURAL_COLLATION), Group.id)
    return load_page(context, schemas.SchoolGroup, statement, query, sort_keys)


def set_user_quotas(
    context: ServiceContext, actor: Actor, user_ids: Collection[UUID], quota_bytes: int
) -> None:
    """Change all quotas or none. A quota below the usage deletes nothing."""
    for user, drive, scope in _lock_accounts(context, actor, user_ids):
        drive.quota_bytes = quota_bytes
        publish_drive_change(context, drive)
        details = AuditDetails(name=user.display_name, size_bytes=quota_bytes)
        scope.record_action(AuditAction.USER_QUOTA_CHANGED, details)


def sign_out_user(context: ServiceContext, actor: Actor, user_id: UUID) -> None:
    [(user, _, scope)] = _lock_accounts(context, actor, [user_id])
    revoke_user_sessions(context, [user_id])
    scope.record_action(AuditAction.USER_SIGNED_OUT, AuditDetails(name=user.display_name))


def delete_user_storage(context: ServiceContext, actor: Actor, user_id: UUID) -> None:
    [(user, drive, scope)] = _lock_accounts(context, actor, [user_id])
    # The lock keeps a sync or sign-in from reactivating the user during the deletion.
    context.session.refresh(user, with_for_update={"key_share": True})
    if user.active:
        raise UserActiveError(f"user_id={user_id} is active")
    details = AuditDetails(name=user.display_name, size_bytes=drive.used_bytes)
    empty_drive(context, drive)
    scope.record_action(AuditAction.USER_STORAGE_DELETED, details)


def _lock_accounts(
    context: ServiceContext, actor: Actor, user_ids: Collection[UUID]
) -> list[tuple[User, Drive, AdminScope]]:
    """Lock the users' drives. The directory sync locks the users themselves, in another order."""
    school_ids = select(SchoolMembership.school_id).where(SchoolMembership.user_id == User.id)
    rows = context.session.execute(
        select(User, Drive, func.array(school_ids.scalar_subquery()))
        .join(Drive, Drive.owner_id == User.id)
        .where(build_id_filter(User.id, user_ids))
        .order_by(Drive.id)
        .with_for_update(of=Drive, key_share=True)
    ).all()
    if missing_ids := set(user_ids) - {user.id for user, _, _ in rows}:
        raise NotFoundError(f"user_id={min(missing_ids)} does not exist")
    return [(user, drive, require_admin_scope(context, actor, ids)) for user, drive, ids in rows]
