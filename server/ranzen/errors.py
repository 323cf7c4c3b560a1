"""Refusals that reach the client as `{code, message, details}`. Features add subclasses."""

from http import HTTPStatus
from typing import ClassVar

from pydantic import JsonValue


class ApiError(Exception):
    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: JsonValue) -> None:
        """`message` is technical English. The keys of `details` are sent in camelCase."""
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class PermissionDeniedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "permission_denied"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
