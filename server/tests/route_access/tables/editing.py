from functools import partial

from dev.stack.editor_client import append_text
from ranzen.web import get_runtime
from tests.route_access.cases import ANYONE, NOBODY, READERS, WRITERS, RouteCase
from tests.support.editors import EditorClient, build_photo, create_edit_session
from tests.support.files import get_json

TOKEN_ROUTES = ["GET /editor/state", "GET /editor/resources/{resourceId}", "POST /editor/save"]


def load_editor(scenario):
    editor = EditorClient(scenario.owner, scenario.document_id)
    app = scenario.owner.client.application
    get_runtime(app).adapters.job_queue.run_jobs(app)
    return editor.load()


def select_page(scenario):
    url = create_edit_session(scenario.owner, scenario.document_id)["url"]
    return {"id": url.rpartition("/")[2]}


def build_update_request(scenario):
    editor = load_editor(scenario)
    update = append_text(editor.document, "a")
    body = {"generationId": editor.config["generationId"], "update": update}
    return {"id": scenario.document_id, "json": body}


def build_image_request(scenario):
    query = {"generationId": load_editor(scenario).config["generationId"], "name": "Foto.jpg"}
    return {"id": scenario.document_id, "query_string": query, "data": build_photo()}


def build_token_request(scenario, is_signed_out=False):
    image_request = build_image_request(scenario)
    path = f"/nodes/{image_request.pop('id')}/document-images"
    image = get_json(scenario.owner.client.post(path, **image_request))
    token = load_editor(scenario).config["token"]
    if is_signed_out:
        scenario.owner.client.post("/auth/logout")
    return {"resourceId": image["resourceId"], "query_string": {"token": token}}


def build_pasted_image_request(scenario, is_signed_out=False):
    query = {**build_token_request(scenario, is_signed_out)["query_string"], "name": "Foto.jpg"}
    return {"query_string": query, "data": build_photo()}


CASES = [
    RouteCase(
        "POST /nodes/{id}/edit-session", READERS, lambda scenario: {"id": scenario.document_id}
    ),
    RouteCase("POST /nodes/{id}/document-updates", WRITERS, build_update_request),
    RouteCase("POST /nodes/{id}/document-images", WRITERS, build_image_request),
    RouteCase("GET /editor/pages/{id}", {"owner"}, select_page),
    RouteCase("POST /editor/images", ANYONE, build_pasted_image_request),
    RouteCase(
        "POST /editor/images", NOBODY, partial(build_pasted_image_request, is_signed_out=True)
    ),
    *(RouteCase(route, ANYONE, build_token_request) for route in TOKEN_ROUTES),
    *(
        RouteCase(route, NOBODY, partial(build_token_request, is_signed_out=True))
        for route in TOKEN_ROUTES
    ),
]
