"""Builds the application on the real services. Nothing here can select a fake."""

from flask import Flask

from ranzen.adapters import Adapters
from ranzen.adapters.broadcast import RedisBroadcast
from ranzen.adapters.job_queue import CeleryJobQueue
from ranzen.adapters.redis import create_socket_manager
from ranzen.adapters.s3 import S3ObjectStore
from ranzen.adapters.user_directory import SchulconnexDirectory
from ranzen.adapters.virus_scanner import ClamdVirusScanner
from ranzen.app import create_app
from ranzen.settings import ClamdSettings, S3Settings, Settings


class ProductionSettings(Settings, S3Settings, ClamdSettings):
    pass


def create_production_app(settings: ProductionSettings) -> Flask:
    adapters = Adapters(
        object_store=S3ObjectStore(settings),
        virus_scanner=ClamdVirusScanner(settings),
        user_directory=SchulconnexDirectory(settings),
        job_queue=CeleryJobQueue(settings),
        socket_manager=create_socket_manager(settings),
        broadcast=RedisBroadcast(settings),
    )
    return create_app(settings, adapters)
