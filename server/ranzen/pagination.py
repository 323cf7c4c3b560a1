"""Keyset pagination. A cursor holds the sort key values of the last row of a page."""

import operator
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from types import GenericAlias
from typing import Any, Generic, TypeVar

import sqlalchemy as sa
from pydantic import ConfigDict, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy.orm import Session

from ranzen.errors import ValidationFailedError
from ranzen.schemas import ApiModel, RequestModel, reject_unstorable_text

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 1000

ItemT = TypeVar("ItemT")
AnyRow = sa.Row[*tuple[Any, ...]]
AnySelect = sa.Select[*tuple[Any, ...]]
SortKeys = Sequence[sa.SQLColumnExpression[Any]]


class PageQuery(RequestModel):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    # Looking for the source of each `Page[...]` would add seconds to every process start.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[ItemT]
    next_cursor: str | None = None


class PagedStatement:
    """A statement with its sort order. On a hot path, build it once and pass `parameters`.

    `sort_keys` must be non-null and unique together, so end them with the primary key. Their
    values are appended to each row: read a row by name or index instead of unpacking it.
    """

    def __init__(
        self, statement: AnySelect, sort_keys: SortKeys, *, is_descending: bool = False
    ) -> None:
        columns: list[sa.Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
        ]
        self._value_types = [column.type.python_type for column in columns]
        self._position = sa.tuple_(*sort_keys)
        self._follows = operator.lt if is_descending else operator.gt
        self._first_page = (
            statement.add_columns(*columns)
            .order_by(*(column.desc() if is_descending else column.asc() for column in columns))
            .limit(sa.bindparam("row_limit"))
        )

    def fetch_page(
        self, session: Session | sa.Connection, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the rows of one page and the cursor of the next."""
        statement = self._first_page
        if query.cursor:
            values = decode_cursor(query.cursor, *self._value_types)
            statement = statement.where(self._follows(self._position, values))
        rows = session.execute(statement, {**parameters, "row_limit": query.limit + 1}).all()
        if len(rows) <= query.limit:
            return rows, None
        return rows[:-1], encode_cursor(*rows[-2][-len(self._value_types) :])


def fetch_page(
    session: Session,
    statement: AnySelect,
    query: PageQuery,
    sort_keys: SortKeys,
    *,
    is_descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Shorthand for a `PagedStatement` that is used once."""
    paged_statement = PagedStatement(statement, sort_keys, is_descending=is_descending)
    return paged_statement.fetch_page(session, query)


def encode_cursor(*values: object) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, *value_types: type) -> tuple[Any, ...]:
    try:
        values = _get_tuple_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
        reject_unstorable_text(values)
        if any(isinstance(value, int) and value.bit_length() > 63 for value in values):
            raise ValueError("integer exceeds BIGINT")
    except ValueError as error:
        raise ValidationFailedError("cursor was not issued for this list") from error
    return values


@cache
def _get_tuple_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    tuple_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(tuple_type)
