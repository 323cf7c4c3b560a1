from tests.route_access.cases import OWNERS, SIGNED_IN, RouteCase, select_file


def build_new_share(scenario):
    body = {"granteeType": "class", "granteeId": scenario.group.id, "permission": "view"}
    return {"id": scenario.file_id, "json": body}


def select_share(scenario):
    share = scenario.people.create_share(scenario.manager, scenario.file_id, scenario.group)
    return {"id": share.id, "json": {"permission": "edit"}}


CASES = [
    RouteCase("GET /grantees", SIGNED_IN),
    RouteCase("GET /shared-nodes", SIGNED_IN),
    RouteCase("GET /nodes/{id}/link-policy", OWNERS, select_file),
    RouteCase("GET /nodes/{id}/shares", OWNERS, select_file),
    RouteCase("POST /nodes/{id}/shares", OWNERS, build_new_share),
    RouteCase("PATCH /shares/{id}", OWNERS, select_share),
    RouteCase("POST /shares/{id}/renew", OWNERS, select_share),
    RouteCase("DELETE /shares/{id}", OWNERS, select_share),
]
