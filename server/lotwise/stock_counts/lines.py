"""Records what was counted, together with the lot's stock at that moment."""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, delete, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.core.statements import insert_rows, match_any_id
from lotwise.models.base import generate_id
from lotwise.models.stock_count import StockCountLine, StockCountProduct
from lotwise.stock.batches import LotKey, lock_products
from lotwise.stock.recalled_lots import require_no_recall
from lotwise.stock_counts.queries import load_lot_quantities
from lotwise.stock_counts.schemas import CountLinesRequest, StockCountResponse
from lotwise.stock_counts.service import lock_open_count, publish_count


def record_lines(
    context: CenterContext, count_id: UUID, request: CountLinesRequest
) -> StockCountResponse:
    """Replace the earlier counts of the same lots."""
    counted_quantities = {
        LotKey(line.product_id, line.lot, line.expiry_date): line.counted_quantity
        for line in request.lines
    }
    if len(counted_quantities) < len(request.lines):
        raise InvalidInputError("duplicate_lot", "The same lot and expiry are listed twice")

    product_ids = {key.product_id for key in counted_quantities}
    lock_open_count(context, count_id, shared=True)
    lock_products(context, product_ids)
    require_products_in_count(context, count_id, product_ids)
    # Tells whoever holds the package now, since posting would refuse it later.
    require_no_recall(
        context, [(line.product_id, line.lot) for line in request.lines if line.counted_quantity]
    )
    delete_lines(context, count_id, counted_quantities)

    recorded_quantities = load_lot_quantities(context, product_ids)
    rows = [
        {
            **key._asdict(),
            "id": generate_id(),
            "center_id": context.center.id,
            "stock_count_id": count_id,
            "recorded_quantity": recorded_quantities.get(key, Decimal(0)),
            "counted_quantity": counted_quantity,
            "counted_by": context.user.id,
            "counted_at": context.now,
        }
        for key, counted_quantity in counted_quantities.items()
        if counted_quantity is not None
    ]
    insert_rows(context.session, StockCountLine, rows)
    return publish_count(context, count_id)


def require_products_in_count(
    context: CenterContext, count_id: UUID, product_ids: set[UUID]
) -> None:
    statement = select(StockCountProduct.product_id).where(
        StockCountProduct.stock_count_id == count_id,
        match_any_id(StockCountProduct.product_id, product_ids),
    )
    if missing_ids := product_ids - set(context.session.exec(statement)):
        raise InvalidInputError(
            "product_not_in_count", "This product is not in the count", product_id=min(missing_ids)
        )


def delete_lines(context: CenterContext, count_id: UUID, keys: Collection[LotKey]) -> None:
    statement = select(StockCountLine).where(
        StockCountLine.stock_count_id == count_id,
        match_any_id(StockCountLine.product_id, {key.product_id for key in keys}),
    )
    line_ids = [
        line.id
        for line in context.session.exec(statement)
        if LotKey(line.product_id, line.lot, line.expiry_date) in keys
    ]
    if line_ids:
        context.session.exec(delete(StockCountLine).where(col(StockCountLine.id).in_(line_ids)))
