from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import CompoundSelect, SQLColumnExpression, select, union_all
from sqlalchemy.orm import aliased

from ranzen.accounts.models import SchoolMembership
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.spaces.models import SpaceSchool

_drive = aliased(Drive)
_membership = aliased(SchoolMembership)
_space_school = aliased(SpaceSchool)


def select_drive_school_ids(drive_id: UUID | SQLColumnExpression[UUID]) -> CompoundSelect[UUID]:
    """Select the schools whose settings apply to a personal drive or a space's drive."""
    return union_all(
        select(_membership.school_id)
        .join(_drive, _drive.owner_id == _membership.user_id)
        .where(_drive.id == drive_id)
        .correlate_except(_membership, _drive),
        select(_space_school.school_id)
        .join(_drive, _drive.space_id == _space_school.space_id)
        .where(_drive.id == drive_id)
        .correlate_except(_space_school, _drive),
    )


def list_drive_school_ids(context: ServiceContext, drive_id: UUID) -> Sequence[UUID]:
    return context.session.scalars(select_drive_school_ids(drive_id)).all()
