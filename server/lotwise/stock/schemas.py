from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from lotwise.core.quantities import PositiveQuantity, Quantity
from lotwise.core.schemas import (
    MAX_LINE_COUNT,
    CalendarDate,
    Lot,
    RequestModel,
    ResponseModel,
    ScannedCode,
    ShortText,
)
from lotwise.models.stock import AdjustmentReason, DiscardReason, MovementType

BatchFilter = Literal["expiring"]


class ScanRequest(RequestModel):
    product_id: UUID
    quantity: PositiveQuantity
    confirm_expired: bool = False
    scanned_code: ScannedCode | None = None
    serial_number: ShortText | None = None


class EntryRequest(ScanRequest):
    lot: Lot = ""
    expiry_date: CalendarDate | None = None


class ExpectedLot(BaseModel):
    """A row of a preview's `allocation`. Its other fields are ignored."""

    lot: Lot = ""
    expiry_date: CalendarDate | None = None
    quantity: PositiveQuantity


class ExitRequest(ScanRequest):
    skip_expired: bool = False
    lot: ShortText | None = Field(default=None, description="Take only from this lot.")
    expected_allocation: Annotated[list[ExpectedLot], Field(max_length=MAX_LINE_COUNT)] | None = (
        None
    )


class ReversalRequest(RequestModel):
    operation_id: UUID


class LotRequest(RequestModel):
    """Addresses a lot and expiry, as the screens show them."""

    product_id: UUID
    lot: Lot = ""
    expiry_date: CalendarDate | None = None


class DiscardRequest(LotRequest):
    quantity: PositiveQuantity
    reason: DiscardReason


class LotCorrectionRequest(LotRequest):
    new_lot: Lot
    new_expiry_date: CalendarDate | None
    quantity: PositiveQuantity | None = Field(default=None, description="Default: the whole lot.")


class AllocatedLot(ResponseModel):
    lot: str
    expiry_date: date | None
    quantity: Quantity
    remaining_quantity: Quantity
    is_expired: bool
    is_expiring: bool


class ExitPreviewResponse(ResponseModel):
    allocation: list[AllocatedLot]
    total_quantity: Quantity
    in_date_quantity: Quantity
    remaining_quantity: Quantity
    min_level: Quantity
    is_below_min: bool = Field(description="After the exit.")
    uses_expired: bool


class MovementResponse(ResponseModel):
    id: UUID
    operation_id: UUID
    product_id: UUID
    product_name: str
    unit: str
    batch_id: UUID
    lot: str
    expiry_date: date | None
    type: MovementType
    reason: AdjustmentReason | None
    quantity: Quantity
    scanned_code: str | None
    serial_number: str | None
    delivery_note_id: UUID | None
    stock_count_id: UUID | None
    transfer_id: UUID | None
    recall_id: UUID | None
    document_number: str | None
    reversed_movement_id: UUID | None
    is_reversed: bool
    can_undo: bool = False
    user_id: UUID
    user_name: str
    created_at: datetime


class OperationResponse(ResponseModel):
    operation_id: UUID
    movements: list[MovementResponse]
    total_quantity: Quantity


class BatchResponse(ResponseModel):
    id: UUID
    product_id: UUID
    lot: str
    expiry_date: date | None
    quantity: Quantity
    received_at: datetime


class LotResponse(ResponseModel):
    """The batches of one product with the same lot and expiry, added up."""

    product_id: UUID
    product_name: str
    unit: str
    lot: str
    expiry_date: date | None
    quantity: Quantity
    received_at: datetime
    is_expired: bool
    is_expiring: bool = Field(description="Within the user's warning window, or expired.")
