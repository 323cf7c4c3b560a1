from io import BytesIO

import pytest
from sqlalchemy import update

from dev.fake_virus_scanner import EICAR
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node
from tests.support.clock import advance_clock
from tests.support.files import list_object_keys, post_upload, upload_file


@pytest.fixture
def object_key(teacher, object_store):
    upload_file(teacher, "a.bin", b"12345")
    return list_object_keys(object_store)[0]


def verify_storage(app):
    return app.test_cli_runner().invoke(args=["verify-storage", "--hashes"])


def assert_reports(app, expected_text):
    result = verify_storage(app)
    assert result.exit_code == 1
    assert expected_text in result.output


def test_clean_blocked_and_pending_files_pass(app, teacher, object_key):
    upload_file(teacher, "a.bin", EICAR)
    post_upload(teacher, "pending.bin")

    result = verify_storage(app)

    assert (result.exit_code, result.output) == (0, "Objects, versions and used bytes agree.\n")


def test_missing_object_is_reported(app, object_store, object_key):
    object_store.delete_objects([object_key])

    assert_reports(app, "object is missing")


@pytest.mark.parametrize(("content", "problem"), [(b"123", "size_bytes=3"), (b"54321", "sha256=")])
def test_changed_object_is_reported(app, object_store, object_key, content, problem):
    object_store.put_object(object_key, BytesIO(content))

    assert_reports(app, problem)


@pytest.mark.parametrize(
    ("statement", "problem"),
    [
        (update(Drive).values(used_bytes=6), "used_bytes=6, expected 5"),
        (update(Node).values(current_version_id=None), "not the newest clean version"),
    ],
)
def test_wrong_row_is_reported(app, context, object_key, statement, problem):
    context.session.execute(statement)
    context.commit()

    assert_reports(app, problem)


def test_unreferenced_object_is_only_a_warning(app, object_store, object_key):
    object_store.put_object("versions/00/orphan", BytesIO(b"x"))

    with advance_clock(hours=2):
        result = verify_storage(app)

    assert result.exit_code == 0
    assert result.output.splitlines()[:-1] == [
        "warning: object_key=versions/00/orphan is unreferenced"
    ]
