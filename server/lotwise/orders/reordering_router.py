from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.dependencies import AppSettings
from lotwise.core.pagination import Page, Pagination
from lotwise.idempotency.dependencies import Idempotency
from lotwise.orders import queries, reordering, suggestions
from lotwise.orders.schemas import (
    AddProductRequest,
    DraftsBySupplierResponse,
    OrderDetailResponse,
    SuggestionResponse,
)

router = APIRouter()


@router.get("/suggestions")
def list_suggestions(context: StaffContext, page: Pagination) -> Page[SuggestionResponse]:
    return suggestions.list_suggestions(context, page)


@router.get("/suggestions/{product_id}")
def get_product_suggestion(product_id: UUID, context: StaffContext) -> SuggestionResponse:
    return suggestions.get_product_suggestion(context, product_id)


@router.post("/draft-by-supplier")
def draft_orders_by_supplier(
    context: ManagerContext, idempotency: Idempotency
) -> DraftsBySupplierResponse:
    return idempotency.run_once(
        DraftsBySupplierResponse, lambda: reordering.draft_orders_by_supplier(context)
    )


@router.post("/add-product")
def add_product_to_order(
    body: AddProductRequest,
    context: ManagerContext,
    settings: AppSettings,
    idempotency: Idempotency,
) -> OrderDetailResponse:
    return idempotency.run_once(
        OrderDetailResponse,
        lambda: queries.get_order(context, settings, reordering.add_product(context, body).id),
    )
