"""Marks an order as sent, and queues its email in the same transaction."""

from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError, InvalidInputError
from lotwise.core.settings import Settings
from lotwise.models.order import PurchaseOrder
from lotwise.models.supplier import Supplier
from lotwise.notifications.outbox import queue_outbox_message
from lotwise.orders.receipts import get_outstanding_quantities
from lotwise.orders.records import (
    lock_order,
    mark_order_changed,
    queue_on_order_event,
    require_status,
    require_unchanged,
)
from lotwise.orders.schemas import OrderSendRequest

EMAIL_TASK_NAME = "orders.send_order_email"


def is_email_configured(settings: Settings) -> bool:
    return bool(settings.smtp_url and settings.email_from)


def send_order(
    context: CenterContext, settings: Settings, order_id: UUID, request: OrderSendRequest
) -> None:
    """Send a draft. Sending a sent order again changes nothing."""
    order = lock_order(context.session, order_id)
    if order.status == "sent":
        return
    require_status(order, "draft")
    require_unchanged(order, request.expected_updated_at)
    if not get_outstanding_quantities(context.session, order):
        raise InvalidInputError("order_empty", "Add a product before sending", field="lines")

    mark_order_sent(context, order)
    recipient = get_supplier_email(context, order)
    if request.send_email and recipient and is_email_configured(settings):
        queue_order_email(context, order, recipient)


def mark_order_sent(context: CenterContext, order: PurchaseOrder) -> None:
    order.status = "sent"
    order.sent_at = context.now
    order.sent_by = context.user.id
    mark_order_changed(context.session, order)
    queue_on_order_event(context.session, order)


def resend_order_email(context: CenterContext, settings: Settings, order_id: UUID) -> None:
    """Email a sent order to the supplier's current address, unless an email is still queued."""
    order = lock_order(context.session, order_id)
    require_status(order, "sent")
    if order.email_status == "queued":
        return
    if not is_email_configured(settings):
        raise ConflictError("email_not_configured", "This server is not set up to send email")
    recipient = get_supplier_email(context, order)
    if not recipient:
        raise ConflictError("supplier_email_missing", "The supplier has no email address")
    queue_order_email(context, order, recipient)
    mark_order_changed(context.session, order)


def get_supplier_email(context: CenterContext, order: PurchaseOrder) -> str:
    return context.session.get_one(Supplier, order.supplier_id).email


def queue_order_email(context: CenterContext, order: PurchaseOrder, recipient: str) -> None:
    order.email_status = "queued"
    order.email_recipient = recipient
    queue_outbox_message(
        context.session,
        center_id=order.center_id,
        task_name=EMAIL_TASK_NAME,
        payload={"order_id": str(order.id), "user_id": str(context.user.id)},
    )
