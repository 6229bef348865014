import pytest

from tests.support.api import create_product, read_error, read_json
from tests.support.orders import create_order, create_supplier


def test_supplier_keeps_its_contact_details(manager):
    fields = {"name": "Norte", "tax_id": "B123", "email": "a@norte.example", "phone": "+34 910"}

    supplier = create_supplier(manager, **fields)

    assert read_json(manager.get(f"/suppliers/{supplier['id']}")) == {
        "id": supplier["id"],
        **fields,
    }


@pytest.mark.parametrize(
    "email", ["norte", "a@norte.example, b@norte.example", "a@norte.example\nBcc: b@norte.example"]
)
def test_invalid_email_is_refused(manager, email):
    response = manager.post("/suppliers", {"name": "Norte", "email": email})

    assert (response.status_code, response.json()["params"]["field"]) == (422, "email")


def test_list_pages_by_name_ignoring_case_and_accents(manager):
    for name in ["Zeta", "álamo", "Bravo"]:
        create_supplier(manager, name=name)

    first_page = read_json(manager.get("/suppliers", limit=2))
    second_page = manager.list_items("/suppliers", cursor=first_page["next_cursor"])

    names = [supplier["name"] for supplier in first_page["items"] + second_page]
    assert names == ["álamo", "Bravo", "Zeta"]


def test_update_changes_only_the_given_fields(manager):
    supplier = create_supplier(manager, phone="910")

    manager.patch(f"/suppliers/{supplier['id']}", {"email": None})

    assert manager.list_items("/suppliers") == [{**supplier, "email": ""}]


def test_centers_of_one_organization_share_suppliers(manager, other_center_manager):
    supplier = create_supplier(manager)

    assert other_center_manager.list_items("/suppliers") == [supplier]


def test_another_organization_cannot_read_a_supplier(manager, other_organization_admin):
    supplier = create_supplier(manager)

    assert other_organization_admin.get(f"/suppliers/{supplier['id']}").status_code == 404


def test_staff_read_suppliers(manager, staff):
    supplier = create_supplier(manager)

    assert staff.list_items("/suppliers") == [supplier]


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/suppliers"), ("PATCH", "/suppliers/{id}"), ("DELETE", "/suppliers/{id}")],
)
def test_staff_cannot_change_suppliers(manager, staff, method, path):
    supplier = create_supplier(manager)

    response = staff.request(method, path.format(**supplier), json={"name": "Sur"})

    assert response.status_code == 403


def test_deleting_a_supplier_clears_it_as_preferred_supplier(manager):
    supplier = create_supplier(manager)
    product = create_product(manager, supplier_id=supplier["id"])

    manager.delete(f"/suppliers/{supplier['id']}")

    assert read_json(manager.get(f"/products/{product['id']}"))["supplier_id"] is None


def test_supplier_with_an_order_in_another_center_cannot_be_deleted(manager, other_center_manager):
    supplier = create_supplier(manager)
    create_order(other_center_manager, supplier)

    assert read_error(manager.delete(f"/suppliers/{supplier['id']}")) == (409, "supplier_in_use")


def test_supplier_with_a_delivery_note_cannot_be_deleted(manager):
    supplier = create_supplier(manager)
    note = {"supplier_id": supplier["id"], "note_number": "A-1", "note_date": "2027-01-11"}
    read_json(manager.post("/delivery-notes", note))

    assert read_error(manager.delete(f"/suppliers/{supplier['id']}")) == (409, "supplier_in_use")
