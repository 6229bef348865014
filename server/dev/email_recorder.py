"""A local SMTP server that saves each email as files instead of delivering it.

Each email becomes a directory with `message.txt`, `message.eml` and its attachments.
"""

import asyncio
import email.policy
from contextlib import suppress
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path
from typing import Annotated

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

SHOWN_HEADERS = ("From", "To", "Reply-To", "Subject", "Date")


class EmailRecorder:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        directory = self.output_directory / f"{datetime.now(UTC):%Y%m%dT%H%M%S.%f}"
        directory.mkdir(parents=True)
        (directory / "message.txt").write_text(format_message(message), encoding="utf-8")
        for attachment in message.iter_attachments():
            file_name = Path(attachment.get_filename("attachment")).name
            (directory / file_name).write_bytes(attachment.get_content())
        (directory / "message.eml").write_bytes(content)
        print(f"Email to {message['To']}: {message['Subject']}: {directory}", flush=True)
        return "250 OK"


def format_message(message: EmailMessage) -> str:
    headers = "".join(f"{name}: {message[name]}\n" for name in SHOWN_HEADERS)
    body = message.get_body(("plain",))
    return f"{headers}\n{body.get_content() if body else ''}"


async def serve_smtp(recorder: EmailRecorder, port: int) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(recorder, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    await server.serve_forever()


def run_recorder(
    port: Annotated[int, typer.Option()], output_directory: Annotated[Path, typer.Option()]
) -> None:
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(EmailRecorder(output_directory), port))


if __name__ == "__main__":
    typer.run(run_recorder)
