"""What every change of a note shares: its lock, its live event and the push to managers."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlmodel import col, func, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.rows import get_record
from lotwise.models.delivery_note import DeliveryNote, DeliveryNoteLine
from lotwise.models.supplier import Supplier
from lotwise.notifications.events import queue_live_event
from lotwise.notifications.messages import NoteReadyPush
from lotwise.notifications.push import queue_push


def lock_note(context: CenterContext, note_id: UUID) -> DeliveryNote:
    """Lock the note for a change, which connected clients learn of after the commit."""
    note = get_record(
        context.session, DeliveryNote, note_id, resource="delivery_note", lock="update"
    )
    queue_note_event(context, note)
    return note


def lock_pending_note(context: CenterContext, note_id: UUID) -> DeliveryNote:
    note = lock_note(context, note_id)
    if note.status != "pending":
        raise build_read_only_error(note)
    return note


def build_read_only_error(note: DeliveryNote) -> ConflictError:
    return ConflictError(
        f"delivery_note_{note.status}", f"This delivery note is already {note.status}"
    )


def queue_note_event(context: CenterContext, note: DeliveryNote) -> None:
    queue_live_event(
        context.session, center_id=context.center.id, resource="delivery_notes", ids=[note.id]
    )


@contextmanager
def edit_lines(context: CenterContext, note_id: UUID) -> Iterator[None]:
    """Lock the pending note, and notify managers if staff leave its last line checked."""
    note = lock_pending_note(context, note_id)
    was_fully_checked = is_fully_checked(context, note)
    yield
    if context.center.role == "staff" and not was_fully_checked and is_fully_checked(context, note):
        notify_managers(context, note)


def is_fully_checked(context: CenterContext, note: DeliveryNote) -> bool:
    statement = select(func.bool_and(col(DeliveryNoteLine.check) != "unchecked")).where(
        DeliveryNoteLine.note_id == note.id
    )
    return bool(context.session.exec(statement).one())


def notify_managers(context: CenterContext, note: DeliveryNote) -> None:
    supplier = context.session.get_one(Supplier, note.supplier_id)
    push = NoteReadyPush(
        delivery_note_id=note.id, note_number=note.note_number, supplier_name=supplier.name
    )
    queue_push(context.session, center_id=context.center.id, push=push)
