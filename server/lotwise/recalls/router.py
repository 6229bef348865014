from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.core.xlsx import XLSX_ROUTE_OPTIONS, XlsxResponse
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.user import Language
from lotwise.recalls import lifting, opening, queries, trace, trace_export
from lotwise.recalls.schemas import (
    LotTraceResponse,
    RecallCoverageResponse,
    RecallRequest,
    RecallResponse,
    RecallSummaryResponse,
    RequiredLot,
    TracedMovementResponse,
)

router = APIRouter(tags=["recalls"])

LotQuery = Annotated[RequiredLot, Query()]


@router.get("/lot-trace")
def trace_lot(lot: LotQuery, context: StaffContext) -> LotTraceResponse:
    return trace.trace_lot(context, lot)


@router.get("/lot-trace/movements")
def list_traced_movements(
    lot: LotQuery, context: StaffContext, page: Pagination
) -> Page[TracedMovementResponse]:
    return trace.list_traced_movements(context, lot, page)


@router.get("/lot-trace/export", **XLSX_ROUTE_OPTIONS)
def export_lot_trace(
    lot: LotQuery, context: StaffContext, language: Language | None = None
) -> XlsxResponse:
    content = trace_export.export_trace(context, lot, language or context.user.language)
    return XlsxResponse(content, file_name="lot-trace.xlsx")


@router.get("/recalls")
def list_recalls(context: StaffContext, page: Pagination) -> Page[RecallSummaryResponse]:
    return queries.list_recalls(context, page)


@router.post("/recalls/preview")
def preview_recall(body: RecallRequest, context: ManagerContext) -> RecallCoverageResponse:
    return opening.preview_recall(context, body)


@router.post("/recalls", status_code=201)
def create_recall(
    body: RecallRequest, context: ManagerContext, idempotency: Idempotency
) -> RecallResponse:
    return idempotency.run_once(RecallResponse, lambda: opening.create_recall(context, body))


@router.get("/recalls/{recall_id}")
def get_recall(recall_id: UUID, context: StaffContext) -> RecallResponse:
    return queries.get_recall(context, recall_id)


@router.post("/recalls/{recall_id}/lift")
def lift_recall(
    recall_id: UUID, context: ManagerContext, idempotency: Idempotency
) -> RecallResponse:
    return idempotency.run_once(RecallResponse, lambda: lifting.lift_recall(context, recall_id))
