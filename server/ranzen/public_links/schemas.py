from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from ranzen.nodes.models import NodeKind
from ranzen.schemas import ApiModel, RequestModel
from ranzen.sharing.models import SharePermission


class PublicPreviewType(StrEnum):
    IMAGE = "image"
    PDF = "pdf"
    TEXT = "text"
    OFFICE = "office"
    AUDIO = "audio"
    VIDEO = "video"


class PublicNode(ApiModel):
    """A node without its owner, tags and location."""

    id: UUID
    name: str
    kind: NodeKind
    mime: str
    size_bytes: int
    updated_at: datetime
    preview_type: PublicPreviewType | None


class OpenedLink(ApiModel):
    node: PublicNode
    permission: SharePermission
    expiry_date: date
    access_token: str
    """The bearer token for the link's other routes. It replaces the password."""


class LinkPassword(RequestModel):
    password: str | None = Field(default=None, max_length=1000)


class LinkPath(ApiModel):
    token: str


class LinkNodePath(LinkPath):
    id: UUID
