"""Reads delivery notes as the API shows them."""

from collections.abc import Container
from uuid import UUID

from sqlalchemy import Select, select, true
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import fetch_rows
from lotwise.core.text import normalize_identifier, normalize_search_text
from lotwise.delivery_notes.quantities import find_excesses
from lotwise.delivery_notes.schemas import (
    AttachmentResponse,
    DeliveryNoteResponse,
    DeliveryNoteSummaryResponse,
    NoteLineResponse,
)
from lotwise.models.delivery_note import (
    Attachment,
    DeliveryNote,
    DeliveryNoteLine,
    DeliveryNoteStatus,
)
from lotwise.models.order import PurchaseOrder
from lotwise.models.product import Product
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.models.supplier import Supplier
from lotwise.models.user import User
from lotwise.orders.receipts import get_outstanding_quantities
from lotwise.stock.fefo import is_expired

IS_LINE_OF_NOTE = (col(DeliveryNoteLine.center_id) == DeliveryNote.center_id) & (
    col(DeliveryNoteLine.note_id) == DeliveryNote.id
)
IS_ORDER_OF_NOTE = (col(PurchaseOrder.center_id) == DeliveryNote.center_id) & (
    col(PurchaseOrder.id) == DeliveryNote.order_id
)
LINE_COUNTS = (
    select(
        func.count().label("line_count"),
        func.count().filter(col(DeliveryNoteLine.check) != "unchecked").label("checked_count"),
        func.count()
        .filter(col(DeliveryNoteLine.check) == "discrepancy")
        .label("discrepancy_count"),
    )
    .where(IS_LINE_OF_NOTE)
    .correlate(DeliveryNote)
    .lateral()
)
SELECT_SUMMARIES = (
    select(
        DeliveryNote,
        col(Supplier.name).label("supplier_name"),
        col(PurchaseOrder.number).label("order_number"),
        col(User.display_name).label("verified_by_name"),
        LINE_COUNTS,
    )
    .select_from(DeliveryNote)
    .join(Supplier, col(Supplier.id) == DeliveryNote.supplier_id)
    .outerjoin(PurchaseOrder, IS_ORDER_OF_NOTE)
    .outerjoin(User, col(User.id) == DeliveryNote.verified_by)
    .join(LINE_COUNTS, true())
)
SELECT_LINES: Select[DeliveryNoteLine, str, str] = (
    select(DeliveryNoteLine, col(Product.name).label("product_name"), col(Product.unit))
    .join(Product)
    .order_by(col(DeliveryNoteLine.position), col(DeliveryNoteLine.id))
)
SELECT_RECALLED_LOTS = select(col(Recall.product_id), col(Recall.lot_key)).where(IS_ACTIVE_RECALL)
SELECT_ATTACHMENTS = select(
    *[getattr(Attachment, field_name) for field_name in AttachmentResponse.model_fields]
).order_by(col(Attachment.id))


def list_delivery_notes(
    context: CenterContext,
    *,
    page: PageRequest,
    status: DeliveryNoteStatus | None = None,
    order_id: UUID | None = None,
    search: str = "",
) -> Page[DeliveryNoteSummaryResponse]:
    """List the notes, newest first. `search` matches note numbers and supplier names."""
    statement = page.paginate_statement(
        SELECT_SUMMARIES, [col(DeliveryNote.id)], tuple[UUID], descending=True
    )
    if status:
        statement = statement.where(col(DeliveryNote.status) == status)
    if order_id:
        statement = statement.where(col(DeliveryNote.order_id) == order_id)
    for word in search.split():
        statement = statement.where(
            col(DeliveryNote.note_number_key).contains(normalize_identifier(word), autoescape=True)
            | col(Supplier.search_text).contains(normalize_search_text(word), autoescape=True)
        )
    notes = [DeliveryNoteSummaryResponse(**row) for row in fetch_rows(context.session, statement)]
    return page.build_page(notes, lambda note: (note.id,))


def get_delivery_note(context: CenterContext, note_id: UUID) -> DeliveryNoteResponse:
    rows = fetch_rows(context.session, SELECT_SUMMARIES.where(col(DeliveryNote.id) == note_id))
    if not rows:
        raise NotFoundError("delivery_note", note_id)
    note = DeliveryNoteSummaryResponse(**rows[0])

    outstanding_quantities = {}
    if note.order_id:
        order = context.session.get_one(PurchaseOrder, note.order_id)
        outstanding_quantities = get_outstanding_quantities(context.session, order)
    lines = list_lines(context, note, outstanding_quantities)
    attachments = fetch_rows(
        context.session, SELECT_ATTACHMENTS.where(col(Attachment.note_id) == note_id)
    )
    return DeliveryNoteResponse(
        **dict(note),
        lines=lines,
        excesses=find_excesses(lines, outstanding_quantities) if note.status == "pending" else [],
        attachments=[AttachmentResponse(**row) for row in attachments],
    )


def list_lines(
    context: CenterContext, note: DeliveryNoteSummaryResponse, ordered_product_ids: Container[UUID]
) -> list[NoteLineResponse]:
    recalled_lots = {
        (row["product_id"], row["lot_key"])
        for row in fetch_rows(context.session, SELECT_RECALLED_LOTS)
    }
    lines = []
    for row in fetch_rows(
        context.session, SELECT_LINES.where(col(DeliveryNoteLine.note_id) == note.id)
    ):
        adds_stock = note.status == "pending" and row["received_quantity"] > 0
        lot = (row["product_id"], normalize_identifier(row["lot"]))
        lines.append(
            NoteLineResponse(
                **row,
                is_expired=adds_stock and is_expired(row["expiry_date"], context.today),
                is_recalled=adds_stock and lot in recalled_lots,
                is_unordered=bool(note.order_id) and row["product_id"] not in ordered_product_ids,
            )
        )
    return lines
