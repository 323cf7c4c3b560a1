"""The declarative base, shared column types and the engine."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column

from ranzen.clock import get_current_time

CONNECT_TIMEOUT_SECONDS = 5
TCP_TIMEOUT_MILLISECONDS = 30_000
ID_ARRAY = ARRAY(sa.Uuid(), dimensions=1)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
ByteCount = Annotated[int, mapped_column(sa.BigInteger)]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: sa.Text,
        datetime: sa.DateTime(timezone=True),
        StrEnum: sa.Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
        list[str]: ARRAY(sa.Text, dimensions=1),
        list[UUID]: ID_ARRAY,
        dict[str, Any]: JSONB,
    }


def build_id_filter(
    column: sa.SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> sa.ColumnElement[bool]:
    """Like `column.in_(ids)` with one array parameter, so the number of ids has no limit."""
    return column == sa.any_(sa.literal(list(ids), ID_ARRAY))


def parse_database_url(database_url: str) -> sa.URL:
    """Select psycopg 3 for a plain `postgresql://` address."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 2) -> sa.Engine:
    return sa.create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        # Overflow connections close after each use, and opening them slows a busy server further.
        max_overflow=0,
        pool_pre_ping=True,
        # Statements are prepared per connection, so reusing the last one finds more of them.
        pool_use_lifo=True,
        # Parameters hold file names and tokens, which must not reach the log with an exception.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Ends a connection to a host that has vanished, as after a failover.
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
            # JIT compilation takes longer than any query of this server.
            "options": "-c timezone=UTC -c jit=off",
        },
    )
