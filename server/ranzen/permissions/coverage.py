"""Which members of a group a grant to that group covers.

A directory may reuse the id of "7b" for next year's children, so a grant has a join deadline.
"""

from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, select
from sqlalchemy.orm import aliased

from ranzen.accounts.models import GroupMembership
from ranzen.accounts.school_time import SCHOOL_TIME_ZONE
from ranzen.permissions.expressions import IdExpression, build_any_filter

FIRST_MONTH_OF_SCHOOL_YEAR = 8

_membership = aliased(GroupMembership)


def compute_join_deadline(granted_at: datetime) -> datetime:
    """Return the end of 31 May in the school year of `granted_at`, or `granted_at` if later."""
    local_time = granted_at.astimezone(SCHOOL_TIME_ZONE)
    is_autumn = local_time.month >= FIRST_MONTH_OF_SCHOOL_YEAR
    last_day = date(local_time.year + 1 if is_autumn else local_time.year, 5, 31)
    return max(granted_at, datetime.combine(last_day, time.max, SCHOOL_TIME_ZONE))


def build_coverage_filter(
    user_id: IdExpression,
    group_id: SQLColumnExpression[UUID | None],
    join_deadline: SQLColumnExpression[datetime | None],
) -> ColumnElement[bool]:
    """Match the grants, given by their `group_id` and `join_deadline`, that cover the user."""
    group_ids = (
        select(_membership.group_id)
        .where(_membership.user_id == user_id)
        .correlate_except(_membership)
    )
    return and_(
        # Implied by the next condition, but lets PostgreSQL use the index on `group_id`.
        build_any_filter(group_id, group_ids),
        exists(
            group_ids.where(
                _membership.group_id == group_id, _membership.joined_at <= join_deadline
            )
        ),
    )
