"""Confirms a note: its lines enter stock and its order, in the request's one transaction."""

from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.delivery_notes.editing import lock_pending_note
from lotwise.delivery_notes.quantities import sum_received_quantities
from lotwise.delivery_notes.queries import get_delivery_note
from lotwise.delivery_notes.schemas import DeliveryNoteResponse, NoteConfirmationRequest
from lotwise.orders.receipts import record_received_quantities
from lotwise.orders.records import lock_order
from lotwise.stock.entries import require_expiry_confirmation
from lotwise.stock.posting import NewBatch, StockChange, post_operation


def confirm_delivery_note(
    context: CenterContext, note_id: UUID, request: NoteConfirmationRequest
) -> DeliveryNoteResponse:
    record = lock_pending_note(context, note_id)
    order = lock_order(context.session, record.order_id) if record.order_id else None
    # Read after both locks, so that the excess includes the order's other confirmed notes.
    note = get_delivery_note(context, note_id)
    validate_confirmation(context, note, request)

    post_operation(context, build_entries(note))
    if order:
        record_received_quantities(context.session, order, sum_received_quantities(note.lines))
    record.status = "verified"
    record.verified_by = context.user.id
    record.verified_at = context.now
    return get_delivery_note(context, note_id)


def validate_confirmation(
    context: CenterContext, note: DeliveryNoteResponse, request: NoteConfirmationRequest
) -> None:
    if not note.lines:
        raise InvalidInputError("empty_delivery_note", "Add a line before confirming")
    if note.checked_count < note.line_count:
        raise InvalidInputError(
            "unchecked_lines",
            "Check every line before confirming",
            unchecked_count=note.line_count - note.checked_count,
        )
    require_expiry_confirmation(
        context,
        [line.expiry_date for line in note.lines if line.received_quantity > 0],
        is_confirmed=request.confirm_expired,
    )
    if note.excesses and not request.confirm_excess:
        raise InvalidInputError(
            "excess_unconfirmed",
            "This note brings more than was ordered. Confirm to add it anyway.",
            excesses=[excess.model_dump(mode="json") for excess in note.excesses],
        )


def build_entries(note: DeliveryNoteResponse) -> list[StockChange]:
    return [
        StockChange(
            product_id=line.product_id,
            batch=NewBatch(line.lot, line.expiry_date),
            quantity=line.received_quantity,
            type="entry",
            delivery_note_id=note.id,
        )
        for line in note.lines
        if line.received_quantity > 0
    ]
