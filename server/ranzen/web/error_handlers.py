"""Renders every failure as an `ErrorResponse`."""

from http import HTTPStatus
from typing import NoReturn

import structlog
from flask import Flask, Response, current_app, request
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from redis import RedisError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from ranzen.adapters.object_store import ObjectStoreError
from ranzen.errors import (
    ApiError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from ranzen.schemas import ErrorResponse

logger = structlog.get_logger()

OUTAGE_ERRORS = (
    database_errors.OperationalError,
    database_errors.TimeoutError,
    ObjectStoreError,
    RedisError,
)


def init_app(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(RequestEntityTooLarge, _render_oversized_body)
    # Flask logs an unexpected exception and passes it to this handler as a 500.
    app.register_error_handler(HTTPException, _render_http_exception)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, _render_outage)


def raise_validation_error(error: ValidationError) -> NoReturn:
    messages = {".".join(map(str, item["loc"])) or "body": item["msg"] for item in error.errors()}
    summary = "; ".join(f"{field}: {message}" for field, message in messages.items())
    raise ValidationFailedError(summary, fields={**messages})


def _render_api_error(error: ApiError) -> Response:
    details = {to_camel(key): value for key, value in error.details.items()}
    body = ErrorResponse(code=error.code, message=error.message, details=details)
    return _create_response(body, error.status)


def _render_oversized_body(_error: RequestEntityTooLarge) -> Response:
    max_bytes = request.max_content_length
    message = f"request body exceeds max_bytes={max_bytes}"
    return _render_api_error(PayloadTooLargeError(message, max_bytes=max_bytes))


def _render_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    body = ErrorResponse(code=status.name.lower(), message=str(error.description), details={})
    response = _create_response(body, status)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _render_outage(error: Exception) -> Response:
    logger.error("service_unavailable", exc_info=error)
    return _render_api_error(ServiceUnavailableError("a backing service is unavailable"))


def _create_response(body: ErrorResponse, status: int) -> Response:
    return current_app.response_class(body.model_dump_json(), status, mimetype="application/json")
