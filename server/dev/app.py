"""Builds the application with a fake for each service that has no configured address."""

import os

from dev.fake_object_store import FakeObjectStore
from dev.fake_virus_scanner import FakeVirusScanner
from dev.settings import DevSettings
from ranzen.adapters import Adapters
from ranzen.adapters.broadcast import RedisBroadcast
from ranzen.adapters.job_queue import CeleryJobQueue
from ranzen.adapters.object_store import ObjectStore
from ranzen.adapters.redis import create_socket_manager
from ranzen.adapters.s3 import S3ObjectStore
from ranzen.adapters.user_directory import SchulconnexDirectory
from ranzen.adapters.virus_scanner import ClamdVirusScanner, VirusScanner
from ranzen.app import create_app
from ranzen.settings import ClamdSettings, S3Settings, load_settings
from ranzen.web.application import Application


def create_dev_app() -> Application:
    settings = load_settings(DevSettings)
    return create_app(settings, create_dev_adapters(settings))


def create_dev_adapters(settings: DevSettings) -> Adapters:
    return Adapters(
        object_store=_create_object_store(settings),
        virus_scanner=_create_virus_scanner(),
        # The real client, which by default talks HTTP to the fake directory.
        user_directory=SchulconnexDirectory(settings),
        job_queue=CeleryJobQueue(settings),
        socket_manager=create_socket_manager(settings),
        broadcast=RedisBroadcast(settings),
    )


def _create_object_store(settings: DevSettings) -> ObjectStore:
    if os.environ.get("S3_ENDPOINT_URL"):
        return S3ObjectStore(load_settings(S3Settings))
    return FakeObjectStore(settings.dev_data_directory)


def _create_virus_scanner() -> VirusScanner:
    if os.environ.get("CLAMD_HOST"):
        return ClamdVirusScanner(load_settings(ClamdSettings))
    return FakeVirusScanner()
