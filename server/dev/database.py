"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, text

from ranzen.database import create_database_engine, parse_database_url
from ranzen.settings import SERVER_DIRECTORY


def replace_database_name(database_url: str, name: str) -> str:
    url = parse_database_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(parse_database_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        lookup = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": name}):
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING UTF8 TEMPLATE template0")
            )


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, empty database on the server of `server_url`."""
    name = f"ranzen_temporary_{uuid4().hex}"
    database_url = replace_database_name(server_url, name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()
