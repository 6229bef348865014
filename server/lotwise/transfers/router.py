from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.transfer import TransferStatus
from lotwise.transfers import queries, receiving, sending
from lotwise.transfers.schemas import (
    TransferConfirmationRequest,
    TransferDestinationResponse,
    TransferDirection,
    TransferRequest,
    TransferResponse,
    TransferSummaryResponse,
)

router = APIRouter(prefix="/transfers", tags=["transfers"])


@router.get("")
def list_transfers(
    context: StaffContext,
    page: Pagination,
    status: TransferStatus | None = None,
    direction: TransferDirection | None = None,
) -> Page[TransferSummaryResponse]:
    return queries.list_transfers(context, status, direction, page)


@router.get("/destinations")
def list_transfer_destinations(
    context: StaffContext, page: Pagination
) -> Page[TransferDestinationResponse]:
    return queries.list_destinations(context, page)


@router.post("", status_code=201)
def send_transfer(
    body: TransferRequest, context: ManagerContext, idempotency: Idempotency
) -> TransferResponse:
    return idempotency.run_once(TransferResponse, lambda: sending.send_transfer(context, body))


@router.get("/{transfer_id}")
def get_transfer(transfer_id: UUID, context: StaffContext) -> TransferResponse:
    return queries.get_transfer(context, transfer_id)


@router.post("/{transfer_id}/confirm")
def confirm_transfer(
    transfer_id: UUID,
    context: ManagerContext,
    idempotency: Idempotency,
    body: TransferConfirmationRequest | None = None,
) -> TransferResponse:
    request = body or TransferConfirmationRequest()
    return idempotency.run_once(
        TransferResponse, lambda: receiving.confirm_transfer(context, transfer_id, request)
    )


@router.post("/{transfer_id}/cancel")
def cancel_transfer(
    transfer_id: UUID, context: ManagerContext, idempotency: Idempotency
) -> TransferResponse:
    return idempotency.run_once(
        TransferResponse, lambda: sending.cancel_transfer(context, transfer_id)
    )
