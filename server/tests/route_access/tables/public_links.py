from functools import partial

from tests.route_access.cases import ANYONE, NOBODY, RouteCase
from tests.support.files import upload_file
from tests.support.sharing import create_link

ROUTES = [
    "GET /public/{token}",
    "POST /public/{token}",
    "GET /public/{token}/nodes/{id}/children",
    "GET /public/{token}/nodes/{id}/content",
    "GET /s/{token}",
    "POST /s/{token}",
    "GET /s/{token}/{node_id}",
    "POST /s/{token}/{node_id}",
    "GET /s/{token}/{node_id}/preview",
    "GET /s/{token}/{node_id}/media",
    "GET /s/{token}/{node_id}/download",
]


def select_link(scenario, is_revoked=False):
    node_id = upload_file(scenario.manager, "Lied.mp3", parent_id=scenario.folder_id)["id"]
    link = create_link(scenario.manager, scenario.folder_id)
    if is_revoked:
        scenario.manager.client.delete(f"/shares/{link['id']}")
    return {"token": link["token"], "id": node_id, "node_id": node_id, "json": {}}


CASES = [
    *(RouteCase(route, ANYONE, select_link) for route in ROUTES),
    *(RouteCase(route, NOBODY, partial(select_link, is_revoked=True)) for route in ROUTES),
]
