from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, UuidPrimaryKey


class SyncResult(StrEnum):
    SUCCEEDED = "succeeded"
    EMPTY = "empty"
    FAILED = "failed"


class DirectorySync(Base):
    """One finished run of the sync."""

    __tablename__ = "directory_syncs"

    id: Mapped[UuidPrimaryKey]
    result: Mapped[SyncResult]
    listed_count: Mapped[int]
    deactivated_count: Mapped[int]
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime] = mapped_column(index=True)
