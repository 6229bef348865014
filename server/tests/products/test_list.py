import pytest

from tests.support.api import create_product, read_json, record_entry
from tests.support.delivery_notes import confirm_note
from tests.support.orders import (
    create_order,
    create_order_note,
    create_sent_order,
    receive_order,
)


def list_names(client, **params):
    return [product["name"] for product in client.list_items("/products", **params)]


def create_stocked_product(client, name, quantity, **entry_fields):
    product = create_product(client, name=name, min_level=10, max_level=20)
    record_entry(client, product, quantity, **entry_fields)


@pytest.fixture
def products_in_each_status(manager):
    create_stocked_product(manager, "Low", 9)
    create_stocked_product(manager, "At minimum", 10, expiry_date="2027-02-11")
    create_stocked_product(manager, "At maximum, expiring", 20, expiry_date="2027-02-10")
    create_stocked_product(manager, "Excess", 21)
    create_product(manager, name="Without levels")


@pytest.mark.parametrize(
    "search",
    ["LÁTEX", "latex", "m guantes", "glv-7", "8437719042656", "01084377190426561729043010LD4471"],
)
def test_search_matches_name_sku_or_barcode_in_any_case_accent_and_order(staff, search):
    create_product(staff, name="Guantes de látex M", sku="GLV-7", barcode="8437719042656")
    create_product(staff, name="Gauze")

    assert list_names(staff, search=search) == ["Guantes de látex M"]


@pytest.mark.parametrize("character", ["%", "_", "\\"])
def test_search_treats_wildcards_as_text(staff, character):
    create_product(staff, name=f"Gel 2{character}")
    create_product(staff, name="Gel 20")

    assert list_names(staff, search=f"2{character}") == [f"Gel 2{character}"]


def test_search_follows_a_rename(manager):
    product = create_product(manager, name="Gauze")
    read_json(manager.patch(f"/products/{product['id']}", {"name": "Swabs"}))

    assert list_names(manager, search="swab") == ["Swabs"]


@pytest.mark.usefixtures("products_in_each_status")
@pytest.mark.parametrize(
    ("product_filter", "expected_name"),
    [("below_min", "Low"), ("above_max", "Excess"), ("expiring", "At maximum, expiring")],
)
def test_filter_selects_only_products_in_that_status(staff, product_filter, expected_name):
    assert list_names(staff, filter=product_filter) == [expected_name]


@pytest.mark.usefixtures("products_in_each_status")
def test_counts_equal_the_filtered_lists(staff):
    counts = read_json(staff.get("/products/counts"))

    assert counts == {"all": 5, "below_min": 1, "above_max": 1, "expiring": 1}


def test_empty_search_and_filter_select_every_product(staff):
    create_product(staff, name="Gauze")

    assert list_names(staff, search="", filter="") == ["Gauze"]


def test_pages_list_each_product_once_in_name_order(staff):
    for name in ["Zinc", "gauze", "Ácido", "gauze"]:
        create_product(staff, name=name)

    first_page = read_json(staff.get("/products", limit=2))
    second_page = read_json(staff.get("/products", limit=2, cursor=first_page["next_cursor"]))

    names = [product["name"] for product in first_page["items"] + second_page["items"]]
    assert (names, second_page["next_cursor"]) == (["Ácido", "gauze", "gauze", "Zinc"], None)


def test_ids_select_only_those_products(staff):
    products = [create_product(staff, name=name) for name in "ABC"]

    assert list_names(staff, ids=[products[0]["id"], products[2]["id"]]) == ["A", "C"]


def test_list_shows_only_the_active_center(manager, other_center_manager):
    create_product(manager, name="Gauze")
    create_product(other_center_manager, name="Masks")

    assert list_names(manager) == ["Gauze"]


def test_total_includes_expired_stock(staff):
    product = create_product(staff)
    record_entry(staff, product, 8, expiry_date="2027-01-10", confirm_expired=True)
    record_entry(staff, product, 4, expiry_date="2027-01-11")

    [row] = staff.list_items("/products")

    assert (row["total_quantity"], row["expired_quantity"]) == ("12", "8")


def test_next_expiry_is_the_earliest_in_stock(staff):
    product = create_product(staff)
    for expiry_date in [None, "2028-05-31", "2028-03-31"]:
        record_entry(staff, product, 1, expiry_date=expiry_date)

    assert staff.list_items("/products")[0]["next_expiry_date"] == "2028-03-31"


def test_on_order_quantity_is_what_open_orders_still_owe(manager, supplier, product):
    create_order(manager, supplier, (product, 10))
    create_sent_order(manager, supplier, (product, 5))
    receive_order(manager, create_sent_order(manager, supplier, (product, 10)), 6)

    assert manager.list_items("/products")[0]["on_order_quantity"] == "9"


def test_excess_on_an_open_order_does_not_lower_the_quantity_on_order(manager, supplier, product):
    tape = create_product(manager, name="Tape")
    order = create_sent_order(manager, supplier, (product, 10), (tape, 1))
    confirm_note(manager, create_order_note(manager, order, 12), confirm_excess=True)

    assert manager.list_items("/products")[0]["on_order_quantity"] == "0"
