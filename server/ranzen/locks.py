"""PostgreSQL advisory locks, for things that have no row to lock. They end with the transaction."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_transaction_lock(session: Session, name: str) -> None:
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_transaction_lock(session: Session, name: str) -> bool:
    """Return False at once if another transaction holds the lock."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(session.scalar(statement))
