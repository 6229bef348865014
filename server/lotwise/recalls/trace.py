"""Follows a lot through all the user's centers."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, select
from sqlmodel import col, func

from lotwise.auth.context import CenterAccess, CenterContext, visit_center
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnyRow, AnySelect
from lotwise.core.text import normalize_identifier
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.recall import Recall
from lotwise.models.stock import IS_BATCH_OF_MOVEMENT, IS_BATCH_OF_PRODUCT, Batch, Movement
from lotwise.models.transfer import IS_IN_TRANSIT, IS_TRANSFER_OF_LINE, Transfer, TransferLine
from lotwise.recalls.schemas import LotTraceResponse, TracedMovementResponse, TracedProductResponse
from lotwise.recalls.targets import IS_ACTIVE_RECALL_OF_LOT, IS_BATCH_OF_LOT, LOT_KEY
from lotwise.stock.history import IS_REVERSED, SELECT_MOVEMENTS


def sum_unreversed(condition: ColumnElement[bool]) -> ColumnElement[Any]:
    return func.coalesce(func.sum(Movement.quantity).filter(condition, ~IS_REVERSED), 0)


# A lot correction moves a receipt from one lot to another, so both of its signs count.
IS_RECEIPT = (col(Movement.type) == "entry") | col(Movement.reason).in_(
    ["opening_stock", "transfer_received", "lot_correction"]
)
IN_TRANSIT_QUANTITY = (
    select(func.coalesce(func.sum(TransferLine.quantity), 0))
    .join(Transfer, IS_TRANSFER_OF_LINE)
    .where(
        IS_IN_TRANSIT,
        col(TransferLine.center_id) == Product.center_id,
        col(TransferLine.product_id) == Product.id,
        col(TransferLine.lot_key) == LOT_KEY,
    )
    .scalar_subquery()
)
SELECT_TRACED_PRODUCTS: AnySelect = (
    select(
        col(Product.id).label("product_id"),
        col(Product.name).label("product_name"),
        col(Product.unit),
        IS_ACTIVE_PRODUCT.label("is_active"),
        func.min(Batch.lot).label("lot"),
        func.min(Batch.expiry_date).label("expiry_date"),
        sum_unreversed(IS_RECEIPT).label("received_quantity"),
        (-sum_unreversed(col(Movement.type) == "exit")).label("used_quantity"),
        func.sum(Movement.quantity).label("remaining_quantity"),
        IN_TRANSIT_QUANTITY.label("in_transit_quantity"),
        select(col(Recall.id)).where(IS_ACTIVE_RECALL_OF_LOT).scalar_subquery().label("recall_id"),
    )
    .join_from(Batch, Product, IS_BATCH_OF_PRODUCT)
    .join(Movement, IS_BATCH_OF_MOVEMENT)
    .where(IS_BATCH_OF_LOT)
    .group_by(col(Product.id))
)
SELECT_TRACED_MOVEMENTS = SELECT_MOVEMENTS.where(IS_BATCH_OF_LOT)


def trace_lot(context: CenterContext, lot: str) -> LotTraceResponse:
    products = [
        TracedProductResponse(
            **row._asdict(),
            center_id=center.id,
            center_name=center.name,
            can_recall=center.has_role("manager") and row.is_active and row.recall_id is None,
        )
        for center, row in query_centers(context, SELECT_TRACED_PRODUCTS, lot)
    ]
    products.sort(key=lambda product: (product.product_name, product.center_name))
    return LotTraceResponse(products=products)


def list_traced_movements(
    context: CenterContext, lot: str, page: PageRequest
) -> Page[TracedMovementResponse]:
    sort_key = (col(Movement.created_at), col(Movement.id))
    statement = page.paginate_statement(
        SELECT_TRACED_MOVEMENTS, sort_key, tuple[AwareDatetime, UUID], descending=True
    )
    return page.build_page(load_traced_movements(context, lot, statement), get_sort_key)


def load_traced_movements(
    context: CenterContext, lot: str, statement: AnySelect = SELECT_TRACED_MOVEMENTS
) -> list[TracedMovementResponse]:
    """Return what `statement` selects in each center, newest first."""
    movements = [
        TracedMovementResponse(**row._asdict(), center_name=center.name)
        for center, row in query_centers(context, statement, lot)
    ]
    return sorted(movements, key=get_sort_key, reverse=True)


def get_sort_key(movement: TracedMovementResponse) -> tuple[AwareDatetime, UUID]:
    return (movement.created_at, movement.id)


def query_centers(
    context: CenterContext, statement: AnySelect, lot: str
) -> Iterator[tuple[CenterAccess, AnyRow]]:
    parameters = {"lot_key": normalize_identifier(lot)}
    for center in context.user.centers:
        with visit_center(context, center.id):
            rows = context.session.connection().execute(statement, parameters).all()
        for row in rows:
            yield center, row
