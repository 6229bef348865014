from tests.support.api import get_lot_quantities, read_error, read_json, record_entry
from tests.support.centers import (
    post_cancellation,
    post_transfer,
    post_transfer_confirmation,
    send_to_northgate,
)
from tests.support.pushes import list_queued_pushes


def record_two_lots(pair):
    record_entry(pair.riverside, pair.riverside_product, 5, lot="MAY", expiry_date="2027-05-31")
    record_entry(pair.riverside, pair.riverside_product, 5, lot="MAR", expiry_date="2027-03-31")


def get_sent_quantities(transfer):
    return {line["lot"]: line["quantity"] for line in transfer["lines"]}


def test_transfer_takes_the_earliest_expiry_first(pair):
    record_two_lots(pair)

    transfer = send_to_northgate(pair, 7)

    assert get_sent_quantities(transfer) == {"MAR": "5", "MAY": "2"}
    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"MAY": "3"}


def test_transfer_takes_the_named_lot(pair):
    record_two_lots(pair)

    assert get_sent_quantities(send_to_northgate(pair, 4, lot="may")) == {"MAY": "4"}


def test_named_expiry_distinguishes_stock_without_a_lot(pair):
    record_entry(pair.riverside, pair.riverside_product, 5, expiry_date="2027-03-31")
    record_entry(pair.riverside, pair.riverside_product, 5)

    transfer = send_to_northgate(pair, 2, lot="", expiry_date=None)

    assert [line["expiry_date"] for line in transfer["lines"]] == [None]


def test_fefo_line_leaves_the_lot_that_another_line_names(pair):
    record_two_lots(pair)
    line = {"product_id": pair.riverside_product["id"], "quantity": 4}
    body = {
        "destination_center_id": str(pair.northgate.center_id),
        "lines": [line, line | {"lot": "MAR"}],
    }

    transfer = read_json(pair.riverside.post("/transfers", body))

    assert get_sent_quantities(transfer) == {"MAR": "5", "MAY": "3"}


def test_transfer_skips_expired_stock(pair, clock):
    record_two_lots(pair)
    clock.advance(days=90)

    assert get_sent_quantities(send_to_northgate(pair, 2)) == {"MAY": "2"}


def test_short_stock_names_the_line(pair):
    record_two_lots(pair)

    response = post_transfer(pair.riverside, pair.northgate.center_id, pair.riverside_product, 11)

    assert response.json()["detail"] == "Only 10 available"
    assert response.json()["params"]["field"] == "lines.0.quantity"


def test_short_stock_sends_nothing(pair):
    record_two_lots(pair)

    post_transfer(pair.riverside, pair.northgate.center_id, pair.riverside_product, 11)

    assert pair.riverside.list_items("/transfers") == []


def test_stock_in_transit_is_not_at_the_destination(pair):
    record_two_lots(pair)

    transfer = send_to_northgate(pair, 7)

    assert transfer["status"] == "in_transit"
    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {}


def test_destination_managers_are_notified(pair, database):
    record_two_lots(pair)

    transfer = send_to_northgate(pair, 1)

    assert list_queued_pushes(database, pair.northgate.center_id) == [
        {
            "kind": "transfer_incoming",
            "transfer_id": transfer["id"],
            "source_center_name": "Riverside Dental",
        }
    ]


def test_both_centers_get_a_live_event(pair, publisher):
    record_two_lots(pair)

    send_to_northgate(pair, 1)

    center_ids = {event.center_id for event in publisher.events if event.resource == "transfers"}
    assert center_ids == {pair.riverside.center_id, pair.northgate.center_id}


def test_repeated_request_sends_once(pair):
    record_two_lots(pair)
    body = {
        "destination_center_id": str(pair.northgate.center_id),
        "lines": [{"product_id": pair.riverside_product["id"], "quantity": 5}],
    }

    for _ in range(2):
        read_json(pair.riverside.post("/transfers", body, headers={"Idempotency-Key": "send-1"}))

    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"MAY": "5"}


def test_center_cannot_send_to_itself(pair):
    response = post_transfer(pair.riverside, pair.riverside.center_id, pair.riverside_product, 1)

    assert response.json()["params"] == {"field": "destination_center_id"}


def test_cancelling_returns_the_stock_to_its_lots(pair):
    record_two_lots(pair)
    transfer = send_to_northgate(pair, 7)

    cancelled_transfer = read_json(post_cancellation(pair.riverside, transfer))

    assert cancelled_transfer["status"] == "cancelled"
    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"MAR": "5", "MAY": "5"}


def test_received_transfer_cannot_be_cancelled(pair):
    record_two_lots(pair)
    transfer = send_to_northgate(pair, 7)
    read_json(post_transfer_confirmation(pair.northgate, transfer))

    response = post_cancellation(pair.riverside, transfer)

    assert read_error(response) == (409, "transfer_already_received")


def test_transfer_movement_cannot_be_undone(pair):
    record_two_lots(pair)
    send_to_northgate(pair, 1)
    operation_id = pair.riverside.list_items("/movements")[0]["operation_id"]

    response = pair.riverside.post("/movements/reversal", {"operation_id": operation_id})

    assert read_error(response) == (409, "not_reversible")


def test_list_filters_by_direction(pair):
    record_two_lots(pair)
    transfer = send_to_northgate(pair, 1)

    incoming_transfers = pair.northgate.list_items("/transfers", direction="incoming")

    assert [incoming["id"] for incoming in incoming_transfers] == [transfer["id"]]
    assert pair.riverside.list_items("/transfers", direction="incoming") == []


def test_list_pages_newest_first(pair):
    record_two_lots(pair)
    send_to_northgate(pair, 1)
    send_to_northgate(pair, 1)

    first_page = read_json(pair.riverside.get("/transfers", limit=1))
    second_page = read_json(pair.riverside.get("/transfers", cursor=first_page["next_cursor"]))

    numbers = [transfer["number"] for transfer in first_page["items"] + second_page["items"]]
    assert numbers == ["TR-0002", "TR-0001"]
