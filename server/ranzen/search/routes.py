from ranzen.pagination import Page
from ranzen.search import filters, service
from ranzen.search.schemas import (
    SearchFilterOptions,
    SearchQuery,
    SearchResult,
    TagQuery,
)
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("search", __name__)


@blueprint.get("/search", responses={200: Page[SearchResult]})
def search_nodes(query: SearchQuery) -> Page[SearchResult]:
    """Find nodes by name, tag and content, ranked in that order."""
    return service.search_nodes(get_context(), get_actor(), query)


@blueprint.get("/search/recent", responses={200: Page[SearchResult]})
def list_recent_files() -> Page[SearchResult]:
    """List the most recently changed files that the user may see."""
    return service.list_recent_files(get_context(), get_actor())


@blueprint.get("/search/filters", responses={200: SearchFilterOptions})
def get_filter_options() -> SearchFilterOptions:
    """List the spaces, owners and tags by which the user can filter."""
    return filters.load_filter_options(get_context(), get_actor())


@blueprint.get("/search/tags", responses={200: Page[str]})
def suggest_tags(query: TagQuery) -> Page[str]:
    """Suggest tags from the nodes that the user may see."""
    return Page(items=filters.suggest_tags(get_context(), get_actor(), query.q))
