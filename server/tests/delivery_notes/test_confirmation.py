from uuid import uuid4

import pytest

from lotwise.core.errors import ConflictError
from lotwise.delivery_notes import confirmation
from tests.support.api import (
    get_lot_quantities,
    get_total_quantity,
    read_error,
    read_json,
    run_concurrently,
)
from tests.support.delivery_notes import (
    build_line,
    confirm_note,
    create_note,
    get_note,
    post_confirmation,
)
from tests.support.orders import get_order


@pytest.fixture
def create_linked_note(manager, supplier, order):
    return lambda *lines: create_note(manager, supplier, *lines, order_id=order["id"])


def get_order_progress(client, order):
    stored_order = get_order(client, order)
    return stored_order["status"], [line["received_quantity"] for line in stored_order["lines"]]


def test_unchecked_line_blocks_confirmation(manager, supplier, gauze, gloves):
    note = create_note(
        manager, supplier, build_line(gauze, 5), build_line(gloves, 5, check="unchecked")
    )

    assert read_error(post_confirmation(manager, note)) == (422, "unchecked_lines")
    assert manager.list_items("/movements") == []


def test_note_without_lines_cannot_be_confirmed(manager, supplier):
    response = post_confirmation(manager, create_note(manager, supplier))

    assert read_error(response) == (422, "empty_delivery_note")


def test_staff_cannot_confirm(staff, create_linked_note, gauze):
    response = post_confirmation(staff, create_linked_note(build_line(gauze, 5)))

    assert read_error(response) == (403, "manager_required")


def test_receiving_6_of_10_adds_a_batch_and_partially_receives_the_order(
    manager, create_linked_note, order, gauze
):
    confirm_note(manager, create_linked_note(build_line(gauze, 6)))

    assert [batch["quantity"] for batch in manager.list_items("/batches")] == ["6"]
    assert get_order_progress(manager, order) == ("partially_received", ["6"])


def test_second_note_completes_the_order(manager, create_linked_note, order, gauze):
    confirm_note(manager, create_linked_note(build_line(gauze, 6)))
    confirm_note(manager, create_linked_note(build_line(gauze, 4)))

    assert get_order_progress(manager, order) == ("received", ["10"])


def test_confirmation_records_who_verified(manager, create_linked_note, gauze):
    note = confirm_note(manager, create_linked_note(build_line(gauze, 6)))

    assert (note["status"], note["verified_by_name"]) == ("verified", "Test manager")


def test_entry_movement_refers_to_its_note(manager, create_linked_note, gauze):
    note = confirm_note(manager, create_linked_note(build_line(gauze, 6)))

    (movement,) = manager.list_items("/movements")
    assert (movement["type"], movement["delivery_note_id"]) == ("entry", note["id"])


def test_each_lot_becomes_its_own_batch(manager, create_linked_note, gauze):
    confirm_note(
        manager, create_linked_note(build_line(gauze, 6, lot="A"), build_line(gauze, 4, lot="B"))
    )

    assert get_lot_quantities(manager, gauze) == {"A": "6", "B": "4"}


def test_discrepancy_line_enters_stock_with_its_received_quantity(
    manager, create_linked_note, gauze
):
    line = build_line(gauze, 7, expected_quantity=10, check="discrepancy", comment="Crushed")

    confirm_note(manager, create_linked_note(line))

    assert get_total_quantity(manager, gauze) == "7"


def test_zero_line_creates_no_batch(manager, create_linked_note, gauze):
    confirm_note(manager, create_linked_note(build_line(gauze, 0, expiry_date="2020-01-01")))

    assert manager.list_items("/movements") == []


def test_past_expiry_needs_confirmation(manager, create_linked_note, gauze):
    note = create_linked_note(build_line(gauze, 6, expiry_date="2027-01-10"))

    assert note["lines"][0]["is_expired"]
    assert read_error(post_confirmation(manager, note)) == (422, "past_expiry_unconfirmed")


