import pytest

from tests.support.api import read_error, read_json, record_entry
from tests.support.centers import (
    post_cancellation,
    post_transfer,
    post_transfer_confirmation,
    send_to_northgate,
)


@pytest.fixture
def transfer(pair):
    record_entry(pair.riverside, pair.riverside_product, 10)
    return send_to_northgate(pair, 4)


def test_staff_cannot_send(pair, staff):
    response = post_transfer(staff, pair.northgate.center_id, pair.riverside_product, 1)

    assert read_error(response) == (403, "manager_required")


def test_sender_cannot_confirm(pair, transfer):
    response = post_transfer_confirmation(pair.riverside, transfer)

    assert read_error(response) == (403, "transfer_receiver_required")


def test_receiver_cannot_cancel(pair, transfer):
    response = post_cancellation(pair.northgate, transfer)

    assert read_error(response) == (403, "transfer_sender_required")


def test_managers_of_one_center_each_complete_a_transfer(tenant, pair, manager):
    receiver = tenant.create_user("manager", center_ids=[pair.northgate.center_id])
    record_entry(manager, pair.riverside_product, 10)
    transfer = read_json(post_transfer(manager, receiver.center_id, pair.riverside_product, 4))

    assert read_json(post_transfer_confirmation(receiver, transfer))["status"] == "received"


def test_sender_does_not_see_the_receivers_product(pair, manager, transfer):
    read_json(post_transfer_confirmation(pair.northgate, transfer))

    response = manager.get(f"/transfers/{transfer['id']}")

    assert response.status_code == 200
    assert pair.northgate_product["id"] not in response.text


def test_receiver_cannot_read_the_senders_product(tenant, pair, transfer):
    receiver = tenant.create_user("manager", center_ids=[pair.northgate.center_id])

    response = receiver.get(f"/products/{transfer['lines'][0]['product_id']}")

    assert response.status_code == 404


def test_receiver_cannot_post_into_the_senders_product(pair, transfer):
    response = post_transfer_confirmation(
        pair.northgate, transfer, product_id=pair.riverside_product["id"]
    )

    assert read_error(response) == (404, "product_not_found")


def test_third_center_does_not_see_the_transfer(tenant, transfer):
    outsider = tenant.create_user("manager", center_ids=[tenant.create_center("Lumen Aesthetics")])

    assert outsider.get(f"/transfers/{transfer['id']}").status_code == 404
    assert outsider.list_items("/transfers") == []


def test_center_of_another_organization_is_no_destination(pair, other_organization_admin):
    center_id = other_organization_admin.center_id

    response = post_transfer(pair.riverside, center_id, pair.riverside_product, 1)

    assert read_error(response) == (404, "center_not_found")


def test_destinations_are_the_organizations_other_centers(pair, manager):
    assert manager.list_items("/transfers/destinations") == [
        {"id": str(pair.northgate.center_id), "name": "Northgate Medical"}
    ]


def test_destinations_are_paginated(tenant, manager):
    for name in ["Bayview", "Alder"]:
        tenant.create_center(name)

    cursor = read_json(manager.get("/transfers/destinations", limit=1))["next_cursor"]

    (center,) = manager.list_items("/transfers/destinations", cursor=cursor)
    assert center["name"] == "Bayview"
