"""The file of which each student receives a copy."""

from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.assignments.models import Assignment, Submission
from ranzen.context import ServiceContext
from ranzen.drives.service import get_space_drive
from ranzen.errors import ValidationFailedError
from ranzen.nodes.access import require_node
from ranzen.nodes.models import Node
from ranzen.permissions import Capability
from ranzen.scanning.firewall import enforce_firewall
from ranzen.versions.history import require_download_version
from ranzen.versions.models import Version
from ranzen.versions.storing import copy_version_to_folder


def resolve_template(
    context: ServiceContext, actor: Actor, space_id: UUID, node_id: UUID | None
) -> Version | None:
    """Return the file's current version. Call it before any write: saving live edits commits."""
    if node_id is None:
        return None
    node = require_node(context, actor, node_id, Capability.VIEW)
    if not node.is_file:
        raise ValidationFailedError(f"template_node_id={node_id} is a folder")
    enforce_firewall(context, actor.user_id, get_space_drive(context, space_id).id, [node.name])
    return require_download_version(context, node)


def copy_template(context: ServiceContext, assignment: Assignment, submission: Submission) -> None:
    if assignment.template_version_id is None:
        return
    version = context.session.get_one(Version, assignment.template_version_id)
    root = context.session.get_one(Node, submission.root_node_id)
    copy_version_to_folder(context, version, root, assignment.template_name, submission.student_id)
