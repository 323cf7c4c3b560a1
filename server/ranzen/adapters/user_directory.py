"""The client of the state's user directory: OpenID Connect and the Schulconnex API."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any, Protocol

import requests
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.base_client import OAuthError
from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from pydantic import BaseModel, ConfigDict, TypeAdapter, ValidationError

from ranzen.adapters.schulconnex import PersonRecord
from ranzen.settings import Settings

SCOPES = ("openid", "person-info")
REQUEST_TIMEOUT_SECONDS = 10
LISTING_TIMEOUT_SECONDS = 120
PAGE_SIZE = 1000
MAX_RESTART_COUNT = 3
COMPLETE_RECORDS = "personen,personenkontexte,organisationen,gruppen"


class DirectoryError(Exception):
    """The directory is unreachable, or its answer cannot be used."""


class AuthorizationRejectedError(Exception):
    """The authorization code, its PKCE verifier or the ID token is invalid."""


@dataclass(frozen=True)
class AuthorizationGrant:
    code: str
    code_verifier: str
    nonce: str
    redirect_uri: str


@dataclass
class PersonPage:
    people: list[PersonRecord] = field(default_factory=list)
    unreadable_ids: list[str] = field(default_factory=list)
    """People who are listed, but whose record lacks a required attribute."""


class UserDirectory(Protocol):
    def get_authorization_endpoint(self) -> str: ...

    def fetch_signed_in_person(self, grant: AuthorizationGrant) -> PersonRecord: ...

    def list_people(self) -> Iterator[PersonPage]:
        """Yield every person once. Raise DirectoryError if the listing is incomplete."""
        ...


class _ListedRecord(BaseModel):
    model_config = ConfigDict(extra="allow")

    pid: str


_LISTING = TypeAdapter(list[_ListedRecord])


class SchulconnexDirectory:
    def __init__(self, settings: Settings, page_size: int = PAGE_SIZE) -> None:
        issuer = settings.directory_issuer
        self._page_size = page_size
        # The type stubs of Authlib leave the methods of this class untyped.
        self._client: Any = FlaskOAuth2App(
            FlaskIntegration("user_directory"),
            client_id=settings.directory_client_id,
            client_secret=settings.directory_client_secret.get_secret_value(),
            server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
            api_base_url=f"{settings.directory_api_url.rstrip('/')}/",
            client_kwargs={"default_timeout": REQUEST_TIMEOUT_SECONDS},
        )

    def get_authorization_endpoint(self) -> str:
        with _raise_as_directory_error():
            return str(self._client.load_server_metadata()["authorization_endpoint"])

    def fetch_signed_in_person(self, grant: AuthorizationGrant) -> PersonRecord:
        with _raise_as_directory_error():
            token, subject = self._redeem_grant(grant)
            response = self._client.get("person-info", token=token)
            response.raise_for_status()
            person = PersonRecord.model_validate_json(response.content)
        if person.id != subject:
            raise AuthorizationRejectedError("pid of person-info differs from sub of the ID token")
        return person

    def list_people(self) -> Iterator[PersonPage]:
        with _raise_as_directory_error():
            for records in self._list_records():
                # A directory without paging returns everyone at once.
                for start in range(0, len(records), self._page_size):
                    yield _parse_page(records[start : start + self._page_size])

    def _redeem_grant(self, grant: AuthorizationGrant) -> tuple[dict[str, Any], str]:
        """Return the token response and the subject of its verified ID token."""
        # Authlib skips the nonce check for an empty nonce.
        if not grant.nonce:
            raise AuthorizationRejectedError("nonce is empty")
        try:
            token = self._client.fetch_access_token(
                grant.redirect_uri, code=grant.code, code_verifier=grant.code_verifier
            )
            claims = self._client.parse_id_token(token, grant.nonce)
        except OAuthError as error:
            raise AuthorizationRejectedError(f"the grant was refused: {error.error}") from error
        if claims is None:
            raise AuthorizationRejectedError("the token response has no id_token")
        return token, claims["sub"]

    def _list_records(self) -> Iterator[list[_ListedRecord]]:
        listed_ids: set[str] = set()
        offset: str | None = None
        request_counts: Counter[str] = Counter()
        while records := self._fetch_records(offset=offset, limit=self._page_size):
            if any(record.pid == offset for record in records):
                # Paging is optional. This directory ignores `offset`, but may have applied `limit`.
                records = self._fetch_records() if len(records) == self._page_size else records
                yield [record for record in records if record.pid not in listed_ids]
                return
            yield [record for record in records if record.pid not in listed_ids]
            listed_ids.update(record.pid for record in records)
            offset = records[-1].pid
            # The directory starts again from the first record if `offset` was deleted meanwhile.
            request_counts[offset] += 1
            if request_counts[offset] > MAX_RESTART_COUNT:
                raise DirectoryError(f"personen-info restarted {MAX_RESTART_COUNT} times")

    def _fetch_records(self, **paging: str | int | None) -> list[_ListedRecord]:
        # A token per page, since a long listing can outlast one token.
        token = self._client.fetch_access_token(grant_type="client_credentials")
        response = self._client.get(
            "personen-info",
            token=token,
            params={"vollstaendig": COMPLETE_RECORDS, **paging},
            timeout=LISTING_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return _LISTING.validate_json(response.content)


def _parse_page(records: list[_ListedRecord]) -> PersonPage:
    page = PersonPage()
    for record in records:
        try:
            page.people.append(PersonRecord.model_validate(record.model_dump()))
        except ValidationError:
            page.unreadable_ids.append(record.pid)
    return page


@contextmanager
def _raise_as_directory_error() -> Iterator[None]:
    try:
        yield
    except (requests.RequestException, AuthlibBaseError) as error:
        raise DirectoryError(f"request to the user directory failed: {error}") from error
    except ValidationError as error:
        # The text of a ValidationError quotes the record, which holds personal data.
        locations = [detail["loc"] for detail in error.errors()[:3]]
        raise DirectoryError(f"the user directory sent invalid data at {locations}") from None
