from functools import partial

from tests.support.api import (
    get_total_quantity,
    post_exit,
    read_error,
    read_json,
    record_entry,
    run_concurrently,
)


def post_exit_with_key(client, product, quantity, key="key-1"):
    return post_exit(client, product, quantity, headers={"Idempotency-Key": key})


def test_retried_exit_posts_once(staff, product):
    record_entry(staff, product, 10)

    post_exit_with_key(staff, product, 3)
    post_exit_with_key(staff, product, 3)

    assert get_total_quantity(staff, product) == "7"


def test_retry_returns_the_first_response(staff, product):
    record_entry(staff, product, 10)
    first_response = post_exit_with_key(staff, product, 3)
    record_entry(staff, product, 10)

    assert post_exit_with_key(staff, product, 3).json() == first_response.json()


def test_retry_may_order_the_fields_differently(staff, product):
    record_entry(staff, product, 10)
    first_response = post_exit_with_key(staff, product, 3)

    body = {"quantity": 3, "product_id": product["id"]}
    response = staff.post("/movements/exit", body, headers={"Idempotency-Key": "key-1"})

    assert response.json() == first_response.json()


def test_same_key_with_another_body_conflicts(staff, product):
    record_entry(staff, product, 10)
    post_exit_with_key(staff, product, 3)

    assert read_error(post_exit_with_key(staff, product, 4)) == (409, "idempotency_key_reused")


def test_key_of_a_refused_write_can_be_used_again(staff, product):
    post_exit_with_key(staff, product, 3)
    record_entry(staff, product, 10)

    assert post_exit_with_key(staff, product, 3).status_code == 201


def test_key_belongs_to_one_user(staff, manager, product):
    record_entry(staff, product, 10)

    post_exit_with_key(staff, product, 3)
    post_exit_with_key(manager, product, 3)

    assert get_total_quantity(staff, product) == "4"


def test_32_clients_that_send_each_exit_three_times_post_each_at_most_once(tenant, staff, product):
    for lot in "ABCD":
        record_entry(staff, product, 5, lot=lot)
    clients = [tenant.create_user("staff") for _ in range(32)]

    responses = run_concurrently(
        *[partial(post_exit_with_key, client, product, 1) for client in clients for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [201] * 60 + [422] * 36
    exits = staff.list_items("/movements", type="exit", limit=500)
    assert len(exits) == len({movement["user_id"] for movement in exits}) == 20
    assert get_total_quantity(staff, product) == "0"


def is_key_used(client, key="key-1"):
    return read_json(client.get(f"/idempotency-keys/{key}"))["is_used"]


def test_key_of_an_applied_write_is_reported_as_used(staff, product):
    record_entry(staff, product, 10)
    post_exit_with_key(staff, product, 3)

    assert is_key_used(staff)


def test_key_of_a_refused_write_is_reported_as_unused(staff, product):
    post_exit_with_key(staff, product, 3)

    assert not is_key_used(staff)


def test_key_of_another_user_is_reported_as_unused(staff, manager, product):
    record_entry(staff, product, 10)
    post_exit_with_key(staff, product, 3)

    assert not is_key_used(manager)
