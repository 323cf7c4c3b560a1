"""Sessions are rows that a signed token names. They end when revoked or idle."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, case, delete, select, update

from ranzen.accounts.actor import ACTOR_QUERY, Actor, build_actor
from ranzen.auth import schemas
from ranzen.auth.models import AuthSession
from ranzen.auth.tokens import read_token, sign_token
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.errors import NotFoundError, UnauthenticatedError
from ranzen.live.events import Topic, publish_change
from ranzen.pagination import AnyRow, Page, PageQuery, fetch_page
from ranzen.signals import sessions_revoked

TRUSTED_DEVICE_IDLE_TIMEOUT = timedelta(days=30)
SHARED_DEVICE_IDLE_TIMEOUT = timedelta(minutes=30)
# Activity is stored at this resolution, so most requests write nothing.
ACTIVITY_RESOLUTION = timedelta(seconds=30)
TOKEN_AUDIENCE = "session"

EXPIRY_TIME = AuthSession.last_active_at + case(
    (AuthSession.is_trusted_device, TRUSTED_DEVICE_IDLE_TIMEOUT), else_=SHARED_DEVICE_IDLE_TIMEOUT
)
_SESSION_QUERY = (
    ACTOR_QUERY.add_columns(AuthSession.last_active_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), bindparam("current_time") < EXPIRY_TIME)
)


def create_session(
    context: ServiceContext,
    user_id: UUID,
    *,
    is_trusted_device: bool = False,
    device_name: str | None = None,
) -> str:
    """Add a session and return its bearer token."""
    auth_session = AuthSession(
        id=uuid4(),
        user_id=user_id,
        device_name=device_name,
        is_trusted_device=is_trusted_device,
        last_active_at=get_current_time(),
    )
    context.session.add(auth_session)
    publish_change(context, Topic.USER, user_id)
    return sign_token(context.settings, TOKEN_AUDIENCE, {"sid": str(auth_session.id)})


def authenticate_token(
    context: ServiceContext, token: str, idle_time: timedelta | None = None
) -> Actor:
    """Return the token's user, or raise 401.

    `idle_time` is the time since the last user input. If given, it extends the session, which
    commits the context.
    """
    session_id = _decode_session_id(context, token)
    rows = _load_session_rows(context, session_id)
    if idle_time is not None:
        recorded_idle_time = get_current_time() - rows[0].last_active_at
        if recorded_idle_time - idle_time > ACTIVITY_RESOLUTION:
            record_activity(context, session_id, idle_time)
            # Otherwise the row stays locked, and the device's other requests wait for this one.
            context.commit()
    return build_actor(rows, session_id)


def authenticate_session(context: ServiceContext, session_id: UUID) -> Actor:
    """Return the session's user without extending the session, or raise 401."""
    return build_actor(_load_session_rows(context, session_id), session_id)


def record_activity(
    context: ServiceContext, session_id: UUID, idle_time: timedelta = timedelta()
) -> None:
    """Note that the user's last input was `idle_time` ago. An expired session stays expired."""
    current_time = get_current_time()
    input_time = current_time - idle_time
    context.session.execute(
        update(AuthSession)
        .where(
            AuthSession.id == session_id,
            AuthSession.last_active_at < input_time - ACTIVITY_RESOLUTION,
            current_time < EXPIRY_TIME,
        )
        .values(last_active_at=input_time)
    )


def list_sessions(context: ServiceContext, actor: Actor, query: PageQuery) -> Page[schemas.Session]:
    statement = select(
        AuthSession.__table__, (AuthSession.id == actor.session_id).label("is_current")
    ).where(AuthSession.user_id == actor.user_id, get_current_time() < EXPIRY_TIME)
    sort_keys = [AuthSession.last_active_at, AuthSession.id]
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys, is_descending=True)
    return Page(items=list(map(schemas.Session.model_validate, rows)), next_cursor=next_cursor)


def revoke_session(context: ServiceContext, actor: Actor, session_id: UUID | None) -> None:
    is_own_session = (AuthSession.id == session_id) & (AuthSession.user_id == actor.user_id)
    if not _delete_sessions(context, is_own_session):
        raise NotFoundError(f"session_id={session_id} does not exist")
    publish_change(context, Topic.USER, actor.user_id)


def revoke_user_sessions(context: ServiceContext, user_ids: Collection[UUID]) -> None:
    _delete_sessions(context, build_id_filter(AuthSession.user_id, user_ids))


def delete_expired_sessions(context: ServiceContext) -> None:
    _delete_sessions(context, get_current_time() >= EXPIRY_TIME)


def _delete_sessions(context: ServiceContext, condition: ColumnElement[bool]) -> list[UUID]:
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    session_ids = list(context.session.scalars(statement))
    if session_ids:
        sessions_revoked.send(context, session_ids=session_ids)
    return session_ids


def _decode_session_id(context: ServiceContext, token: str) -> UUID:
    claims = read_token(context.settings, TOKEN_AUDIENCE, token)
    if claims is None:
        raise UnauthenticatedError("the session token is invalid")
    return UUID(claims["sid"])


def _load_session_rows(context: ServiceContext, session_id: UUID) -> Sequence[AnyRow]:
    parameters = {"session_id": session_id, "current_time": get_current_time()}
    rows = context.session.execute(_SESSION_QUERY, parameters).all()
    if not rows:
        raise UnauthenticatedError(f"session_id={session_id} has ended")
    return rows
