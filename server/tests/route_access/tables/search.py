from tests.route_access.cases import SIGNED_IN, RouteCase

CASES = [
    RouteCase("GET /search", SIGNED_IN, lambda _: {"query_string": {"q": "content"}}),
    RouteCase("GET /search/recent", SIGNED_IN),
    RouteCase("GET /search/filters", SIGNED_IN),
    RouteCase("GET /search/tags", SIGNED_IN),
]
