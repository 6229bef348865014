from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.api import read_json, record_entry, record_exit
from tests.support.centers import post_transfer_confirmation, recall_lot, send_to_northgate

QUANTITY_NAMES = ("received", "used", "in_transit", "remaining")


@pytest.fixture(autouse=True)
def _record_history(pair, staff):
    record_entry(pair.riverside, pair.riverside_product, 10, lot="L1")
    record_entry(pair.riverside, pair.riverside_product, 9, lot="L2")
    record_exit(staff, pair.riverside_product, 2, lot="L1")
    read_json(post_transfer_confirmation(pair.northgate, send_to_northgate(pair, 3, lot="L1")))


def get_traced_products(client, lot="L1"):
    products = read_json(client.get("/lot-trace", lot=lot))["products"]
    return {product["center_name"]: product for product in products}


def get_quantities(product):
    return [product[f"{name}_quantity"] for name in QUANTITY_NAMES]


def read_export(client, *column_names):
    workbook = load_workbook(BytesIO(client.get("/lot-trace/export", lot="L1").content))
    headings, *rows = workbook.active.values
    return [tuple(row[headings.index(name)] for name in column_names) for row in rows]


def test_trace_adds_up_the_lot_in_each_center(pair):
    send_to_northgate(pair, 1, lot="L1")

    products = get_traced_products(pair.riverside, " l1 ")

    assert get_quantities(products["Riverside Dental"]) == ["10", "2", "1", "4"]
    assert get_quantities(products["Northgate Medical"]) == ["3", "0", "0", "3"]


def test_undone_exit_does_not_count_as_used(pair):
    operation_id = record_exit(pair.northgate, pair.northgate_product, 1)["operation_id"]
    read_json(pair.northgate.post("/movements/reversal", {"operation_id": operation_id}))

    assert get_traced_products(pair.riverside)["Northgate Medical"]["used_quantity"] == "0"


def test_corrected_expiry_does_not_count_as_a_second_receipt(pair):
    body = {
        "product_id": pair.northgate_product["id"],
        "lot": "L1",
        "new_lot": "L1",
        "new_expiry_date": "2028-01-31",
    }
    read_json(pair.northgate.post("/movements/lot-correction", body))

    assert get_traced_products(pair.riverside)["Northgate Medical"]["received_quantity"] == "3"


def test_trace_lists_who_moved_the_lot_where(pair):
    movements = pair.riverside.list_items("/lot-trace/movements", lot="L1")

    assert [(row["center_name"], row["quantity"], row["user_name"]) for row in movements] == [
        ("Northgate Medical", "3", "Test manager"),
        ("Riverside Dental", "-3", "Test manager"),
        ("Riverside Dental", "-2", "Test staff"),
        ("Riverside Dental", "10", "Test manager"),
    ]


def test_movement_pages_continue_across_centers(pair):
    first_page = read_json(pair.riverside.get("/lot-trace/movements", lot="L1", limit=2))

    movements = pair.riverside.list_items(
        "/lot-trace/movements", lot="L1", cursor=first_page["next_cursor"]
    )

    assert [movement["quantity"] for movement in movements] == ["-2", "10"]


def test_trace_links_the_active_recall(pair):
    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")

    product = get_traced_products(pair.riverside)["Riverside Dental"]

    assert (product["recall_id"], product["can_recall"]) == (recall["id"], False)


def test_unknown_lot_has_an_empty_trace(pair):
    assert get_traced_products(pair.riverside, "L%") == {}


def test_export_lists_the_movements_with_the_remainder(pair):
    assert read_export(pair.riverside, "Center", "Quantity", "Remaining", "Document") == [
        ("Riverside Dental", 10, 10, None),
        ("Riverside Dental", -2, 8, None),
        ("Riverside Dental", -3, 5, "TR-0001"),
        ("Northgate Medical", 3, 3, "TR-0001"),
    ]


def test_trace_omits_a_center_of_which_the_user_is_no_member(staff):
    assert list(get_traced_products(staff)) == ["Riverside Dental"]


def test_movements_omit_a_center_of_which_the_user_is_no_member(staff):
    movements = staff.list_items("/lot-trace/movements", lot="L1")

    assert {movement["center_name"] for movement in movements} == {"Riverside Dental"}


def test_export_omits_a_center_of_which_the_user_is_no_member(staff):
    assert set(read_export(staff, "Center")) == {("Riverside Dental",)}


def test_other_organization_finds_nothing(other_organization_admin):
    assert get_traced_products(other_organization_admin) == {}
