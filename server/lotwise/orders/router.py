from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from lotwise.auth.dependencies import AdminContext, ManagerContext, StaffContext
from lotwise.core.dependencies import AppSettings
from lotwise.core.pagination import Page, Pagination
from lotwise.idempotency.dependencies import Idempotency
from lotwise.orders import (
    closing,
    drafts,
    queries,
    reordering_router,
    status_router,
)
from lotwise.orders.document_loader import load_order_document
from lotwise.orders.pdf import render_order_pdf
from lotwise.orders.schemas import (
    OrderCreateRequest,
    OrderDetailResponse,
    OrderFilters,
    OrderResponse,
    OrderUpdateRequest,
)

router = APIRouter(prefix="/orders", tags=["orders"])
# First, so that "/suggestions" is not read as an order id.
router.include_router(reordering_router.router)
router.include_router(status_router.router)

PDF_MEDIA_TYPE = "application/pdf"


@router.get("")
def list_orders(
    context: StaffContext, filters: Annotated[OrderFilters, Depends()], page: Pagination
) -> Page[OrderResponse]:
    return queries.list_orders(context, filters, page)


@router.post("", status_code=201)
def create_order(
    body: OrderCreateRequest,
    context: ManagerContext,
    settings: AppSettings,
    idempotency: Idempotency,
) -> OrderDetailResponse:
    return idempotency.run_once(
        OrderDetailResponse,
        lambda: queries.get_order(context, settings, drafts.create_order(context, body).id),
    )


@router.get("/{order_id}")
def get_order(order_id: UUID, context: StaffContext, settings: AppSettings) -> OrderDetailResponse:
    return queries.get_order(context, settings, order_id)


@router.get(
    "/{order_id}/pdf", response_class=Response, responses={200: {"content": {PDF_MEDIA_TYPE: {}}}}
)
def download_order_pdf(order_id: UUID, context: StaffContext) -> Response:
    document = load_order_document(context.session, order_id=order_id, user_id=context.user.id)
    return Response(
        render_order_pdf(document),
        media_type=PDF_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{document.file_name}"'},
    )


@router.patch("/{order_id}")
def update_order(
    order_id: UUID, body: OrderUpdateRequest, context: ManagerContext, settings: AppSettings
) -> OrderDetailResponse:
    drafts.update_order(context, order_id, body)
    return queries.get_order(context, settings, order_id)


@router.delete("/{order_id}", status_code=204)
def delete_order(order_id: UUID, context: AdminContext) -> None:
    closing.delete_order(context, order_id)
