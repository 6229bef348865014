"""Tries every route of openapi.json without a token and with each role."""

import pytest

from tests.contract.operations import OPENAPI, OPERATIONS, PROTECTED_OPERATIONS, get_test_id
from tests.contract.permissions import PERMISSIONS, PUBLIC_OPERATION_IDS, ROLES
from tests.support.api import read_error

ALLOWED_CASES = [
    (operation, role)
    for operation in PROTECTED_OPERATIONS
    for role in ROLES[ROLES.index(operation.permission.minimum_role) :]
]
FORBIDDEN_CASES = [
    (operation, role)
    for operation in PROTECTED_OPERATIONS
    for role in ROLES[: ROLES.index(operation.permission.minimum_role)]
]
MANAGER_FIELD_CASES = [
    (operation, field)
    for operation in PROTECTED_OPERATIONS
    for field in operation.permission.manager_fields
]


def test_openapi_file_lists_the_routes_of_the_app(app):
    assert {path: set(item) for path, item in app.openapi()["paths"].items()} == {
        path: set(item) for path, item in OPENAPI["paths"].items()
    }


def test_every_route_has_an_entry_in_the_permission_table():
    operation_ids = sorted(operation.id for operation in OPERATIONS)

    assert operation_ids == sorted([*PERMISSIONS, *PUBLIC_OPERATION_IDS])


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=get_test_id)
def test_request_without_a_token_is_refused(http_client, center, operation):
    headers = {"X-Center-Id": str(center.center_id)}

    response = operation.send_request(http_client, center, headers=headers)

    assert read_error(response) == (401, "session_expired")


@pytest.mark.parametrize(("operation", "role"), ALLOWED_CASES, ids=get_test_id)
def test_sufficient_role_is_allowed(center, operation, role):
    omitted_fields = operation.permission.manager_fields if role == "staff" else ()

    response = operation.send_request(center[role], center, omitted_fields=omitted_fields)

    assert response.is_success, response.text


@pytest.mark.parametrize(("operation", "role"), FORBIDDEN_CASES, ids=get_test_id)
def test_insufficient_role_is_refused(center, operation, role):
    response = operation.send_request(center[role], center)

    assert read_error(response) == (403, f"{operation.permission.minimum_role}_required")


@pytest.mark.parametrize(("operation", "field"), MANAGER_FIELD_CASES, ids=get_test_id)
def test_staff_cannot_set_a_manager_field(center, operation, field):
    other_fields = set(operation.permission.manager_fields) - {field}

    response = operation.send_request(center.staff, center, omitted_fields=other_fields)

    assert read_error(response) == (403, "manager_required")
