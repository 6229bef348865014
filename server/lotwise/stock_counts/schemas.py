from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from lotwise.core.quantities import NonNegativeQuantity, Quantity
from lotwise.core.schemas import MAX_LINE_COUNT, CalendarDate, Lot, RequestModel, ResponseModel
from lotwise.models.stock_count import StockCountStatus

CountProductFilter = Literal["uncounted", "counted", "differences"]


class StockCountCreateRequest(RequestModel):
    product_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_LINE_COUNT)] | None = (
        Field(default=None, description="Default: every product of the center.")
    )


class CountLineRequest(RequestModel):
    product_id: UUID
    lot: Lot = ""
    expiry_date: CalendarDate | None = None
    counted_quantity: NonNegativeQuantity | None = Field(
        description="Null makes the lot uncounted again."
    )


class CountLinesRequest(RequestModel):
    lines: list[CountLineRequest] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class StockCountResponse(ResponseModel):
    id: UUID
    number: str
    status: StockCountStatus
    product_count: int
    counted_product_count: int = Field(description="Products with at least one counted lot.")
    difference_count: int = Field(description="Products with a lot that differs from the record.")
    created_by: UUID
    created_by_name: str
    created_at: datetime
    closed_at: datetime | None


class CountLotResponse(ResponseModel):
    lot: str
    expiry_date: date | None
    recorded_quantity: Quantity = Field(description="When it was counted; now if it is uncounted.")
    current_quantity: Quantity
    counted_quantity: Quantity | None = None
    difference: Quantity | None = None
    counted_by_name: str | None = None
    needs_recount: bool = Field(
        default=False, description="The difference would take the lot below zero."
    )


class CountProductResponse(ResponseModel):
    product_id: UUID
    name: str
    sku: str
    unit: str
    sort_name: str = Field(exclude=True)
    lots: list[CountLotResponse]
