"""What a new order waits for: the deletion of one of its products, and nothing else."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import text

from lotwise.auth.context import open_center_context
from lotwise.auth.users import get_user_by_email
from lotwise.orders.drafts import create_empty_draft
from lotwise.products.deletion import archive_product
from lotwise.stock.batches import lock_products
from tests.support.api import read_error
from tests.support.orders import build_lines
from tests.support.processes import wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def open_transaction(database, client):
    user = get_user_by_email(database, client.email)
    return open_center_context(database, user=user, center_id=client.center_id)


def post_order(client, supplier, product):
    body = {"supplier_id": supplier["id"], "lines": build_lines((product, 1))}
    return client.post("/orders", body)


def count_lock_waits(database):
    with database.autocommit_engine.connect() as connection:
        return connection.scalar(COUNT_LOCK_WAITS)


def test_order_does_not_wait_for_a_stock_write(database, manager, supplier, product):
    with open_transaction(database, manager) as context:
        lock_products(context, [UUID(product["id"])])

        assert post_order(manager, supplier, product).status_code == 201


def test_order_does_not_wait_for_the_number_of_another_order(database, manager, supplier, product):
    with open_transaction(database, manager) as context:
        create_empty_draft(context, UUID(supplier["id"]))

        assert post_order(manager, supplier, product).json()["number"] == "PO-0002"


def test_order_is_refused_after_waiting_for_its_products_deletion(
    database, manager, supplier, product
):
    with ThreadPoolExecutor(1) as executor, open_transaction(database, manager) as context:
        archive_product(context, UUID(product["id"]))
        pending_response = executor.submit(post_order, manager, supplier, product)
        wait_until(lambda: count_lock_waits(database))

    assert read_error(pending_response.result()) == (404, "product_not_found")
