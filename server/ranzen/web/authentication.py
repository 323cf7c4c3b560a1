"""Every route needs a signed-in user unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

from flask import Flask, current_app, request
from flask_login import current_user

from ranzen.accounts.actor import Actor
from ranzen.errors import UnauthenticatedError

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

ANONYMOUS_MARKER = "allows_anonymous"


def init_app(app: Flask) -> None:
    # flask-openapi validates before view decorators run, so a decorator would come too late.
    app.before_request(_require_authentication)


def allow_anonymous(view: ViewT) -> ViewT:
    """Mark a view as public. Put it below the route decorator."""
    setattr(view, ANONYMOUS_MARKER, True)
    return view


def is_anonymous_view(view: Callable[..., Any]) -> bool:
    return hasattr(view, ANONYMOUS_MARKER)


def is_authentication_required() -> bool:
    # Flask itself answers unknown addresses and OPTIONS, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return False
    return not is_anonymous_view(current_app.view_functions[request.endpoint])


def get_actor() -> Actor:
    if not current_user.is_authenticated:
        raise UnauthenticatedError("Authorization header holds no valid session token")
    return cast(Actor, current_user._get_current_object())


def _require_authentication() -> None:
    if is_authentication_required():
        get_actor()
