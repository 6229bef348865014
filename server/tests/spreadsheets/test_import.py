import pytest

from tests.spreadsheets.api import import_file, list_product_values, post_import
from tests.support.api import (
    create_product,
    get_lot_quantities,
    read_error,
    read_json,
    record_entry,
    run_concurrently,
)

STOCK_FILE = """Name,SKU,Barcode,Unit,Min,Max,Supplier,Supplier SKU,Pack size,Quantity,Lot,Expiry
Gauze,G1,8412345678905,packs,10,40,Norte Dental,N-77,5,4,L1,2029-04-30
Gauze,G1,,,,,,,,2,L2,2026-12-31
Masks,,,,,,NORTE DENTAL,,,,,
"""
FILE_WITH_ERROR = "Name,Quantity\nGauze,4\nMasks,many"


def test_import_creates_a_product_with_every_field(manager):
    import_file(manager, STOCK_FILE)

    fields = ("sku", "barcode", "unit", "min_level", "max_level", "supplier_sku", "pack_size")
    expected_values = ("G1", "08412345678905", "pack", "10", "40", "N-77", "5")
    assert list_product_values(manager, *fields)[0] == expected_values


def test_product_with_only_a_name_gets_a_sku_and_no_levels(manager):
    import_file(manager, "Name\nMasks")

    assert list_product_values(manager, "sku", "min_level", "max_level") == [("P-00001", "0", None)]


def test_generated_sku_avoids_those_in_the_file(manager):
    import_file(manager, "Name,SKU\nGauze,\nMasks,P-00001")

    assert list_product_values(manager, "sku") == [("P-00002",), ("P-00001",)]


def test_imported_product_is_found_by_search(manager):
    import_file(manager, "Name\nGasa estéril")

    assert len(manager.list_items("/products", search="esteril")) == 1


def test_each_row_becomes_a_lot_of_opening_stock(manager):
    import_file(manager, STOCK_FILE)

    gauze = manager.list_items("/products")[0]
    assert get_lot_quantities(manager, gauze) == {"L2": "2", "L1": "4"}
    assert {item["reason"] for item in manager.list_items("/movements")} == {"opening_stock"}


def test_missing_supplier_is_created_once(manager):
    import_file(manager, STOCK_FILE)

    [supplier] = manager.list_items("/suppliers")
    assert supplier["name"] == "Norte Dental"
    assert list_product_values(manager, "supplier_id") == [(supplier["id"],)] * 2


def test_existing_supplier_is_reused(manager):
    supplier = read_json(manager.post("/suppliers", {"name": "Médical Été"}))

    import_file(manager, "Name,Supplier\nGauze,medical ete")

    assert list_product_values(manager, "supplier_id") == [(supplier["id"],)]


def test_dry_run_reports_the_counts(manager):
    report = import_file(manager, STOCK_FILE, dry_run=True)

    assert (report["created_count"], report["created_supplier_count"]) == (2, 1)
    assert (report["lot_count"], report["expired_lot_count"]) == (2, 1)


def test_dry_run_writes_nothing(manager):
    import_file(manager, STOCK_FILE, dry_run=True)

    assert manager.list_items("/products") == manager.list_items("/suppliers") == []


def test_importing_again_changes_nothing_and_says_so(manager):
    import_file(manager, STOCK_FILE)

    report = import_file(manager, STOCK_FILE)

    assert (report["unchanged_count"], report["ignored_lot_count"]) == (2, 2)
    assert list_product_values(manager, "total_quantity") == [("6",), ("0",)]


def test_opening_stock_is_added_only_to_products_without_movements(manager):
    record_entry(manager, create_product(manager, name="Gauze"), 1)
    create_product(manager, name="Masks")

    import_file(manager, "Name,Quantity\nGauze,50\nMasks,50")

    assert list_product_values(manager, "total_quantity") == [("1",), ("50",)]


def test_file_with_an_error_imports_nothing(manager):
    response = post_import(manager, FILE_WITH_ERROR)

    assert read_error(response) == (422, "spreadsheet_has_errors")
    assert 'Row 3, column Quantity: "many" is not a number' in response.json()["detail"]
    assert manager.list_items("/products") == []


def test_invalid_rows_are_skipped_on_request(manager):
    report = import_file(manager, FILE_WITH_ERROR, skip_invalid_rows=True)

    assert report["invalid_row_count"] == 1
    assert list_product_values(manager, "name") == [("Gauze",)]


def test_import_opens_alerts_without_a_push(manager, publisher):
    import_file(manager, "Name,Min,Max,Quantity\nGauze,10,20,4\nMasks,5,9,")

    assert len(manager.list_items("/alerts")) == 2
    assert publisher.tasks == []


def test_import_publishes_a_live_event(manager, publisher):
    import_file(manager, "Name\nGauze")

    assert "products" in {event.resource for event in publisher.events}


def test_retry_with_the_same_key_returns_the_first_report(manager):
    headers = {"Idempotency-Key": "first-import"}
    first_report = import_file(manager, STOCK_FILE, headers=headers)

    assert import_file(manager, STOCK_FILE, headers=headers) == first_report


def test_simultaneous_imports_add_the_stock_once(manager):
    run_concurrently(*[lambda: import_file(manager, "Name,Quantity\nGauze,4")] * 2)

    assert list_product_values(manager, "total_quantity") == [("4",)]


def test_import_ignores_the_products_of_another_center(manager, other_center_manager):
    import_file(other_center_manager, STOCK_FILE)

    assert import_file(manager, STOCK_FILE)["created_count"] == 2


@pytest.mark.parametrize("path", ["/imports/products", "/imports/products/layout"])
def test_staff_cannot_import(staff, path):
    response = staff.post(path, files={"file": ("stock", STOCK_FILE)})

    assert read_error(response) == (403, "manager_required")


@pytest.mark.parametrize("columns", ["name,price", "name,name"])
def test_invalid_column_list_is_refused(manager, columns):
    response = post_import(manager, STOCK_FILE, columns=columns)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "columns"})
