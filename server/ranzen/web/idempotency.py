"""Answers a repeated `Idempotency-Key` with the response of its first successful request."""

import hashlib
from collections.abc import Callable

from flask import Response, current_app, request

from ranzen.errors import ApiError, ValidationFailedError
from ranzen.idempotency.models import IdempotencyRecord
from ranzen.idempotency.service import find_record, insert_record
from ranzen.web.authentication import ViewT, get_actor, is_authentication_required
from ranzen.web.context import get_context

WRITE_METHODS = frozenset({"POST", "PUT", "PATCH", "DELETE"})
MAX_KEY_LENGTH = 255
IGNORE_MARKER = "ignores_idempotency_key"


def ignore_idempotency_key(view: ViewT) -> ViewT:
    """Mark a view whose response is never stored, because repeating the call is harmless."""
    setattr(view, IGNORE_MARKER, True)
    return view


def dispatch_once(call_view: Callable[[], Response]) -> Response:
    key = request.headers.get("Idempotency-Key")
    if not key or not _is_recorded_request():
        return call_view()
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise ValidationFailedError(
            f"Idempotency-Key must have at most {MAX_KEY_LENGTH} printable characters"
        )

    context, user_id = get_context(), get_actor().user_id
    record = find_record(context, user_id, key)
    if record is not None:
        return _replay_response(record)
    try:
        response = call_view()
        # The record commits together with the write, or not at all.
        insert_record(context, user_id, key, _hash_request(), response.status_code, response.data)
    except ApiError:
        # A concurrent request with the same key may have committed first and caused the refusal.
        context.rollback()
        record = find_record(context, user_id, key)
        if record is None:
            raise
        return _replay_response(record)
    return response


def _is_recorded_request() -> bool:
    return (
        request.method in WRITE_METHODS
        and is_authentication_required()
        and not hasattr(current_app.view_functions[str(request.endpoint)], IGNORE_MARKER)
    )


def _hash_request() -> str:
    return hashlib.sha256(f"{request.method} {request.path}".encode()).hexdigest()


def _replay_response(record: IdempotencyRecord) -> Response:
    if record.request_hash != _hash_request():
        raise ValidationFailedError("Idempotency-Key was already used for another method or path")
    headers = {"Idempotent-Replayed": "true"}
    return Response(record.body, record.status, headers, mimetype="application/json")
