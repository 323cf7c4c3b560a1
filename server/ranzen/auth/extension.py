"""Connects Flask-Login to the bearer token."""

from datetime import timedelta

from flask import Flask, Request
from flask_login import LoginManager

from ranzen.accounts.actor import Actor
from ranzen.auth.sessions import TRUSTED_DEVICE_IDLE_TIMEOUT, authenticate_token
from ranzen.errors import UnauthenticatedError
from ranzen.web import get_context

# Seconds since the user's last input. With it, polling does not keep a session alive.
IDLE_HEADER = "X-Idle-Seconds"


def init_app(app: Flask) -> None:
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.session_protection = None
    login_manager.request_loader(_load_actor)


def _load_actor(request: Request) -> Actor | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    try:
        return authenticate_token(get_context(), authorization.token, _get_idle_time(request))
    except UnauthenticatedError:
        return None


def _get_idle_time(request: Request) -> timedelta:
    seconds = request.headers.get(IDLE_HEADER, 0, type=int)
    return timedelta(seconds=min(max(seconds, 0), TRUSTED_DEVICE_IDLE_TIMEOUT.total_seconds()))
