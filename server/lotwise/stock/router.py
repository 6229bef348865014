from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.core.schemas import CalendarDate
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.stock import MovementType
from lotwise.stock import corrections, entries, exits, history, lots
from lotwise.stock.schemas import (
    BatchFilter,
    BatchResponse,
    DiscardRequest,
    EntryRequest,
    ExitPreviewResponse,
    ExitRequest,
    LotCorrectionRequest,
    LotResponse,
    MovementResponse,
    OperationResponse,
    ReversalRequest,
)

router = APIRouter(tags=["stock"])

BatchFilterQuery = Annotated[BatchFilter | None, Query(alias="filter")]
ProductIdsQuery = Annotated[list[UUID] | None, Query(alias="product_id", max_length=100)]


@router.get("/batches")
def list_batches(
    context: StaffContext,
    page: Pagination,
    product_id: UUID | None = None,
    batch_filter: BatchFilterQuery = None,
) -> Page[BatchResponse]:
    return lots.list_batches(context, [product_id] if product_id else [], batch_filter, page)


@router.get("/lots")
def list_lots(
    context: StaffContext,
    page: Pagination,
    product_ids: ProductIdsQuery = None,
    batch_filter: BatchFilterQuery = None,
) -> Page[LotResponse]:
    """Repeat `product_id` for the lots of several products."""
    return lots.list_lots(context, product_ids or [], batch_filter, page)


@router.get("/movements")
def list_movements(
    context: StaffContext,
    page: Pagination,
    product_id: UUID | None = None,
    user_id: UUID | None = None,
    movement_type: Annotated[MovementType | None, Query(alias="type")] = None,
    start_date: CalendarDate | None = None,
    end_date: CalendarDate | None = None,
) -> Page[MovementResponse]:
    filters = history.MovementFilter(product_id, user_id, movement_type, start_date, end_date)
    return history.list_movements(context, filters, page)


@router.post("/movements/entry", status_code=201)
def record_entry(
    body: EntryRequest, context: StaffContext, idempotency: Idempotency
) -> OperationResponse:
    return idempotency.run_once(OperationResponse, lambda: entries.record_entry(context, body))


@router.post("/movements/exit/preview")
def preview_exit(body: ExitRequest, context: StaffContext) -> ExitPreviewResponse:
    return exits.preview_exit(context, body)


@router.post("/movements/exit", status_code=201)
def record_exit(
    body: ExitRequest, context: StaffContext, idempotency: Idempotency
) -> OperationResponse:
    return idempotency.run_once(OperationResponse, lambda: exits.record_exit(context, body))


@router.post("/movements/reversal", status_code=201)
def reverse_operation(
    body: ReversalRequest, context: StaffContext, idempotency: Idempotency
) -> OperationResponse:
    return idempotency.run_once(
        OperationResponse, lambda: corrections.reverse_operation(context, body)
    )


@router.post("/movements/discard", status_code=201)
def discard_stock(
    body: DiscardRequest, context: StaffContext, idempotency: Idempotency
) -> OperationResponse:
    return idempotency.run_once(OperationResponse, lambda: corrections.discard_stock(context, body))


@router.post("/movements/lot-correction", status_code=201)
def correct_lot(
    body: LotCorrectionRequest, context: ManagerContext, idempotency: Idempotency
) -> OperationResponse:
    return idempotency.run_once(OperationResponse, lambda: corrections.correct_lot(context, body))
