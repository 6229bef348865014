from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import ManagerContext
from lotwise.core.dependencies import AppSettings
from lotwise.idempotency.dependencies import Idempotency
from lotwise.orders import closing, queries, sending
from lotwise.orders.schemas import (
    OrderDetailResponse,
    OrderSendRequest,
)

router = APIRouter()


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
