from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)

StockCountStatus = Literal["open", "posted", "cancelled"]


class StockCount(CenterRecord, table=True):
    __tablename__ = "stock_counts"
    __table_args__ = (build_center_key(), build_choice_check("status", StockCountStatus))

    center_id: UUID = Field(foreign_key="centers.id")
    number: str
    status: StockCountStatus = define_choice_field(default="open")
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    closed_by: UUID | None = Field(default=None, foreign_key="users.id")
    closed_at: datetime | None = None
    # Stored on closing, so that a list does not count the lines of every past count.
    final_product_count: int | None = None
    final_counted_product_count: int | None = None
    final_difference_count: int | None = None


class StockCountProduct(SQLModel, table=True):
    """A product that a count covers."""

    __tablename__ = "stock_count_products"
    __table_args__ = (
        build_center_reference("stock_count_id", "stock_counts"),
        build_center_reference("product_id", "products", ondelete="CASCADE"),
        Index(None, "center_id", "product_id", unique=True, postgresql_where=text("is_open")),
    )

    center_id: UUID = Field(primary_key=True)
    stock_count_id: UUID = Field(primary_key=True)
    product_id: UUID = Field(primary_key=True, index=True)
    is_open: bool = True


class StockCountLine(CenterRecord, table=True):
    """A counted lot. A lot that nobody has counted has no line."""

    __tablename__ = "stock_count_lines"
    __table_args__ = (
        build_center_reference("stock_count_id", "stock_counts"),
        build_center_reference("product_id", "products", ondelete="CASCADE"),
        UniqueConstraint(
            "center_id",
            "stock_count_id",
            "product_id",
            "lot",
            "expiry_date",
            name="uq_stock_count_lines_lot",
            postgresql_nulls_not_distinct=True,
        ),
        CheckConstraint("counted_quantity >= 0", name="counted_quantity"),
    )

    stock_count_id: UUID
    product_id: UUID = Field(index=True)
    lot: str
    expiry_date: date | None
    # The stock of the lot at the moment when it was counted.
    recorded_quantity: QuantityColumn
    counted_quantity: QuantityColumn
    counted_by: UUID = Field(foreign_key="users.id")
    counted_at: datetime
