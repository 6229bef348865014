from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwise.core.quantities import NonNegativeQuantity, Quantity
from lotwise.core.schemas import (
    MAX_LINE_COUNT,
    CalendarDate,
    LongText,
    Lot,
    NullAsEmpty,
    RequestModel,
    ResponseModel,
    ShortText,
)
from lotwise.models.delivery_note import DeliveryNoteStatus, LineCheck

NoteNumber = Annotated[ShortText, Field(min_length=1)]
Comment = Annotated[LongText, NullAsEmpty]


class NoteLineRequest(RequestModel):
    product_id: UUID
    expected_quantity: NonNegativeQuantity | None = None
    received_quantity: NonNegativeQuantity | None = Field(
        default=None, description="Defaults to `expected_quantity`, or to 0."
    )
    lot: Lot = ""
    expiry_date: CalendarDate | None = None
    check: LineCheck = "unchecked"
    comment: Comment = ""


class NoteLineUpdateRequest(RequestModel):
    """Only the given fields change. A change without `check` unchecks the line."""

    expected_quantity: NonNegativeQuantity | None = None
    received_quantity: NonNegativeQuantity = Field(default_factory=Decimal)
    lot: Lot = ""
    expiry_date: CalendarDate | None = None
    check: LineCheck = "unchecked"
    comment: Comment = ""


class NoteLineSplitRequest(RequestModel):
    """The lot and expiry of the new line, if they are known."""

    lot: Lot = ""
    expiry_date: CalendarDate | None = None


class DeliveryNoteCreateRequest(RequestModel):
    supplier_id: UUID
    order_id: UUID | None = None
    note_number: NoteNumber
    note_date: CalendarDate | None = Field(default=None, description="Defaults to today.")
    lines: list[NoteLineRequest] | None = Field(
        default=None,
        max_length=MAX_LINE_COUNT,
        description="Defaults to the outstanding quantities of the order.",
    )


class DeliveryNoteUpdateRequest(RequestModel):
    note_number: NoteNumber | None = None
    note_date: CalendarDate | None = None


class NoteConfirmationRequest(RequestModel):
    confirm_expired: bool = False
    confirm_excess: bool = False


class NoteLineResponse(ResponseModel):
    id: UUID
    product_id: UUID
    product_name: str
    unit: str
    expected_quantity: Quantity | None
    received_quantity: Quantity
    lot: str
    expiry_date: date | None
    check: LineCheck
    comment: str
    is_expired: bool = Field(description="Confirming needs `confirm_expired`.")
    is_recalled: bool = Field(description="The note cannot be confirmed with this line.")
    is_unordered: bool = Field(description="The linked order has no line for the product.")


class ExcessResponse(ResponseModel):
    """A product of which the note brings more than its order still expects."""

    product_id: UUID
    product_name: str
    unit: str
    outstanding_quantity: Quantity
    received_quantity: Quantity


class AttachmentResponse(ResponseModel):
    id: UUID
    file_name: str
    content_type: str
    byte_count: int
    created_at: datetime


class DeliveryNoteSummaryResponse(ResponseModel):
    id: UUID
    supplier_id: UUID
    supplier_name: str
    order_id: UUID | None
    order_number: str | None
    note_number: str
    note_date: date
    status: DeliveryNoteStatus
    created_at: datetime
    verified_by: UUID | None = Field(description="Who confirmed or rejected the note.")
    verified_by_name: str | None
    verified_at: datetime | None
    line_count: int
    checked_count: int
    discrepancy_count: int


class DeliveryNoteResponse(DeliveryNoteSummaryResponse):
    lines: list[NoteLineResponse]
    excesses: list[ExcessResponse] = Field(description="Confirming needs `confirm_excess`.")
    attachments: list[AttachmentResponse]
