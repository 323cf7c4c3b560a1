from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, UuidPrimaryKey


class Drive(Base):
    """One file tree with a quota. Its row lock serializes all writes to the tree."""

    __tablename__ = "drives"
    __table_args__ = (
        CheckConstraint("(owner_id IS NULL) <> (space_id IS NULL)", name="has_owner_or_space"),
        CheckConstraint("quota_bytes >= 0 AND used_bytes >= 0", name="sizes_not_negative"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    space_id: Mapped[UUID | None] = mapped_column(ForeignKey("spaces.id"), unique=True)
    root_node_id: Mapped[UUID] = mapped_column(
        ForeignKey("nodes.id", use_alter=True, deferrable=True, initially="DEFERRED"), unique=True
    )
    quota_bytes: Mapped[ByteCount]
    # The size of all stored versions, trash included. Running uploads are reservations instead.
    used_bytes: Mapped[ByteCount] = mapped_column(default=0)


class QuotaReservation(Base):
    """Quota held for a running upload, and where its bytes go."""

    __tablename__ = "quota_reservations"

    id: Mapped[UuidPrimaryKey]
    drive_id: Mapped[UUID] = mapped_column(ForeignKey("drives.id"), index=True)
    size_bytes: Mapped[ByteCount]
    object_key: Mapped[str] = mapped_column(index=True)
    multipart_upload_id: Mapped[str | None]
    # Extended while the upload makes progress.
    expires_at: Mapped[datetime] = mapped_column(index=True)
