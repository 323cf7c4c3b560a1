"""Prints the OpenAPI document. It connects to no service."""

import json
from typing import Any

from dev.app import create_dev_app
from ranzen.web.application import Application
from ranzen.web.authentication import is_anonymous_view
from ranzen.web.idempotency import MAX_KEY_LENGTH, WRITE_METHODS

IDEMPOTENCY_KEY_PARAMETER = {
    "name": "Idempotency-Key",
    "in": "header",
    "required": False,
    "schema": {"type": "string", "maxLength": MAX_KEY_LENGTH},
}


def build_openapi_document(app: Application) -> dict[str, Any]:
    """Add authentication and idempotency, which apply to routes without being declared there."""
    views = {endpoint.split(".")[-1]: view for endpoint, view in app.view_functions.items()}
    document: dict[str, Any] = app.api_doc
    for operations in document["paths"].values():
        for method, operation in operations.items():
            if is_anonymous_view(views[operation["operationId"]]):
                continue
            operation["security"] = [{"sessionToken": []}]
            if method.upper() in WRITE_METHODS:
                operation.setdefault("parameters", []).append(IDEMPOTENCY_KEY_PARAMETER)
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(create_dev_app()), indent=2))
