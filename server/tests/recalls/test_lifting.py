from functools import partial

import pytest

from tests.support.api import (
    get_lot_quantities,
    read_error,
    read_json,
    record_entry,
    run_concurrently,
)
from tests.support.centers import post_lifting, recall_lot


@pytest.fixture
def recall(pair):
    record_entry(pair.riverside, pair.riverside_product, 6, lot="L1")
    record_entry(pair.northgate, pair.northgate_product, 3, lot="L1")
    return recall_lot(pair.riverside, pair.riverside_product, "L1")


def test_lifting_restores_the_withdrawn_quantities(pair, recall):
    read_json(post_lifting(pair.riverside, recall))

    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"L1": "6"}
    assert get_lot_quantities(pair.northgate, pair.northgate_product) == {"L1": "3"}


def test_withdrawal_cannot_be_undone_in_place_of_lifting(pair, recall):
    withdrawal = pair.riverside.list_items("/movements")[0]

    response = pair.riverside.post(
        "/movements/reversal", {"operation_id": withdrawal["operation_id"]}
    )

    assert read_error(response) == (409, "not_reversible")


def test_lifted_lot_can_be_received_again(pair, recall):
    read_json(post_lifting(pair.riverside, recall))

    entry = record_entry(pair.riverside, pair.riverside_product, 1, lot="L1")

    assert entry["total_quantity"] == "7"


def test_lifting_leaves_a_center_that_the_user_does_not_manage(pair, manager, recall):
    read_json(post_lifting(manager, recall))

    assert pair.northgate.list_items("/recalls")[0]["lifted_at"] is None


def test_simultaneous_liftings_restore_once(pair, recall):
    responses = run_concurrently(*[partial(post_lifting, pair.riverside, recall)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_lot_quantities(pair.riverside, pair.riverside_product) == {"L1": "6"}


def test_recall_of_a_deleted_product_cannot_be_lifted(pair, recall):
    pair.riverside.delete(f"/products/{pair.riverside_product['id']}")

    assert read_error(post_lifting(pair.riverside, recall)) == (409, "recall_product_deleted")


def test_deleted_product_of_another_center_does_not_block_lifting(pair, recall):
    pair.northgate.delete(f"/products/{pair.northgate_product['id']}")

    lifted_recall = read_json(post_lifting(pair.riverside, recall))

    assert [target["center_name"] for target in lifted_recall["covered"]] == ["Northgate Medical"]


def test_recall_of_another_center_is_not_found(pair, recall):
    assert read_error(post_lifting(pair.northgate, recall)) == (404, "recall_not_found")
