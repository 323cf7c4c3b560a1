from datetime import timedelta

from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.user_directory.sync import sync_directory


@define_job(queue=Queue.SLOW, interval=timedelta(hours=6), time_limit=timedelta(minutes=55))
def run_directory_sync(context: ServiceContext) -> None:
    sync_directory(context)
