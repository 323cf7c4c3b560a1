import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from ranzen.schemas import ApiModel, IdPath, RequestModel
from ranzen.sharing.schemas import Grantee
from ranzen.spaces.models import SpaceRole, SpaceType

MAX_SPACE_NAME_LENGTH = 255


def normalize_space_name(name: str) -> str:
    if normalized_name := " ".join(unicodedata.normalize("NFC", name).split()):
        return normalized_name
    raise ValueError("name is blank")


SpaceName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_SPACE_NAME_LENGTH),
    AfterValidator(normalize_space_name),
]


class Space(ApiModel):
    id: UUID
    name: str
    type: SpaceType
    school_ids: list[UUID]
    root_node_id: UUID
    quota_bytes: int
    used_bytes: int
    max_quota_bytes: int
    """The highest quota that a manager can set. An admin can set more."""
    member_count: int
    """Active people, including those whom a group's membership covers."""
    my_role: SpaceRole
    can_leave: bool
    """False for someone who is a member only through a group."""
    created_by: UUID
    created_at: datetime


class SpaceCreation(RequestModel):
    name: SpaceName
    type: SpaceType


class SpaceUpdate(RequestModel):
    name: SpaceName | None = None
    quota_bytes: int | None = Field(default=None, ge=0)


class SpaceMember(ApiModel):
    space_id: UUID
    user_id: UUID | None
    group_id: UUID | None
    role: SpaceRole
    grantee: Grantee
    uncovered_names: list[str]
    """For managers: members of the group who joined too late to be covered."""


class UserRoleUpdate(RequestModel):
    role: SpaceRole


class GroupRoleUpdate(RequestModel):
    role: Literal[SpaceRole.VIEWER, SpaceRole.EDITOR]


class SpaceUserPath(IdPath):
    user_id: UUID


class SpaceGroupPath(IdPath):
    group_id: UUID
