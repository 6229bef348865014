from uuid import UUID

from sqlmodel import select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.models.product import Product
from lotwise.products import documents
from lotwise.products.queries import get_product
from lotwise.products.service import evaluate_alerts, queue_product_event
from lotwise.products.storage import delete_barcodes, lock_product

# Error code, document name and subquery of each document that can still change the stock.
BLOCKING_DOCUMENTS = [
    ("product_on_order", "order", documents.UNFINISHED_ORDER),
    ("product_on_delivery_note", "delivery note", documents.PENDING_NOTE),
    ("product_in_transfer", "transfer", documents.TRANSFER_IN_TRANSIT),
    ("product_in_stock_count", "stock count", documents.OPEN_STOCK_COUNT),
]


def archive_product(context: CenterContext, product_id: UUID) -> None:
    """Hide the product and free its SKU and barcodes. Its movements and documents stay."""
    product = lock_product(context.session, product_id, block_references=True)
    require_zero_stock(context, product_id)
    require_no_unfinished_document(context, product_id)

    product.archived_at = context.now
    delete_barcodes(context.session, product_id)
    context.session.flush()
    evaluate_alerts(context, product_id, notify=False)
    queue_product_event(context, product_id)


def require_zero_stock(context: CenterContext, product_id: UUID) -> None:
    if total_quantity := get_product(context, product_id).total_quantity:
        raise ConflictError(
            "product_has_stock",
            "A product with stock cannot be deleted",
            total_quantity=total_quantity,
        )


def require_no_unfinished_document(context: CenterContext, product_id: UUID) -> None:
    for error_code, document_name, subquery in BLOCKING_DOCUMENTS:
        statement = select(subquery).select_from(Product).where(Product.id == product_id)
        if document := context.session.exec(statement).one():
            raise ConflictError(
                error_code,
                f"A product on {document_name} {document['number']} cannot be deleted",
                **document,
            )
