"""Sign-in against `oidc-provider`, a certified implementation of OpenID Connect."""

import secrets
from pathlib import Path
from urllib.parse import parse_qsl, urljoin, urlsplit

import pytest
import requests
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.stack.service_process import LOOPBACK_HOST, ServiceProcess, allocate_port
from ranzen.production import create_production_app
from ranzen.web import get_runtime

# The provider refuses a scheme without a dot, such as the app's `ranzen`, by default (RFC 8252).
REDIRECT_URI = "de.ranzen.app://auth/callback"


@pytest.fixture(scope="module")
def app(stack, tmp_path_factory):
    port = allocate_port()
    provider = ServiceProcess(
        ["node", str(Path(__file__).with_name("openid_provider.mjs"))],
        tmp_path_factory.mktemp("openid") / "provider",
        port,
        {**stack.environment, "PORT": str(port), "REDIRECT_URI": REDIRECT_URI},
    )
    provider.start()
    try:
        provider.wait_until_listening()
        issuer = f"http://{LOOPBACK_HOST}:{port}"
        overrides = {"directory_issuer": issuer, "directory_api_url": f"{issuer}/v1"}
        yield create_production_app(stack.settings.model_copy(update=overrides))
    finally:
        provider.kill()


@pytest.fixture
def grant(app):
    """What the app sends to /auth/callback after the provider's login and consent pages."""
    config = app.test_client().get("/auth/config").json
    verifier, nonce = secrets.token_urlsafe(48), secrets.token_urlsafe()
    parameters = {
        "client_id": config["clientId"],
        "scope": " ".join(config["scopes"]),
        "response_type": "code",
        "redirect_uri": REDIRECT_URI,
        "prompt": "login",
        "nonce": nonce,
        "code_challenge": create_s256_code_challenge(verifier),
        "code_challenge_method": "S256",
    }
    browser = requests.Session()

    def get_redirect_url(method, url, **options):
        response = browser.request(method, url, allow_redirects=False, timeout=60, **options)
        return urljoin(url, response.headers["Location"])

    url = get_redirect_url("GET", config["authorizationEndpoint"], params=parameters)
    for form in ({"prompt": "login", "login": "natalie", "password": "any"}, {"prompt": "consent"}):
        url = get_redirect_url("GET", get_redirect_url("POST", url, data=form))
    code = dict(parse_qsl(urlsplit(url).query))["code"]
    return {"code": code, "codeVerifier": verifier, "nonce": nonce, "redirectUri": REDIRECT_URI}


def sign_in(app, grant):
    return app.test_client().post("/auth/callback", json=grant)


def test_sign_in_creates_the_account_from_person_info(app, grant):
    headers = {"Authorization": f"Bearer {sign_in(app, grant).json['token']}"}

    user = app.test_client().get("/me", headers=headers).json

    assert (user["displayName"], user["role"]) == ("Natalie von Musterfrau", "teacher")


@pytest.mark.parametrize("field", ["code", "codeVerifier", "nonce", "redirectUri"])
def test_altered_grant_is_refused(app, grant, field):
    assert sign_in(app, grant | {field: f"{grant[field]}x"}).status_code == 401


def test_code_works_only_once(app, grant):
    assert [sign_in(app, grant).status_code for _ in range(2)] == [200, 401]


def test_listing_authenticates_with_client_credentials(app):
    pages = get_runtime(app).adapters.user_directory.list_people()

    assert [person.id for page in pages for person in page.people] == ["natalie"]
