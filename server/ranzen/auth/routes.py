from ranzen.auth import sessions, sign_in
from ranzen.auth.schemas import AuthConfig, Session, SignInRequest, SignInResult
from ranzen.pagination import Page, PageQuery
from ranzen.schemas import IdPath
from ranzen.web import allow_anonymous, create_blueprint, get_actor, get_context

blueprint = create_blueprint("auth", __name__)


@blueprint.get("/auth/config", responses={200: AuthConfig})
@allow_anonymous
def get_auth_config() -> AuthConfig:
    return sign_in.get_auth_config(get_context())


@blueprint.post("/auth/callback", responses={200: SignInResult})
@allow_anonymous
def complete_sign_in(body: SignInRequest) -> SignInResult:
    return sign_in.sign_in(get_context(), body)


@blueprint.post("/auth/logout", responses={204: None})
def sign_out() -> None:
    actor = get_actor()
    sessions.revoke_session(get_context(), actor, actor.session_id)


@blueprint.get("/me/sessions", responses={200: Page[Session]})
def list_sessions(query: PageQuery) -> Page[Session]:
    return sessions.list_sessions(get_context(), get_actor(), query)


@blueprint.delete("/me/sessions/<uuid:id>", responses={204: None})
def revoke_session(path: IdPath) -> None:
    sessions.revoke_session(get_context(), get_actor(), path.id)
