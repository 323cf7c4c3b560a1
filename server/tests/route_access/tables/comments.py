from tests.route_access.cases import COMMENTERS, OWNERS, RouteCase, select_file
from tests.support.sharing import post_comment

BODY = {"json": {"body": "Danke"}}


def select_comment(scenario):
    comment = post_comment(scenario.users["comment_recipient"], scenario.file_id).json
    return {"id": comment["id"], **BODY}


CASES = [
    RouteCase("GET /nodes/{id}/comments", COMMENTERS, select_file),
    RouteCase(
        "POST /nodes/{id}/comments", COMMENTERS, lambda scenario: select_file(scenario) | BODY
    ),
    RouteCase("PATCH /comments/{id}", {"comment_recipient"}, select_comment),
    RouteCase("DELETE /comments/{id}", OWNERS | {"comment_recipient"}, select_comment),
]
