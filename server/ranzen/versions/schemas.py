from datetime import datetime
from uuid import UUID

from pydantic import Field

from ranzen.schemas import ApiModel, IdPath
from ranzen.versions.models import ScanState, VersionSource

MAX_VERSION_NUMBER = 2**31 - 1


class Version(ApiModel):
    id: UUID
    node_id: UUID
    number: int
    size_bytes: int
    sha256: str | None
    author_id: UUID
    author_name: str
    source: VersionSource
    restored_from_number: int | None
    scan_state: ScanState
    is_current: bool
    created_at: datetime


class VersionPath(IdPath):
    number: int = Field(le=MAX_VERSION_NUMBER)
