from concurrent.futures import ThreadPoolExecutor
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import abort

from dev.fake_directory.records import FakeAffiliation
from dev.fake_directory.sample_people import SECOND_SCHOOL
from tests.support.directory import REDIRECT_URI, build_auth_headers, sign_in

VERIFIER = "v" * 43

pytestmark = pytest.mark.usefixtures("fake_directory")


def submit_login_page(client, login_name):
    """Return the parameters with which the directory redirects to the app."""
    parameters = {
        "redirect_uri": REDIRECT_URI,
        "nonce": "app-nonce",
        "code_challenge": create_s256_code_challenge(VERIFIER),
    }
    endpoint = client.get("/auth/config").json["authorizationEndpoint"]
    response = requests.post(
        endpoint, {"login": login_name}, params=parameters, allow_redirects=False, timeout=30
    )
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


@pytest.fixture
def code(client):
    return submit_login_page(client, "test-teacher-lena.kaya")["code"]


def test_authorization_code_signs_in(client, code):
    response = sign_in(client, code, nonce="app-nonce", codeVerifier=VERIFIER)

    user = client.get("/me", headers=build_auth_headers(response)).json
    assert user == response.json["user"]
    assert user["displayName"] == "Lena Kaya"


def test_wrong_code_verifier_is_refused(client, code):
    assert sign_in(client, code, nonce="app-nonce", codeVerifier="w" * 43).status_code == 401


def test_wrong_nonce_is_refused(client, code):
    assert sign_in(client, code, nonce="other", codeVerifier=VERIFIER).status_code == 401


def test_empty_nonce_is_refused(client, code):
    assert sign_in(client, code, nonce="", codeVerifier=VERIFIER).status_code == 422


def test_code_works_only_once(client, code):
    sign_in(client, code, nonce="app-nonce", codeVerifier=VERIFIER)

    assert sign_in(client, code, nonce="app-nonce", codeVerifier=VERIFIER).status_code == 401


def test_unknown_login_name_redirects_with_access_denied(client):
    assert submit_login_page(client, "nobody") == {"error": "access_denied"}


def test_token_response_without_id_token_is_refused(client, fake_directory):
    fake_directory.person_ids_by_token["access"] = "test-teacher"
    fake_directory.issue_tokens = lambda *_: {"access_token": "access", "token_type": "Bearer"}

    assert sign_in(client, "test-teacher").status_code == 401


def test_person_info_of_another_subject_is_refused(client, fake_directory):
    fake_directory.people["test-student"] = fake_directory.find_person("test-admin")

    assert sign_in(client, "test-student").status_code == 401


def test_failing_directory_returns_503(client, fake_directory):
    fake_directory.redeem_code = lambda *_: abort(502)

    response = sign_in(client, "test-teacher")

    assert (response.status_code, response.json["code"]) == (503, "directory_unavailable")


@pytest.mark.parametrize(
    ("role", "quota_bytes"), [("student", 2 * 10**9), ("teacher", 10**10), ("admin", 10**10)]
)
def test_first_sign_in_creates_an_empty_drive_with_the_default_quota(client, role, quota_bytes):
    user = sign_in(client, f"test-{role}-7f3a").json["user"]

    assert (user["role"], user["quotaBytes"], user["usedBytes"]) == (role, quota_bytes, 0)


def test_later_sign_in_updates_the_same_account(client, fake_directory):
    first_user = sign_in(client, "test-teacher").json["user"]
    fake_directory.people["test-teacher"].name = "Lena Sommer"

    user = sign_in(client, "test-teacher").json["user"]

    assert (user["id"], user["displayName"]) == (first_user["id"], "Lena Sommer")


def test_concurrent_first_sign_ins_create_one_account(app):
    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: sign_in(app.test_client(), "test-student@a"), range(4)))

    assert len({response.json["user"]["rootNodeId"] for response in responses}) == 1


def test_roles_are_held_per_school(client, fake_directory):
    person = fake_directory.find_person("test-admin")
    person.affiliations.append(FakeAffiliation(SECOND_SCHOOL, "Lehr"))

    schools = sign_in(client, "test-admin").json["user"]["schools"]

    assert {school["name"]: school["role"] for school in schools} == {
        "Gymnasium am See": "admin",
        "Gesamtschule Nord": "teacher",
    }


def test_disabled_account_gets_403(client):
    response = sign_in(client, "test-disabled")

    assert (response.status_code, response.json["code"]) == (403, "account_disabled")


def test_refused_sign_in_ends_the_accounts_other_sessions(client, fake_directory):
    headers = build_auth_headers(sign_in(client, "test-teacher"))
    fake_directory.people["test-teacher"].affiliations = []

    sign_in(client, "test-teacher")

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize("role", ["SorgBer", "Extern", "SysAdmin"])
def test_other_roles_get_a_clear_refusal(client, fake_directory, role):
    fake_directory.find_person("test-teacher").affiliations[0].role = role

    response = sign_in(client, "test-teacher")

    assert (response.status_code, response.json["code"]) == (403, "role_not_supported")


def test_sign_in_keeps_the_users_preferences(client):
    preferences = {"language": "en", "mailNotificationsEnabled": False}
    headers = build_auth_headers(sign_in(client, "test-teacher"))
    client.patch("/me", json=preferences, headers=headers)

    user = sign_in(client, "test-teacher").json["user"]

    assert preferences.items() <= user.items()
