from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from ranzen.accounts.models import Language
from ranzen.editing.models import EditorMode
from ranzen.nodes.models import DocumentType
from ranzen.nodes.names import NodeName
from ranzen.schemas import ApiModel, RequestModel


class Access(StrEnum):
    EDIT = "edit"
    VIEW = "view"
    STORAGE_FULL = "storageFull"
    REPLACEMENT_PENDING = "replacementPending"
    REPLACED = "replaced"
    NONE = "none"


class Appearance(RequestModel):
    language: Language | None = None
    """The default is the user's language."""
    theme: Literal["light", "dark"] | None = None
    """The default is the device's theme."""


class EditSessionOptions(Appearance):
    mode: Literal[EditorMode.LIVE, EditorMode.PREVIEW] = EditorMode.LIVE


class EditSession(ApiModel):
    url: str
    """Valid for one request, which must carry the same Authorization header."""
    expires_at: datetime


class ItemId(RequestModel):
    """The id of an item in a Yjs document."""

    client: int
    clock: int


class UnsentUpdate(RequestModel):
    generation_id: UUID
    update: str
    """One Yjs update in base64."""
    text_ids: list[ItemId] = Field(default_factory=list)
    """The texts that the update types into."""


class DeliveredUpdate(ApiModel):
    deleted_text_ids: list[ItemId]
    """Those of `textIds` that someone has deleted, together with what was typed into them."""
    discarded_texts: list[str] = Field(default_factory=list)
    """The texts that the update deleted without its author having received all of them."""


class ImageTarget(RequestModel):
    generation_id: UUID
    name: NodeName


class InsertedImage(ApiModel):
    resource_id: str
    width: int
    height: int


class EditorTokenQuery(RequestModel):
    token: str


class PastedImageQuery(EditorTokenQuery):
    name: NodeName


class ResourcePath(RequestModel):
    resource_id: str


class SocketCredentials(RequestModel):
    token: str
    schema_version: int


class Participant(ApiModel):
    id: UUID
    name: str


class DocumentStatus(ApiModel):
    access: Access
    sequence: int = 0
    has_export_failed: bool = False


class PageConfig(ApiModel):
    """Read by `editor/src/session`."""

    mode: EditorMode
    document_type: DocumentType
    file_name: str
    generation_id: UUID
    token: str
    access: Access = Access.VIEW
    can_comment: bool = False
    user: Participant | None = None
