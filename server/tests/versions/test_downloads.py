import pytest
from werkzeug.http import parse_options_header

from tests.support.files import upload_file

CONTENT = b"0123456789"


def get_content(user, node, **headers):
    return user.client.get(f"/nodes/{node['id']}/content", headers=headers)


@pytest.fixture
def node(teacher):
    return upload_file(teacher, "a.bin", CONTENT)


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_header"),
    [
        ("2-4", b"234", "bytes 2-4/10"),
        ("7-", b"789", "bytes 7-9/10"),
        ("-2", b"89", "bytes 8-9/10"),
        ("8-500", b"89", "bytes 8-9/10"),
        ("-500", CONTENT, "bytes 0-9/10"),
    ],
)
def test_range_returns_206(teacher, node, byte_range, expected_content, expected_header):
    response = get_content(teacher, node, Range=f"bytes={byte_range}")

    assert (response.status_code, response.data) == (206, expected_content)
    assert response.headers["Content-Range"] == expected_header


def test_range_past_the_end_returns_416(teacher, node):
    response = get_content(teacher, node, Range="bytes=10-")

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */10")


def test_unchanged_content_returns_304(teacher, node):
    etag = get_content(teacher, node).headers["ETag"]

    assert get_content(teacher, node, **{"If-None-Match": etag}).status_code == 304


def test_resumed_download_of_replaced_content_starts_over(teacher, node):
    etag = get_content(teacher, node).headers["ETag"]
    upload_file(teacher, "a.bin", b"replacement")

    response = get_content(teacher, node, Range="bytes=5-", **{"If-Range": etag})

    assert (response.status_code, response.data) == (200, b"replacement")


@pytest.mark.parametrize("name", ['Übung "1"; 100%.bin', "作业.bin"])
def test_file_name_survives_the_header(teacher, name):
    header = get_content(teacher, upload_file(teacher, name)).headers["Content-Disposition"]

    assert parse_options_header(header) == ("attachment", {"filename": name})


@pytest.mark.parametrize("name", ["page.html", "image.svg"])
def test_uploaded_markup_cannot_run_in_the_servers_origin(teacher, name):
    headers = get_content(teacher, upload_file(teacher, name, b"<script></script>")).headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert "sandbox" in headers["Content-Security-Policy"].split("; ")
    assert headers["X-Content-Type-Options"] == "nosniff"
