"""A submission's way from draft to handed in to returned."""

from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.assignments import schemas
from ranzen.assignments.access import lock_assignment, lock_submission, require_submission
from ranzen.assignments.errors import AssignmentClosedError, NotSubmittedError
from ranzen.assignments.models import Assignment, Submission, SubmissionState
from ranzen.assignments.roster import compute_status, is_student, select_manager_ids
from ranzen.assignments.submitted_files import (
    clear_submitted_files,
    describe_submitted_files,
    list_submission_nodes,
    record_submitted_files,
)
from ranzen.assignments.templates import copy_template
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.service import create_root_node, get_space_drive
from ranzen.errors import PermissionDeniedError
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.models import MAX_NAME_LENGTH
from ranzen.notifications.delivery import notify_users
from ranzen.notifications.models import NotificationKind
from ranzen.permissions import require_space_role
from ranzen.permissions.roles import get_space_role
from ranzen.signals import access_changed
from ranzen.spaces.models import SpaceRole
from ranzen.versions.service import save_live_edits
from ranzen.zip_archive import make_portable_name


def open_submission(
    context: ServiceContext, actor: Actor, assignment_id: UUID
) -> schemas.Submission:
    assignment = lock_assignment(context, actor, assignment_id, SpaceRole.VIEWER)
    is_manager = get_space_role(context, actor, assignment.space_id) is SpaceRole.MANAGER
    if is_manager or not is_student(actor):
        raise PermissionDeniedError(
            f"user_id={actor.user_id} is not a student of assignment_id={assignment_id}"
        )
    submission = context.session.scalar(
        select(Submission).filter_by(assignment_id=assignment_id, student_id=actor.user_id)
    )
    submission = submission or _create_submission(context, actor, assignment)
    return _describe_submission(context, assignment, submission)


def get_submission(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> schemas.Submission:
    submission, assignment = require_submission(context, actor, submission_id)
    return _describe_submission(context, assignment, submission)


def submit_assignment(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> schemas.Submission:
    """Handing in what is already handed in returns the existing receipt."""
    submission, assignment = require_submission(context, actor, submission_id)
    _require_own_open_submission(actor, assignment, submission)
    save_live_edits(context, *list_submission_nodes(context, submission))

    submission, assignment = lock_submission(context, actor, submission_id)
    _require_open_assignment(assignment)
    if submission.state is not SubmissionState.SUBMITTED:
        record_submitted_files(context, submission)
        submission.state = SubmissionState.SUBMITTED
        submission.submitted_at = get_current_time()
        submission.returned_at = None
        apply_submission_state(context, assignment, submission)
    return _describe_submission(context, assignment, submission)


def withdraw_submission(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> schemas.Submission:
    submission, assignment = lock_submission(context, actor, submission_id)
    _require_own_open_submission(actor, assignment, submission)
    _require_submitted_state(submission)
    clear_submitted_files(context, submission)
    submission.state = SubmissionState.DRAFT
    submission.submitted_at = None
    apply_submission_state(context, assignment, submission)
    return _describe_submission(context, assignment, submission)


def return_submission(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> schemas.Submission:
    submission, assignment = lock_submission(context, actor, submission_id)
    require_space_role(context, actor, assignment.space_id, SpaceRole.MANAGER)
    _require_submitted_state(submission)
    submission.state = SubmissionState.RETURNED
    submission.returned_at = get_current_time()
    apply_submission_state(context, assignment, submission)
    notify_users(
        context,
        actor,
        [submission.student_id],
        NotificationKind.SUBMISSION_RETURNED,
        space_id=assignment.space_id,
        assignment_id=assignment.id,
    )
    return _describe_submission(context, assignment, submission)


def apply_submission_state(
    context: ServiceContext, assignment: Assignment, submission: Submission
) -> None:
    """Derive the student's rights from the state, and tell open editors and screens."""
    is_submitted = submission.state is SubmissionState.SUBMITTED
    submission.is_read_only = is_submitted or assignment.closed_at is not None
    access_changed.send(context, drive_id=get_space_drive(context, assignment.space_id).id)
    publish_change(context, Topic.NODE, submission.root_node_id)
    _publish_to_participants(context, assignment, submission)


def _publish_to_participants(
    context: ServiceContext, assignment: Assignment, submission: Submission
) -> None:
    """An event in the space's room would tell classmates when someone hands in."""
    manager_ids = context.session.scalars(select_manager_ids(assignment.space_id))
    for user_id in (submission.student_id, *manager_ids):
        publish_change(context, Topic.USER, user_id)


def _create_submission(context: ServiceContext, actor: Actor, assignment: Assignment) -> Submission:
    _require_open_assignment(assignment)
    drive = get_space_drive(context, assignment.space_id)
    name = make_portable_name(f"{assignment.title} – {actor.display_name}"[:MAX_NAME_LENGTH])
    root = create_root_node(context, drive.id, actor.user_id, name)
    context.session.flush()
    submission = Submission(
        assignment_id=assignment.id, student_id=actor.user_id, root_node_id=root.id
    )
    context.session.add(submission)
    context.session.flush()
    copy_template(context, assignment, submission)
    _publish_to_participants(context, assignment, submission)
    return submission


def _require_open_assignment(assignment: Assignment) -> None:
    if assignment.closed_at is not None:
        raise AssignmentClosedError(f"assignment_id={assignment.id} is closed")


def _require_own_open_submission(
    actor: Actor, assignment: Assignment, submission: Submission
) -> None:
    if submission.student_id != actor.user_id:
        raise PermissionDeniedError(
            f"submission_id={submission.id} does not belong to user_id={actor.user_id}"
        )
    _require_open_assignment(assignment)


def _require_submitted_state(submission: Submission) -> None:
    if submission.state is not SubmissionState.SUBMITTED:
        raise NotSubmittedError(f"submission_id={submission.id} has state={submission.state}")


def _describe_submission(
    context: ServiceContext, assignment: Assignment, submission: Submission
) -> schemas.Submission:
    return schemas.Submission(
        id=submission.id,
        assignment_id=assignment.id,
        student_id=submission.student_id,
        student_name=context.session.get_one(User, submission.student_id).display_name,
        root_node_id=submission.root_node_id,
        state=submission.state,
        status=compute_status(assignment, submission),
        submitted_at=submission.submitted_at,
        returned_at=submission.returned_at,
        files=describe_submitted_files(context, submission),
    )
