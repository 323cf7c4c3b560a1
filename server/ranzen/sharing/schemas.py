from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from ranzen.accounts.models import GroupKind, Role
from ranzen.nodes.schemas import Node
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
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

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
    revoked_at: datetime | None = None
    is_active: bool
    """False while the creator may not share the node, or a school forbids the link."""
    uncovered_names: list[str]
    """Members of the group who joined too late to be covered. Renewing covers them."""
    created_by: UUID
    created_at: datetime


class ShareUpdate(RequestModel):
    permission: SharePermission | None = None
    password: NewPassword | None = None
    """Only for a link. Null removes the password."""
    expiry_date: date | None = None
    """Null means no expiry, or for a link the school's `defaultLinkDays` from today."""


class ShareCreation(ShareUpdate):
    grantee_type: GranteeType
    grantee_id: UUID | None = None
    permission: SharePermission

    @model_validator(mode="after")
    def validate_grantee(self) -> Self:
        if (self.grantee_id is None) != (self.grantee_type is GranteeType.LINK):
            raise ValueError("granteeId is required for a user, class or space, and not for a link")
        return self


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


class ShareDirection(StrEnum):
    RECEIVED = "received"
    GIVEN = "given"


class SharedNodeQuery(PageQuery):
    direction: ShareDirection = ShareDirection.RECEIVED


class SharedNode(ApiModel):
    node: Node
    shared_at: datetime
    shared_by_name: str
    grantees: list[Grantee]
    """Those of the shares that the caller gave, or through which the caller receives the node."""
    has_link: bool
    needs_renewal: bool
    """A share that the caller gave does not cover its whole group."""
