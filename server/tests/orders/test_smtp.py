import ssl
import subprocess
from contextlib import ExitStack
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException

from lotwise.orders.smtp import is_permanent_failure, send_email
from tests.support.processes import find_free_port

CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    " -keyout key.pem -out certificate.pem"
)


class FakeSmtpHandler:
    def __init__(self):
        self.passwords = []
        self.recipient_reply = "250 OK"

    def authenticate(self, server, session, envelope, mechanism, credentials):
        self.passwords.append(credentials.password.decode())
        return AuthResult(success=True)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply


@pytest.fixture
def handler():
    return FakeSmtpHandler()


@pytest.fixture
def start_server(handler):
    """Start an SMTP server with aiosmtpd's `options`, and return its host and port."""
    with ExitStack() as stack:

        def start_controller(**options):
            controller = Controller(
                handler,
                hostname="127.0.0.1",
                port=find_free_port(),
                ready_timeout=30,
                authenticator=handler.authenticate,
                auth_require_tls=False,
                **options,
            )
            controller.start()
            stack.callback(controller.stop)
            return f"127.0.0.1:{controller.port}"

        yield start_controller


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server's context, with a certificate that the client trusts."""
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=tmp_path, check=True, capture_output=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def message():
    email = EmailMessage()
    email["From"] = "orders@lotwise.example"
    email["To"] = "orders@norte.example"
    return email


def test_password_is_not_sent_without_tls(start_server, message):
    with pytest.raises(SMTPException, match="STARTTLS"):
        send_email(message, smtp_url=f"smtp://user:password@{start_server()}")


def test_starttls_login_uses_the_decoded_password(start_server, tls_context, handler, message):
    address = start_server(tls_context=tls_context, require_starttls=True)

    send_email(message, smtp_url=f"smtp://user:a%2Fb@{address}")

    assert handler.passwords == ["a/b"]


def test_smtps_logs_in_over_implicit_tls(start_server, tls_context, handler, message):
    send_email(message, smtp_url=f"smtps://user:secret@{start_server(ssl_context=tls_context)}")

    assert handler.passwords == ["secret"]


def test_untrusted_certificate_is_refused(start_server, tls_context, message, monkeypatch):
    address = start_server(tls_context=tls_context)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises((SMTPException, OSError), match="CERTIFICATE_VERIFY_FAILED"):
        send_email(message, smtp_url=f"smtp://user:secret@{address}")


@pytest.mark.parametrize(("reply", "is_permanent"), [("450 Later", False), ("550 Unknown", True)])
def test_only_a_5xx_refusal_is_permanent(start_server, handler, message, reply, is_permanent):
    handler.recipient_reply = reply

    with pytest.raises(SMTPException) as raised:
        send_email(message, smtp_url=f"smtp://{start_server()}")

    assert is_permanent_failure(raised.value) is is_permanent
