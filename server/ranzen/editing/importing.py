"""Imports a generation's base version into its first snapshot, exactly once."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.editing.conversion import import_file
from ranzen.editing.errors import DocumentUnsupportedError, ImportInProgressError
from ranzen.editing.generations import load_generation, require_generation
from ranzen.editing.models import Generation, ImportState
from ranzen.editing.polling import wait_until
from ranzen.editing.resources import load_base_content, store_resources
from ranzen.jobs import Queue, define_job
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import MAX_PACKAGE_BYTES
from ranzen.subprocess_limits import SubprocessLimitError
from ranzen.versions.models import Version

logger = structlog.get_logger()

RETRY_DELAY = timedelta(seconds=45)


def request_import(context: ServiceContext, generation: Generation) -> None:
    """Enqueue the import, unless it has succeeded or was enqueued recently."""
    if generation.import_state is ImportState.READY:
        return
    claim = (
        update(Generation)
        .where(
            Generation.id == generation.id,
            Generation.import_state != ImportState.READY,
            Generation.import_due_at <= get_current_time(),
        )
        .values(import_state=ImportState.PENDING, import_due_at=get_current_time() + RETRY_DELAY)
    )
    if context.session.scalar(claim.returning(Generation.id)):
        import_document.enqueue(context, generation.id)


def wait_for_import(context: ServiceContext, generation: Generation) -> None:
    def is_finished() -> bool:
        return require_generation(context, generation.id).import_state is not ImportState.PENDING

    if generation.import_state is ImportState.PENDING:
        request_import(context, generation)
        if not wait_until(context, is_finished):
            raise ImportInProgressError(f"generation_id={generation.id} is still being imported")
    if generation.import_state is ImportState.FAILED:
        reason = generation.failure_reason
        raise DocumentUnsupportedError(f"import failed with reason={reason}", reason=reason)


@define_job(queue=Queue.EDITING)
def import_document(context: ServiceContext, generation_id: UUID) -> None:
    generation = load_generation(context, generation_id)
    if generation is None or generation.import_state is not ImportState.PENDING:
        return
    if context.session.get_one(Version, generation.base_version_id).size_bytes > MAX_PACKAGE_BYTES:
        _record_failure(context, generation_id, "too_large")
        return

    content = load_base_content(context, generation)
    context.commit()
    try:
        snapshot, resources = import_file(
            generation.document_type.value, content, is_public=generation.is_public
        )
    except UnsupportedPackageError as error:
        _record_failure(context, generation_id, error.reason)
    except SubprocessLimitError:
        _record_failure(context, generation_id, "too_complex")
    except Exception:
        # Without a result, the waiting pages would poll forever.
        logger.exception("import_failed", generation_id=str(generation_id))
        _record_failure(context, generation_id, "damaged")
    else:
        store_resources(context, generation_id, resources)
        _record_result(context, generation_id, import_state=ImportState.READY, snapshot=snapshot)


def _record_failure(context: ServiceContext, generation_id: UUID, reason: str) -> None:
    _record_result(context, generation_id, import_state=ImportState.FAILED, failure_reason=reason)


def _record_result(context: ServiceContext, generation_id: UUID, **values: object) -> None:
    # A second import has other Yjs ids. Replacing the first would double the content in clients.
    context.session.execute(
        update(Generation)
        .where(Generation.id == generation_id, Generation.import_state != ImportState.READY)
        .values(**values)
    )
