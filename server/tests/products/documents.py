"""Inserts the documents of other features that refer to a product."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from lotwise.models.delivery_note import DeliveryNote, DeliveryNoteLine
from lotwise.models.order import OrderLine, PurchaseOrder
from lotwise.models.supplier import Supplier

CREATED_AT = datetime(2027, 1, 4, tzinfo=UTC)


def insert_supplier(tenant):
    return tenant.insert_record(
        Supplier(organization_id=tenant.organization_id, name="Norte", search_text="norte")
    )


def insert_order(tenant, user, product, *, status, quantity=10, received_quantity=0):
    order = PurchaseOrder(
        center_id=tenant.center_id,
        organization_id=tenant.organization_id,
        supplier_id=insert_supplier(tenant).id,
        number=f"PO-{uuid4().hex}",
        status=status,
        created_by=user.user_id,
        created_at=CREATED_AT,
        updated_at=CREATED_AT,
    )
    line = OrderLine(
        center_id=tenant.center_id,
        order_id=tenant.insert_record(order).id,
        product_id=UUID(product["id"]),
        quantity=quantity,
        received_quantity=received_quantity,
    )
    tenant.insert_record(line)
    return {"id": str(order.id), "number": order.number}


def insert_pending_note(tenant, user, product):
    note = DeliveryNote(
        center_id=tenant.center_id,
        supplier_id=insert_supplier(tenant).id,
        note_number="A-1",
        note_number_key="a-1",
        note_date=CREATED_AT.date(),
        created_by=user.user_id,
        created_at=CREATED_AT,
    )
    line = DeliveryNoteLine(
        center_id=tenant.center_id,
        note_id=tenant.insert_record(note).id,
        product_id=UUID(product["id"]),
        received_quantity=1,
    )
    tenant.insert_record(line)
    return {"id": str(note.id), "number": note.note_number}
