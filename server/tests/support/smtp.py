"""An SMTP server on a loopback port that keeps what it receives."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.stack.service_process import LOOPBACK_HOST, allocate_port

UNKNOWN_ADDRESS = "unknown@schule.example"


class Mailbox:
    def __init__(self):
        self.port = allocate_port()
        self.messages = []
        self.is_available = True

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        if address == UNKNOWN_ADDRESS:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def serve_mailbox(**smtp_options):
    mailbox = Mailbox()
    controller = Controller(mailbox, LOOPBACK_HOST, mailbox.port, ready_timeout=60, **smtp_options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
