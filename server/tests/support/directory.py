"""The fake directory behind a real HTTP server, so that tests run the real client."""

from contextlib import contextmanager
from threading import Thread

import pytest
from werkzeug.serving import make_server

from dev.fake_directory.app import create_directory_app
from dev.fake_directory.directory import FakeDirectory

REDIRECT_URI = "ranzen://auth/callback"


@contextmanager
def serve_wsgi_app(wsgi_app):
    """Serve `wsgi_app` on a free loopback port and yield its address."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()


@pytest.fixture(scope="session")
def directory_app():
    return create_directory_app(FakeDirectory())


@pytest.fixture(scope="session")
def directory_url(directory_app):
    with serve_wsgi_app(directory_app) as url:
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
