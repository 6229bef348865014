from contextlib import suppress
from functools import partial
from uuid import UUID

from aiosmtplib import SMTPException
from celery import shared_task
from sqlmodel import Session

from lotwise.core.errors import NotFoundError
from lotwise.core.settings import Settings
from lotwise.models.notification import OutboxMessage
from lotwise.models.order import EmailStatus, PurchaseOrder
from lotwise.notifications.outbox import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    deliver_outbox_message,
)
from lotwise.notifications.worker_context import get_worker_context
from lotwise.orders.document_loader import load_order_document
from lotwise.orders.email_message import build_order_email
from lotwise.orders.records import lock_order, mark_order_changed
from lotwise.orders.sending import EMAIL_TASK_NAME
from lotwise.orders.smtp import is_permanent_failure, send_email

# Short, so that the sender sees a failure while the order is still on their screen.
RETRY_DELAYS_SECONDS = (2, 5)


@shared_task(name=EMAIL_TASK_NAME)
def send_order_email(message_id: str) -> None:
    context = get_worker_context()
    deliver_outbox_message(
        context.database,
        UUID(message_id),
        deliver=partial(deliver_order_email, settings=context.settings),
        retry_delays=RETRY_DELAYS_SECONDS,
        on_failure=partial(set_email_status, email_status="failed"),
    )


def deliver_order_email(session: Session, message: OutboxMessage, *, settings: Settings) -> None:
    order = session.get(PurchaseOrder, UUID(message.payload["order_id"]))
    if order is None:
        return
    if order.status == "cancelled":
        set_email_status(session, message, email_status=None)
        return
    if not settings.smtp_url or not settings.email_from:
        raise PermanentDeliveryError("SMTP_URL and EMAIL_FROM must be set for the worker")

    user_id = UUID(message.payload["user_id"])
    document = load_order_document(session, order_id=order.id, user_id=user_id)
    email = build_order_email(document, email_from=settings.email_from, message_id=message.id)
    try:
        send_email(email, smtp_url=settings.smtp_url.get_secret_value())
    except (SMTPException, OSError) as error:
        error_type = (
            PermanentDeliveryError if is_permanent_failure(error) else TemporaryDeliveryError
        )
        raise error_type(repr(error)) from error
    set_email_status(session, message, email_status="sent")


def set_email_status(
    session: Session, message: OutboxMessage, *, email_status: EmailStatus | None
) -> None:
    # An admin can delete a cancelled order while its email is under way.
    with suppress(NotFoundError):
        order = lock_order(session, UUID(message.payload["order_id"]))
        order.email_status = email_status
        mark_order_changed(session, order)
