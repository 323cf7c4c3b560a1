from datetime import datetime
from uuid import UUID

from pydantic import Field

from ranzen.accounts.schemas import User
from ranzen.schemas import ApiModel, RequestModel


class AuthConfig(ApiModel):
    """What the app needs to start an OpenID Connect authorization with PKCE."""

    authorization_endpoint: str
    client_id: str
    scopes: list[str]
    privacy_url: str | None
    legal_url: str | None


class SignInRequest(RequestModel):
    code: str = Field(min_length=1, max_length=4096)
    code_verifier: str = Field(min_length=1, max_length=128)
    nonce: str = Field(min_length=1, max_length=512)
    redirect_uri: str = Field(min_length=1, max_length=2048)
    is_trusted_device: bool = False
    """True ends the session after 30 idle days, false after 30 idle minutes."""
    device_name: str | None = Field(default=None, max_length=255)


class SignInResult(ApiModel):
    token: str
    user: User


class Session(ApiModel):
    id: UUID
    device_name: str | None
    is_trusted_device: bool
    is_current: bool
    last_active_at: datetime
    created_at: datetime
