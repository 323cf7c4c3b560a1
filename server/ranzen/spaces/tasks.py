from datetime import timedelta

from sqlalchemy import select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.service import get_space_drive
from ranzen.jobs import Queue, define_job
from ranzen.spaces.models import Space
from ranzen.spaces.service import DELETED_SPACE_RETENTION
from ranzen.trash.purging import delete_drive


@define_job(queue=Queue.SLOW, interval=timedelta(hours=6), time_limit=timedelta(minutes=30))
def purge_deleted_spaces(context: ServiceContext) -> None:
    is_expired = Space.deleted_at < get_current_time() - DELETED_SPACE_RETENTION
    next_space = select(Space).where(is_expired).limit(1).with_for_update(skip_locked=True)
    while space := context.session.scalar(next_space):
        delete_drive(context, get_space_drive(context, space.id))
        context.session.delete(space)
        context.commit()
