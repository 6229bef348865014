from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, literal_column, text
from sqlmodel import Field, col, func, select

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)
from lotwise.models.product import Product

MovementType = Literal["entry", "exit", "adjustment"]
DiscardReason = Literal["expired", "damaged", "waste", "supplier_return"]
AdjustmentReason = Literal[
    DiscardReason,
    "reversal",
    "lot_correction",
    "stock_count",
    "opening_stock",
    "transfer_sent",
    "transfer_received",
    "transfer_cancelled",
    "recall",
    "recall_lifted",
]


class Batch(CenterRecord, table=True):
    """One receipt of one lot. Its quantity is the sum of its movements."""

    __tablename__ = "batches"
    __table_args__ = (
        build_center_key(),
        build_center_reference("product_id", "products"),
        CheckConstraint("quantity >= 0", name="quantity"),
        Index(None, "center_id", "product_id"),
        Index(None, "center_id", "lot_key"),
        Index(
            "ix_batches_in_stock",
            "center_id",
            "product_id",
            postgresql_include=["quantity", "expiry_date"],
            postgresql_where=text("quantity > 0"),
        ),
        Index(None, "center_id", "expiry_date", postgresql_where=text("quantity > 0")),
    )

    product_id: UUID
    lot: str
    # `normalize_identifier(lot)`, which traces and recalls compare.
    lot_key: str
    expiry_date: date | None
    quantity: QuantityColumn
    received_at: datetime


def build_optional_index(column_name: str, *, unique: bool = False) -> Index:
    return Index(
        None, column_name, unique=unique, postgresql_where=text(f"{column_name} IS NOT NULL")
    )


class Movement(CenterRecord, table=True):
    """An immutable, signed change of one batch. One action's movements share an `operation_id`."""

    __tablename__ = "movements"
    __table_args__ = (
        build_center_reference("product_id", "products"),
        build_center_reference("batch_id", "batches"),
        build_center_reference("delivery_note_id", "delivery_notes"),
        build_center_reference("stock_count_id", "stock_counts"),
        build_center_reference("recall_id", "recalls"),
        build_choice_check("type", MovementType),
        build_choice_check("reason", AdjustmentReason),
        CheckConstraint("(type = 'adjustment') = (reason IS NOT NULL)", name="adjustment_reason"),
        CheckConstraint(
            "CASE type WHEN 'entry' THEN quantity > 0 WHEN 'exit' THEN quantity < 0"
            " ELSE quantity <> 0 END",
            name="sign",
        ),
        Index(None, "center_id", "created_at", "id"),
        Index(None, "center_id", "product_id", "created_at", "id"),
        Index(None, "center_id", "user_id", "created_at"),
        Index(None, "center_id", "type", "created_at"),
        Index(None, "center_id", "batch_id"),
        Index(
            "ix_movements_exits",
            "center_id",
            "product_id",
            "created_at",
            postgresql_include=["quantity"],
            postgresql_where=text("type = 'exit'"),
        ),
        Index(
            "ix_movements_reversals",
            "center_id",
            "product_id",
            "created_at",
            postgresql_where=text("reversed_movement_id IS NOT NULL"),
        ),
        build_optional_index("reversed_movement_id", unique=True),
        build_optional_index("delivery_note_id"),
        build_optional_index("transfer_id"),
        build_optional_index("recall_id"),
    )

    operation_id: UUID = Field(index=True)
    product_id: UUID
    batch_id: UUID
    type: MovementType = define_choice_field()
    reason: AdjustmentReason | None = define_choice_field(default=None)
    quantity: QuantityColumn
    scanned_code: str | None = None
    serial_number: str | None = None
    reversed_movement_id: UUID | None = Field(default=None, foreign_key="movements.id")
    delivery_note_id: UUID | None = None
    stock_count_id: UUID | None = None
    transfer_id: UUID | None = Field(default=None, foreign_key="transfers.id")
    recall_id: UUID | None = None
    user_id: UUID = Field(foreign_key="users.id")
    created_at: datetime


# The zero is a literal so that a prepared statement can use the partial indexes.
IS_IN_STOCK = col(Batch.quantity) > literal_column("0")

IS_BATCH_OF_PRODUCT = (col(Batch.center_id) == Product.center_id) & (
    col(Batch.product_id) == Product.id
)
IS_BATCH_OF_MOVEMENT = (col(Batch.center_id) == Movement.center_id) & (
    col(Batch.id) == Movement.batch_id
)

# The stock of the product in the enclosing query, expired batches included.
TOTAL_QUANTITY = (
    select(func.coalesce(func.sum(Batch.quantity), 0))
    .where(IS_BATCH_OF_PRODUCT, IS_IN_STOCK)
    .correlate(Product)
    .scalar_subquery()
)
