"""Checks a visitor's link, password and access token. Every request checks the link anew."""

import hashlib
import math
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, false, select

from ranzen.auth.tokens import read_token, sign_token
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.nodes.models import Node, build_availability_filter, build_subtree_filter
from ranzen.permissions.links import build_active_link_filter
from ranzen.public_links.errors import (
    InvalidPasswordError,
    LinkLockedError,
    LinkUnavailableError,
    PasswordRequiredError,
)
from ranzen.sharing.models import Share
from ranzen.sharing.passwords import verify_password

MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=10)
ACCESS_TOKEN_LIFETIME = timedelta(hours=12)
TOKEN_AUDIENCE = "public-link"

_ACTIVE_LINK_QUERY = (
    select(Share).join(Node).where(build_active_link_filter(), build_availability_filter(None))
)


def find_link(context: ServiceContext, token: str) -> Share:
    # The token comes from an address, and PostgreSQL rejects a NUL character.
    return _find_active_link(context, Share.token == token if token.isalnum() else false())


def authorize_link(context: ServiceContext, token: str, access_token: str | None) -> Share:
    """Return the link if it has no password, or if `access_token` was issued for that password."""
    link = find_link(context, token)
    if link.password_hash and not _grants_access(_read_claims(context, access_token), link):
        _require_unlocked(link)
        raise PasswordRequiredError("the link needs its password or a valid access token")
    return link


def unlock_link(context: ServiceContext, token: str, password: str) -> Share:
    link = find_link(context, token)
    password_hash = link.password_hash
    if password_hash is None:
        return link
    _require_unlocked(link)
    # Return the connection to the pool for the slow comparison.
    context.commit()
    is_correct = verify_password(password_hash, password)

    # Verdicts are given one by one under the row lock, so parallel guesses gain no attempts.
    context.session.refresh(link, with_for_update=True)
    _require_unlocked(link)
    if not is_correct or link.password_hash != password_hash:
        remaining_attempts = _record_failed_attempt(context, link)
        raise InvalidPasswordError("password is wrong", remaining_attempts=remaining_attempts)
    link.failed_attempt_count = 0
    return link


def issue_access_token(context: ServiceContext, link: Share) -> str:
    claims = {**_build_link_claims(link), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return sign_token(context.settings, TOKEN_AUDIENCE, claims)


def require_link_node(context: ServiceContext, link: Share, node_id: UUID) -> Node:
    """Return the shared node or one below it."""
    node = context.session.scalar(
        select(Node).where(
            Node.id == node_id, build_subtree_filter(link.node_id), build_availability_filter(None)
        )
    )
    if node is None:
        raise NotFoundError(f"node_id={node_id} is not part of this link")
    return node


def authorize_node(context: ServiceContext, access_token: str, node_id: UUID) -> Node:
    """Like require_link_node, for a request that carries only the access token."""
    claims = _read_claims(context, access_token)
    link = claims and _find_active_link(context, Share.id == UUID(claims["link"]))
    if not link or not _grants_access(claims, link):
        raise PasswordRequiredError("access_token is invalid or has expired")
    return require_link_node(context, link, node_id)


def _find_active_link(context: ServiceContext, condition: ColumnElement[bool]) -> Share:
    if link := context.session.scalar(_ACTIVE_LINK_QUERY.where(condition)):
        return link
    raise LinkUnavailableError("the link does not exist, has expired or was revoked")


def _require_unlocked(link: Share) -> None:
    current_time = get_current_time()
    if link.locked_until is not None and link.locked_until > current_time:
        raise LinkLockedError(
            f"the link is locked after {MAX_FAILED_ATTEMPTS} wrong passwords",
            remaining_minutes=math.ceil((link.locked_until - current_time) / timedelta(minutes=1)),
        )


def _record_failed_attempt(context: ServiceContext, link: Share) -> int:
    """Return the number of attempts that remain before the lock."""
    link.failed_attempt_count += 1
    remaining_attempts = MAX_FAILED_ATTEMPTS - link.failed_attempt_count
    if remaining_attempts == 0:
        link.failed_attempt_count = 0
        link.locked_until = get_current_time() + LOCK_DURATION
    # The refusal would roll the count back.
    context.commit()
    return remaining_attempts


def _build_link_claims(link: Share) -> dict[str, Any]:
    # With the fingerprint, changing the password invalidates the tokens issued so far.
    fingerprint = hashlib.sha256((link.password_hash or "").encode()).hexdigest()
    return {"link": str(link.id), "fingerprint": fingerprint}


def _grants_access(claims: dict[str, Any] | None, link: Share) -> bool:
    return claims is not None and _build_link_claims(link).items() <= claims.items()


def _read_claims(context: ServiceContext, access_token: str | None) -> dict[str, Any] | None:
    return read_token(context.settings, TOKEN_AUDIENCE, access_token or "")
