from tests.support.api import create_product, read_error, read_json


def list_center_roles(client):
    return {center["name"]: center["role"] for center in client.list_items("/centers")}


def test_user_lists_only_own_centers(tenant, manager):
    tenant.create_center("Northgate Medical")

    assert list_center_roles(manager) == {"Riverside Dental": "manager"}


def test_admin_of_one_center_is_admin_of_every_center(tenant, admin):
    tenant.create_center("Northgate Medical")

    assert list_center_roles(admin) == {"Northgate Medical": "admin", "Riverside Dental": "admin"}


def test_center_without_membership_is_forbidden(manager, other_center_manager):
    response = manager.in_center(other_center_manager.center_id).get("/products")

    assert read_error(response) == (403, "center_forbidden")


def test_switching_center_lists_only_its_products(admin, other_center_manager):
    create_product(admin, name="Gauze")
    create_product(other_center_manager, name="Gloves")

    products = admin.in_center(other_center_manager.center_id).list_items("/products")

    assert [product["name"] for product in products] == ["Gloves"]


def test_admin_edits_a_center(admin):
    read_json(admin.patch(f"/centers/{admin.center_id}", {"time_zone": "America/Toronto"}))

    assert admin.list_items("/centers")[0]["time_zone"] == "America/Toronto"


def test_manager_cannot_edit_a_center(manager):
    response = manager.patch(f"/centers/{manager.center_id}", {"name": "Renamed"})

    assert read_error(response) == (403, "admin_required")


def test_users_of_another_organization_are_not_listed(staff, other_organization_admin):
    assert [user["id"] for user in staff.list_items("/users")] == [str(staff.user_id)]
