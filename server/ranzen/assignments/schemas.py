from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from ranzen.assignments.models import SubmissionState
from ranzen.schemas import ApiModel, RequestModel
from ranzen.versions.models import ScanState

Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Instructions = Annotated[str, StringConstraints(strip_whitespace=True, max_length=5000)]
DueTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class AssignmentCreation(RequestModel):
    title: Title
    due_at: DueTime
    instructions: Instructions | None = None
    template_node_id: UUID | None = None


class AssignmentUpdate(RequestModel):
    title: Title | None = None
    due_at: DueTime | None = None
    instructions: Instructions | None = None
    template_node_id: UUID | None = None
    """Null removes the template. Students who have not handed in receive a new one."""
    closed: bool | None = None


class SubmissionStatus(StrEnum):
    OPEN = "open"
    MISSING = "missing"
    SUBMITTED = "submitted"
    LATE = "late"
    RETURNED = "returned"


class AssignmentProgress(ApiModel):
    student_count: int
    submitted_count: int
    """Includes late and returned work."""


class SubmissionSummary(ApiModel):
    submission_id: UUID | None
    """Null until the student opens the assignment."""
    student_id: UUID
    student_name: str
    status: SubmissionStatus
    submitted_at: datetime | None


class Assignment(ApiModel):
    id: UUID
    space_id: UUID
    space_name: str
    title: str
    instructions: str
    due_at: datetime
    template_name: str | None
    created_at: datetime
    closed_at: datetime | None
    progress: AssignmentProgress | None
    """Only for the space's managers."""
    own_submission: SubmissionSummary | None
    """Only for the space's students."""


class SubmittedFile(ApiModel):
    node_id: UUID
    relative_path: str
    mime: str
    size_bytes: int
    version_number: int
    scan_state: ScanState
    is_superseded: bool
    """The file has a newer version than the one that was handed in."""


class Submission(ApiModel):
    id: UUID
    assignment_id: UUID
    student_id: UUID
    student_name: str
    root_node_id: UUID
    state: SubmissionState
    status: SubmissionStatus
    submitted_at: datetime | None
    returned_at: datetime | None
    files: list[SubmittedFile]
    """The receipt of the latest hand-in."""
