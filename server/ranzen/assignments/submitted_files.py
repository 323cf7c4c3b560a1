"""The record of a hand-in: which version of which file the teacher receives."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import distinct_on

from ranzen.assignments import schemas
from ranzen.assignments.models import Submission, SubmissionFile
from ranzen.assignments.pins import replace_pins
from ranzen.context import ServiceContext
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import NATURAL_COLLATION, Node
from ranzen.versions.models import IS_STORED_VERSION, ScanState, Version, VersionPin


def list_submission_nodes(context: ServiceContext, submission: Submission) -> Sequence[Node]:
    statement = select(Node).where(
        Node.ancestor_ids.contains([submission.root_node_id]), Node.deleted_at.is_(None)
    )
    return context.session.scalars(statement.execution_options(populate_existing=True)).all()


def record_submitted_files(context: ServiceContext, submission: Submission) -> None:
    """Record each file's newest version. It may still await its scan, which makes no one late."""
    clear_submitted_files(context, submission)
    nodes = {node.id: node for node in list_submission_nodes(context, submission)}
    newest_versions = context.session.scalars(
        select(Version)
        .where(Version.node_id.in_(nodes), IS_STORED_VERSION)
        .ext(distinct_on(Version.node_id))
        .order_by(Version.node_id, Version.number.desc())
    ).all()
    for version in newest_versions:
        file = nodes[version.node_id]
        folder_names = [nodes[folder_id].name for folder_id in file.ancestor_ids[1:]]
        file_name = add_document_extension(file.name, file.document_type)
        context.session.add(
            SubmissionFile(
                submission_id=submission.id,
                node_id=version.node_id,
                version_id=version.id,
                relative_path="/".join([*folder_names, file_name]),
            )
        )
    replace_pins(context, submission.id, [version.id for version in newest_versions])


def clear_submitted_files(context: ServiceContext, submission: Submission) -> None:
    context.session.execute(
        delete(SubmissionFile).where(SubmissionFile.submission_id == submission.id)
    )
    replace_pins(context, submission.id, [])


def replace_blocked_version(context: ServiceContext, node: Node, version: Version) -> None:
    """If the scan blocks a handed-in replacement, the teacher receives the clean version."""
    file = context.session.get(SubmissionFile, node.id)
    if file and file.version_id == version.id and node.current_version_id:
        file.version_id = node.current_version_id
        context.session.add(VersionPin(version_id=file.version_id, holder_id=file.submission_id))


def describe_submitted_files(
    context: ServiceContext, submission: Submission
) -> list[schemas.SubmittedFile]:
    is_superseded = (Version.scan_state == ScanState.CLEAN) & (
        Node.current_version_id != Version.id
    )
    rows = context.session.execute(
        select(
            SubmissionFile.node_id,
            SubmissionFile.relative_path,
            Node.mime,
            Version.size_bytes,
            Version.number.label("version_number"),
            Version.scan_state,
            is_superseded.label("is_superseded"),
        )
        .join_from(SubmissionFile, Node)
        .join(Version, Version.id == SubmissionFile.version_id)
        .where(SubmissionFile.submission_id == submission.id)
        .order_by(SubmissionFile.relative_path.collate(NATURAL_COLLATION))
    )
    return [schemas.SubmittedFile.model_validate(row) for row in rows]
