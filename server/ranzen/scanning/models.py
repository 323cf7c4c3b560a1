from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey
from ranzen.versions.models import ScanReason


class ScanResult(StrEnum):
    CLEAN = "clean"
    BLOCKED = "blocked"
    ERROR = "error"


class ScanEvent(Base):
    """An entry of the admins' audit of blocked files. It outlives the file.

    A clean result is recorded only after an error, so admins learn no other file names.
    """

    __tablename__ = "scan_events"
    __table_args__ = (Index(None, "school_ids", postgresql_using="gin"),)

    id: Mapped[UuidPrimaryKey]
    # None for a refusal by the firewall, which stores no version.
    version_id: Mapped[UUID | None]
    # The schools whose admins see the entry.
    school_ids: Mapped[list[UUID]]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    file_name: Mapped[str]
    result: Mapped[ScanResult]
    reason: Mapped[ScanReason]
    # The scanner's name for what it found.
    signature: Mapped[str | None]
    at: Mapped[CreatedAt] = mapped_column(index=True)
