from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey

MAX_COMMENT_LENGTH = 5000


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint(
            f"char_length(body) BETWEEN 1 AND {MAX_COMMENT_LENGTH}", name="body_length"
        ),
        Index(None, "node_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    node_id: Mapped[UUID] = mapped_column(ForeignKey("nodes.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
