"""Turns a generation's updates into a version of its file."""

import hashlib
from uuid import UUID

from sqlalchemy import case, select, update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.editing.conflict_copies import store_conflict_copy
from ranzen.editing.conversion import export_file
from ranzen.editing.document_state import AUTOSAVE_INTERVAL, compact_state
from ranzen.editing.errors import SaveInProgressError
from ranzen.editing.generations import is_replacement_pending, load_generation, require_generation
from ranzen.editing.models import Generation
from ranzen.editing.polling import wait_until
from ranzen.editing.resources import load_all_resources, load_base_content
from ranzen.jobs import Queue, define_job
from ranzen.nodes.access import lock_node_drives
from ranzen.nodes.models import Node
from ranzen.versions.models import ScanState, Version, VersionSource
from ranzen.versions.storing import store_version


@define_job(queue=Queue.EDITING)
def save_document(context: ServiceContext, generation_id: UUID, required_sequence: int) -> None:
    """Save all updates, unless an earlier job has saved those up to `required_sequence`."""
    generation = _find_savable_generation(context, generation_id, required_sequence)
    if generation is None:
        return
    content, sequence = _export_generation(context, generation)

    # Another save or a replacement may have finished during the export.
    lock_node_drives(context, [generation.node_id])
    if _find_savable_generation(context, generation_id, sequence):
        _store_content(context, generation, content)
        _record_saved_sequence(context, generation_id, sequence)


def save_and_wait(context: ServiceContext, generation: Generation) -> bool:
    """Wait until a version holds the updates so far and its scan has ended. Commits.

    Return False at once if they cannot be saved now. They stay stored and are saved later.
    """
    required_sequence = generation.last_sequence

    def is_saved() -> bool:
        has_version = require_generation(context, generation.id).saved_sequence >= required_sequence
        return has_version and not _is_head_pending(context, generation)

    def is_postponed() -> bool:
        return generation.has_export_failed or is_replacement_pending(context, generation)

    if is_saved():
        return True
    if is_postponed():
        return False
    save_document.enqueue(context, generation.id, required_sequence)
    if not wait_until(context, lambda: is_saved() or is_postponed()):
        raise SaveInProgressError(f"edits of node_id={generation.node_id} are still being saved")
    return is_saved()


def _is_head_pending(context: ServiceContext, generation: Generation) -> bool:
    """A failed scan is not waited for, or a scanner outage would stop downloads and hand-ins."""
    scan_state = select(Version.scan_state).filter_by(
        node_id=generation.node_id, number=generation.head_version_number
    )
    return context.session.scalar(scan_state) is ScanState.PENDING


def _find_savable_generation(
    context: ServiceContext, generation_id: UUID, sequence: int
) -> Generation | None:
    generation = load_generation(context, generation_id)
    if generation is None or generation.saved_sequence >= sequence:
        return None
    # A save would get a higher number than the replacement, and so hide it.
    return None if is_replacement_pending(context, generation) else generation


def _export_generation(context: ServiceContext, generation: Generation) -> tuple[bytes, int]:
    """Return the patched file and the sequence number of the last update in it."""
    state = compact_state(context, generation.id)
    base_content = load_base_content(context, generation)
    resources = load_all_resources(context, generation.id)
    context.commit()
    try:
        content = export_file(
            generation.document_type.value, base_content, state.snapshot, resources
        )
    except Exception:
        context.session.execute(
            update(Generation)
            .where(Generation.id == generation.id, Generation.save_due_at.is_not(None))
            .values(has_export_failed=True, save_due_at=get_current_time() + AUTOSAVE_INTERVAL)
        )
        context.commit()
        raise
    return content, state.sequence


def _store_content(context: ServiceContext, generation: Generation, content: bytes) -> None:
    sha256 = hashlib.sha256(content).hexdigest()
    if sha256 == generation.head_sha256:
        return
    node = context.session.get_one(Node, generation.node_id)
    author_id = generation.last_author_id or node.owner_id
    if generation.is_closed:
        store_conflict_copy(context, generation, node, content, author_id)
    else:
        version = store_version(context, node, content, author_id, VersionSource.EDITOR)
        generation.head_version_number = version.number
    generation.head_sha256 = sha256


def _record_saved_sequence(context: ServiceContext, generation_id: UUID, sequence: int) -> None:
    has_later_updates = Generation.last_sequence > sequence
    context.session.execute(
        update(Generation)
        .where(Generation.id == generation_id)
        .values(
            saved_sequence=sequence,
            save_due_at=case((has_later_updates, get_current_time() + AUTOSAVE_INTERVAL)),
            has_export_failed=False,
        )
    )
