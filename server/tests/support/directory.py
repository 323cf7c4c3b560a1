"""The fake directory behind a real HTTP server, so that tests run the real client."""

import pytest

from dev.fake_directory.app import create_directory_app
from dev.fake_directory.directory import FakeDirectory
from dev.fake_directory.serving import serve_in_thread

REDIRECT_URI = "ranzen://auth/callback"


@pytest.fixture(scope="session")
def directory_app():
    return create_directory_app(FakeDirectory())


@pytest.fixture(scope="session")
def directory_url(directory_app):
    with serve_in_thread(directory_app) as url:
        yield url


@pytest.fixture
def fake_directory(directory_app):
    """An empty directory, which accepts the fixed codes."""
    directory_app.extensions["directory"] = FakeDirectory()
    return directory_app.extensions["directory"]


def sign_in(client, code, **overrides):
    """Sign in with a fixed code of the fake directory."""
    body = {"code": code, "nonce": code, "codeVerifier": "any", "redirectUri": REDIRECT_URI}
    return client.post("/auth/callback", json=body | overrides)


def build_auth_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json['token']}"}
