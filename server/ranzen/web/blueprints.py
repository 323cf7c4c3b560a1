from typing import Any

from flask_openapi import APIBlueprint

from ranzen.schemas import ErrorResponse

# OpenAPI description of a request or response body of raw bytes.
BINARY_BODY: dict[str, Any] = {
    "description": "Raw bytes",
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


def create_blueprint(name: str, import_name: str, **options: Any) -> APIBlueprint:
    """Create a blueprint with the shared error responses. A view's name is its operation id."""
    return APIBlueprint(
        name,
        import_name,
        abp_tags=[{"name": name}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=lambda name, path, method: name,
        **options,
    )
