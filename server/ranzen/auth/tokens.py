"""Signed tokens. The audience keeps a token of one kind from passing as another."""

from typing import Any

import jwt

from ranzen.settings import Settings

ALGORITHM = "HS256"


def sign_token(settings: Settings, audience: str, claims: dict[str, Any]) -> str:
    return jwt.encode({**claims, "aud": audience}, _load_key(settings), ALGORITHM)


def read_token(settings: Settings, audience: str, token: str) -> dict[str, Any] | None:
    """Return the claims, or None if `token` is invalid or has expired."""
    try:
        return jwt.decode(token, _load_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
