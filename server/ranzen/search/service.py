"""Runs a search. Rights are a condition of the query, so they apply before the limit."""

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.errors import ValidationFailedError
from ranzen.nodes.models import Node
from ranzen.pagination import Page
from ranzen.permissions.visibility import load_visible_scope
from ranzen.search.filters import IS_SEARCHABLE, get_query_filters
from ranzen.search.matching import build_term_matcher
from ranzen.search.ranking import fetch_matches
from ranzen.search.results import describe_results
from ranzen.search.schemas import SearchQuery, SearchResult
from ranzen.search.terms import parse_terms

MAX_TERM_COUNT = 32
RECENT_FILE_COUNT = 20


def search_nodes(context: ServiceContext, actor: Actor, query: SearchQuery) -> Page[SearchResult]:
    terms = parse_terms(query.q)
    if len(terms) > MAX_TERM_COUNT:
        raise ValidationFailedError(f"q has {len(terms)} terms, expected at most {MAX_TERM_COUNT}")
    if not terms and not get_query_filters(query):
        return Page(items=[])

    matchers = [build_term_matcher(context, term, index) for index, term in enumerate(terms)]
    scope = load_visible_scope(context, actor)
    node_ids, next_cursor = fetch_matches(context, scope, matchers, query)
    return Page(items=describe_results(context, scope, node_ids, matchers), next_cursor=next_cursor)


def list_recent_files(context: ServiceContext, actor: Actor) -> Page[SearchResult]:
    scope = load_visible_scope(context, actor)
    node_ids = context.session.scalars(
        select(Node.id)
        .where(IS_SEARCHABLE, Node.is_file)
        .order_by(Node.updated_at.desc(), Node.id)
        .limit(RECENT_FILE_COUNT),
        scope.parameters,
    ).all()
    return Page(items=describe_results(context, scope, node_ids, matchers=[]))
