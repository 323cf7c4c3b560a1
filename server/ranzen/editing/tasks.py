from datetime import timedelta
from uuid import UUID

from celery.signals import worker_process_init
from sqlalchemy import delete, exists, select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.editing import conversion
from ranzen.editing.document_state import compact_state
from ranzen.editing.generations import delete_generations, load_generation
from ranzen.editing.models import EditSession, Generation
from ranzen.editing.saving import save_document
from ranzen.jobs import Queue, define_job
from ranzen.subprocess_limits import preload_module

EDIT_SESSION_RETENTION = timedelta(days=7)


@worker_process_init.connect
def preload_office_formats(**_signal_arguments: object) -> None:
    preload_module(conversion.__name__)


@define_job(interval=timedelta(seconds=15))
def enqueue_due_saves(context: ServiceContext, generation_id: UUID | None = None) -> None:
    """Save after ten minutes of editing, and once the last editor has left or lost its socket."""
    has_editor = exists().where(
        EditSession.generation_id == Generation.id,
        EditSession.can_edit,
        EditSession.connected_until > get_current_time(),
    )
    is_abandoned = ~has_editor & ~Generation.has_export_failed
    statement = select(Generation.id, Generation.last_sequence).where(
        Generation.save_due_at.is_not(None),
        (Generation.save_due_at <= get_current_time()) | is_abandoned,
    )
    if generation_id is not None:
        statement = statement.where(Generation.id == generation_id)
    for due_id, last_sequence in context.session.execute(statement):
        save_document.enqueue(context, due_id, last_sequence)


@define_job(queue=Queue.EDITING)
def compact_document(context: ServiceContext, generation_id: UUID) -> None:
    if load_generation(context, generation_id):
        compact_state(context, generation_id)


@define_job(queue=Queue.SLOW, interval=timedelta(hours=1))
def delete_unused_generations(context: ServiceContext) -> None:
    retention_start = get_current_time() - EDIT_SESSION_RETENTION
    context.session.execute(
        delete(EditSession).where(EditSession.connected_until < retention_start)
    )
    is_expired = Generation.expires_at < get_current_time()
    has_session = exists().where(EditSession.generation_id == Generation.id)
    delete_generations(context, is_expired & Generation.save_due_at.is_(None) & ~has_session)
