"""Mail through a real SMTP server with TLS and authentication."""

import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from ranzen.mail import delivery
from tests.support.smtp import serve_mailbox


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture(params=[False, True], ids=["starttls", "implicit-tls"])
def uses_ssl(request):
    return request.param


def serve_tls_mailbox(certificate, uses_ssl, **smtp_options):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(tls_context)
    smtp_options["ssl_context" if uses_ssl else "tls_context"] = tls_context
    return serve_mailbox(**smtp_options)


def deliver_mail(stack, port, **overrides):
    overrides |= {"mail_server": "127.0.0.1", "mail_port": port}
    with stack.app.app_context():
        settings = stack.settings.model_copy(update=overrides)
        delivery.deliver_mail(settings, "kaya@schule.example", "Grüße", "Text")


def test_mail_is_delivered_over_verified_tls(stack, trusted_authority, uses_ssl):
    with serve_tls_mailbox(trusted_authority.issue_cert("127.0.0.1"), uses_ssl) as mailbox:
        deliver_mail(stack, mailbox.port, mail_use_ssl=uses_ssl)

    assert [message["Subject"] for message in mailbox.messages] == ["Grüße"]


def test_untrusted_certificate_is_refused(stack, uses_ssl):
    with (
        serve_tls_mailbox(trustme.CA().issue_cert("127.0.0.1"), uses_ssl) as mailbox,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        deliver_mail(stack, mailbox.port, mail_use_ssl=uses_ssl)


def test_certificate_of_another_host_is_refused(stack, trusted_authority, uses_ssl):
    with (
        serve_tls_mailbox(trusted_authority.issue_cert("mail.example"), uses_ssl) as mailbox,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        deliver_mail(stack, mailbox.port, mail_use_ssl=uses_ssl)


def test_server_without_starttls_is_refused(stack):
    with serve_mailbox() as mailbox, pytest.raises(OSError, match="STARTTLS"):
        deliver_mail(stack, mailbox.port)


def test_client_authenticates(stack, trusted_authority):
    def check_login(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"ranzen", b"secret"), handled=False)

    certificate = trusted_authority.issue_cert("127.0.0.1")
    options = {"authenticator": check_login, "auth_required": True}
    with serve_tls_mailbox(certificate, uses_ssl=False, **options) as mailbox:
        deliver_mail(stack, mailbox.port, mail_username="ranzen", mail_password=SecretStr("secret"))

    assert len(mailbox.messages) == 1


def test_unresponsive_server_times_out(stack, monkeypatch):
    monkeypatch.setattr(delivery, "SMTP_TIMEOUT_SECONDS", 0.1)
    with (
        socket.create_server(("127.0.0.1", 0)) as silent_server,
        pytest.raises(OSError, match="timed out"),
    ):
        deliver_mail(stack, silent_server.getsockname()[1])
