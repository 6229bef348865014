import pytest

from lotwise.products.schemas import MAX_BARCODE_COUNT
from tests.support.api import create_product, read_error, read_json, record_entry
from tests.support.pushes import list_queued_pushes

TWO_BARCODES = [{"code": "UNIT", "unit_count": "1"}, {"code": "BOX", "unit_count": "10"}]


def patch_product(client, product, **fields):
    return client.patch(f"/products/{product['id']}", fields)


def link_barcode(client, product, code, **fields):
    return client.post(f"/products/{product['id']}/barcodes", {"code": code, **fields})


def test_omitted_fields_keep_their_values(manager):
    product = create_product(manager, min_level=1, max_level=5, barcodes=TWO_BARCODES)

    updated = read_json(patch_product(manager, product, name="Swabs"))

    assert updated == product | {"name": "Swabs", "updated_at": updated["updated_at"]}


def test_minimum_is_validated_against_the_stored_maximum(manager):
    product = create_product(manager, min_level=1, max_level=5)

    assert read_error(patch_product(manager, product, min_level=10)) == (422, "invalid_levels")


@pytest.mark.parametrize("fields", [{"min_level": 2}, {"max_level": 9}])
def test_staff_cannot_change_levels(manager, staff, fields):
    product = create_product(manager, min_level=1, max_level=5)

    assert read_error(patch_product(staff, product, **fields)) == (403, "manager_required")


def test_staff_can_save_a_form_whose_levels_are_unchanged(manager, staff):
    product = create_product(manager, min_level=1, max_level=5)

    response = patch_product(staff, product, name="Swabs", min_level="1", max_level="5")

    assert read_json(response)["name"] == "Swabs"


def test_saving_over_a_newer_edit_is_a_conflict(manager, admin):
    product = create_product(manager)
    read_json(patch_product(admin, product, name="A", expected_updated_at=product["updated_at"]))

    response = patch_product(manager, product, name="B", expected_updated_at=product["updated_at"])

    assert read_error(response) == (409, "edit_conflict")


def test_unit_can_change_before_the_first_movement(manager):
    product = create_product(manager, unit="pack")

    assert read_json(patch_product(manager, product, unit="box"))["unit"] == "box"


def test_unit_is_fixed_after_the_first_movement(manager):
    product = create_product(manager, unit="pack")
    record_entry(manager, product, 1)

    assert read_error(patch_product(manager, product, unit="box")) == (409, "unit_locked")


def test_sku_of_another_product_is_a_conflict(manager):
    create_product(manager, sku="GLV")

    response = patch_product(manager, create_product(manager), sku="GLV")

    assert read_error(response) == (409, "sku_in_use")


@pytest.mark.parametrize(
    ("fields", "expected_codes"),
    [
        ({"barcode": "NEW"}, ["NEW", "BOX"]),
        ({"barcode": None}, ["BOX"]),
        ({"barcodes": [{"code": "BOX"}, {"code": "UNIT"}]}, ["BOX", "UNIT"]),
        ({"barcodes": []}, []),
    ],
)
def test_barcode_fields_replace_the_first_or_all_barcodes(manager, fields, expected_codes):
    product = create_product(manager, barcodes=TWO_BARCODES)

    barcodes = read_json(patch_product(manager, product, **fields))["barcodes"]

    assert [barcode["code"] for barcode in barcodes] == expected_codes


def test_product_shows_its_supplier_name(manager, supplier, product):
    response = patch_product(manager, product, supplier_id=supplier["id"])

    assert read_json(response)["supplier_name"] == "Norte Dental Supply"


def test_supplier_of_another_organization_is_not_found(supplier, other_organization_admin):
    product = create_product(other_organization_admin)

    response = patch_product(other_organization_admin, product, supplier_id=supplier["id"])

    assert read_error(response) == (404, "supplier_not_found")


def test_product_of_another_center_is_not_found(manager, other_center_manager):
    response = patch_product(other_center_manager, create_product(manager), name="Swabs")

    assert read_error(response) == (404, "product_not_found")


def test_staff_link_another_barcode(staff):
    product = create_product(staff, barcode="UNIT")

    response = link_barcode(staff, product, "BOX", unit_count=10)

    assert read_json(response)["barcodes"] == TWO_BARCODES


def test_linking_the_barcode_of_another_product_is_a_conflict(staff):
    create_product(staff, barcode="BOX")

    assert read_error(link_barcode(staff, create_product(staff), "BOX")) == (409, "barcode_in_use")


def test_linking_beyond_the_barcode_limit_is_refused(staff):
    barcodes = [{"code": f"C{index}"} for index in range(MAX_BARCODE_COUNT)]
    product = create_product(staff, barcodes=barcodes)

    assert read_error(link_barcode(staff, product, "BOX")) == (422, "too_many_barcodes")


def test_edit_publishes_a_live_event(manager, publisher):
    product = create_product(manager)
    publisher.clear()

    read_json(patch_product(manager, product, name="Swabs"))

    assert [event.resource for event in publisher.events] == ["products"]


def test_raising_the_minimum_above_stock_opens_one_alert_and_one_push(database, manager):
    product = create_product(manager, min_level=10, max_level=30)
    record_entry(manager, product, 12)

    read_json(patch_product(manager, product, min_level=15))

    assert [alert["kind"] for alert in manager.list_items("/alerts")] == ["below_min"]
    assert len(list_queued_pushes(database, manager.center_id)) == 1
