from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from ranzen.context import ServiceContext
from ranzen.errors import ApiError
from ranzen.idempotency.models import IdempotencyRecord

_FIND_RECORD = select(IdempotencyRecord).filter_by(
    user_id=bindparam("user_id"), key=bindparam("key")
)
_INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


class DuplicateRequestError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "duplicate_request"


def find_record(context: ServiceContext, user_id: UUID, key: str) -> IdempotencyRecord | None:
    return context.session.scalar(_FIND_RECORD, {"user_id": user_id, "key": key})


def insert_record(
    context: ServiceContext, user_id: UUID, key: str, request_hash: str, status: int, body: bytes
) -> None:
    """Wait for a concurrent transaction with the same `key`, and refuse if that one commits."""
    values = {
        "user_id": user_id,
        "key": key,
        "request_hash": request_hash,
        "status": status,
        "body": body,
    }
    if context.session.connection().scalar(_INSERT_RECORD, values) is None:
        raise DuplicateRequestError(f"user_id={user_id} already used this Idempotency-Key")
