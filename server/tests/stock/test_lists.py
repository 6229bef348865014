from datetime import UTC, datetime

import pytest

from tests.support.api import create_product, read_json, record_entry, record_exit


def list_quantities(client, **params):
    return [movement["quantity"] for movement in client.list_items("/movements", **params)]


def test_movements_are_newest_first(staff, product):
    record_entry(staff, product, 5)
    record_exit(staff, product, 2)

    assert list_quantities(staff) == ["-2", "5"]


def test_movements_filter_by_product(staff, product):
    record_entry(staff, product, 1)
    record_entry(staff, create_product(staff, name="Gloves"), 2)

    assert list_quantities(staff, product_id=product["id"]) == ["1"]


def test_movements_filter_by_user(staff, manager, product):
    record_entry(staff, product, 1)
    record_entry(manager, product, 2)

    assert list_quantities(staff, user_id=str(manager.user_id)) == ["2"]


def test_movements_filter_by_the_local_date_of_the_center(clock, staff, product):
    for quantity, day in [(1, 11), (2, 12), (3, 13)]:
        clock.now = datetime(2027, 1, day, 23, 30, tzinfo=UTC)
        record_entry(staff, product, quantity)

    assert list_quantities(staff, start_date="2027-01-13", end_date="2027-01-13") == ["2"]


def test_lots_filter_by_several_products(staff):
    products = [create_product(staff, name=name) for name in ["Gauze", "Gloves", "Masks"]]
    for product in products:
        record_entry(staff, product, 1)

    lots = staff.list_items("/lots", product_id=[product["id"] for product in products[:2]])

    assert {lot["product_name"] for lot in lots} == {"Gauze", "Gloves"}


def test_expiring_filter_uses_the_warning_window_of_the_user(staff, product):
    record_entry(staff, product, 1, lot="last day", expiry_date="2027-01-21")
    record_entry(staff, product, 1, lot="day after", expiry_date="2027-01-22")
    staff.patch("/profile", {"expiry_warning_days": 10})

    assert [lot["lot"] for lot in staff.list_items("/lots", filter="expiring")] == ["last day"]


@pytest.mark.parametrize("path", ["/movements", "/batches", "/lots"])
def test_pages_add_up_to_the_whole_list(staff, product, path):
    for lot, expiry_date in zip("ABCDE", [None, "2028-01-01"] * 3, strict=False):
        record_entry(staff, product, 1, lot=lot, expiry_date=expiry_date)

    page = read_json(staff.get(path, limit=2))
    items = page["items"]
    while page["next_cursor"]:
        page = read_json(staff.get(path, limit=2, cursor=page["next_cursor"]))
        items += page["items"]

    assert items == staff.list_items(path)
