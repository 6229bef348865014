"""Loads what a forecast is computed from: each product's usage and its lots."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import DateTime, bindparam, literal_column, select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.statements import match_any_id
from lotwise.forecasts.calculations import (
    USAGE_WINDOW_DAYS,
    LotStock,
    compute_daily_usage,
    count_usable_days,
)
from lotwise.models.product import ANY_PRODUCT_ID, Product
from lotwise.models.stock import IS_IN_STOCK, Batch, Movement

Reversal = aliased(Movement)

IS_MOVEMENT_OF_PRODUCT = (col(Movement.center_id) == Product.center_id) & (
    col(Movement.product_id) == Product.id
)
WINDOW_START = bindparam("window_start", type_=DateTime(timezone=True))
# The type is a literal so that a prepared statement can use the partial index.
IS_RECENT_EXIT = (col(Movement.type) == literal_column("'exit'")) & (
    col(Movement.created_at) >= WINDOW_START
)
EXIT_QUANTITY = (
    select(-func.coalesce(func.sum(Movement.quantity), 0))
    .where(IS_MOVEMENT_OF_PRODUCT, IS_RECENT_EXIT)
    .scalar_subquery()
)
# With a join or EXISTS, the planner may start from the exits, which far outnumber the reversals.
REVERSES_RECENT_EXIT = (
    select(IS_RECENT_EXIT)
    .where(col(Movement.id) == Reversal.reversed_movement_id)
    .scalar_subquery()
)
REVERSED_QUANTITY = (
    select(func.coalesce(func.sum(Reversal.quantity), 0))
    .where(
        col(Reversal.center_id) == Product.center_id,
        col(Reversal.product_id) == Product.id,
        col(Reversal.reversed_movement_id).is_not(None),
        col(Reversal.created_at) >= WINDOW_START,
        REVERSES_RECENT_EXIT,
    )
    .scalar_subquery()
)
SELECT_USAGE = select(
    col(Product.id),
    EXIT_QUANTITY - REVERSED_QUANTITY,
    select(func.min(Movement.created_at)).where(IS_MOVEMENT_OF_PRODUCT).scalar_subquery(),
).where(col(Product.id) == ANY_PRODUCT_ID)
SELECT_LOTS = (
    select(col(Batch.product_id), col(Batch.lot), col(Batch.expiry_date), func.sum(Batch.quantity))
    .where(IS_IN_STOCK)
    .group_by(col(Batch.product_id), col(Batch.lot), col(Batch.expiry_date))
    .order_by(col(Batch.expiry_date), func.min(Batch.received_at))
)


@dataclass(frozen=True, slots=True)
class Usage:
    used_quantity: Decimal
    # The days that `used_quantity` spans: the product's history, up to the window's length.
    day_count: int

    @property
    def daily_usage(self) -> Decimal | None:
        return compute_daily_usage(used_quantity=self.used_quantity, history_days=self.day_count)


@dataclass(frozen=True, slots=True)
class StoredLot(LotStock):
    lot: str
    expiry_date: date | None


def load_usage(context: CenterContext, product_ids: Collection[UUID]) -> dict[UUID, Usage]:
    connection = context.session.connection()
    parameters = {
        "product_ids": list(product_ids),
        "window_start": context.now - timedelta(days=USAGE_WINDOW_DAYS),
    }
    usage = {}
    for product_id, used_quantity, first_moved_at in connection.execute(SELECT_USAGE, parameters):
        history_days = (context.now - first_moved_at).days if first_moved_at else 0
        usage[product_id] = Usage(used_quantity, day_count=min(history_days, USAGE_WINDOW_DAYS))
    return usage


def load_lots(
    context: CenterContext,
    *,
    product_ids: Collection[UUID] | None = None,
    last_expiry_date: date | None = None,
) -> defaultdict[UUID, list[StoredLot]]:
    """Return each product's lots in FEFO order. `last_expiry_date` also leaves out expired lots."""
    today = context.today
    statement = SELECT_LOTS
    if product_ids is not None:
        statement = statement.where(match_any_id(Batch.product_id, product_ids))
    if last_expiry_date is not None:
        statement = statement.where(col(Batch.expiry_date).between(today, last_expiry_date))

    lots = defaultdict(list)
    for product_id, lot, expiry_date, quantity in context.session.connection().execute(statement):
        usable_days = count_usable_days(expiry_date=expiry_date, today=today)
        lots[product_id].append(StoredLot(quantity, usable_days, lot, expiry_date))
    return lots
