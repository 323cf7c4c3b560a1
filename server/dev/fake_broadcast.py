"""A broadcast inside one process that delivers each message before it returns."""

from ranzen.adapters.broadcast import MessageHandler


class FakeBroadcast:
    def __init__(self) -> None:
        self._handlers: list[MessageHandler] = []

    def publish_message(self, message: str) -> None:
        for handle_message in self._handlers:
            handle_message(message)

    def add_listener(self, handle_message: MessageHandler) -> None:
        self._handlers.append(handle_message)
