from http import HTTPStatus

from ranzen.errors import ApiError, NotFoundError, UnauthenticatedError


class LinkUnavailableError(NotFoundError):
    code = "link_unavailable"


class PasswordRequiredError(UnauthenticatedError):
    code = "password_required"


class InvalidPasswordError(UnauthenticatedError):
    code = "invalid_password"


class LinkLockedError(ApiError):
    status = HTTPStatus.LOCKED
    code = "link_locked"
