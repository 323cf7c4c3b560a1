from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey


class NotificationKind(StrEnum):
    SHARE_RECEIVED = "shareReceived"
    SPACE_JOINED = "spaceJoined"
    COMMENT_ADDED = "commentAdded"
    ASSIGNMENT_CREATED = "assignmentCreated"
    SUBMISSION_RETURNED = "submissionReturned"


class Notification(Base):
    """Holds ids and no names, so it shows nothing once the recipient has lost access."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("num_nonnulls(node_id, space_id) = 1", name="node_or_space"),
        Index(None, "recipient_id", "created_at"),
        Index(None, "created_at", postgresql_where=text("is_mail_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[NotificationKind]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    node_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("nodes.id", ondelete="CASCADE"), index=True
    )
    space_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("spaces.id", ondelete="CASCADE"), index=True
    )
    assignment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assignments.id", ondelete="CASCADE"), index=True
    )
    is_mail_pending: Mapped[bool]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
