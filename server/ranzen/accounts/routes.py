from ranzen.accounts import service
from ranzen.accounts.schemas import PreferencesUpdate, User
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("accounts", __name__)


@blueprint.get("/me", responses={200: User})
def get_current_user() -> User:
    return service.describe_user(get_context(), get_actor().user_id)


@blueprint.patch("/me", responses={200: User})
def update_preferences(body: PreferencesUpdate) -> User:
    context, actor = get_context(), get_actor()
    service.update_preferences(context, actor, body)
    return service.describe_user(context, actor.user_id)
