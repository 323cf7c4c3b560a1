from tests.route_access.cases import ADMIN, RouteCase, select_space
from tests.support.sharing import create_link

QUOTA = {"quotaBytes": 5_000_000_000}


def select_school(scenario):
    return {"id": scenario.school.id, "json": {"maxLinkDays": 60}}


def select_user(scenario):
    return {"id": scenario.owner.id, "json": {"userIds": [scenario.owner.id], **QUOTA}}


def select_former_user(scenario):
    user = scenario.people.create_user("student")
    scenario.people.deactivate_user(user)
    return {"id": user.id}


def select_unmanaged_space(scenario):
    former_teacher = scenario.people.create_user("teacher")
    space = scenario.people.create_space(former_teacher)
    scenario.people.deactivate_user(former_teacher)
    return {"id": space.id, "json": {"userId": scenario.manager.id}}


def select_link(scenario):
    return {"id": create_link(scenario.manager, scenario.file_id)["id"]}


CASES = [
    RouteCase("GET /admin/schools/{id}", ADMIN, select_school),
    RouteCase("PATCH /admin/schools/{id}", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/overview", ADMIN, select_school),
    RouteCase("POST /admin/schools/{id}/directory-sync/confirm", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/users", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/groups", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/spaces", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/links", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/scan-events", ADMIN, select_school),
    RouteCase("GET /admin/schools/{id}/audit-events", ADMIN, select_school),
    RouteCase("PATCH /admin/users", ADMIN, select_user),
    RouteCase("PATCH /admin/users/{id}", ADMIN, select_user),
    RouteCase("DELETE /admin/users/{id}/sessions", ADMIN, select_user),
    RouteCase("DELETE /admin/users/{id}/storage", ADMIN, select_former_user),
    RouteCase(
        "PATCH /admin/spaces/{id}", ADMIN, lambda scenario: select_space(scenario) | {"json": QUOTA}
    ),
    RouteCase("PUT /admin/spaces/{id}/manager", ADMIN, select_unmanaged_space),
    RouteCase("POST /admin/spaces/{id}/restore", ADMIN, select_space),
    RouteCase("DELETE /admin/links/{id}", ADMIN, select_link),
]
