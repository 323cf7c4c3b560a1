"""Turns the ids of matched nodes into results with a location, highlights and a snippet."""

import re
from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import any_, bindparam, false, or_, select

from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY
from ranzen.nodes.describing import build_node_row_statement, describe_rows
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow, AnySelect
from ranzen.permissions.visibility import VisibleScope
from ranzen.search.locations import load_locations
from ranzen.search.matching import (
    MIN_INFIX_LENGTH,
    STATEMENT_CACHE_SIZE,
    TermMatcher,
    TermTemplate,
    get_templates,
    get_term_parameters,
)
from ranzen.search.models import SearchChunk
from ranzen.search.schemas import SearchResult, Snippet
from ranzen.search.snippets import compile_highlight_pattern, cut_snippet, find_highlights


def describe_results(
    context: ServiceContext,
    scope: VisibleScope,
    node_ids: Sequence[UUID],
    matchers: Sequence[TermMatcher],
) -> list[SearchResult]:
    """Describe the nodes that still exist, in the order of `node_ids`. This checks no rights."""
    if not node_ids:
        return []
    rows = _load_rows(context, scope, node_ids, matchers)
    nodes = describe_rows(context, scope.actor, rows)
    locations = load_locations(context, scope, {row.id: row.ancestor_ids for row in rows})
    label_pattern = compile_highlight_pattern(matcher.folded_text for matcher in matchers)
    words = (
        word
        for matcher in matchers
        for word in (matcher.folded_text, *matcher.irregular_inflections)
    )
    content_pattern = compile_highlight_pattern(words, MIN_INFIX_LENGTH)
    return [
        SearchResult(
            node=node,
            location=locations[node.id],
            name_highlights=find_highlights(node.name, label_pattern),
            matched_tags=[tag for tag in node.tags if label_pattern.search(tag)],
            snippet=_build_snippet(row.chunk_text, content_pattern) if row.chunk_text else None,
        )
        for node, row in zip(nodes, rows, strict=True)
    ]


def _load_rows(
    context: ServiceContext,
    scope: VisibleScope,
    node_ids: Sequence[UUID],
    matchers: Sequence[TermMatcher],
) -> list[AnyRow]:
    rows = context.session.connection().execute(
        _build_row_statement(get_templates(matchers)),
        {"viewer_id": scope.actor.user_id, "node_ids": node_ids, **get_term_parameters(matchers)},
    )
    rows_by_id = {row.id: row for row in rows.all()}
    return [rows_by_id[node_id] for node_id in node_ids if node_id in rows_by_id]


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_row_statement(terms: tuple[TermTemplate, ...]) -> AnySelect:
    """Select each node with the text of its first chunk that matches one of `terms`."""
    # IS TRUE keeps PostgreSQL on the primary key instead of the index of all words.
    is_match = or_(false(), *(term.build_chunk_filter() for term in terms)).is_(True)
    first_chunk = (
        select(SearchChunk.text)
        .where(SearchChunk.version_id == Node.current_version_id, is_match)
        .order_by(SearchChunk.number)
        .limit(1)
    )
    return (
        build_node_row_statement()
        .add_columns(first_chunk.label("chunk_text"))
        .where(Node.id == any_(bindparam("node_ids", type_=ID_ARRAY)))
    )


def _build_snippet(chunk_text: str, pattern: re.Pattern[str]) -> Snippet:
    text = cut_snippet(chunk_text, pattern)
    return Snippet(text=text, highlights=find_highlights(text, pattern))
