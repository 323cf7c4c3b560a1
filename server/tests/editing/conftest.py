import time
from types import SimpleNamespace

import pytest

from ranzen.editing import polling
from tests.support.editors import EditorClient, build_docx
from tests.support.files import upload_file


@pytest.fixture(autouse=True)
def use_page_manifest(page_manifest):
    """Every test here renders an editor page."""


@pytest.fixture(autouse=True)
def run_jobs_while_polling(run_jobs, monkeypatch):
    fake_time = SimpleNamespace(monotonic=time.monotonic, sleep=lambda _seconds: run_jobs())
    monkeypatch.setattr(polling, "time", fake_time)


@pytest.fixture
def node_id(teacher):
    return upload_file(teacher, "Brief.docx", build_docx("Hallo"))["id"]


@pytest.fixture
def open_editor(app):
    editors = []

    def open_editor(user, node_id):
        editors.append(EditorClient(user, node_id))
        return editors[-1].load().connect()

    yield open_editor
    for editor in editors:
        editor.disconnect()


@pytest.fixture
def editor(open_editor, teacher, node_id):
    return open_editor(teacher, node_id)


@pytest.fixture
def edit_share(people, teacher, student, node_id):
    return people.create_share(teacher, node_id, student, "edit")


@pytest.fixture
def co_editor(open_editor, student, node_id, edit_share):
    return open_editor(student, node_id)


@pytest.fixture
def viewer(open_editor, people, teacher, student, node_id):
    people.create_share(teacher, node_id, student, "view")
    return open_editor(student, node_id)
