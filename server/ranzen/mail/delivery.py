import smtplib
import ssl

import structlog
from flask import current_app
from flask_mail import Connection, Message

from ranzen.settings import Settings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_ERROR_CODE = 500


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any TLS certificate and has no timeout."""

    def __init__(self, settings: Settings, server: str) -> None:
        super().__init__(current_app.extensions["mail"])
        self._settings = settings
        self._address = (server, settings.mail_port)

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        host = self._open_host()
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def _open_host(self) -> smtplib.SMTP:
        if self._settings.mail_use_ssl:
            tls_context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                *self._address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
            )
        host = smtplib.SMTP(*self._address, timeout=SMTP_TIMEOUT_SECONDS)
        if self._settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        return host


def deliver_mail(settings: Settings, recipient: str, subject: str, text: str) -> None:
    """Send a plain text mail, if MAIL_SERVER is set. Raise OSError if a retry may succeed."""
    if settings.mail_server is None:
        return
    message = Message(subject=" ".join(subject.split()), recipients=[recipient], body=text)
    try:
        with VerifiedConnection(settings, settings.mail_server) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        if any(code < FIRST_PERMANENT_ERROR_CODE for code, _ in error.recipients.values()):
            raise
        logger.warning("mail_recipient_refused")
    except UnicodeError:
        logger.warning("mail_recipient_invalid")
