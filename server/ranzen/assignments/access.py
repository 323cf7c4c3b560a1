"""Loads an assignment or a submission for a user who may act on it.

Every write locks the space's drive first. That orders it with uploads and other changes to a
submission's files.
"""

from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.assignments.models import Assignment, Submission
from ranzen.context import ServiceContext
from ranzen.drives.service import get_space_drive
from ranzen.errors import NotFoundError
from ranzen.nodes.access import lock_node_drives
from ranzen.permissions import require_space_role
from ranzen.permissions.roles import get_space_role
from ranzen.spaces.models import SpaceRole
from ranzen.versions.models import Version


def require_assignment(
    context: ServiceContext, actor: Actor, assignment_id: UUID, minimum_role: SpaceRole
) -> Assignment:
    assignment = context.session.get(Assignment, assignment_id, populate_existing=True)
    if assignment is None:
        raise NotFoundError(f"assignment_id={assignment_id} does not exist")
    require_space_role(context, actor, assignment.space_id, minimum_role)
    return assignment


def lock_assignment(
    context: ServiceContext,
    actor: Actor,
    assignment_id: UUID,
    minimum_role: SpaceRole,
    new_template: Version | None = None,
) -> Assignment:
    """Lock the space's drive together with the template's, which copying it would lock later."""
    assignment = require_assignment(context, actor, assignment_id, minimum_role)
    template_id = new_template.id if new_template else assignment.template_version_id
    template_node_ids = select(Version.node_id).where(Version.id == template_id)
    space_root_id = get_space_drive(context, assignment.space_id).root_node_id
    lock_node_drives(context, [space_root_id, *context.session.scalars(template_node_ids)])
    return require_assignment(context, actor, assignment_id, minimum_role)


def require_submission(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> tuple[Submission, Assignment]:
    """Raise 404 for everyone but the submission's student and the space's managers."""
    statement = (
        select(Submission, Assignment).join(Assignment).where(Submission.id == submission_id)
    )
    if row := context.session.execute(statement.execution_options(populate_existing=True)).first():
        submission, assignment = row
        role = get_space_role(context, actor, assignment.space_id)
        if role is SpaceRole.MANAGER or (role and submission.student_id == actor.user_id):
            return submission, assignment
    raise NotFoundError(f"submission_id={submission_id} does not exist")


def lock_submission(
    context: ServiceContext, actor: Actor, submission_id: UUID
) -> tuple[Submission, Assignment]:
    submission, _ = require_submission(context, actor, submission_id)
    lock_node_drives(context, [submission.root_node_id])
    return require_submission(context, actor, submission_id)
