"""Every POST that creates a record or changes stock accepts Idempotency-Key."""

import pytest

from tests.contract.operations import OPERATIONS, PROTECTED_OPERATIONS, get_test_id
from tests.support.api import read_error, read_json

READ_ONLY_POSTS = {"describe_import_layout", "preview_exit", "preview_recall"}
# A key belongs to a user in a center, and these have no center.
ACCOUNT_POSTS = {"change_password", "log_in", "log_out", "register_device"}
KEYED_OPERATIONS = [
    operation for operation in PROTECTED_OPERATIONS if operation.has_header("idempotency-key")
]
KEY_HEADER = {"Idempotency-Key": "key-1"}


def test_every_post_that_writes_to_a_center_accepts_a_key():
    unkeyed_posts = {
        operation.id
        for operation in OPERATIONS
        if operation.method == "POST" and not operation.has_header("idempotency-key")
    }

    assert unkeyed_posts == READ_ONLY_POSTS | ACCOUNT_POSTS


@pytest.mark.parametrize("operation", KEYED_OPERATIONS, ids=get_test_id)
def test_repeat_returns_the_first_response(center, operation):
    first = operation.send_request(center.manager, center, headers=KEY_HEADER)
    repeat = operation.send_request(center.manager, center, headers=KEY_HEADER)

    assert (repeat.status_code, repeat.json()) == (first.status_code, read_json(first))


@pytest.mark.parametrize("operation", KEYED_OPERATIONS, ids=get_test_id)
def test_key_of_another_request_conflicts(center, operation):
    read_json(center.manager.post("/suppliers", {"name": "First request"}, headers=KEY_HEADER))

    response = operation.send_request(center.manager, center, headers=KEY_HEADER)

    assert read_error(response) == (409, "idempotency_key_reused")
