import socket

import pytest

from dev.fake_directory.records import build_person_record
from ranzen.adapters import user_directory
from ranzen.adapters.user_directory import DirectoryError, SchulconnexDirectory

PERSON_IDS = [f"test-student-{index}" for index in range(5)]


@pytest.fixture
def records(fake_directory):
    return [build_person_record(fake_directory.find_person(person_id)) for person_id in PERSON_IDS]


@pytest.fixture
def directory(settings, records):
    return SchulconnexDirectory(settings, page_size=2)


def list_person_ids(pages):
    return [person.id for page in pages for person in page.people]


def test_listing_follows_pages(directory):
    assert list_person_ids(directory.list_people()) == PERSON_IDS


def test_listing_works_when_the_directory_has_no_paging(directory, fake_directory, records):
    fake_directory.list_records = lambda offset, limit: records

    assert list_person_ids(directory.list_people()) == PERSON_IDS


def test_listing_is_complete_when_the_directory_ignores_only_the_offset(
    directory, fake_directory, records
):
    fake_directory.list_records = lambda offset, limit: records[:limit]

    assert list_person_ids(directory.list_people()) == PERSON_IDS


def test_listing_continues_after_a_restart_on_an_unknown_offset(directory, fake_directory):
    pages = directory.list_people()
    first_page = next(pages)
    del fake_directory.people[first_page.people[-1].id]

    assert list_person_ids([first_page, *pages]) == PERSON_IDS


def test_listing_that_never_ends_raises(directory, fake_directory, records):
    fake_directory.list_records = lambda offset, limit: (
        records[2:4] if offset == PERSON_IDS[1] else records[:2]
    )

    with pytest.raises(DirectoryError, match="restarted"):
        list(directory.list_people())


def test_record_without_details_is_reported_as_unreadable(directory, fake_directory):
    fake_directory.list_records = lambda *_: [{"pid": "a", "personenkontexte": [{"id": "b"}]}]

    assert next(directory.list_people()).unreadable_ids == ["a"]


def test_unresponsive_directory_times_out(settings, monkeypatch):
    monkeypatch.setattr(user_directory, "REQUEST_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        issuer = f"http://127.0.0.1:{silent_server.getsockname()[1]}"
        directory = SchulconnexDirectory(settings.model_copy(update={"directory_issuer": issuer}))

        with pytest.raises(DirectoryError, match="timed out"):
            directory.get_authorization_endpoint()
