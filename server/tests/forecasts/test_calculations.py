from datetime import date
from decimal import Decimal
from operator import truediv

from hypothesis import given, settings
from hypothesis import strategies as st

from lotwise.forecasts.calculations import (
    Levels,
    LotStock,
    compute_absorbable_quantity,
    compute_at_risk_quantities,
    compute_daily_usage,
    compute_days_of_stock,
    count_usable_days,
    sort_fefo,
    suggest_levels,
)

ONE_PER_DAY = Decimal(1)

repeatable = settings(derandomize=True, deadline=None)
quantities = st.decimals(min_value=Decimal("0.001"), max_value=500, places=3)
whole_quantities = st.integers(1, 200).map(Decimal)
daily_usages = st.builds(truediv, st.integers(0, 900).map(Decimal), st.integers(14, 90))
whole_daily_usages = st.integers(0, 10).map(Decimal)


def build_lots_strategy(quantity_strategy):
    lot = st.builds(LotStock, quantity_strategy, st.none() | st.integers(0, 120))
    return st.lists(lot, max_size=6).map(sort_fefo)


def simulate_day_by_day(lots, daily_usage):
    """Return what is left of each dated lot after taking `daily_usage` by FEFO on every day."""
    remainders = [lot.quantity if lot.usable_days is not None else 0 for lot in lots]
    for day in range(1, 121):
        demand = int(daily_usage)
        for index, lot in enumerate(lots):
            if lot.usable_days is not None and day <= lot.usable_days:
                taken_quantity = min(demand, remainders[index])
                remainders[index] -= taken_quantity
                demand -= taken_quantity
    return remainders


def test_stock_at_risk_follows_fefo_across_batches():
    lots = [LotStock(Decimal(20), usable_days=20), LotStock(Decimal(20), usable_days=30)]

    assert compute_at_risk_quantities(lots, daily_usage=ONE_PER_DAY) == [0, 10]


def test_partly_used_package_is_not_at_risk():
    lots = [LotStock(Decimal(5), usable_days=10)]

    assert compute_at_risk_quantities(lots, daily_usage=Decimal(1) / 3) == [1]


def test_usage_without_an_exact_decimal_form_gives_an_exact_quantity():
    lots = [LotStock(Decimal(30), usable_days=30)]

    assert compute_at_risk_quantities(lots, daily_usage=Decimal(2) / 3) == [10]


def test_lot_is_usable_through_its_expiry_date():
    assert count_usable_days(expiry_date=date(2027, 3, 31), today=date(2027, 3, 31)) == 1


def test_expired_lot_has_no_usable_days():
    assert count_usable_days(expiry_date=date(2027, 3, 1), today=date(2027, 3, 31)) == 0


def test_history_under_14_days_gives_no_usage():
    assert compute_daily_usage(used_quantity=Decimal(13), history_days=13) is None


def test_short_history_averages_over_its_own_length():
    assert compute_daily_usage(used_quantity=Decimal(28), history_days=14) == 2


def test_long_history_averages_over_90_days():
    assert compute_daily_usage(used_quantity=Decimal(45), history_days=400) == Decimal("0.5")


def test_days_of_stock_exclude_what_expires_unused():
    lots = [LotStock(Decimal(20), usable_days=5), LotStock(Decimal(10), usable_days=None)]

    assert compute_days_of_stock(lots, daily_usage=ONE_PER_DAY) == 15


def test_unused_product_has_no_days_of_stock():
    assert compute_days_of_stock([LotStock(Decimal(5), None)], daily_usage=Decimal(0)) is None


def test_suggested_levels_cover_14_and_45_days():
    assert suggest_levels(Decimal(2)) == Levels(min_level=Decimal(28), max_level=Decimal(90))


def test_unused_product_has_no_suggested_levels():
    assert suggest_levels(Decimal(0)) is None


def test_center_absorbs_only_what_its_own_stock_leaves_room_for():
    absorbable_quantity = compute_absorbable_quantity(
        LotStock(Decimal(30), usable_days=20),
        own_lots=[LotStock(Decimal(18), usable_days=25)],
        daily_usage=ONE_PER_DAY,
    )

    assert absorbable_quantity == 7


@repeatable
@given(build_lots_strategy(whole_quantities), whole_daily_usages)
def test_stock_at_risk_equals_a_day_by_day_simulation(lots, daily_usage):
    expected_quantities = simulate_day_by_day(lots, daily_usage)

    assert compute_at_risk_quantities(lots, daily_usage=daily_usage) == expected_quantities


@repeatable
@given(build_lots_strategy(quantities), daily_usages)
def test_quantity_at_risk_is_between_zero_and_the_lot_quantity(lots, daily_usage):
    at_risk_quantities = compute_at_risk_quantities(lots, daily_usage=daily_usage)

    for lot, at_risk_quantity in zip(lots, at_risk_quantities, strict=True):
        assert 0 <= at_risk_quantity <= lot.quantity


@repeatable
@given(build_lots_strategy(whole_quantities), whole_daily_usages, whole_daily_usages)
def test_higher_usage_never_puts_more_at_risk(lots, daily_usage, increase):
    at_lower_usage = compute_at_risk_quantities(lots, daily_usage=daily_usage)
    at_higher_usage = compute_at_risk_quantities(lots, daily_usage=daily_usage + increase)

    assert sum(at_higher_usage) <= sum(at_lower_usage)


@repeatable
@given(build_lots_strategy(quantities), daily_usages.filter(bool))
def test_days_of_stock_never_exceed_total_quantity_over_usage(lots, daily_usage):
    total_quantity = sum(lot.quantity for lot in lots)

    days_of_stock = compute_days_of_stock(lots, daily_usage=daily_usage)

    assert 0 <= round(days_of_stock * daily_usage, 9) <= total_quantity


@repeatable
@given(
    build_lots_strategy(whole_quantities), whole_quantities, st.integers(1, 120), whole_daily_usages
)
def test_absorbed_quantity_adds_no_risk_to_the_receiver(own_lots, quantity, days, daily_usage):
    absorbed_quantity = compute_absorbable_quantity(
        LotStock(quantity, days), own_lots=own_lots, daily_usage=daily_usage
    )
    combined_lots = sort_fefo([*own_lots, LotStock(absorbed_quantity, days)])

    risk_before = sum(compute_at_risk_quantities(own_lots, daily_usage=daily_usage))
    risk_after = sum(compute_at_risk_quantities(combined_lots, daily_usage=daily_usage))
    assert risk_after == risk_before


@repeatable
@given(daily_usages.filter(bool))
def test_suggested_maximum_exceeds_the_suggested_minimum(daily_usage):
    levels = suggest_levels(daily_usage)

    assert 0 < levels.min_level < levels.max_level
