import pytest

from tests.support.api import (
    create_product,
    get_lot_quantities,
    read_error,
    read_json,
    record_entry,
)
from tests.support.centers import (
    post_cancellation,
    post_lifting,
    post_transfer,
    post_transfer_confirmation,
    recall_lot,
    send_to_northgate,
)


@pytest.fixture
def transfer(pair):
    record_entry(pair.riverside, pair.riverside_product, 10, lot="L1")
    return send_to_northgate(pair, 4)


def list_last_operation(client):
    movements = client.list_items("/movements")
    return [
        (movement["reason"], movement["quantity"])
        for movement in reversed(movements)
        if movement["operation_id"] == movements[0]["operation_id"]
    ]


def test_recalled_lot_cannot_be_sent(pair):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    response = post_transfer(
        pair.riverside, pair.northgate.center_id, pair.riverside_product, 1, lot="L1"
    )

    assert read_error(response) == (409, "lot_recalled")


def test_arriving_recalled_lot_is_withdrawn_in_the_same_operation(pair, transfer):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    read_json(post_transfer_confirmation(pair.northgate, transfer))

    assert list_last_operation(pair.northgate) == [("transfer_received", "4"), ("recall", "-4")]


def test_cancelled_recalled_lot_is_withdrawn_in_the_same_operation(pair, transfer):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    read_json(post_cancellation(pair.riverside, transfer))

    assert list_last_operation(pair.riverside) == [("transfer_cancelled", "4"), ("recall", "-4")]


def test_receiver_sees_that_a_line_was_recalled(pair, manager, transfer):
    recall_lot(manager, pair.riverside_product, "L1")

    assert read_json(pair.northgate.get(f"/transfers/{transfer['id']}"))["lines"][0]["is_recalled"]


def test_receiver_is_warned_of_its_own_recall(tenant, pair, transfer):
    receiver = tenant.create_user("manager", center_ids=[pair.northgate.center_id])
    recall_lot(receiver, pair.northgate_product, "L1")

    assert read_json(receiver.get(f"/transfers/{transfer['id']}"))["lines"][0]["is_recalled"]


def send_two_products_of_one_lot(pair):
    gloves = create_product(pair.riverside, name="Gloves", barcode="GLOVES")
    create_product(pair.northgate, name="Gloves", barcode="GLOVES")
    products = [pair.riverside_product, gloves]
    for product in products:
        record_entry(pair.riverside, product, 1, lot="L1")
    lines = [{"product_id": product["id"], "quantity": 1} for product in products]
    body = {"destination_center_id": str(pair.northgate.center_id), "lines": lines}
    return read_json(pair.riverside.post("/transfers", body))


def test_recall_does_not_mark_another_product_with_the_same_lot(pair):
    transfer = send_two_products_of_one_lot(pair)

    recall_lot(pair.riverside, pair.riverside_product, "L1")

    transfer = read_json(pair.northgate.get(f"/transfers/{transfer['id']}"))
    assert [line["is_recalled"] for line in transfer["lines"]] == [True, False]


def test_arrival_does_not_mark_another_product_with_the_same_lot(pair):
    transfer = send_two_products_of_one_lot(pair)
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    transfer = read_json(post_transfer_confirmation(pair.northgate, transfer))

    assert [line["is_recalled"] for line in transfer["lines"]] == [True, False]


def test_confirmation_reports_a_line_that_it_withdrew(pair, transfer):
    recall_lot(pair.riverside, pair.riverside_product, "L1")

    assert read_json(post_transfer_confirmation(pair.northgate, transfer))["lines"][0][
        "is_recalled"
    ]


def test_recall_follows_the_goods_into_a_center_that_it_did_not_cover(pair, manager, transfer):
    recall_lot(manager, pair.riverside_product, "L1")

    read_json(post_transfer_confirmation(pair.northgate, transfer))

    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {}
    assert [recall["lot"] for recall in pair.northgate.list_items("/recalls")] == ["L1"]


def test_lifting_restores_what_was_withdrawn_on_arrival(pair, transfer):
    recall = recall_lot(pair.riverside, pair.riverside_product, "L1")
    read_json(post_transfer_confirmation(pair.northgate, transfer))

    read_json(post_lifting(pair.riverside, recall))

    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {"L1": "4"}


def test_lot_whose_recall_was_lifted_in_transit_arrives_normally(pair, transfer):
    read_json(
        post_lifting(pair.riverside, recall_lot(pair.riverside, pair.riverside_product, "L1"))
    )

    read_json(post_transfer_confirmation(pair.northgate, transfer))

    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {"L1": "4"}
