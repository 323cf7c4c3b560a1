from uuid import UUID

from sqlalchemy import Subquery, case, false, func, select, true, union_all

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role, SchoolMembership, User
from ranzen.admin import schemas
from ranzen.admin.audit import list_scan_events
from ranzen.admin.schemas import StorageCategory
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.permissions import require_school_admin
from ranzen.permissions.memberships import build_has_manager_filter
from ranzen.scanning.models import ScanResult
from ranzen.spaces.models import Space, SpaceSchool, SpaceType
from ranzen.user_directory.deactivation import count_pending_deactivations
from ranzen.user_directory.sync import get_last_sync

FULLEST_DRIVE_COUNT = 5
RECENT_BLOCKED_FILES_QUERY = schemas.ScanEventQuery(result=ScanResult.BLOCKED, limit=3)


def load_overview(context: ServiceContext, actor: Actor, school_id: UUID) -> schemas.SchoolOverview:
    require_school_admin(actor, school_id)
    drives = select_school_drives(school_id)
    blocked_files = list_scan_events(context, actor, school_id, RECENT_BLOCKED_FILES_QUERY)
    last_sync = get_last_sync(context)
    return schemas.SchoolOverview(
        storage=_sum_usage_by_category(context, drives),
        fullest_drives=_list_fullest_drives(context, drives),
        recent_blocked_files=blocked_files.items,
        unmanaged_space_count=_count_unmanaged_spaces(context, school_id),
        last_sync=schemas.DirectorySyncStatus.model_validate(last_sync) if last_sync else None,
        pending_deactivation_count=count_pending_deactivations(context, school_id),
    )


def select_school_drives(school_id: UUID) -> Subquery:
    """Select the drives of a school's people and spaces."""
    drive_columns = (Drive.id, Drive.quota_bytes, Drive.used_bytes)
    user_category = case(
        (SchoolMembership.role == Role.STUDENT, StorageCategory.STUDENTS.value),
        else_=StorageCategory.STAFF.value,
    )
    space_category = case(
        (Space.type == SpaceType.CLASS, StorageCategory.CLASS_SPACES.value),
        (Space.type == SpaceType.STAFF, StorageCategory.STAFF_SPACES.value),
        else_=StorageCategory.CROSS_SCHOOL_SPACES.value,
    )
    user_drives = (
        select(
            *drive_columns,
            User.id.label("owner_id"),
            User.display_name.label("name"),
            false().label("is_space"),
            user_category.label("category"),
        )
        .join_from(Drive, User)
        .join(SchoolMembership)
        .where(SchoolMembership.school_id == school_id)
    )
    space_drives = (
        select(*drive_columns, Space.id, Space.name, true(), space_category)
        .join_from(Drive, Space)
        .join(SpaceSchool)
        .where(SpaceSchool.school_id == school_id)
    )
    return union_all(user_drives, space_drives).subquery()


def _sum_usage_by_category(
    context: ServiceContext, drives: Subquery
) -> list[schemas.CategoryUsage]:
    rows = context.session.execute(
        select(drives.c.category, func.sum(drives.c.used_bytes)).group_by(drives.c.category)
    )
    used_bytes = {category: int(byte_count) for category, byte_count in rows}
    return [
        schemas.CategoryUsage(category=category, used_bytes=used_bytes.get(category, 0))
        for category in StorageCategory
    ]


def _list_fullest_drives(context: ServiceContext, drives: Subquery) -> list[schemas.DriveUsage]:
    used_fraction = drives.c.used_bytes / (drives.c.quota_bytes + 1)
    statement = select(drives).where(drives.c.used_bytes > 0).order_by(used_fraction.desc())
    rows = context.session.execute(statement.limit(FULLEST_DRIVE_COUNT))
    return [schemas.DriveUsage.model_validate(row) for row in rows]


def _count_unmanaged_spaces(context: ServiceContext, school_id: UUID) -> int:
    statement = (
        select(func.count(Space.id))
        .join(SpaceSchool)
        .where(SpaceSchool.school_id == school_id, Space.deleted_at.is_(None))
        .where(~build_has_manager_filter())
    )
    return context.session.scalars(statement).one()
