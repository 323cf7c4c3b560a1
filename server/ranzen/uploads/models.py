from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, CreatedAt


class UploadSession(Base):
    """A resumable upload. The object store knows which of its parts have arrived."""

    __tablename__ = "upload_sessions"
    __table_args__ = (
        CheckConstraint("reservation_id IS NULL OR node_id IS NULL", name="open_or_completed"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A serialized UploadTarget.
    target: Mapped[dict[str, Any]]
    size_bytes: Mapped[ByteCount]
    # Set while the session is open. Releasing the reservation deletes the session.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quota_reservations.id", ondelete="CASCADE"), unique=True
    )
    # Set on completion, so that a repeated completion returns the same file.
    node_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
