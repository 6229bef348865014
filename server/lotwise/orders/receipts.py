"""What a delivery note reads from and writes to its order. Call `records.lock_order` first."""

from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, Uuid, func, literal, update
from sqlmodel import Session, col, select

from lotwise.models.order import OUTSTANDING_QUANTITY, OrderLine, PurchaseOrder
from lotwise.orders.records import mark_order_changed


def get_outstanding_quantities(session: Session, order: PurchaseOrder) -> dict[UUID, Decimal]:
    """Return what each line still waits for, by product id and in line order. Never negative."""
    statement = (
        select(OrderLine.product_id, OUTSTANDING_QUANTITY)
        .where(OrderLine.order_id == order.id)
        .order_by(col(OrderLine.position))
    )
    return dict(session.exec(statement).all())


def record_received_quantities(
    session: Session, order: PurchaseOrder, quantities: Mapping[UUID, Decimal]
) -> None:
    """Add `quantities`, by product id, to the lines. Products without a line are ignored."""
    received = (
        func.unnest(
            literal(list(quantities), ARRAY(Uuid)),
            literal(list(quantities.values()), ARRAY(Numeric)),
        )
        .table_valued("product_id", "quantity")
        .render_derived()
    )
    result = session.connection().execute(
        update(OrderLine)
        .where(
            col(OrderLine.order_id) == order.id,
            col(OrderLine.product_id) == received.c.product_id,
            received.c.quantity > 0,
        )
        .values(received_quantity=OrderLine.received_quantity + received.c.quantity)
    )
    if result.rowcount == 0:
        return
    is_outstanding = any(get_outstanding_quantities(session, order).values())
    order.status = "partially_received" if is_outstanding else "received"
    mark_order_changed(session, order)
