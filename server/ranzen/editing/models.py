from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, CreatedAt, UuidPrimaryKey
from ranzen.nodes.models import DocumentType


class ImportState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class EditorMode(StrEnum):
    LIVE = "live"
    # Read-only renderings without a socket: in File detail, and on a public link.
    PREVIEW = "preview"
    PUBLIC = "public"


class Generation(Base):
    """One Yjs history, imported from one version. Its state is the snapshot plus later updates."""

    __tablename__ = "generations"
    __table_args__ = (
        Index(
            "uq_generations_open",
            "node_id",
            "is_public",
            unique=True,
            postgresql_where=text("NOT is_closed"),
        ),
        Index(None, "save_due_at", postgresql_where=text("save_due_at IS NOT NULL")),
        CheckConstraint(
            "(save_due_at IS NULL) = (saved_sequence = last_sequence)",
            name="unsaved_updates_have_due_time",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    node_id: Mapped[UUID] = mapped_column(ForeignKey("nodes.id"), index=True)
    base_version_id: Mapped[UUID] = mapped_column(ForeignKey("versions.id"), index=True)
    # The base version or the newest save. A clean version above it closes the generation.
    head_version_number: Mapped[int]
    head_sha256: Mapped[str | None]
    document_type: Mapped[DocumentType]
    schema_version: Mapped[int]
    # Imported without hidden content, for public links. It never receives updates.
    is_public: Mapped[bool]
    is_closed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    import_state: Mapped[ImportState] = mapped_column(default=ImportState.PENDING)
    # Unless the import has succeeded by this time, the next request for it starts another.
    import_due_at: Mapped[CreatedAt]
    failure_reason: Mapped[str | None]

    # A gzipped Yjs update that contains all updates up to `snapshot_sequence`.
    snapshot: Mapped[bytes] = mapped_column(default=b"", deferred=True)
    snapshot_sequence: Mapped[int] = mapped_column(default=0)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    saved_sequence: Mapped[int] = mapped_column(default=0)
    save_due_at: Mapped[datetime | None]
    has_export_failed: Mapped[bool] = mapped_column(default=False)
    # The "(conflict)" copy that receives the saves of a closed generation.
    conflict_node_id: Mapped[UUID | None]


class DocumentUpdate(Base):
    __tablename__ = "document_updates"

    generation_id: Mapped[UUID] = mapped_column(
        ForeignKey("generations.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]


class DocumentResource(Base):
    """An image or other part that the Yjs document refers to: a byte range of an object."""

    __tablename__ = "document_resources"

    generation_id: Mapped[UUID] = mapped_column(
        ForeignKey("generations.id", ondelete="CASCADE"), primary_key=True
    )
    # Hex SHA-256 digest of the content.
    id: Mapped[str] = mapped_column(primary_key=True)
    mime: Mapped[str]
    object_key: Mapped[str]
    offset: Mapped[ByteCount]
    size_bytes: Mapped[ByteCount]


class EditSession(Base):
    """One load of an editor page by one user."""

    __tablename__ = "edit_sessions"

    id: Mapped[UuidPrimaryKey]
    generation_id: Mapped[UUID] = mapped_column(
        ForeignKey("generations.id", ondelete="CASCADE"), index=True
    )
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    mode: Mapped[EditorMode]
    # Decided at the start, so that a drive that fills up interrupts nobody.
    is_drive_full: Mapped[bool]
    created_at: Mapped[CreatedAt]
    is_page_loaded: Mapped[bool] = mapped_column(default=False)

    # The current socket renews these with each status. A dead worker's sockets simply expire.
    socket_id: Mapped[str | None]
    connected_until: Mapped[CreatedAt]
    can_edit: Mapped[bool] = mapped_column(default=False)
