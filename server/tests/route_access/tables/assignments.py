from tests.route_access.cases import MANAGER, MEMBERS, OWNERS, SIGNED_IN, RouteCase, select_space
from tests.support.assignments import (
    build_due_time,
    create_assignment,
    open_submission,
    submit_assignment,
)


def build_creation(scenario):
    return {"id": scenario.space.id, "json": {"title": "Blatt", "dueAt": build_due_time(days=1)}}


def select_assignment(scenario):
    assignment = create_assignment(scenario.manager, scenario.space)
    return {"id": assignment["id"], "json": {"closed": True}}


def select_draft(scenario):
    return {"id": open_submission(scenario.owner, select_assignment(scenario))["id"]}


def select_submitted_work(scenario):
    return {"id": submit_assignment(scenario.owner, select_draft(scenario))["id"]}


CASES = [
    RouteCase("GET /spaces/{id}/assignments", MEMBERS, select_space),
    RouteCase("POST /spaces/{id}/assignments", MANAGER, build_creation),
    RouteCase("GET /assignments", SIGNED_IN),
    RouteCase("GET /assignments/{id}", MEMBERS, select_assignment),
    RouteCase("PATCH /assignments/{id}", MANAGER, select_assignment),
    RouteCase("DELETE /assignments/{id}", MANAGER, select_assignment),
    RouteCase("PUT /assignments/{id}/submission", MEMBERS - MANAGER, select_assignment),
    RouteCase("GET /assignments/{id}/submissions", MANAGER, select_assignment),
    RouteCase("GET /assignments/{id}/archive", MANAGER, select_assignment),
    RouteCase("GET /submissions/{id}", OWNERS, select_draft),
    RouteCase("POST /submissions/{id}/submit", {"owner"}, select_draft),
    RouteCase("POST /submissions/{id}/withdraw", {"owner"}, select_submitted_work),
    RouteCase("POST /submissions/{id}/return", MANAGER, select_submitted_work),
]
