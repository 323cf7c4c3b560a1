"""Usage: gunicorn --config deploy/gunicorn.conf.py ranzen.wsgi:app"""

import gc
import logging
import os
import socket
import sys
from typing import Any

bind = f"127.0.0.1:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Each worker listens on its own socket, and Linux spreads connections evenly over them. With one
# shared socket, most long-lived connections end up in the same worker.
reuse_port = True

worker_class = "gevent"
# The worker patches the standard library and then imports the application. If psycopg were
# imported first, as with preloading, every query would block the whole worker.
preload_app = False
# Every open WebSocket counts as one connection.
worker_connections = 4000

# Longer than the reverse proxy's idle timeout, so that the proxy closes first.
keepalive = 75
graceful_timeout = 30
# The application logs requests itself, without the tokens and file names in their addresses.
accesslog = None
# A percent-encoded name of 255 characters takes up to 3,060 bytes.
limit_request_line = 8190
control_socket_disable = True


def on_starting(arbiter: Any) -> None:
    # With `reuse_port`, only the workers bind, and gunicorn would restart them endlessly.
    for host, port in arbiter.address:
        family = socket.AF_INET6 if ":" in host else socket.AF_INET
        try:
            socket.create_server((host, port), family=family, reuse_port=True).close()
        except OSError as error:
            sys.exit(f"Cannot listen on host={host} port={port}: {error.strerror}")


def post_worker_init(_worker: object) -> None:
    # gunicorn's own messages take the application's JSON format and redaction.
    error_logger = logging.getLogger("gunicorn.error")
    error_logger.handlers.clear()
    error_logger.propagate = True
    # Otherwise the garbage collector walks the loaded application during each long listing.
    gc.freeze()
    gc.set_threshold(50_000)
