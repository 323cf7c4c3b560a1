from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.editing.errors import SaveInProgressError
from ranzen.editing.generations import delete_generations, find_open_generation
from ranzen.editing.models import Generation
from ranzen.editing.saving import save_and_wait, save_document
from ranzen.nodes.models import Node
from ranzen.signals import (
    access_changed,
    content_requested,
    node_changed,
    nodes_deleting,
    version_added,
    version_scanned,
)
from ranzen.versions.models import Version, VersionSource


@content_requested.connect
def save_live_edits(
    context: ServiceContext, node_ids: Sequence[UUID], is_replacement: bool
) -> None:
    edited_generations = (
        select(Generation)
        .where(build_id_filter(Generation.node_id, node_ids))
        .where(~Generation.is_closed, Generation.last_sequence > 0)
        .execution_options(populate_existing=True)
    )
    for generation in context.session.scalars(edited_generations).all():
        is_saved = save_and_wait(context, generation)
        # Replacing is the way out for a document whose export keeps failing.
        if not is_saved and generation.has_export_failed and not is_replacement:
            raise SaveInProgressError(f"export of node_id={generation.node_id} has failed")


@version_added.connect
@version_scanned.connect
def announce_replacement_state(context: ServiceContext, node: Node, version: Version) -> None:
    """Open editors are read-only from the upload of new content until its verdict."""
    is_replacement = node.document_type is not None and version.source is VersionSource.UPLOAD
    if is_replacement and find_open_generation(context, node.id):
        access_changed.send(context, drive_id=node.drive_id)


@node_changed.connect
def close_superseded_generations(context: ServiceContext, node: Node) -> None:
    """New content that is not a generation's own save closes it, and so does a new extension."""
    if node.current_version_id is None:
        return
    statement = select(Generation).filter_by(node_id=node.id, is_closed=False)
    generations = context.session.scalars(statement.execution_options(populate_existing=True))
    for generation in generations.all():
        current_number = context.session.get_one(Version, node.current_version_id).number
        has_new_content = current_number > generation.head_version_number
        if has_new_content or generation.document_type is not node.document_type:
            generation.is_closed = True
            save_document.enqueue(context, generation.id, generation.last_sequence)
            access_changed.send(context, drive_id=node.drive_id)


@nodes_deleting.connect
def delete_node_generations(context: ServiceContext, node_ids: Sequence[UUID]) -> None:
    delete_generations(context, build_id_filter(Generation.node_id, node_ids))
