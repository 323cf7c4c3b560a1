from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey


class GranteeType(StrEnum):
    USER = "user"
    CLASS = "class"
    SPACE = "space"
    LINK = "link"


class SharePermission(StrEnum):
    VIEW = "view"
    COMMENT = "comment"
    EDIT = "edit"
    DOWNLOAD = "download"


class Share(Base):
    __tablename__ = "shares"
    __table_args__ = (
        CheckConstraint("(grantee_type = 'user') = (grantee_user_id IS NOT NULL)", name="has_user"),
        CheckConstraint(
            "(grantee_type = 'class') = (grantee_group_id IS NOT NULL)", name="has_group"
        ),
        CheckConstraint(
            "(grantee_type = 'space') = (grantee_space_id IS NOT NULL)", name="has_space"
        ),
        CheckConstraint("(grantee_type = 'link') = (token IS NOT NULL)", name="has_token"),
        CheckConstraint(
            "permission = 'view' OR (permission = 'download') = (grantee_type = 'link')",
            name="permission_matches_type",
        ),
        CheckConstraint("token IS NULL OR expires_at IS NOT NULL", name="link_expires"),
        CheckConstraint(
            "(grantee_group_id IS NULL) = (join_deadline IS NULL)", name="group_has_deadline"
        ),
        Index(
            "uq_shares_node_id_grantee_id",
            "node_id",
            text("COALESCE(grantee_user_id, grantee_group_id, grantee_space_id)"),
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    node_id: Mapped[UUID] = mapped_column(ForeignKey("nodes.id", ondelete="CASCADE"), index=True)
    grantee_type: Mapped[GranteeType]
    grantee_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    grantee_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), index=True
    )
    grantee_space_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("spaces.id", ondelete="CASCADE"), index=True
    )
    permission: Mapped[SharePermission]
    # A share with a group covers those who joined it up to this time.
    join_deadline: Mapped[datetime | None]
    token: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreatedAt]

    @property
    def grantee_id(self) -> UUID | None:
        return self.grantee_user_id or self.grantee_group_id or self.grantee_space_id
