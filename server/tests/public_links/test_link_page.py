from datetime import timedelta
from io import BytesIO

import pytest
from lxml import html
from PIL import Image

from ranzen.clock import get_current_time
from ranzen.objects.tasks import delete_due_objects
from tests.support.editors import build_photo
from tests.support.files import (
    create_document,
    create_folder,
    list_object_keys,
    update_node,
    upload_file,
)
from tests.support.sharing import PASSWORD, create_link, upload_image

pytestmark = pytest.mark.usefixtures("page_manifest")


@pytest.fixture
def browser(client):
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = "en-GB,en;q=0.9"
    return client


@pytest.fixture
def file(teacher):
    return upload_file(teacher, "Elternbrief.txt", "Schöne Grüße".encode("cp1252"))


@pytest.fixture
def protected_link(teacher, file):
    return create_link(teacher, file["id"], password=PASSWORD)


def select_values(response, xpath):
    return [value.strip() for value in html.fromstring(response.text).xpath(xpath)]


def submit_password(browser, link, password):
    return browser.post(link["url"], data={"password": password}, follow_redirects=True)


def test_page_previews_a_text_file(browser, teacher, file):
    response = browser.get(create_link(teacher, file["id"])["url"])

    assert select_values(response, "//pre/text()") == ["Schöne Grüße"]


@pytest.mark.parametrize(("permission", "is_offered"), [("download", True), ("view", False)])
def test_only_a_download_link_offers_a_download(browser, teacher, file, permission, is_offered):
    response = browser.get(create_link(teacher, file["id"], permission)["url"])

    assert ("Download" in select_values(response, "//a/text()")) == is_offered


@pytest.mark.parametrize(("resource", "expected_status"), [("download", 403), ("media", 404)])
def test_view_link_does_not_serve_an_office_package(browser, teacher, resource, expected_status):
    link = create_link(teacher, create_document(teacher)["id"], "view")

    assert browser.get(f"{link['url']}/{link['nodeId']}/{resource}").status_code == expected_status


def test_image_that_browsers_cannot_draw_is_previewed_as_webp(browser, teacher):
    link = create_link(teacher, upload_image(teacher, "Scan.tiff")["id"], "view")

    assert browser.get(f"{link['url']}/{link['nodeId']}/media").mimetype == "image/webp"


def test_photo_is_previewed_at_screen_size_without_its_metadata(browser, teacher):
    photo = upload_file(teacher, "Foto.jpg", build_photo((2000, 10), Artist="Emma"))
    link = create_link(teacher, photo["id"], "view")

    content = browser.get(f"{link['url']}/{photo['id']}/media").data

    assert b"Emma" not in content
    assert Image.open(BytesIO(content)).size == (2000, 10)


def test_preview_of_a_photo_is_deleted_with_the_photo(
    browser, teacher, object_store, run_job, time_machine
):
    photo_id = upload_image(teacher)["id"]
    browser.get(f"{create_link(teacher, photo_id)['url']}/{photo_id}/media")
    update_node(teacher, photo_id, deleted=True)
    teacher.client.delete(f"/trash/{photo_id}")
    time_machine.move_to(get_current_time() + timedelta(days=3))

    run_job(delete_due_objects)

    assert list_object_keys(object_store) == []


def test_name_and_content_stay_text(browser, teacher):
    markup = "<img src=x onerror=alert(1)>{{ 7 * 7 }}"
    file = upload_file(teacher, f"{markup}.html", markup.encode())

    response = browser.get(create_link(teacher, file["id"])["url"])

    assert select_values(response, "//h1/text() | //pre/text()") == [f"{markup}.html", markup]


def test_svg_is_served_in_a_sandbox(browser, teacher):
    link = create_link(teacher, upload_file(teacher, "a.svg", b"<svg><script/></svg>")["id"])

    response = browser.get(f"{link['url']}/{link['nodeId']}/media", buffered=True)

    assert "sandbox" in response.headers["Content-Security-Policy"]


def test_only_address_outside_the_server_opens_the_app(browser, teacher, file):
    link = create_link(teacher, file["id"])

    addresses = select_values(browser.get(link["url"]), "(//@href | //@src)[contains(., '//')]")

    assert addresses == [f"ranzen://public/{link['token']}"]


def test_breadcrumbs_start_at_the_shared_folder(browser, teacher):
    shared_folder = create_folder(teacher, "Wandertag", create_folder(teacher, "Privat")["id"])
    subfolder = create_folder(teacher, "Fotos", shared_folder["id"])
    file = upload_file(teacher, parent_id=subfolder["id"])

    response = browser.get(f"{create_link(teacher, shared_folder['id'])['url']}/{file['id']}")

    assert select_values(response, "//nav/a/text()") == ["Wandertag", "Fotos"]


def test_password_prompt_does_not_name_the_file(browser, protected_link):
    response = browser.get(protected_link["url"])

    assert select_values(response, "//h1/text()") == ["This link is protected"]
    assert "Elternbrief" not in response.text


def test_password_sets_a_cookie_for_this_link_only(browser, protected_link):
    response = submit_password(browser, protected_link, PASSWORD)

    assert select_values(response, "//h1/text()") == ["Elternbrief.txt"]
    assert browser.get_cookie("link_access", path=f"/s/{protected_link['token']}").http_only


def test_preview_for_the_app_loads_its_media_without_a_cookie(browser, teacher):
    link = create_link(teacher, upload_file(teacher, "Lied.mp3")["id"], password=PASSWORD)
    opened_link = browser.post(f"/public/{link['token']}", json={"password": PASSWORD}).json
    headers = {"Authorization": f"Bearer {opened_link['accessToken']}"}

    response = browser.get(f"{link['url']}/{link['nodeId']}/preview", headers=headers)

    [media_url] = select_values(response, "//audio/@src")
    assert browser.get(media_url, buffered=True).status_code == 200


def test_fifth_wrong_password_shows_the_lock(browser, protected_link):
    responses = [submit_password(browser, protected_link, "wrong") for _ in range(5)]

    assert select_values(responses[-1], "//h1/text()") == ["This link is locked for now"]


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en-US", "This link is no longer available."),
        ("de-DE,de;q=0.9,en;q=0.8", "Dieser Link ist nicht mehr verfügbar."),
        ("tr", "Dieser Link ist nicht mehr verfügbar."),
    ],
)
def test_unavailable_link_says_so_in_the_visitors_language(client, language, expected):
    response = client.get("/s/unknown", headers={"Accept-Language": language})

    assert (response.status_code, select_values(response, "//h1/text()")) == (404, [expected])
