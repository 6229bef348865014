"""Subqueries for the oldest unfinished document that holds the product of the enclosing query."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlmodel import col

from lotwise.models.delivery_note import DeliveryNote, DeliveryNoteLine
from lotwise.models.order import IS_OPEN_ORDER, IS_OUTSTANDING_LINE, OrderLine, PurchaseOrder
from lotwise.models.product import Product
from lotwise.models.stock_count import StockCount, StockCountProduct
from lotwise.models.transfer import IS_IN_TRANSIT, Transfer, TransferLine
from lotwise.products.columns import ONE


def select_reference(
    document: Any, number_column: Any, line: Any, parent_id_column: Any
) -> Select[Any]:
    """Select the id and number of each `document` that has a `line` of the product."""
    is_line_of_document = (line.center_id == document.center_id) & (parent_id_column == document.id)
    return (
        select(func.json_build_object("id", document.id, "number", number_column))
        .join_from(line, document, is_line_of_document)
        .where(line.center_id == Product.center_id, line.product_id == Product.id)
        .correlate(Product)
        .order_by(document.created_at)
    )


def select_first(references: Select[Any], *conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    return references.where(*conditions).limit(ONE).scalar_subquery()


ORDERS = select_reference(PurchaseOrder, PurchaseOrder.number, OrderLine, OrderLine.order_id)

UNFINISHED_ORDER = select_first(ORDERS, IS_OPEN_ORDER | (col(PurchaseOrder.status) == "draft"))
OUTSTANDING_ORDER = select_first(ORDERS, IS_OPEN_ORDER, IS_OUTSTANDING_LINE)
PENDING_NOTE = select_first(
    select_reference(
        DeliveryNote, DeliveryNote.note_number, DeliveryNoteLine, DeliveryNoteLine.note_id
    ),
    col(DeliveryNote.status) == "pending",
)
TRANSFER_IN_TRANSIT = select_first(
    select_reference(Transfer, Transfer.number, TransferLine, TransferLine.transfer_id),
    IS_IN_TRANSIT,
)
OPEN_STOCK_COUNT = select_first(
    select_reference(
        StockCount, StockCount.number, StockCountProduct, StockCountProduct.stock_count_id
    ),
    col(StockCount.status) == "open",
)
