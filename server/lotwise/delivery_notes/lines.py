"""Adds, edits, splits and removes the lines of a pending note."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import func, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError, NotFoundError
from lotwise.core.schemas import MAX_LINE_COUNT
from lotwise.core.statements import insert_rows
from lotwise.delivery_notes.editing import edit_lines
from lotwise.delivery_notes.queries import get_delivery_note
from lotwise.delivery_notes.schemas import (
    DeliveryNoteResponse,
    NoteLineRequest,
    NoteLineSplitRequest,
    NoteLineUpdateRequest,
)
from lotwise.models.base import generate_id
from lotwise.models.delivery_note import DeliveryNoteLine
from lotwise.stock.batches import lock_products


def add_lines(
    context: CenterContext, note_id: UUID, new_lines: Sequence[NoteLineRequest]
) -> DeliveryNoteResponse:
    with edit_lines(context, note_id):
        insert_lines(context, note_id, new_lines)
    return get_delivery_note(context, note_id)


def update_line(
    context: CenterContext, note_id: UUID, line_id: UUID, update: NoteLineUpdateRequest
) -> DeliveryNoteResponse:
    with edit_lines(context, note_id):
        line = get_line(context, note_id, line_id)
        changes = update.model_dump(exclude_unset=True)
        if any(getattr(line, name) != value for name, value in changes.items()):
            line.sqlmodel_update({"check": "unchecked", **changes})
        validate_comment(line)
    return get_delivery_note(context, note_id)


def split_line(
    context: CenterContext, note_id: UUID, line_id: UUID, split: NoteLineSplitRequest
) -> DeliveryNoteResponse:
    """Move what the line expects beyond its received quantity to a new line for another lot."""
    with edit_lines(context, note_id):
        line = get_line(context, note_id, line_id)
        remainder = None
        if line.expected_quantity is not None and line.expected_quantity > line.received_quantity:
            remainder = line.expected_quantity - line.received_quantity
            line.expected_quantity = line.received_quantity
        new_line = NoteLineRequest(
            product_id=line.product_id, expected_quantity=remainder, **split.model_dump()
        )
        # Lines with one position sort by id, so the new line follows the line's other lots.
        insert_lines(context, note_id, [new_line], first_position=line.position)
    return get_delivery_note(context, note_id)


def delete_line(context: CenterContext, note_id: UUID, line_id: UUID) -> DeliveryNoteResponse:
    with edit_lines(context, note_id):
        context.session.delete(get_line(context, note_id, line_id))
    return get_delivery_note(context, note_id)


def get_line(context: CenterContext, note_id: UUID, line_id: UUID) -> DeliveryNoteLine:
    line = context.session.get(DeliveryNoteLine, line_id)
    if line is None or line.note_id != note_id:
        raise NotFoundError("delivery_note_line", line_id)
    return line


def insert_lines(
    context: CenterContext,
    note_id: UUID,
    new_lines: Sequence[NoteLineRequest],
    *,
    first_position: int | None = None,
) -> None:
    """Insert `new_lines` at `first_position`, by default after the note's last line."""
    line_count, last_position = context.session.exec(
        select(func.count(), func.coalesce(func.max(DeliveryNoteLine.position), 0)).where(
            DeliveryNoteLine.note_id == note_id
        )
    ).one()
    if line_count + len(new_lines) > MAX_LINE_COUNT:
        raise InvalidInputError(
            "too_many_note_lines",
            f"A delivery note holds at most {MAX_LINE_COUNT} lines",
            limit=MAX_LINE_COUNT,
        )
    for line in new_lines:
        validate_comment(line)
    # Refuses unknown products, and keeps the others from being deleted meanwhile.
    lock_products(context, {line.product_id for line in new_lines})

    rows = [
        line.model_dump()
        | {
            "id": generate_id(),
            "center_id": context.center.id,
            "note_id": note_id,
            "position": position,
            "received_quantity": get_initial_received_quantity(line),
        }
        for position, line in enumerate(new_lines, start=first_position or last_position + 1)
    ]
    insert_rows(context.session, DeliveryNoteLine, rows)


def get_initial_received_quantity(line: NoteLineRequest) -> Decimal:
    if line.received_quantity is not None:
        return line.received_quantity
    return line.expected_quantity or Decimal(0)


def validate_comment(line: DeliveryNoteLine | NoteLineRequest) -> None:
    if line.check == "discrepancy" and not line.comment:
        raise InvalidInputError(
            "discrepancy_comment_required", "A discrepancy needs a comment", field="comment"
        )
