"""No list's query count grows with its rows."""

import pytest
from sqlalchemy import Engine, event

from benchmarks.cases import CASES, across_centers, orders
from tests.contract.operations import OPENAPI
from tests.support.api import read_json

ROW_COUNT = 4
LIST_PATHS = [
    path
    for path, methods in OPENAPI["paths"].items()
    if any(
        parameter["name"] == "limit" for parameter in methods.get("get", {}).get("parameters", [])
    )
]


def count_queries(send_request):
    """Return the number of statements that `send_request()` causes, and the response's body."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        body = read_json(send_request())
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements), body


def create_document(scenario, path, line_count):
    if path == "/orders":
        return scenario.post(path, orders.build_order(scenario, line_count))
    if path == "/delivery-notes":
        order = orders.create_sent_order(scenario, line_count)
        return scenario.post(path, orders.build_note(order, check="ok"))
    lines = [{"product_id": item.id, "quantity": 1} for item in scenario.take_products(line_count)]
    return scenario.post(path, {"destination_center_id": str(scenario.branch.id), "lines": lines})


@pytest.fixture(scope="module", autouse=True)
def rows_missing_from_the_dataset(scenario):
    scenario.tenant.create_center("Northgate Medical")
    for product in scenario.take_products(ROW_COUNT):
        count = scenario.post("/stock-counts", {"product_ids": [product.id]})
        scenario.post(f"/stock-counts/{count['id']}/cancel")
        across_centers.create_recall(scenario)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_longer_page_takes_the_same_number_of_queries(scenario, path):
    case = next(case for case in CASES if case.route == f"GET {path}")
    call = case.prepare_call(scenario)

    def get_page(limit):
        call.options["params"] = {**call.options.get("params", {}), "limit": limit}
        return case.send_call(scenario, call)

    short_query_count, _ = count_queries(lambda: get_page(1))
    long_query_count, long_page = count_queries(lambda: get_page(ROW_COUNT))

    assert len(long_page["items"]) > 1
    assert long_query_count == short_query_count


@pytest.mark.parametrize("path", ["/orders", "/delivery-notes", "/transfers"])
def test_document_with_more_lines_takes_the_same_number_of_queries(scenario, path):
    short_id = create_document(scenario, path, 1)["id"]
    long_id = create_document(scenario, path, ROW_COUNT)["id"]

    short_query_count, _ = count_queries(lambda: scenario.manager.get(f"{path}/{short_id}"))
    long_query_count, _ = count_queries(lambda: scenario.manager.get(f"{path}/{long_id}"))

    assert long_query_count == short_query_count
