from uuid import uuid4

from tests.support.api import get_total_quantity, read_error, read_json, record_entry
from tests.support.centers import (
    BARCODE,
    create_center_pair,
    post_cancellation,
    post_transfer_confirmation,
    send_to_northgate,
)


def send_ten_packs(pair):
    record_entry(pair.riverside, pair.riverside_product, 10, lot="L1", expiry_date="2027-05-31")
    return send_to_northgate(pair, 10)


def get_created_product(pair):
    products = pair.northgate.list_items("/products")
    return next(product for product in products if product["id"] != pair.northgate_product["id"])


def test_exact_match_arrives_with_its_lot_and_expiry(pair):
    read_json(post_transfer_confirmation(pair.northgate, send_ten_packs(pair)))

    [lot] = pair.northgate.list_items("/lots", product_id=pair.northgate_product["id"])
    assert (lot["lot"], lot["expiry_date"], lot["quantity"]) == ("L1", "2027-05-31", "10")


def test_sender_sees_that_the_transfer_was_received(pair):
    transfer = send_ten_packs(pair)

    read_json(post_transfer_confirmation(pair.northgate, transfer))

    assert read_json(pair.riverside.get(f"/transfers/{transfer['id']}"))["status"] == "received"


def test_receiver_is_offered_the_match_by_sku(tenant):
    pair = create_center_pair(tenant, barcode=None)

    transfer = read_json(pair.northgate.get(f"/transfers/{send_ten_packs(pair)['id']}"))

    match = transfer["lines"][0]["match"]
    assert (match["kind"], match["product_id"]) == ("proposed", pair.northgate_product["id"])


def test_proposed_match_is_not_accepted_unless_named(tenant):
    pair = create_center_pair(tenant, barcode=None)

    response = post_transfer_confirmation(pair.northgate, send_ten_packs(pair))

    assert read_error(response) == (422, "transfer_line_unmatched")


def test_named_product_receives_the_stock(tenant):
    pair = create_center_pair(tenant, barcode=None)

    post_transfer_confirmation(
        pair.northgate, send_ten_packs(pair), product_id=pair.northgate_product["id"]
    )

    assert get_total_quantity(pair.northgate, pair.northgate_product) == "10"


def test_another_unit_needs_the_receivers_quantity(tenant):
    pair = create_center_pair(tenant, unit="box")
    product_id = pair.northgate_product["id"]

    response = post_transfer_confirmation(
        pair.northgate, send_ten_packs(pair), product_id=product_id
    )

    assert read_error(response) == (422, "transfer_quantity_required")


def test_another_unit_posts_the_receivers_quantity(tenant):
    pair = create_center_pair(tenant, unit="box")
    product_id = pair.northgate_product["id"]

    post_transfer_confirmation(
        pair.northgate, send_ten_packs(pair), product_id=product_id, quantity=2
    )

    assert get_total_quantity(pair.northgate, pair.northgate_product) == "2"


def test_same_unit_refuses_another_quantity(pair):
    product_id = pair.northgate_product["id"]

    response = post_transfer_confirmation(
        pair.northgate, send_ten_packs(pair), product_id=product_id, quantity=12
    )

    assert read_error(response) == (422, "invalid_input")


def test_receiver_creates_a_missing_product(tenant):
    pair = create_center_pair(tenant, sku="OTHER", barcode=None)

    post_transfer_confirmation(pair.northgate, send_ten_packs(pair), create_product=True)

    product = get_created_product(pair)
    assert (product["sku"], product["barcode"], product["total_quantity"]) == (
        "GAU-10",
        BARCODE,
        "10",
    )


def test_created_product_leaves_out_the_codes_in_use(tenant):
    pair = create_center_pair(tenant, unit="box")

    post_transfer_confirmation(pair.northgate, send_ten_packs(pair), create_product=True)

    product = get_created_product(pair)
    assert (product["sku"], product["barcode"]) == ("P-00001", None)


def test_two_lots_of_a_missing_product_create_it_once(tenant):
    pair = create_center_pair(tenant, sku="OTHER", barcode=None)
    record_entry(pair.riverside, pair.riverside_product, 1, lot="L1")
    record_entry(pair.riverside, pair.riverside_product, 1, lot="L2")
    transfer = send_to_northgate(pair, 2)
    choices = [{"line_id": line["id"], "create_product": True} for line in transfer["lines"]]

    pair.northgate.post(f"/transfers/{transfer['id']}/confirm", {"lines": choices})

    assert get_created_product(pair)["total_quantity"] == "2"


def test_unknown_line_is_refused_by_name(pair):
    transfer = send_ten_packs(pair)
    body = {"lines": [{"line_id": str(uuid4()), "create_product": True}]}

    response = pair.northgate.post(f"/transfers/{transfer['id']}/confirm", body)

    assert response.json()["params"] == {"field": "lines.0.line_id"}


def test_cancelled_transfer_cannot_be_confirmed(pair):
    transfer = send_ten_packs(pair)
    read_json(post_cancellation(pair.riverside, transfer))

    response = post_transfer_confirmation(pair.northgate, transfer)

    assert read_error(response) == (409, "transfer_already_cancelled")
