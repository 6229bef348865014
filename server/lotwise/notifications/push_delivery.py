"""Sends a queued push through Expo, and acts on its tickets and receipts."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Session, col, delete, select

from lotwise.models.notification import Device, OutboxMessage, PushTicket
from lotwise.models.organization import Center
from lotwise.models.user import LoginSession, User, center_roles
from lotwise.notifications.expo import (
    MAX_MESSAGES_PER_REQUEST,
    MAX_RECEIPTS_PER_REQUEST,
    PERMANENT_ERROR_CODES,
    ExpoMessage,
    ExpoPushClient,
    ExpoRequestError,
    MixedProjectsError,
)
from lotwise.notifications.messages import Push
from lotwise.notifications.outbox import PermanentDeliveryError, TemporaryDeliveryError
from lotwise.notifications.rendering import render_message

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)

PUSH_ADAPTER: TypeAdapter[Push] = TypeAdapter(Push)


class SendFailure(NamedTuple):
    reason: str
    is_retryable: bool


def deliver_push(session: Session, outbox_message: OutboxMessage, client: ExpoPushClient) -> None:
    """Send to each recipient that has no ticket yet, so that a retry notifies nobody twice."""
    messages = build_unsent_messages(session, outbox_message)
    failures: list[SendFailure] = []
    for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        batch = messages[start : start + MAX_MESSAGES_PER_REQUEST]
        failures += send_batch(session, client, batch, outbox_message_id=outbox_message.id)
    if failures:
        is_retryable = any(failure.is_retryable for failure in failures)
        error_type = TemporaryDeliveryError if is_retryable else PermanentDeliveryError
        raise error_type("; ".join(sorted({failure.reason for failure in failures})))


def build_unsent_messages(session: Session, outbox_message: OutboxMessage) -> list[ExpoMessage]:
    center = session.get_one(Center, outbox_message.center_id)
    push = PUSH_ADAPTER.validate_python(outbox_message.payload)
    sent_tokens = select(PushTicket.token).where(PushTicket.outbox_message_id == outbox_message.id)
    recipients = session.exec(
        select(Device.token, User.language)
        .select_from(Device)
        .join(LoginSession)
        .join(User)
        .join(center_roles, center_roles.c.user_id == User.id)
        .where(center_roles.c.center_id == center.id, center_roles.c.role.in_(["manager", "admin"]))
        .where(col(Device.token).not_in(sent_tokens))
    )
    return [
        render_message(
            push, token=token, language=language, center_id=center.id, center_name=center.name
        )
        for token, language in recipients
    ]


def send_batch(
    session: Session,
    client: ExpoPushClient,
    messages: Sequence[ExpoMessage],
    *,
    outbox_message_id: UUID,
) -> list[SendFailure]:
    """Send `messages`, store their tickets and return what failed."""
    failures: list[SendFailure] = []
    try:
        tickets = client.send_messages(messages)
    except MixedProjectsError as error:
        for tokens in error.tokens_by_project.values():
            batch = [message for message in messages if message.to in tokens]
            failures += send_batch(session, client, batch, outbox_message_id=outbox_message_id)
        return failures
    except ExpoRequestError as error:
        return [SendFailure(str(error), error.is_retryable)]

    for message, ticket in zip(messages, tickets, strict=True):
        if ticket.id:
            session.add(
                PushTicket(id=ticket.id, outbox_message_id=outbox_message_id, token=message.to)
            )
        elif ticket.error_code == "DeviceNotRegistered":
            remove_device(session, message.to)
        else:
            is_retryable = ticket.error_code not in PERMANENT_ERROR_CODES
            failures.append(SendFailure(f"ticket error {ticket.error_code}", is_retryable))
    return failures


def process_receipts(session: Session, client: ExpoPushClient, *, now: datetime) -> None:
    """Read the receipts that are due. A missing one is requested again until Expo clears it."""
    tickets = session.exec(
        select(PushTicket)
        .where(PushTicket.created_at <= now - RECEIPT_DELAY)
        .order_by(col(PushTicket.created_at))
        .limit(MAX_RECEIPTS_PER_REQUEST)
        .with_for_update(skip_locked=True)
    ).all()
    if not tickets:
        return
    receipts = client.fetch_receipts([ticket.id for ticket in tickets])
    for ticket in tickets:
        receipt = receipts.get(ticket.id)
        if receipt and receipt.error_code == "DeviceNotRegistered":
            remove_device(session, ticket.token)
        elif receipt and receipt.status == "error":
            logger.error("The receipt of ticket %s reports %s", ticket.id, receipt.error_code)
        if receipt or ticket.created_at < now - RECEIPT_LIFETIME:
            session.delete(ticket)


def remove_device(session: Session, token: str) -> None:
    session.exec(delete(Device).where(col(Device.token) == token))
