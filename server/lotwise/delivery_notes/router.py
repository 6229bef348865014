from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwise.auth.dependencies import AdminContext, ManagerContext, StaffContext
from lotwise.core.pagination import Page, Pagination
from lotwise.core.schemas import ShortText
from lotwise.delivery_notes import attachment_router, confirmation, line_router, queries, service
from lotwise.delivery_notes.schemas import (
    DeliveryNoteCreateRequest,
    DeliveryNoteResponse,
    DeliveryNoteSummaryResponse,
    DeliveryNoteUpdateRequest,
    NoteConfirmationRequest,
)
from lotwise.idempotency.dependencies import Idempotency
from lotwise.models.delivery_note import DeliveryNoteStatus

router = APIRouter(prefix="/delivery-notes", tags=["delivery notes"])
router.include_router(line_router.router)
router.include_router(attachment_router.router)


@router.get("")
def list_delivery_notes(
    context: StaffContext,
    page: Pagination,
    status: DeliveryNoteStatus | None = None,
    order_id: UUID | None = None,
    search: Annotated[ShortText, Query(description="Note number or supplier name.")] = "",
) -> Page[DeliveryNoteSummaryResponse]:
    return queries.list_delivery_notes(
        context, page=page, status=status, order_id=order_id, search=search
    )


@router.post("", status_code=201)
def create_delivery_note(
    body: DeliveryNoteCreateRequest, context: StaffContext, idempotency: Idempotency
) -> DeliveryNoteResponse:
    return idempotency.run_once(
        DeliveryNoteResponse, lambda: service.create_delivery_note(context, body)
    )


@router.get("/{note_id}")
def get_delivery_note(note_id: UUID, context: StaffContext) -> DeliveryNoteResponse:
    return queries.get_delivery_note(context, note_id)


@router.patch("/{note_id}")
def update_delivery_note(
    note_id: UUID, body: DeliveryNoteUpdateRequest, context: StaffContext
) -> DeliveryNoteResponse:
    return service.update_delivery_note(context, note_id, body)


@router.delete("/{note_id}", status_code=204)
def delete_delivery_note(note_id: UUID, context: AdminContext) -> None:
    service.delete_delivery_note(context, note_id)


@router.post("/{note_id}/confirm")
def confirm_delivery_note(
    note_id: UUID,
    context: ManagerContext,
    idempotency: Idempotency,
    body: NoteConfirmationRequest | None = None,
) -> DeliveryNoteResponse:
    """Add the note's lines to stock and to its order's received quantities."""
    return idempotency.run_once(
        DeliveryNoteResponse,
        lambda: confirmation.confirm_delivery_note(
            context, note_id, body or NoteConfirmationRequest()
        ),
    )


@router.post("/{note_id}/reject")
def reject_delivery_note(
    note_id: UUID, context: ManagerContext, idempotency: Idempotency
) -> DeliveryNoteResponse:
    return idempotency.run_once(
        DeliveryNoteResponse, lambda: service.reject_delivery_note(context, note_id)
    )
