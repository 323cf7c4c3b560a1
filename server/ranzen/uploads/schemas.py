from uuid import UUID

from pydantic import Field

from ranzen.nodes.names import NodeName, OnConflict
from ranzen.schemas import ApiModel, IdPath, OptionalId, RequestModel


class UploadPlacement(RequestModel):
    name: NodeName
    parent_id: OptionalId = None
    """The default is the user's root."""
    base_version_id: OptionalId = None
    """The version that a replacement is based on. If a newer one exists, both files are kept."""
    on_conflict: OnConflict = OnConflict.REPLACE


class UploadTarget(UploadPlacement):
    id: OptionalId = None
    """The id for a new file, or that of a file to replace even if it was renamed or moved."""


class UploadSessionCreation(UploadPlacement):
    id: UUID
    """Chosen by the client. Repeating the call returns the existing session."""
    node_id: OptionalId = None
    """Like `id` of POST /uploads."""
    size_bytes: int = Field(ge=1)

    def to_target(self) -> UploadTarget:
        return UploadTarget.model_validate({**dict(self), "id": self.node_id})


class UploadSession(ApiModel):
    id: UUID
    part_size_bytes: int
    """The exact size of every part but the last."""
    received_part_numbers: list[int]
    """Part numbers start at 1."""


class PartPath(IdPath):
    number: int
