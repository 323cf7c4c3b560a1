from tests.route_access.cases import MANAGER, MEMBERS, SIGNED_IN, STAFF, RouteCase, select_space

SPACE_BODY = {"json": {"name": "Physik", "type": "staff"}}


def select_member(scenario):
    member_ids = {"userId": scenario.users["editor"].id, "groupId": scenario.group.id}
    return {"id": scenario.space.id, "json": {"role": "editor"}, **member_ids}


CASES = [
    RouteCase("GET /spaces", SIGNED_IN),
    RouteCase("POST /spaces", STAFF, lambda _: SPACE_BODY),
    RouteCase("GET /spaces/{id}", MEMBERS, select_space),
    RouteCase("PATCH /spaces/{id}", MANAGER, lambda scenario: select_space(scenario) | SPACE_BODY),
    RouteCase("DELETE /spaces/{id}", MANAGER, select_space),
    RouteCase("GET /spaces/{id}/members", MEMBERS, select_space),
    RouteCase("PUT /spaces/{id}/members/{userId}", MANAGER, select_member),
    RouteCase("DELETE /spaces/{id}/members/{userId}", MANAGER | {"editor"}, select_member),
    RouteCase("PUT /spaces/{id}/groups/{groupId}", MANAGER, select_member),
    RouteCase("POST /spaces/{id}/groups/{groupId}/renew", MANAGER, select_member),
    RouteCase("DELETE /spaces/{id}/groups/{groupId}", MANAGER, select_member),
]
