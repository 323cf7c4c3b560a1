from datetime import timedelta

from ranzen.auth.sessions import delete_expired_sessions
from ranzen.context import ServiceContext
from ranzen.jobs import define_job


@define_job(interval=timedelta(hours=1))
def purge_sessions(context: ServiceContext) -> None:
    delete_expired_sessions(context)
