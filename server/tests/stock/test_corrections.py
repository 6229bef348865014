from tests.support.api import get_lot_quantities, read_error, read_json, record_entry


def post_discard(client, product, quantity, **fields):
    body = {"product_id": product["id"], "quantity": quantity, "reason": "damaged", **fields}
    return client.post("/movements/discard", body)


def post_lot_correction(client, product, **fields):
    body = {"product_id": product["id"], "new_expiry_date": None, **fields}
    return client.post("/movements/lot-correction", body)


def test_discard_is_an_adjustment_with_its_reason(staff, product):
    record_entry(staff, product, 5)

    (movement,) = read_json(post_discard(staff, product, 2, reason="waste"))["movements"]

    assert (movement["type"], movement["reason"], movement["quantity"]) == (
        "adjustment",
        "waste",
        "-2",
    )


def test_discard_spreads_over_the_batches_of_the_lot_oldest_first(staff, product):
    record_entry(staff, product, 4, lot="L1")
    newer_batch_id = record_entry(staff, product, 2, lot="L1")["movements"][0]["batch_id"]

    post_discard(staff, product, 5, lot="L1")

    (batch,) = staff.list_items("/batches")
    assert (batch["id"], batch["quantity"]) == (newer_batch_id, "1")


def test_discard_takes_nothing_from_the_same_lot_with_another_expiry(staff, product):
    record_entry(staff, product, 2, lot="L1", expiry_date="2028-01-31")
    record_entry(staff, product, 9, lot="L1", expiry_date="2029-01-31")

    response = post_discard(staff, product, 3, lot="L1", expiry_date="2028-01-31")

    assert response.json()["detail"] == "Only 2 available"


def test_correction_moves_the_whole_lot(manager, product):
    record_entry(manager, product, 4, lot="L1")
    record_entry(manager, product, 2, lot="L1")

    post_lot_correction(manager, product, lot="L1", new_lot="L7", new_expiry_date="2029-04-30")

    (lot,) = manager.list_items("/lots")
    assert (lot["lot"], lot["expiry_date"], lot["quantity"]) == ("L7", "2029-04-30", "6")


def test_correction_moves_a_given_quantity(manager, product):
    record_entry(manager, product, 6, lot="L1")

    post_lot_correction(manager, product, lot="L1", new_lot="L7", quantity=2)

    assert get_lot_quantities(manager, product) == {"L1": "4", "L7": "2"}


def test_history_shows_the_correction(manager, product):
    record_entry(manager, product, 4, lot="L1")

    post_lot_correction(manager, product, lot="L1", new_lot="L7")

    movements = manager.list_items("/movements", type="adjustment")
    assert [(row["reason"], row["lot"], row["quantity"]) for row in movements] == [
        ("lot_correction", "L7", "4"),
        ("lot_correction", "L1", "-4"),
    ]


def test_correction_of_a_lot_without_stock_is_not_found(manager, product):
    response = post_lot_correction(manager, product, lot="L1", new_lot="L7")

    assert read_error(response) == (404, "lot_not_found")


def test_staff_cannot_correct_a_lot(staff, product):
    response = post_lot_correction(staff, product, lot="L1", new_lot="L7")

    assert read_error(response) == (403, "manager_required")
