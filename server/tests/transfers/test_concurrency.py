from functools import partial

from tests.support.api import get_total_quantity, read_json, record_entry, run_concurrently
from tests.support.centers import (
    post_cancellation,
    post_recall,
    post_transfer,
    post_transfer_confirmation,
    send_to_northgate,
)

ROUND_COUNT = 8


def get_total_quantities(pair):
    return (
        int(get_total_quantity(pair.riverside, pair.riverside_product)),
        int(get_total_quantity(pair.northgate, pair.northgate_product)),
    )


def test_simultaneous_confirm_and_cancel_have_one_winner(pair):
    record_entry(pair.riverside, pair.riverside_product, ROUND_COUNT)

    for _ in range(ROUND_COUNT):
        transfer = send_to_northgate(pair, 1)
        responses = run_concurrently(
            partial(post_transfer_confirmation, pair.northgate, transfer),
            partial(post_cancellation, pair.riverside, transfer),
        )
        assert sorted(response.status_code for response in responses) == [200, 409]

    assert sum(get_total_quantities(pair)) == ROUND_COUNT


def test_opposite_transfers_do_not_deadlock(pair):
    record_entry(pair.riverside, pair.riverside_product, 20)
    record_entry(pair.northgate, pair.northgate_product, 20)

    def move_one_pack(sender, receiver, product):
        transfer = read_json(post_transfer(sender, receiver.center_id, product, 1))
        return post_transfer_confirmation(receiver, transfer).status_code

    status_codes = run_concurrently(
        *[
            partial(move_one_pack, pair.riverside, pair.northgate, pair.riverside_product),
            partial(move_one_pack, pair.northgate, pair.riverside, pair.northgate_product),
        ]
        * ROUND_COUNT
    )

    assert set(status_codes) == {200}
    assert get_total_quantities(pair) == (20, 20)


def test_recall_during_a_confirmation_leaves_none_of_the_lot(pair):
    for index in range(ROUND_COUNT):
        record_entry(pair.riverside, pair.riverside_product, 2, lot=f"L{index}")
        transfer = send_to_northgate(pair, 1)
        responses = run_concurrently(
            partial(post_transfer_confirmation, pair.northgate, transfer),
            partial(post_recall, pair.riverside, pair.riverside_product, f"L{index}"),
        )
        assert [response.status_code for response in responses] == [200, 201]

    assert get_total_quantities(pair) == (0, 0)
