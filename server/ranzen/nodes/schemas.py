from datetime import datetime
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ranzen.nodes.models import DocumentType, NodeKind
from ranzen.nodes.names import NodeName, OnConflict, Tags
from ranzen.pagination import MAX_PAGE_SIZE, PageQuery
from ranzen.permissions import Capabilities
from ranzen.schemas import ApiModel, OptionalId, RequestModel
from ranzen.versions.models import ScanReason, ScanState

RenameOrFail = Literal[OnConflict.RENAME, OnConflict.FAIL]


class Node(ApiModel):
    id: UUID
    parent_id: UUID | None
    """Null for a root, and if the user may not see the parent."""
    is_root: bool
    drive_id: UUID
    space_id: UUID | None
    owner_id: UUID
    owner_name: str
    kind: NodeKind
    document_type: DocumentType | None
    name: str
    """The root of a space has the space's name."""
    mime: str
    size_bytes: int
    tags: list[str]
    child_count: int
    scan_state: ScanState
    """The state of the user's own upload if that is newer than the current version, else clean."""
    scan_reason: ScanReason | None
    current_version_id: UUID | None
    """The version that a download returns. Null until a first version is clean."""
    latest_version_id: UUID | None
    """The user's own unscanned upload, else the current version. Use it as baseVersionId."""
    is_encrypted: bool
    has_thumbnail: bool
    is_shared: bool
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
    capabilities: Capabilities


class Breadcrumb(ApiModel):
    id: UUID
    name: str
    is_root: bool


class NodeDetail(Node):
    breadcrumbs: list[Breadcrumb]
    """The ancestors that the user may see, topmost first."""
    comment_count: int
    """0 for a user who may not read comments."""


class NodeSort(StrEnum):
    NAME = "name"
    UPDATED_AT = "updatedAt"
    SIZE = "size"


class SortOrder(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


class NodeListQuery(PageQuery):
    parent_id: OptionalId = None
    """The default is the user's root."""
    sort: NodeSort = NodeSort.NAME
    order: SortOrder = SortOrder.ASCENDING


class NodeCreation(RequestModel):
    id: UUID | None = None
    parent_id: UUID | None = None
    kind: Literal[NodeKind.FOLDER, NodeKind.OFFICE_DOC]
    name: NodeName
    document_type: DocumentType | None = None
    on_conflict: RenameOrFail = OnConflict.RENAME

    @model_validator(mode="after")
    def validate_document_type(self) -> Self:
        if (self.kind is NodeKind.OFFICE_DOC) != (self.document_type is not None):
            raise ValueError("documentType is required for kind=officeDoc, and only for it")
        return self


class NodeUpdate(RequestModel):
    name: NodeName | None = None
    expected_name: NodeName | None = None
    """The name that the rename is based on. If it has changed, the result is a conflict copy."""
    parent_id: UUID | None = None
    """Null moves the node to the user's root."""
    tags: Tags | None = None
    deleted: bool | None = None
    on_conflict: RenameOrFail = OnConflict.RENAME


class NodeCopy(RequestModel):
    parent_id: UUID | None = None
    on_conflict: RenameOrFail = OnConflict.RENAME


class AccessCheck(RequestModel):
    node_ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)


class AccessCheckResult(ApiModel):
    readable_node_ids: list[UUID]
