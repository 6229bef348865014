"""Random sequences of every stock operation, over two centers, against the invariants."""

from decimal import Decimal
from uuid import uuid4

from hypothesis import HealthCheck, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import text

from tests.support.api import read_json, record_entry
from tests.support.centers import (
    create_center_pair,
    post_cancellation,
    post_lifting,
    post_recall,
    post_transfer,
    post_transfer_confirmation,
)
from tests.support.tenant import Tenant

MIN_LEVEL = 10

center_indexes = st.sampled_from([0, 1])
quantities = st.sampled_from(["0.5", "1", "3", "8"])
lots = st.sampled_from(
    [{"lot": "A", "expiry_date": "2028-01-31"}, {"lot": "B", "expiry_date": None}]
)

SELECT_BATCH_SUMS = text("""
    SELECT quantity, (SELECT sum(quantity) FROM movements WHERE batch_id = batches.id)
    FROM batches WHERE product_id = ANY(:product_ids)
""")
SELECT_ALERT_STATES = text("""
    SELECT
        (SELECT coalesce(sum(quantity), 0) FROM batches WHERE product_id = products.id) < min_level,
        (SELECT count(*) FROM alerts
         WHERE product_id = products.id AND kind = 'below_min' AND resolved_at IS NULL)
    FROM products WHERE id = ANY(:product_ids)
""")
# In stock, in transit, or withdrawn by a recall that can still be lifted.
SELECT_ORGANIZATION_QUANTITY = text("""
    SELECT (SELECT coalesce(sum(quantity), 0) FROM batches WHERE product_id = ANY(:product_ids))
        + (SELECT coalesce(sum(quantity), 0) FROM transfer_lines
           JOIN transfers ON transfers.id = transfer_id
           WHERE status = 'in_transit' AND product_id = ANY(:product_ids))
        - (SELECT coalesce(sum(quantity), 0) FROM movements
           WHERE reason IN ('recall', 'recall_lifted') AND product_id = ANY(:product_ids))
""")


def read_if_accepted(response):
    """A rule may be refused, for short stock for example, but only for a reason of the domain."""
    assert response.status_code in (200, 201, 409, 422), response.text
    assert response.json().get("code") != "invalid_input", response.text
    return response.json() if response.is_success else None


