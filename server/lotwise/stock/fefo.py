"""First expired, first out."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from lotwise.core.errors import InvalidInputError
from lotwise.core.quantities import format_quantity


@dataclass(frozen=True, slots=True)
class AvailableBatch:
    id: UUID
    product_id: UUID
    lot: str
    expiry_date: date | None
    quantity: Decimal
    received_at: datetime


@dataclass(frozen=True, slots=True)
class BatchAllocation:
    batch: AvailableBatch
    quantity: Decimal


def is_expired(expiry_date: date | None, today: date) -> bool:
    """A batch is usable through its expiry date."""
    return expiry_date is not None and expiry_date < today


def sum_quantities(batches: Iterable[AvailableBatch]) -> Decimal:
    return sum((batch.quantity for batch in batches), Decimal(0))


def get_fefo_key(batch: AvailableBatch) -> tuple[date, datetime, UUID]:
    return (batch.expiry_date or date.max, batch.received_at, batch.id)


def allocate_fefo(batches: Iterable[AvailableBatch], quantity: Decimal) -> list[BatchAllocation]:
    """Take `quantity` from `batches`: earliest expiry first, no expiry last, then oldest first."""
    allocations = []
    remaining_quantity = quantity
    for batch in sorted(batches, key=get_fefo_key):
        taken_quantity = min(batch.quantity, remaining_quantity)
        if taken_quantity > 0:
            allocations.append(BatchAllocation(batch, taken_quantity))
            remaining_quantity -= taken_quantity

    if remaining_quantity > 0:
        available = format_quantity(quantity - remaining_quantity)
        raise InvalidInputError(
            "insufficient_stock", f"Only {available} available", available=available
        )
    return allocations
