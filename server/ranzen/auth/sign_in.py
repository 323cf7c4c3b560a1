from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from ranzen.accounts.service import describe_user
from ranzen.adapters.schulconnex import PersonRecord
from ranzen.adapters.user_directory import (
    SCOPES,
    AuthorizationGrant,
    AuthorizationRejectedError,
    DirectoryError,
)
from ranzen.auth.errors import (
    AccountDisabledError,
    DirectoryUnavailableError,
    RoleNotSupportedError,
)
from ranzen.auth.schemas import AuthConfig, SignInRequest, SignInResult
from ranzen.auth.sessions import create_session
from ranzen.context import ServiceContext
from ranzen.errors import PermissionDeniedError, UnauthenticatedError
from ranzen.user_directory.accounts import build_account, list_active_affiliations
from ranzen.user_directory.deactivation import deactivate_by_directory_id
from ranzen.user_directory.provisioning import provision_accounts

logger = structlog.get_logger()


def get_auth_config(context: ServiceContext) -> AuthConfig:
    with _raise_as_api_error():
        authorization_endpoint = context.adapters.user_directory.get_authorization_endpoint()
    return AuthConfig(
        authorization_endpoint=authorization_endpoint,
        client_id=context.settings.directory_client_id,
        scopes=list(SCOPES),
        privacy_url=context.settings.privacy_url,
        legal_url=context.settings.legal_url,
    )


def sign_in(context: ServiceContext, request: SignInRequest) -> SignInResult:
    """Redeem the authorization code, create or update the account and open a session."""
    grant = AuthorizationGrant(
        request.code, request.code_verifier, request.nonce, request.redirect_uri
    )
    with _raise_as_api_error():
        person = context.adapters.user_directory.fetch_signed_in_person(grant)

    account = build_account(person)
    if account is None:
        deactivate_by_directory_id(context, person.id)
        # The refusal would roll the deactivation back.
        context.commit()
        raise _build_refusal(person)

    [user] = provision_accounts(context, [account])
    token = create_session(
        context,
        user.id,
        is_trusted_device=request.is_trusted_device,
        device_name=request.device_name,
    )
    return SignInResult(token=token, user=describe_user(context, user.id))


def _build_refusal(person: PersonRecord) -> PermissionDeniedError:
    if roles := sorted({affiliation.role for affiliation in list_active_affiliations(person)}):
        return RoleNotSupportedError(f"roles={roles} include no student, teacher or admin role")
    return AccountDisabledError("account disabled")


@contextmanager
def _raise_as_api_error() -> Iterator[None]:
    try:
        yield
    except AuthorizationRejectedError as error:
        raise UnauthenticatedError(str(error)) from error
    except DirectoryError as error:
        logger.error("user_directory_unavailable", reason=str(error))
        raise DirectoryUnavailableError("the user directory is unavailable") from error
