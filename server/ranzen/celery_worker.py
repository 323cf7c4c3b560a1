"""Turns the registered jobs into Celery tasks and a beat schedule."""

from typing import Any

import structlog
from celery import Celery, shared_task
from flask import Flask

from ranzen.adapters.job_queue import create_celery
from ranzen.jobs import JOBS, Job
from ranzen.web.context import get_runtime, open_context

HARD_TIME_LIMIT_MARGIN_SECONDS = 15


def create_worker(app: Flask, entry_module: str) -> Celery:
    """Each pool process is a new interpreter that imports `entry_module` to get its tasks."""
    celery = create_celery(get_runtime(app).settings)
    celery.conf.imports = [entry_module]
    for job in JOBS.values():
        _register_task(app, job)
    celery.conf.beat_schedule = {
        job.name: {
            "task": job.name,
            "schedule": job.interval,
            # Runs that were missed during an outage do not pile up.
            "options": {"queue": job.queue.value, "expires": job.interval.total_seconds()},
        }
        for job in JOBS.values()
        if job.interval
    }
    return celery


def run_job(app: Flask, job: Job[...], /, *args: Any, **kwargs: Any) -> None:
    with (
        structlog.contextvars.bound_contextvars(job=job.name),
        app.app_context(),
        open_context() as context,
    ):
        job.run(context, *args, **kwargs)


def _register_task(app: Flask, job: Job[...]) -> None:
    time_limit_seconds = int(job.time_limit.total_seconds())

    @shared_task(
        name=job.name,
        soft_time_limit=time_limit_seconds,
        time_limit=time_limit_seconds + HARD_TIME_LIMIT_MARGIN_SECONDS,
    )
    def run_task(*args: Any, **kwargs: Any) -> None:
        run_job(app, job, *args, **kwargs)
