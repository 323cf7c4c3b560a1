"""Finds one page of matches, ranked name, tag, content and then by the time of change."""

from collections.abc import Mapping, Sequence
from enum import IntEnum
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Connection,
    Integer,
    Label,
    SQLColumnExpression,
    Subquery,
    Text,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    true,
)

from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow, PagedStatement, encode_cursor
from ranzen.permissions.expressions import build_any_filter
from ranzen.permissions.visibility import VisibleScope
from ranzen.search.filters import IS_SEARCHABLE, get_filter_parameters, get_query_filters
from ranzen.search.matching import (
    STATEMENT_CACHE_SIZE,
    TermFrequency,
    TermMatcher,
    TermTemplate,
    get_templates,
    get_term_parameters,
)
from ranzen.search.models import SearchChunk
from ranzen.search.schemas import SearchQuery


class Rank(IntEnum):
    CONTENT = 0
    TAG = 1
    NAME = 2
    NAME_START = 3


def fetch_matches(
    context: ServiceContext,
    scope: VisibleScope,
    matchers: Sequence[TermMatcher],
    query: SearchQuery,
) -> tuple[list[UUID], str | None]:
    """Return the node ids of one page, and the next cursor."""
    connection, terms = context.session.connection(), get_templates(matchers)
    parameters = {
        "query_text": " ".join(matcher.folded_text for matcher in matchers),
        **scope.parameters,
        **get_filter_parameters(query),
        **get_term_parameters(matchers),
    }
    if terms and all(term.is_frequent for term in terms):
        rows, next_cursor = _fetch_frequent_matches(connection, terms, query, parameters)
    else:
        statement = _build_match_statement(terms, get_query_filters(query))
        rows, next_cursor = statement.fetch_page(connection, query, **parameters)
    # A node that is renamed between two statements can be in both results.
    return list(dict.fromkeys(row.id for row in rows)), next_cursor


def _fetch_frequent_matches(
    connection: Connection,
    terms: tuple[TermTemplate, ...],
    query: SearchQuery,
    parameters: Mapping[str, object],
) -> tuple[Sequence[AnyRow], str | None]:
    """Frequent terms alone narrow nothing. Content ranks last, so it only fills up the page."""
    filters = get_query_filters(query)
    label_statement = _build_label_statement(terms, filters)
    label_rows, next_cursor = label_statement.fetch_page(connection, query, **parameters)
    if next_cursor:
        return label_rows, next_cursor

    free_count = query.limit - len(label_rows)
    content_rows, next_cursor = _build_content_statement(terms, filters).fetch_page(
        connection, query.model_copy(update={"limit": max(free_count, 1)}), **parameters
    )
    if content_rows and free_count == 0:
        _, *sort_key_values = label_rows[-1]
        return label_rows, encode_cursor(*sort_key_values)
    return [*label_rows, *content_rows], next_cursor


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_match_statement(
    terms: tuple[TermTemplate, ...], filters: tuple[ColumnElement[bool], ...]
) -> PagedStatement:
    """Select the visible nodes that match all `terms` and `filters`."""
    index_filters = [_build_index_filter(term) for term in terms if not term.is_frequent]
    rank = _build_rank(terms).label("rank")
    candidates = _sort_candidates([*filters, *index_filters], rank)
    return _filter_candidates(candidates, terms, candidates.c.rank)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_label_statement(
    terms: tuple[TermTemplate, ...], filters: tuple[ColumnElement[bool], ...]
) -> PagedStatement:
    """Select the rows of `_build_match_statement` whose name and tags contain all `terms`."""
    has_all_terms = _build_substring_filter(Node.search_labels, terms)
    if not any(term.has_trigram for term in terms):
        # IS TRUE keeps PostgreSQL from reading the whole index of names and tags.
        has_all_terms = has_all_terms.is_(True)
    statement = select(Node.id).where(IS_SEARCHABLE, *filters, has_all_terms)
    sort_keys = (_build_rank(terms), Node.updated_at, Node.id)
    return PagedStatement(statement, sort_keys, is_descending=True)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_content_statement(
    terms: tuple[TermTemplate, ...], filters: tuple[ColumnElement[bool], ...]
) -> PagedStatement:
    """Select the other rows of `_build_match_statement`, for frequent `terms`.

    They share one rank, and sorting all visible nodes without it takes half the time.
    """
    candidates = _sort_candidates(filters)
    is_content_match = ~_build_substring_filter(candidates.c.search_labels, terms)
    rank = literal_column(str(Rank.CONTENT.value), Integer)
    return _filter_candidates(candidates, terms, rank, is_content_match)


def _sort_candidates(conditions: Sequence[ColumnElement[bool]], *ranks: Label[int]) -> Subquery:
    sort_keys = (*ranks, Node.updated_at, Node.id)
    return (
        # PostgreSQL sorts twice as fast when no column of variable length precedes a sort key.
        select(*sort_keys, Node.current_version_id, Node.search_labels)
        .where(IS_SEARCHABLE, *conditions)
        .order_by(*(key.desc() for key in sort_keys))
        # Keeps PostgreSQL from moving the outer conditions below the sort.
        .offset(literal_column("0"))
        .subquery()
    )


def _filter_candidates(
    candidates: Subquery,
    terms: Sequence[TermTemplate],
    rank: ColumnElement[int],
    *conditions: ColumnElement[bool],
) -> PagedStatement:
    """The rank does not depend on content, so chunks are tested only until the page is full."""
    chunk_filters = (
        _build_chunk_filter(candidates, term) for term in terms if term.needs_chunk_filter
    )
    statement = select(candidates.c.id).where(*conditions, *chunk_filters)
    sort_keys = (rank, candidates.c.updated_at, candidates.c.id)
    return PagedStatement(statement, sort_keys, is_descending=True)


def _build_rank(terms: Sequence[TermTemplate]) -> ColumnElement[int]:
    query_text = bindparam("query_text", type_=Text)
    # Most candidates have the lowest rank, so it is tested first.
    return case(
        (~_build_substring_filter(Node.search_labels, terms), Rank.CONTENT.value),
        (func.starts_with(Node.search_name, query_text), Rank.NAME_START.value),
        (_build_substring_filter(Node.search_name, terms), Rank.NAME.value),
        else_=Rank.TAG.value,
    )


def _build_index_filter(term: TermTemplate) -> ColumnElement[bool]:
    version_ids = select(SearchChunk.version_id).where(term.build_index_filter())
    # With ANY, indexes serve both sides of the OR. With IN, each visible node probes a hash table.
    if term.frequency is TermFrequency.RARE and term.has_trigram:
        is_in_content = build_any_filter(Node.current_version_id, version_ids)
    else:
        is_in_content = Node.current_version_id.in_(version_ids)
    return _build_substring_filter(Node.search_labels, [term]) | is_in_content


def _build_chunk_filter(candidates: Subquery, term: TermTemplate) -> ColumnElement[bool]:
    # PostgreSQL may turn EXISTS into a scan of all chunks, but never a subquery with a limit.
    is_in_content = (
        select(true())
        .where(SearchChunk.version_id == candidates.c.current_version_id, term.build_chunk_filter())
        .limit(1)
        .scalar_subquery()
    )
    return _build_substring_filter(candidates.c.search_labels, [term]) | is_in_content


def _build_substring_filter(
    column: SQLColumnExpression[str], terms: Sequence[TermTemplate]
) -> ColumnElement[bool]:
    return and_(true(), *(column.like(term.bind_text("like_pattern")) for term in terms))
