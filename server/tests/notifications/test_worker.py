"""Pushes through a real API process, Redis, Celery worker and the push recorder."""

import pytest

from tests.support.api import get_total_quantity, record_exit
from tests.support.processes import wait_until
from tests.support.pushes import (
    create_product_near_minimum,
    is_device_registered,
    list_push_messages,
    register_device,
)
from tests.support.tenant import PASSWORD


@pytest.fixture
def tenant(deployment):
    deployment.start_worker()
    return deployment.create_tenant(deployment.start_api())


@pytest.fixture
def product(manager):
    return create_product_near_minimum(manager)


def wait_for_outcome(tenant):
    """Return the status of the center's only push once it is no longer pending."""

    def get_final_status():
        [message] = list_push_messages(tenant.database, tenant.center_id)
        return message.status != "pending" and message.status

    return wait_until(get_final_status)


def test_exit_below_minimum_notifies_managers_and_admins_but_not_staff(
    deployment, tenant, staff, manager, admin, product
):
    register_device(staff)
    expected_tokens = [register_device(manager), register_device(admin)]

    record_exit(staff, product, 3)

    assert wait_for_outcome(tenant) == "delivered"
    pushes = deployment.push_recorder.pushes
    assert sorted(push["to"] for push in pushes) == sorted(expected_tokens)
    assert {push["body"] for push in pushes} == {"Gauze: 9 in stock, minimum 10"}


def test_failing_push_is_tried_three_times(deployment, tenant, manager, product):
    register_device(manager)
    deployment.push_recorder.failure_status_codes = [503] * 10

    record_exit(manager, product, 3)

    assert wait_for_outcome(tenant) == "failed"
    assert deployment.push_recorder.send_request_count == 3


def test_alert_stays_after_its_push_failed(deployment, tenant, manager, product):
    register_device(manager)
    deployment.push_recorder.failure_status_codes = [400]

    record_exit(manager, product, 3)

    assert wait_for_outcome(tenant) == "failed"
    assert [alert["product_id"] for alert in manager.list_items("/alerts")] == [product["id"]]


def test_unregistered_device_is_removed(deployment, tenant, manager, product):
    token = register_device(manager)
    deployment.push_recorder.ticket_errors[token] = "DeviceNotRegistered"

    record_exit(manager, product, 3)

    wait_for_outcome(tenant)
    assert not is_device_registered(deployment.database, token)


def test_sign_in_succeeds_while_redis_is_stopped(deployment, tenant, staff):
    deployment.redis.stop()

    credentials = {"email": staff.email, "password": PASSWORD}
    assert tenant.http_client.post("/auth/login", json=credentials).status_code == 200


def test_exits_succeed_while_redis_hangs(deployment, staff, product):
    deployment.redis.suspend()

    for _ in range(5):
        record_exit(staff, product, 1)

    assert get_total_quantity(staff, product) == "7"


def test_push_of_an_exit_without_redis_goes_out_once_redis_is_back(
    deployment, tenant, staff, manager, product
):
    token = register_device(manager)
    record_exit(staff, create_product_near_minimum(manager, name="Gel"), 3)
    wait_for_outcome(tenant)
    deployment.redis.stop()

    record_exit(staff, product, 3)
    deployment.redis.start()

    pushes = deployment.push_recorder.pushes
    wait_until(lambda: len(pushes) == 2)
    assert (pushes[1]["to"], pushes[1]["data"]["product_id"]) == (token, product["id"])
