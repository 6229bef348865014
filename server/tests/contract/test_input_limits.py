"""Every text and list that a route accepts has a limit, which validation enforces first."""

import pytest

from lotwise.core.schemas import MAX_LINE_COUNT
from tests.contract.operations import OPERATIONS, get_test_id

TEXT_BOUNDS = {"maxLength", "enum", "const", "pattern", "format"}


def is_unbounded(schema):
    if schema.get("type") == "array":
        return schema.get("maxItems", float("inf")) > MAX_LINE_COUNT
    return schema.get("type") == "string" and not TEXT_BOUNDS & schema.keys()


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_test_id)
def test_every_text_and_list_has_a_limit(operation):
    assert [name for name, schema in operation.list_input_schemas() if is_unbounded(schema)] == []


def test_document_with_too_many_lines_is_refused_by_field(center):
    line = {"product_id": center.product["id"], "quantity": 1}
    body = {"supplier_id": center.supplier["id"], "lines": [line] * (MAX_LINE_COUNT + 1)}

    response = center.manager.post("/orders", body)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "lines"})


def test_text_over_its_limit_is_refused_by_field(staff):
    response = staff.post("/products", {"name": "x" * 201})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "name"})


def test_oversized_body_without_a_content_length_is_refused(staff):
    chunks = (b" " * 1024 for _ in range(2048))

    response = staff.post("/products", content=chunks, headers={"Content-Type": "application/json"})

    assert response.status_code == 413
