"""Sends a queued push through Expo, and acts on its tickets and receipts."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlmodel import Session, col, delete, select

from lotwise.models.notification import Device, OutboxMessage, PushTicket
from lotwise.models.organization import Center
from lotwise.models.user import LoginSession, User, center_roles
from lotwise.notifications.expo import (
    MAX_MESSAGES_PER_REQUEST,
    MAX_RECEIPTS_PER_REQUEST,
    ExpoMessage,
    ExpoPushClient,
    ExpoRequestError,
    ExpoResult,
)
from lotwise.notifications.messages import Push
from lotwise.notifications.outbox import PermanentDeliveryError, TemporaryDeliveryError
from lotwise.notifications.rendering import render_message

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)

PUSH_ADAPTER: TypeAdapter[Push] = TypeAdapter(Push)


def deliver_push(session: Session, outbox_message: OutboxMessage, client: ExpoPushClient) -> None:
    """Send to each recipient that has no ticket yet, so that a retry notifies nobody twice."""
    messages = build_unsent_messages(session, outbox_message)
    error_codes = []
    for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
        batch = messages[start : start + MAX_MESSAGES_PER_REQUEST]
        for message, ticket in zip(batch, send_batch(client, batch), strict=True):
            if ticket.id:
                session.add(
                    PushTicket(id=ticket.id, outbox_message_id=outbox_message.id, token=message.to)
                )
            elif ticket.error_code == "DeviceNotRegistered":
                remove_device(session, message.to)
            else:
                error_codes.append(ticket.error_code)
    if error_codes:
        raise TemporaryDeliveryError(f"Expo returned error tickets: {error_codes}")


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


def send_batch(client: ExpoPushClient, messages: Sequence[ExpoMessage]) -> list[ExpoResult]:
    try:
        return client.send_messages(messages)
    except ExpoRequestError as error:
        error_type = TemporaryDeliveryError if error.is_retryable else PermanentDeliveryError
        raise error_type(str(error)) from error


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
