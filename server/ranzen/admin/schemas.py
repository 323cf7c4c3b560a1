import re
import unicodedata
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from ranzen.accounts.models import Role
from ranzen.accounts.school_time import get_day_ending_at
from ranzen.nodes.models import NodeKind
from ranzen.pagination import PageQuery
from ranzen.scanning.models import ScanResult
from ranzen.schemas import ApiModel, RequestModel
from ranzen.sharing.models import SharePermission
from ranzen.spaces.models import SpaceType
from ranzen.user_directory.models import SyncResult
from ranzen.versions.models import ScanReason

MAX_QUOTA_BYTES = 100_000_000_000_000
MAX_LINK_DAYS = 3650
MAX_BLOCKED_EXTENSION_COUNT = 500
MAX_BULK_USER_COUNT = 10_000
EXTENSION_PATTERN = re.compile(r"[\w+~-]{1,30}(\.[\w+~-]{1,30})?")


def normalize_extension(entry: str) -> str:
    """Return `exe` for `EXE`, `.exe` and `*.exe`."""
    extension = unicodedata.normalize("NFKC", entry).strip().lstrip("*.").lower()
    if not EXTENSION_PATTERN.fullmatch(extension):
        raise ValueError(f"entry={entry!r} is not a file extension")
    return extension


QuotaBytes = Annotated[int, Field(ge=0, le=MAX_QUOTA_BYTES)]
LinkDays = Annotated[int, Field(ge=1, le=MAX_LINK_DAYS)]
SearchText = Annotated[str, Field(max_length=255)]
BlockedExtensions = Annotated[
    list[Annotated[str, AfterValidator(normalize_extension)]],
    Field(max_length=MAX_BLOCKED_EXTENSION_COUNT),
    AfterValidator(lambda extensions: sorted(set(extensions))),
]


class School(ApiModel):
    id: UUID
    name: str
    state_code: str
    allow_public_links: bool
    allow_student_public_links: bool
    default_link_days: int
    max_link_days: int
    blocked_extensions: list[str]
    """Lower case, without a leading dot."""
    default_user_quota_bytes: int
    default_teacher_quota_bytes: int
    default_space_quota_bytes: int


class SchoolUpdate(RequestModel):
    allow_public_links: bool | None = None
    allow_student_public_links: bool | None = None
    default_link_days: LinkDays | None = None
    max_link_days: LinkDays | None = None
    """Sent alone, it also lowers a `defaultLinkDays` that would exceed it."""
    blocked_extensions: BlockedExtensions | None = None
    default_user_quota_bytes: QuotaBytes | None = None
    default_teacher_quota_bytes: QuotaBytes | None = None
    default_space_quota_bytes: QuotaBytes | None = None


class QuotaUpdate(RequestModel):
    quota_bytes: QuotaBytes


class BulkQuotaUpdate(QuotaUpdate):
    user_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_USER_COUNT)


class ManagerAssignment(RequestModel):
    user_id: UUID


class NameQuery(PageQuery):
    q: SearchText = ""


class UserState(StrEnum):
    ACTIVE = "active"
    # The directory no longer lists the user, and the deactivation awaits confirmation.
    PENDING = "pending"
    INACTIVE = "inactive"


class SchoolUserQuery(NameQuery):
    role: Role | None = None
    group_id: UUID | None = None
    state: UserState | None = None


class SchoolUser(ApiModel):
    id: UUID
    display_name: str
    role: Role
    class_names: list[str]
    state: UserState
    quota_bytes: int
    used_bytes: int


class SchoolGroup(ApiModel):
    id: UUID
    name: str


class SchoolSpace(ApiModel):
    id: UUID
    name: str
    type: SpaceType
    manager_names: list[str]
    """Empty if no manager is active, in which case an admin assigns one."""
    quota_bytes: int
    used_bytes: int
    deleted_at: datetime | None


class SchoolLink(ApiModel):
    id: UUID
    node_name: str
    node_kind: NodeKind
    creator_name: str
    permission: SharePermission
    has_password: bool
    expires_at: datetime
    created_at: datetime

    @computed_field
    def expiry_date(self) -> date:
        return get_day_ending_at(self.expires_at)


class ScanEventQuery(NameQuery):
    result: ScanResult | None = None
    reason: ScanReason | None = None


class ScanEvent(ApiModel):
    id: UUID
    version_id: UUID | None
    file_name: str
    uploader_id: UUID
    uploader_name: str
    result: ScanResult
    reason: ScanReason
    signature: str | None
    at: datetime


class AuditAction(StrEnum):
    SETTINGS_CHANGED = "settings_changed"
    USER_QUOTA_CHANGED = "user_quota_changed"
    USER_SIGNED_OUT = "user_signed_out"
    USER_STORAGE_DELETED = "user_storage_deleted"
    SPACE_QUOTA_CHANGED = "space_quota_changed"
    SPACE_MANAGER_ASSIGNED = "space_manager_assigned"
    SPACE_RESTORED = "space_restored"
    LINK_REVOKED = "link_revoked"
    DIRECTORY_SYNC_CONFIRMED = "directory_sync_confirmed"
    ADMIN_APPOINTED = "admin_appointed"


class AuditEventQuery(NameQuery):
    action: AuditAction | None = None


class AuditDetails(ApiModel):
    name: str | None = None
    """The person, space or file that the action concerns."""
    manager_name: str | None = None
    size_bytes: int | None = None
    user_count: int | None = None
    settings: dict[str, Any] | None = None
    """The new values of the changed settings."""


class AuditEvent(ApiModel):
    id: UUID
    action: AuditAction
    actor_name: str | None
    """Null for the operator."""
    details: AuditDetails
    at: datetime


class StorageCategory(StrEnum):
    STUDENTS = "students"
    STAFF = "staff"
    CLASS_SPACES = "classSpaces"
    STAFF_SPACES = "staffSpaces"
    CROSS_SCHOOL_SPACES = "crossSchoolSpaces"


class CategoryUsage(ApiModel):
    category: StorageCategory
    used_bytes: int


class DriveUsage(ApiModel):
    owner_id: UUID
    """The id of the user or the space."""
    is_space: bool
    name: str
    quota_bytes: int
    used_bytes: int


class DirectorySyncStatus(ApiModel):
    result: SyncResult
    finished_at: datetime


class SchoolOverview(ApiModel):
    storage: list[CategoryUsage]
    fullest_drives: list[DriveUsage]
    recent_blocked_files: list[ScanEvent]
    unmanaged_space_count: int
    last_sync: DirectorySyncStatus | None
    pending_deactivation_count: int
