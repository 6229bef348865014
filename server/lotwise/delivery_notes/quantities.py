"""Compares what a note brings with what its order still expects."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from lotwise.delivery_notes.schemas import ExcessResponse, NoteLineResponse


def sum_received_quantities(lines: Sequence[NoteLineResponse]) -> dict[UUID, Decimal]:
    """Return the total of each product over its lots."""
    totals: dict[UUID, Decimal] = defaultdict(Decimal)
    for line in lines:
        totals[line.product_id] += line.received_quantity
    return totals


def find_excesses(
    lines: Sequence[NoteLineResponse], outstanding_quantities: Mapping[UUID, Decimal]
) -> list[ExcessResponse]:
    """Compare product by product, so that a shortage of one never hides an excess of another."""
    lines_by_product = {line.product_id: line for line in lines}
    return [
        ExcessResponse(
            product_id=product_id,
            product_name=lines_by_product[product_id].product_name,
            unit=lines_by_product[product_id].unit,
            outstanding_quantity=outstanding_quantities[product_id],
            received_quantity=received_quantity,
        )
        for product_id, received_quantity in sum_received_quantities(lines).items()
        if product_id in outstanding_quantities
        and received_quantity > outstanding_quantities[product_id]
    ]
