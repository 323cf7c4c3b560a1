"""The Flask subclass: views return models, and each request is one transaction."""

from http import HTTPStatus
from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi import OpenAPI
from pydantic import BaseModel

from ranzen.errors import ValidationFailedError
from ranzen.web.context import get_context
from ranzen.web.error_handlers import raise_validation_error
from ranzen.web.idempotency import dispatch_once


class DepthLimitedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValidationFailedError("JSON body is nested too deeply") from None


class Application(OpenAPI):
    json_provider_class = DepthLimitedJsonProvider

    def __init__(self) -> None:
        super().__init__(
            "ranzen",
            info={"title": "Ranzen", "version": "1.0.0"},
            security_schemes={"sessionToken": {"type": "http", "scheme": "bearer"}},
            validation_error_callback=raise_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        self.openapi_version = "3.1.0"

    def dispatch_request(self) -> Response:
        call_view = super().dispatch_request
        response = dispatch_once(lambda: self.make_response(call_view()))
        # The client does not wait for Redis: jobs and events follow the response.
        response.call_on_close(get_context().commit_with_deferred_effects())
        return response

    def make_response(self, rv: Any) -> Response:
        """Also accept a model, `(model, status)`, and None for 204."""
        match rv:
            case None:
                return Response(status=HTTPStatus.NO_CONTENT)
            case BaseModel():
                return Response(rv.model_dump_json(), mimetype="application/json")
            case dict():
                body = orjson.dumps(rv, option=orjson.OPT_UTC_Z)
                return Response(body, mimetype="application/json")
            case (BaseModel() as model, int(status)):
                return super().make_response((self.make_response(model), status))
        return super().make_response(rv)
