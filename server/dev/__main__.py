"""Runs the development server: the API, the Celery worker with beat, and the fake directory."""

import argparse
import os
import signal
import subprocess
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory
from uuid import uuid4

from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.database import create_database, create_temporary_database, migrate_database
from dev.processes import build_api_command, build_celery_command, stop_process_trees
from dev.sample_content.loading import load_sample_content
from dev.settings import DEV_HOST, FAKE_DIRECTORY_URL, PORT, DevSettings
from ranzen.adapters.redis import create_redis_client
from ranzen.settings import SERVER_DIRECTORY, load_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def main() -> None:
    options = parse_options()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)

    with ExitStack() as exit_stack:
        prepare_services(exit_stack, is_temporary=options.temporary)
        settings = load_settings(DevSettings)
        settings.dev_data_directory.mkdir(parents=True, exist_ok=True)
        migrate_database(settings.database_url)
        if not options.no_sample_content:
            load_sample_content(settings)

        processes: list[subprocess.Popen[bytes]] = []
        exit_stack.callback(stop_process_trees, processes)
        for command in build_commands(settings):
            processes.append(subprocess.Popen(command, cwd=SERVER_DIRECTORY))
        process_id, _ = os.wait()
        commands = [process.args for process in processes if process.pid == process_id]
        sys.exit(f"A server process ended unexpectedly: {commands}")


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--no-sample-content", action="store_true", help="start with no files")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database, Redis key prefix and data directory, and remove them at exit",
    )
    return parser.parse_args()


def exit_on_signal(_signal_number: int, _frame: object) -> None:
    # The terminal and npm both forward one Ctrl-C. The second must not interrupt the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def prepare_services(exit_stack: ExitStack, *, is_temporary: bool) -> None:
    """Check Redis and create the database, or exit with one line that names the service."""
    settings = load_settings(DevSettings)
    try:
        redis = create_redis_client(settings)
        redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Redis is unavailable. Start it or set REDIS_URL. ({error})")
    try:
        if is_temporary:
            configure_temporary_services(exit_stack, settings, redis)
        else:
            create_database(settings.database_url)
    except (DBAPIError, ArgumentError) as error:
        cause = str(error.__cause__ or error).splitlines()[0]
        sys.exit(f"PostgreSQL is unavailable. Start it or set DATABASE_URL. ({cause})")


def configure_temporary_services(
    exit_stack: ExitStack, settings: DevSettings, redis: Redis
) -> None:
    key_prefix = f"ranzen-temporary-{uuid4().hex}"
    exit_stack.callback(delete_redis_keys, redis, key_prefix)
    os.environ.update(
        DATABASE_URL=exit_stack.enter_context(create_temporary_database(settings.database_url)),
        DEV_DATA_DIRECTORY=exit_stack.enter_context(TemporaryDirectory(prefix="ranzen-")),
        REDIS_KEY_PREFIX=key_prefix,
    )


def delete_redis_keys(redis: Redis, key_prefix: str) -> None:
    for key in redis.scan_iter(f"*{key_prefix}*"):
        redis.delete(key)


def build_commands(settings: DevSettings) -> list[list[str]]:
    schedule_path = settings.dev_data_directory / f"beat-schedule-{PORT}"
    commands = [
        build_api_command("dev", f"{DEV_HOST}:{PORT}", worker_count=1),
        build_celery_command(
            "dev", "worker", "--concurrency", "2", "--beat", "--schedule", str(schedule_path)
        ),
    ]
    if settings.directory_issuer == FAKE_DIRECTORY_URL:
        commands.append([sys.executable, "-m", "dev.fake_directory"])
    return commands


if __name__ == "__main__":
    main()
