import pytest

from tests.support.files import get_error, get_json, post_upload


@pytest.fixture
def patch_school(admin, school):
    return lambda **body: admin.client.patch(f"/admin/schools/{school.id}", json=body)


def test_update_changes_only_the_given_settings(admin, school, patch_school):
    previous_settings = get_json(admin.client.get(f"/admin/schools/{school.id}"))

    patch_school(allowPublicLinks=False)

    settings = get_json(admin.client.get(f"/admin/schools/{school.id}"))
    assert settings == previous_settings | {"allowPublicLinks": False}


def test_spellings_of_an_extension_are_one_entry(patch_school):
    response = patch_school(blockedExtensions=["EXE", ".exe", " *.exe ", "tar.gz"])

    assert get_json(response)["blockedExtensions"] == ["exe", "tar.gz"]


def test_blocked_extension_applies_to_the_next_upload(patch_school, student):
    patch_school(blockedExtensions=["*.ISO"])

    assert get_error(post_upload(student, "Spiel.iso")) == (415, "extension_blocked")


@pytest.mark.parametrize(
    "body",
    [
        {"blockedExtensions": ["*.*"]},
        {"blockedExtensions": ["exe, bat"]},
        {"defaultLinkDays": 31},
        {"maxLinkDays": 0},
        {"defaultUserQuotaBytes": -1},
        {"defaultSpaceQuotaBytes": 2**63},
    ],
)
def test_invalid_setting_returns_422(patch_school, body):
    assert get_error(patch_school(**body)) == (422, "validation_failed")


def test_lower_maximum_also_lowers_the_default_link_days(patch_school):
    assert get_json(patch_school(maxLinkDays=3))["defaultLinkDays"] == 3


def test_audit_records_only_settings_that_changed(patch_school, list_items):
    patch_school(allowPublicLinks=True, maxLinkDays=60)

    [event] = list_items("audit-events")

    assert (event["actorName"], event["details"]["settings"]) == (
        "Maria Weber",
        {"maxLinkDays": 60},
    )


def test_admin_role_does_not_extend_to_a_second_school(people, admin):
    second_school = people.create_school("Schule am Park")
    people.add_to_school(admin, second_school, "teacher")

    response = admin.client.patch(f"/admin/schools/{second_school.id}", json={"maxLinkDays": 60})

    assert get_error(response) == (403, "permission_denied")
