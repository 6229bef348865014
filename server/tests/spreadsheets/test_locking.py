"""What other users can do between an import's planning and its commit."""

import pytest

from lotwise.spreadsheets import service
from tests.spreadsheets.api import import_file, post_import
from tests.support.api import (
    create_product,
    get_total_quantity,
    read_error,
    read_json,
    record_entry,
)


@pytest.fixture
def run_after_planning(monkeypatch):
    """Return a function that makes the next import call `action` once it has its plan."""
    build_report = service.build_report

    def schedule_action(action):
        def run_action_and_build_report(*arguments):
            action()
            return build_report(*arguments)

        monkeypatch.setattr(service, "build_report", run_action_and_build_report)

    return schedule_action


def test_entry_of_an_unchanged_product_does_not_wait_for_an_import(manager, run_after_planning):
    product = create_product(manager, name="Gauze")
    run_after_planning(lambda: record_entry(manager, product, 3))

    report = import_file(manager, "Name,Quantity\nGauze,\nMasks,4")

    assert (report["created_count"], get_total_quantity(manager, product)) == (1, "3")


def test_opening_stock_is_not_added_after_a_concurrent_first_entry(manager, run_after_planning):
    product = create_product(manager, name="Gauze")
    run_after_planning(lambda: record_entry(manager, product, 3))

    response = post_import(manager, "Name,Quantity\nGauze,4")

    assert read_error(response) == (409, "import_conflict")
    assert get_total_quantity(manager, product) == "3"


def test_import_does_not_overwrite_a_concurrent_edit(manager, run_after_planning):
    path = f"/products/{create_product(manager, name='Gauze')['id']}"
    run_after_planning(lambda: read_json(manager.patch(path, {"supplier_sku": "N-77"})))

    response = post_import(manager, "Name,Min,Max\nGauze,1,5")

    assert read_error(response) == (409, "import_conflict")
    assert read_json(manager.get(path))["supplier_sku"] == "N-77"
