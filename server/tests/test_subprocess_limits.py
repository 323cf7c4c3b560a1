import os
import signal
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import psutil
import pytest

from dev.stack.waiting import wait_until
from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits

LIMITS = {"timeout_seconds": 60, "memory_limit_bytes": 1_000_000_000}
GEVENT_SCRIPT = """
from gevent import monkey, spawn
monkey.patch_all()
from signal import pause
from ranzen.subprocess_limits import run_with_limits
limits = {"timeout_seconds": 600, "memory_limit_bytes": 1_000_000_000}
spawn(run_with_limits, pause, **limits)
print(spawn(run_with_limits, len, bytes(5_000_000), **limits).get())
"""

seen_documents: list[str] = []


def record_document(content: str) -> list[str]:
    seen_documents.append(content)
    return seen_documents


def write_process_id_and_pause(file_path: Path) -> None:
    file_path.write_text(str(os.getpid()))
    signal.pause()


def get_fork_server_id() -> int:
    return psutil.Process(os.getppid()).ppid()


def run_nested_call() -> int:
    return run_with_limits(max, 1, 2, **LIMITS)


def kill_fork_server() -> None:
    fork_server = psutil.Process(run_with_limits(get_fork_server_id, **LIMITS))
    descendants = fork_server.children(recursive=True)
    wait_until(lambda: not any(process.is_running() for process in descendants))
    fork_server.kill()
    wait_until(lambda: fork_server.status() == psutil.STATUS_ZOMBIE)


def test_result_is_returned():
    assert run_with_limits(max, 1, 2, **LIMITS) == 2


def test_printed_text_does_not_corrupt_the_result():
    assert run_with_limits(print, "noise", **LIMITS) is None


def test_exception_is_raised_in_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        run_with_limits(int, "x", **LIMITS)


def test_child_inherits_no_secrets(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")
    kill_fork_server()

    assert run_with_limits(os.getenv, "SECRET_KEY", **LIMITS) is None


def test_endless_function_is_stopped():
    with pytest.raises(SubprocessLimitError, match="timeout_seconds"):
        run_with_limits(signal.pause, **{**LIMITS, "timeout_seconds": 0.2})


def test_excessive_allocation_is_stopped():
    with pytest.raises(SubprocessLimitError, match="memory_limit_bytes"):
        run_with_limits(bytearray, 2_000_000_000, **LIMITS)


def test_crash_is_reported():
    with pytest.raises(SubprocessLimitError, match="returncode=3"):
        run_with_limits(sys.exit, 3, **LIMITS)


def test_arguments_over_the_memory_limit_are_reported():
    with pytest.raises(SubprocessLimitError, match="memory_limit_bytes"):
        run_with_limits(len, bytes(50_000_000), timeout_seconds=60, memory_limit_bytes=40_000_000)


def test_child_sees_nothing_of_an_earlier_call():
    run_with_limits(record_document, "first", **LIMITS)

    assert run_with_limits(record_document, "second", **LIMITS) == ["second"]


def test_child_is_killed_after_its_timeout(tmp_path):
    id_path = tmp_path / "process_id"
    run_with_limits(get_fork_server_id, **LIMITS)

    with pytest.raises(SubprocessLimitError):
        run_with_limits(write_process_id_and_pause, id_path, **{**LIMITS, "timeout_seconds": 2})

    wait_until(lambda: not psutil.pid_exists(int(id_path.read_text())))


def test_killed_fork_server_is_replaced():
    kill_fork_server()

    assert run_with_limits(max, 1, 2, **LIMITS) == 2


def test_child_can_run_a_child_of_its_own():
    assert run_with_limits(run_nested_call, **LIMITS) == 2


def test_concurrent_calls_get_their_own_results():
    with ThreadPoolExecutor(8) as executor:
        results = executor.map(lambda number: run_with_limits(str, number, **LIMITS), range(24))

    assert list(results) == [str(number) for number in range(24)]


def test_waiting_call_blocks_no_other_greenlet():
    output = subprocess.check_output([sys.executable, "-c", GEVENT_SCRIPT], text=True, timeout=60)

    assert output == "5000000\n"
