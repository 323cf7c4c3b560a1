"""Rights in a submission: a tree in a space's drive that inherits nothing from the space."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from ranzen.assignments.models import Submission, SubmissionFile
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.permissions.capabilities import AccessLevel
from ranzen.permissions.expressions import IdExpression
from ranzen.spaces.models import SpaceRole

_root = aliased(Node)


@dataclass(frozen=True)
class SubmissionAccess:
    student_id: UUID
    is_read_only: bool
    is_submitted: bool
    submitted_node_ids: frozenset[UUID]

    def get_level(self, user_id: UUID, space_role: SpaceRole) -> AccessLevel:
        if space_role is SpaceRole.MANAGER:
            return AccessLevel.MANAGE
        if user_id != self.student_id:
            return AccessLevel.NONE
        return AccessLevel.COMMENT if self.is_read_only else AccessLevel.EDIT

    def is_handed_in(self, node_id: UUID, *, is_folder: bool) -> bool:
        return self.is_submitted if is_folder else node_id in self.submitted_node_ids


def load_submission_access(
    context: ServiceContext, root_node_ids: Collection[UUID]
) -> dict[UUID, SubmissionAccess]:
    """Return the submissions among `root_node_ids`, by root node id."""
    if not root_node_ids:
        return {}
    file_ids = select(SubmissionFile.node_id).where(SubmissionFile.submission_id == Submission.id)
    rows = context.session.execute(
        select(Submission, func.array(file_ids.scalar_subquery())).where(
            Submission.root_node_id.in_(root_node_ids)
        )
    )
    return {
        submission.root_node_id: SubmissionAccess(
            student_id=submission.student_id,
            is_read_only=submission.is_read_only,
            is_submitted=submission.submitted_at is not None,
            submitted_node_ids=frozenset(node_ids),
        )
        for submission, node_ids in rows
    }


def select_submission_root_ids(student_id: IdExpression, drive_ids: Select[UUID]) -> Select[UUID]:
    return (
        select(Submission.root_node_id)
        .join(_root, _root.id == Submission.root_node_id)
        .where(Submission.student_id == student_id, _root.drive_id.in_(drive_ids))
    )
