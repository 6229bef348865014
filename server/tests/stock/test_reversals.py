from tests.support.api import (
    get_lot_quantities,
    get_total_quantity,
    read_error,
    read_json,
    record_entry,
    record_exit,
    run_concurrently,
)


def post_reversal(client, operation):
    return client.post("/movements/reversal", {"operation_id": operation["operation_id"]})


def test_undoing_an_entry_removes_only_that_entry(staff, product):
    record_entry(staff, product, 10)
    entry = record_entry(staff, product, 5)

    assert read_json(post_reversal(staff, entry))["total_quantity"] == "10"


def test_undoing_an_exit_returns_stock_to_the_same_batches(staff, product):
    record_entry(staff, product, 5, lot="A")
    record_entry(staff, product, 5, lot="B")

    post_reversal(staff, record_exit(staff, product, 7))

    assert get_lot_quantities(staff, product) == {"A": "5", "B": "5"}


def test_history_links_the_reversal_to_its_movement(staff, product):
    post_reversal(staff, record_entry(staff, product, 5))

    reversal, entry = staff.list_items("/movements")
    assert (reversal["reversed_movement_id"], entry["is_reversed"]) == (entry["id"], True)


def test_simultaneous_reversals_post_once(staff, manager, product):
    record_entry(staff, product, 10)
    operation = record_exit(staff, product, 3)

    responses = run_concurrently(
        lambda: post_reversal(staff, operation), lambda: post_reversal(manager, operation)
    )

    assert sorted(map(read_error, responses)) == [(201, None), (409, "already_reversed")]
    assert get_total_quantity(staff, product) == "10"


def test_entry_that_is_partly_used_cannot_be_undone(staff, product):
    entry = record_entry(staff, product, 5)
    record_exit(staff, product, 1)

    assert read_error(post_reversal(staff, entry)) == (409, "negative_stock")


def test_reversal_cannot_be_undone(manager, product):
    reversal = read_json(post_reversal(manager, record_entry(manager, product, 5)))

    assert read_error(post_reversal(manager, reversal)) == (409, "not_reversible")


def test_discard_can_be_undone(staff, product):
    record_entry(staff, product, 5)
    body = {"product_id": product["id"], "quantity": 2, "reason": "damaged"}
    discard = read_json(staff.post("/movements/discard", body))

    assert read_json(post_reversal(staff, discard))["total_quantity"] == "5"


def test_staff_cannot_undo_the_operation_of_another_user(staff, manager, product):
    entry = record_entry(manager, product, 5)

    assert read_error(post_reversal(staff, entry)) == (403, "reversal_forbidden")


def test_staff_cannot_undo_an_operation_of_an_earlier_day(clock, staff, product):
    entry = record_entry(staff, product, 5)
    clock.advance(days=1)

    assert read_error(post_reversal(staff, entry)) == (403, "reversal_forbidden")


def test_manager_undoes_an_old_operation_of_another_user(clock, staff, manager, product):
    entry = record_entry(staff, product, 5)
    clock.advance(days=30)

    assert post_reversal(manager, entry).status_code == 201


def test_history_offers_undo_only_where_it_is_allowed(staff, manager, product):
    record_entry(manager, product, 1)
    record_entry(staff, product, 1)

    assert [movement["can_undo"] for movement in staff.list_items("/movements")] == [True, False]


def test_history_offers_no_undo_for_a_deleted_product(manager, product):
    record_entry(manager, product, 1)
    record_exit(manager, product, 1)

    manager.delete(f"/products/{product['id']}")

    assert [movement["can_undo"] for movement in manager.list_items("/movements")] == [False, False]
