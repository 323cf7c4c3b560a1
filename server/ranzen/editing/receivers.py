from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY, build_id_filter
from ranzen.editing.errors import SaveInProgressError
from ranzen.editing.generations import delete_generations, find_open_generation
from ranzen.editing.models import Generation
from ranzen.editing.saving import save_and_wait, save_document
from ranzen.nodes.models import Node
from ranzen.signals import (
    access_changed,
    content_requested,
    nodes_changed,
    nodes_deleting,
    version_added,
    version_scanned,
)
from ranzen.versions.models import Version, VersionSource

_OPEN_GENERATIONS = (
    select(Generation)
    .where(Generation.node_id == any_(bindparam("node_ids", type_=ID_ARRAY)), ~Generation.is_closed)
    .execution_options(populate_existing=True)
)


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


@nodes_changed.connect
def close_superseded_generations(context: ServiceContext, nodes: Sequence[Node]) -> None:
    """New content that is not a generation's own save closes it, and so does a new extension."""
    files_by_id = {node.id: node for node in nodes if node.current_version_id is not None}
    if not files_by_id:
        return
    generations = context.session.scalars(_OPEN_GENERATIONS, {"node_ids": list(files_by_id)})
    for generation in generations.all():
        node = files_by_id[generation.node_id]
        current_number = context.session.get_one(Version, node.current_version_id).number
        has_new_content = current_number > generation.head_version_number
        if has_new_content or generation.document_type is not node.document_type:
            generation.is_closed = True
            save_document.enqueue(context, generation.id, generation.last_sequence)
            access_changed.send(context, drive_id=node.drive_id)


@nodes_deleting.connect
def delete_node_generations(context: ServiceContext, node_ids: Sequence[UUID]) -> None:
    delete_generations(context, build_id_filter(Generation.node_id, node_ids))
