"""Translation of a Schulconnex record into what Ranzen stores."""

from dataclasses import dataclass, field

from ranzen.accounts.models import GroupKind, Language, Role, get_highest_role
from ranzen.adapters.schulconnex import Affiliation, GroupDetails, Organization, PersonRecord
from ranzen.clock import get_current_time

ROLES_BY_CODE = {
    "lern": Role.STUDENT,
    "lehr": Role.TEACHER,
    "leit": Role.TEACHER,
    "orgadmin": Role.ADMIN,
}
GROUP_KINDS_BY_CODE = {"klasse": GroupKind.CLASS, "kurs": GroupKind.COURSE}
UNKNOWN_NAME = "N. N."


@dataclass
class DirectoryMembership:
    school: Organization
    role: Role
    groups: list[GroupDetails] = field(default_factory=list)


@dataclass(frozen=True)
class DirectoryAccount:
    directory_id: str
    display_name: str
    email: str | None
    language: Language
    memberships: list[DirectoryMembership]
    """One per school."""


def list_active_affiliations(record: PersonRecord) -> list[Affiliation]:
    current_time = get_current_time()
    return [item for item in record.affiliations if item.is_active_at(current_time)]


def build_account(record: PersonRecord) -> DirectoryAccount | None:
    """Return None unless the person is an active student, teacher or admin somewhere."""
    affiliations = [item for item in list_active_affiliations(record) if item.role in ROLES_BY_CODE]
    if not affiliations:
        return None
    contacts = (contact for affiliation in affiliations for contact in affiliation.contacts)
    return DirectoryAccount(
        directory_id=record.id,
        display_name=record.person.name.display_name or UNKNOWN_NAME,
        email=next((contact.address for contact in contacts if contact.type == "e-mail"), None),
        language=Language.ENGLISH if record.person.locale.startswith("en") else Language.GERMAN,
        memberships=_merge_affiliations(affiliations),
    )


def get_group_kind(group: GroupDetails) -> GroupKind:
    return GROUP_KINDS_BY_CODE.get(group.type, GroupKind.OTHER)


def _merge_affiliations(affiliations: list[Affiliation]) -> list[DirectoryMembership]:
    memberships: dict[str, DirectoryMembership] = {}
    for affiliation in affiliations:
        school, role = affiliation.organization, ROLES_BY_CODE[affiliation.role]
        membership = memberships.setdefault(school.id, DirectoryMembership(school, role))
        membership.role = get_highest_role([membership.role, role])
        membership.groups += [record.group for record in affiliation.groups]
    return list(memberships.values())
