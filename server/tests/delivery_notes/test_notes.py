from uuid import uuid4

import pytest

from tests.support.api import create_product, get_total_quantity, read_error, read_json
from tests.support.delivery_notes import (
    build_line,
    build_note_path,
    confirm_note,
    create_note,
    post_note,
)
from tests.support.orders import create_supplier


def list_numbers(client, **params):
    return [note["note_number"] for note in client.list_items("/delivery-notes", **params)]


def test_new_note_is_pending_and_dated_today(staff, supplier):
    note = create_note(staff, supplier)

    assert (note["status"], note["note_date"]) == ("pending", "2027-01-11")


def test_new_note_adds_no_stock(staff, supplier, gauze):
    create_note(staff, supplier, build_line(gauze, 5))

    assert get_total_quantity(staff, gauze) == "0"


def test_lines_prefill_with_the_outstanding_quantity(manager, supplier, order, gauze):
    confirm_note(
        manager, create_note(manager, supplier, build_line(gauze, 6), order_id=order["id"])
    )

    (line,) = create_note(manager, supplier, order_id=order["id"])["lines"]

    assert (line["expected_quantity"], line["received_quantity"]) == ("4", "4")


def test_fully_received_order_line_is_not_prefilled(manager, supplier, send_order, gauze, gloves):
    order_id = send_order(gauze, gloves)["id"]
    confirm_note(manager, create_note(manager, supplier, build_line(gauze, 10), order_id=order_id))

    note = create_note(manager, supplier, order_id=order_id)

    assert [line["product_name"] for line in note["lines"]] == ["Gloves"]


def test_linked_order_must_have_the_same_supplier(manager, order):
    other_supplier = create_supplier(manager, name="Medisur")

    response = post_note(manager, other_supplier, order_id=order["id"])

    assert read_error(response) == (422, "order_supplier_mismatch")


def test_linked_order_must_be_open(manager, supplier, order):
    read_json(manager.post(f"/orders/{order['id']}/cancel"))

    response = post_note(manager, supplier, order_id=order["id"])

    assert read_error(response) == (409, "linked_order_not_open")


def test_order_with_a_pending_note_cannot_be_cancelled(manager, supplier, order):
    create_note(manager, supplier, order_id=order["id"])

    assert manager.post(f"/orders/{order['id']}/cancel").status_code == 409


def test_note_number_is_compared_trimmed_and_case_insensitively(staff, supplier):
    create_note(staff, supplier, note_number="A-100")

    response = post_note(staff, supplier, note_number=" a-100 ")

    assert read_error(response) == (409, "duplicate_note_number")


def test_note_number_is_unique_across_centers(staff, other_center_manager, supplier):
    create_note(staff, supplier, note_number="A-100")

    response = post_note(other_center_manager, supplier, note_number="A-100")

    assert read_error(response) == (409, "duplicate_note_number")


def test_two_suppliers_can_use_one_note_number(manager, supplier):
    other_supplier = create_supplier(manager, name="Medisur")
    create_note(manager, supplier, note_number="A-100")

    assert post_note(manager, other_supplier, note_number="A-100").status_code == 201


def test_blank_note_number_is_refused(staff, supplier):
    response = post_note(staff, supplier, note_number="  ")

    assert response.json()["params"] == {"field": "note_number"}


def test_supplier_of_another_organization_is_not_found(other_organization_admin, supplier):
    assert read_error(post_note(other_organization_admin, supplier)) == (404, "supplier_not_found")


def test_product_of_another_center_stores_no_note(staff, other_center_manager, supplier):
    response = post_note(staff, supplier, build_line(create_product(other_center_manager), 1))

    assert read_error(response) == (404, "product_not_found")
    assert list_numbers(staff) == []


def test_repeated_idempotency_key_creates_one_note(staff, supplier):
    body = {"supplier_id": supplier["id"], "note_number": "A-100"}
    headers = {"Idempotency-Key": str(uuid4())}

    first_note = read_json(staff.post("/delivery-notes", body, headers=headers))

    assert read_json(staff.post("/delivery-notes", body, headers=headers)) == first_note


def test_mistyped_note_number_can_be_corrected(staff, supplier):
    note = create_note(staff, supplier, note_number="A-10")

    read_json(staff.patch(build_note_path(note), {"note_number": "A-100"}))

    assert list_numbers(staff) == ["A-100"]


def test_list_pages_newest_first(staff, supplier):
    for note_number in ["A", "B", "C"]:
        create_note(staff, supplier, note_number=note_number)

    cursor = read_json(staff.get("/delivery-notes", limit=2))["next_cursor"]

    assert list_numbers(staff, limit=2) == ["C", "B"]
    assert list_numbers(staff, cursor=cursor) == ["A"]


def test_list_names_only_the_linked_order(staff, supplier, send_order, order, gloves):
    send_order(gloves)
    create_note(staff, supplier, order_id=order["id"])
    create_note(staff, supplier)

    order_numbers = [note["order_number"] for note in staff.list_items("/delivery-notes")]

    assert order_numbers == [None, order["number"]]


def test_list_filters_by_status(manager, supplier, gauze):
    confirm_note(manager, create_note(manager, supplier, build_line(gauze, 1), note_number="A"))
    create_note(manager, supplier, note_number="B")

    assert list_numbers(manager, status="pending") == ["B"]


@pytest.mark.parametrize(
    ("search", "expected"), [("a-1", ["A-1"]), ("NÓRTE b", ["B-2"]), ("%", [])]
)
def test_list_searches_number_and_supplier(staff, supplier, search, expected):
    create_note(staff, supplier, note_number="A-1")
    create_note(staff, supplier, note_number="B-2")

    assert list_numbers(staff, search=search) == expected


def test_note_is_hidden_from_another_center(staff, other_center_manager, supplier):
    note = create_note(staff, supplier)

    assert other_center_manager.get(build_note_path(note)).status_code == 404


def test_rejected_note_adds_nothing_to_stock(manager, supplier, gauze):
    note = create_note(manager, supplier, build_line(gauze, 5))

    assert read_json(manager.post(build_note_path(note, "reject")))["status"] == "rejected"
    assert get_total_quantity(manager, gauze) == "0"


def test_staff_cannot_reject(staff, supplier):
    response = staff.post(build_note_path(create_note(staff, supplier), "reject"))

    assert read_error(response) == (403, "manager_required")


def test_admin_deletes_a_pending_note(admin, supplier, gauze):
    admin.delete(build_note_path(create_note(admin, supplier, build_line(gauze, 5))))

    assert list_numbers(admin) == []


def test_admin_deletes_a_rejected_note(admin, supplier):
    note = create_note(admin, supplier)
    read_json(admin.post(build_note_path(note, "reject")))

    assert admin.delete(build_note_path(note)).status_code == 204


def test_manager_cannot_delete_a_note(manager, supplier):
    response = manager.delete(build_note_path(create_note(manager, supplier)))

    assert read_error(response) == (403, "admin_required")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", {"note_number": "B"}),
        ("DELETE", "", None),
        ("POST", "/reject", None),
        ("PATCH", "/lines/{line_id}", {"lot": "L2"}),
        ("DELETE", "/lines/{line_id}", None),
        ("POST", "/lines/{line_id}/split", {}),
    ],
)
def test_verified_note_is_read_only(admin, supplier, gauze, method, path, body):
    note = confirm_note(admin, create_note(admin, supplier, build_line(gauze, 5)))
    full_path = build_note_path(note) + path.format(line_id=note["lines"][0]["id"])

    assert read_error(admin.request(method, full_path, json=body)) == (
        409,
        "delivery_note_verified",
    )
