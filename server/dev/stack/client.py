from typing import Any

import requests
import socketio

from dev.stack.waiting import wait_until

TIMEOUT_SECONDS = 120

Json = dict[str, Any]


class ApiClient:
    """One signed-in device. `code` is a code of the fake directory, such as `test-student-1`."""

    def __init__(self, api_url: str, code: str) -> None:
        self.api_url = api_url
        self.http = requests.Session()
        self.http.trust_env = False
        grant = {
            "code": code,
            "nonce": code,
            "codeVerifier": "any",
            "redirectUri": "ranzen://auth/callback",
        }
        result = self.call_api("POST", "/auth/callback", json=grant)
        self.token: str = result["token"]
        self.user: Json = result["user"]
        self.http.headers["Authorization"] = f"Bearer {self.token}"

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        return self.http.request(method, self.api_url + path, timeout=TIMEOUT_SECONDS, **options)

    def call_api(self, method: str, path: str, **options: Any) -> Json:
        """Return the JSON body, or raise `requests.HTTPError`."""
        response = self.send_request(method, path, **options)
        if not response.ok:
            raise requests.HTTPError(f"{method} {path}: {response.text}", response=response)
        return response.json() if response.content else {}

    def create_folder(self, name: str, parent_id: str | None = None) -> Json:
        body = {"kind": "folder", "name": name, "parentId": parent_id}
        return self.call_api("POST", "/nodes", json=body)

    def start_upload(self, name: str, content: Any, parent_id: str | None = None) -> Json:
        """Upload bytes or a file, and return the pending node."""
        query = {"name": name, "parentId": parent_id}
        return self.call_api("POST", "/uploads", params=query, data=content)

    def upload_file(self, name: str, content: Any, parent_id: str | None = None) -> Json:
        """Upload, and return the scanned node."""
        return self.wait_for_scan(self.start_upload(name, content, parent_id)["id"])

    def get_node(self, node_id: str) -> Json:
        return self.call_api("GET", f"/nodes/{node_id}")

    def wait_for_scan(self, node_id: str) -> Json:
        wait_until(lambda: self.get_node(node_id)["scanState"] in ("clean", "blocked"))
        return self.get_node(node_id)

    def download_file(self, node_id: str) -> bytes:
        response = self.send_request("GET", f"/nodes/{node_id}/content")
        response.raise_for_status()
        return response.content

    def connect_socket(self) -> socketio.SimpleClient:
        """Open the socket for live updates. Use the result as a context manager."""
        socket = socketio.SimpleClient(handle_sigint=False, reconnection=False)
        socket.connect(
            self.api_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return socket
