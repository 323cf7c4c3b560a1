"""The application factory."""

from flask_socketio import SocketIO
from werkzeug.middleware.proxy_fix import ProxyFix

from ranzen import web_assets
from ranzen.adapters import Adapters
from ranzen.adapters.redis import create_redis_client
from ranzen.context import Runtime
from ranzen.database import create_database_engine
from ranzen.features import import_feature_modules
from ranzen.logs import configure_logging
from ranzen.settings import Settings
from ranzen.web import (
    authentication,
    client_connection,
    context,
    error_handlers,
    request_log,
    security_headers,
)
from ranzen.web.application import Application

MAX_JSON_BODY_BYTES = 1_000_000
# Holds a paste of 15 MB into an editor, encoded as Base64.
MAX_SOCKET_MESSAGE_BYTES = 21_000_000


def create_app(settings: Settings, adapters: Adapters) -> Application:
    configure_logging(settings.log_level)
    app = Application()
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    runtime = Runtime(
        settings=settings,
        adapters=adapters,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        redis=create_redis_client(settings),
        socketio=_create_socketio(app, adapters),
    )
    context.init_app(app, runtime)
    web_assets.init_app(app)
    request_log.init_app(app)
    security_headers.init_app(app)
    client_connection.init_app(app)
    error_handlers.init_app(app)
    authentication.init_app(app)
    _register_features(app, runtime.socketio)
    return app


def _create_socketio(app: Application, adapters: Adapters) -> SocketIO:
    return SocketIO(  # type: ignore[call-arg]
        app,
        client_manager=adapters.socket_manager,
        async_mode="gevent",
        # Without long polling, a client needs no sticky routing.
        transports=["websocket"],
        # Concurrent handlers would reorder one client's messages.
        async_handlers=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # Sockets authenticate with a token and never with a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )


def _register_features(app: Application, socketio: SocketIO) -> None:
    for module_name in ("models", "tasks", "receivers"):
        import_feature_modules(module_name)
    for module in import_feature_modules("extension"):
        module.init_app(app)
    for module in import_feature_modules("routes"):
        app.register_api(module.blueprint)
    for module in import_feature_modules("sockets"):
        module.register_handlers(socketio)
    for module in import_feature_modules("commands"):
        for command in module.commands:
            app.cli.add_command(command)
