from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, UniqueConstraint, text
from sqlmodel import Field, and_, col, func, select

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)
from lotwise.models.product import Product

OrderStatus = Literal["draft", "sent", "partially_received", "received", "cancelled"]
EmailStatus = Literal["queued", "sent", "failed"]


class PurchaseOrder(CenterRecord, table=True):
    __tablename__ = "purchase_orders"
    __table_args__ = (
        build_center_key(),
        build_choice_check("status", OrderStatus),
        build_choice_check("email_status", EmailStatus),
        UniqueConstraint("organization_id", "number"),
        Index(None, "center_id", "created_at", "id"),
        Index(None, "center_id", "status"),
    )

    center_id: UUID = Field(foreign_key="centers.id")
    organization_id: UUID = Field(foreign_key="organizations.id")
    supplier_id: UUID = Field(foreign_key="suppliers.id", index=True)
    number: str
    status: OrderStatus = define_choice_field(default="draft")
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    updated_at: datetime
    sent_by: UUID | None = Field(default=None, foreign_key="users.id")
    sent_at: datetime | None = None
    closed_at: datetime | None = None
    # Of the latest email; None if the order was never emailed.
    email_status: EmailStatus | None = define_choice_field(default=None)
    email_recipient: str | None = None


class OrderLine(CenterRecord, table=True):
    __tablename__ = "order_lines"
    __table_args__ = (
        build_center_reference("order_id", "purchase_orders", ondelete="CASCADE"),
        build_center_reference("product_id", "products"),
        UniqueConstraint("center_id", "order_id", "product_id"),
        Index(None, "center_id", "product_id"),
        Index(
            "ix_order_lines_outstanding",
            "center_id",
            "product_id",
            postgresql_where=text("received_quantity < quantity"),
        ),
        CheckConstraint("quantity > 0 AND received_quantity >= 0", name="quantities"),
    )

    order_id: UUID
    product_id: UUID
    position: int = 0
    quantity: QuantityColumn
    received_quantity: QuantityColumn = Decimal(0)


IS_OPEN_ORDER: ColumnElement[bool] = and_(
    col(PurchaseOrder.status).in_(["sent", "partially_received"]),
    col(PurchaseOrder.closed_at).is_(None),
)
IS_ORDER_OF_LINE = (col(PurchaseOrder.center_id) == OrderLine.center_id) & (
    col(PurchaseOrder.id) == OrderLine.order_id
)
IS_ORDER_LINE_OF_PRODUCT = (col(OrderLine.center_id) == Product.center_id) & (
    col(OrderLine.product_id) == Product.id
)

# The condition of a partial index, with which a product's past orders cost nothing.
IS_OUTSTANDING_LINE = col(OrderLine.received_quantity) < OrderLine.quantity
# An excess on one line never offsets another line.
OUTSTANDING_QUANTITY = func.greatest(col(OrderLine.quantity) - OrderLine.received_quantity, 0)


def build_outstanding_total(order_condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    """Sum the lines of the enclosing query's product, in the orders that meet the condition."""
    return (
        select(func.coalesce(func.sum(OUTSTANDING_QUANTITY), 0))
        .join_from(OrderLine, PurchaseOrder, IS_ORDER_OF_LINE)
        .where(IS_ORDER_LINE_OF_PRODUCT, IS_OUTSTANDING_LINE, order_condition)
        .correlate(Product)
        .scalar_subquery()
    )


ON_ORDER_QUANTITY = build_outstanding_total(IS_OPEN_ORDER)
DRAFT_QUANTITY = build_outstanding_total(col(PurchaseOrder.status) == "draft")
