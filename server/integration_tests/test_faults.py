"""Each service is killed while one device uploads and another edits. `faulty_stack` verifies."""

from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing
from functools import partial
from itertools import count
from threading import Event
from uuid import uuid4

import pytest
import requests

from dev.fake_virus_scanner import EICAR
from dev.stack import wait_until
from dev.stack.editor_client import SocketEditor
from tests.support.archives import create_random_bytes
from tests.support.editors import read_docx_text

ACTION_INTERVAL_SECONDS = 0.2


class Uploader:
    """Like the app's queue, it repeats an upload with the same key until it is acknowledged."""

    def __init__(self, client):
        self.client = client
        self.attempt_count = 0
        self.contents_by_node_id = {}

    def run_until(self, stop_event):
        for index in count():
            content = EICAR if index % 4 == 3 else create_random_bytes(300_000, seed=index)
            node = wait_until(partial(self._try_upload, str(uuid4()), content))
            self.contents_by_node_id[node["id"]] = content
            if content == EICAR:
                response = self._try_request("GET", f"/nodes/{node['id']}/content")
                assert response is None or response.status_code == 404
            if stop_event.wait(ACTION_INTERVAL_SECONDS):
                return

    def _try_upload(self, key, content):
        self.attempt_count += 1
        headers = {"Idempotency-Key": key}
        response = self._try_request("POST", f"/uploads?name={key}", data=content, headers=headers)
        assert response is None or response.ok, response.text
        return response and response.json()

    def _try_request(self, method, path, **options):
        """Return None for the failures that an outage may cause."""
        try:
            response = self.client.send_request(method, path, **options)
        except requests.RequestException:
            return None
        return None if response.status_code == 503 else response

    def assert_nothing_is_lost_or_doubled(self):
        clean_ids = set()
        for node_id, content in self.contents_by_node_id.items():
            scan_state = self.client.wait_for_scan(node_id)["scanState"]
            assert scan_state == ("blocked" if content == EICAR else "clean")
            if scan_state == "clean":
                assert self.client.download_file(node_id) == content
                clean_ids.add(node_id)
        expected_bytes = sum(len(self.contents_by_node_id[node_id]) for node_id in clean_ids)
        assert self.client.call_api("GET", "/me")["usedBytes"] == expected_bytes


class Typist:
    def __init__(self, client):
        self.client = client
        creation = {"kind": "officeDoc", "documentType": "text", "name": "Protokoll"}
        self.node_id = client.call_api("POST", "/nodes", json=creation)["id"]
        self.acknowledged_words = []

    def run_until(self, stop_event):
        with closing(SocketEditor(self.client, self.node_id)) as editor:
            while not stop_event.wait(ACTION_INTERVAL_SECONDS):
                word = f"word{len(self.acknowledged_words)}"
                editor.type_text(f"{word} ")
                self.acknowledged_words.append(word)

    def assert_nothing_is_lost_or_doubled(self):
        response = wait_until(
            lambda: self.client.send_request("GET", f"/nodes/{self.node_id}/content")
        )
        assert read_docx_text(response.content).split() == self.acknowledged_words


def kill_service(stack, service_name):
    if service_name == "api":
        # gunicorn replaces its workers by itself.
        for worker in stack.api.list_child_processes():
            worker.kill()
    else:
        getattr(stack, service_name).kill()


@pytest.mark.parametrize(
    "service_name", ["api", "worker", "redis", "postgresql", "clamd", "seaweedfs"]
)
def test_acknowledged_writes_survive_and_work_resumes(faulty_stack, service_name):
    uploader, typist = Uploader(faulty_stack.sign_in()), Typist(faulty_stack.sign_in())
    stop_event = Event()

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(device.run_until, stop_event) for device in (uploader, typist)]

        def wait_for_progress(get_count):
            target_count = get_count() + 4
            wait_until(lambda: get_count() >= target_count or any(map(Future.done, futures)))

        try:
            wait_for_progress(lambda: len(typist.acknowledged_words))
            kill_service(faulty_stack, service_name)
            wait_for_progress(lambda: uploader.attempt_count)
            faulty_stack.start_services()
            wait_for_progress(lambda: len(typist.acknowledged_words))
        finally:
            stop_event.set()
        for future in futures:
            future.result()

    uploader.assert_nothing_is_lost_or_doubled()
    typist.assert_nothing_is_lost_or_doubled()
