"""The life cycle of generations: opened on demand, closed by new content, deleted when unused."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, exists, func, select, update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.editing.models import DocumentResource, Generation
from ranzen.errors import NotFoundError, ValidationFailedError
from ranzen.nodes.access import load_node, lock_node_drives
from ranzen.nodes.models import Node
from ranzen.objects.service import schedule_object_deletion
from ranzen.ooxml.formats import OFFICE_FORMATS
from ranzen.versions.history import require_current_version
from ranzen.versions.models import ScanState, Version, VersionPin

# A device can deliver unsent edits for this long after the document was last opened.
EDITED_RETENTION = timedelta(days=90)
VIEWED_RETENTION = timedelta(days=7)


def open_generation(
    context: ServiceContext, node: Node, retention: timedelta, *, is_public: bool = False
) -> Generation:
    """Return the generation of the node's current content. It may still need its import."""
    generation = find_open_generation(context, node.id, is_public=is_public)
    if generation is None:
        # The lock makes concurrent first openers share one generation, and holds off new versions.
        lock_node_drives(context, [node.id])
        load_node(context, node.id)
        generation = find_open_generation(context, node.id, is_public=is_public)
    if generation is None:
        generation = _create_generation(context, node, is_public=is_public)
    context.session.execute(
        update(Generation)
        .where(Generation.id == generation.id)
        .values(expires_at=func.greatest(Generation.expires_at, get_current_time() + retention))
    )
    return generation


def find_open_generation(
    context: ServiceContext, node_id: UUID, *, is_public: bool = False
) -> Generation | None:
    return context.session.scalar(
        select(Generation)
        .filter_by(node_id=node_id, is_public=is_public, is_closed=False)
        .execution_options(populate_existing=True)
    )


def load_generation(context: ServiceContext, generation_id: UUID) -> Generation | None:
    """Read the row again, since other workers change it all the time."""
    return context.session.get(Generation, generation_id, populate_existing=True)


def require_generation(context: ServiceContext, generation_id: UUID) -> Generation:
    generation = load_generation(context, generation_id)
    if generation is None:
        raise NotFoundError(f"generation_id={generation_id} does not exist")
    return generation


def is_replacement_pending(context: ServiceContext, generation: Generation) -> bool:
    # The loaded row can predate a save, whose pending version would then pass as a replacement.
    has_pending_version = exists().where(
        Generation.id == generation.id,
        ~Generation.is_closed,
        Version.node_id == Generation.node_id,
        Version.number > Generation.head_version_number,
        # A failed scan is repeated, so that version can still become current.
        Version.scan_state.in_([ScanState.PENDING, ScanState.ERROR]),
    )
    return context.session.scalars(select(has_pending_version)).one()


def delete_generations(context: ServiceContext, condition: ColumnElement[bool]) -> None:
    session = context.session
    ids = session.scalars(select(Generation.id).where(condition).with_for_update()).all()
    if not ids:
        return
    has_generation_id = build_id_filter(DocumentResource.generation_id, ids)
    object_keys = session.scalars(select(DocumentResource.object_key).where(has_generation_id))
    schedule_object_deletion(context, object_keys)
    session.execute(delete(VersionPin).where(build_id_filter(VersionPin.holder_id, ids)))
    session.execute(delete(Generation).where(build_id_filter(Generation.id, ids)))


def _create_generation(context: ServiceContext, node: Node, *, is_public: bool) -> Generation:
    if node.document_type is None:
        raise ValidationFailedError(f"node_id={node.id} is not a docx, xlsx or pptx file")
    version = require_current_version(context, node)
    generation = Generation(
        id=uuid4(),
        node_id=node.id,
        base_version_id=version.id,
        head_version_number=version.number,
        head_sha256=version.sha256,
        document_type=node.document_type,
        schema_version=OFFICE_FORMATS[node.document_type.value].SCHEMA_VERSION,
        is_public=is_public,
        expires_at=get_current_time(),
    )
    context.session.add_all(
        [generation, VersionPin(version_id=version.id, holder_id=generation.id)]
    )
    return generation
