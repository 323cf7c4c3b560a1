from uuid import uuid4

import pytest

from ranzen.nodes import schemas
from ranzen.pagination import Page, encode_cursor
from tests.support.files import (
    create_folder,
    create_folder_chain,
    get_error,
    get_json,
    get_node,
    list_names,
    list_nodes,
    post_upload,
    update_node,
    upload_file,
)
from tests.support.queries import count_queries


def test_new_drive_is_empty(teacher):
    assert teacher.client.get("/nodes?parentId=").json == {"items": [], "nextCursor": None}


def test_listing_equals_the_serialized_page_model(teacher):
    create_folder(teacher, "Übungen")
    post_upload(teacher, "Blatt.docx")

    response = teacher.client.get("/nodes")

    page = Page[schemas.Node].model_validate(response.json)
    assert response.json == page.model_dump(mode="json")


def test_folders_come_first_in_german_natural_order(teacher):
    for name in ("Blatt 10", "Zebra", "blatt 2", "Äpfel", "Arbeit"):
        post_upload(teacher, name)
    create_folder(teacher, "Zeugnisse")

    assert list_names(teacher) == ["Zeugnisse", "Äpfel", "Arbeit", "blatt 2", "Blatt 10", "Zebra"]


@pytest.mark.parametrize(
    ("sort", "order", "expected"),
    [
        ("name", "asc", ["x", "y", "a 2", "a 10", "b"]),
        ("name", "desc", ["y", "x", "b", "a 10", "a 2"]),
        ("size", "asc", ["x", "y", "a 10", "b", "a 2"]),
        ("updatedAt", "desc", ["x", "y", "a 10", "a 2", "b"]),
    ],
)
def test_pages_follow_the_sort_order(teacher, sort, order, expected):
    for name, size_bytes in (("b", 2), ("a 2", 3), ("a 10", 1)):
        post_upload(teacher, name, bytes(size_bytes))
    for name in ("y", "x"):
        create_folder(teacher, name)

    names, cursor = [], None
    for _ in expected:
        query = {"sort": sort, "order": order, "limit": 1, "cursor": cursor}
        page = get_json(teacher.client.get("/nodes", query_string=query))
        names += [node["name"] for node in page["items"]]
        cursor = page["nextCursor"]

    assert (names, cursor) == (expected, None)


@pytest.mark.parametrize(
    "query",
    [
        {"limit": 1001},
        {"limit": 0},
        {"cursor": "not a cursor"},
        {"cursor": encode_cursor(True, "\x00", uuid4())},
        {"cursor": encode_cursor(True, 10**30, "a", uuid4()), "sort": "size"},
    ],
    ids=["limit too high", "limit too low", "malformed", "NUL", "integer overflow"],
)
def test_invalid_paging_returns_422(teacher, query):
    assert get_error(teacher.client.get("/nodes", query_string=query)) == (422, "validation_failed")


def test_child_count_leaves_out_what_the_user_cannot_see(people, teacher, student):
    folder = create_folder(teacher)
    people.create_share(teacher, folder["id"], student, "edit")
    upload_file(teacher, "clean.txt", parent_id=folder["id"])
    update_node(teacher, create_folder(teacher, parent_id=folder["id"])["id"], deleted=True)
    post_upload(student, "pending.txt", parent_id=folder["id"])

    assert list_nodes(teacher)[0]["childCount"] == 1


def test_recipient_sees_nothing_above_the_shared_node(people, teacher, student):
    _, shared, child = create_folder_chain(teacher, 3)
    people.create_share(teacher, shared["id"], student)

    assert get_node(student, shared["id"])["parentId"] is None
    assert [crumb["id"] for crumb in get_node(student, child["id"])["breadcrumbs"]] == [
        shared["id"]
    ]


def test_root_of_a_space_has_the_name_of_the_space(people, teacher):
    space = people.create_space(teacher, name="Mathe/Physik")
    folder = create_folder(teacher, parent_id=space.root_node_id)

    assert get_node(teacher, folder["id"])["breadcrumbs"] == [
        {"id": str(space.root_node_id), "name": "Mathe/Physik", "isRoot": True}
    ]


def test_access_check_returns_only_readable_nodes(people, teacher, student):
    shared, private, trashed = (create_folder(teacher)["id"] for _ in range(3))
    for node_id in (shared, trashed):
        people.create_share(teacher, node_id, student)
    update_node(teacher, trashed, deleted=True)

    body = {"nodeIds": [shared, private, trashed, uuid4()]}

    assert student.client.post("/nodes/access-check", json=body).json["readableNodeIds"] == [shared]


def test_query_count_of_a_listing_does_not_grow_with_its_rows(people, context, teacher, student):
    folder_id = create_folder(teacher)["id"]
    people.create_share(teacher, folder_id, student)

    def count_queries_after_adding(node_count):
        for index in range(node_count):
            create_folder(teacher, str(index), folder_id)
        return count_queries(context, lambda: list_nodes(student, folder_id))

    assert count_queries_after_adding(1) == count_queries_after_adding(10)
