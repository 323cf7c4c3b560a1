"""Uploads and downloads through gunicorn and a real S3 server."""

import hashlib
import http.client
from contextlib import closing
from urllib.parse import urlsplit
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from dev.stack import wait_until
from ranzen.drives.models import Drive, QuotaReservation
from ranzen.versions.models import Version
from tests.support.archives import create_random_bytes

MULTIPART_CONTENT = create_random_bytes(17_000_000)


def open_upload(user, name, size_bytes):
    """Send only the headers of an upload, and return the connection."""
    connection = http.client.HTTPConnection(urlsplit(user.api_url).netloc, timeout=120)
    headers = {"Authorization": f"Bearer {user.token}", "Content-Length": str(size_bytes)}
    connection.request("POST", f"/uploads?name={name}", headers=headers)
    return closing(connection)


def has_reservation(stack, user):
    reservations = select(QuotaReservation).join(Drive)
    with stack.open_context() as context:
        return bool(context.session.scalar(reservations.where(Drive.owner_id == user.user["id"])))


@pytest.mark.parametrize("content", [b"small", MULTIPART_CONTENT], ids=["single", "multipart"])
def test_object_is_stored_with_server_side_encryption(stack, teacher, content):
    node = teacher.upload_file("a.bin", content)

    with stack.open_context() as context:
        key = context.session.get_one(Version, UUID(node["currentVersionId"])).object_key
    metadata = stack.object_store.client.head_object(Bucket=stack.object_store.bucket, Key=key)
    assert metadata["ServerSideEncryption"] == "AES256"
    assert teacher.download_file(node["id"]) == content


def test_range_spans_two_parts(teacher):
    node = teacher.upload_file("a.bin", MULTIPART_CONTENT)

    headers = {"Range": "bytes=7999990-8000009"}
    response = teacher.send_request("GET", f"/nodes/{node['id']}/content", headers=headers)

    assert response.content == MULTIPART_CONTENT[7_999_990:8_000_010]


def test_replacement_cut_in_half_adds_no_version_and_charges_nothing(stack, teacher):
    node = teacher.upload_file("a.bin", b"version 1")

    with open_upload(teacher, "a.bin", len(MULTIPART_CONTENT)) as connection:
        connection.send(MULTIPART_CONTENT[: len(MULTIPART_CONTENT) // 2])
        wait_until(lambda: has_reservation(stack, teacher))
    wait_until(lambda: not has_reservation(stack, teacher))

    assert len(teacher.call_api("GET", f"/nodes/{node['id']}/versions")["items"]) == 1
    assert teacher.call_api("GET", "/me")["usedBytes"] == len(b"version 1")


def test_client_that_sends_its_whole_body_first_reads_the_refusal(teacher):
    with open_upload(teacher, "setup.exe", 3 * len(MULTIPART_CONTENT)) as connection:
        connection.send(3 * MULTIPART_CONTENT)

        assert connection.getresponse().status == 415


def test_file_above_the_limit_is_refused_before_its_first_byte(teacher):
    with open_upload(teacher, "film.mp4", 1_000_000_001) as connection:
        assert connection.getresponse().status == 413


def test_resumed_upload_with_a_repeated_part_and_completion_is_stored_once(teacher):
    session_id = str(uuid4())
    creation = {"id": session_id, "name": "film.mp4", "sizeBytes": len(MULTIPART_CONTENT)}
    part_size = teacher.call_api("POST", "/upload-sessions", json=creation)["partSizeBytes"]
    path = f"/upload-sessions/{session_id}"

    def put_parts(*numbers):
        for number in numbers:
            part = MULTIPART_CONTENT[(number - 1) * part_size : number * part_size]
            teacher.call_api("PUT", f"{path}/parts/{number}", data=part)

    put_parts(3, 1)
    assert teacher.call_api("GET", path)["receivedPartNumbers"] == [1, 3]
    put_parts(1, 2)
    first_node, second_node = (teacher.call_api("POST", f"{path}/complete") for _ in range(2))

    assert second_node["id"] == first_node["id"]
    assert teacher.download_file(teacher.wait_for_scan(first_node["id"])["id"]) == MULTIPART_CONTENT
    assert teacher.call_api("GET", "/me")["usedBytes"] == len(MULTIPART_CONTENT)


def test_parallel_scans_each_read_their_own_object(teacher):
    contents = [create_random_bytes(50_000, seed) for seed in range(40)]
    nodes = [teacher.start_upload(f"{index}.bin", item) for index, item in enumerate(contents)]

    for node, content in zip(nodes, contents, strict=True):
        teacher.wait_for_scan(node["id"])
        [version] = teacher.call_api("GET", f"/nodes/{node['id']}/versions")["items"]
        assert version["sha256"] == hashlib.sha256(content).hexdigest()
