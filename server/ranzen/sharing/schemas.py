from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from ranzen.accounts.models import GroupKind, Role
from ranzen.pagination import PageQuery
from ranzen.schemas import ApiModel, RequestModel
from ranzen.sharing.models import GranteeType, SharePermission

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

NewPassword = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH
    ),
]


class Grantee(ApiModel):
    """A user, group or space, as a picker and a list of shares or members show it."""

    id: UUID
    type: GranteeType
    name: str
    active: bool = True
    role: Role | None = None
    class_name: str | None = None
    """The class of a student of the caller's schools."""
    school_name: str | None = None
    """Set unless the grantee is of the caller's only school."""
    group_kind: GroupKind | None = None
    member_count: int | None = None


class GranteeQuery(PageQuery):
    q: str = Field(default="", max_length=100)
    include_spaces: bool = False


class Share(ApiModel):
    id: UUID
    node_id: UUID
    grantee_type: GranteeType
    grantee_id: UUID | None
    grantee: Grantee | None
    permission: SharePermission
    token: str | None
    url: str | None
    has_password: bool
    expires_at: datetime | None
    expiry_date: date | None
    """The last day on which the share works, in Europe/Berlin."""
    is_active: bool
    """False while the creator may not share the node, or a school forbids the link."""
    uncovered_names: list[str]
    """Members of the group who joined too late to be covered. Renewing covers them."""
    created_by: UUID
    created_at: datetime


class ShareCreation(RequestModel):
    grantee_type: GranteeType
    grantee_id: UUID | None = None
    permission: SharePermission
    password: NewPassword | None = None
    expiry_date: date | None = None
    """For a link, the default is the school's `defaultLinkDays` from today."""

    @model_validator(mode="after")
    def validate_grantee(self) -> Self:
        if (self.grantee_id is None) != (self.grantee_type is GranteeType.LINK):
            raise ValueError("granteeId is required for a user, class or space, and not for a link")
        return self


class ShareUpdate(RequestModel):
    """An omitted field stays as it is. Null removes the password or the expiry date."""

    permission: SharePermission | None = None
    password: NewPassword | None = None
    expiry_date: date | None = None


class SharePath(RequestModel):
    id: UUID


class LinkAvailability(StrEnum):
    ALLOWED = "allowed"
    DISABLED = "disabled"
    DISABLED_FOR_STUDENTS = "disabledForStudents"


class LinkPolicy(ApiModel):
    """What the caller may choose for a public link to one node."""

    availability: LinkAvailability
    max_link_days: int
    min_expiry_date: date
    default_expiry_date: date
    max_expiry_date: date
