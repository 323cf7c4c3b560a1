"""The fake's people, and their form as Schulconnex records."""

from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True)
class FakeSchool:
    id: str
    name: str
    code: str = "NI_00000"


@dataclass(frozen=True)
class FakeGroup:
    id: str
    name: str
    type: str = "Klasse"


@dataclass
class FakeAffiliation:
    school: FakeSchool
    role: str
    groups: list[FakeGroup] = field(default_factory=list)
    deletion_time: str | None = None


@dataclass
class FakePerson:
    id: str
    name: str
    affiliations: list[FakeAffiliation]
    email: str | None = None


def build_person_record(person: FakePerson) -> dict[str, Any]:
    given_name, _, family_name = person.name.partition(" ")
    return _omit_empty(
        pid=person.id,
        person={
            "name": {"familienname": family_name, "vorname": given_name},
            "geburt": {"datum": "2000-01-01"},
            "geschlecht": "x",
            "vertrauensstufe": "Voll",
        },
        personenkontexte=[_build_context(person, item) for item in person.affiliations],
    )


def _build_context(person: FakePerson, affiliation: FakeAffiliation) -> dict[str, Any]:
    school = affiliation.school
    group_role = "Lern" if affiliation.role == "Lern" else "Lehr"
    return _omit_empty(
        id=f"{person.id}:{school.id}:{affiliation.role}",
        organisation={
            "id": school.id,
            "kennung": school.code,
            "name": school.name,
            "typ": "Schule",
        },
        rolle=affiliation.role,
        personenstatus="Aktiv",
        loeschung=_omit_empty(zeitpunkt=affiliation.deletion_time),
        erreichbarkeiten=person.email and [{"typ": "E-Mail", "kennung": person.email}],
        gruppen=[
            {
                "gruppe": {
                    "id": group.id,
                    "orgid": school.id,
                    "bezeichnung": group.name,
                    "typ": group.type,
                },
                "gruppenzugehoerigkeit": {"rollen": [group_role]},
            }
            for group in affiliation.groups
        ],
    )


def _omit_empty(**attributes: Any) -> dict[str, Any]:
    return {name: value for name, value in attributes.items() if value}
