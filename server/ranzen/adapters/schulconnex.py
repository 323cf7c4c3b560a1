"""The attributes of a Schulconnex person record that Ranzen reads.

All others, such as birth date and gender, are dropped while parsing. The standard omits empty
attributes, and its codes ignore case.
"""

import unicodedata
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, StringConstraints


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).replace("\0", "").split())


Code = Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True)]
Text = Annotated[str, AfterValidator(normalize_text)]
Identifier = Annotated[str, StringConstraints(min_length=1)]


class PersonName(BaseModel):
    family_name: Text = Field("", validation_alias="familienname")
    family_initials: Text = Field("", validation_alias="initialenfamilienname")
    given_names: Text = Field("", validation_alias="vorname")
    given_initials: Text = Field("", validation_alias="initialenvorname")
    preferred_name: Text = Field("", validation_alias="rufname")

    @property
    def display_name(self) -> str:
        given_name = self.preferred_name or self.given_names or self.given_initials
        return f"{given_name} {self.family_name or self.family_initials}".strip()


class Person(BaseModel):
    name: PersonName = Field(default_factory=PersonName)
    locale: Code = Field("de", validation_alias="lokalisierung")


class Organization(BaseModel):
    id: Identifier
    code: Text = Field("", validation_alias="kennung")
    name: Text = ""


class GroupDetails(BaseModel):
    id: Identifier
    name: Text = Field(validation_alias="bezeichnung")
    type: Code = Field("sonstig", validation_alias="typ")


class GroupRecord(BaseModel):
    group: GroupDetails = Field(validation_alias="gruppe")


class Contact(BaseModel):
    type: Code = Field(validation_alias="typ")
    address: Text = Field(validation_alias="kennung")


class Deletion(BaseModel):
    time: AwareDatetime | None = Field(None, validation_alias="zeitpunkt")


class Affiliation(BaseModel):
    """A "Personenkontext": one role of a person at one organization."""

    organization: Organization = Field(validation_alias="organisation")
    role: Code = Field(validation_alias="rolle")
    status: Code = Field("aktiv", validation_alias="personenstatus")
    groups: list[GroupRecord] = Field([], validation_alias="gruppen")
    contacts: list[Contact] = Field([], validation_alias="erreichbarkeiten")
    deletion: Deletion = Field(default_factory=Deletion, validation_alias="loeschung")

    def is_active_at(self, time: datetime) -> bool:
        return self.status == "aktiv" and (self.deletion.time is None or self.deletion.time > time)


class PersonRecord(BaseModel):
    id: Identifier = Field(validation_alias="pid")
    person: Person
    affiliations: list[Affiliation] = Field([], validation_alias="personenkontexte")
