"""Deactivation ends a user's sessions and shares. It deletes no file."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from ranzen.accounts.models import SchoolMembership, User
from ranzen.auth.sessions import revoke_user_sessions
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.signals import access_changed

# A sync that would deactivate a larger part of a school waits for an admin's confirmation.
MAX_UNCONFIRMED_PERCENT = 20


def deactivate_by_directory_id(context: ServiceContext, directory_id: str) -> None:
    _deactivate_users(context, User.directory_id == directory_id)


def deactivate_unlisted_users(context: ServiceContext, sync_start_time: datetime) -> int:
    """Deactivate those whom a complete sync did not list, and return their number."""
    is_unlisted = User.active & (User.last_listed_at < sync_start_time)
    held_school_ids = context.session.scalars(
        select(SchoolMembership.school_id)
        .join(User)
        .where(User.active)
        .group_by(SchoolMembership.school_id)
        .having(func.count().filter(is_unlisted) * 100 > func.count() * MAX_UNCONFIRMED_PERCENT)
    ).all()
    needs_confirmation = _build_school_filter(held_school_ids)
    context.session.execute(
        update(User).where(is_unlisted, needs_confirmation).values(is_deactivation_pending=True)
    )
    return _deactivate_users(context, is_unlisted & ~needs_confirmation)


def count_pending_deactivations(context: ServiceContext, school_id: UUID) -> int:
    statement = select(func.count(User.id)).where(_build_pending_filter(school_id))
    return context.session.scalars(statement).one()


def confirm_pending_deactivations(context: ServiceContext, school_id: UUID) -> int:
    """Return the number of deactivated users."""
    return _deactivate_users(context, _build_pending_filter(school_id))


def _build_school_filter(school_ids: Sequence[UUID]) -> ColumnElement[bool]:
    is_in_school = build_id_filter(SchoolMembership.school_id, school_ids)
    return User.id.in_(select(SchoolMembership.user_id).where(is_in_school))


def _build_pending_filter(school_id: UUID) -> ColumnElement[bool]:
    return User.is_deactivation_pending & _build_school_filter([school_id])


def _deactivate_users(context: ServiceContext, condition: ColumnElement[bool]) -> int:
    user_ids = context.session.scalars(
        update(User)
        .where(User.active, condition)
        .values(active=False, is_deactivation_pending=False)
        .returning(User.id)
    ).all()
    if user_ids:
        revoke_user_sessions(context, user_ids)
        access_changed.send(context, drive_id=None)
    return len(user_ids)
