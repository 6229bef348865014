import pytest

from tests.support.api import read_error, read_json
from tests.support.orders import create_order_note, get_order, post_order_action, receive_order


@pytest.fixture
def partially_received_order(manager, sent_order):
    receive_order(manager, sent_order, 6)
    return sent_order


@pytest.mark.parametrize("order_fixture", ["draft", "sent_order"])
def test_order_without_receipts_can_be_cancelled(request, manager, order_fixture):
    order = request.getfixturevalue(order_fixture)

    assert read_json(post_order_action(manager, order, "cancel"))["status"] == "cancelled"


def test_partially_received_order_cannot_be_cancelled(manager, partially_received_order):
    response = post_order_action(manager, partially_received_order, "cancel")

    assert read_error(response) == (409, "order_status_conflict")


def test_order_with_a_pending_note_cannot_be_cancelled(manager, sent_order):
    create_order_note(manager, sent_order, 6)

    response = post_order_action(manager, sent_order, "cancel")

    assert read_error(response) == (409, "order_has_pending_note")


def test_closing_keeps_the_status(manager, partially_received_order):
    order = read_json(post_order_action(manager, partially_received_order, "close"))

    assert (order["status"], order["is_open"]) == ("partially_received", False)
    assert order["closed_at"] is not None


def test_closed_remainder_is_no_longer_on_order(manager, partially_received_order):
    assert get_order(manager, partially_received_order)["lines"][0]["on_order_quantity"] == "4"

    order = read_json(post_order_action(manager, partially_received_order, "close"))

    assert order["lines"][0]["on_order_quantity"] == "0"


def test_order_without_receipts_cannot_be_closed(manager, sent_order):
    response = post_order_action(manager, sent_order, "close")

    assert read_error(response) == (409, "order_status_conflict")


def test_order_with_a_pending_note_cannot_be_closed(manager, partially_received_order):
    create_order_note(manager, partially_received_order, 4)

    response = post_order_action(manager, partially_received_order, "close")

    assert read_error(response) == (409, "order_has_pending_note")


def test_admin_deletes_a_draft(admin, draft):
    admin.delete(f"/orders/{draft['id']}")

    assert admin.list_items("/orders") == []


def test_admin_deletes_a_cancelled_order(admin, sent_order):
    post_order_action(admin, sent_order, "cancel")

    admin.delete(f"/orders/{sent_order['id']}")

    assert admin.list_items("/orders") == []


def test_manager_cannot_delete_an_order(manager, draft):
    assert manager.delete(f"/orders/{draft['id']}").status_code == 403


def test_sent_order_cannot_be_deleted(admin, sent_order):
    assert read_error(admin.delete(f"/orders/{sent_order['id']}")) == (409, "order_status_conflict")


def test_order_with_a_rejected_note_cannot_be_deleted(admin, sent_order):
    note = create_order_note(admin, sent_order, 6)
    read_json(admin.post(f"/delivery-notes/{note['id']}/reject"))
    post_order_action(admin, sent_order, "cancel")

    assert read_error(admin.delete(f"/orders/{sent_order['id']}")) == (409, "order_has_notes")
