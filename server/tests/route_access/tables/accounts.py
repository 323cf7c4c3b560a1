from tests.route_access.cases import ANYONE, SIGNED_IN, RouteCase

SIGN_IN_BODY = {
    "code": "test-teacher",
    "nonce": "test-teacher",
    "codeVerifier": "any",
    "redirectUri": "ranzen://auth/callback",
}

CASES = [
    RouteCase("GET /auth/config", ANYONE),
    RouteCase("POST /auth/callback", ANYONE, lambda _: {"json": SIGN_IN_BODY}),
    RouteCase("POST /auth/logout", SIGNED_IN),
    RouteCase("GET /me", SIGNED_IN),
    RouteCase("PATCH /me", SIGNED_IN, lambda _: {"json": {"language": "en"}}),
    RouteCase("GET /me/sessions", SIGNED_IN),
    RouteCase(
        "DELETE /me/sessions/{id}",
        {"owner"},
        lambda scenario: {"id": scenario.owner.actor.session_id},
    ),
]
