from datetime import timedelta

from tests.support.api import read_json, record_entry, record_exit
from tests.support.centers import create_center_pair, send_to_northgate


def record_usage(pair, clock, *, riverside_per_day, northgate_per_day=0):
    """Give both products 30 days of history, and leave them without stock."""
    for client, product, daily_usage in (
        (pair.riverside, pair.riverside_product, riverside_per_day),
        (pair.northgate, pair.northgate_product, northgate_per_day),
    ):
        if daily_usage:
            record_entry(client, product, 30 * daily_usage)
            record_exit(client, product, 30 * daily_usage)
    clock.advance(days=30)


def add_lot(pair, clock, lot, quantity, *, usable_days):
    expiry_date = clock.now.date() + timedelta(days=usable_days - 1)
    record_entry(
        pair.riverside, pair.riverside_product, quantity, lot=lot, expiry_date=str(expiry_date)
    )


def get_at_risk_quantities(client, **params):
    lots = client.list_items("/forecasts/at-risk", **params)
    return {lot["lot"]: lot["at_risk_quantity"] for lot in lots}


def list_suggested_transfers(client):
    transfers = [lot["suggested_transfer"] for lot in client.list_items("/forecasts/at-risk")]
    return [
        transfer and (transfer["destination_center_name"], transfer["quantity"])
        for transfer in transfers
    ]


def test_stock_at_risk_follows_fefo_across_batches(pair, clock):
    record_usage(pair, clock, riverside_per_day=1)
    add_lot(pair, clock, "LATER", 20, usable_days=30)
    add_lot(pair, clock, "SOONER", 20, usable_days=20)

    assert get_at_risk_quantities(pair.riverside) == {"LATER": "10"}


def test_product_with_under_14_days_of_history_is_not_listed(pair, clock):
    add_lot(pair, clock, "L1", 20, usable_days=30)
    clock.advance(days=13)

    assert get_at_risk_quantities(pair.riverside) == {}


def test_unused_product_is_wholly_at_risk(pair, clock):
    add_lot(pair, clock, "L1", 20, usable_days=30)
    clock.advance(days=14)

    assert get_at_risk_quantities(pair.riverside) == {"L1": "20"}


def test_expired_lot_is_not_listed(pair, clock):
    add_lot(pair, clock, "L1", 20, usable_days=30)
    clock.advance(days=30)

    assert get_at_risk_quantities(pair.riverside) == {}


def test_lot_that_expires_after_180_days_is_not_listed(pair, clock):
    record_usage(pair, clock, riverside_per_day=1)
    add_lot(pair, clock, "L1", 500, usable_days=200)

    assert get_at_risk_quantities(pair.riverside) == {}


def test_pages_run_from_the_earliest_expiry(pair, clock):
    record_usage(pair, clock, riverside_per_day=1)
    add_lot(pair, clock, "LATER", 20, usable_days=20)
    add_lot(pair, clock, "SOONER", 20, usable_days=10)

    cursor = read_json(pair.riverside.get("/forecasts/at-risk", limit=1))["next_cursor"]

    assert get_at_risk_quantities(pair.riverside, cursor=cursor) == {"LATER": "10"}


def test_center_that_would_use_the_lot_in_time_is_suggested(pair, clock):
    record_usage(pair, clock, riverside_per_day=1, northgate_per_day=5)
    add_lot(pair, clock, "L1", 30, usable_days=20)

    assert list_suggested_transfers(pair.riverside) == [("Northgate Medical", "10")]


def test_two_lots_do_not_count_on_the_same_usage(pair, clock):
    record_usage(pair, clock, riverside_per_day=1, northgate_per_day=1)
    add_lot(pair, clock, "L1", 50, usable_days=11)
    add_lot(pair, clock, "L2", 50, usable_days=16)

    assert [quantity for _, quantity in list_suggested_transfers(pair.riverside)] == ["10", "5"]


def test_stock_already_in_transit_is_not_suggested_again(pair, clock):
    record_usage(pair, clock, riverside_per_day=1, northgate_per_day=1)
    add_lot(pair, clock, "L1", 50, usable_days=11)
    send_to_northgate(pair, 10)

    assert list_suggested_transfers(pair.riverside) == [None]


def test_proposed_match_is_not_suggested(tenant, clock):
    pair = create_center_pair(tenant, unit="box")
    record_usage(pair, clock, riverside_per_day=1, northgate_per_day=5)
    add_lot(pair, clock, "L1", 30, usable_days=20)

    assert list_suggested_transfers(pair.riverside) == [None]


def test_center_of_which_the_user_is_no_member_is_not_suggested(pair, manager, clock):
    record_usage(pair, clock, riverside_per_day=1, northgate_per_day=5)
    add_lot(pair, clock, "L1", 30, usable_days=20)

    assert list_suggested_transfers(manager) == [None]
