"""Commands and configuration for private instances of the services that the server needs."""

import json
import os
import re
import shutil
import signal
import subprocess
from pathlib import Path

from dev.fake_virus_scanner import EICAR, EICAR_SIGNATURE
from dev.stack.service_process import LOOPBACK_HOST, ServiceProcess, allocate_port
from ranzen.settings import SERVER_DIRECTORY

S3_ACCESS_KEY_ID = "ranzen-test"
S3_SECRET_ACCESS_KEY = "ranzen-test-secret"
POSTGRESQL_USER = "ranzen"


def find_program(name: str) -> str:
    """Search PATH, then the directories in which Debian installs servers."""
    postgresql_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    directories = [os.environ["PATH"], "/usr/sbin", *map(str, postgresql_directories)]
    program_path = shutil.which(name, path=os.pathsep.join(directories))
    if program_path is None:
        raise FileNotFoundError(f"program={name} is not on PATH; see docs/server.md")
    return program_path


def configure_clamd(directory: Path) -> ServiceProcess:
    """Use the shipped configuration with a signature database of one line."""
    port = allocate_port()
    directory.mkdir()
    (directory / "eicar.ndb").write_text(f"{EICAR_SIGNATURE}:0:*:{EICAR.hex()}\n")
    configuration = (SERVER_DIRECTORY / "deploy" / "clamd.conf").read_text()
    for option, value in {"TCPSocket": port, "DatabaseDirectory": directory}.items():
        configuration = re.sub(rf"(?m)^{option} .*", f"{option} {value}", configuration)
    (directory / "clamd.conf").write_text(f"{configuration}TemporaryDirectory {directory}\n")
    return ServiceProcess([find_program("clamd"), "--config-file=clamd.conf"], directory, port)


def configure_seaweedfs(directory: Path) -> ServiceProcess:
    port = allocate_port()
    directory.mkdir()
    identity = {
        "name": "ranzen",
        "credentials": [{"accessKey": S3_ACCESS_KEY_ID, "secretKey": S3_SECRET_ACCESS_KEY}],
        "actions": ["Admin", "Read", "Write", "List"],
    }
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    command = [
        *(find_program("weed"), "server", f"-dir={directory}"),
        *(f"-ip={LOOPBACK_HOST}", f"-ip.bind={LOOPBACK_HOST}"),
        *("-master.telemetry=false", "-master.peers=none", "-master.volumeSizeLimitMB=1024"),
        *("-volume.max=100", "-volume.preStopSeconds=0"),
        *("-s3", "-s3.config=s3.json", f"-s3.port={port}", "-s3.port.iceberg=0"),
        *(f"-{server}.port={allocate_port()}" for server in ("master", "volume", "filer")),
        *(
            f"-{server}.port.grpc={allocate_port()}"
            for server in ("master", "volume", "filer", "s3")
        ),
    ]
    return ServiceProcess(command, directory, port)


def configure_redis(directory: Path) -> ServiceProcess:
    """Without persistence, so a restart empties it."""
    port = allocate_port()
    options = ["--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return ServiceProcess([find_program("redis-server"), *options], directory, port)


def configure_postgresql(directory: Path) -> ServiceProcess:
    port = allocate_port()
    directory.mkdir()
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    if user:
        shutil.chown(directory, user)
    subprocess.run(
        [
            *(find_program("initdb"), "--pgdata=data", f"--username={POSTGRESQL_USER}"),
            *("--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"),
        ],
        cwd=directory,
        user=user,
        check=True,
        stdout=subprocess.DEVNULL,
    )
    command = [
        *(find_program("postgres"), "-D", "data", "-h", LOOPBACK_HOST, "-p", str(port), "-k", ""),
        # Usual values for a small server on SSDs.
        *("--shared_buffers=1GB", "--max_wal_size=4GB", "--random_page_cost=1.1"),
        "--max_connections=200",
    ]
    # SIGQUIT ends all backends at once, and the next start runs crash recovery.
    return ServiceProcess(command, directory, port, user=user, kill_signal=signal.SIGQUIT)
