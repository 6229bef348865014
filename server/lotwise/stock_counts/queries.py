"""Reads counts with their progress, and their products with each lot."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnySelect, get_record, has_row
from lotwise.core.statements import match_any_id
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock_count import (
    StockCount,
    StockCountLine,
    StockCountProduct,
    StockCountStatus,
)
from lotwise.models.user import User
from lotwise.products.search import build_search_patterns
from lotwise.stock.batches import LotKey, group_lots, load_batches
from lotwise.stock.fefo import sum_quantities
from lotwise.stock_counts.schemas import (
    CountLotResponse,
    CountProductFilter,
    CountProductResponse,
    StockCountResponse,
)

HAS_DIFFERENCE = col(StockCountLine.counted_quantity) != StockCountLine.recorded_quantity

COUNT_PRODUCTS = select(func.count()).where(col(StockCountProduct.stock_count_id) == StockCount.id)
COUNT_COUNTED_PRODUCTS = select(func.count(col(StockCountLine.product_id).distinct())).where(
    col(StockCountLine.stock_count_id) == StockCount.id
)
COUNT_DIFFERENCES = COUNT_COUNTED_PRODUCTS.where(HAS_DIFFERENCE)


def build_total(final_total: Any, count_statement: AnySelect) -> ColumnElement[int]:
    return func.coalesce(final_total, count_statement.scalar_subquery())


SELECT_COUNTS: AnySelect = select(
    StockCount,
    col(User.display_name).label("created_by_name"),
    build_total(StockCount.final_product_count, COUNT_PRODUCTS).label("product_count"),
    build_total(StockCount.final_counted_product_count, COUNT_COUNTED_PRODUCTS).label(
        "counted_product_count"
    ),
    build_total(StockCount.final_difference_count, COUNT_DIFFERENCES).label("difference_count"),
).join(User, col(User.id) == StockCount.created_by)


def get_count(context: CenterContext, count_id: UUID) -> StockCountResponse:
    context.session.flush()
    statement = SELECT_COUNTS.where(col(StockCount.id) == count_id)
    row = context.session.connection().execute(statement).first()
    if row is None:
        raise NotFoundError("stock_count", count_id)
    return StockCountResponse.model_validate(row._asdict())


def list_counts(
    context: CenterContext, status: StockCountStatus | None, page: PageRequest
) -> Page[StockCountResponse]:
    statement = page.paginate_statement(
        SELECT_COUNTS, [col(StockCount.id)], tuple[UUID], descending=True
    )
    if status:
        statement = statement.where(col(StockCount.status) == status)
    rows = context.session.connection().execute(statement)
    counts = [StockCountResponse.model_validate(row._asdict()) for row in rows]
    return page.build_page(counts, lambda count: (count.id,))


def list_count_products(
    context: CenterContext,
    count_id: UUID,
    page: PageRequest,
    *,
    product_id: UUID | None,
    search: str,
    product_filter: CountProductFilter | None,
) -> Page[CountProductResponse]:
    count = get_record(context.session, StockCount, count_id, resource="stock_count")

    sort_key = (col(Product.sort_name), col(Product.id))
    statement = select_count_products(count, search, product_filter)
    if product_id:
        statement = statement.where(col(Product.id) == product_id)
    statement = page.paginate_statement(statement, sort_key, tuple[str, UUID])
    rows = context.session.connection().execute(statement).all()

    lots = load_count_lots(context, count, [row.product_id for row in rows])
    products = [CountProductResponse(**row._asdict(), lots=lots[row.product_id]) for row in rows]
    return page.build_page(products, lambda product: (product.sort_name, product.product_id))


def select_count_products(
    count: StockCount, search: str, product_filter: CountProductFilter | None
) -> AnySelect:
    """Walk the catalog in name order, so that a page of a large count ends after its last row."""
    is_covered = has_row(
        col(StockCountProduct.stock_count_id) == count.id,
        col(StockCountProduct.product_id) == Product.id,
    )
    statement: AnySelect = select(
        col(Product.id).label("product_id"),
        col(Product.name),
        col(Product.sku),
        col(Product.unit),
        col(Product.sort_name),
    ).where(*[col(Product.search_text).like(word) for word in build_search_patterns(search)])
    if count.status == "open":
        # True of every product in an open count, and the condition of the index on names.
        statement = statement.where(IS_ACTIVE_PRODUCT)

    is_line = (col(StockCountLine.stock_count_id) == count.id) & (
        col(StockCountLine.product_id) == Product.id
    )
    conditions = {
        None: is_covered,
        "uncounted": is_covered & ~has_row(is_line),
        "counted": has_row(is_line),
        "differences": has_row(is_line, HAS_DIFFERENCE),
    }
    return statement.where(conditions[product_filter])


def load_lot_quantities(
    context: CenterContext, product_ids: Iterable[UUID]
) -> dict[LotKey, Decimal]:
    lots = group_lots(load_batches(context, list(product_ids)))
    return {key: sum_quantities(batches) for key, batches in lots.items()}


def load_count_lots(
    context: CenterContext, count: StockCount, product_ids: list[UUID]
) -> defaultdict[UUID, list[CountLotResponse]]:
    """Return each product's counted lots, and in an open count also its uncounted ones."""
    is_open = count.status == "open"
    quantities = load_lot_quantities(context, product_ids)
    lots = {
        key: CountLotResponse(
            lot=key.lot,
            expiry_date=key.expiry_date,
            recorded_quantity=quantity,
            current_quantity=quantity,
        )
        for key, quantity in quantities.items()
        if is_open
    }
    statement = (
        select(StockCountLine, col(User.display_name))
        .join(User)
        .where(col(StockCountLine.stock_count_id) == count.id)
        .where(match_any_id(StockCountLine.product_id, product_ids))
    )
    for line in context.session.connection().execute(statement).mappings():
        key = LotKey(line["product_id"], line["lot"], line["expiry_date"])
        current_quantity = quantities.get(key, Decimal(0))
        difference = line["counted_quantity"] - line["recorded_quantity"]
        lots[key] = CountLotResponse(
            **line,
            current_quantity=current_quantity,
            difference=difference,
            counted_by_name=line["display_name"],
            needs_recount=is_open and current_quantity + difference < 0,
        )

    lots_by_product = defaultdict(list)
    for key in sorted(lots, key=lambda key: (key.expiry_date or date.max, key.lot)):
        lots_by_product[key.product_id].append(lots[key])
    return lots_by_product
