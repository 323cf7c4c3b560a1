from datetime import timedelta

from sqlalchemy import select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.nodes.access import lock_node_drives
from ranzen.nodes.models import Node
from ranzen.trash.entries import TRASH_RETENTION
from ranzen.trash.purging import purge_trash_entry

BATCH_SIZE = 500


@define_job(queue=Queue.SLOW, interval=timedelta(hours=1))
def purge_expired_trash(context: ServiceContext) -> None:
    """Delete expired trash entries, and the nodes of blocked files, one per transaction."""
    is_entry_or_blocked = (Node.trash_root_id == Node.id) | Node.trash_root_id.is_(None)
    is_expired = (Node.deleted_at < get_current_time() - TRASH_RETENTION) & is_entry_or_blocked
    node_ids = context.session.scalars(select(Node.id).where(is_expired).limit(BATCH_SIZE)).all()
    for node_id in node_ids:
        lock_node_drives(context, [node_id])
        # The entry may have been restored before the lock.
        if node := context.session.scalar(select(Node).where(Node.id == node_id, is_expired)):
            purge_trash_entry(context, node)
        context.commit()
    if len(node_ids) == BATCH_SIZE:
        purge_expired_trash.enqueue(context)
