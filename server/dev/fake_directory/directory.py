"""The fake's state, and its rules for codes and tokens."""

import secrets
import time
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.fake_directory.records import FakePerson, build_person_record
from dev.fake_directory.sample_people import GENERATED_CODE, create_person_from_code

TOKEN_LIFETIME_SECONDS = 300
SIGNING_KEY = RSAKey.generate_key(auto_kid=True)


@dataclass(frozen=True)
class Authorization:
    person_id: str
    nonce: str
    code_challenge: str
    redirect_uri: str


class FakeDirectory:
    def __init__(self, people: Iterable[FakePerson] = ()) -> None:
        self.people = {person.id: person for person in people}
        self.service_token = secrets.token_urlsafe()
        self.person_ids_by_token: dict[str, str] = {}
        self._authorizations: dict[str, Authorization] = {}

    def find_person(self, login_name: str) -> FakePerson | None:
        """Return a known person, or add the person that a fixed code describes."""
        if login_name not in self.people and (person := create_person_from_code(login_name)):
            self.people[login_name] = person
        return self.people.get(login_name)

    def issue_code(self, authorization: Authorization) -> str:
        code = secrets.token_urlsafe()
        self._authorizations[code] = authorization
        return code

    def redeem_code(self, code: str, verifier: str, redirect_uri: str) -> Authorization | None:
        if GENERATED_CODE.fullmatch(code) and self.find_person(code):
            return Authorization(code, nonce=code, code_challenge="", redirect_uri=redirect_uri)
        challenge = verifier.isascii() and create_s256_code_challenge(verifier)
        issued = self._authorizations.pop(code, None)
        if issued and issued.code_challenge == challenge and issued.redirect_uri == redirect_uri:
            return issued
        return None

    def issue_tokens(
        self, authorization: Authorization, issuer: str, client_id: str
    ) -> dict[str, Any]:
        access_token = secrets.token_urlsafe()
        self.person_ids_by_token[access_token] = authorization.person_id
        issued_at = int(time.time())
        claims = {
            "iss": issuer,
            "sub": authorization.person_id,
            "aud": client_id,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "nonce": authorization.nonce,
        }
        return {
            "access_token": access_token,
            "token_type": "Bearer",
            "id_token": jwt.encode({"alg": "RS256", "kid": SIGNING_KEY.kid}, claims, SIGNING_KEY),
        }

    def list_records(self, offset: str | None, limit: int | None) -> list[dict[str, Any]]:
        """Page as Schulconnex does: an unknown `offset` starts at the first record."""
        person_ids = sorted(self.people)
        start = person_ids.index(offset) + 1 if offset in person_ids else 0
        page_ids = person_ids[start:][:limit]
        return [build_person_record(self.people[person_id]) for person_id in page_ids]
