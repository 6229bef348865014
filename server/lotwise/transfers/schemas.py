from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from lotwise.core.quantities import PositiveQuantity, Quantity
from lotwise.core.schemas import (
    MAX_LINE_COUNT,
    CalendarDate,
    RequestModel,
    ResponseModel,
    ShortText,
)
from lotwise.models.transfer import TransferStatus
from lotwise.products.matching import MatchKind

TransferDirection = Literal["incoming", "outgoing"]


class TransferLineRequest(RequestModel):
    """Takes in-date stock by FEFO. `lot` and `expiry_date`, where present, limit the batches."""

    product_id: UUID
    quantity: PositiveQuantity
    lot: ShortText | None = None
    expiry_date: CalendarDate | None = None


class TransferRequest(RequestModel):
    destination_center_id: UUID
    lines: list[TransferLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class ReceivedLineRequest(RequestModel):
    line_id: UUID
    product_id: UUID | None = Field(default=None, description="A product of the receiving center.")
    create_product: bool = Field(default=False, description="Copies the sender's product.")
    quantity: PositiveQuantity | None = Field(
        default=None, description="Required if the product has another unit than the line."
    )

    @model_validator(mode="after")
    def require_one_product(self) -> Self:
        if self.create_product == (self.product_id is not None):
            raise ValueError("must have exactly one of product_id and create_product")
        return self


class TransferConfirmationRequest(RequestModel):
    lines: list[ReceivedLineRequest] = Field(
        default=[], max_length=MAX_LINE_COUNT, description="An omitted line needs an exact match."
    )


class TransferDestinationResponse(ResponseModel):
    id: UUID
    name: str


class ProductMatchResponse(ResponseModel):
    kind: MatchKind
    product_id: UUID
    product_name: str
    sku: str
    unit: str


class TransferLineResponse(ResponseModel):
    id: UUID
    product_id: UUID = Field(description="The sender's product.")
    product_name: str
    sku: str
    unit: str
    lot: str
    expiry_date: date | None
    quantity: Quantity
    is_recalled: bool = Field(description="In this center, or by the sender while in transit.")
    match: ProductMatchResponse | None = Field(description="Only for the receiver, in transit.")


class TransferSummaryResponse(ResponseModel):
    id: UUID
    number: str
    status: TransferStatus
    direction: TransferDirection
    source_center_id: UUID
    source_center_name: str
    destination_center_id: UUID
    destination_center_name: str
    product_names: list[str]
    created_at: datetime
    created_by_name: str
    closed_at: datetime | None
    closed_by_name: str | None


class TransferResponse(TransferSummaryResponse):
    lines: list[TransferLineResponse]
