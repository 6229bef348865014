import pytest

from tests.support.api import create_product, read_error, read_json, run_concurrently
from tests.support.pushes import list_queued_pushes


def test_created_product_is_returned_with_zero_stock(manager):
    product = create_product(manager, name="Gloves", sku="GLV", min_level="1,5", max_level=40)

    stored_product = read_json(manager.get(f"/products/{product['id']}"))

    expected_fields = {"sku": "GLV", "min_level": "1.5", "max_level": "40", "total_quantity": "0"}
    assert stored_product.items() >= expected_fields.items()


@pytest.mark.parametrize(("min_level", "max_level"), [(10, 5), (10, 10), (10, None)])
def test_maximum_not_above_minimum_saves_nothing(manager, min_level, max_level):
    body = {"name": "Gloves", "min_level": min_level, "max_level": max_level}

    response = manager.post("/products", body)

    assert read_error(response) == (422, "invalid_levels")
    assert manager.list_items("/products") == []


def test_product_created_by_staff_has_no_levels(staff):
    product = create_product(staff)

    assert (product["min_level"], product["max_level"]) == ("0", None)


def test_staff_cannot_create_a_product_with_levels(staff):
    response = staff.post("/products", {"name": "Gloves", "min_level": 1, "max_level": 5})

    assert read_error(response) == (403, "manager_required")


def test_blank_sku_is_unique_in_the_organization(manager, other_center_manager):
    products = [create_product(manager, sku=" "), create_product(other_center_manager)]

    assert [product["sku"] for product in products] == ["P-00001", "P-00002"]


def test_generated_sku_skips_one_that_a_user_typed(manager):
    create_product(manager, sku="p-00001")

    assert create_product(manager)["sku"] == "P-00002"


def test_generated_sku_skips_one_typed_in_another_center(manager, other_center_manager):
    create_product(other_center_manager, sku="P-00001")

    assert create_product(manager)["sku"] == "P-00002"


def test_generated_sku_ignores_another_organization(manager, other_organization_admin):
    create_product(other_organization_admin, sku="P-00001")

    assert create_product(manager)["sku"] == "P-00001"


def test_sku_conflict_ignores_case_and_names_the_existing_product(manager):
    create_product(manager, name="Gloves", sku="GLV")

    response = manager.post("/products", {"name": "Masks", "sku": "glv"})

    assert read_error(response) == (409, "sku_in_use")
    assert response.json()["detail"] == "SKU GLV already belongs to Gloves"


def test_barcode_conflict_compares_normalized_codes_and_names_the_existing_product(manager):
    create_product(manager, name="Gloves", barcode="8437719042656")

    response = manager.post("/products", {"name": "Masks", "barcode": "(01)08437719042656(10)A"})

    assert read_error(response) == (409, "barcode_in_use")
    assert response.json()["params"]["product_name"] == "Gloves"


def test_simultaneous_creations_with_one_barcode_have_one_winner(manager):
    def post_product(sku):
        return manager.post("/products", {"name": "Gloves", "sku": sku, "barcode": "GLV"})

    responses = run_concurrently(lambda: post_product("A"), lambda: post_product("B"))

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_another_center_can_use_the_same_sku_and_barcode(manager, other_center_manager):
    create_product(manager, sku="GLV", barcode="GLV-1")

    assert create_product(other_center_manager, sku="GLV", barcode="GLV-1")["sku"] == "GLV"


def test_barcode_is_the_first_of_several(manager):
    barcodes = [{"code": "UNIT", "unit_count": "1"}, {"code": "BOX", "unit_count": "0.3"}]

    product = create_product(manager, barcodes=barcodes)

    assert (product["barcode"], product["barcodes"]) == ("UNIT", barcodes)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"barcode": "+E742GZ10451A"}, "barcode"),
        ({"barcodes": [{"code": "A"}, {"code": " A"}]}, "barcodes.1.code"),
        ({"barcodes": [{"code": "A", "unit_count": 0}]}, "barcodes.0.unit_count"),
        ({"barcode": "A", "barcodes": [{"code": "B"}]}, "body"),
        ({"name": " "}, "name"),
    ],
)
def test_invalid_input_names_the_field(manager, fields, expected_field):
    response = manager.post("/products", {"name": "Gloves", **fields})

    assert (response.status_code, response.json()["params"]["field"]) == (422, expected_field)


def test_repeated_request_creates_one_product(manager):
    for _ in range(2):
        read_json(manager.post("/products", {"name": "Gloves"}, headers={"Idempotency-Key": "a"}))

    assert len(manager.list_items("/products")) == 1


def test_product_created_below_its_minimum_has_an_alert_and_no_push(database, manager):
    create_product(manager, min_level=10, max_level=30)

    assert len(manager.list_items("/alerts")) == 1
    assert list_queued_pushes(database, manager.center_id) == []
