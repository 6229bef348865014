from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from lotwise.core.quantities import Quantity
from lotwise.core.schemas import MAX_LINE_COUNT, LongText, RequestModel, ResponseModel, Storable
from lotwise.models.stock import AdjustmentReason, MovementType

RequiredLot = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), Storable
]

UncoveredReason = Literal["not_member", "not_manager", "no_match", "proposed_match", "not_recalled"]


class RecallRequest(RequestModel):
    product_id: UUID
    lot: RequiredLot
    comment: LongText = ""
    additional_product_ids: list[UUID] = Field(
        default=[], max_length=MAX_LINE_COUNT, description="Proposed matches to recall as well."
    )


class RecallTargetResponse(ResponseModel):
    """The lot of one product in one of the user's centers."""

    center_id: UUID
    center_name: str
    product_id: UUID
    product_name: str
    unit: str
    remaining_quantity: Quantity
    withdrawn_quantity: Quantity
    is_recalled: bool


class UncoveredResponse(ResponseModel):
    center_id: UUID
    center_name: str
    reason: UncoveredReason
    target: RecallTargetResponse | None = Field(description="Null if no product is known.")


class RecallCoverageResponse(ResponseModel):
    covered: list[RecallTargetResponse]
    uncovered: list[UncoveredResponse]


class RecallSummaryResponse(ResponseModel):
    id: UUID
    product_id: UUID
    product_name: str
    lot: str
    comment: str
    created_at: datetime
    created_by_name: str
    lifted_at: datetime | None
    lifted_by_name: str | None


class RecallResponse(RecallSummaryResponse, RecallCoverageResponse):
    pass


class TracedProductResponse(ResponseModel):
    """What became of the lot of one product in one center."""

    center_id: UUID
    center_name: str
    product_id: UUID
    product_name: str
    unit: str
    lot: str
    expiry_date: date | None = Field(description="The earliest, if its batches differ.")
    received_quantity: Quantity
    used_quantity: Quantity
    in_transit_quantity: Quantity = Field(description="Sent from this center.")
    remaining_quantity: Quantity
    recall_id: UUID | None = Field(description="The active recall.")
    can_recall: bool


class LotTraceResponse(ResponseModel):
    products: list[TracedProductResponse]


class TracedMovementResponse(ResponseModel):
    id: UUID
    center_id: UUID
    center_name: str
    product_id: UUID
    product_name: str
    unit: str
    lot: str
    expiry_date: date | None
    type: MovementType
    reason: AdjustmentReason | None
    quantity: Quantity
    serial_number: str | None
    document_number: str | None
    is_reversed: bool
    user_name: str
    created_at: datetime
