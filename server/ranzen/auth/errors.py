from ranzen.errors import PermissionDeniedError, ServiceUnavailableError


class AccountDisabledError(PermissionDeniedError):
    code = "account_disabled"


class RoleNotSupportedError(PermissionDeniedError):
    code = "role_not_supported"


class DirectoryUnavailableError(ServiceUnavailableError):
    code = "directory_unavailable"
