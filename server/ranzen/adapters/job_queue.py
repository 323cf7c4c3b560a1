"""Sends jobs to Celery workers through Redis."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any, Protocol

import kombu
from celery import Celery

from ranzen.adapters.redis import REDIS_TIMEOUT_OPTIONS
from ranzen.settings import Settings


class Queue(StrEnum):
    # Scans and mail.
    DEFAULT = "default"
    # Thumbnails, indexing, directory sync and clean-up.
    SLOW = "slow"
    # Imports and saves, for which someone waits in an open editor.
    EDITING = "editing"


@dataclass(frozen=True)
class JobMessage:
    name: str
    queue: Queue
    args: tuple[Any, ...]
    kwargs: Mapping[str, Any]
    delay: timedelta


class JobQueue(Protocol):
    def send_message(self, message: JobMessage) -> None: ...


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        self._celery.conf.broker_transport_options["max_retries"] = 0

    def send_message(self, message: JobMessage) -> None:
        self._celery.send_task(
            message.name,
            args=message.args,
            kwargs=dict(message.kwargs),
            queue=message.queue.value,
            countdown=message.delay.total_seconds() or None,
            retry=False,
        )


def create_celery(settings: Settings) -> Celery:
    celery = Celery("ranzen", set_as_current=False)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # The emulation records received jobs in Redis. During an outage, kombu 5.7 then
            # crashes the worker while restoring them, or leaks a prefetch slot per failed ack.
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_queues=[kombu.Queue(queue.value, routing_key=queue.value) for queue in Queue],
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        # A job whose pool process dies goes back to its queue.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        # Forked children would share the parent's S3 connections and read each other's responses.
        worker_pool_start_method="spawn",
        # A spawned child imports the whole application before it reports for work.
        worker_proc_alive_timeout=120,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery
