"""One valid record of each kind, for tests that visit every route."""

from functools import cached_property
from uuid import uuid4

from tests.support.api import create_product, read_json, record_entry
from tests.support.centers import post_transfer, recall_lot
from tests.support.delivery_notes import build_line, create_note
from tests.support.orders import create_order, create_sent_order, create_supplier, receive_order

PDF_CONTENT = b"%PDF-1.7\n"


class SampleCenter:
    """A new center with a partner for transfers. Each record is created when it is first read."""

    def __init__(self, tenant):
        self.tenant = tenant
        self.center_id = tenant.create_center("Riverside Dental")
        self.partner_center_id = tenant.create_center("Northgate Medical")
        self.barcode = f"CODE{uuid4().hex[:8].upper()}"
        self.lot = f"L{uuid4().hex[:8].upper()}"

    def __getitem__(self, name):
        """Supply the placeholders of `str.format_map`."""
        return getattr(self, name)

    def create_user(self, role):
        return self.tenant.create_user(role, center_ids=[self.center_id, self.partner_center_id])

    @cached_property
    def staff(self):
        return self.create_user("staff")

    @cached_property
    def manager(self):
        return self.create_user("manager")

    @cached_property
    def admin(self):
        return self.create_user("admin")

    @cached_property
    def supplier(self):
        return create_supplier(self.manager, name=f"Supplier {uuid4().hex}")

    @cached_property
    def product(self):
        """Has 10 units of `lot`, and is below its minimum."""
        product = create_product(self.manager, barcode=self.barcode, min_level=20, max_level=50)
        record_entry(self.manager, product, 10, lot=self.lot)
        return product

    @cached_property
    def unused_product(self):
        return create_product(self.manager, name="Swab")

    @cached_property
    def operation(self):
        return record_entry(self.staff, self.product, 1)

    @cached_property
    def draft_order(self):
        return create_order(self.manager, self.supplier, (self.product, 5))

    @cached_property
    def sent_order(self):
        return create_sent_order(self.manager, self.supplier, (self.product, 5))

    @cached_property
    def partially_received_order(self):
        supplier = create_supplier(self.manager, name=f"Supplier {uuid4().hex}")
        order = create_sent_order(self.manager, supplier, (self.product, 5))
        receive_order(self.manager, order, 2)
        return order

    @cached_property
    def note(self):
        lines = [build_line(self.product, 4, lot=lot) for lot in ["N1", "N2"]]
        return create_note(self.manager, self.supplier, *lines)

    @cached_property
    def note_line(self):
        return self.note["lines"][0]

    @cached_property
    def attachment(self):
        path = f"/delivery-notes/{self.note['id']}/attachments"
        return read_json(self.manager.post(path, files={"file": ("note.pdf", PDF_CONTENT)}))

    @cached_property
    def count(self):
        count = read_json(self.staff.post("/stock-counts", {"product_ids": [self.product["id"]]}))
        line = {"product_id": self.product["id"], "lot": self.lot, "counted_quantity": 9}
        return read_json(self.staff.post(f"/stock-counts/{count['id']}/lines", {"lines": [line]}))

    @cached_property
    def outgoing_transfer(self):
        return read_json(post_transfer(self.manager, self.partner_center_id, self.product, 1))

    @cached_property
    def incoming_transfer(self):
        sender = self.manager.in_center(self.partner_center_id)
        product = create_product(sender, barcode=self.product["barcode"])
        record_entry(sender, product, 1)
        return read_json(post_transfer(sender, self.center_id, product, 1))

    @cached_property
    def recall(self):
        return recall_lot(self.manager, self.product, "RECALLED")
