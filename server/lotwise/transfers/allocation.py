"""Chooses the batches that a transfer takes."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.core.text import normalize_identifier
from lotwise.stock.batches import StockProduct, load_batches
from lotwise.stock.fefo import AvailableBatch, BatchAllocation, allocate_fefo, is_expired
from lotwise.stock.recalled_lots import require_no_recall
from lotwise.transfers.schemas import TransferLineRequest


def allocate_lines(
    context: CenterContext,
    products: Mapping[UUID, StockProduct],
    lines: Sequence[TransferLineRequest],
) -> list[BatchAllocation]:
    """Allocate `lines` from the in-date batches of the locked `products`."""
    # A recalled lot has no stock, but "Only 0 available" would hide the reason.
    require_no_recall(context, [(line.product_id, line.lot) for line in lines if line.lot])
    batches: dict[UUID, dict[UUID, AvailableBatch]] = {product_id: {} for product_id in products}
    for batch in load_batches(context, products):
        if not is_expired(batch.expiry_date, context.today):
            batches[batch.product_id][batch.id] = batch

    allocations = []
    # Lines that name a lot go first, so that a FEFO line of the same product cannot empty it.
    for index, line in sorted(enumerate(lines), key=lambda entry: entry[1].lot is None):
        remaining_batches = batches[line.product_id]
        eligible_batches = [
            batch for batch in remaining_batches.values() if is_eligible(batch, line)
        ]
        try:
            line_allocations = allocate_fefo(eligible_batches, line.quantity)
        except InvalidInputError as error:
            error.params |= {"field": f"lines.{index}.quantity", "product_id": line.product_id}
            raise
        for allocation in line_allocations:
            batch = allocation.batch
            remaining_batches[batch.id] = replace(
                batch, quantity=batch.quantity - allocation.quantity
            )
        allocations += line_allocations
    return allocations


def is_eligible(batch: AvailableBatch, line: TransferLineRequest) -> bool:
    if line.lot is None:
        return line.expiry_date in (None, batch.expiry_date)
    if "expiry_date" in line.model_fields_set and batch.expiry_date != line.expiry_date:
        return False
    return normalize_identifier(batch.lot) == normalize_identifier(line.lot)
