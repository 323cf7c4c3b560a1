"""Keeps stalled clients from hanging a request, and lets a refused upload read its answer."""

from contextlib import suppress
from typing import BinaryIO

from flask import Flask, Response, request

# Time without progress, so a slow transfer continues.
IDLE_TIMEOUT_SECONDS = 30
MAX_DISCARDED_BYTES = 2_000_000_000
DISCARD_CHUNK_BYTES = 256 * 1024


def init_app(app: Flask) -> None:
    app.before_request(_set_idle_timeout)
    app.after_request(_finish_after_response)


def _set_idle_timeout() -> None:
    if client_socket := request.environ.get("gunicorn.socket"):
        client_socket.settimeout(IDLE_TIMEOUT_SECONDS)


def _finish_after_response(response: Response) -> Response:
    if client_socket := request.environ.get("gunicorn.socket"):
        body = request.environ["wsgi.input"]
        response.call_on_close(lambda: _discard_unread_body(body))
        response.call_on_close(lambda: client_socket.settimeout(None))
    return response


def _discard_unread_body(body: BinaryIO) -> None:
    """Otherwise a client that sends its whole body before it reads sees only a broken pipe."""
    with suppress(OSError):
        for _ in range(MAX_DISCARDED_BYTES // DISCARD_CHUNK_BYTES):
            if not body.read(DISCARD_CHUNK_BYTES):
                return
