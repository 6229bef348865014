from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.core.schemas import LongText
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.stock_count import StockCountStatus
from lotwise.stock_counts import lines, queries, service
from lotwise.stock_counts.schemas import (
    CountLinesRequest,
    CountProductFilter,
    CountProductResponse,
    StockCountCreateRequest,
    StockCountResponse,
)

router = APIRouter(prefix="/stock-counts", tags=["stock counts"])


@router.get("")
def list_stock_counts(
    context: StaffContext, page: Pagination, status: StockCountStatus | None = None
) -> Page[StockCountResponse]:
    return queries.list_counts(context, status, page)


@router.post("", status_code=201)
def start_stock_count(
    body: StockCountCreateRequest, context: StaffContext, idempotency: Idempotency
) -> StockCountResponse:
    return idempotency.run_once(StockCountResponse, lambda: service.start_count(context, body))


@router.get("/{count_id}")
def get_stock_count(count_id: UUID, context: StaffContext) -> StockCountResponse:
    return queries.get_count(context, count_id)


@router.get("/{count_id}/products")
def list_stock_count_products(
    count_id: UUID,
    context: StaffContext,
    page: Pagination,
    product_id: UUID | None = None,
    search: LongText = "",
    product_filter: Annotated[CountProductFilter | None, Query(alias="filter")] = None,
) -> Page[CountProductResponse]:
    return queries.list_count_products(
        context, count_id, page, product_id=product_id, search=search, product_filter=product_filter
    )


@router.post("/{count_id}/lines")
def record_stock_count_lines(
    count_id: UUID, body: CountLinesRequest, context: StaffContext, idempotency: Idempotency
) -> StockCountResponse:
    return idempotency.run_once(
        StockCountResponse, lambda: lines.record_lines(context, count_id, body)
    )


@router.post("/{count_id}/post")
def post_stock_count(
    count_id: UUID, context: ManagerContext, idempotency: Idempotency
) -> StockCountResponse:
    return idempotency.run_once(StockCountResponse, lambda: service.post_count(context, count_id))


@router.post("/{count_id}/cancel")
def cancel_stock_count(
    count_id: UUID, context: StaffContext, idempotency: Idempotency
) -> StockCountResponse:
    return idempotency.run_once(StockCountResponse, lambda: service.cancel_count(context, count_id))
