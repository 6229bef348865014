from collections.abc import Callable
from functools import partial
from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import ManagerContext
from lotwise.core.dependencies import AppSettings
from lotwise.idempotency.dependencies import Idempotency
from lotwise.orders import closing, queries, sending
from lotwise.orders.schemas import OrderDetailResponse, OrderSendRequest

router = APIRouter()


def change_order_once(
    idempotency: Idempotency, settings: AppSettings, order_id: UUID, change: Callable[[], None]
) -> OrderDetailResponse:
    def change_and_read() -> OrderDetailResponse:
        change()
        return queries.get_order(idempotency.context, settings, order_id)

    return idempotency.run_once(OrderDetailResponse, change_and_read)


@router.post("/{order_id}/send")
def send_order(
    order_id: UUID,
    context: ManagerContext,
    settings: AppSettings,
    idempotency: Idempotency,
    body: OrderSendRequest | None = None,
) -> OrderDetailResponse:
    change = partial(sending.send_order, context, settings, order_id, body or OrderSendRequest())
    return change_order_once(idempotency, settings, order_id, change)


@router.post("/{order_id}/resend")
def resend_order_email(
    order_id: UUID, context: ManagerContext, settings: AppSettings, idempotency: Idempotency
) -> OrderDetailResponse:
    change = partial(sending.resend_order_email, context, settings, order_id)
    return change_order_once(idempotency, settings, order_id, change)


@router.post("/{order_id}/cancel")
def cancel_order(
    order_id: UUID, context: ManagerContext, settings: AppSettings, idempotency: Idempotency
) -> OrderDetailResponse:
    change = partial(closing.cancel_order, context, order_id)
    return change_order_once(idempotency, settings, order_id, change)


@router.post("/{order_id}/close")
def close_order(
    order_id: UUID, context: ManagerContext, settings: AppSettings, idempotency: Idempotency
) -> OrderDetailResponse:
    change = partial(closing.close_order, context, order_id)
    return change_order_once(idempotency, settings, order_id, change)
