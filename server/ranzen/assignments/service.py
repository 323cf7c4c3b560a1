"""What a space's managers do with assignments."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.assignments.access import lock_assignment, require_assignment
from ranzen.assignments.models import Assignment, Submission, SubmissionState
from ranzen.assignments.pins import replace_pins
from ranzen.assignments.roster import list_student_ids
from ranzen.assignments.schemas import AssignmentCreation, AssignmentUpdate
from ranzen.assignments.submissions import apply_submission_state
from ranzen.assignments.templates import copy_template, resolve_template
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.errors import ValidationFailedError
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.notifications.delivery import notify_users
from ranzen.notifications.models import NotificationKind
from ranzen.permissions import require_space_role
from ranzen.spaces.models import SpaceRole, SpaceType
from ranzen.spaces.service import publish_space_change
from ranzen.trash.purging import delete_subtree
from ranzen.versions.models import Version


def create_assignment(
    context: ServiceContext, actor: Actor, space_id: UUID, creation: AssignmentCreation
) -> UUID:
    space = require_space_role(context, actor, space_id, SpaceRole.MANAGER)
    if space.type is not SpaceType.CLASS:
        raise ValidationFailedError(f"space_id={space_id} has type={space.type}, expected class")
    template = resolve_template(context, actor, space_id, creation.template_node_id)

    assignment = Assignment(
        id=uuid4(),
        space_id=space_id,
        title=creation.title,
        instructions=creation.instructions or "",
        due_at=creation.due_at,
        created_by_id=actor.user_id,
    )
    context.session.add(assignment)
    _set_template(context, assignment, template)
    notify_users(
        context,
        actor,
        list_student_ids(context, space_id),
        NotificationKind.ASSIGNMENT_CREATED,
        space_id=space_id,
        assignment_id=assignment.id,
    )
    publish_space_change(context, space_id)
    return assignment.id


def update_assignment(
    context: ServiceContext, actor: Actor, assignment_id: UUID, update: AssignmentUpdate
) -> None:
    space_id = require_assignment(context, actor, assignment_id, SpaceRole.MANAGER).space_id
    template = resolve_template(context, actor, space_id, update.template_node_id)

    assignment = lock_assignment(context, actor, assignment_id, SpaceRole.MANAGER, template)
    for name in ("title", "instructions", "due_at"):
        if (value := getattr(update, name)) is not None:
            setattr(assignment, name, value)
    if "template_node_id" in update.model_fields_set:
        _set_template(context, assignment, template)
    if update.closed is not None:
        assignment.closed_at = get_current_time() if update.closed else None
        for submission in _list_submissions(context, assignment):
            apply_submission_state(context, assignment, submission)
    publish_space_change(context, space_id)


def delete_assignment(context: ServiceContext, actor: Actor, assignment_id: UUID) -> None:
    assignment = lock_assignment(context, actor, assignment_id, SpaceRole.MANAGER)
    for submission in _list_submissions(context, assignment):
        delete_subtree(context, context.session.get_one(Node, submission.root_node_id))
    replace_pins(context, assignment.id, [])
    context.session.delete(assignment)
    publish_space_change(context, assignment.space_id)


def _set_template(
    context: ServiceContext, assignment: Assignment, template: Version | None
) -> None:
    version_id = template.id if template else None
    if version_id == assignment.template_version_id:
        return
    assignment.template_version_id = version_id
    assignment.template_name = _get_template_name(context, template) if template else ""
    replace_pins(context, assignment.id, [version_id] if version_id else [])
    # The copy is added beside a student's files. It never replaces their work.
    for submission in _list_submissions(context, assignment):
        if submission.state is SubmissionState.DRAFT:
            copy_template(context, assignment, submission)


def _get_template_name(context: ServiceContext, template: Version) -> str:
    node = context.session.get_one(Node, template.node_id)
    return add_document_extension(node.name, node.document_type)


def _list_submissions(context: ServiceContext, assignment: Assignment) -> Sequence[Submission]:
    statement = select(Submission).where(Submission.assignment_id == assignment.id)
    return context.session.scalars(statement).all()
