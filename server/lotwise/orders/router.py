from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from lotwise.auth.dependencies import AdminContext, ManagerContext, StaffContext
from lotwise.core.dependencies import AppSettings
from lotwise.core.pagination import Page, Pagination
from lotwise.idempotency.dependencies import Idempotency
from lotwise.orders import closing, drafts, queries, reordering, sending, suggestions
from lotwise.orders.document_loader import load_order_document
from lotwise.orders.pdf import render_order_pdf
from lotwise.orders.schemas import (
    AddProductRequest,
    DraftsBySupplierResponse,
    OrderCreateRequest,
    OrderDetailResponse,
    OrderFilters,
    OrderResponse,
    OrderSendRequest,
    OrderUpdateRequest,
    SuggestionResponse,
)

router = APIRouter(prefix="/orders", tags=["orders"])


class PdfResponse(Response):
    media_type = "application/pdf"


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


@router.get("/{order_id}")
def get_order(order_id: UUID, context: StaffContext, settings: AppSettings) -> OrderDetailResponse:
    return queries.get_order(context, settings, order_id)


@router.get("/{order_id}/pdf", response_class=PdfResponse)
def download_order_pdf(order_id: UUID, context: StaffContext) -> PdfResponse:
    document = load_order_document(context.session, order_id=order_id, user_id=context.user.id)
    return PdfResponse(
        render_order_pdf(document),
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


@router.post("/{order_id}/send")
def send_order(
    order_id: UUID,
    context: ManagerContext,
    settings: AppSettings,
    body: OrderSendRequest | None = None,
) -> OrderDetailResponse:
    sending.send_order(context, settings, order_id, body or OrderSendRequest())
    return queries.get_order(context, settings, order_id)


@router.post("/{order_id}/resend")
def resend_order_email(
    order_id: UUID, context: ManagerContext, settings: AppSettings, idempotency: Idempotency
) -> OrderDetailResponse:
    def resend_email() -> OrderDetailResponse:
        sending.resend_order_email(context, settings, order_id)
        return queries.get_order(context, settings, order_id)

    return idempotency.run_once(OrderDetailResponse, resend_email)


@router.post("/{order_id}/cancel")
def cancel_order(
    order_id: UUID, context: ManagerContext, settings: AppSettings
) -> OrderDetailResponse:
    closing.cancel_order(context, order_id)
    return queries.get_order(context, settings, order_id)


@router.post("/{order_id}/close")
def close_order(
    order_id: UUID, context: ManagerContext, settings: AppSettings
) -> OrderDetailResponse:
    closing.close_order(context, order_id)
    return queries.get_order(context, settings, order_id)
