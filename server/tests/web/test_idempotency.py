from threading import Barrier

from tests.support.files import (
    create_folder,
    get_error,
    get_json,
    get_used_bytes,
    list_names,
    list_object_keys,
    post_upload,
    run_concurrently,
    update_node,
)

HEADERS = {"Idempotency-Key": "operation-1"}


def post_folder(user, **fields):
    body = {"kind": "folder", "name": "Mathe", **fields}
    return user.client.post("/nodes", json=body, headers=HEADERS)


def test_replay_returns_the_first_response_and_changes_nothing(teacher):
    first, replay = post_folder(teacher), post_folder(teacher)

    assert (replay.status_code, replay.json) == (first.status_code, first.json)
    assert list_names(teacher) == ["Mathe"]


def test_replayed_rename_does_not_undo_a_later_one(teacher):
    node_id = create_folder(teacher, "a")["id"]
    body = {"name": "b", "expectedName": "a"}
    teacher.client.patch(f"/nodes/{node_id}", json=body, headers=HEADERS)
    update_node(teacher, node_id, name="c")

    teacher.client.patch(f"/nodes/{node_id}", json=body, headers=HEADERS)

    assert list_names(teacher) == ["c"]


def test_simultaneous_requests_with_one_key_are_applied_once(teacher):
    responses = run_concurrently(lambda user, _: post_folder(user), [teacher] * 4)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert list_names(teacher) == ["Mathe"]


def test_upload_that_overlaps_its_replay_is_stored_once(
    teacher, object_store, run_jobs, monkeypatch
):
    put_object, barrier = object_store.put_object, Barrier(2, timeout=60)

    def put_object_together(key, stream):
        barrier.wait()
        put_object(key, stream)

    monkeypatch.setattr(object_store, "put_object", put_object_together)

    responses = run_concurrently(
        lambda user, _: post_upload(user, content=b"12345", headers=HEADERS), [teacher] * 2
    )
    run_jobs()

    assert get_json(responses[0]) == get_json(responses[1])
    assert (get_used_bytes(teacher), len(list_object_keys(object_store))) == (5, 1)


def test_refused_request_can_be_retried_with_its_key(teacher):
    post_folder(teacher, name="a/b")

    assert post_folder(teacher).status_code == 201


def test_keys_of_different_users_are_independent(teacher, student):
    assert post_folder(teacher).json["id"] != post_folder(student).json["id"]


def test_key_cannot_be_reused_for_another_route(teacher):
    post_folder(teacher)

    assert get_error(post_upload(teacher, headers=HEADERS)) == (422, "validation_failed")
