"""Starts the production entry points on their own PostgreSQL, Redis, SeaweedFS and clamd."""

import os
import secrets
import sys
from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager, ExitStack, contextmanager, suppress
from functools import cached_property
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import requests
from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask
from sqlalchemy.exc import OperationalError

from dev.database import create_database, migrate_database
from dev.processes import build_api_command, build_celery_command
from dev.stack import backing_services
from dev.stack.client import TIMEOUT_SECONDS, ApiClient
from dev.stack.service_process import LOOPBACK_HOST, ServiceProcess, allocate_port
from dev.stack.waiting import wait_until
from ranzen.adapters.object_store import ObjectStoreError
from ranzen.adapters.s3 import PART_SIZE_BYTES, S3ObjectStore
from ranzen.context import ServiceContext
from ranzen.production import ProductionSettings, create_production_app
from ranzen.settings import SERVER_DIRECTORY
from ranzen.web import get_runtime


class Stack:
    """Only the user directory is a fake. Each service is a `ServiceProcess` attribute."""

    def __init__(
        self, directory: Path, api_worker_count: int, variables: Mapping[str, str]
    ) -> None:
        self.postgresql = backing_services.configure_postgresql(directory / "postgresql")
        self.redis = backing_services.configure_redis(directory / "redis")
        self.seaweedfs = backing_services.configure_seaweedfs(directory / "seaweedfs")
        self.clamd = backing_services.configure_clamd(directory / "clamd")

        api_port, directory_port = allocate_port(), allocate_port()
        api_address = f"{LOOPBACK_HOST}:{api_port}"
        self.api_url = f"http://{api_address}"
        self.variables = {**self._build_variables(directory_port), **variables}
        self.environment = {
            "PATH": os.environ["PATH"],
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "AWS_EC2_METADATA_DISABLED": "true",
            "TMPDIR": str(directory),
            **self.variables,
        }
        self.user_directory = ServiceProcess(
            [sys.executable, "-m", "dev.fake_directory"],
            directory / "user_directory",
            directory_port,
            {**self.environment, "DEV_HOST": LOOPBACK_HOST, "PORT": str(directory_port - 1)},
        )
        api_command = build_api_command("ranzen", api_address, api_worker_count)
        self.api = ServiceProcess(api_command, directory / "api", api_port, self.environment)
        worker_command = build_celery_command("ranzen", "worker", "--concurrency", "2", "--beat")
        self.worker = ServiceProcess(worker_command, directory / "worker", None, self.environment)

    @property
    def services(self) -> list[ServiceProcess]:
        stores = [self.postgresql, self.redis, self.seaweedfs]
        return [*stores, self.clamd, self.user_directory, self.api, self.worker]

    @cached_property
    def settings(self) -> ProductionSettings:
        values: dict[str, Any] = {name.lower(): value for name, value in self.variables.items()}
        return ProductionSettings(**{**values, "log_level": "WARNING"})

    @cached_property
    def object_store(self) -> S3ObjectStore:
        return S3ObjectStore(self.settings)

    @cached_property
    def app(self) -> Flask:
        return create_production_app(self.settings)

    def open_context(self) -> AbstractContextManager[ServiceContext]:
        """Run services or SQL in this process, on the stack's stores."""
        return get_runtime(self.app).open_context()

    def sign_in(self, role: str = "teacher") -> ApiClient:
        """Sign in as a new account of the sample school."""
        return ApiClient(self.api_url, f"test-{role}-{secrets.token_hex(6)}")

    def start_services(self) -> None:
        """Start whatever does not run, and wait until the installation works."""
        for service in self.services:
            service.start()
        for service in self.services:
            service.wait_until_listening()
        wait_until(self._is_bucket_writable, interval_seconds=0.5)
        wait_until(lambda: requests.get(f"{self.api_url}/health", timeout=TIMEOUT_SECONDS).ok)

    def _is_bucket_writable(self) -> bool:
        """SeaweedFS listens for some seconds before it accepts multipart uploads."""
        with suppress(BotoCoreError, ClientError):
            self.object_store.client.create_bucket(Bucket=self.object_store.bucket)
        try:
            self.object_store.put_object("probe", BytesIO(bytes(PART_SIZE_BYTES)))
            self.object_store.delete_objects(["probe"])
        except ObjectStoreError:
            return False
        return True

    def _build_variables(self, directory_port: int) -> dict[str, str]:
        database_server = f"{backing_services.POSTGRESQL_USER}@{LOOPBACK_HOST}"
        directory_url = f"http://{LOOPBACK_HOST}:{directory_port}"
        return {
            "DATABASE_URL": f"postgresql://{database_server}:{self.postgresql.port}/ranzen",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis.port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.api_url,
            "TRUSTED_PROXY_COUNT": "0",
            "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{self.seaweedfs.port}",
            "S3_BUCKET": "ranzen",
            "S3_ACCESS_KEY_ID": backing_services.S3_ACCESS_KEY_ID,
            "S3_SECRET_ACCESS_KEY": backing_services.S3_SECRET_ACCESS_KEY,
            "CLAMD_HOST": LOOPBACK_HOST,
            "CLAMD_PORT": str(self.clamd.port),
            "DIRECTORY_ISSUER": directory_url,
            "DIRECTORY_API_URL": f"{directory_url}/v1",
            "DIRECTORY_CLIENT_ID": "ranzen-test",
            "DIRECTORY_CLIENT_SECRET": "ranzen-test-secret",
        }


@contextmanager
def start_stack(api_worker_count: int = 2, **variables: str) -> Iterator[Stack]:
    """`variables` override the server's environment variables, such as MAIL_SERVER."""
    with TemporaryDirectory(prefix="ranzen-stack-") as name, ExitStack() as exit_stack:
        directory = Path(name)
        # PostgreSQL may run as another user.
        directory.chmod(0o711)
        stack = Stack(directory, api_worker_count, variables)
        for service in stack.services:
            exit_stack.callback(service.kill)
            service.start()
        database_url = stack.settings.database_url
        wait_until(lambda: _try_create_database(database_url))
        migrate_database(database_url)
        stack.start_services()
        yield stack


def _try_create_database(database_url: str) -> bool:
    try:
        create_database(database_url)
    except OperationalError:
        return False
    return True
