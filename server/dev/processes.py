"""Child processes that are stopped together with everything that they started."""

import signal
import subprocess
import sys
from collections.abc import Iterable
from contextlib import suppress

import psutil

from ranzen.settings import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 3


def build_api_command(entry_package: str, address: str, worker_count: int) -> list[str]:
    return [
        *(sys.executable, "-m", "gunicorn", f"{entry_package}.wsgi:app"),
        *("--config", str(SERVER_DIRECTORY / "deploy" / "gunicorn.conf.py")),
        *("--bind", address, "--workers", str(worker_count)),
        *("--graceful-timeout", "1", "--timeout", "120", "--log-level", "warning"),
    ]


def build_celery_command(entry_package: str, *arguments: str) -> list[str]:
    return [
        sys.executable,
        "-m",
        "celery",
        "--quiet",
        "--app",
        f"{entry_package}.worker",
        *arguments,
    ]


def stop_process_trees(
    processes: Iterable[subprocess.Popen[bytes]], stop_signal: signal.Signals = signal.SIGTERM
) -> None:
    """Signal the processes. After the timeout, kill whatever is left of them and their children."""
    running_processes = [process for process in processes if process.poll() is None]
    roots = [psutil.Process(process.pid) for process in running_processes]
    members = _list_tree_members(roots)
    for process in running_processes:
        process.send_signal(stop_signal)
    _, remaining_roots = psutil.wait_procs(roots, STOP_TIMEOUT_SECONDS)
    # A process that was still starting may have spawned more children meanwhile.
    for member in [*_list_tree_members(remaining_roots), *members]:
        with suppress(psutil.NoSuchProcess):
            member.kill()
    for process in running_processes:
        process.wait()


def _list_tree_members(roots: list[psutil.Process]) -> list[psutil.Process]:
    members = list(roots)
    for root in roots:
        with suppress(psutil.NoSuchProcess):
            members += root.children(recursive=True)
    return members
