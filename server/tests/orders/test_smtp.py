from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException

from dev.email_recorder import EmailRecorder
from lotwise.orders.smtp import send_email
from tests.support.processes import find_free_port


@pytest.fixture
def plaintext_smtp_port(tmp_path):
    port = find_free_port()
    controller = Controller(
        EmailRecorder(tmp_path), hostname="127.0.0.1", port=port, auth_require_tls=False
    )
    controller.start()
    yield port
    controller.stop()


def test_password_is_not_sent_without_tls(plaintext_smtp_port):
    message = EmailMessage()
    message["From"] = "orders@lotwise.example"
    message["To"] = "orders@norte.example"

    with pytest.raises(SMTPException, match="STARTTLS"):
        send_email(message, smtp_url=f"smtp://user:password@127.0.0.1:{plaintext_smtp_port}")
