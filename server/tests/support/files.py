"""Arranges and inspects files through the API. `user` is a `SignedInUser`, and nodes are JSON."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Barrier

from ranzen.web import get_runtime


def get_json(response):
    assert response.status_code in (200, 201), response.json
    return response.json


def get_error(response):
    return response.status_code, response.json["code"]


def create_folder(user, name="Ordner", parent_id=None):
    body = {"kind": "folder", "name": name, "parentId": parent_id}
    return get_json(user.client.post("/nodes", json=body))


def create_folder_chain(user, depth):
    """Create nested folders and return them, topmost first."""
    folders = [create_folder(user)]
    while len(folders) < depth:
        folders.append(create_folder(user, parent_id=folders[-1]["id"]))
    return folders


def create_document(user, name="Aufsatz", parent_id=None, document_type="text"):
    body = {"kind": "officeDoc", "name": name, "parentId": parent_id, "documentType": document_type}
    return get_json(user.client.post("/nodes", json=body))


def post_upload(user, name="a.txt", content=b"content", parent_id=None, headers=None, **query):
    """Return the response. The file stays pending until the test runs the jobs."""
    query_string = {"name": name, "parentId": parent_id, **query}
    return user.client.post("/uploads", query_string=query_string, data=content, headers=headers)


def upload_file(user, name="a.txt", content=b"content", parent_id=None, **query):
    """Upload, run all waiting jobs and return the scanned node."""
    node = get_json(post_upload(user, name, content, parent_id, **query))
    app = user.client.application
    get_runtime(app).adapters.job_queue.run_jobs(app)
    return get_node(user, node["id"])


def get_node(user, node_id):
    return get_json(user.client.get(f"/nodes/{node_id}"))


def patch_node(user, node_id, **body):
    return user.client.patch(f"/nodes/{node_id}", json=body)


def update_node(user, node_id, **body):
    return get_json(patch_node(user, node_id, **body))


def post_copy(user, node_id, parent_id=None):
    return user.client.post(f"/nodes/{node_id}/copy", json={"parentId": parent_id})


def list_nodes(user, parent_id=None, **query):
    response = user.client.get("/nodes", query_string={"parentId": parent_id, **query})
    return get_json(response)["items"]


def list_names(user, parent_id=None, **query):
    return [node["name"] for node in list_nodes(user, parent_id, **query)]


def list_versions(user, node_id):
    return get_json(user.client.get(f"/nodes/{node_id}/versions"))["items"]


def download_file(user, node_id):
    with user.client.get(f"/nodes/{node_id}/content") as response:
        assert response.status_code == 200, response.json
        return response.data


def get_used_bytes(user):
    return get_json(user.client.get("/me/storage"))["usedBytes"]


def list_object_keys(object_store):
    return [info.key for info in object_store.list_objects("")]


def run_concurrently(action, users):
    """Call `action(user, index)` for all users at once, and return the results in order."""
    barrier = Barrier(len(users))

    def run_action(user, index):
        client = user.client.application.test_client()
        client.environ_base = user.client.environ_base
        barrier.wait()
        return action(replace(user, client=client), index)

    with ThreadPoolExecutor(len(users)) as executor:
        return list(executor.map(run_action, users, range(len(users))))
