"""Paging and name search for the portal's lists."""

from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true
from sqlalchemy.dialects.postgresql import array

from ranzen.context import ServiceContext
from ranzen.pagination import AnySelect, Page, PageQuery, fetch_page
from ranzen.schemas import ApiModel
from ranzen.search.terms import parse_terms

ModelT = TypeVar("ModelT", bound=ApiModel)


def build_name_filter(text: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match the rows in whose `columns` each term of `text` occurs, in any German spelling."""
    search_text = func.build_search_text(array(columns))
    return and_(
        true(), *(func.strpos(search_text, term.folded_text) > 0 for term in parse_terms(text))
    )


def load_page(
    context: ServiceContext,
    item_model: type[ModelT],
    statement: AnySelect,
    query: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = False,
) -> Page[ModelT]:
    """`statement` selects one column for each field of `item_model`."""
    rows, next_cursor = fetch_page(
        context.session, statement, query, sort_keys, is_descending=is_descending
    )
    return Page(items=[item_model.model_validate(row) for row in rows], next_cursor=next_cursor)
