from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey
from ranzen.nodes.models import NATURAL_COLLATION


class SpaceType(StrEnum):
    CLASS = "class"
    STAFF = "staff"
    CROSS_SCHOOL = "crossSchool"


class SpaceRole(StrEnum):
    """A member's role in a space, in ascending order of rights."""

    VIEWER = "viewer"
    EDITOR = "editor"
    MANAGER = "manager"


def get_highest_space_role(roles: Iterable[SpaceRole]) -> SpaceRole:
    return max(roles, key=list(SpaceRole).index)


class Space(Base):
    __tablename__ = "spaces"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(Text(collation=NATURAL_COLLATION))
    type: Mapped[SpaceType]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]


class SpaceSchool(Base):
    """A school whose settings apply to the space, and whose admins see it."""

    __tablename__ = "space_schools"

    space_id: Mapped[UUID] = mapped_column(
        ForeignKey("spaces.id", ondelete="CASCADE"), primary_key=True
    )
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), primary_key=True, index=True)


class SpaceMember(Base):
    """The role of one user or one group."""

    __tablename__ = "space_members"
    __table_args__ = (
        UniqueConstraint("user_id", "space_id"),
        UniqueConstraint("group_id", "space_id"),
        CheckConstraint("num_nonnulls(user_id, group_id) = 1", name="user_or_group"),
        CheckConstraint("(group_id IS NULL) = (join_deadline IS NULL)", name="group_has_deadline"),
        CheckConstraint("group_id IS NULL OR role <> 'manager'", name="manager_is_user"),
    )

    id: Mapped[UuidPrimaryKey]
    space_id: Mapped[UUID] = mapped_column(ForeignKey("spaces.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    role: Mapped[SpaceRole]
    # The role covers those who joined the group up to this time.
    join_deadline: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
