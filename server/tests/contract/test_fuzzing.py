"""Schemathesis sends valid and invalid input to every route of a real API process.

For a longer run, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED.
"""

import os

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.contract.operations import OPENAPI, OPERATIONS, get_test_id
from tests.contract.permissions import PERMISSIONS
from tests.support.deployment import Deployment
from tests.support.samples import SampleCenter
from tests.support.tenant import Tenant

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# A generated id names no record, and its request would end at the lookup.
STORED_IDS = {
    "additional_product_ids": "{product[id]}",
    "destination_center_id": "{partner_center_id}",
    "line_id": "{incoming_transfer[lines][0][id]}",
    "operation_id": "{operation[operation_id]}",
    "order_id": "{sent_order[id]}",
    "product_id": "{product[id]}",
    "product_ids": "{product[id]}",
    "supplier_id": "{supplier[id]}",
}
UUID_LENGTH = 36


@pytest.fixture(scope="module")
def create_center(settings):
    """Each center gets its own organization, because some routes visit all of its centers."""
    with Deployment(settings) as deployment:
        # Orders can then be emailed. No worker runs, so nothing is sent.
        deployment.environment |= {"SMTP_URL": "smtp://127.0.0.1", "EMAIL_FROM": "a@clinic.example"}
        api = deployment.start_api()
        http_client = deployment.enter_context(httpx.Client(base_url=api.url, timeout=30))
        yield lambda: SampleCenter(Tenant(http_client, deployment.database, settings))


def replace_generated_ids(value, center, name=None):
    if isinstance(value, dict):
        return {key: replace_generated_ids(item, center, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_generated_ids(item, center, name) for item in value]
    if name in STORED_IDS and isinstance(value, str) and len(value) == UUID_LENGTH:
        return STORED_IDS[name].format_map(center)
    return value


def address_stored_records(case, operation, center):
    case.query = replace_generated_ids(case.query, center)
    case.body = replace_generated_ids(case.body, center)
    if "_id}" in operation.path:
        sample_path = PERMISSIONS[operation.id].url.split("?")[0].format_map(center)
        segments = zip(operation.path.split("/"), sample_path.split("/"), strict=True)
        case.path_parameters = {name[1:-1]: value for name, value in segments if name != value}


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_test_id)
def test_response_is_no_server_error_and_matches_the_schema(create_center, operation):
    route = SCHEMA[operation.path][operation.method]
    center = create_center()

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([route.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    def check_case(case):
        nonlocal center
        address_stored_records(case, operation, center)
        response = case.call_and_validate(
            base_url=str(center.tenant.http_client.base_url),
            headers={
                "Authorization": f"Bearer {center.admin.token}",
                "X-Center-Id": str(center.center_id),
            },
            checks=CHECKS,
        )
        # An earlier example may have ended the login session, or deleted or closed the record.
        if operation.method != "GET" and response.status_code in (401, 404, 409):
            center = create_center()

    check_case()


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_test_id)
def test_errors_are_documented_as_json(operation):
    assert list(operation.definition["responses"]["4XX"]["content"]) == ["application/json"]
