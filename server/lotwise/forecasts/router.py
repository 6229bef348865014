from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.forecasts import at_risk, product_forecast
from lotwise.forecasts.schemas import AtRiskLotResponse, ProductForecastResponse

router = APIRouter(prefix="/forecasts", tags=["forecasts"])


@router.get("/products/{product_id}")
def get_product_forecast(product_id: UUID, context: StaffContext) -> ProductForecastResponse:
    return product_forecast.get_product_forecast(context, product_id)


@router.get("/at-risk")
def list_at_risk_lots(context: StaffContext, page: Pagination) -> Page[AtRiskLotResponse]:
    return at_risk.list_at_risk_lots(context, page)
