from datetime import timedelta
from io import BytesIO
from uuid import UUID

import structlog
from sqlalchemy import select, update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.locks import acquire_transaction_lock, try_transaction_lock
from ranzen.nodes.events import publish_node_change
from ranzen.nodes.models import Node
from ranzen.objects.keys import get_sanitized_copy_key, get_thumbnail_key
from ranzen.objects.service import schedule_object_deletion
from ranzen.previews.rendering import PasswordRequiredError, UnreadableFileError
from ranzen.previews.sanitized_copies import store_sanitized_copy
from ranzen.previews.service import render_version
from ranzen.subprocess_limits import SubprocessLimitError
from ranzen.versions.models import Version

logger = structlog.get_logger()

PDF_MIME = "application/pdf"
THUMBNAIL_SIZE = 768
REQUEUE_INTERVAL = timedelta(minutes=5)
REQUEUE_BATCH_SIZE = 500
# The sanitized copy of a larger file takes too long to be made within a request.
MAX_IMMEDIATE_COPY_BYTES = 20_000_000
IMMEDIATE_COPY_TIMEOUT_SECONDS = 60
DEFERRED_COPY_TIMEOUT_SECONDS = 600


@define_job(queue=Queue.SLOW)
def create_thumbnail(context: ServiceContext, version_id: UUID) -> None:
    version = context.session.get(Version, version_id)
    if version is None or version.has_thumbnail is not None:
        return
    node = context.session.get_one(Node, version.node_id)
    result = _store_thumbnail(context, version, is_pdf=node.mime == PDF_MIME)
    statement = update(Version).where(Version.id == version_id).values(result)
    if context.session.scalar(statement.returning(Version.id)):
        publish_node_change(context, node)
    else:
        # The version was deleted meanwhile, and the new thumbnail must not outlive it.
        schedule_object_deletion(context, [version.object_key])


@define_job(queue=Queue.SLOW, interval=REQUEUE_INTERVAL)
def requeue_lost_thumbnails(context: ServiceContext) -> None:
    version_ids = select(Version.id).where(
        Version.has_thumbnail.is_(None), Version.created_at < get_current_time() - REQUEUE_INTERVAL
    )
    for version_id in context.session.scalars(version_ids.limit(REQUEUE_BATCH_SIZE)):
        create_thumbnail.enqueue(context, version_id)


def request_sanitized_copy(context: ServiceContext, version: Version) -> int | None:
    """Return the size of the copy, 0 if none can be made, or None until a job has made it."""
    key = get_sanitized_copy_key(version.object_key)
    if (size_bytes := context.adapters.object_store.get_object_size(key)) is not None:
        return size_bytes
    if version.size_bytes > MAX_IMMEDIATE_COPY_BYTES:
        # The page asks again every few seconds, which also replaces a lost job.
        create_sanitized_copy.enqueue(context, version.id)
        return None
    # A class that opens a link together waits for one copy.
    acquire_transaction_lock(context.session, key)
    return store_sanitized_copy(context, version.object_key, IMMEDIATE_COPY_TIMEOUT_SECONDS)


@define_job(queue=Queue.SLOW, time_limit=timedelta(minutes=20))
def create_sanitized_copy(context: ServiceContext, version_id: UUID) -> None:
    select_key = select(Version.object_key).where(Version.id == version_id)
    key = context.session.scalar(select_key)
    if key and try_transaction_lock(context.session, get_sanitized_copy_key(key)):
        store_sanitized_copy(context, key, DEFERRED_COPY_TIMEOUT_SECONDS)
        if context.session.scalar(select_key) is None:
            # The version was deleted meanwhile, and the new copy must not outlive it.
            schedule_object_deletion(context, [key])


def _store_thumbnail(context: ServiceContext, version: Version, *, is_pdf: bool) -> dict[str, bool]:
    """Return the new values of the version's columns."""
    try:
        thumbnail = render_version(context, version, THUMBNAIL_SIZE, is_pdf=is_pdf)
    except PasswordRequiredError:
        return {"has_thumbnail": False, "is_encrypted": True}
    except (UnreadableFileError, SubprocessLimitError) as error:
        logger.info("thumbnail_failed", version_id=str(version.id), error=str(error))
        return {"has_thumbnail": False}
    thumbnail_key = get_thumbnail_key(version.object_key)
    context.adapters.object_store.put_object(thumbnail_key, BytesIO(thumbnail))
    return {"has_thumbnail": True}
