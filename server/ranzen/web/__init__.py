"""HTTP plumbing. Routes, socket handlers and commands import from here; services do not."""

from ranzen.web.authentication import allow_anonymous, get_actor
from ranzen.web.blueprints import BINARY_BODY, create_blueprint
from ranzen.web.context import get_context, get_runtime, open_context

__all__ = [
    "BINARY_BODY",
    "allow_anonymous",
    "create_blueprint",
    "get_actor",
    "get_context",
    "get_runtime",
    "open_context",
]
