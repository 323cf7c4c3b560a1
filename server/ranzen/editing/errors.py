from http import HTTPStatus

from ranzen.errors import (
    ApiError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)


class DocumentUnsupportedError(ValidationFailedError):
    code = "document_unsupported"


class SchemaMismatchError(ValidationFailedError):
    code = "schema_mismatch"


class DocumentFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "document_full"


class ImportInProgressError(ServiceUnavailableError):
    code = "import_in_progress"


class SaveInProgressError(ServiceUnavailableError):
    code = "save_in_progress"


class ImageBlockedError(ValidationFailedError):
    code = "image_blocked"


class ImageUnreadableError(ValidationFailedError):
    code = "image_unreadable"


class DocumentTooLargeError(PayloadTooLargeError):
    code = "document_too_large"
