"""Base classes of all request and response models."""

import re
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL stores neither NUL nor unpaired surrogates, and JSON can carry both.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

# Values that orjson serializes, under their JSON names.
JsonObject = dict[str, Any]

# A query parameter for which `?name=` means the same as leaving it out.
EMPTY_AS_NONE = BeforeValidator(lambda value: None if value == "" else value)
OptionalId = Annotated[UUID | None, EMPTY_AS_NONE]


def reject_unstorable_text(value: object) -> None:
    for item in value if isinstance(value, list | tuple) else [value]:
        if isinstance(item, str) and UNSTORABLE_CHARACTER_PATTERN.search(item):
            raise ValueError("text contains a NUL character or an unpaired surrogate")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A path, query, body or socket payload."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        reject_unstorable_text(value)
        return value

    # flask-openapi builds the JSON schema of a query model on every request.
    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        return super().model_json_schema(*args, **kwargs)


class IdPath(RequestModel):
    id: UUID


class ErrorResponse(ApiModel):
    code: str
    """Stable identifier, for which a client shows its own text."""
    message: str
    details: dict[str, Any]
