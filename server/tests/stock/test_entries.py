import pytest

from tests.support.api import get_total_quantity, read_error, read_json, record_entry


def post_entry(client, product, quantity, **fields):
    return client.post(
        "/movements/entry", {"product_id": product["id"], "quantity": quantity, **fields}
    )


def test_entry_creates_a_batch_with_lot_and_expiry(staff, product):
    record_entry(staff, product, 4, lot="L1", expiry_date="2029-04-30")

    (batch,) = staff.list_items("/batches", product_id=product["id"])
    assert (batch["lot"], batch["expiry_date"], batch["quantity"]) == ("L1", "2029-04-30", "4")


def test_entry_records_the_user_and_the_scanned_package(staff, product):
    record_entry(staff, product, 1, scanned_code="+E742GZ104511", serial_number="SN1")

    (movement,) = staff.list_items("/movements")
    assert movement["user_id"] == str(staff.user_id)
    assert (movement["scanned_code"], movement["serial_number"]) == ("+E742GZ104511", "SN1")


def test_lot_and_expiry_are_optional(staff, product):
    assert record_entry(staff, product, 3, lot=None)["total_quantity"] == "3"


def test_each_receipt_is_its_own_batch(staff, product):
    record_entry(staff, product, 4, lot="L1")
    record_entry(staff, product, 2, lot="L1")

    assert [batch["quantity"] for batch in staff.list_items("/batches")] == ["4", "2"]


def test_receipts_of_one_lot_are_one_row(staff, product):
    record_entry(staff, product, 4, lot="L1")
    record_entry(staff, product, 2, lot="L1")

    assert [lot["quantity"] for lot in staff.list_items("/lots")] == ["6"]


@pytest.mark.parametrize("quantity", ["1,5", "1.5", 1.5, "1.500"])
def test_quantity_accepts_a_decimal_comma_or_point(staff, product, quantity):
    assert record_entry(staff, product, quantity)["total_quantity"] == "1.5"


def test_quantities_add_up_exactly(staff, product):
    record_entry(staff, product, 0.1)

    assert record_entry(staff, product, 0.2)["total_quantity"] == "0.3"


@pytest.mark.parametrize(
    "quantity", [0, -3, "1,2,3", "0.0001", "NaN", "1e12", "1_0", True, None, ""]
)
def test_invalid_quantity_is_refused_by_name(staff, product, quantity):
    response = post_entry(staff, product, quantity)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "quantity"})


@pytest.mark.parametrize("expiry_date", ["2029-02-30", "04/29", 1871942400, "2029-04-27T00:00:00Z"])
def test_invalid_expiry_date_is_refused_by_name(staff, product, expiry_date):
    response = post_entry(staff, product, 1, expiry_date=expiry_date)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "expiry_date"})


def test_past_expiry_needs_confirmation(staff, product):
    response = post_entry(staff, product, 1, expiry_date="2027-01-10")

    assert read_error(response) == (422, "past_expiry_unconfirmed")
    assert get_total_quantity(staff, product) == "0"


def test_confirmed_past_expiry_is_added(staff, product):
    response = post_entry(staff, product, 1, expiry_date="2027-01-10", confirm_expired=True)

    assert read_json(response)["total_quantity"] == "1"


def test_product_of_another_center_is_not_found(other_center_manager, product):
    assert read_error(post_entry(other_center_manager, product, 1)) == (404, "product_not_found")
