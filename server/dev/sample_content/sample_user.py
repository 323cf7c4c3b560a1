from typing import Any

from flask import Flask
from sqlalchemy import select

from dev.fake_job_queue import FakeJobQueue
from dev.sample_content.files import SAMPLE_FILES
from ranzen.accounts.models import User
from ranzen.auth.sessions import create_session
from ranzen.web import get_runtime


class SampleUser:
    """Acts through the API, so sample content obeys every rule. Methods return the new id."""

    def __init__(self, app: Flask, job_queue: FakeJobQueue, directory_id: str) -> None:
        with get_runtime(app).open_context() as context:
            user_ids = select(User.id).where(User.directory_id == directory_id)
            self.id = context.session.scalars(user_ids).one()
            token = create_session(context, self.id, is_trusted_device=True)
        self._app = app
        self._job_queue = job_queue
        self._headers = {"Authorization": f"Bearer {token}"}

    def call_api(self, method: str, path: str, **options: Any) -> dict[str, str]:
        response = self._app.test_client().open(
            path, method=method, headers=self._headers, buffered=True, **options
        )
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} failed: {response.text}")
        self._job_queue.run_jobs(self._app)
        return response.json or {}

    def create_folder(self, name: str, parent_id: str | None = None) -> str:
        body = {"kind": "folder", "name": name, "parentId": parent_id}
        return self.call_api("POST", "/nodes", json=body)["id"]

    def upload_file(
        self, name: str, parent_id: str | None = None, tags: list[str] | None = None
    ) -> str:
        query, content = {"name": name, "parentId": parent_id}, SAMPLE_FILES[name]()
        node_id = self.call_api("POST", "/uploads", query_string=query, data=content)["id"]
        if tags:
            self.call_api("PATCH", f"/nodes/{node_id}", json={"tags": tags})
        return node_id

    def share_node(
        self, node_id: str, grantee_type: str, grantee_id: object, permission: str
    ) -> str:
        body = {"granteeType": grantee_type, "granteeId": grantee_id, "permission": permission}
        return self.call_api("POST", f"/nodes/{node_id}/shares", json=body)["id"]

    def add_comment(self, node_id: str, text: str) -> str:
        return self.call_api("POST", f"/nodes/{node_id}/comments", json={"body": text})["id"]

    def create_space(self, name: str, space_type: str, roles: dict[str, str]) -> dict[str, str]:
        """`roles` maps `members/<user id>` or `groups/<group id>` to a role. Returns the space."""
        space = self.call_api("POST", "/spaces", json={"name": name, "type": space_type})
        for member_path, role in roles.items():
            self.call_api("PUT", f"/spaces/{space['id']}/{member_path}", json={"role": role})
        return space
