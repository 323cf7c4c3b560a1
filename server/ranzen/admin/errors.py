from http import HTTPStatus

from ranzen.errors import ApiError


class UserActiveError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "user_active"


class SpaceHasManagerError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "space_has_manager"
