"""Finds one page of matches, ranked name, tag, content and then by the time of change."""

from collections.abc import Sequence
from enum import IntEnum

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    func,
    literal_column,
    select,
    true,
)

from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow, PageQuery, fetch_page
from ranzen.search.matching import TermMatcher
from ranzen.search.models import SearchChunk


class Rank(IntEnum):
    CONTENT = 0
    TAG = 1
    NAME = 2
    NAME_START = 3


def fetch_matches(
    context: ServiceContext,
    candidate_filter: ColumnElement[bool],
    matchers: Sequence[TermMatcher],
    query: PageQuery,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return the `id` and `ancestor_ids` of one page, and the next cursor.

    Rare terms narrow the candidates through the index. The rank does not depend on content, so
    frequent terms are tested on the sorted candidates, and only until the page is full.
    """
    rare_term_filters = [
        _build_substring_filter(Node.search_labels, [matcher])
        | Node.current_version_id.in_(select(SearchChunk.version_id).where(matcher.index_filter))
        for matcher in matchers
        if matcher.index_filter is not None
    ]
    rank = _build_rank(matchers).label("rank")
    candidates = (
        select(Node.id, Node.ancestor_ids, Node.current_version_id, Node.search_labels)
        .add_columns(rank, Node.updated_at)
        .where(candidate_filter, *rare_term_filters)
        .order_by(rank.desc(), Node.updated_at.desc(), Node.id.desc())
        # Keeps PostgreSQL from moving the outer conditions below the sort.
        .offset(literal_column("0"))
        .subquery()
    )
    frequent_term_filters = [
        _build_frequent_term_filter(candidates, matcher)
        for matcher in matchers
        if matcher.index_filter is None
    ]
    statement = select(candidates.c.id, candidates.c.ancestor_ids).where(*frequent_term_filters)
    sort_keys = (candidates.c.rank, candidates.c.updated_at, candidates.c.id)
    return fetch_page(context.session, statement, query, sort_keys, is_descending=True)


def _build_rank(matchers: Sequence[TermMatcher]) -> ColumnElement[int]:
    query_text = " ".join(matcher.folded_text for matcher in matchers)
    return case(
        (func.starts_with(Node.search_name, query_text), Rank.NAME_START.value),
        (_build_substring_filter(Node.search_name, matchers), Rank.NAME.value),
        (_build_substring_filter(Node.search_labels, matchers), Rank.TAG.value),
        else_=Rank.CONTENT.value,
    )


def _build_frequent_term_filter(candidates: Subquery, matcher: TermMatcher) -> ColumnElement[bool]:
    # PostgreSQL may turn EXISTS into a scan of all chunks, but never a subquery with a limit.
    is_in_content = (
        select(true())
        .where(SearchChunk.version_id == candidates.c.current_version_id, matcher.chunk_filter)
        .limit(1)
        .scalar_subquery()
    )
    return _build_substring_filter(candidates.c.search_labels, [matcher]) | is_in_content


def _build_substring_filter(
    column: SQLColumnExpression[str], matchers: Sequence[TermMatcher]
) -> ColumnElement[bool]:
    return and_(true(), *(func.strpos(column, matcher.folded_text) > 0 for matcher in matchers))
