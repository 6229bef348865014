from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, col

from lotwise.models.base import (
    CenterRecord,
    QuantityColumn,
    build_center_key,
    build_center_reference,
    build_choice_check,
    define_choice_field,
)

TransferStatus = Literal["in_transit", "received", "cancelled"]


class Transfer(CenterRecord, table=True):
    """`center_id` is the sender. The policy also accepts `destination_center_id`."""

    __tablename__ = "transfers"
    __table_args__ = (
        build_center_key(),
        build_choice_check("status", TransferStatus),
        CheckConstraint("center_id <> destination_center_id", name="centers"),
    )

    center_id: UUID = Field(foreign_key="centers.id")
    destination_center_id: UUID = Field(foreign_key="centers.id", index=True)
    number: str
    status: TransferStatus = define_choice_field(default="in_transit")
    created_by: UUID = Field(foreign_key="users.id")
    created_at: datetime
    closed_by: UUID | None = Field(default=None, foreign_key="users.id")
    closed_at: datetime | None = None
    # The receiver's product id by line id. It is not on the lines, because a recall writes those
    # between its product locks and would deadlock with a confirmation that wrote them too.
    received_product_ids: dict[str, str] | None = Field(default=None, sa_type=JSONB)


class TransferLine(CenterRecord, table=True):
    """Copies what the receiver needs, who reads no other row of the sender."""

    __tablename__ = "transfer_lines"
    __table_args__ = (
        build_center_reference("transfer_id", "transfers"),
        build_center_reference("product_id", "products"),
        Index(None, "center_id", "product_id"),
        CheckConstraint("quantity > 0", name="quantity"),
    )

    transfer_id: UUID = Field(index=True)
    destination_center_id: UUID
    product_id: UUID
    product_name: str
    sku: str
    # Each code with its `unit_count`, as pairs of strings.
    barcodes: list[list[str]] = Field(sa_type=JSONB)
    unit: str
    lot: str
    lot_key: str
    expiry_date: date | None
    quantity: QuantityColumn
    # Set when the sender recalls the lot in transit, so that the recall follows the goods.
    recall_group_id: UUID | None = None


IS_TRANSFER_OF_LINE = (col(Transfer.center_id) == TransferLine.center_id) & (
    col(Transfer.id) == TransferLine.transfer_id
)
IS_IN_TRANSIT = col(Transfer.status) == "in_transit"
