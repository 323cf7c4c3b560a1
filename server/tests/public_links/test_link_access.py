from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.files import create_folder, get_error, post_upload, update_node, upload_file
from tests.support.sharing import create_link

UNAVAILABLE = (404, "link_unavailable")


@pytest.fixture
def folder(teacher):
    return create_folder(teacher, "Wandertag", create_folder(teacher, "Privat")["id"])


@pytest.fixture
def file(teacher, folder):
    return upload_file(teacher, "Brief.txt", b"Liebe Eltern", folder["id"])


@pytest.fixture
def hidden_files(teacher, folder, file):
    trashed_file = upload_file(teacher, "alt.txt", parent_id=folder["id"])
    update_node(teacher, trashed_file["id"], deleted=True)
    post_upload(teacher, "ungeprüft.txt", parent_id=folder["id"])


@pytest.fixture
def link(teacher, folder):
    return create_link(teacher, folder["id"])


def open_link(client, link):
    return client.get(f"/public/{link['token']}")


def get_resource(client, link, node_id, resource):
    return client.get(f"/public/{link['token']}/nodes/{node_id}/{resource}", buffered=True)


def test_link_reveals_nothing_about_owner_or_location(client, link):
    node = open_link(client, link).json["node"]

    assert node.keys() == {"id", "name", "kind", "mime", "sizeBytes", "updatedAt", "previewType"}


def test_post_without_a_body_opens_a_link_without_a_password(client, link):
    assert client.post(f"/public/{link['token']}").status_code == 200


def test_download_link_serves_a_file_below_its_folder(client, link, file):
    assert get_resource(client, link, file["id"], "content").data == b"Liebe Eltern"


def test_view_link_offers_no_download(client, teacher, file):
    link = create_link(teacher, file["id"], "view")

    assert get_resource(client, link, file["id"], "content").status_code == 403


def test_link_does_not_reach_above_its_folder(client, link, folder):
    assert get_resource(client, link, folder["parentId"], "children").status_code == 404


@pytest.mark.usefixtures("hidden_files")
def test_listing_omits_trashed_and_unscanned_files(client, link, folder):
    children = get_resource(client, link, folder["id"], "children").json["items"]

    assert [node["name"] for node in children] == ["Brief.txt"]


@pytest.mark.usefixtures("hidden_files")
def test_folder_downloads_as_a_zip_of_its_visible_nodes(client, teacher, link, folder):
    create_folder(teacher, "..\\Übung", folder["id"])

    archive = ZipFile(BytesIO(get_resource(client, link, folder["id"], "content").data))

    assert {path: archive.read(path) for path in archive.namelist()} == {
        "Wandertag/": b"",
        "Wandertag/Brief.txt": b"Liebe Eltern",
        "Wandertag/.._Übung/": b"",
    }


@pytest.mark.parametrize("token", ["0" * 32, "%00", "ü"])
def test_unknown_token_is_unavailable(client, token):
    assert get_error(open_link(client, {"token": token})) == UNAVAILABLE


def test_expired_link_is_unavailable(client, link, time_machine):
    time_machine.move_to(datetime.fromisoformat(link["expiresAt"]))

    assert get_error(open_link(client, link)) == UNAVAILABLE


def test_revoked_link_is_unavailable(client, teacher, link):
    teacher.client.delete(f"/shares/{link['id']}")

    assert get_error(open_link(client, link)) == UNAVAILABLE


def test_trashing_a_folder_makes_the_links_below_it_unavailable(client, teacher, link, folder):
    update_node(teacher, folder["parentId"], deleted=True)

    assert get_error(open_link(client, link)) == UNAVAILABLE


def test_link_of_an_inactive_creator_is_unavailable(client, people, teacher, link):
    people.deactivate_user(teacher)

    assert get_error(open_link(client, link)) == UNAVAILABLE


def test_link_to_an_unscanned_file_is_unavailable(client, teacher):
    link = create_link(teacher, post_upload(teacher).json["id"])

    assert get_error(open_link(client, link)) == UNAVAILABLE


def test_link_stops_only_while_the_school_forbids_links(client, context, school, link):
    school.allow_public_links = False
    context.commit()
    assert get_error(open_link(client, link)) == UNAVAILABLE

    school.allow_public_links = True
    context.commit()
    assert open_link(client, link).status_code == 200


def test_setting_of_another_school_does_not_stop_a_link(client, people, link):
    people.create_user(school=people.create_school(allow_public_links=False))

    assert open_link(client, link).status_code == 200


def test_students_link_stops_when_the_school_turns_student_links_off(client, context, people):
    school = people.create_school(allow_student_public_links=True)
    student = people.create_user("student", school=school)
    link = create_link(student, create_folder(student)["id"])

    school.allow_student_public_links = False
    context.commit()

    assert get_error(open_link(client, link)) == UNAVAILABLE
