from typing import get_args

import pytest

from lotwise.models.export_texts import LABELS
from lotwise.models.stock import AdjustmentReason, MovementType
from lotwise.spreadsheets import movement_export
from tests.spreadsheets.api import download_rows, import_file, list_product_values
from tests.spreadsheets.files import load_first_sheet, save_workbook
from tests.support.api import create_product, read_error, read_json, record_entry, record_exit

PRODUCT_FIELDS = (
    *("name", "sku", "barcodes", "unit", "min_level", "max_level"),
    *("supplier_id", "supplier_sku", "pack_size", "total_quantity"),
)
TODAY = {"start_date": "2027-01-11", "end_date": "2027-01-11"}


@pytest.fixture
def stocked_manager(manager):
    supplier = read_json(manager.post("/suppliers", {"name": "Clínica Norte"}))
    gauze = create_product(
        manager,
        name="=1+1",
        sku="00123",
        barcodes=[{"code": f"00{number}", "unit_count": number} for number in range(1, 8)],
        min_level="1.25",
        max_level=1500,
        supplier_id=supplier["id"],
        supplier_sku="0077",
        pack_size=5,
    )
    record_entry(manager, gauze, "1.234", lot="0042", expiry_date="2029-03-04")
    record_entry(manager, gauze, 3)
    create_product(manager, name="Masks", unit="jar")
    return manager


def list_batch_values(client):
    batches = client.list_items("/batches")
    return [(batch["lot"], batch["expiry_date"], batch["quantity"]) for batch in batches]


@pytest.mark.parametrize("language", ["en", "es"])
def test_export_imports_into_an_empty_center_unchanged(
    stocked_manager, other_center_manager, language
):
    content = stocked_manager.get("/exports/stock", language=language).content

    import_file(other_center_manager, content)

    expected_products = list_product_values(stocked_manager, *PRODUCT_FIELDS)
    assert list_product_values(other_center_manager, *PRODUCT_FIELDS) == expected_products
    assert list_batch_values(other_center_manager) == list_batch_values(stocked_manager)


def test_export_imports_into_its_own_center_without_a_change(stocked_manager):
    report = import_file(stocked_manager, stocked_manager.get("/exports/stock").content)

    assert (report["unchanged_count"], report["lot_count"]) == (2, 0)


def test_export_holds_only_the_active_center(stocked_manager, other_center_manager):
    assert download_rows(other_center_manager, "/exports/stock") == []


def test_filled_template_is_imported(manager):
    sheet = load_first_sheet(manager.get("/exports/template").content)
    sheet.append(["Gauze", "G1"])

    import_file(manager, save_workbook(sheet.parent))

    assert list_product_values(manager, "name", "sku") == [("Gauze", "G1")]


def test_movement_row_has_lot_serial_number_code_and_user(staff):
    product = create_product(staff)
    record_entry(staff, product, 5, lot="0042")
    record_exit(staff, product, 2, serial_number="007", scanned_code="10AB\x1d21007")

    row = download_rows(staff, "/exports/movements", **TODAY)[1]

    assert (row["Type"], row["Quantity"], row["User"]) == ("Exit", -2, "Test staff")
    assert (row["Lot"], row["Serial number"]) == ("0042", "007")
    # XLSX stores a control character as an escape, which spreadsheet programs decode.
    assert row["Scanned code"] == "10AB_x001D_21007"


def test_movement_dates_are_in_the_center_time_zone(staff, clock):
    product = create_product(staff)
    record_entry(staff, product, 1)
    clock.advance(hours=14, minutes=30)
    record_entry(staff, product, 2)

    [row] = download_rows(
        staff, "/exports/movements", start_date="2027-01-12", end_date="2027-01-12"
    )

    assert f"{row['Date']:%F %R}" == "2027-01-12 00:30"


def test_reversed_date_range_is_refused(staff):
    response = staff.get("/exports/movements", start_date="2027-01-12", end_date="2027-01-11")

    assert read_error(response) == (422, "invalid_input")


def test_date_range_with_too_many_movements_is_refused(stocked_manager, monkeypatch):
    monkeypatch.setattr(movement_export, "MAX_MOVEMENT_COUNT", 1)

    response = stocked_manager.get("/exports/movements", **TODAY)

    assert read_error(response) == (422, "export_too_large")


def test_every_movement_type_and_reason_has_a_label():
    assert {*get_args(MovementType), *get_args(AdjustmentReason)} <= LABELS.keys()
