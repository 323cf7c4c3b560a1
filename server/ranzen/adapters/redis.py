"""Redis clients. Each has timeouts, because an unresponsive Redis must not stall requests."""

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from socketio import RedisManager

from ranzen.settings import Settings

REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, retry=Retry(NoBackoff(), 0), **REDIS_TIMEOUT_OPTIONS)


def create_socket_manager(settings: Settings) -> RedisManager:
    """Create the channel through which any process reaches the sockets of all API workers."""
    return RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        redis_options={"retry": Retry(NoBackoff(), 0), **REDIS_TIMEOUT_OPTIONS},
    )
