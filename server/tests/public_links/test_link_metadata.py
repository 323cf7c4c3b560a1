"""A view link serves a copy without metadata, or nothing."""

from datetime import timedelta
from io import BytesIO

import pikepdf
import pytest
from lxml import html

from ranzen.clock import get_current_time
from ranzen.objects.tasks import delete_due_objects
from ranzen.previews import tasks
from tests.support.files import list_object_keys, update_node, upload_file
from tests.support.pdfs import create_pdf
from tests.support.recordings import count_frames, create_recording
from tests.support.sharing import PASSWORD, create_link

pytestmark = pytest.mark.usefixtures("page_manifest")

VIDEO = create_recording()
SVG = b'<svg xmlns="http://www.w3.org/2000/svg"><title>Emma</title></svg>'


def create_pdf_with_author():
    output = BytesIO()
    with pikepdf.open(BytesIO(create_pdf())) as pdf:
        pdf.docinfo["/Author"] = "Emma"
        pdf.save(output)
    return output.getvalue()


@pytest.fixture
def share_file(teacher):
    def create_file_link(name="Ausflug.mp4", content=VIDEO, permission="view", **options):
        return create_link(
            teacher, upload_file(teacher, name, content)["id"], permission, **options
        )

    return create_file_link


@pytest.fixture
def get_media(client):
    return lambda link, **options: client.get(
        f"{link['url']}/{link['nodeId']}/media", buffered=True, **options
    )


@pytest.fixture
def large_files(monkeypatch):
    monkeypatch.setattr(tasks, "MAX_IMMEDIATE_COPY_BYTES", 0)


@pytest.mark.parametrize(
    ("name", "content"),
    [("a.mp4", VIDEO), ("a.pdf", create_pdf_with_author()), ("a.svg", SVG)],
    ids=["video", "PDF", "SVG"],
)
def test_view_link_serves_no_metadata(share_file, get_media, name, content):
    response = get_media(share_file(name, content))

    assert (response.status_code, b"Emma" in response.data) == (200, False)


def test_download_link_serves_the_original(share_file, get_media):
    assert get_media(share_file(permission="download")).data == VIDEO


def test_player_can_seek_in_the_copy(share_file, get_media):
    link = share_file()

    response = get_media(link, headers={"Range": "bytes=100-"})

    assert (response.status_code, response.data) == (206, get_media(link).data[100:])


def test_file_that_cannot_be_cleaned_is_not_served(share_file, get_media):
    assert get_media(share_file("a.avi", create_recording("avi", "mjpeg", None))).status_code == 404


def test_page_says_why_a_file_is_not_shown(client, share_file):
    link = share_file("a.pdf", create_pdf(owner_password="a", user_password="b"))

    page = html.fromstring(client.get(f"{link['url']}?language=en").text)

    [notice] = page.xpath("//*[@id='no-preview'][not(@hidden)]")
    assert "hidden details such as a name or location cannot be removed" in notice.text_content()


def test_large_file_is_not_served_before_its_job_has_run(share_file, get_media, large_files):
    assert get_media(share_file()).status_code == 404


def test_visit_starts_the_job_for_a_large_file(
    client, share_file, get_media, large_files, run_jobs
):
    link = share_file()

    client.get(link["url"])
    run_jobs()

    assert count_frames(get_media(link).data) == count_frames(VIDEO)


def test_preview_for_the_app_reloads_without_its_header(client, share_file, large_files, run_jobs):
    link = share_file(password=PASSWORD)
    opened_link = client.post(f"/public/{link['token']}", json={"password": PASSWORD}).json
    headers = {"Authorization": f"Bearer {opened_link['accessToken']}"}
    pending_page = client.get(f"{link['url']}/{link['nodeId']}/preview", headers=headers)
    [refresh] = html.fromstring(pending_page.text).xpath("//meta[@http-equiv='refresh']/@content")

    run_jobs()

    assert "<video" in client.get(refresh.partition("url=")[2]).text


def test_copy_is_deleted_with_the_file(
    teacher, share_file, get_media, object_store, run_job, time_machine
):
    link = share_file()
    get_media(link)
    update_node(teacher, link["nodeId"], deleted=True)
    teacher.client.delete(f"/trash/{link['nodeId']}")
    time_machine.move_to(get_current_time() + timedelta(days=3))

    run_job(delete_due_objects)

    assert list_object_keys(object_store) == []
