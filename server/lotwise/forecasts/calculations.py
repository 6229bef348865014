"""The forecast's arithmetic, as pure functions."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_FLOOR, Decimal

USAGE_WINDOW_DAYS = 90
MIN_HISTORY_DAYS = 14
MIN_LEVEL_COVERAGE_DAYS = 14
MAX_LEVEL_COVERAGE_DAYS = 45

QUANTITY_STEP = Decimal("0.001")
CALCULATION_PRECISION = Decimal("1e-9")


@dataclass(frozen=True, slots=True)
class LotStock:
    """A quantity with the number of days on which it can still be used; None never expires."""

    quantity: Decimal
    usable_days: int | None


@dataclass(frozen=True, slots=True)
class Levels:
    min_level: Decimal
    max_level: Decimal


def count_usable_days(*, expiry_date: date | None, today: date) -> int | None:
    """Count the days from `today` through `expiry_date`, both included."""
    if expiry_date is None:
        return None
    return max((expiry_date - today).days + 1, 0)


def sort_fefo(lots: Sequence[LotStock]) -> list[LotStock]:
    return sorted(lots, key=lambda lot: math.inf if lot.usable_days is None else lot.usable_days)


def compute_daily_usage(*, used_quantity: Decimal, history_days: int) -> Decimal | None:
    """Average `used_quantity` over the history; None if `history_days` is too short."""
    if history_days < MIN_HISTORY_DAYS:
        return None
    return used_quantity / min(history_days, USAGE_WINDOW_DAYS)


def compute_at_risk_quantities(lots: Sequence[LotStock], *, daily_usage: Decimal) -> list[Decimal]:
    """Return the quantity of each lot that expires unused. `lots` must be in FEFO order."""
    used_quantities = simulate_usage(lots, daily_usage)
    return [
        round_down(lot.quantity - used_quantity, like=lot.quantity)
        for lot, used_quantity in zip(lots, used_quantities, strict=True)
    ]


def compute_days_of_stock(lots: Sequence[LotStock], *, daily_usage: Decimal) -> int | None:
    """Count the whole days that `lots` cover, without what expires unused; None without usage."""
    if daily_usage == 0:
        return None
    return math.floor(remove_rounding_error(sum_usage(lots, daily_usage) / daily_usage))


def compute_absorbable_quantity(
    offered_lot: LotStock, *, own_lots: Sequence[LotStock], daily_usage: Decimal
) -> Decimal:
    """Return how much of `offered_lot` a center would use in time without wasting `own_lots`."""
    combined_lots = sort_fefo([*own_lots, offered_lot])
    usage_with_offer = sum_usage(combined_lots, daily_usage)
    usage_without_offer = sum_usage(own_lots, daily_usage)
    return round_down(usage_with_offer - usage_without_offer, like=offered_lot.quantity)


def suggest_levels(daily_usage: Decimal) -> Levels | None:
    """Return whole-number levels that cover the fixed periods; None without usage."""
    if daily_usage == 0:
        return None
    min_level = math.ceil(remove_rounding_error(daily_usage * MIN_LEVEL_COVERAGE_DAYS))
    max_level = math.ceil(remove_rounding_error(daily_usage * MAX_LEVEL_COVERAGE_DAYS))
    return Levels(min_level=Decimal(min_level), max_level=Decimal(max(max_level, min_level + 1)))


def simulate_usage(lots: Sequence[LotStock], daily_usage: Decimal) -> list[Decimal]:
    """Return the quantity used from each lot before it expires, taking `lots` in order."""
    used_quantities = []
    total_used = Decimal(0)
    for lot in lots:
        used_quantity = lot.quantity
        if lot.usable_days is not None:
            used_quantity = min(used_quantity, daily_usage * lot.usable_days - total_used)
        used_quantities.append(used_quantity)
        total_used += used_quantity
    return used_quantities


def sum_usage(lots: Sequence[LotStock], daily_usage: Decimal) -> Decimal:
    return sum(simulate_usage(lots, daily_usage), Decimal(0))


def round_down(value: Decimal, *, like: Decimal) -> Decimal:
    """Round to a whole number if `like` is one, and otherwise to three decimal places."""
    step = Decimal(1) if like == like.to_integral_value() else QUANTITY_STEP
    return remove_rounding_error(value).quantize(step, ROUND_FLOOR)


def remove_rounding_error(value: Decimal) -> Decimal:
    """A usage of 1/3 has no exact decimal form, and 30 days of it must still be exactly 10."""
    return value.quantize(CALCULATION_PRECISION)
