"""Assignments as a user sees them: a manager with the progress, a student with the own status."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from ranzen.accounts.actor import Actor
from ranzen.assignments import schemas
from ranzen.assignments.access import require_assignment
from ranzen.assignments.models import Assignment, Submission
from ranzen.assignments.roster import (
    is_student,
    list_roster,
    list_student_ids,
    summarize_submission,
)
from ranzen.context import ServiceContext
from ranzen.pagination import AnyRow, AnySelect, Page, PageQuery, fetch_page
from ranzen.permissions import require_space_role
from ranzen.permissions.memberships import select_space_ids
from ranzen.spaces.models import Space, SpaceRole


def describe_assignment(
    context: ServiceContext, actor: Actor, assignment_id: UUID
) -> schemas.Assignment:
    require_assignment(context, actor, assignment_id, SpaceRole.VIEWER)
    rows = context.session.execute(_select_assignments(actor).where(Assignment.id == assignment_id))
    return _describe_rows(context, actor, rows.all())[0]


def list_space_assignments(
    context: ServiceContext, actor: Actor, space_id: UUID, query: PageQuery
) -> Page[schemas.Assignment]:
    require_space_role(context, actor, space_id, SpaceRole.VIEWER)
    statement = _select_assignments(actor).where(Assignment.space_id == space_id)
    sort_keys = (Assignment.closed_at.is_(None), Assignment.due_at, Assignment.id)
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page(items=_describe_rows(context, actor, rows), next_cursor=next_cursor)


def list_open_assignments(
    context: ServiceContext, actor: Actor, query: PageQuery
) -> Page[schemas.Assignment]:
    if not is_student(actor):
        return Page(items=[])
    statement = _select_assignments(actor).where(
        Assignment.space_id.in_(select_space_ids(actor.user_id)),
        Assignment.space_id.not_in(select_space_ids(actor.user_id, SpaceRole.MANAGER)),
        Assignment.closed_at.is_(None),
        Submission.submitted_at.is_(None),
    )
    sort_keys = (Assignment.due_at, Assignment.id)
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys)
    return Page(items=_describe_rows(context, actor, rows), next_cursor=next_cursor)


def list_submissions(
    context: ServiceContext, actor: Actor, assignment_id: UUID
) -> Page[schemas.SubmissionSummary]:
    assignment = require_assignment(context, actor, assignment_id, SpaceRole.MANAGER)
    return Page(items=list_roster(context, assignment))


def _select_assignments(actor: Actor) -> AnySelect:
    any_submission = aliased(Submission)
    submitter_ids = select(any_submission.student_id).where(
        any_submission.assignment_id == Assignment.id, any_submission.submitted_at.is_not(None)
    )
    is_own = (Submission.assignment_id == Assignment.id) & (Submission.student_id == actor.user_id)
    return (
        select(
            Assignment,
            Submission,
            Space.name.label("space_name"),
            Space.id.in_(select_space_ids(actor.user_id, SpaceRole.MANAGER)).label("is_manager"),
            func.array(submitter_ids.scalar_subquery()).label("submitter_ids"),
        )
        .join_from(Assignment, Space)
        .outerjoin(Submission, is_own)
    )


def _describe_rows(
    context: ServiceContext, actor: Actor, rows: Sequence[AnyRow]
) -> list[schemas.Assignment]:
    student_ids_by_space_id = {
        space_id: list_student_ids(context, space_id)
        for space_id in {row.Assignment.space_id for row in rows if row.is_manager}
    }
    return [_describe_row(actor, row, student_ids_by_space_id) for row in rows]


def _describe_row(
    actor: Actor, row: AnyRow, student_ids_by_space_id: dict[UUID, set[UUID]]
) -> schemas.Assignment:
    assignment: Assignment = row.Assignment
    progress = own_submission = None
    if row.is_manager:
        student_ids = student_ids_by_space_id[assignment.space_id].union(row.submitter_ids)
        progress = schemas.AssignmentProgress(
            student_count=len(student_ids), submitted_count=len(row.submitter_ids)
        )
    elif is_student(actor):
        own_submission = summarize_submission(
            assignment, row.Submission, actor.user_id, actor.display_name
        )
    return schemas.Assignment(
        id=assignment.id,
        space_id=assignment.space_id,
        space_name=row.space_name,
        title=assignment.title,
        instructions=assignment.instructions,
        due_at=assignment.due_at,
        template_name=assignment.template_name if assignment.template_version_id else None,
        created_at=assignment.created_at,
        closed_at=assignment.closed_at,
        progress=progress,
        own_submission=own_submission,
    )
