from uuid import UUID

from sqlmodel import Session, col, select

from lotwise.core.clock import get_local_date
from lotwise.core.rows import get_record
from lotwise.models.order import IS_ORDER_LINE_OF_PRODUCT, OrderLine, PurchaseOrder
from lotwise.models.organization import Center, Organization
from lotwise.models.product import Product
from lotwise.models.supplier import Supplier
from lotwise.models.user import User
from lotwise.orders.document import DocumentLine, OrderDocument


def load_order_document(session: Session, *, order_id: UUID, user_id: UUID) -> OrderDocument:
    """Use the language of `user_id`, who is also the contact until someone sends the order."""
    order = get_record(session, PurchaseOrder, order_id, resource="order")
    center = session.get_one(Center, order.center_id)
    supplier = session.get_one(Supplier, order.supplier_id)
    contact = session.get_one(User, order.sent_by or user_id)
    return OrderDocument(
        language=session.get_one(User, user_id).language,
        number=order.number,
        status=order.status,
        order_date=get_local_date(order.sent_at or order.updated_at, center.time_zone),
        organization_name=session.get_one(Organization, order.organization_id).name,
        center_name=center.name,
        center_address=center.address,
        contact_name=contact.display_name,
        contact_email=contact.email,
        supplier_name=supplier.name,
        supplier_tax_id=supplier.tax_id,
        supplier_email=order.email_recipient or supplier.email,
        lines=load_document_lines(session, order),
    )


def load_document_lines(session: Session, order: PurchaseOrder) -> list[DocumentLine]:
    rows = session.exec(
        select(Product, col(OrderLine.quantity))
        .join(OrderLine, IS_ORDER_LINE_OF_PRODUCT)
        .where(OrderLine.center_id == order.center_id, OrderLine.order_id == order.id)
        .order_by(col(OrderLine.position))
    )
    return [
        DocumentLine(
            product_name=product.name,
            sku=product.sku,
            # The preferred supplier's SKU could name a different article at another supplier.
            supplier_sku=(
                product.supplier_sku if product.supplier_id in (None, order.supplier_id) else ""
            ),
            quantity=quantity,
            unit=product.unit,
            pack_size=product.pack_size,
        )
        for product, quantity in rows
    ]
