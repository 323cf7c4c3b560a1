import unicodedata
from uuid import uuid4

import pytest

from tests.support.files import (
    create_document,
    create_folder,
    create_folder_chain,
    download_file,
    get_error,
    list_names,
    upload_file,
)


def post_folder(user, name="Ordner", **body):
    return user.client.post("/nodes", json={"kind": "folder", "name": name, **body})


def test_conflicting_names_are_numbered(teacher):
    names = [create_folder(teacher, "Mathe")["name"] for _ in range(3)]

    assert names == ["Mathe", "Mathe (2)", "Mathe (3)"]


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected"),
    [
        ("Übung", unicodedata.normalize("NFD", "Übung"), "Übung (2)"),
        ("übung", "ÜBUNG", "ÜBUNG (2)"),
        ("Maße", "Masse", "Masse"),
        ("Blatt 1", "Blatt 01", "Blatt 01"),
    ],
)
def test_names_are_compared_in_nfc_regardless_of_case(teacher, first_name, second_name, expected):
    create_folder(teacher, first_name)

    assert create_folder(teacher, second_name)["name"] == expected


def test_on_conflict_fail_returns_409_and_creates_nothing(teacher):
    create_folder(teacher, "Mathe")

    assert get_error(post_folder(teacher, "mathe", onConflict="fail")) == (409, "name_conflict")
    assert list_names(teacher) == ["Mathe"]


def test_repeated_creation_with_the_same_id_adds_nothing(teacher):
    node_id = str(uuid4())

    ids = [post_folder(teacher, id=node_id).json["id"] for _ in range(2)]

    assert ids == [node_id, node_id]
    assert list_names(teacher) == ["Ordner"]


def test_id_of_another_users_node_reveals_nothing(teacher, student):
    folder = create_folder(teacher, "Noten")

    response = post_folder(student, id=folder["id"])

    assert response.status_code == 403
    assert "Noten" not in response.text


def test_file_takes_no_children(teacher):
    assert post_folder(teacher, parentId=upload_file(teacher)["id"]).status_code == 403


def test_folder_below_depth_64_is_refused(teacher):
    deepest = create_folder_chain(teacher, 64)[-1]

    response = post_folder(teacher, parentId=deepest["id"])

    assert get_error(response) == (422, "depth_limit_exceeded")
    assert response.json["details"] == {"maxDepth": 64}


def test_node_in_a_shared_folder_belongs_to_the_drives_user(people, teacher, student):
    folder = create_folder(teacher)
    people.create_share(teacher, folder["id"], student, "edit")

    assert create_folder(student, parent_id=folder["id"])["ownerId"] == str(teacher.id)


def test_node_in_a_space_belongs_to_its_creator(people, teacher, student):
    space = people.create_space(teacher)
    people.add_to_space(student, space, "editor")

    assert create_folder(student, parent_id=space.root_node_id)["ownerId"] == str(student.id)


@pytest.mark.parametrize(
    ("name", "document_type", "expected"),
    [
        ("Aufsatz", "text", "Aufsatz.docx"),
        ("Noten.XLSX", "spreadsheet", "Noten.XLSX"),
        ("Referat 1.2", "presentation", "Referat 1.2.pptx"),
    ],
)
def test_new_document_is_an_office_package(teacher, name, document_type, expected):
    node = create_document(teacher, name, document_type=document_type)

    assert (node["name"], node["documentType"]) == (expected, document_type)
    assert download_file(teacher, node["id"]).startswith(b"PK")


def test_document_needs_its_type(teacher):
    response = teacher.client.post("/nodes", json={"kind": "officeDoc", "name": "Aufsatz"})

    assert get_error(response) == (422, "validation_failed")
