from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, Index, UniqueConstraint
from sqlmodel import Field, and_, col

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)

OrderStatus = Literal["draft", "sent", "partially_received", "received", "cancelled"]


class PurchaseOrder(CenterRecord, table=True):
    __tablename__ = "purchase_orders"
    __table_args__ = (
        build_center_key(),
        build_choice_check("status", OrderStatus),
        UniqueConstraint("organization_id", "number"),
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
    sent_at: datetime | None = None
    closed_at: datetime | None = None


class OrderLine(CenterRecord, table=True):
    __tablename__ = "order_lines"
    __table_args__ = (
        build_center_reference("order_id", "purchase_orders", ondelete="CASCADE"),
        build_center_reference("product_id", "products"),
        UniqueConstraint("center_id", "order_id", "product_id"),
        Index(None, "center_id", "product_id"),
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
