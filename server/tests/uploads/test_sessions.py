from uuid import uuid4

import pytest
from sqlalchemy import select

from ranzen.drives.models import QuotaReservation
from ranzen.uploads.tasks import release_abandoned_uploads
from tests.support.archives import create_random_bytes
from tests.support.clock import advance_clock
from tests.support.files import (
    create_folder,
    download_file,
    get_error,
    get_json,
    get_used_bytes,
    list_names,
    list_versions,
    post_upload,
    run_concurrently,
    update_node,
)

PART_SIZE_BYTES = 8_000_000


class ResumableUpload:
    def __init__(self, user, content, **fields):
        self.client = user.client
        self.content = content
        self.body = {"id": uuid4(), "name": "Film.mp4", "sizeBytes": len(content), **fields}
        self.path = f"/upload-sessions/{self.body['id']}"
        self.creation_response = self.create_session()

    def create_session(self):
        return self.client.post("/upload-sessions", json=self.body)

    def put_parts(self, *numbers):
        for number in numbers:
            part = self.content[(number - 1) * PART_SIZE_BYTES : number * PART_SIZE_BYTES]
            assert self.client.put(f"{self.path}/parts/{number}", data=part).status_code == 204

    def complete_session(self):
        return self.client.post(f"{self.path}/complete")


def test_upload_cut_at_60_percent_and_completed_twice_is_stored_once(teacher, run_jobs):
    upload = ResumableUpload(teacher, create_random_bytes(50_000_000))
    upload.put_parts(1, 2, 3)
    environ = {"CONTENT_LENGTH": str(PART_SIZE_BYTES)}
    teacher.client.put(f"{upload.path}/parts/4", data=bytes(6_000_000), environ_overrides=environ)

    assert upload.create_session().json["receivedPartNumbers"] == [1, 2, 3]
    upload.put_parts(4, 5, 6, 7)
    upload.complete_session()
    node = get_json(upload.complete_session())
    run_jobs()

    assert (list_names(teacher), len(list_versions(teacher, node["id"]))) == (["Film.mp4"], 1)
    assert get_used_bytes(teacher) == 50_000_000
    assert download_file(teacher, node["id"]) == upload.content


def test_simultaneous_completions_add_one_version(teacher):
    upload = ResumableUpload(teacher, b"12345")
    upload.put_parts(1)

    responses = run_concurrently(
        lambda user, _: user.client.post(f"{upload.path}/complete"), [teacher] * 3
    )

    assert len({get_json(response)["latestVersionId"] for response in responses}) == 1
    assert get_used_bytes(teacher) == 5


def test_completion_names_the_missing_parts(teacher):
    upload = ResumableUpload(teacher, bytes(PART_SIZE_BYTES + 1))
    upload.put_parts(2)

    response = upload.complete_session()

    assert get_error(response) == (422, "parts_missing")
    assert response.json["details"] == {"partNumbers": [1]}


@pytest.mark.parametrize(("number", "size_bytes"), [(1, 4), (1, 6), (0, 5), (2, 5)])
def test_part_with_a_wrong_number_or_size_is_refused(teacher, number, size_bytes):
    upload = ResumableUpload(teacher, bytes(5))

    response = teacher.client.put(f"{upload.path}/parts/{number}", data=bytes(size_bytes))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "setup.exe"}, (415, "extension_blocked")),
        ({"sizeBytes": 101}, (413, "quota_exceeded")),
        ({"sizeBytes": 1_000_000_001}, (413, "payload_too_large")),
    ],
)
def test_session_is_refused_before_any_part(people, fields, expected):
    upload = ResumableUpload(people.create_user(quota_bytes=100), b"x", **fields)

    assert get_error(upload.creation_response) == expected


def test_file_of_exactly_1_gb_is_accepted(teacher):
    upload = ResumableUpload(teacher, b"", sizeBytes=1_000_000_000)

    assert upload.creation_response.status_code == 200


def test_refused_completion_keeps_the_parts(teacher):
    folder = create_folder(teacher)
    upload = ResumableUpload(teacher, b"12345", parentId=folder["id"])
    upload.put_parts(1)
    update_node(teacher, folder["id"], deleted=True)
    assert upload.complete_session().status_code == 404

    update_node(teacher, folder["id"], deleted=False)

    assert get_json(upload.complete_session())["sizeBytes"] == 5


def test_session_holds_its_quota_until_it_is_cancelled(people):
    user = people.create_user(quota_bytes=100)
    upload = ResumableUpload(user, bytes(70))
    assert post_upload(user, content=bytes(70)).json["details"] == {"freeBytes": 30}

    user.client.delete(upload.path)

    assert post_upload(user, content=bytes(70)).status_code == 201


def test_abandoned_session_releases_its_quota(people, run_job):
    user = people.create_user(quota_bytes=100)
    with advance_clock(hours=-25):
        upload = ResumableUpload(user, bytes(70))

    run_job(release_abandoned_uploads)

    assert user.client.get(upload.path).status_code == 404
    assert post_upload(user, content=bytes(70)).status_code == 201


def test_session_whose_parts_the_store_lost_can_start_over(context, teacher, object_store):
    upload = ResumableUpload(teacher, b"12345")
    reservation = context.session.scalars(select(QuotaReservation)).one()
    object_store.abort_multipart_upload(reservation.object_key, reservation.multipart_upload_id)
    assert teacher.client.put(f"{upload.path}/parts/1", data=b"12345").status_code == 404

    upload.create_session()
    upload.put_parts(1)

    assert upload.complete_session().status_code == 200


def test_session_is_private(teacher, student):
    upload = ResumableUpload(teacher, b"12345")

    assert student.client.get(upload.path).status_code == 404
    assert student.client.put(f"{upload.path}/parts/1", data=b"54321").status_code == 404
