"""Fixtures shared by all server tests: real PostgreSQL and Redis, and fakes for the rest."""

from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from socketio import Manager
from sqlalchemy import text

from dev.app import create_dev_adapters
from dev.database import create_temporary_database, migrate_database
from dev.fake_broadcast import FakeBroadcast
from dev.fake_job_queue import FakeJobQueue
from dev.fake_object_store import FakeObjectStore
from dev.fake_virus_scanner import FakeVirusScanner
from dev.settings import DevSettings
from ranzen import celery_worker
from ranzen.app import create_app
from ranzen.context import ServiceContext
from ranzen.database import Base
from ranzen.web import get_runtime

pytest_plugins = [
    "tests.support.people",
    "tests.support.directory",
    "tests.support.pages",
    "tests.support.live_updates",
]


class ClosingClient(FlaskClient):
    """Reads and closes each response, as a server does. Closing sends its jobs and events."""

    def open(self, *args, buffered=True, **kwargs):
        return super().open(*args, buffered=buffered, **kwargs)


@pytest.fixture(scope="session")
def settings(tmp_path_factory, directory_url):
    with create_temporary_database(DevSettings().database_url) as database_url:
        migrate_database(database_url)
        yield DevSettings(
            database_url=database_url,
            database_pool_size=10,
            redis_key_prefix=f"ranzen-test-{uuid4().hex}",
            public_url="http://localhost",
            directory_issuer=directory_url,
            directory_api_url=f"{directory_url}/v1",
            dev_data_directory=tmp_path_factory.mktemp("data"),
        )


@pytest.fixture(scope="session")
def adapters(settings):
    return replace(
        create_dev_adapters(settings),
        object_store=FakeObjectStore(settings.dev_data_directory),
        virus_scanner=FakeVirusScanner(),
        job_queue=FakeJobQueue(),
        socket_manager=Manager(),
        broadcast=FakeBroadcast(),
    )


@pytest.fixture(scope="session")
def session_app(settings, adapters):
    app = create_app(settings, adapters)
    app.testing = True
    app.test_client_class = ClosingClient
    yield app
    get_runtime(app).engine.dispose()


@pytest.fixture
def app(session_app):
    """The application with empty stores.

    No app context stays open here: Flask-Login would carry one request's user into the next.
    """
    yield session_app
    reset_runtime(get_runtime(session_app))


def reset_runtime(runtime):
    # One statement, because foreign keys are checked at its end. TRUNCATE is far slower.
    deletions = (f"d_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    with runtime.engine.begin() as connection:
        connection.execute(text(f"WITH {', '.join(deletions)} SELECT"))
    for key in runtime.redis.keys(f"*{runtime.settings.redis_key_prefix}*"):
        runtime.redis.delete(key)
    object_store = runtime.adapters.object_store
    object_store.delete_objects([info.key for info in object_store.list_objects("")])
    runtime.adapters.job_queue.messages.clear()
    runtime.adapters.virus_scanner.is_available = True


@pytest.fixture
def context(app):
    """A context for arranging and inspecting rows. Requests see its writes after `commit()`."""
    context = ServiceContext(get_runtime(app))
    yield context
    context.close()


@pytest.fixture
def client(app):
    """An HTTP client that is not signed in."""
    return app.test_client()


@pytest.fixture
def object_store(app, adapters):
    return adapters.object_store


@pytest.fixture
def virus_scanner(app, adapters):
    return adapters.virus_scanner


@pytest.fixture
def job_queue(app, adapters):
    return adapters.job_queue


@pytest.fixture
def run_jobs(app, job_queue):
    """Jobs wait until the test calls this function."""
    return partial(job_queue.run_jobs, app)


@pytest.fixture
def run_job(app, run_jobs):
    """Runs a periodic job now, and then the jobs that it enqueued."""

    def run_job_and_followers(job):
        celery_worker.run_job(app, job)
        run_jobs()

    return run_job_and_followers
