from uuid import UUID

from ranzen.context import ServiceContext
from ranzen.idempotency.models import IdempotencyRecord
from ranzen.locks import acquire_transaction_lock


def lock_idempotency_key(
    context: ServiceContext, user_id: UUID, key: str
) -> IdempotencyRecord | None:
    """Wait for a running transaction with the same `key`, then return the stored response."""
    acquire_transaction_lock(context.session, f"idempotency:{user_id}:{key}")
    return context.session.get(IdempotencyRecord, (user_id, key))
