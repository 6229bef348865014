"""Reads orders as responses, with a constant number of statements."""

from collections import defaultdict
from collections.abc import Iterator
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, exists, select
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnySelect, fetch_rows
from lotwise.core.settings import Settings
from lotwise.core.statements import match_any_id
from lotwise.models.delivery_note import DeliveryNote
from lotwise.models.order import (
    IS_OPEN_ORDER,
    IS_ORDER_LINE_OF_PRODUCT,
    IS_ORDER_OF_LINE,
    OUTSTANDING_QUANTITY,
    OrderLine,
    PurchaseOrder,
)
from lotwise.models.product import Product
from lotwise.models.supplier import Supplier
from lotwise.orders.schemas import OrderDetailResponse, OrderFilters, OrderResponse
from lotwise.orders.sending import is_email_configured
from lotwise.orders.suggestions import PRODUCT_COLUMNS, SUPPLY_COLUMNS

SELECT_ORDERS: AnySelect = select(
    PurchaseOrder,
    IS_OPEN_ORDER.label("is_open"),
    col(Supplier.name).label("supplier_name"),
    col(Supplier.email).label("supplier_email"),
    col(Supplier.phone).label("supplier_phone"),
).join(Supplier)

SELECT_LINES = (
    select(
        col(OrderLine.id),
        col(OrderLine.order_id),
        col(OrderLine.quantity),
        col(OrderLine.received_quantity),
        OUTSTANDING_QUANTITY.label("outstanding_quantity"),
        *PRODUCT_COLUMNS,
    )
    .join_from(OrderLine, Product, IS_ORDER_LINE_OF_PRODUCT)
    .order_by(col(OrderLine.position))
)


def list_orders(
    context: CenterContext, filters: OrderFilters, page: PageRequest
) -> Page[OrderResponse]:
    """List the newest orders first."""
    sort_key = (col(PurchaseOrder.created_at), col(PurchaseOrder.id))
    statement = page.paginate_statement(
        SELECT_ORDERS.where(*build_conditions(filters)),
        sort_key,
        tuple[AwareDatetime, UUID],
        descending=True,
    )
    orders = fetch_rows(context.session, statement)

    lines_by_order_id = defaultdict(list)
    is_listed = match_any_id(OrderLine.order_id, [order["id"] for order in orders])
    for line in fetch_rows(context.session, SELECT_LINES.where(is_listed)):
        lines_by_order_id[line["order_id"]].append(line)
    return page.build_page(
        [
            OrderResponse.model_validate({**order, "lines": lines_by_order_id[order["id"]]})
            for order in orders
        ],
        lambda order: (order.created_at, order.id),
    )


def get_order(context: CenterContext, settings: Settings, order_id: UUID) -> OrderDetailResponse:
    orders = fetch_rows(context.session, SELECT_ORDERS.where(col(PurchaseOrder.id) == order_id))
    if not orders:
        raise NotFoundError("order", order_id)
    lines = SELECT_LINES.add_columns(*SUPPLY_COLUMNS).where(col(OrderLine.order_id) == order_id)
    notes = (
        select(DeliveryNote)
        .where(col(DeliveryNote.order_id) == order_id)
        .order_by(col(DeliveryNote.created_at))
    )
    return OrderDetailResponse.model_validate(
        {
            **orders[0],
            "is_email_configured": is_email_configured(settings),
            "lines": fetch_rows(context.session, lines),
            "delivery_notes": fetch_rows(context.session, notes),
        }
    )


def build_conditions(filters: OrderFilters) -> Iterator[ColumnElement[bool]]:
    if filters.status == "open":
        yield IS_OPEN_ORDER
    elif filters.status:
        yield col(PurchaseOrder.status) == filters.status
    if filters.supplier_id:
        yield col(PurchaseOrder.supplier_id) == filters.supplier_id
    if filters.product_id:
        yield exists().where(IS_ORDER_OF_LINE, col(OrderLine.product_id) == filters.product_id)
