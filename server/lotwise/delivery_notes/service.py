"""Creates, corrects, rejects and deletes delivery notes."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError, InvalidInputError
from lotwise.core.statements import get_violated_constraint
from lotwise.core.text import normalize_identifier
from lotwise.delivery_notes.editing import build_read_only_error, lock_note, lock_pending_note
from lotwise.delivery_notes.lines import add_lines
from lotwise.delivery_notes.queries import get_delivery_note
from lotwise.delivery_notes.schemas import (
    DeliveryNoteCreateRequest,
    DeliveryNoteResponse,
    DeliveryNoteUpdateRequest,
    NoteLineRequest,
)
from lotwise.models.delivery_note import DeliveryNote
from lotwise.models.order import IS_OPEN_ORDER, PurchaseOrder
from lotwise.models.supplier import require_supplier
from lotwise.orders.receipts import get_outstanding_quantities
from lotwise.orders.records import lock_order

NOTE_NUMBER_CONSTRAINT = "uq_delivery_notes_supplier_id_note_number_key"


def create_delivery_note(
    context: CenterContext, request: DeliveryNoteCreateRequest
) -> DeliveryNoteResponse:
    require_supplier(context.session, request.supplier_id)
    lines = request.lines
    if request.order_id:
        order = lock_order(context.session, request.order_id)
        validate_order(context, order, request.supplier_id)
        if lines is None:
            lines = build_outstanding_lines(context, order)

    note = DeliveryNote(
        center_id=context.center.id,
        supplier_id=request.supplier_id,
        order_id=request.order_id,
        note_number=request.note_number,
        note_number_key=normalize_identifier(request.note_number),
        note_date=request.note_date or context.today,
        created_by=context.user.id,
        created_at=context.now,
    )
    save_note(context, note)
    return add_lines(context, note.id, lines or [])


def update_delivery_note(
    context: CenterContext, note_id: UUID, request: DeliveryNoteUpdateRequest
) -> DeliveryNoteResponse:
    note = lock_pending_note(context, note_id)
    note.note_date = request.note_date or note.note_date
    note.note_number = request.note_number or note.note_number
    note.note_number_key = normalize_identifier(note.note_number)
    save_note(context, note)
    return get_delivery_note(context, note_id)


def reject_delivery_note(context: CenterContext, note_id: UUID) -> DeliveryNoteResponse:
    note = lock_pending_note(context, note_id)
    note.status = "rejected"
    note.verified_by = context.user.id
    note.verified_at = context.now
    return get_delivery_note(context, note_id)


def delete_delivery_note(context: CenterContext, note_id: UUID) -> None:
    note = lock_note(context, note_id)
    if note.status == "verified":
        raise build_read_only_error(note)
    context.session.delete(note)


def validate_order(context: CenterContext, order: PurchaseOrder, supplier_id: UUID) -> None:
    if order.supplier_id != supplier_id:
        raise InvalidInputError(
            "order_supplier_mismatch",
            f"Order {order.number} belongs to another supplier",
            field="order_id",
            number=order.number,
        )
    if not context.session.exec(select(IS_OPEN_ORDER).where(PurchaseOrder.id == order.id)).one():
        raise ConflictError(
            "linked_order_not_open",
            f"Order {order.number} is not waiting for a delivery",
            field="order_id",
            number=order.number,
        )


def build_outstanding_lines(context: CenterContext, order: PurchaseOrder) -> list[NoteLineRequest]:
    return [
        NoteLineRequest(product_id=product_id, expected_quantity=quantity)
        for product_id, quantity in get_outstanding_quantities(context.session, order).items()
        if quantity > 0
    ]


def save_note(context: CenterContext, note: DeliveryNote) -> None:
    """The policies hide other centers' notes, so only the constraint can find a duplicate."""
    # A failed flush expires the note's attributes.
    note_number = note.note_number
    context.session.add(note)
    try:
        context.session.flush()
    except IntegrityError as error:
        if get_violated_constraint(error) != NOTE_NUMBER_CONSTRAINT:
            raise
        raise ConflictError(
            "duplicate_note_number",
            f"Note {note_number} from this supplier was already entered",
            field="note_number",
            note_number=note_number,
        ) from None
