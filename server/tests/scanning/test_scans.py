from unittest.mock import Mock

import pytest

from dev.fake_virus_scanner import EICAR
from ranzen.adapters.virus_scanner import VirusScannerError
from ranzen.audit.tasks import purge_audit_entries
from ranzen.scanning.tasks import purge_blocked_versions, requeue_due_scans
from tests.support.archives import create_encrypted_zip
from tests.support.clock import advance_clock
from tests.support.files import (
    download_file,
    get_json,
    get_node,
    get_used_bytes,
    list_names,
    list_object_keys,
    patch_node,
    post_upload,
    upload_file,
)


def list_scan_events(admin, school):
    return get_json(admin.client.get(f"/admin/schools/{school.id}/scan-events"))["items"]


def test_infected_file_is_blocked_and_removed(teacher, object_store):
    node = upload_file(teacher, content=EICAR)

    assert (node["scanState"], node["scanReason"]) == ("blocked", "virus")
    assert list_names(teacher) == list_object_keys(object_store) == []
    assert get_used_bytes(teacher) == 0


def test_blocked_file_cannot_be_restored(teacher):
    node = upload_file(teacher, content=EICAR)

    assert teacher.client.get("/trash").json["items"] == []
    assert patch_node(teacher, node["id"], deleted=False).status_code == 404


def test_blocked_file_frees_its_name(teacher):
    upload_file(teacher, "a.txt", EICAR)

    assert upload_file(teacher, "a.txt", onConflict="fail")["scanState"] == "clean"


def test_audit_lists_blocked_files_and_no_clean_ones(student, admin, school):
    upload_file(student, "Tagebuch.txt")
    upload_file(student, "Spiel.zip", EICAR)

    [event] = list_scan_events(admin, school)

    assert (event["fileName"], event["result"], event["reason"]) == (
        "Spiel.zip",
        "blocked",
        "virus",
    )


def test_audit_entries_are_kept_for_a_year(student, admin, school, run_job):
    for age_days in (366, 364):
        with advance_clock(days=-age_days):
            upload_file(student, f"{age_days}.zip", EICAR)

    run_job(purge_audit_entries)

    assert [event["fileName"] for event in list_scan_events(admin, school)] == ["364.zip"]


def test_clean_version_stays_readable_throughout_an_infected_replacement(teacher, run_jobs):
    original = upload_file(teacher, content=b"clean")

    post_upload(teacher, content=EICAR)
    assert download_file(teacher, original["id"]) == b"clean"
    run_jobs()

    assert download_file(teacher, original["id"]) == b"clean"
    assert get_node(teacher, original["id"])["currentVersionId"] == original["currentVersionId"]


def test_only_the_uploader_sees_a_blocked_replacement(people, teacher, student):
    node = upload_file(teacher)
    people.create_share(teacher, node["id"], student)

    assert upload_file(teacher, content=EICAR)["scanState"] == "blocked"
    assert get_node(student, node["id"])["scanState"] == "clean"


def test_blocked_replacement_is_forgotten_after_a_week(teacher, run_job):
    with advance_clock(days=-8):
        upload_file(teacher)
        node = upload_file(teacher, content=EICAR)

    run_job(purge_blocked_versions)

    assert get_node(teacher, node["id"])["scanState"] == "clean"


def test_slow_scan_of_an_older_version_does_not_make_it_current(teacher, job_queue, run_jobs):
    post_upload(teacher, content=b"older")
    node = get_json(post_upload(teacher, content=b"newer"))

    job_queue.messages.reverse()
    run_jobs()

    assert download_file(teacher, node["id"]) == b"newer"


def test_repeated_scan_job_changes_nothing(teacher, job_queue, run_jobs):
    upload_file(teacher, "clean.bin", bytes(100))
    post_upload(teacher, content=EICAR)

    job_queue.messages *= 2
    run_jobs()

    assert get_used_bytes(teacher) == 100


def test_password_protected_archive_is_blocked_with_that_reason(teacher):
    node = upload_file(teacher, "a.zip", create_encrypted_zip())

    assert (node["scanState"], node["scanReason"]) == ("blocked", "encrypted_archive")


def test_password_protected_office_file_is_clean_and_marked(teacher):
    content = (
        bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504) + "EncryptedPackage".encode("utf-16-le")
    )

    node = upload_file(teacher, "Noten.xlsx", content)

    assert (node["scanState"], node["isEncrypted"]) == ("clean", True)


def test_scan_job_that_was_lost_is_enqueued_again(teacher, job_queue, run_job):
    node = get_json(post_upload(teacher))
    job_queue.messages.clear()

    with advance_clock(minutes=1):
        run_job(requeue_due_scans)

    assert get_node(teacher, node["id"])["scanState"] == "clean"


@pytest.mark.parametrize(("failure_count", "expected_state"), [(3, "clean"), (4, "error")])
def test_scan_is_retried_three_times(
    teacher, virus_scanner, monkeypatch, failure_count, expected_state
):
    results = [VirusScannerError("timeout")] * failure_count + [None]
    monkeypatch.setattr(virus_scanner, "scan_stream", Mock(side_effect=results))

    assert upload_file(teacher)["scanState"] == expected_state


class TestScanError:
    @pytest.fixture
    def node(self, teacher, virus_scanner):
        virus_scanner.is_available = False
        return upload_file(teacher, content=b"kept")

    def test_content_is_not_served(self, teacher, node):
        assert teacher.client.get(f"/nodes/{node['id']}/content").status_code == 404

    def test_user_can_retry(self, teacher, node, virus_scanner, run_jobs):
        virus_scanner.is_available = True

        assert teacher.client.post(f"/nodes/{node['id']}/rescan").json["scanState"] == "pending"
        run_jobs()

        assert download_file(teacher, node["id"]) == b"kept"

    def test_scan_runs_again_when_the_scanner_is_back(self, teacher, node, virus_scanner, run_job):
        virus_scanner.is_available = True

        with advance_clock(minutes=1):
            run_job(requeue_due_scans)

        assert download_file(teacher, node["id"]) == b"kept"

    def test_audit_lists_the_error(self, admin, school, node):
        assert [event["result"] for event in list_scan_events(admin, school)] == ["error"]
