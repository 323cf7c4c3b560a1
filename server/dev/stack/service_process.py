import secrets
import signal
import socket
import subprocess
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

import psutil

from dev.processes import stop_process_trees
from dev.stack.waiting import wait_until

LOOPBACK_HOST = "127.0.0.1"
# Below the ephemeral range, so no outgoing connection takes a port while its service is down.
PORT_RANGE = range(20_000, 32_000)

_allocated_ports: set[int] = set()


def allocate_port() -> int:
    while True:
        port = secrets.choice(PORT_RANGE)
        if port not in _allocated_ports and _can_bind(port):
            _allocated_ports.add(port)
            return port


def _can_bind(port: int) -> bool:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError:
        return False
    return True


@dataclass
class ServiceProcess:
    """A service that a test can kill and start again on the same port and data."""

    command: Sequence[str]
    # The working directory, which also holds the log.
    directory: Path
    port: int | None = None
    environment: Mapping[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        """Start the process unless it runs. It need not accept connections yet."""
        if self._process is not None:
            return
        self.directory.mkdir(exist_ok=True)
        with (self.directory / "output.log").open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=log_file,
            )

    def kill(self) -> None:
        """End the process and its children without any clean-up, as in a crash."""
        if self._process is not None:
            stop_process_trees([self._process], self.kill_signal)
            self._process = None

    def wait_until_listening(self) -> None:
        wait_until(self._is_listening)

    def list_child_processes(self) -> list[psutil.Process]:
        """For gunicorn, these are the workers."""
        return psutil.Process(self._process.pid).children() if self._process else []

    def read_cpu_seconds(self) -> float:
        """Return the CPU time of the process and its children, ended ones included."""
        assert self._process is not None
        processes = [psutil.Process(self._process.pid), *self.list_child_processes()]
        return sum(
            times.user + times.system + times.children_user + times.children_system
            for times in (process.cpu_times() for process in processes)
        )

    def read_log(self) -> str:
        return (self.directory / "output.log").read_text(errors="replace")

    def raise_if_exited(self) -> None:
        """Report a crash once. The next `start` replaces the process, so later tests can pass."""
        if self._process is None or self._process.poll() is not None:
            self._process = None
            raise RuntimeError(f"command={self.command} is not running:\n{self.read_log()}")

    def _is_listening(self) -> bool:
        self.raise_if_exited()
        with socket.socket() as probe:
            return self.port is None or probe.connect_ex((LOOPBACK_HOST, self.port)) == 0
