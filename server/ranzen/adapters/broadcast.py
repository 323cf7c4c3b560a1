"""Messages from any process to every API worker."""

import time
from collections.abc import Callable
from threading import Thread
from typing import Protocol

import structlog

from ranzen.adapters.redis import create_redis_client
from ranzen.settings import Settings

logger = structlog.get_logger()

RESYNC_INTERVAL_SECONDS = 60
RECONNECT_DELAY_SECONDS = 1

MessageHandler = Callable[[str | None], None]


class Broadcast(Protocol):
    def publish_message(self, message: str) -> None: ...

    def add_listener(self, handle_message: MessageHandler) -> None:
        """Deliver each message, and None whenever messages may have been lost."""


class RedisBroadcast:
    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._channel = f"{settings.redis_key_prefix}:broadcast"

    def publish_message(self, message: str) -> None:
        self._redis.publish(self._channel, message)

    def add_listener(self, handle_message: MessageHandler) -> None:
        for run_cycle in (self._receive_messages, self._request_resync):
            Thread(target=_repeat_forever, args=(run_cycle, handle_message), daemon=True).start()

    def _receive_messages(self, handle_message: MessageHandler) -> None:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self._channel)
            for event in subscription.listen():
                # The other kind of event confirms the subscription, also after an outage.
                handle_message(event["data"].decode() if event["type"] == "message" else None)

    def _request_resync(self, handle_message: MessageHandler) -> None:
        # A publisher can fail while this subscription stays healthy.
        time.sleep(RESYNC_INTERVAL_SECONDS)
        handle_message(None)


def _repeat_forever(
    run_cycle: Callable[[MessageHandler], None], handle_message: MessageHandler
) -> None:
    while True:
        try:
            run_cycle(handle_message)
        except Exception as error:
            logger.warning("broadcast_listener_failed", error=repr(error))
            time.sleep(RECONNECT_DELAY_SECONDS)
