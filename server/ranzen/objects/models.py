from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, UuidPrimaryKey


class ObjectDeletion(Base):
    """Written in the transaction that drops a reference to an object."""

    __tablename__ = "object_deletions"

    id: Mapped[UuidPrimaryKey]
    object_key: Mapped[str] = mapped_column(index=True)
    multipart_upload_id: Mapped[str | None]
    due_at: Mapped[datetime] = mapped_column(index=True)
