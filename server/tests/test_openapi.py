"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

from datetime import timedelta

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings

from ranzen.clock import get_current_time
from ranzen.settings import SERVER_DIRECTORY
from tests.support.files import get_json, upload_file

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def ids_by_path_prefix(people, admin, student, school):
    """Existing ids, with which a request gets past the 404 and into the service."""
    space = people.create_space(admin)
    node_id = upload_file(admin)["id"]
    comment = admin.client.post(f"/nodes/{node_id}/comments", json={"body": "Gut"})
    homework = {"title": "Brüche", "dueAt": (get_current_time() + timedelta(days=7)).isoformat()}
    assignment = admin.client.post(f"/spaces/{space.id}/assignments", json=homework)
    return {
        "/nodes/": node_id,
        "/spaces/": space.id,
        "/shares/": people.create_share(admin, node_id, student).id,
        "/comments/": get_json(comment)["id"],
        "/assignments/": get_json(assignment)["id"],
        "/admin/schools/": school.id,
        "/admin/users/": student.id,
        "/admin/spaces/": space.id,
    }


@pytest.mark.usefixtures("fake_directory", "page_manifest")
@schema.parametrize()
@hypothesis_settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_no_request_causes_a_server_error(case, app, admin, ids_by_path_prefix):
    if existing_id := ids_by_path_prefix.get(case.path.partition("{id}")[0]):
        case.path_parameters["id"] = str(existing_id)

    response = case.call(app=app, headers={"Authorization": f"Bearer {admin.token}"})

    assert response.status_code < 500, response.text
