from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.search.indexing import update_version_index
from ranzen.search.models import IndexRequest
from ranzen.search.vocabulary import prune_vocabulary_batch

INDEX_RETRY_DELAY = timedelta(minutes=10)


@define_job(queue=Queue.SLOW)
def index_version(context: ServiceContext, version_id: UUID) -> None:
    update_version_index(context, version_id)


@define_job(interval=timedelta(minutes=1))
def enqueue_overdue_indexing(context: ServiceContext) -> None:
    current_time = get_current_time()
    version_ids = context.session.scalars(
        update(IndexRequest)
        .where(IndexRequest.enqueued_at < current_time - INDEX_RETRY_DELAY)
        .values(enqueued_at=current_time)
        .returning(IndexRequest.version_id)
    )
    for version_id in version_ids:
        index_version.enqueue(context, version_id)


@define_job(queue=Queue.SLOW, interval=timedelta(days=1), time_limit=timedelta(minutes=30))
def prune_vocabulary(context: ServiceContext) -> None:
    """Remove the words that only deleted or replaced content contained."""
    last_word: str | None = ""
    while last_word is not None:
        last_word = prune_vocabulary_batch(context, last_word)
        context.commit()
