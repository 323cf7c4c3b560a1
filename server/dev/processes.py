"""Child processes that are stopped together with everything that they started."""

import os
import signal
import subprocess
import sys
import time
from collections.abc import Iterable
from contextlib import suppress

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


def stop_process_groups(processes: Iterable[subprocess.Popen[bytes]]) -> None:
    """Stop processes that were started with `start_new_session=True`, and their children."""
    processes = list(processes)
    for process in processes:
        process.terminate()
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        with suppress(subprocess.TimeoutExpired):
            process.wait(deadline - time.monotonic())
        kill_process_group(process)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()
