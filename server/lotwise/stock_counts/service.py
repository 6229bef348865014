"""Starts, posts and cancels counts."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select, update

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError, InvalidInputError
from lotwise.core.rows import AnyRow, RowLock, get_record
from lotwise.core.statements import insert_rows, match_any_id
from lotwise.models.organization import allocate_numbers
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock_count import (
    StockCount,
    StockCountLine,
    StockCountProduct,
    StockCountStatus,
)
from lotwise.notifications.events import queue_live_event
from lotwise.stock.batches import LotKey, StockProduct, group_lots, load_batches, lock_products
from lotwise.stock.fefo import AvailableBatch, allocate_fefo, sum_quantities
from lotwise.stock.posting import NewBatch, StockChange, post_operation
from lotwise.stock_counts.queries import HAS_DIFFERENCE, get_count
from lotwise.stock_counts.schemas import StockCountCreateRequest, StockCountResponse


def start_count(context: CenterContext, request: StockCountCreateRequest) -> StockCountResponse:
    session = context.session
    all_products = select(Product.id).where(IS_ACTIVE_PRODUCT)
    product_ids = set(request.product_ids or session.exec(all_products))
    if not product_ids:
        raise InvalidInputError("no_products_to_count", "There are no products to count")
    reject_products_in_open_count(context, lock_products(context, product_ids))

    (number,) = allocate_numbers(
        session, organization_id=context.user.organization_id, name="stock_count"
    )
    count = StockCount(
        center_id=context.center.id,
        number=f"SC-{number:04}",
        created_by=context.user.id,
        created_at=context.now,
    )
    session.add(count)
    row = {"center_id": context.center.id, "stock_count_id": count.id, "is_open": True}
    insert_rows(
        session, StockCountProduct, [row | {"product_id": product_id} for product_id in product_ids]
    )
    return publish_count(context, count.id)


def reject_products_in_open_count(
    context: CenterContext, products: dict[UUID, StockProduct]
) -> None:
    statement = (
        select(StockCount, StockCountProduct.product_id)
        .join(StockCountProduct)
        .where(StockCount.status == "open")
        .where(col(StockCountProduct.is_open), match_any_id(StockCountProduct.product_id, products))
        .limit(1)
    )
    if row := context.session.exec(statement).first():
        count, product_id = row
        raise ConflictError(
            "already_being_counted",
            f"{products[product_id].name} is already in count {count.number}",
            product_name=products[product_id].name,
            number=count.number,
            stock_count_id=count.id,
        )


def post_count(context: CenterContext, count_id: UUID) -> StockCountResponse:
    """Apply each counted lot's difference to its current stock. Uncounted lots stay as they are."""
    count = lock_open_count(context, count_id)
    if get_count(context, count_id).counted_product_count == 0:
        raise ConflictError("nothing_counted", "Count at least one product first")

    statement = select(StockCountLine).where(
        StockCountLine.stock_count_id == count_id, HAS_DIFFERENCE
    )
    # As ORM objects, the lines of a large count would take tens of megabytes.
    lines = context.session.connection().execute(statement).all()
    products = lock_products(context, {line.product_id for line in lines})
    lots = group_lots(load_batches(context, products))

    changes = []
    for line in lines:
        batches = lots[LotKey(line.product_id, line.lot, line.expiry_date)]
        changes += build_changes(line, products[line.product_id], batches)
    post_operation(context, changes)
    return close_count(context, count, "posted")


def build_changes(
    line: AnyRow, product: StockProduct, batches: list[AvailableBatch]
) -> list[StockChange]:
    difference = line.counted_quantity - line.recorded_quantity
    if sum_quantities(batches) + difference < 0:
        raise ConflictError(
            "recount_required",
            f"Count {product.name} again: its stock changed after it was counted",
            product_id=product.id,
            product_name=product.name,
        )
    quantities: dict[UUID | NewBatch, Decimal] = (
        {NewBatch(line.lot, line.expiry_date): difference}
        if difference > 0
        else {taken.batch.id: -taken.quantity for taken in allocate_fefo(batches, -difference)}
    )
    return [
        StockChange(
            product_id=product.id,
            batch=batch,
            quantity=quantity,
            reason="stock_count",
            stock_count_id=line.stock_count_id,
        )
        for batch, quantity in quantities.items()
    ]


def cancel_count(context: CenterContext, count_id: UUID) -> StockCountResponse:
    count = lock_open_count(context, count_id)
    if count.created_by != context.user.id:
        context.center.require_role("manager")
    return close_count(context, count, "cancelled")


def lock_open_count(context: CenterContext, count_id: UUID, *, shared: bool = False) -> StockCount:
    """People who count hold the `shared` lock side by side, and closing waits for them."""
    lock: RowLock = "share" if shared else "update"
    count = get_record(context.session, StockCount, count_id, resource="stock_count", lock=lock)
    if count.status != "open":
        raise ConflictError("stock_count_closed", "This count is already closed")
    return count


def close_count(
    context: CenterContext, count: StockCount, status: StockCountStatus
) -> StockCountResponse:
    totals = get_count(context, count.id)
    count.final_product_count = totals.product_count
    count.final_counted_product_count = totals.counted_product_count
    count.final_difference_count = totals.difference_count
    count.status = status
    count.closed_by = context.user.id
    count.closed_at = context.now
    context.session.exec(
        update(StockCountProduct)
        .where(col(StockCountProduct.stock_count_id) == count.id)
        .values(is_open=False)
    )
    return publish_count(context, count.id)


def publish_count(context: CenterContext, count_id: UUID) -> StockCountResponse:
    """Queue the live event of the count, and return the count."""
    queue_live_event(
        context.session, center_id=context.center.id, resource="stock_counts", ids=[count_id]
    )
    return get_count(context, count_id)
