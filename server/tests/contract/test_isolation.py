"""Tries every route of openapi.json with the ids of another center and of another organization."""

from uuid import uuid4

import pytest

from tests.contract.operations import OPERATIONS, PROTECTED_OPERATIONS, get_test_id
from tests.support.api import read_error, read_json
from tests.support.samples import SampleCenter
from tests.support.tenant import Tenant

CENTER_OPERATIONS = [
    operation for operation in PROTECTED_OPERATIONS if operation.has_header("x-center-id")
]
LIST_OPERATIONS = [operation for operation in CENTER_OPERATIONS if operation.id.startswith("list_")]
# What the centers of one organization share. An admin also manages all of its centers.
ORGANIZATION_PLACEHOLDERS = {
    "{supplier[id]}",
    "{draft_order[supplier_id]}",
    "{center_id}",
    "{partner_center_id}",
}
ID_CASES = [
    (operation, placeholder_index, owner)
    for operation in PROTECTED_OPERATIONS
    for placeholder_index, placeholder in enumerate(operation.list_placeholders())
    for owner in ["other_center", "other_organization"]
    if placeholder != "{lot}"
    and (owner == "other_organization" or placeholder not in ORGANIZATION_PLACEHOLDERS)
]


@pytest.fixture
def other_center(tenant):
    return SampleCenter(tenant)


@pytest.fixture
def other_organization(http_client, database, settings):
    return SampleCenter(Tenant(http_client, database, settings))


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_test_id)
def test_permission_table_fills_every_id_of_a_route(operation):
    schemas = operation.list_input_schemas()
    id_names = [name for name, schema in schemas if schema.get("format") == "uuid"]

    assert not id_names or len(operation.list_placeholders()) >= len(id_names), id_names


@pytest.mark.parametrize("operation", CENTER_OPERATIONS, ids=get_test_id)
def test_user_of_another_center_is_refused(center, other_center_manager, operation):
    response = operation.send_request(other_center_manager.in_center(center.center_id), center)

    assert read_error(response) == (403, "center_forbidden")


@pytest.mark.parametrize("operation", CENTER_OPERATIONS, ids=get_test_id)
def test_admin_of_another_organization_is_refused(center, other_organization_admin, operation):
    response = operation.send_request(other_organization_admin.in_center(center.center_id), center)

    assert read_error(response) == (403, "center_forbidden")


@pytest.mark.parametrize(("operation", "placeholder_index", "owner"), ID_CASES, ids=get_test_id)
def test_foreign_id_is_answered_like_an_unknown_id(
    request, center, operation, placeholder_index, owner
):
    # An admin belongs to every center of the organization, so a manager is used where one may.
    client = center.admin if operation.permission.minimum_role == "admin" else center.manager
    placeholder = operation.list_placeholders()[placeholder_index]
    foreign_id = placeholder.format_map(request.getfixturevalue(owner))

    foreign, unknown = (
        operation.send_request(client, center, replacements={placeholder_index: record_id})
        for record_id in [foreign_id, str(uuid4())]
    )

    assert read_error(foreign) == read_error(unknown)
    assert foreign.status_code in (403, 404, 422) or foreign.json()["items"] == []


@pytest.mark.parametrize("operation", LIST_OPERATIONS, ids=get_test_id)
def test_unfiltered_list_holds_no_record_of_another_center(center, other_center, operation):
    record_names = ["product", "draft_order", "note", "count", "outgoing_transfer", "recall"]
    foreign_ids = [other_center[name]["id"] for name in record_names]
    path = operation.permission.url.split("?")[0].format_map(center)
    lot_filter = {"lot": other_center.lot} if "lot-trace" in path else {}

    text = str(read_json(center.manager.get(path, **lot_filter)))

    assert [record_id for record_id in foreign_ids if record_id in text] == []
