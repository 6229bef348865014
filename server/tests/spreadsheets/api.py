"""Requests of the import and export tests."""

from tests.spreadsheets.files import load_first_sheet
from tests.support.api import read_json


def post_import(client, content, *, headers=None, **params):
    return client.post(
        "/imports/products", files={"file": ("stock", content)}, params=params, headers=headers
    )


def import_file(client, content, **params):
    return read_json(post_import(client, content, **params))


def list_error_codes(client, content):
    errors = import_file(client, content, dry_run=True)["errors"]
    return [(error["row"], error["code"]) for error in errors]


def list_product_values(client, *fields):
    return [tuple(map(product.get, fields)) for product in client.list_items("/products")]


def download_rows(client, path, **params):
    response = client.get(path, **params)
    assert response.is_success, response.text
    headings, *rows = load_first_sheet(response.content).values
    return [dict(zip(headings, row, strict=True)) for row in rows]
