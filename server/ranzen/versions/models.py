from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, CreatedAt, UuidPrimaryKey


class ScanState(StrEnum):
    PENDING = "pending"
    CLEAN = "clean"
    BLOCKED = "blocked"
    ERROR = "error"


class ScanReason(StrEnum):
    NO_THREAT = "no_threat"
    VIRUS = "virus"
    ENCRYPTED_ARCHIVE = "encrypted_archive"
    # The scanner skipped the file in whole or in part.
    SCAN_INCOMPLETE = "scan_incomplete"
    SCANNER_UNAVAILABLE = "scanner_unavailable"
    EXTENSION_BLOCKED = "extension_blocked"


class VersionSource(StrEnum):
    UPLOAD = "upload"
    NEW_DOCUMENT = "newDocument"
    EDITOR = "editor"
    RESTORE = "restore"
    COPY = "copy"


class Version(Base):
    """Immutable content of a file. Restored and copied versions share their source's object."""

    __tablename__ = "versions"
    __table_args__ = (
        UniqueConstraint("node_id", "number"),
        CheckConstraint("number >= 1 AND size_bytes >= 0", name="number_and_size_are_valid"),
        Index("ix_versions_not_clean", "author_id", postgresql_where=text("scan_state <> 'clean'")),
        Index(None, "scan_due_at", postgresql_where=text("scan_due_at IS NOT NULL")),
        Index(
            "ix_versions_thumbnail_due",
            "created_at",
            postgresql_where=text("has_thumbnail IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    node_id: Mapped[UUID] = mapped_column(ForeignKey("nodes.id", ondelete="CASCADE"))
    number: Mapped[int]
    # A blocked version's object is deleted, and its size is not charged.
    object_key: Mapped[str] = mapped_column(index=True)
    size_bytes: Mapped[ByteCount]
    # Hex digest of the scanned bytes. Set on every clean version.
    sha256: Mapped[str | None]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    source: Mapped[VersionSource] = mapped_column(default=VersionSource.UPLOAD)
    restored_from_number: Mapped[int | None]
    created_at: Mapped[CreatedAt]

    scan_state: Mapped[ScanState] = mapped_column(default=ScanState.PENDING)
    scan_reason: Mapped[ScanReason | None]
    scan_failure_count: Mapped[int] = mapped_column(default=0)
    # If there is no verdict by this time, the scan is enqueued again.
    scan_due_at: Mapped[datetime | None]
    # A password-protected PDF or office file: no preview, content search or editing.
    is_encrypted: Mapped[bool] = mapped_column(default=False)
    # None while the thumbnail job is outstanding.
    has_thumbnail: Mapped[bool | None] = mapped_column(default=False)

    @property
    def is_clean(self) -> bool:
        return self.scan_state is ScanState.CLEAN


IS_STORED_VERSION = Version.scan_state != ScanState.BLOCKED
# With a bound parameter instead of the literal, a prepared statement would miss the partial index.
IS_NOT_CLEAN_VERSION = Version.scan_state != literal_column("'clean'")


class VersionPin(Base):
    """Protects a version from pruning. Deleting the file permanently removes the pin too."""

    __tablename__ = "version_pins"

    version_id: Mapped[UUID] = mapped_column(
        ForeignKey("versions.id", ondelete="CASCADE"), primary_key=True
    )
    # The generation or submission that is based on the version.
    holder_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
