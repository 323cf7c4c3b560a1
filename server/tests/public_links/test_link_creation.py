import pytest
from sqlalchemy import select

from ranzen.sharing.models import Share
from tests.support.files import create_folder, get_error
from tests.support.sharing import PASSWORD, create_link, post_link


@pytest.fixture(autouse=True)
def july(time_machine):
    # It is already 11 July in Berlin.
    time_machine.move_to("2027-07-10T22:30Z")


@pytest.fixture
def folder_id(teacher):
    return create_folder(teacher)["id"]


def test_expiry_defaults_to_the_schools_default_days(teacher, folder_id):
    assert create_link(teacher, folder_id)["expiryDate"] == "2027-07-18"


@pytest.mark.parametrize(
    ("expiry_date", "expected"),
    [("2027-07-15", "2027-07-15T22:00:00Z"), ("2027-10-31", "2027-10-31T23:00:00Z")],
)
def test_link_ends_at_midnight_in_berlin(people, expiry_date, expected):
    teacher = people.create_user(school=people.create_school(max_link_days=365))

    link = create_link(teacher, create_folder(teacher)["id"], expiryDate=expiry_date)

    assert (link["expiryDate"], link["expiresAt"]) == (expiry_date, expected)


@pytest.mark.parametrize(
    ("expiry_date", "expected_status"),
    [("2027-07-10", 422), ("2027-07-11", 201), ("2027-08-10", 201), ("2027-08-11", 422)],
)
def test_expiry_lies_between_today_and_the_schools_maximum(
    teacher, folder_id, expiry_date, expected_status
):
    assert post_link(teacher, folder_id, expiryDate=expiry_date).status_code == expected_status


def test_expiry_cannot_be_removed(teacher, folder_id):
    link = create_link(teacher, folder_id)

    changed_link = teacher.client.patch(f"/shares/{link['id']}", json={"expiryDate": None}).json

    assert changed_link["expiryDate"] == "2027-07-18"


@pytest.mark.parametrize(
    "options", [{"permission": "edit"}, {"permission": "comment"}, {"password": "1234567 "}]
)
def test_invalid_options_are_refused(teacher, folder_id, options):
    assert post_link(teacher, folder_id, **options).status_code == 422


def test_password_is_stored_only_as_an_argon2_hash(context, teacher, folder_id):
    response = post_link(teacher, folder_id, password=PASSWORD)

    assert context.session.scalar(select(Share.password_hash)).startswith("$argon2id$")
    assert "argon2" not in response.text


@pytest.mark.parametrize(
    ("role", "school_settings", "expected_status"),
    [
        ("teacher", {"allow_public_links": False}, 403),
        ("student", {}, 403),
        ("student", {"allow_student_public_links": True}, 201),
        ("student", {"allow_student_public_links": True, "allow_public_links": False}, 403),
    ],
)
def test_school_decides_who_creates_links(people, role, school_settings, expected_status):
    user = people.create_user(role, school=people.create_school(**school_settings))

    assert post_link(user, create_folder(user)["id"]).status_code == expected_status


def test_space_follows_the_strictest_of_its_schools(people, teacher):
    space = people.create_space(teacher)
    colleague = people.create_user(school=people.create_school(allow_public_links=False))
    teacher.client.put(f"/spaces/{space.id}/members/{colleague.id}", json={"role": "viewer"})

    response = post_link(teacher, create_folder(teacher, parent_id=space.root_node_id)["id"])

    assert get_error(response) == (403, "permission_denied")


def test_policy_tells_the_app_what_it_may_offer(student):
    policy = student.client.get(f"/nodes/{create_folder(student)['id']}/link-policy").json

    assert policy == {
        "availability": "disabledForStudents",
        "maxLinkDays": 30,
        "minExpiryDate": "2027-07-11",
        "defaultExpiryDate": "2027-07-18",
        "maxExpiryDate": "2027-08-10",
    }
