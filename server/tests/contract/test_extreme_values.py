"""Puts values that random generation rarely reaches into each field of an otherwise valid body."""

import json
import random

import pytest

from tests.contract.operations import PROTECTED_OPERATIONS, get_test_id, resolve_schema
from tests.support.samples import SampleCenter

BODY_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if operation.permission.body]
JSON_HEADER = {"Content-Type": "application/json"}
NUMBERS = ["999999999.999", "0.001", "1e999999999", "1e-999999999", "NaN", float("inf"), 10**400]
DATES = ["0001-01-01", "9999-12-31"]
TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-11T09:00:00"]
LONE_SURROGATE = "\ud800"
# Its normal form for searching has 18 characters.
EXPANDING_CHARACTER = "\ufdfa"


def build_incompressible_text(length):
    """Return four bytes per character, which can exceed the size of an index entry."""
    return "".join(map(chr, random.Random(1).choices(range(0x20000, 0x2A000), k=length)))


def list_extreme_values(schema):
    if schema.get("type") in ("number", "integer"):
        return NUMBERS
    if length := schema.get("maxLength"):
        longest_texts = [build_incompressible_text(length), EXPANDING_CHARACTER * length]
        return [*longest_texts, "9" * length, LONE_SURROGATE, "a\x00", "a\r\nb", " "]
    return {"date": DATES, "date-time": TIMES}.get(schema.get("format"), [])


def iterate_changed_values(value, schema):
    """Yield copies of `value` in which one field, at any depth, holds an extreme value."""
    schema = resolve_schema(schema)
    yield from list_extreme_values(schema)
    for variant in schema.get("anyOf", []):
        yield from iterate_changed_values(value, variant)
    if "items" in schema and value:
        yield from ([item] for item in iterate_changed_values(value[0], schema["items"]))
    for name, field_schema in schema.get("properties", {}).items():
        for changed_value in iterate_changed_values(value.get(name), field_schema):
            yield {**value, name: changed_value}


def list_requests(operation, center):
    url, body = operation.fill_template(center)
    schema = operation.definition["requestBody"]["content"]["application/json"]["schema"]
    return [(url, json.dumps(changed)) for changed in iterate_changed_values(body, schema)]


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=get_test_id)
def test_extreme_value_is_no_server_error(tenant, center, operation):
    for index in range(len(list_requests(operation, center))):
        url, content = list_requests(operation, center)[index]

        response = center.admin.request(operation.method, url, content=content, headers=JSON_HEADER)

        assert response.status_code < 500, content
        if response.status_code in (404, 409):
            # An earlier value used up the record, or took its number or barcode.
            center = SampleCenter(tenant)


@pytest.mark.parametrize("content", ["[" * 100_000, "9" * 100_000, b"\xff"], ids=len)
def test_unreadable_json_is_refused(staff, content):
    response = staff.post("/products", content=content, headers=JSON_HEADER)

    assert response.is_client_error
