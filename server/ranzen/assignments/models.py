from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ranzen.database import Base, CreatedAt, UuidPrimaryKey


class SubmissionState(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    RETURNED = "returned"


class Assignment(Base):
    __tablename__ = "assignments"

    id: Mapped[UuidPrimaryKey]
    space_id: Mapped[UUID] = mapped_column(ForeignKey("spaces.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    instructions: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime]
    # Pinned when it is chosen, so later edits of the teacher's file reach no student.
    template_version_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("versions.id", ondelete="SET NULL"), index=True
    )
    template_name: Mapped[str] = mapped_column(default="")
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]
    closed_at: Mapped[datetime | None]


class Submission(Base):
    """One student's work: a root folder in the space's drive, outside the space's tree."""

    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("assignment_id", "student_id"),
        CheckConstraint("(state = 'draft') = (submitted_at IS NULL)", name="state_matches_time"),
        CheckConstraint("state <> 'submitted' OR is_read_only", name="submitted_is_read_only"),
    )

    id: Mapped[UuidPrimaryKey]
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    root_node_id: Mapped[UUID] = mapped_column(
        ForeignKey("nodes.id", ondelete="CASCADE"), unique=True
    )
    state: Mapped[SubmissionState] = mapped_column(default=SubmissionState.DRAFT)
    # True while the work is handed in or the assignment is closed. `permissions` reads it.
    is_read_only: Mapped[bool] = mapped_column(default=False)
    submitted_at: Mapped[datetime | None]
    returned_at: Mapped[datetime | None]


class SubmissionFile(Base):
    """A file as it was at the latest hand-in."""

    __tablename__ = "submission_files"

    submission_id: Mapped[UUID] = mapped_column(
        ForeignKey("submissions.id", ondelete="CASCADE"), index=True
    )
    node_id: Mapped[UUID] = mapped_column(
        ForeignKey("nodes.id", ondelete="CASCADE"), primary_key=True
    )
    version_id: Mapped[UUID] = mapped_column(
        ForeignKey("versions.id", ondelete="CASCADE"), index=True
    )
    # Folder names and the file name below the submission's root, joined with "/".
    relative_path: Mapped[str]
