from tests.route_access.cases import SIGNED_IN, RouteCase

CASES = [
    RouteCase("GET /notifications", SIGNED_IN),
    RouteCase("GET /notifications/summary", SIGNED_IN),
    RouteCase(
        "POST /notifications/read", SIGNED_IN, lambda _: {"json": {"until": "2027-01-01T00:00Z"}}
    ),
]
