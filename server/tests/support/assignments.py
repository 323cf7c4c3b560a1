"""Arranges and inspects homework through the API. Assignments and submissions are JSON."""

from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from ranzen.clock import get_current_time
from tests.support.files import get_json


def build_due_time(days):
    return (get_current_time() + timedelta(days=days)).isoformat()


def post_assignment(user, space, **body):
    body = {"title": "Blatt 7", "dueAt": build_due_time(days=1), **body}
    return user.client.post(f"/spaces/{space.id}/assignments", json=body)


def create_assignment(user, space, **body):
    return get_json(post_assignment(user, space, **body))


def get_assignment(user, assignment):
    return get_json(user.client.get(f"/assignments/{assignment['id']}"))


def update_assignment(user, assignment, **body):
    return get_json(user.client.patch(f"/assignments/{assignment['id']}", json=body))


def put_submission(user, assignment):
    return user.client.put(f"/assignments/{assignment['id']}/submission")


def open_submission(user, assignment):
    return get_json(put_submission(user, assignment))


def post_submission_action(user, submission, action):
    return user.client.post(f"/submissions/{submission['id']}/{action}")


def submit_assignment(user, submission):
    return get_json(post_submission_action(user, submission, "submit"))


def list_statuses(user, assignment):
    roster = get_json(user.client.get(f"/assignments/{assignment['id']}/submissions"))["items"]
    return {entry["studentName"]: entry["status"] for entry in roster}


def list_notification_kinds(user):
    return [item["kind"] for item in get_json(user.client.get("/notifications"))["items"]]


def download_archive(user, assignment):
    """Return the content of each file by its path in the archive."""
    with user.client.get(f"/assignments/{assignment['id']}/archive") as response:
        assert response.content_length == len(response.data)
        archive = ZipFile(BytesIO(response.data))
    return {info.filename: archive.read(info) for info in archive.infolist() if not info.is_dir()}
