"""Runs a search. Rights are a condition of the query, so they apply before the limit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.errors import ValidationFailedError
from ranzen.nodes.describing import describe_nodes
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow, Page
from ranzen.permissions.visibility import VisibleScope, load_visible_scope
from ranzen.search.filters import build_query_filters, build_searchable_filter
from ranzen.search.locations import load_locations
from ranzen.search.matching import MIN_INFIX_LENGTH, TermMatcher, build_term_matcher
from ranzen.search.models import SearchChunk
from ranzen.search.ranking import fetch_matches
from ranzen.search.schemas import SearchQuery, SearchResult, Snippet
from ranzen.search.snippets import compile_highlight_pattern, cut_snippet, find_highlights
from ranzen.search.terms import parse_terms

MAX_TERM_COUNT = 32
RECENT_FILE_COUNT = 20


def search_nodes(context: ServiceContext, actor: Actor, query: SearchQuery) -> Page[SearchResult]:
    terms = parse_terms(query.q)
    if len(terms) > MAX_TERM_COUNT:
        raise ValidationFailedError(f"q has {len(terms)} terms, expected at most {MAX_TERM_COUNT}")
    filters = build_query_filters(actor, query)
    if not terms and not filters:
        return Page(items=[])

    matchers = [build_term_matcher(context, term) for term in terms]
    scope = load_visible_scope(context, actor)
    candidate_filter = and_(build_searchable_filter(scope), *filters)
    rows, next_cursor = fetch_matches(context, candidate_filter, matchers, query)
    return Page(items=_describe_results(context, scope, rows, matchers), next_cursor=next_cursor)


def list_recent_files(context: ServiceContext, actor: Actor) -> Page[SearchResult]:
    scope = load_visible_scope(context, actor)
    rows = context.session.execute(
        select(Node.id, Node.ancestor_ids)
        .where(build_searchable_filter(scope), Node.is_file)
        .order_by(Node.updated_at.desc(), Node.id)
        .limit(RECENT_FILE_COUNT)
    ).all()
    return Page(items=_describe_results(context, scope, rows, matchers=[]))


def _describe_results(
    context: ServiceContext,
    scope: VisibleScope,
    rows: Sequence[AnyRow],
    matchers: Sequence[TermMatcher],
) -> list[SearchResult]:
    if not rows:
        return []
    nodes = describe_nodes(context, scope.actor, [row.id for row in rows])
    locations = load_locations(context, scope, {row.id: row.ancestor_ids for row in rows})
    snippets = _load_snippets(context, list(nodes), matchers)
    pattern = compile_highlight_pattern(matcher.folded_text for matcher in matchers)
    return [
        SearchResult(
            node=node,
            location=locations[node.id],
            name_highlights=find_highlights(node.name, pattern),
            matched_tags=[tag for tag in node.tags if pattern.search(tag)],
            snippet=snippets.get(node.id),
        )
        for row in rows
        if (node := nodes.get(row.id))
    ]


def _load_snippets(
    context: ServiceContext, node_ids: Sequence[UUID], matchers: Sequence[TermMatcher]
) -> dict[UUID, Snippet]:
    """Cut a snippet from each node's first chunk that matches a term."""
    if not matchers:
        return {}
    # IS TRUE keeps PostgreSQL on the primary key instead of the index of all words.
    is_match = or_(*(matcher.chunk_filter for matcher in matchers)).is_(True)
    first_chunk = (
        select(SearchChunk.text)
        .where(SearchChunk.version_id == Node.current_version_id, is_match)
        .order_by(SearchChunk.number)
        .limit(1)
    )
    rows = context.session.execute(
        select(Node.id, first_chunk.scalar_subquery()).where(build_id_filter(Node.id, node_ids))
    )
    words = (word for matcher in matchers for word in (matcher.folded_text, *matcher.inflections))
    pattern = compile_highlight_pattern(words, MIN_INFIX_LENGTH)
    texts = {
        node_id: cut_snippet(chunk_text, pattern) for node_id, chunk_text in rows if chunk_text
    }
    return {
        node_id: Snippet(text=text, highlights=find_highlights(text, pattern))
        for node_id, text in texts.items()
    }
