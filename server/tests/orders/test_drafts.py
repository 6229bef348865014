from functools import partial

import pytest

from tests.support.api import create_product, read_error, read_json, run_concurrently
from tests.support.orders import (
    build_lines,
    create_order,
    create_supplier,
    get_line_quantities,
    get_order,
)


def post_order(client, supplier, *lines, **options):
    body = {"supplier_id": supplier["id"], "lines": build_lines(*lines)}
    return client.post("/orders", body, **options)


def test_new_order_is_a_numbered_draft(draft):
    assert (draft["number"], draft["status"], draft["is_open"]) == ("PO-0001", "draft", False)


def test_numbers_are_unique_across_centers(manager, other_center_manager, supplier):
    clients = [manager, other_center_manager] * 3

    orders = run_concurrently(*[partial(create_order, client, supplier) for client in clients])

    assert len({order["number"] for order in orders}) == 6


def test_repeated_idempotency_key_creates_one_order(manager, supplier, product):
    for _ in range(2):
        read_json(post_order(manager, supplier, (product, 1), headers={"Idempotency-Key": "key"}))

    assert len(manager.list_items("/orders")) == 1


def test_update_replaces_the_lines_in_the_given_order(manager, draft, product):
    masks = create_product(manager, name="Masks")

    manager.patch(f"/orders/{draft['id']}", {"lines": build_lines((masks, "1,5"), (product, 3))})

    quantities = get_line_quantities(get_order(manager, draft)["lines"])
    assert list(quantities.items()) == [("Masks", "1.5"), ("Gauze", "3")]


def test_changing_the_supplier_keeps_the_lines(manager, draft):
    supplier = create_supplier(manager, name="Sur")

    order = read_json(manager.patch(f"/orders/{draft['id']}", {"supplier_id": supplier["id"]}))

    assert (order["supplier_name"], order["lines"]) == ("Sur", draft["lines"])


def test_saving_over_a_newer_edit_is_a_conflict(manager, draft):
    body = {"lines": [], "expected_updated_at": draft["updated_at"]}
    read_json(manager.patch(f"/orders/{draft['id']}", body))

    assert read_error(manager.patch(f"/orders/{draft['id']}", body)) == (409, "order_changed")


def test_sent_order_cannot_be_edited(manager, sent_order):
    response = manager.patch(f"/orders/{sent_order['id']}", {"lines": []})

    assert read_error(response) == (409, "order_status_conflict")


@pytest.mark.parametrize("quantity", [0, -1, "1.2345"])
def test_invalid_quantity_is_refused(manager, supplier, product, quantity):
    assert post_order(manager, supplier, (product, quantity)).status_code == 422


def test_repeated_product_is_refused(manager, supplier, product):
    assert post_order(manager, supplier, (product, 1), (product, 2)).status_code == 422


def test_product_of_another_center_is_refused(other_center_manager, supplier, product):
    response = post_order(other_center_manager, supplier, (product, 1))

    assert read_error(response) == (404, "product_not_found")


def test_deleted_product_is_refused(manager, supplier, product):
    manager.delete(f"/products/{product['id']}")

    assert read_error(post_order(manager, supplier, (product, 1))) == (404, "product_not_found")


def test_supplier_of_another_organization_is_refused(other_organization_admin, supplier):
    assert read_error(post_order(other_organization_admin, supplier)) == (404, "supplier_not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/orders"),
        ("POST", "/orders/add-product"),
        ("POST", "/orders/draft-by-supplier"),
        ("PATCH", "/orders/{id}"),
        ("POST", "/orders/{id}/send"),
        ("POST", "/orders/{id}/resend"),
        ("POST", "/orders/{id}/cancel"),
        ("POST", "/orders/{id}/close"),
    ],
)
def test_staff_cannot_change_orders(staff, draft, method, path):
    assert staff.request(method, path.format(**draft), json={}).status_code == 403
