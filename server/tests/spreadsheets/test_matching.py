import pytest

from tests.spreadsheets.api import import_file, list_error_codes, list_product_values
from tests.support.api import create_product, read_json, record_entry


def test_sku_matches_whatever_its_case(manager):
    create_product(manager, name="Gauze", sku="G1")

    report = import_file(manager, "Name,SKU\nSterile gauze,g1")

    assert report["updated_count"] == 1
    assert list_product_values(manager, "name", "sku") == [("Sterile gauze", "G1")]


def test_barcode_matches_when_the_sku_is_unknown(manager):
    create_product(manager, barcode="08412345678905")

    import_file(manager, "Name,SKU,EAN\nGauze,G1,8412345678905")

    assert list_product_values(manager, "sku") == [("G1",)]


def test_name_matches_when_the_row_has_no_code(manager):
    create_product(manager, name="Gasa estéril")

    import_file(manager, "Name,Min,Max\nGASA ESTERIL,2,8")

    assert list_product_values(manager, "name", "min_level") == [("Gasa estéril", "2")]


def test_name_does_not_match_when_the_row_has_a_code(manager):
    create_product(manager, name="Gauze")

    assert import_file(manager, "Name,SKU\nGauze,G2")["created_count"] == 1


def test_name_of_several_products_is_an_error(manager):
    create_product(manager, name="Gauze")
    create_product(manager, name="Gauze")

    assert list_error_codes(manager, "Name\nGauze") == [(2, "ambiguous_name")]


def test_deleted_product_does_not_match(manager):
    product = create_product(manager, sku="G1", barcode="B1")
    manager.delete(f"/products/{product['id']}")

    assert import_file(manager, "Name,SKU,Barcode\nGauze,G1,B1")["created_count"] == 1


def test_empty_cell_erases_nothing(manager):
    create_product(manager, name="Gauze", sku="G1", barcode="B1", min_level=2, max_level=8)

    import_file(manager, "Name,SKU,Barcode,Min,Max,Pack size\n,G1,,,,5")

    fields = ("name", "barcode", "min_level", "max_level", "pack_size")
    assert list_product_values(manager, *fields) == [("Gauze", "B1", "2", "8", "5")]


def test_further_barcodes_are_added_with_their_unit_counts(manager):
    create_product(manager, sku="G1", barcode="B1")

    import_file(manager, "Name,SKU,Barcode 2,Units per barcode 2\nGauze,G1,B2,10")

    [product] = manager.list_items("/products")
    assert [(item["code"], item["unit_count"]) for item in product["barcodes"]] == [
        ("B1", "1"),
        ("B2", "10"),
    ]


def test_product_keeps_its_supplier_among_several_of_that_name(manager):
    manager.post("/suppliers", {"name": "Norte"})
    supplier = read_json(manager.post("/suppliers", {"name": "Norte"}))
    create_product(manager, name="Gauze", supplier_id=supplier["id"])

    import_file(manager, "Name,Supplier,Pack size\nGauze,Norte,5")

    assert list_product_values(manager, "supplier_id") == [(supplier["id"],)]


def test_unit_of_a_product_with_movements_cannot_change(manager):
    record_entry(manager, create_product(manager, name="Gauze", unit="pack"), 1)

    assert list_error_codes(manager, "Name,Unit\nGauze,box") == [(2, "unit_locked")]


def test_recalled_lot_is_an_error(manager):
    product = create_product(manager, name="Gauze")
    read_json(manager.post("/recalls", {"product_id": product["id"], "lot": "L1"}))

    assert list_error_codes(manager, "Name,Quantity,Lot\nGauze,4,l1") == [(2, "lot_recalled")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("Name,SKU\n,G1", (2, "name_missing")),
        ("Name,Min,Max\nGauze,5,", (2, "max_level_missing")),
        ("Name,Min,Max\nGauze,10,5", (2, "max_level_too_low")),
        ("Name,SKU\nGauze,G1\nMasks,G1", (3, "conflicting_value")),
        ("Name,Barcode,Unit count\nGauze,B1,5\nGauze,B1,6", (3, "conflicting_value")),
        ("Name,SKU,Barcode\nGauze,G1,B1\nMasks,M1,B1", (3, "barcode_in_use")),
        (
            "Name,SKU,Barcode" + "".join(f"\nA,G1,B{n}" for n in range(21)),
            (22, "too_many_barcodes"),
        ),
    ],
)
def test_row_that_breaks_a_product_rule_is_an_error(manager, content, expected_error):
    assert list_error_codes(manager, content) == [expected_error]
