"""One product's stock history, how long its stock lasts, and the levels that its usage suggests."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Date, cast
from sqlmodel import col, func, select

from lotwise.auth.context import CenterContext
from lotwise.core.clock import get_start_of_day
from lotwise.forecasts.calculations import (
    MAX_LEVEL_COVERAGE_DAYS,
    MIN_LEVEL_COVERAGE_DAYS,
    QUANTITY_STEP,
    USAGE_WINDOW_DAYS,
    compute_days_of_stock,
    suggest_levels,
)
from lotwise.forecasts.inputs import load_lots, load_usage
from lotwise.forecasts.schemas import (
    ProductForecastResponse,
    StockPointResponse,
    SuggestedLevelsResponse,
)
from lotwise.models.stock import Movement
from lotwise.stock.batches import load_products


def get_product_forecast(context: CenterContext, product_id: UUID) -> ProductForecastResponse:
    products = load_products(context, [product_id])
    usage = load_usage(context, products)[product_id]
    lots = load_lots(context, product_ids=products)[product_id]
    total_quantity = sum((lot.quantity for lot in lots), Decimal(0))

    daily_usage = usage.daily_usage
    return ProductForecastResponse(
        stock_history=load_stock_history(context, product_id, total_quantity),
        used_quantity=usage.used_quantity,
        usage_days=usage.day_count,
        daily_usage=daily_usage and daily_usage.quantize(QUANTITY_STEP),
        days_of_stock=compute_days_of_stock(lots, daily_usage=daily_usage or Decimal(0)),
        suggested_levels=build_suggested_levels(daily_usage or Decimal(0)),
    )


def build_suggested_levels(daily_usage: Decimal) -> SuggestedLevelsResponse | None:
    levels = suggest_levels(daily_usage)
    if levels is None:
        return None
    return SuggestedLevelsResponse(
        min_level=levels.min_level,
        max_level=levels.max_level,
        min_coverage_days=MIN_LEVEL_COVERAGE_DAYS,
        max_coverage_days=MAX_LEVEL_COVERAGE_DAYS,
    )


def load_stock_history(
    context: CenterContext, product_id: UUID, total_quantity: Decimal
) -> list[StockPointResponse]:
    """Return one point a day, oldest first, by undoing each day's movements from today's stock."""
    days = [context.today - timedelta(days=offset) for offset in range(USAGE_WINDOW_DAYS + 1)]
    time_zone = context.center.time_zone
    movement_day = cast(func.timezone(time_zone, Movement.created_at), Date).label("day")
    statement = (
        select(movement_day, func.sum(Movement.quantity))
        .where(
            Movement.product_id == product_id,
            col(Movement.created_at) >= get_start_of_day(days[-1], time_zone),
        )
        .group_by(movement_day)
    )
    daily_changes = dict(context.session.exec(statement).all())

    points = []
    quantity = total_quantity
    for day in days:
        points.append(StockPointResponse(day=day, quantity=quantity))
        quantity -= daily_changes.get(day, 0)
    return points[::-1]
