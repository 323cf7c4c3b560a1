"""Clients of external services, each behind a protocol so that an entry point can choose it."""

from dataclasses import dataclass

from socketio import Manager

from ranzen.adapters.broadcast import Broadcast
from ranzen.adapters.job_queue import JobQueue
from ranzen.adapters.object_store import ObjectStore
from ranzen.adapters.user_directory import UserDirectory
from ranzen.adapters.virus_scanner import VirusScanner


@dataclass(frozen=True)
class Adapters:
    object_store: ObjectStore
    virus_scanner: VirusScanner
    user_directory: UserDirectory
    job_queue: JobQueue
    socket_manager: Manager
    broadcast: Broadcast
