"""The token that a page's scripts hold. It names one document, and each use checks rights anew."""

from uuid import UUID

from pydantic import BaseModel, TypeAdapter

from ranzen.auth.tokens import read_token, sign_token
from ranzen.context import ServiceContext
from ranzen.errors import UnauthenticatedError

TOKEN_AUDIENCE = "editor"


class EditorClaims(BaseModel):
    edit_session_id: UUID


class VisitorClaims(BaseModel):
    generation_id: UUID
    link_access_token: str


Claims = EditorClaims | VisitorClaims
CLAIMS_ADAPTER = TypeAdapter[Claims](Claims)


def encode_token(context: ServiceContext, claims: Claims) -> str:
    return sign_token(context.settings, TOKEN_AUDIENCE, claims.model_dump(mode="json"))


def decode_token(context: ServiceContext, token: str) -> Claims:
    payload = read_token(context.settings, TOKEN_AUDIENCE, token)
    if payload is None:
        raise UnauthenticatedError("the editor token is invalid")
    return CLAIMS_ADAPTER.validate_python(payload)
