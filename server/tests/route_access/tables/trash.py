from tests.route_access.cases import MANAGER, MEMBERS, RouteCase
from tests.support.files import update_node


def select_space_trash(scenario):
    return {"query_string": {"spaceId": scenario.space.id}}


def trash_file(scenario):
    return {"id": update_node(scenario.owner, scenario.file_id, deleted=True)["id"]}


CASES = [
    RouteCase("GET /trash", MEMBERS, select_space_trash),
    RouteCase("DELETE /trash", MANAGER, select_space_trash),
    RouteCase("DELETE /trash/{id}", MANAGER, trash_file),
]
