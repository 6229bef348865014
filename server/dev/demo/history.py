"""Simulates 90 days of entries and exits that end at a product's stock of today."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.demo.catalog import CatalogRow

HISTORY_DAYS = 90


@dataclass(frozen=True)
class SimulatedEntry:
    days_ago: int
    quantity: Decimal
    lot: str
    expiry_date: date


@dataclass(frozen=True)
class SimulatedExit:
    days_ago: int
    quantity: Decimal


def simulate_history(
    row: CatalogRow, today: date, random: Random
) -> list[SimulatedEntry | SimulatedExit]:
    """Return the events, oldest first."""
    exits = simulate_exits(row, random)
    receipts = derive_receipts(row, exits)
    used_quantity = sum(event.quantity for event in exits)

    entries = []
    received_quantity = Decimal(0)
    for days_ago, quantity in receipts:
        is_received_first = received_quantity <= used_quantity
        received_quantity += quantity
        days_to_expiry = 540 - 2 * days_ago + len(row.name) * 9
        if row.days_to_first_expiry is not None and is_received_first:
            days_to_expiry = row.days_to_first_expiry
        lot = f"{random.choice('ABCGKLMSV')}{random.randrange(1000, 10000)}"
        entries.append(SimulatedEntry(days_ago, quantity, lot, today + timedelta(days_to_expiry)))
    events: list[SimulatedEntry | SimulatedExit] = [*entries, *exits]
    return sorted(events, key=lambda event: -event.days_ago)


def simulate_exits(row: CatalogRow, random: Random) -> list[SimulatedExit]:
    """Return the exits, newest first. None takes from a lot that has expired."""
    exit_quantity = max(1, round(row.weekly_usage / 3))
    daily_probability = row.weekly_usage / 7 / exit_quantity
    latest_days_ago = max(1, -(row.days_to_first_expiry or 0))
    return [
        SimulatedExit(days_ago, Decimal(exit_quantity))
        for days_ago in range(latest_days_ago, HISTORY_DAYS)
        if random.random() < daily_probability
    ]


def derive_receipts(row: CatalogRow, exits: list[SimulatedExit]) -> list[tuple[int, Decimal]]:
    """Walk back from today's stock and return each receipt's age and quantity, oldest first."""
    receipts = []
    quantity = row.quantity
    if row.days_to_first_expiry is not None:
        # A recent receipt leaves only a little of the lot that expires first.
        receipts.append((6, quantity - 2))
        quantity = Decimal(2)
    for event in exits:
        if quantity + event.quantity > row.max_level:
            receipts.append((event.days_ago - 1, quantity - row.min_level))
            quantity = row.min_level
        quantity += event.quantity
    receipts.append((HISTORY_DAYS, quantity))
    return sorted(receipts, reverse=True)
