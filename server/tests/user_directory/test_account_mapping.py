import pytest

from ranzen.adapters.schulconnex import PersonRecord
from ranzen.user_directory.accounts import build_account


def parse_record(*contexts, name=None):
    return PersonRecord.model_validate(
        {
            "pid": "p1",
            "person": {
                "name": name or {"vorname": "Natalie", "familienname": "von Musterfrau"},
                "geburt": {"datum": "2005-05-01"},
                "geschlecht": "weiblich",
            },
            "personenkontexte": [
                {"id": "k1", "organisation": {"id": "o1"}, "rolle": "Lern", **context}
                for context in contexts or [{}]
            ],
        }
    )


@pytest.mark.parametrize(
    ("code", "expected_role"),
    [
        ("Lern", "student"),
        ("LERN", "student"),
        ("lehr", "teacher"),
        ("Leit", "teacher"),
        ("OrgAdmin", "admin"),
    ],
)
def test_role_codes_map_regardless_of_case(code, expected_role):
    assert build_account(parse_record({"rolle": code})).memberships[0].role == expected_role


def test_highest_role_at_one_school_wins():
    account = build_account(parse_record({"rolle": "OrgAdmin"}, {"rolle": "Lehr"}))

    assert [membership.role for membership in account.memberships] == ["admin"]


def test_parent_role_gives_a_teacher_no_membership_at_that_school():
    record = parse_record({"rolle": "Lehr"}, {"rolle": "SorgBer", "organisation": {"id": "o2"}})

    assert [membership.school.id for membership in build_account(record).memberships] == ["o1"]


@pytest.mark.parametrize(
    ("context", "is_active"),
    [
        ({"personenstatus": "AKTIV"}, True),
        ({"personenstatus": "Inaktiv"}, False),
        ({"loeschung": {"zeitpunkt": "2020-07-31T22:00Z"}}, False),
        ({"loeschung": {"zeitpunkt": "2999-07-31T22:00:00Z"}}, True),
    ],
)
def test_status_and_deletion_time_decide_activity(context, is_active):
    assert (build_account(parse_record(context)) is not None) == is_active


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ({"vorname": "Anna Lena", "rufname": "Lena", "familienname": "Kaya"}, "Lena Kaya"),
        ({"vorname": "Lena", "initialenfamilienname": "K"}, "Lena K"),
        ({"vorname": " Jo\u0308rg\n", "familienname": "Mu\u0308ller"}, "Jörg Müller"),
    ],
)
def test_display_name_uses_the_released_attributes(name, expected):
    assert build_account(parse_record(name=name)).display_name == expected


def test_birth_date_and_gender_are_dropped_while_parsing():
    parsed = parse_record().model_dump_json()

    assert "2005" not in parsed
    assert "weiblich" not in parsed
