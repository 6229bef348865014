"""Loading, locking and checking the order row, which every change of an order starts with."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from lotwise.core.clock import get_utc_now
from lotwise.core.errors import ConflictError
from lotwise.core.rows import get_record
from lotwise.models.order import OrderLine, OrderStatus, PurchaseOrder
from lotwise.notifications.events import queue_live_event


def lock_order(session: Session, order_id: UUID) -> PurchaseOrder:
    """Lock an order after its note and before any product."""
    return get_record(session, PurchaseOrder, order_id, resource="order", lock="no_key_update")


def require_status(order: PurchaseOrder, *allowed_statuses: OrderStatus) -> None:
    if order.status not in allowed_statuses:
        raise ConflictError(
            "order_status_conflict",
            f"status of order {order.number} must be {' or '.join(allowed_statuses)}, "
            f"got {order.status}",
            number=order.number,
            status=order.status,
        )


def require_unchanged(order: PurchaseOrder, expected_updated_at: datetime | None) -> None:
    if expected_updated_at not in (None, order.updated_at):
        raise ConflictError(
            "order_changed", f"Someone else changed order {order.number}", number=order.number
        )


def mark_order_changed(session: Session, order: PurchaseOrder) -> None:
    order.updated_at = get_utc_now()
    queue_order_event(session, order)


def queue_order_event(session: Session, order: PurchaseOrder) -> None:
    queue_live_event(session, center_id=order.center_id, resource="orders", ids=[order.id])


def queue_on_order_event(session: Session, order: PurchaseOrder) -> None:
    """Announce that the quantity on order changed for the order's products."""
    product_ids = session.exec(select(OrderLine.product_id).where(OrderLine.order_id == order.id))
    queue_live_event(session, center_id=order.center_id, resource="products", ids=product_ids.all())
