"""Who has to hand in an assignment, and where each of them stands."""

from uuid import UUID

from sqlalchemy import Select, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role, SchoolMembership, User
from ranzen.assignments.models import Assignment, Submission, SubmissionState
from ranzen.assignments.schemas import SubmissionStatus, SubmissionSummary
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.nodes.models import NATURAL_COLLATION
from ranzen.permissions.memberships import select_space_users
from ranzen.spaces.models import SpaceMember, SpaceRole


def is_student(actor: Actor) -> bool:
    return Role.STUDENT in actor.roles.values()


def select_manager_ids(space_id: UUID) -> Select[UUID]:
    return (
        select(User.id)
        .join(SpaceMember, SpaceMember.user_id == User.id)
        .where(SpaceMember.space_id == space_id, SpaceMember.role == SpaceRole.MANAGER)
    )


def list_student_ids(context: ServiceContext, space_id: UUID) -> set[UUID]:
    """Return the space's active members who are students and do not manage it."""
    members = select_space_users(space_id).subquery()
    statement = select(SchoolMembership.user_id).where(
        SchoolMembership.role == Role.STUDENT,
        SchoolMembership.user_id.in_(select(members.c.user_id)),
        SchoolMembership.user_id.not_in(select_manager_ids(space_id)),
    )
    return set(context.session.scalars(statement))


def list_roster(context: ServiceContext, assignment: Assignment) -> list[SubmissionSummary]:
    """List the students by name, including former members who have handed in."""
    student_ids = list_student_ids(context, assignment.space_id)
    submissions = context.session.scalars(
        select(Submission).where(Submission.assignment_id == assignment.id)
    ).all()
    student_ids |= {submission.student_id for submission in submissions if submission.submitted_at}
    submissions_by_student_id = {submission.student_id: submission for submission in submissions}
    students = context.session.execute(
        select(User.id, User.display_name)
        .where(User.id.in_(student_ids))
        .order_by(User.display_name.collate(NATURAL_COLLATION), User.id)
    )
    return [
        summarize_submission(
            assignment, submissions_by_student_id.get(student_id), student_id, name
        )
        for student_id, name in students
    ]


def summarize_submission(
    assignment: Assignment, submission: Submission | None, student_id: UUID, student_name: str
) -> SubmissionSummary:
    return SubmissionSummary(
        submission_id=submission.id if submission else None,
        student_id=student_id,
        student_name=student_name,
        status=compute_status(assignment, submission),
        submitted_at=submission.submitted_at if submission else None,
    )


def compute_status(assignment: Assignment, submission: Submission | None) -> SubmissionStatus:
    if submission is None or submission.submitted_at is None:
        is_over = assignment.closed_at is not None or get_current_time() > assignment.due_at
        return SubmissionStatus.MISSING if is_over else SubmissionStatus.OPEN
    if submission.state is SubmissionState.RETURNED:
        return SubmissionStatus.RETURNED
    is_late = submission.submitted_at > assignment.due_at
    return SubmissionStatus.LATE if is_late else SubmissionStatus.SUBMITTED
