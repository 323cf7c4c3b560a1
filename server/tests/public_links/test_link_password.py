from datetime import timedelta

import pytest

from tests.support.files import get_error, run_concurrently, upload_file
from tests.support.sharing import PASSWORD, create_link


@pytest.fixture
def link(teacher):
    return create_link(teacher, upload_file(teacher, "Brief.txt")["id"], password=PASSWORD)


def submit_password(client, link, password):
    return client.post(f"/public/{link['token']}", json={"password": password})


def submit_wrong_passwords(client, link, count):
    return [submit_password(client, link, "wrong") for _ in range(count)]


def get_download_status(client, link, access_token):
    url = f"/public/{link['token']}/nodes/{link['nodeId']}/content"
    with client.get(url, headers={"Authorization": f"Bearer {access_token}"}) as response:
        return response.status_code


def test_link_asks_for_its_password(client, link):
    assert get_error(client.get(f"/public/{link['token']}")) == (401, "password_required")


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_password_in_the_body_opens_the_link(client, link, method):
    response = client.open(f"/public/{link['token']}", method=method, json={"password": PASSWORD})

    assert response.json["node"]["name"] == "Brief.txt"


def test_password_matches_with_a_decomposed_umlaut_and_a_trailing_space(client, link):
    assert submit_password(client, link, "Schultu\u0308te 2027 ").status_code == 200


def test_five_wrong_passwords_lock_the_link_for_ten_minutes(client, link, time_machine):
    responses = submit_wrong_passwords(client, link, 5)
    assert {get_error(response) for response in responses} == {(401, "invalid_password")}

    time_machine.move_to(timedelta(minutes=8))
    assert get_error(submit_password(client, link, PASSWORD)) == (423, "link_locked")

    time_machine.shift(timedelta(minutes=2))
    assert submit_password(client, link, PASSWORD).status_code == 200


def test_lock_spares_visitors_who_have_entered_the_password(client, link):
    access_token = submit_password(client, link, PASSWORD).json["accessToken"]

    submit_wrong_passwords(client, link, 5)

    assert get_download_status(client, link, access_token) == 200


def test_correct_password_resets_the_attempts(client, link):
    submit_wrong_passwords(client, link, 2)
    submit_password(client, link, PASSWORD)

    assert submit_password(client, link, "wrong").json["details"] == {"remainingAttempts": 4}


def test_parallel_guesses_get_only_five_verdicts(teacher, link):
    responses = run_concurrently(
        lambda user, _: submit_password(user.client, link, "wrong"), [teacher] * 7
    )

    assert sorted(response.status_code for response in responses) == [401] * 5 + [423] * 2


def test_access_token_of_another_link_is_refused(client, teacher, link):
    other_link = create_link(teacher, link["nodeId"], "view")
    access_token = client.get(f"/public/{other_link['token']}").json["accessToken"]

    assert get_download_status(client, link, access_token) == 401


def test_session_token_does_not_replace_the_password(client, student, link):
    assert get_download_status(client, link, student.token) == 401


def test_new_password_invalidates_access_tokens(client, teacher, link):
    access_token = submit_password(client, link, PASSWORD).json["accessToken"]

    teacher.client.patch(f"/shares/{link['id']}", json={"password": "ein neues Passwort"})

    assert get_download_status(client, link, access_token) == 401


def test_access_token_expires(client, link, time_machine):
    access_token = submit_password(client, link, PASSWORD).json["accessToken"]

    time_machine.move_to(timedelta(hours=13))

    assert get_download_status(client, link, access_token) == 401


@pytest.mark.parametrize(
    ("changes", "expected_status"), [({"permission": "view"}, 401), ({"password": None}, 200)]
)
def test_only_an_explicit_null_removes_the_password(
    client, teacher, link, changes, expected_status
):
    teacher.client.patch(f"/shares/{link['id']}", json=changes)

    assert client.get(f"/public/{link['token']}").status_code == expected_status
