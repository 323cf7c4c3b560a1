"""PostgreSQL advisory locks, for things that have no row to lock. They end with the transaction."""

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session

_LOCK_KEY = func.hashtextextended(bindparam("name", type_=Text), 0)
_ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(_LOCK_KEY))
_TRY_LOCK = select(func.pg_try_advisory_xact_lock(_LOCK_KEY))


def acquire_transaction_lock(session: Session, name: str) -> None:
    session.execute(_ACQUIRE_LOCK, {"name": name})


def try_transaction_lock(session: Session, name: str) -> bool:
    """Return False at once if another transaction holds the lock."""
    return bool(session.scalar(_TRY_LOCK, {"name": name}))
