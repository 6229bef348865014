from tests.support.api import create_product, read_json, record_entry, record_exit
from tests.support.centers import send_to_northgate


def get_forecast(client, product):
    return read_json(client.get(f"/forecasts/products/{product['id']}"))


def create_product_used_once_a_day(manager, clock):
    """Return a product with 30 days of history and a stock of 70."""
    product = create_product(manager)
    record_entry(manager, product, 100)
    record_exit(manager, product, 30)
    clock.advance(days=30)
    return product


def test_stock_lasts_for_its_quantity_over_the_daily_usage(manager, clock):
    forecast = get_forecast(manager, create_product_used_once_a_day(manager, clock))

    assert (forecast["daily_usage"], forecast["days_of_stock"]) == ("1", 70)


def test_levels_are_suggested_but_not_changed(manager, clock):
    product = create_product_used_once_a_day(manager, clock)

    levels = get_forecast(manager, product)["suggested_levels"]

    assert (levels["min_level"], levels["max_level"]) == ("14", "45")
    assert read_json(manager.get(f"/products/{product['id']}"))["min_level"] == "0"


def test_history_under_14_days_gives_no_forecast(manager, clock):
    product = create_product(manager)
    record_entry(manager, product, 100)
    record_exit(manager, product, 30)
    clock.advance(days=13)

    forecast = get_forecast(manager, product)

    assert forecast["daily_usage"] is None
    assert forecast["days_of_stock"] is None
    assert forecast["suggested_levels"] is None


def test_exit_older_than_90_days_is_not_usage(manager, clock):
    product = create_product_used_once_a_day(manager, clock)
    record_exit(manager, product, 9)
    clock.advance(days=61)

    assert get_forecast(manager, product)["used_quantity"] == "9"


def test_undone_exit_is_not_usage(manager, clock):
    product = create_product_used_once_a_day(manager, clock)
    operation_id = record_exit(manager, product, 9)["operation_id"]
    read_json(manager.post("/movements/reversal", {"operation_id": operation_id}))

    assert get_forecast(manager, product)["used_quantity"] == "30"


def test_undoing_an_exit_older_than_90_days_leaves_the_usage(manager, clock):
    product = create_product(manager)
    record_entry(manager, product, 100)
    operation_id = record_exit(manager, product, 30)["operation_id"]
    clock.advance(days=91)
    read_json(manager.post("/movements/reversal", {"operation_id": operation_id}))

    assert get_forecast(manager, product)["used_quantity"] == "0"


def test_transfer_is_not_usage(pair):
    record_entry(pair.riverside, pair.riverside_product, 10)
    send_to_northgate(pair, 4)

    assert get_forecast(pair.riverside, pair.riverside_product)["used_quantity"] == "0"


def test_stock_history_has_the_stock_at_the_end_of_each_local_day(manager, clock):
    product = create_product(manager)
    record_entry(manager, product, 10)
    # 23:30 UTC is already the next day in Madrid.
    clock.advance(hours=14, minutes=30)
    record_exit(manager, product, 3)

    assert get_forecast(manager, product)["stock_history"][-3:] == [
        {"day": "2027-01-10", "quantity": "0"},
        {"day": "2027-01-11", "quantity": "10"},
        {"day": "2027-01-12", "quantity": "7"},
    ]


def test_product_of_another_center_has_no_forecast(pair, manager):
    assert manager.get(f"/forecasts/products/{pair.northgate_product['id']}").status_code == 404
