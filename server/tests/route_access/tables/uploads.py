from uuid import uuid4

from tests.route_access.cases import WRITERS, RouteCase

CONTENT = b"content"


def build_upload(scenario):
    return {"query_string": {"name": "b.bin", "parentId": scenario.folder_id}, "data": CONTENT}


def build_session_creation(scenario):
    target = {"name": "b.bin", "parentId": scenario.folder_id}
    return {"json": {**target, "id": uuid4(), "sizeBytes": len(CONTENT)}}


def create_session(scenario):
    client = scenario.owner.client
    session_id = client.post("/upload-sessions", **build_session_creation(scenario)).json["id"]
    client.put(f"/upload-sessions/{session_id}/parts/1", data=CONTENT)
    return {"id": session_id, "number": 1, "data": CONTENT}


CASES = [
    RouteCase("POST /uploads", WRITERS, build_upload),
    RouteCase("POST /upload-sessions", WRITERS, build_session_creation),
    RouteCase("GET /upload-sessions/{id}", {"owner"}, create_session),
    RouteCase("DELETE /upload-sessions/{id}", {"owner"}, create_session),
    RouteCase("PUT /upload-sessions/{id}/parts/{number}", {"owner"}, create_session),
    RouteCase("POST /upload-sessions/{id}/complete", {"owner"}, create_session),
]
