"""Argon2 hashing of link passwords, in a native thread so that it blocks no other request."""

import unicodedata

import gevent
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return gevent.get_hub().threadpool.apply(_hasher.hash, (_normalize_password(password),))


def verify_password(password_hash: str, password: str) -> bool:
    def compare_hash() -> bool:
        try:
            return _hasher.verify(password_hash, _normalize_password(password))
        except VerifyMismatchError:
            return False

    return gevent.get_hub().threadpool.apply(compare_hash)


def _normalize_password(password: str) -> str:
    # Phone keyboards append a space after a suggestion, and differ in how they encode umlauts.
    return unicodedata.normalize("NFC", password).strip()
