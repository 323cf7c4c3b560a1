"""Access to the `ServiceContext` from code that Flask calls."""

from contextlib import AbstractContextManager
from typing import cast

from flask import Flask, current_app, g

from ranzen.context import Runtime, ServiceContext


def init_app(app: Flask, runtime: Runtime) -> None:
    app.extensions["runtime"] = runtime
    app.teardown_appcontext(_close_context)


def get_runtime(app: Flask = current_app) -> Runtime:
    return cast(Runtime, app.extensions["runtime"])


def get_context() -> ServiceContext:
    """Return the request's context. It commits when the view returns without raising."""
    if "service_context" not in g:
        g.service_context = ServiceContext(get_runtime())
    return cast(ServiceContext, g.service_context)


def open_context() -> AbstractContextManager[ServiceContext]:
    """Open a context for a socket handler or command. It commits when the block ends."""
    return get_runtime().open_context()


def _close_context(_error: BaseException | None) -> None:
    if context := g.pop("service_context", None):
        context.close()
