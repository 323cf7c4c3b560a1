import os
import runpy
import socket
import subprocess

import pytest

from dev.processes import build_api_command
from ranzen.adapters.job_queue import create_celery


@pytest.fixture
def empty_environment(monkeypatch):
    monkeypatch.setattr(os, "environ", {})


@pytest.mark.parametrize("entry_module", ["ranzen.wsgi", "ranzen.worker"])
@pytest.mark.parametrize("variable", ["SECRET_KEY", "S3_BUCKET", "CLAMD_HOST", "DIRECTORY_ISSUER"])
def test_entry_refuses_to_start_without_a_required_setting(
    empty_environment, entry_module, variable
):
    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        runpy.run_module(entry_module)


def test_short_secret_is_refused_without_being_printed(empty_environment):
    os.environ["SECRET_KEY"] = "hunter2"

    with pytest.raises(SystemExit, match=r"SECRET_KEY: [^;]*at least 32") as exit_info:
        runpy.run_module("ranzen.wsgi")

    assert "hunter2" not in str(exit_info.value)


def test_worker_processes_share_no_connections_and_lose_no_job(settings):
    configuration = create_celery(settings).conf

    assert configuration.worker_pool_start_method == "spawn"
    assert configuration.task_acks_late
    assert configuration.task_reject_on_worker_lost


def test_api_exits_if_its_port_is_in_use():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = build_api_command("ranzen", f"127.0.0.1:{listener.getsockname()[1]}", 1)

        result = subprocess.run(command, capture_output=True, text=True, timeout=60)

    assert "Address already in use" in result.stderr
    assert result.returncode == 1
