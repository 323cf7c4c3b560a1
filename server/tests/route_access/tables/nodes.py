from tests.route_access.cases import ANYONE, READERS, SIGNED_IN, WRITERS, RouteCase, select_file
from tests.support.sharing import upload_image

CASES = [
    RouteCase("GET /health", ANYONE),
    RouteCase("GET /health/live", ANYONE),
    RouteCase("GET /me/storage", SIGNED_IN),
    RouteCase(
        "GET /nodes", READERS, lambda scenario: {"query_string": {"parentId": scenario.folder_id}}
    ),
    RouteCase(
        "POST /nodes",
        WRITERS,
        lambda scenario: {"json": {"parentId": scenario.folder_id, "kind": "folder", "name": "A"}},
    ),
    RouteCase("GET /nodes/{id}", READERS, select_file),
    RouteCase(
        "PATCH /nodes/{id}",
        WRITERS,
        lambda scenario: {"id": scenario.file_id, "json": {"name": "b.txt"}},
    ),
    RouteCase(
        "POST /nodes/{id}/copy", READERS, lambda scenario: {"id": scenario.file_id, "json": {}}
    ),
    RouteCase("POST /nodes/access-check", SIGNED_IN, lambda _: {"json": {"nodeIds": []}}),
    RouteCase("POST /nodes/{id}/rescan", WRITERS, select_file),
    RouteCase("GET /nodes/{id}/text", READERS, select_file),
    RouteCase(
        "GET /nodes/{id}/thumbnail",
        READERS,
        lambda scenario: {"id": upload_image(scenario.owner, parent_id=scenario.folder_id)["id"]},
    ),
]
