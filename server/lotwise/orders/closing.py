"""The ways in which an order ends without being received in full."""

from uuid import UUID

from sqlmodel import select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.models.delivery_note import DeliveryNote, DeliveryNoteStatus
from lotwise.models.order import PurchaseOrder
from lotwise.orders.records import (
    lock_order,
    mark_order_changed,
    queue_on_order_event,
    queue_order_event,
    require_status,
)


def cancel_order(context: CenterContext, order_id: UUID) -> None:
    order = lock_order(context.session, order_id)
    if order.status == "cancelled":
        return
    require_status(order, "draft", "sent")
    require_no_pending_note(context, order)
    if order.status == "sent":
        queue_on_order_event(context.session, order)
    order.status = "cancelled"
    mark_order_changed(context.session, order)


def close_order(context: CenterContext, order_id: UUID) -> None:
    """Stop waiting for the remainder of a partially received order. The status stays."""
    order = lock_order(context.session, order_id)
    require_status(order, "partially_received")
    if order.closed_at is not None:
        return
    require_no_pending_note(context, order)
    order.closed_at = context.now
    queue_on_order_event(context.session, order)
    mark_order_changed(context.session, order)


def delete_order(context: CenterContext, order_id: UUID) -> None:
    order = lock_order(context.session, order_id)
    require_status(order, "draft", "cancelled")
    if note_number := find_note_number(context, order):
        raise ConflictError(
            "order_has_notes",
            f"Delivery note {note_number} refers to this order, so it cannot be deleted",
            note_number=note_number,
        )
    context.session.delete(order)
    queue_order_event(context.session, order)


def require_no_pending_note(context: CenterContext, order: PurchaseOrder) -> None:
    if note_number := find_note_number(context, order, status="pending"):
        raise ConflictError(
            "order_has_pending_note",
            f"Confirm or reject delivery note {note_number} first",
            note_number=note_number,
        )


def find_note_number(
    context: CenterContext, order: PurchaseOrder, *, status: DeliveryNoteStatus | None = None
) -> str | None:
    statement = select(DeliveryNote.note_number).where(DeliveryNote.order_id == order.id).limit(1)
    if status:
        statement = statement.where(DeliveryNote.status == status)
    return context.session.exec(statement).first()
