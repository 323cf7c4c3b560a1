from http import HTTPStatus

from ranzen.errors import ApiError, ValidationFailedError


class NameConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "name_conflict"


class MoveIntoDescendantError(ValidationFailedError):
    code = "move_into_descendant"


class DepthLimitExceededError(ValidationFailedError):
    code = "depth_limit_exceeded"


class CopyLimitExceededError(ValidationFailedError):
    code = "copy_limit_exceeded"
