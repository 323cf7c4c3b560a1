"""The feature packages, and the modules by which each one plugs into the application.

| Module      | Provides                                   |
|-------------|--------------------------------------------|
| `models`    | SQLAlchemy models                          |
| `tasks`     | Functions decorated with `define_job`      |
| `receivers` | Functions connected to `ranzen.signals`    |
| `extension` | `init_app(app)`, for a Flask extension     |
| `routes`    | `blueprint`                                |
| `sockets`   | `register_handlers(socketio)`              |
| `commands`  | `commands`, a list of Click commands       |
"""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

FEATURES = (
    "accounts",
    "admin",
    "assignments",
    "audit",
    "auth",
    "comments",
    "drives",
    "editing",
    "health",
    "idempotency",
    "live",
    "mail",
    "nodes",
    "notifications",
    "objects",
    "previews",
    "public_links",
    "scanning",
    "search",
    "sharing",
    "spaces",
    "trash",
    "uploads",
    "user_directory",
    "versions",
)


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `ranzen.<feature>.<module_name>` of each feature that has it."""
    paths = (f"ranzen.{feature}.{module_name}" for feature in FEATURES)
    return [import_module(path) for path in paths if find_spec(path)]
