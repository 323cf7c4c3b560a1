"""Finds one page of matches, ranked name, tag, content and then by the time of change."""

from collections.abc import Sequence
from enum import IntEnum
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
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
from ranzen.pagination import PagedStatement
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
    terms, filters = get_templates(matchers), get_query_filters(query)
    parameters = {
        "query_text": " ".join(matcher.folded_text for matcher in matchers),
        **scope.parameters,
        **get_filter_parameters(query),
        **get_term_parameters(matchers),
    }
    if _should_try_labels_first(terms):
        statement = _build_label_statement(terms, filters)
        rows, next_cursor = statement.fetch_page(context.session, query, **parameters)
        # Content ranks last, so it has no effect on a page that names and tags overflow.
        if next_cursor:
            return [row.id for row in rows], next_cursor

    statement = _build_match_statement(terms, filters)
    rows, next_cursor = statement.fetch_page(context.session, query, **parameters)
    return [row.id for row in rows], next_cursor


def _should_try_labels_first(terms: Sequence[TermTemplate]) -> bool:
    """Frequent terms alone narrow nothing, so the full statement would sort all visible nodes."""
    are_all_frequent = all(term.frequency is TermFrequency.FREQUENT for term in terms)
    return are_all_frequent and any(term.has_trigram for term in terms)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_label_statement(
    terms: tuple[TermTemplate, ...], filters: tuple[ColumnElement[bool], ...]
) -> PagedStatement:
    """Select the rows of `_build_match_statement` whose name and tags contain all `terms`."""
    has_all_terms = _build_substring_filter(Node.search_labels, terms)
    statement = select(Node.id).where(IS_SEARCHABLE, *filters, has_all_terms)
    sort_keys = (_build_rank(terms), Node.updated_at, Node.id)
    return PagedStatement(statement, sort_keys, is_descending=True)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_match_statement(
    terms: tuple[TermTemplate, ...], filters: tuple[ColumnElement[bool], ...]
) -> PagedStatement:
    """Select the visible nodes that match all `terms` and `filters`.

    Infrequent terms narrow the candidates through the index. The rank does not depend on content,
    so frequent terms are tested on the sorted candidates, and only until the page is full.
    """
    frequent_terms = [term for term in terms if term.frequency is TermFrequency.FREQUENT]
    infrequent_terms = [term for term in terms if term not in frequent_terms]
    rank = _build_rank(terms).label("rank")
    candidates = (
        # PostgreSQL sorts twice as fast when no column of variable length precedes a sort key.
        select(rank, Node.updated_at, Node.id, Node.current_version_id, Node.search_labels)
        .where(IS_SEARCHABLE, *filters, *map(_build_infrequent_term_filter, infrequent_terms))
        .order_by(rank.desc(), Node.updated_at.desc(), Node.id.desc())
        # Keeps PostgreSQL from moving the outer conditions below the sort.
        .offset(literal_column("0"))
        .subquery()
    )
    statement = select(candidates.c.id).where(
        *(_build_frequent_term_filter(candidates, term) for term in frequent_terms)
    )
    sort_keys = (candidates.c.rank, candidates.c.updated_at, candidates.c.id)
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


def _build_infrequent_term_filter(term: TermTemplate) -> ColumnElement[bool]:
    version_ids = select(SearchChunk.version_id).where(term.build_index_filter())
    # With ANY, indexes serve both sides of the OR. With IN, each visible node probes a hash table.
    if term.frequency is TermFrequency.RARE and term.has_trigram:
        is_in_content = build_any_filter(Node.current_version_id, version_ids)
    else:
        is_in_content = Node.current_version_id.in_(version_ids)
    return _build_substring_filter(Node.search_labels, [term]) | is_in_content


def _build_frequent_term_filter(candidates: Subquery, term: TermTemplate) -> ColumnElement[bool]:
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
