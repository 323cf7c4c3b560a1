"""Configuration, read from environment variables with the upper-case field names."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=20, ge=1)
    redis_url: str
    # Lets several installations share one Redis database.
    redis_key_prefix: str = "ranzen"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    trusted_proxy_count: int = Field(default=1, ge=0)
    log_level: LogLevel = "INFO"
    # Deleted content outlives its rows by this time, so a database dump finds all its objects.
    object_retention_hours: int = Field(default=48, ge=0)

    directory_issuer: str
    directory_api_url: str
    directory_client_id: str
    directory_client_secret: SecretStr

    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "Ranzen <ranzen@localhost>"

    privacy_url: str | None = None
    legal_url: str | None = None
    web_asset_directory: Path = SERVER_DIRECTORY.parent / "editor" / "dist"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


class S3Settings(EnvironmentSettings):
    s3_endpoint_url: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str = "us-east-1"
    s3_server_side_encryption: bool = True


class ClamdSettings(EnvironmentSettings):
    clamd_host: str
    clamd_port: int = 3310
    clamd_timeout_seconds: float = 660


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with the names of invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
