"""Background jobs: service functions that a Celery worker runs in a transaction of their own.

A job can run twice or be lost with Redis or a worker. It must be idempotent, and work that must
not be lost needs a periodic job that finds it in PostgreSQL and enqueues it again.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate, Generic, ParamSpec

from ranzen.adapters.job_queue import JobMessage, Queue
from ranzen.context import ServiceContext

__all__ = ["JOBS", "Job", "Queue", "define_job"]

P = ParamSpec("P")


@dataclass(frozen=True)
class Job(Generic[P]):
    run: Callable[Concatenate[ServiceContext, P], None]
    queue: Queue
    time_limit: timedelta
    interval: timedelta | None

    @property
    def name(self) -> str:
        return f"{self.run.__module__}.{self.run.__name__}"

    def enqueue(self, context: ServiceContext, /, *args: P.args, **kwargs: P.kwargs) -> None:
        """Send the job after the commit. Arguments are JSON values, UUIDs or datetimes."""
        self.enqueue_delayed(context, timedelta(), *args, **kwargs)

    def enqueue_delayed(
        self, context: ServiceContext, delay: timedelta, /, *args: P.args, **kwargs: P.kwargs
    ) -> None:
        message = JobMessage(self.name, self.queue, args, kwargs, delay)
        context.run_after_commit(lambda: context.adapters.job_queue.send_message(message))


JOBS: dict[str, Job[...]] = {}


def define_job(
    *,
    queue: Queue = Queue.DEFAULT,
    time_limit: timedelta = timedelta(minutes=5),
    interval: timedelta | None = None,
) -> Callable[[Callable[Concatenate[ServiceContext, P], None]], Job[P]]:
    """Register a function as a job. With `interval`, Celery beat also runs it periodically."""

    def register_job(function: Callable[Concatenate[ServiceContext, P], None]) -> Job[P]:
        job = Job(function, queue, time_limit, interval)
        JOBS[job.name] = job
        return job

    return register_job
