"""Each route answers with the whole note, whose counts and excesses depend on every line."""

from uuid import UUID

from fastapi import APIRouter

from lotwise.auth.dependencies import StaffContext
from lotwise.delivery_notes import lines
from lotwise.delivery_notes.schemas import (
    DeliveryNoteResponse,
    NoteLineRequest,
    NoteLineSplitRequest,
    NoteLineUpdateRequest,
)
from lotwise.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/{note_id}/lines")


@router.post("", status_code=201)
def add_delivery_note_line(
    note_id: UUID, body: NoteLineRequest, context: StaffContext, idempotency: Idempotency
) -> DeliveryNoteResponse:
    return idempotency.run_once(
        DeliveryNoteResponse, lambda: lines.add_lines(context, note_id, [body])
    )


@router.patch("/{line_id}")
def update_delivery_note_line(
    note_id: UUID, line_id: UUID, body: NoteLineUpdateRequest, context: StaffContext
) -> DeliveryNoteResponse:
    return lines.update_line(context, note_id, line_id, body)


@router.post("/{line_id}/split", status_code=201)
def split_delivery_note_line(
    note_id: UUID,
    line_id: UUID,
    body: NoteLineSplitRequest,
    context: StaffContext,
    idempotency: Idempotency,
) -> DeliveryNoteResponse:
    """Add a line for another lot, which takes what this line expects and did not receive."""
    return idempotency.run_once(
        DeliveryNoteResponse, lambda: lines.split_line(context, note_id, line_id, body)
    )


@router.delete("/{line_id}")
def delete_delivery_note_line(
    note_id: UUID, line_id: UUID, context: StaffContext
) -> DeliveryNoteResponse:
    return lines.delete_line(context, note_id, line_id)
