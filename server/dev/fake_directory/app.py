"""The fake's HTTP interface. It accepts any client and any redirect address."""

import logging
from typing import Any, cast

from authlib.common.urls import add_params_to_uri
from flask import Blueprint, Flask, abort, current_app, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from dev.fake_directory.directory import SIGNING_KEY, Authorization, FakeDirectory
from dev.fake_directory.records import build_person_record
from dev.fake_directory.sample_people import SAMPLE_CODES

blueprint = Blueprint("directory", __name__)


def create_directory_app(directory: FakeDirectory) -> Flask:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = Flask(__name__)
    app.extensions["directory"] = directory
    app.register_blueprint(blueprint)
    return app


def get_directory() -> FakeDirectory:
    return cast(FakeDirectory, current_app.extensions["directory"])


def get_issuer() -> str:
    return request.host_url.rstrip("/")


def get_bearer_token() -> str:
    return (request.authorization and request.authorization.token) or abort(401)


@blueprint.get("/.well-known/openid-configuration")
def get_configuration() -> dict[str, Any]:
    return {
        "issuer": get_issuer(),
        "authorization_endpoint": url_for(".show_login_page", _external=True),
        "token_endpoint": url_for(".issue_token", _external=True),
        "jwks_uri": url_for(".get_keys", _external=True),
        "response_types_supported": ["code"],
        "subject_types_supported": ["pairwise"],
        "id_token_signing_alg_values_supported": ["RS256"],
        "code_challenge_methods_supported": ["S256"],
    }


@blueprint.get("/keys")
def get_keys() -> dict[str, Any]:
    return {"keys": [SIGNING_KEY.as_dict(private=False)]}


@blueprint.get("/authorize")
def show_login_page() -> str:
    people = [get_directory().find_person(code) for code in SAMPLE_CODES]
    return render_template("login.html", people=people)


@blueprint.post("/authorize")
def submit_login() -> ResponseReturnValue:
    directory, query = get_directory(), request.args
    result = {"error": "access_denied"}
    if person := directory.find_person(request.form["login"].strip()):
        authorization = Authorization(
            person.id, query["nonce"], query["code_challenge"], query["redirect_uri"]
        )
        result = {"code": directory.issue_code(authorization)}
    parameters = {**result, "state": query.get("state", "")}
    return redirect(add_params_to_uri(query["redirect_uri"], list(parameters.items())), 303)


@blueprint.post("/token")
def issue_token() -> ResponseReturnValue:
    directory, form = get_directory(), request.form
    client_id = request.authorization and request.authorization.username
    if not client_id:
        return {"error": "invalid_client"}, 401
    if form["grant_type"] == "client_credentials":
        return {"access_token": directory.service_token, "token_type": "Bearer"}
    authorization = directory.redeem_code(
        form["code"], form.get("code_verifier", ""), form.get("redirect_uri", "")
    )
    if authorization is None:
        return {"error": "invalid_grant"}, 400
    return directory.issue_tokens(authorization, get_issuer(), client_id)


@blueprint.get("/v1/person-info")
def get_person() -> dict[str, Any]:
    directory = get_directory()
    person_id = directory.person_ids_by_token.get(get_bearer_token()) or abort(401)
    return build_person_record(directory.people[person_id])


@blueprint.get("/v1/personen-info")
def list_people() -> list[dict[str, Any]]:
    directory = get_directory()
    if get_bearer_token() != directory.service_token:
        abort(401)
    return directory.list_records(request.args.get("offset"), request.args.get("limit", type=int))