class StockMachine(RuleBasedStateMachine):
    def __init__(self, tenant):
        super().__init__()
        pair = create_center_pair(tenant)
        self.database = tenant.database
        self.clients = [pair.riverside, pair.northgate]
        self.products = [pair.riverside_product, pair.northgate_product]
        self.supplier = read_json(pair.riverside.post("/suppliers", {"name": "Norte"}))
        for client, product in zip(self.clients, self.products, strict=True):
            client.patch(f"/products/{product['id']}", {"min_level": MIN_LEVEL, "max_level": 30})
            record_entry(client, product, MIN_LEVEL, lot="A", expiry_date="2028-01-31")
        self.expected_quantity = Decimal(2 * MIN_LEVEL)
        self.operations = []
        self.open_counts = {}
        self.transfers = []
        self.recalls = []

    def post_operation(self, index, path, body):
        if operation := read_if_accepted(self.clients[index].post(f"/movements/{path}", body)):
            quantity = sum(Decimal(movement["quantity"]) for movement in operation["movements"])
            self.operations.append((index, operation["operation_id"], quantity))
        return operation

    def build_body(self, index, **fields):
        return {"product_id": self.products[index]["id"], **fields}

    def select_rows(self, statement):
        product_ids = [product["id"] for product in self.products]
        with self.database.owner_engine.connect() as connection:
            return connection.execute(statement, {"product_ids": product_ids}).all()

    @rule(index=center_indexes, quantity=quantities, lot=lots)
    def record_entry(self, index, quantity, lot):
        if self.post_operation(index, "entry", self.build_body(index, quantity=quantity, **lot)):
            self.expected_quantity += Decimal(quantity)

    @rule(index=center_indexes, quantity=quantities)
    def record_exit(self, index, quantity):
        if self.post_operation(index, "exit", self.build_body(index, quantity=quantity)):
            self.expected_quantity -= Decimal(quantity)

    @rule(index=center_indexes, quantity=quantities, lot=lots)
    def discard_stock(self, index, quantity, lot):
        body = self.build_body(index, quantity=quantity, reason="waste", **lot)
        if self.post_operation(index, "discard", body):
            self.expected_quantity -= Decimal(quantity)

    @precondition(lambda self: self.operations)
    @rule(data=st.data())
    def reverse_operation(self, data):
        index, operation_id, quantity = draw_item(data, self.operations)
        if self.post_operation(index, "reversal", {"operation_id": operation_id}):
            self.expected_quantity -= quantity

    @rule(index=center_indexes, quantity=quantities, lot=lots)
    def confirm_delivery_note(self, index, quantity, lot):
        client = self.clients[index]
        line = self.build_body(index, received_quantity=quantity, check="ok", **lot)
        body = {"supplier_id": self.supplier["id"], "note_number": uuid4().hex, "lines": [line]}
        note = read_if_accepted(client.post("/delivery-notes", body))
        if note and read_if_accepted(client.post(f"/delivery-notes/{note['id']}/confirm")):
            self.expected_quantity += Decimal(quantity)

    @rule(index=center_indexes, quantity=quantities, lot=lots)
    def count_lot(self, index, quantity, lot):
        client = self.clients[index]
        if index not in self.open_counts:
            self.open_counts[index] = read_json(client.post("/stock-counts", {}))["id"]
        lines = [self.build_body(index, counted_quantity=quantity, **lot)]
        path = f"/stock-counts/{self.open_counts[index]}/lines"
        read_if_accepted(client.post(path, {"lines": lines}))

    @precondition(lambda self: self.open_counts)
    @rule(data=st.data())
    def post_count(self, data):
        index = draw_item(data, list(self.open_counts))
        client, path = self.clients[index], f"/stock-counts/{self.open_counts[index]}"
        if read_if_accepted(client.post(f"{path}/post")):
            del self.open_counts[index]
            (product,) = client.list_items(f"{path}/products")
            self.expected_quantity += sum(Decimal(lot["difference"]) for lot in product["lots"])

    @rule(index=center_indexes, quantity=quantities)
    def send_transfer(self, index, quantity):
        destination_id = self.clients[1 - index].center_id
        response = post_transfer(
            self.clients[index], destination_id, self.products[index], quantity
        )
        if transfer := read_if_accepted(response):
            self.transfers.append((index, transfer))

    @precondition(lambda self: self.transfers)
    @rule(data=st.data())
    def confirm_transfer(self, data):
        index, transfer = draw_item(data, self.transfers)
        read_if_accepted(post_transfer_confirmation(self.clients[1 - index], transfer))

    @precondition(lambda self: self.transfers)
    @rule(data=st.data())
    def cancel_transfer(self, data):
        index, transfer = draw_item(data, self.transfers)
        read_if_accepted(post_cancellation(self.clients[index], transfer))

    @rule(index=center_indexes, lot=lots)
    def recall_lot(self, index, lot):
        response = post_recall(self.clients[index], self.products[index], lot["lot"])
        if recall := read_if_accepted(response):
            self.recalls.append((index, recall))

    @precondition(lambda self: self.recalls)
    @rule(data=st.data())
    def lift_recall(self, data):
        index, recall = draw_item(data, self.recalls)
        read_if_accepted(post_lifting(self.clients[index], recall))

    @invariant()
    def check_batches_equal_their_movements(self):
        for quantity, movement_sum in self.select_rows(SELECT_BATCH_SUMS):
            assert quantity == movement_sum >= 0

    @invariant()
    def check_alert_is_open_exactly_when_below_minimum(self):
        for is_below_min, open_alert_count in self.select_rows(SELECT_ALERT_STATES):
            assert open_alert_count == int(is_below_min)

    @invariant()
    def check_transfers_and_recalls_conserve_the_quantity(self):
        assert self.select_rows(SELECT_ORGANIZATION_QUANTITY) == [(self.expected_quantity,)]


def draw_item(data, items):
    return items[data.draw(st.integers(0, len(items) - 1))]


def test_invariants_hold_after_every_operation(http_client, database, settings, clock):
    @seed(1)
    def create_machine():
        return StockMachine(Tenant(http_client, database, settings))

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis_settings(
            max_examples=20,
            stateful_step_count=40,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
