from uuid import UUID, uuid4

import pytest

from ranzen.drives.service import get_personal_drive
from ranzen.nodes.models import Node
from ranzen.versions.models import VersionPin, VersionSource
from ranzen.versions.storing import store_version
from tests.support.files import (
    download_file,
    get_error,
    get_used_bytes,
    list_versions,
    post_upload,
    run_concurrently,
    upload_file,
)

MEGABYTE = 1_000_000


def set_quota(context, user, quota_bytes):
    get_personal_drive(context, user.id).quota_bytes = quota_bytes
    context.commit()


def test_upload_returns_413_with_the_free_bytes(people):
    response = post_upload(people.create_user(quota_bytes=MEGABYTE), content=bytes(5 * MEGABYTE))

    assert get_error(response) == (413, "quota_exceeded")
    assert response.json["details"] == {"freeBytes": MEGABYTE}


def test_exactly_one_of_three_simultaneous_uploads_fits(people):
    user = people.create_user(quota_bytes=45 * MEGABYTE)
    content = bytes(42 * MEGABYTE)

    responses = run_concurrently(
        lambda user, index: post_upload(user, f"{index}.bin", content), [user] * 3
    )

    assert sorted(response.status_code for response in responses) == [201, 413, 413]


def test_upload_to_a_space_charges_only_the_space(people, teacher):
    student = people.create_user("student", quota_bytes=MEGABYTE)
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")

    upload_file(student, "a.bin", bytes(5 * MEGABYTE), space.root_node_id)

    assert get_used_bytes(student) == 0
    assert teacher.client.get(f"/spaces/{space.id}").json["usedBytes"] == 5 * MEGABYTE


def test_quota_below_the_usage_refuses_uploads_and_deletes_nothing(context, teacher):
    node = upload_file(teacher, content=b"12345")

    set_quota(context, teacher, 1)

    assert post_upload(teacher).json["details"] == {"freeBytes": 0}
    assert download_file(teacher, node["id"]) == b"12345"


def test_editor_save_is_never_refused_for_quota(context, teacher):
    node = context.session.get_one(Node, UUID(upload_file(teacher, content=b"12345")["id"]))
    set_quota(context, teacher, 5)

    store_version(context, node, b"1234567", teacher.id, VersionSource.EDITOR)
    context.commit()

    assert get_used_bytes(teacher) == 12


class TestPruning:
    @pytest.fixture
    def node_id(self, context, teacher):
        """A file with 53 versions of 10 bytes, which fill the drive."""
        node_id = upload_file(teacher, "a.bin", bytes(10))["id"]
        for _ in range(52):
            teacher.client.post(f"/nodes/{node_id}/versions/1/restore")
        set_quota(context, teacher, 530)
        return node_id

    def list_oldest_numbers(self, user, node_id):
        return sorted(version["number"] for version in list_versions(user, node_id))[:3]

    def test_only_the_oldest_versions_needed_are_pruned(self, teacher, node_id):
        upload_file(teacher, "b.bin", bytes(15))

        assert self.list_oldest_numbers(teacher, node_id) == [3, 4, 5]
        assert get_used_bytes(teacher) == 525
        assert download_file(teacher, node_id) == bytes(10)

    def test_nothing_is_pruned_if_keeping_50_leaves_too_little(self, teacher, node_id):
        assert post_upload(teacher, "b.bin", bytes(31)).status_code == 413
        assert self.list_oldest_numbers(teacher, node_id) == [1, 2, 3]

    def test_nothing_is_pruned_before_the_bytes_have_arrived(self, teacher, node_id):
        body = {"id": uuid4(), "name": "b.bin", "sizeBytes": 15}

        assert teacher.client.post("/upload-sessions", json=body).status_code == 200
        assert self.list_oldest_numbers(teacher, node_id) == [1, 2, 3]

    def test_pinned_version_is_never_pruned(self, context, teacher, node_id):
        first_version = list_versions(teacher, node_id)[-1]
        context.session.add(VersionPin(version_id=first_version["id"], holder_id=uuid4()))
        context.commit()

        post_upload(teacher, "b.bin", bytes(15))

        assert self.list_oldest_numbers(teacher, node_id) == [1, 4, 5]
