"""A job queue in memory, for tests and for loading sample content without a worker."""

from collections import deque
from datetime import timedelta

from flask import Flask
from kombu.utils import json

from ranzen.adapters.job_queue import JobMessage
from ranzen.celery_worker import run_job
from ranzen.jobs import JOBS


class FakeJobQueue:
    def __init__(self) -> None:
        self.messages: deque[JobMessage] = deque()

    def send_message(self, message: JobMessage) -> None:
        self.messages.append(message)

    def run_jobs(self, app: Flask, *, max_delay: timedelta = timedelta.max) -> None:
        """Run the waiting jobs and those that they enqueue. Jobs past `max_delay` keep waiting."""
        postponed_messages = []
        while self.messages:
            message = self.messages.popleft()
            if message.delay > max_delay:
                postponed_messages.append(message)
                continue
            # Arguments take the same serialization as with Celery.
            args, kwargs = json.loads(json.dumps([message.args, message.kwargs]))
            run_job(app, JOBS[message.name], *args, **kwargs)
        self.messages.extend(postponed_messages)
