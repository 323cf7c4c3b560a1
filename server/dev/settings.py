"""Defaults for a developer's machine. An environment variable overrides each of them."""

import os
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr

from ranzen.settings import SERVER_DIRECTORY, LogLevel, Settings

PORT = int(os.environ.get("PORT") or 8000)
DIRECTORY_PORT = PORT + 1
# All interfaces by default, so that a phone on the same network can connect.
DEV_HOST = os.environ.get("DEV_HOST") or "0.0.0.0"
PUBLIC_URL = os.environ.get("PUBLIC_URL") or f"http://127.0.0.1:{PORT}"
FAKE_DIRECTORY_URL = f"http://{urlsplit(PUBLIC_URL).hostname}:{DIRECTORY_PORT}"


class DevSettings(Settings):
    database_url: str = "postgresql:///ranzen_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = f"ranzen-dev-{PORT}"
    secret_key: SecretStr = SecretStr("dev-secret-key-that-protects-nothing")
    public_url: str = PUBLIC_URL
    trusted_proxy_count: int = 0
    log_level: LogLevel = "WARNING"
    object_retention_hours: int = 0

    directory_issuer: str = FAKE_DIRECTORY_URL
    directory_api_url: str = f"{FAKE_DIRECTORY_URL}/v1"
    directory_client_id: str = "ranzen-dev"
    directory_client_secret: SecretStr = SecretStr("ranzen-dev-secret")

    dev_data_directory: Path = SERVER_DIRECTORY / ".data"
