"""Lists the stock on hand in FEFO order, by batch or added up by lot."""

from datetime import date
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, select, tuple_
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnySelect
from lotwise.models.product import Product
from lotwise.models.stock import IS_BATCH_OF_PRODUCT, IS_IN_STOCK, Batch
from lotwise.stock.fefo import is_expired
from lotwise.stock.schemas import BatchFilter, BatchResponse, LotResponse

# A cursor cannot compare a null. ORDER BY uses the plain column, whose index also puts nulls last.
EXPIRY_CURSOR_KEY = func.coalesce(Batch.expiry_date, date.max)


def is_expiring(context: CenterContext, expiry_date: date | None) -> bool:
    return expiry_date is not None and expiry_date <= context.expiry_warning_date


def build_conditions(
    context: CenterContext, product_ids: list[UUID], batch_filter: BatchFilter | None
) -> list[ColumnElement[bool]]:
    conditions = [IS_IN_STOCK]
    if product_ids:
        conditions.append(col(Batch.product_id).in_(product_ids))
    if batch_filter == "expiring":
        conditions.append(col(Batch.expiry_date) <= context.expiry_warning_date)
    return conditions


def list_batches(
    context: CenterContext,
    product_ids: list[UUID],
    batch_filter: BatchFilter | None,
    page: PageRequest,
) -> Page[BatchResponse]:
    tie_breakers = (col(Batch.received_at), col(Batch.id))
    statement = select(Batch).where(*build_conditions(context, product_ids, batch_filter))
    if cursor := page.decode_cursor(tuple[date, AwareDatetime, UUID]):
        statement = statement.where(tuple_(EXPIRY_CURSOR_KEY, *tie_breakers) > cursor)

    statement = statement.order_by(col(Batch.expiry_date), *tie_breakers).limit(page.fetch_count)
    rows = context.session.connection().execute(statement)
    return page.build_page(
        [BatchResponse.model_validate(row._asdict()) for row in rows],
        lambda batch: (batch.expiry_date or date.max, batch.received_at, batch.id),
    )


def list_lots(
    context: CenterContext,
    product_ids: list[UUID],
    batch_filter: BatchFilter | None,
    page: PageRequest,
) -> Page[LotResponse]:
    received_at = func.min(Batch.received_at)
    tie_breakers = (received_at, col(Product.id), col(Batch.lot))
    statement: AnySelect = (
        select(
            col(Product.id).label("product_id"),
            col(Product.name).label("product_name"),
            col(Product.unit),
            col(Batch.lot),
            col(Batch.expiry_date),
            func.sum(Batch.quantity).label("quantity"),
            received_at.label("received_at"),
        )
        .join(Batch, IS_BATCH_OF_PRODUCT)
        .where(*build_conditions(context, product_ids, batch_filter))
        .group_by(col(Batch.expiry_date), col(Product.id), col(Batch.lot))
    )
    if cursor := page.decode_cursor(tuple[date, AwareDatetime, UUID, str]):
        statement = statement.having(tuple_(EXPIRY_CURSOR_KEY, *tie_breakers) > cursor)

    statement = statement.order_by(col(Batch.expiry_date), *tie_breakers).limit(page.fetch_count)
    lots = [
        LotResponse(
            **row._asdict(),
            is_expired=is_expired(row.expiry_date, context.today),
            is_expiring=is_expiring(context, row.expiry_date),
        )
        for row in context.session.connection().execute(statement)
    ]
    return page.build_page(
        lots, lambda lot: (lot.expiry_date or date.max, lot.received_at, lot.product_id, lot.lot)
    )
