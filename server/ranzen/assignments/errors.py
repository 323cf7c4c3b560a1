from http import HTTPStatus

from ranzen.errors import ApiError


class AssignmentClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "assignment_closed"


class NotSubmittedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "not_submitted"
