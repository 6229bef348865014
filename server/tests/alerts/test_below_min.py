from uuid import UUID

import pytest
from sqlmodel import col, update

from lotwise.alerts.service import evaluate_below_min_alerts
from lotwise.models.product import Product
from tests.support.api import (
    create_product,
    post_exit,
    read_json,
    record_entry,
    record_exit,
    run_concurrently,
)
from tests.support.pushes import create_product_near_minimum, list_queued_pushes


@pytest.fixture
def product(manager):
    return create_product_near_minimum(manager)


@pytest.fixture
def list_push_kinds(database, tenant):
    return lambda: [push["kind"] for push in list_queued_pushes(database, tenant.center_id)]


def list_alerted_product_ids(client):
    return [alert["product_id"] for alert in client.list_items("/alerts", kind="below_min")]


def test_exit_below_minimum_opens_an_alert(staff, product):
    record_exit(staff, product, 3)

    [alert] = staff.list_items("/alerts")
    assert (alert["kind"], alert["product_id"]) == ("below_min", product["id"])
    assert (alert["quantity"], alert["min_level"]) == ("9", "10")


def test_exit_below_minimum_queues_one_push(staff, product, list_push_kinds):
    record_exit(staff, product, 3)

    assert list_push_kinds() == ["below_min"]


def test_stock_equal_to_minimum_opens_no_alert(staff, product):
    record_exit(staff, product, 2)

    assert list_alerted_product_ids(staff) == []


def test_further_exit_queues_no_push(staff, product, list_push_kinds):
    record_exit(staff, product, 3)

    record_exit(staff, product, 1)

    assert list_push_kinds() == ["below_min"]


def test_simultaneous_exits_queue_one_push(staff, product, list_push_kinds):
    run_concurrently(*[lambda: record_exit(staff, product, 3)] * 4)

    assert list_push_kinds() == ["below_min"]


def test_refused_exit_queues_no_push(staff, product, list_push_kinds):
    assert post_exit(staff, product, 13).status_code == 422

    assert list_push_kinds() == []


def test_reaching_the_minimum_resolves_the_alert(staff, product):
    record_exit(staff, product, 3)

    record_entry(staff, product, 1)

    assert list_alerted_product_ids(staff) == []


def test_falling_again_after_a_restock_queues_another_push(staff, product, list_push_kinds):
    record_exit(staff, product, 3)
    record_entry(staff, product, 1)

    record_exit(staff, product, 1)

    assert list_push_kinds() == ["below_min", "below_min"]


def test_raising_the_minimum_opens_one_alert_and_push(manager, product, list_push_kinds):
    read_json(manager.patch(f"/products/{product['id']}", {"min_level": 15}))

    assert list_alerted_product_ids(manager) == [product["id"]]
    assert list_push_kinds() == ["below_min"]


def test_lowering_the_minimum_resolves_the_alert(manager, product):
    record_exit(manager, product, 3)

    read_json(manager.patch(f"/products/{product['id']}", {"min_level": 9}))

    assert list_alerted_product_ids(manager) == []


def test_discard_opens_one_alert_and_push(staff, product, list_push_kinds):
    discard = {"product_id": product["id"], "quantity": 3, "reason": "damaged"}

    read_json(staff.post("/movements/discard", {**discard, "lot": "", "expiry_date": None}))

    assert list_alerted_product_ids(staff) == [product["id"]]
    assert list_push_kinds() == ["below_min"]


def test_new_product_has_an_alert_but_no_push(manager, list_push_kinds):
    product = create_product(manager, min_level=10, max_level=30)

    assert list_alerted_product_ids(manager) == [product["id"]]
    assert list_push_kinds() == []


def test_deleting_a_product_resolves_its_alert(manager, product):
    record_exit(manager, product, 12)

    assert manager.delete(f"/products/{product['id']}").is_success

    assert list_alerted_product_ids(manager) == []


def test_bulk_change_queues_one_summary_push(database, tenant, manager):
    product_ids = [UUID(create_product(manager)["id"]) for _ in range(3)]

    with database.create_owner_session() as session, session.begin():
        session.exec(
            update(Product).where(col(Product.id).in_(product_ids)).values(min_level=1, max_level=2)
        )
        evaluate_below_min_alerts(session, center_id=tenant.center_id, product_ids=product_ids)

    assert list_queued_pushes(database, tenant.center_id) == [
        {"kind": "below_min_summary", "product_count": 3}
    ]
