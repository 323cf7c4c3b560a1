"""Behaviour that all routes share."""

import logging
from collections import Counter
from unittest.mock import Mock

import pytest

from ranzen.adapters.object_store import ObjectStoreError
from ranzen.features import import_feature_modules
from tests.support.files import get_error, list_names, post_upload


def test_anonymous_request_does_not_run_as_the_previous_user(teacher, client):
    assert teacher.client.get("/nodes").status_code == 200
    assert get_error(client.get("/nodes")) == (401, "unauthenticated")


def test_authentication_comes_before_validation(client):
    assert client.post("/nodes", json={}).status_code == 401


def test_unknown_address_and_method_get_json_errors(teacher):
    assert get_error(teacher.client.get("/nodes/no-uuid")) == (404, "not_found")
    assert get_error(teacher.client.put("/nodes")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [
        "",
        "{",
        "[]",
        "[" * 100_000,
        r'{"kind": "folder", "name": "a\u0000"}',
        r'{"kind": "folder", "name": "\ud800"}',
    ],
    ids=["empty", "malformed", "array", "deeply nested", "NUL", "unpaired surrogate"],
)
def test_invalid_json_body_returns_422(teacher, body):
    response = teacher.client.post("/nodes", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_validation_error_names_the_field(teacher):
    response = teacher.client.post("/nodes", json={"kind": "folder", "name": "a/b"})

    assert "'/'" in response.json["details"]["fields"]["name"]


def test_json_body_above_1_mb_is_refused_with_the_limit(teacher):
    response = teacher.client.post("/nodes", json={"name": "a" * 1_000_000})

    assert get_error(response) == (413, "payload_too_large")
    assert response.json["details"] == {"maxBytes": 1_000_000}


def test_jobs_are_sent_after_the_response(teacher, job_queue):
    with teacher.client.post("/uploads?name=a.txt", data=b"content", buffered=False):
        assert not job_queue.messages

    assert job_queue.messages


def test_object_store_outage_returns_503(teacher, object_store, monkeypatch):
    monkeypatch.setattr(object_store, "put_object", Mock(side_effect=ObjectStoreError("timeout")))

    assert get_error(post_upload(teacher)) == (503, "service_unavailable")
    assert list_names(teacher) == []


def test_job_queue_outage_does_not_fail_a_committed_write(teacher, job_queue, monkeypatch):
    monkeypatch.setattr(job_queue, "send_message", Mock(side_effect=ConnectionError))

    assert post_upload(teacher).status_code == 201


def test_responses_carry_security_headers(client):
    headers = client.get("/health", base_url="https://localhost").headers

    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_request_log_has_the_request_id_but_no_token_or_file_name(teacher, caplog):
    with caplog.at_level(logging.INFO):
        response = post_upload(teacher, "Zeugnis.txt")

    [entry] = [record.msg for record in caplog.records if record.name.endswith("request_log")]
    assert (entry["route"], entry["request_id"]) == ("/uploads", response.headers["X-Request-Id"])
    assert "Zeugnis" not in caplog.text
    assert teacher.token not in caplog.text


def test_each_path_belongs_to_one_blueprint():
    """flask-openapi would silently drop the other blueprint's operations from the document."""
    modules = import_feature_modules("routes")
    path_counts = Counter(path for module in modules for path in module.blueprint.paths)

    assert [path for path, count in path_counts.items() if count > 1] == []
