from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, ByteCount, CreatedAt, UuidPrimaryKey
from ranzen.nodes.models import NATURAL_COLLATION

GIGABYTE = 1_000_000_000
DEFAULT_BLOCKED_EXTENSIONS = (
    *("apk", "bat", "cmd", "com", "cpl", "dll", "dmg", "exe", "hta"),
    *("jar", "lnk", "msi", "pif", "ps1", "reg", "scr", "vbs"),
)


class Role(StrEnum):
    """A person's role at one school, in ascending order of rights."""

    STUDENT = "student"
    TEACHER = "teacher"
    ADMIN = "admin"


def get_highest_role(roles: Iterable[Role]) -> Role:
    return max(roles, key=list(Role).index)


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


class GroupKind(StrEnum):
    CLASS = "class"
    COURSE = "course"
    OTHER = "other"


class School(Base):
    __tablename__ = "schools"
    __table_args__ = (
        CheckConstraint("default_link_days BETWEEN 1 AND max_link_days", name="link_days_in_range"),
    )

    id: Mapped[UuidPrimaryKey]
    directory_id: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # The state's official identifier of the school, such as NI_12345.
    state_code: Mapped[str]
    allow_public_links: Mapped[bool] = mapped_column(default=True)
    allow_student_public_links: Mapped[bool] = mapped_column(default=False)
    default_link_days: Mapped[int] = mapped_column(default=7)
    max_link_days: Mapped[int] = mapped_column(default=30)
    # Lower case, without a leading dot.
    blocked_extensions: Mapped[list[str]] = mapped_column(
        default=lambda: list(DEFAULT_BLOCKED_EXTENSIONS)
    )
    default_user_quota_bytes: Mapped[ByteCount] = mapped_column(default=2 * GIGABYTE)
    default_teacher_quota_bytes: Mapped[ByteCount] = mapped_column(default=10 * GIGABYTE)
    default_space_quota_bytes: Mapped[ByteCount] = mapped_column(default=10 * GIGABYTE)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    directory_id: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(Text(collation=NATURAL_COLLATION))
    # The folded name. Letters such as the "ı" of "Yılmaz" have no decomposition to fold by.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "build_search_text(ARRAY[display_name, translate(display_name, 'ıłŁøØđĐ', 'illoodd')])",
            persisted=True,
        )
    )
    email: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.GERMAN)
    mail_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    active: Mapped[bool] = mapped_column(default=True)
    # True while a sync that no longer lists the user waits for an admin's confirmation.
    is_deactivation_pending: Mapped[bool] = mapped_column(default=False)
    # When a sync or a sign-in last found the user active in the directory.
    last_listed_at: Mapped[CreatedAt]
    created_at: Mapped[CreatedAt]


class SchoolMembership(Base):
    """An inactive user keeps the last memberships, so that an admin can delete the storage."""

    __tablename__ = "school_memberships"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"), primary_key=True, index=True)
    role: Mapped[Role]
    # Set by the operator. The role stays admin while the directory lists the user as staff.
    is_appointed_admin: Mapped[bool] = mapped_column(default=False)


class Group(Base):
    """A class or course."""

    __tablename__ = "groups"
    __table_args__ = (UniqueConstraint("school_id", "directory_id"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("schools.id"))
    directory_id: Mapped[str]
    name: Mapped[str] = mapped_column(Text(collation=NATURAL_COLLATION))
    kind: Mapped[GroupKind]


class GroupMembership(Base):
    __tablename__ = "group_memberships"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # When the directory first listed the user in the group.
    joined_at: Mapped[datetime]
