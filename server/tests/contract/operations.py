"""The operations of openapi.json, and the requests that the permission table gives for them."""

import json
import re
from dataclasses import dataclass

from tests.contract.permissions import PERMISSIONS
from tests.support.processes import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
PLACEHOLDER = re.compile(r"\{[\w.\[\]]+\}")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def permission(self):
        return PERMISSIONS[self.id]

    @property
    def template(self):
        return json.dumps([self.permission.url, self.permission.body])

    def has_header(self, name):
        return any(parameter["name"] == name for parameter in self.definition.get("parameters", []))

    def list_input_schemas(self):
        """Return (name, schema) for each path and query parameter and each field of the body."""
        parameters = self.definition.get("parameters", [])
        bodies = self.definition.get("requestBody", {}).get("content", {}).values()
        roots = [(item["name"], item["schema"]) for item in parameters if item["in"] != "header"]
        roots += [("body", body["schema"]) for body in bodies]
        return [field for name, schema in roots for field in iterate_schemas(name, schema)]

    def list_placeholders(self):
        return PLACEHOLDER.findall(self.template)

    def fill_template(self, center, replacements=None):
        """Return the URL and the body. `replacements` has other values, by placeholder index."""
        values = dict(enumerate(text.format_map(center) for text in self.list_placeholders()))
        ordered_values = iter((values | (replacements or {})).values())
        return json.loads(PLACEHOLDER.sub(lambda _: next(ordered_values), self.template))

    def send_request(self, client, center, *, replacements=None, omitted_fields=(), headers=None):
        url, body = self.fill_template(center, replacements)
        for name in omitted_fields:
            del body[name]
        files = {"file": ("sample", self.permission.file)} if self.permission.file else None
        return client.request(self.method, url, json=body, files=files, headers=headers)


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return schema


def iterate_schemas(name, schema):
    schema = resolve_schema(schema)
    yield name, schema
    for variant in schema.get("anyOf", []):
        yield from iterate_schemas(name, variant)
    if "items" in schema:
        yield from iterate_schemas(name, schema["items"])
    for field_name, field_schema in schema.get("properties", {}).items():
        yield from iterate_schemas(field_name, field_schema)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, path_item in OPENAPI["paths"].items()
    for method, definition in path_item.items()
]
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.id in PERMISSIONS]


def get_test_id(value):
    return value.id if isinstance(value, Operation) else None
