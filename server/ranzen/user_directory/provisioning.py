"""Creates and updates accounts in bulk. Sign-in passes one account, the sync a page."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ranzen.accounts.models import Group, GroupMembership, Role, School, SchoolMembership, User
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.database import Base, build_id_filter
from ranzen.drives.models import Drive
from ranzen.drives.service import create_drive
from ranzen.signals import access_changed
from ranzen.user_directory.accounts import DirectoryAccount, DirectoryMembership, get_group_kind
from ranzen.user_directory.departures import end_school_grants

ModelT = TypeVar("ModelT", bound=Base)
SchoolsByDirectoryId = Mapping[str, School]
AccountsByUserId = Mapping[UUID, DirectoryAccount]


def provision_accounts(
    context: ServiceContext, accounts: Sequence[DirectoryAccount]
) -> Sequence[User]:
    """Store the accounts with their schools, groups and drives, and mark them active."""
    # This locks the schools' rows, so two calls never change one user's memberships at once.
    schools = _upsert_schools(context, accounts)
    users = _upsert_users(context, accounts)
    user_ids = {user.directory_id: user.id for user in users}
    accounts_by_user_id = {user_ids[account.directory_id]: account for account in accounts}

    _create_missing_drives(context, accounts_by_user_id, schools)
    _update_school_memberships(context, accounts_by_user_id, schools)
    _update_group_memberships(context, accounts_by_user_id, schools)
    context.session.flush()
    return users


def _upsert_schools(
    context: ServiceContext, accounts: Sequence[DirectoryAccount]
) -> SchoolsByDirectoryId:
    organizations = (item.school for account in accounts for item in account.memberships)
    rows = [
        {"directory_id": item.id, "name": item.name or item.code, "state_code": item.code}
        for item in organizations
    ]
    schools = _upsert_rows(context, School, rows, ["directory_id"], ["name", "state_code"])
    return {school.directory_id: school for school in schools}


def _upsert_users(context: ServiceContext, accounts: Sequence[DirectoryAccount]) -> Sequence[User]:
    rows = [
        {
            "directory_id": account.directory_id,
            "display_name": account.display_name,
            "email": account.email,
            "language": account.language,
            "active": True,
            "is_deactivation_pending": False,
            "last_listed_at": get_current_time(),
        }
        for account in accounts
    ]
    updated = ["display_name", "email", "active", "is_deactivation_pending", "last_listed_at"]
    return _upsert_rows(context, User, rows, ["directory_id"], updated)


def _upsert_groups(
    context: ServiceContext, accounts: AccountsByUserId, schools: SchoolsByDirectoryId
) -> dict[tuple[UUID, str], UUID]:
    """Return the group ids by (school_id, directory_id)."""
    rows = [
        {
            "school_id": schools[membership.school.id].id,
            "directory_id": group.id,
            "name": group.name,
            "kind": get_group_kind(group),
        }
        for account in accounts.values()
        for membership in account.memberships
        for group in membership.groups
    ]
    groups = _upsert_rows(context, Group, rows, ["school_id", "directory_id"], ["name", "kind"])
    return {(group.school_id, group.directory_id): group.id for group in groups}


def _upsert_rows(
    context: ServiceContext,
    model: type[ModelT],
    rows: Sequence[Mapping[str, Any]],
    key_columns: list[str],
    updated_columns: list[str],
) -> Sequence[ModelT]:
    if not rows:
        return []
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=key_columns,
        set_={column: statement.excluded[column] for column in updated_columns},
    ).returning(model)
    rows_by_key = {tuple(row[column] for column in key_columns): row for row in rows}
    # Locking in key order keeps concurrent calls from deadlocking.
    sorted_rows = [rows_by_key[key] for key in sorted(rows_by_key)]
    options = {"populate_existing": True, "render_nulls": True}
    return context.session.scalars(upsert, sorted_rows, execution_options=options).all()


def _create_missing_drives(
    context: ServiceContext, accounts: AccountsByUserId, schools: SchoolsByDirectoryId
) -> None:
    statement = select(Drive.owner_id).where(build_id_filter(Drive.owner_id, accounts))
    for user_id in accounts.keys() - set(context.session.scalars(statement)):
        memberships = accounts[user_id].memberships
        quota_bytes = max(_get_default_quota(membership, schools) for membership in memberships)
        create_drive(context, owner_id=user_id, creator_id=user_id, quota_bytes=quota_bytes)


def _get_default_quota(membership: DirectoryMembership, schools: SchoolsByDirectoryId) -> int:
    school = schools[membership.school.id]
    if membership.role is Role.STUDENT:
        return school.default_user_quota_bytes
    return school.default_teacher_quota_bytes


def _update_school_memberships(
    context: ServiceContext, accounts: AccountsByUserId, schools: SchoolsByDirectoryId
) -> None:
    listed_roles = {
        (user_id, schools[membership.school.id].id): membership.role
        for user_id, account in accounts.items()
        for membership in account.memberships
    }
    statement = select(SchoolMembership).where(build_id_filter(SchoolMembership.user_id, accounts))
    departures = []
    for stored in context.session.scalars(statement):
        role = listed_roles.pop((stored.user_id, stored.school_id), None)
        if role is None:
            departures.append((stored.user_id, stored.school_id))
            context.session.delete(stored)
        else:
            stored.role = Role.ADMIN if stored.is_appointed_admin and role is Role.TEACHER else role
    context.session.add_all(
        SchoolMembership(user_id=user_id, school_id=school_id, role=role)
        for (user_id, school_id), role in listed_roles.items()
    )
    for user_id, school_id in departures:
        end_school_grants(context, user_id, school_id)


def _update_group_memberships(
    context: ServiceContext, accounts: AccountsByUserId, schools: SchoolsByDirectoryId
) -> None:
    group_ids = _upsert_groups(context, accounts, schools)
    listed = {
        (user_id, group_ids[schools[membership.school.id].id, group.id])
        for user_id, account in accounts.items()
        for membership in account.memberships
        for group in membership.groups
    }
    statement = select(GroupMembership).where(build_id_filter(GroupMembership.user_id, accounts))
    stored = {(row.user_id, row.group_id): row for row in context.session.scalars(statement)}

    context.session.add_all(
        GroupMembership(user_id=user_id, group_id=group_id, joined_at=get_current_time())
        for user_id, group_id in listed - stored.keys()
    )
    if ended := stored.keys() - listed:
        context.session.delete_all(stored[key] for key in ended)
        access_changed.send(context, drive_id=None)