def test_confirmed_past_expiry_enters_stock(manager, create_linked_note, gauze):
    note = create_linked_note(build_line(gauze, 6, expiry_date="2027-01-10"))

    confirm_note(manager, note, confirm_expired=True)

    assert get_total_quantity(manager, gauze) == "6"


def test_excess_over_several_lots_needs_acknowledgement(manager, create_linked_note, gauze):
    note = create_linked_note(build_line(gauze, 6, lot="A"), build_line(gauze, 6, lot="B"))

    assert [excess["received_quantity"] for excess in note["excesses"]] == ["12"]
    assert read_error(post_confirmation(manager, note)) == (422, "excess_unconfirmed")


def test_excess_never_offsets_another_line(manager, supplier, send_order, gauze, gloves):
    order = send_order(gauze, gloves)
    lines = [build_line(gauze, 15), build_line(gloves, 5)]

    confirm_note(
        manager, create_note(manager, supplier, *lines, order_id=order["id"]), confirm_excess=True
    )

    assert get_order_progress(manager, order) == ("partially_received", ["15", "5"])


def test_two_full_notes_for_one_order_cannot_both_be_confirmed_silently(
    manager, create_linked_note, gauze
):
    first_note = create_linked_note(build_line(gauze, 10))
    second_note = create_linked_note(build_line(gauze, 10))

    responses = run_concurrently(
        lambda: post_confirmation(manager, first_note),
        lambda: post_confirmation(manager, second_note),
    )

    assert sorted(map(read_error, responses)) == [(200, None), (422, "excess_unconfirmed")]


def test_unordered_product_leaves_the_order_unchanged(manager, create_linked_note, order, gloves):
    confirm_note(manager, create_linked_note(build_line(gloves, 3)))

    assert get_total_quantity(manager, gloves) == "3"
    assert get_order_progress(manager, order) == ("sent", ["0"])


def test_two_simultaneous_confirmations_post_once(manager, admin, create_linked_note, gauze):
    note = create_linked_note(build_line(gauze, 4))

    responses = run_concurrently(
        lambda: post_confirmation(manager, note), lambda: post_confirmation(admin, note)
    )

    assert sorted(map(read_error, responses)) == [(200, None), (409, "delivery_note_verified")]
    assert get_total_quantity(manager, gauze) == "4"


def test_retried_confirmation_returns_the_first_response(manager, create_linked_note, gauze):
    note = create_linked_note(build_line(gauze, 4))
    headers = {"Idempotency-Key": str(uuid4())}

    first_response = confirm_note(manager, note, headers=headers)

    assert confirm_note(manager, note, headers=headers) == first_response


def test_failure_during_confirmation_leaves_nothing(
    manager, create_linked_note, order, gauze, monkeypatch
):
    note = create_linked_note(build_line(gauze, 6))
    record_received_quantities = confirmation.record_received_quantities

    def record_and_fail(session, *arguments):
        record_received_quantities(session, *arguments)
        session.flush()
        raise ConflictError("injected_failure", "failure after stock and order were written")

    monkeypatch.setattr(confirmation, "record_received_quantities", record_and_fail)

    assert read_error(post_confirmation(manager, note)) == (409, "injected_failure")
    assert manager.list_items("/batches") == []
    assert manager.list_items("/movements") == []
    assert get_order_progress(manager, order) == ("sent", ["0"])
    assert get_note(manager, note)["status"] == "pending"


def test_movements_of_a_verified_note_cannot_be_undone(manager, create_linked_note, gauze):
    confirm_note(manager, create_linked_note(build_line(gauze, 6)))
    (movement,) = manager.list_items("/movements")

    response = manager.post("/movements/reversal", {"operation_id": movement["operation_id"]})

    assert read_error(response) == (409, "not_reversible")


def test_recalled_lot_is_flagged_and_refused(manager, create_linked_note, gauze):
    read_json(manager.post("/recalls", {"product_id": gauze["id"], "lot": "L1"}))

    note = create_linked_note(build_line(gauze, 6, lot="l1"))

    assert note["lines"][0]["is_recalled"]
    assert read_error(post_confirmation(manager, note)) == (409, "lot_recalled")
