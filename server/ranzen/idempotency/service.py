from uuid import UUID

from sqlalchemy import func, select

from ranzen.context import ServiceContext
from ranzen.idempotency.models import IdempotencyRecord


def lock_idempotency_key(
    context: ServiceContext, user_id: UUID, key: str
) -> IdempotencyRecord | None:
    """Wait for a running transaction with the same `key`, then return the stored response."""
    lock_id = func.hashtextextended(f"idempotency:{user_id}:{key}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    return context.session.get(IdempotencyRecord, (user_id, key))
