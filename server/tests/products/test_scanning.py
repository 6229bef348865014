from datetime import UTC, datetime
from urllib.parse import quote
from uuid import UUID

import pytest

from lotwise.models.recall import Recall
from tests.support.api import create_product, read_error, read_json
from tests.support.delivery_notes import build_line, create_note
from tests.support.orders import create_order, create_sent_order, receive_order

GTIN = "08437719042656"
DATA_MATRIX = f"01{GTIN}1729043010LD4471"
SECONDARY_CODE = "]C11728022910S7730"


def look_up(client, code, **params):
    return client.get(f"/products/by-barcode/{quote(code, safe='')}", **params)


def insert_recall(tenant, user, product, lot, **fields):
    recall = Recall(
        center_id=tenant.center_id,
        product_id=UUID(product["id"]),
        lot=lot,
        lot_key=lot.lower(),
        created_by=user.user_id,
        created_at=datetime(2027, 1, 4, tzinfo=UTC),
        **fields,
    )
    return str(tenant.insert_record(recall).id)


@pytest.fixture
def product(staff):
    return create_product(staff, barcodes=[{"code": "UNIT"}, {"code": GTIN, "unit_count": 10}])


def test_medical_code_returns_the_product_with_lot_and_expiry(staff, product):
    result = read_json(look_up(staff, DATA_MATRIX))

    assert result.items() >= product.items()
    assert (result["scan"]["lot"], result["scan"]["expiry_date"]) == ("LD4471", "2029-04-30")


@pytest.mark.parametrize(
    ("stored_code", "scanned_code"),
    [
        pytest.param("E742GZ10451", "+E742GZ10451/$$3281031K100B/", id="slash and plus"),
        pytest.param("E742GZ10451", "+E742GZ10451/$$3281031K189Z ", id="trailing space"),
        pytest.param(GTIN, f"\x1d01{GTIN}10B1721\x1d17300615", id="group separator"),
        pytest.param(GTIN, f"https://id.gs1.org/01/{GTIN}/10/A17?17=300930", id="URL"),
        pytest.param("GAUZE-10", " GAUZE-10\r\n", id="line end"),
        pytest.param("8437719042659", "8437719042659", id="in-house number like a GTIN"),
        pytest.param("00000001234565", "01234565", id="EAN-8 that is also a UPC-E"),
    ],
)
def test_scanned_text_finds_the_stored_code(staff, stored_code, scanned_code):
    product = create_product(staff, barcode=stored_code)

    assert read_json(look_up(staff, scanned_code))["id"] == product["id"]


@pytest.mark.usefixtures("product")
def test_quantities_follow_the_scanned_barcode(staff):
    result = read_json(look_up(staff, f"(02){GTIN}(37)4"))

    assert (result["unit_count"], result["entry_quantity"]) == ("10", "40")


def test_unknown_code_returns_the_code_to_store(staff):
    response = look_up(staff, DATA_MATRIX)

    assert read_error(response) == (404, "unknown_barcode")
    assert response.json()["params"] == {"product_code": GTIN}


@pytest.mark.usefixtures("product")
def test_code_of_another_center_is_unknown(other_center_manager):
    assert read_error(look_up(other_center_manager, GTIN)) == (404, "unknown_barcode")


@pytest.mark.parametrize("code", ["8437719042659", "+E742GZ10451A"])
def test_wrong_check_digit_without_an_exact_match_is_invalid(staff, code):
    assert read_error(look_up(staff, code)) == (422, "invalid_barcode")


def test_secondary_barcode_alone_identifies_no_product(staff):
    assert read_error(look_up(staff, SECONDARY_CODE)) == (422, "missing_product_code")


@pytest.mark.usefixtures("product")
def test_secondary_code_adds_lot_and_expiry(staff):
    scan = read_json(look_up(staff, GTIN, secondary_code=SECONDARY_CODE))["scan"]

    assert (scan["lot"], scan["expiry_date"]) == ("S7730", "2028-02-29")


@pytest.mark.usefixtures("product")
def test_secondary_code_of_another_product_is_refused(staff):
    response = look_up(staff, GTIN, secondary_code="54713826")

    assert read_error(response) == (422, "label_mismatch")


def test_recalled_lot_is_reported(tenant, staff, product):
    recall_id = insert_recall(tenant, staff, product, "ld4471")

    assert read_json(look_up(staff, DATA_MATRIX))["recall_id"] == recall_id


def test_lifted_recall_and_other_lots_are_not_reported(tenant, staff, product):
    insert_recall(tenant, staff, product, "LD4471", lifted_at=datetime(2027, 1, 5, tzinfo=UTC))
    insert_recall(tenant, staff, product, "OTHER")

    assert read_json(look_up(staff, DATA_MATRIX))["recall_id"] is None


def test_pending_note_is_reported(staff, supplier, product):
    note = create_note(staff, supplier, build_line(product, 1), note_number="A-1")

    assert read_json(look_up(staff, GTIN))["pending_note"] == {"id": note["id"], "number": "A-1"}


def test_open_order_is_reported(manager, supplier, product):
    order = create_sent_order(manager, supplier, (product, 10))

    assert read_json(look_up(manager, GTIN))["open_order"] == {
        "id": order["id"],
        "number": "PO-0001",
    }


def test_draft_and_fully_received_line_are_not_open_documents(manager, supplier, product):
    create_order(manager, supplier, (product, 10))
    order = create_sent_order(manager, supplier, (product, 10), (create_product(manager), 1))
    receive_order(manager, order, 10)

    documents = read_json(manager.get(f"/products/{product['id']}/open-documents"))

    assert documents == {"pending_note": None, "open_order": None}


def test_parse_returns_the_fields_of_a_code(staff):
    scan = read_json(staff.get("/barcodes/parse", code="+E742GZ10451/$$8123290131L779L"))

    assert scan == {
        "format": "hibc",
        "product_code": "E742GZ10451",
        "lot": "L779",
        "expiry_date": "2029-01-31",
        "serial_number": None,
        "quantity": "12",
        "is_lot_ambiguous": False,
    }


def test_parse_refuses_an_invalid_code(staff):
    response = staff.get("/barcodes/parse", code="8437719042659")

    assert read_error(response) == (422, "invalid_barcode")
