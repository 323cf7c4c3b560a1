from tests.route_access.cases import READERS, WRITERS, RouteCase, select_file


def select_version(scenario):
    return {"id": scenario.file_id, "number": 1}


CASES = [
    RouteCase("GET /nodes/{id}/content", READERS, select_file),
    RouteCase("GET /nodes/{id}/versions", WRITERS, select_file),
    RouteCase("GET /nodes/{id}/versions/{number}/content", WRITERS, select_version),
    RouteCase("POST /nodes/{id}/versions/{number}/restore", WRITERS, select_version),
]
