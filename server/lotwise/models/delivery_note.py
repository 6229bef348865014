from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)

DeliveryNoteStatus = Literal["pending", "verified", "rejected"]
LineCheck = Literal["unchecked", "ok", "discrepancy"]


class DeliveryNote(CenterRecord, table=True):
    __tablename__ = "delivery_notes"
    __table_args__ = (
        build_center_key(),
        build_center_reference("order_id", "purchase_orders"),
        build_choice_check("status", DeliveryNoteStatus),
        UniqueConstraint("supplier_id", "note_number_key"),
        Index(None, "center_id", "status"),
        Index(None, "center_id", "order_id"),
    )

    center_id: UUID = Field(foreign_key="centers.id")
    supplier_id: UUID = Field(foreign_key="suppliers.id")
    order_id: UUID | None = None
    note_number: str
    note_number_key: str
    note_date: date
    status: DeliveryNoteStatus = define_choice_field(default="pending")
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    verified_by: UUID | None = Field(default=None, foreign_key="users.id")
    verified_at: datetime | None = None


class DeliveryNoteLine(CenterRecord, table=True):
    __tablename__ = "delivery_note_lines"
    __table_args__ = (
        build_center_reference("note_id", "delivery_notes", ondelete="CASCADE"),
        build_center_reference("product_id", "products"),
        build_choice_check("check", LineCheck),
        Index(None, "center_id", "note_id"),
        Index(None, "center_id", "product_id"),
        CheckConstraint("received_quantity >= 0", name="received_quantity"),
    )

    note_id: UUID
    product_id: UUID
    position: int = 0
    expected_quantity: Decimal | None = Field(default=None, max_digits=15, decimal_places=3)
    received_quantity: QuantityColumn
    lot: str = ""
    expiry_date: date | None = None
    check: LineCheck = define_choice_field(default="unchecked")
    comment: str = ""


class Attachment(CenterRecord, table=True):
    __tablename__ = "attachments"
    __table_args__ = (
        build_center_reference("note_id", "delivery_notes", ondelete="CASCADE"),
        Index(None, "center_id", "note_id"),
    )

    note_id: UUID
    file_name: str
    content_type: str
    byte_count: int
    content: bytes
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
