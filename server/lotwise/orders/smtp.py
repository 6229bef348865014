from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 20


def send_email(message: EmailMessage, *, smtp_url: str) -> None:
    """Send through `smtp://[user:password@]host[:port]`, or `smtps://` for implicit TLS.

    `smtp://` uses STARTTLS when the server offers it, and requires it before sending a password.
    Raises `aiosmtplib.SMTPException` or `OSError`.
    """
    url = urlsplit(smtp_url)
    use_tls = url.scheme == "smtps"
    aiosmtplib.send_sync(
        message,
        hostname=url.hostname,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=use_tls,
        start_tls=True if url.username and not use_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def is_permanent_failure(error: Exception) -> bool:
    """Return whether the server answered 5xx, so that another attempt would fail too."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(map(is_permanent_failure, error.recipients))
    return isinstance(error, aiosmtplib.SMTPResponseException) and error.code >= 500
