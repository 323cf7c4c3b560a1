from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey


class AuditEvent(Base):
    """An administrative action in one school. Blocked files are `ScanEvent` rows."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "school_id", "at"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))
    # None for an operator's command or a job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    details: Mapped[dict[str, Any]]
    at: Mapped[CreatedAt]
