"""Delivery notes in every status, with the received and partially received orders behind them."""

from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from dev.demo.orders import create_demo_order
from dev.demo.organization import Demo
from lotwise.core.clock import get_utc_now
from lotwise.delivery_notes.confirmation import confirm_delivery_note
from lotwise.delivery_notes.schemas import (
    DeliveryNoteCreateRequest,
    NoteConfirmationRequest,
    NoteLineRequest,
)
from lotwise.delivery_notes.service import create_delivery_note, reject_delivery_note

CENTER_KEY = "riverside"
SHELF_LIFE = timedelta(days=900)


def seed_delivery_notes(demo: Demo) -> None:
    seed_rejected_note(demo)
    seed_complete_delivery(demo)
    seed_partial_delivery(demo)
    seed_pending_note(demo)


def seed_rejected_note(demo: Demo) -> None:
    line = build_line(
        demo,
        "HA-1",
        8,
        lot="HF2291",
        received_quantity=0,
        check="discrepancy",
        comment="Arrived warm",
    )
    note_id = create_note(demo, "Dermapharm Iberia", "DI-7712", [line], days_ago=16)
    with demo.open_context(CENTER_KEY, days_ago=16) as context:
        reject_delivery_note(context, note_id)


def seed_complete_delivery(demo: Demo) -> None:
    order = create_demo_order(demo, CENTER_KEY, "SteriLine", {"IND-4": 2, "SHP-3": 3}, days_ago=15)
    lines = [
        build_line(demo, "IND-4", 2, lot="N4408", check="ok"),
        build_line(demo, "SHP-3", 3, check="ok"),
    ]
    note_id = create_note(demo, "SteriLine", "SL-30418", lines, order_id=order.id, days_ago=12)
    confirm_note(demo, note_id, days_ago=12)


def seed_partial_delivery(demo: Demo) -> None:
    supplier_name = "Norte Dental Supply"
    order = create_demo_order(
        demo, CENTER_KEY, supplier_name, {"ALG-500": 4, "FILE-25": 6}, days_ago=11
    )
    lines = [
        build_line(demo, "ALG-500", 4, lot="AG1180", check="ok"),
        build_line(
            demo,
            "FILE-25",
            6,
            lot="RF0935",
            received_quantity=2,
            check="discrepancy",
            comment="4 on back order",
        ),
    ]
    note_id = create_note(demo, supplier_name, "A-20418", lines, order_id=order.id, days_ago=8)
    confirm_note(demo, note_id, days_ago=8)


def seed_pending_note(demo: Demo) -> None:
    supplier_name = "Meditrade Wholesale"
    quantities = {"GLV-S": 10, "SUT-40A": 36, "GLV-M": 10, "MSK-IIR": 27}
    order = create_demo_order(demo, CENTER_KEY, supplier_name, quantities, days_ago=3)
    lines = [
        build_line(demo, "GLV-S", 10, lot="G5498", check="ok"),
        build_line(
            demo,
            "SUT-40A",
            36,
            lot="S7730",
            received_quantity=24,
            check="discrepancy",
            comment="One box crushed",
        ),
        build_line(demo, "GLV-M", 10),
        build_line(demo, "MSK-IIR", 27),
    ]
    create_note(demo, supplier_name, "M-20533", lines, order_id=order.id, days_ago=0)


def build_line(demo: Demo, sku: str, expected_quantity: int, **fields: Any) -> NoteLineRequest:
    """Return a line, which has an expiry date if `fields` give it a lot."""
    return NoteLineRequest(
        product_id=demo.product_ids[CENTER_KEY, sku],
        expected_quantity=Decimal(expected_quantity),
        expiry_date=get_utc_now().date() + SHELF_LIFE if "lot" in fields else None,
        **fields,
    )


def create_note(
    demo: Demo,
    supplier_name: str,
    note_number: str,
    lines: list[NoteLineRequest],
    *,
    days_ago: float,
    order_id: UUID | None = None,
) -> UUID:
    request = DeliveryNoteCreateRequest(
        supplier_id=demo.supplier_ids[supplier_name],
        order_id=order_id,
        note_number=note_number,
        lines=lines,
    )
    with demo.open_context(CENTER_KEY, "staff", days_ago=days_ago) as context:
        return create_delivery_note(context, request).id


def confirm_note(demo: Demo, note_id: UUID, *, days_ago: float) -> None:
    with demo.open_context(CENTER_KEY, days_ago=days_ago) as context:
        confirm_delivery_note(context, note_id, NoteConfirmationRequest())
