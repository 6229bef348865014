import pytest

from tests.support.api import (
    create_product,
    get_lot_quantities,
    get_total_quantity,
    read_error,
    read_json,
    record_entry,
    record_exit,
    run_concurrently,
)
from tests.support.centers import recall_lot
from tests.support.pushes import create_product_near_minimum, list_queued_pushes


@pytest.fixture
def product(manager):
    gauze = create_product(manager)
    record_entry(manager, gauze, 10, lot="L1")
    return gauze


@pytest.fixture
def count_path(staff, product):
    return start_count(staff, product)


def start_count(client, *products):
    body = {"product_ids": [product["id"] for product in products] or None}
    return f"/stock-counts/{read_json(client.post('/stock-counts', body))['id']}"


def post_line(client, count_path, product, quantity, lot="L1"):
    line = {"product_id": product["id"], "lot": lot, "counted_quantity": quantity}
    return client.post(f"{count_path}/lines", {"lines": [line]})


def test_difference_is_taken_when_the_line_is_counted(staff, manager, product, count_path):
    post_line(staff, count_path, product, 9)
    record_exit(staff, product, 2)

    manager.post(f"{count_path}/post")

    assert get_total_quantity(staff, product) == "7"


def test_counting_changes_no_stock_until_it_is_posted(staff, product, count_path):
    read_json(post_line(staff, count_path, product, 9))

    assert get_total_quantity(staff, product) == "10"


def test_uncounted_lot_is_not_zero(manager, product, count_path):
    record_entry(manager, product, 4, lot="L2")
    post_line(manager, count_path, product, 9)

    manager.post(f"{count_path}/post")

    assert get_lot_quantities(manager, product) == {"L1": "9", "L2": "4"}


def test_newly_found_lot_is_added(manager, product, count_path):
    post_line(manager, count_path, product, 3, lot="FOUND")

    manager.post(f"{count_path}/post")

    assert get_lot_quantities(manager, product) == {"L1": "10", "FOUND": "3"}


def test_history_names_the_count(manager, product, count_path):
    post_line(manager, count_path, product, 9)

    manager.post(f"{count_path}/post")

    movement = manager.list_items("/movements")[0]
    assert (movement["reason"], movement["document_number"]) == ("stock_count", "SC-0001")


def test_recount_by_another_user_replaces_the_line(staff, manager, product, count_path):
    post_line(staff, count_path, product, 9)
    post_line(manager, count_path, product, 8)

    (lot,) = manager.list_items(f"{count_path}/products")[0]["lots"]

    assert (lot["difference"], lot["counted_by_name"]) == ("-2", "Test manager")


def test_null_quantity_makes_the_lot_uncounted_again(staff, product, count_path):
    post_line(staff, count_path, product, 9)

    assert read_json(post_line(staff, count_path, product, None))["counted_product_count"] == 0


def test_line_that_would_go_below_zero_blocks_posting(manager, product, count_path):
    post_line(manager, count_path, product, 1)
    record_exit(manager, product, 2)

    assert read_error(manager.post(f"{count_path}/post")) == (409, "recount_required")


def test_line_that_would_go_below_zero_is_marked(manager, product, count_path):
    post_line(manager, count_path, product, 1)
    record_exit(manager, product, 2)

    assert manager.list_items(f"{count_path}/products")[0]["lots"][0]["needs_recount"] is True


def test_whole_center_count_reports_its_progress(staff, product):
    create_product(staff, name="Gloves")

    count = read_json(post_line(staff, start_count(staff), product, 9))

    assert (count["counted_product_count"], count["product_count"]) == (1, 2)


@pytest.mark.parametrize(
    ("product_filter", "expected_names"),
    [("uncounted", ["Masks"]), ("counted", ["Gauze", "Gloves"]), ("differences", ["Gauze"])],
)
def test_products_filter_by_their_state(staff, product, product_filter, expected_names):
    gloves = create_product(staff, name="Gloves")
    create_product(staff, name="Masks")
    path = start_count(staff)
    post_line(staff, path, product, 9)
    post_line(staff, path, gloves, 0)

    products = staff.list_items(f"{path}/products", filter=product_filter)

    assert [row["name"] for row in products] == expected_names


def test_product_is_in_at_most_one_open_count(staff, count_path):
    assert read_error(staff.post("/stock-counts", {})) == (409, "already_being_counted")


def test_cancelled_count_frees_its_products(staff, count_path):
    staff.post(f"{count_path}/cancel")

    assert staff.post("/stock-counts", {}).status_code == 201


def test_product_outside_the_count_is_refused(staff, count_path):
    response = post_line(staff, count_path, create_product(staff, name="Gloves"), 1)

    assert read_error(response) == (422, "product_not_in_count")


def test_count_without_a_line_cannot_be_posted(manager, count_path):
    assert read_error(manager.post(f"{count_path}/post")) == (409, "nothing_counted")


def test_staff_cannot_post_a_count(staff, count_path):
    assert read_error(staff.post(f"{count_path}/post")) == (403, "manager_required")


def test_staff_cannot_cancel_the_count_of_another_user(tenant, count_path):
    response = tenant.create_user("staff").post(f"{count_path}/cancel")

    assert read_error(response) == (403, "manager_required")


def test_simultaneous_posts_apply_the_difference_once(manager, admin, product, count_path):
    post_line(manager, count_path, product, 9)

    run_concurrently(
        lambda: manager.post(f"{count_path}/post"), lambda: admin.post(f"{count_path}/post")
    )

    assert get_total_quantity(manager, product) == "9"


def test_closed_count_accepts_no_line(staff, product, count_path):
    staff.post(f"{count_path}/cancel")

    assert read_error(post_line(staff, count_path, product, 9)) == (409, "stock_count_closed")


def test_counting_9_of_12_opens_one_alert_and_push(database, manager):
    gloves = create_product_near_minimum(manager, name="Gloves")
    path = start_count(manager, gloves)
    post_line(manager, path, gloves, 9, lot="")

    manager.post(f"{path}/post")

    assert [alert["product_id"] for alert in manager.list_items("/alerts")] == [gloves["id"]]
    assert len(list_queued_pushes(database, manager.center_id)) == 1


def test_decrease_is_taken_from_the_oldest_batch_of_the_lot(manager, product, count_path):
    record_entry(manager, product, 5, lot="L1")
    post_line(manager, count_path, product, 12)

    manager.post(f"{count_path}/post")

    assert [batch["quantity"] for batch in manager.list_items("/batches")] == ["7", "5"]


def test_count_that_lowers_several_products_sends_one_push(database, manager):
    products = [create_product_near_minimum(manager, name=name) for name in ("Gauze", "Gloves")]
    path = start_count(manager)
    for product in products:
        post_line(manager, path, product, 9, lot="")

    manager.post(f"{path}/post")

    assert len(manager.list_items("/alerts")) == 2
    assert len(list_queued_pushes(database, manager.center_id)) == 1


def test_recalled_lot_cannot_be_counted_into_stock(manager, product, count_path):
    recall_lot(manager, product, "L1")

    assert read_error(post_line(manager, count_path, product, 1)) == (409, "lot_recalled")
