"""Finds one page of matches, ranked name, tag, content and then by the time of change."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, case, exists, or_, select, true

from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.pagination import AnyRow, PageQuery, fetch_page
from ranzen.search.matching import TermMatcher
from ranzen.search.models import SearchChunk


def fetch_matches(
    context: ServiceContext,
    candidate_filter: ColumnElement[bool],
    matchers: Sequence[TermMatcher],
    query: PageQuery,
) -> tuple[Sequence[AnyRow], str | None]:
    rank = case(
        (and_(true(), *(matcher.name_filter for matcher in matchers)), 2),
        (and_(true(), *(matcher.label_filter for matcher in matchers)), 1),
        else_=0,
    )
    statement = select(Node.id, Node.ancestor_ids).where(
        candidate_filter,
        *(
            or_(
                m.label_filter,
                exists().where(SearchChunk.version_id == Node.current_version_id, m.chunk_filter),
            )
            for m in matchers
        ),
    )
    return fetch_page(
        context.session, statement, query, (rank, Node.updated_at, Node.id), is_descending=True
    )
