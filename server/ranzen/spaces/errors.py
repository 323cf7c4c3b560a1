from http import HTTPStatus

from ranzen.errors import ApiError


class LastManagerError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "last_manager"
