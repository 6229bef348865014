import pytest

from tests.support.api import create_product, read_error, read_json, record_entry, record_exit
from tests.support.delivery_notes import build_line, create_note
from tests.support.orders import create_order, create_sent_order, post_order_action, receive_order


def delete_product(client, product):
    return client.delete(f"/products/{product['id']}")


def test_deleted_product_leaves_the_list(manager):
    assert delete_product(manager, create_product(manager)).status_code == 204
    assert manager.list_items("/products") == []


def test_staff_cannot_delete_a_product(staff):
    assert read_error(delete_product(staff, create_product(staff))) == (403, "manager_required")


def test_product_with_stock_cannot_be_deleted(manager):
    product = create_product(manager)
    record_entry(manager, product, 1)

    assert read_error(delete_product(manager, product)) == (409, "product_has_stock")


@pytest.mark.parametrize("create_unfinished_order", [create_order, create_sent_order])
def test_product_on_an_unfinished_order_cannot_be_deleted(
    manager, supplier, product, create_unfinished_order
):
    create_unfinished_order(manager, supplier, (product, 10))

    assert read_error(delete_product(manager, product)) == (409, "product_on_order")


def test_product_on_a_partially_received_order_cannot_be_deleted(manager, supplier, product):
    receive_order(manager, create_sent_order(manager, supplier, (product, 10)), 6)
    record_exit(manager, product, 6)

    assert read_error(delete_product(manager, product)) == (409, "product_on_order")


def test_product_on_a_cancelled_order_can_be_deleted(manager, supplier, product):
    post_order_action(manager, create_order(manager, supplier, (product, 10)), "cancel")

    assert delete_product(manager, product).status_code == 204


def test_product_on_a_pending_note_cannot_be_deleted(manager, supplier, product):
    create_note(manager, supplier, build_line(product, 1))

    assert read_error(delete_product(manager, product)) == (409, "product_on_delivery_note")


def test_movements_of_a_deleted_product_stay(manager):
    product = create_product(manager)
    record_entry(manager, product, 1)
    record_exit(manager, product, 1)

    assert delete_product(manager, product).status_code == 204
    assert len(manager.list_items("/movements", product_id=product["id"])) == 2


def test_codes_of_a_deleted_product_become_free(manager):
    delete_product(manager, create_product(manager, sku="GLV", barcode="GLV-1"))

    assert create_product(manager, sku="GLV", barcode="GLV-1")["barcode"] == "GLV-1"


def test_deletion_resolves_the_alert(manager):
    delete_product(manager, create_product(manager, min_level=10, max_level=30))

    assert manager.list_items("/alerts") == []


def test_product_in_transit_cannot_be_deleted(manager, other_center_manager):
    product = create_product(manager)
    record_entry(manager, product, 1)
    transfer = {
        "destination_center_id": str(other_center_manager.center_id),
        "lines": [{"product_id": product["id"], "quantity": 1}],
    }
    read_json(manager.post("/transfers", transfer))

    assert read_error(delete_product(manager, product)) == (409, "product_in_transfer")


def test_product_in_an_open_count_cannot_be_deleted(manager):
    product = create_product(manager)
    read_json(manager.post("/stock-counts", {"product_ids": [product["id"]]}))

    assert read_error(delete_product(manager, product)) == (409, "product_in_stock_count")
