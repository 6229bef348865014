from datetime import date
from uuid import UUID

from pydantic import Field

from lotwise.core.quantities import Quantity
from lotwise.core.schemas import ResponseModel


class StockPointResponse(ResponseModel):
    day: date
    quantity: Quantity = Field(description="At the end of the day, in the center's time zone.")


class SuggestedLevelsResponse(ResponseModel):
    min_level: Quantity
    max_level: Quantity
    min_coverage_days: int
    max_coverage_days: int


class ProductForecastResponse(ResponseModel):
    stock_history: list[StockPointResponse]
    used_quantity: Quantity = Field(description="The exits of `usage_days`, less reversals.")
    usage_days: int
    daily_usage: Quantity | None = Field(description="Null with under 14 days of history.")
    days_of_stock: int | None = Field(description="Null without usage.")
    suggested_levels: SuggestedLevelsResponse | None


class SuggestedTransferResponse(ResponseModel):
    destination_center_id: UUID
    destination_center_name: str
    quantity: Quantity


class AtRiskLotResponse(ResponseModel):
    product_id: UUID
    product_name: str
    unit: str
    lot: str
    expiry_date: date
    quantity: Quantity
    at_risk_quantity: Quantity
    suggested_transfer: SuggestedTransferResponse | None = None
