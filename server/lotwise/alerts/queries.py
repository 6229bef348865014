"""Reads the open alerts: the stored below-minimum ones, and the lots in the user's window."""

from decimal import Decimal
from typing import Annotated, Any, NamedTuple, get_args
from uuid import UUID

from pydantic import Field
from sqlalchemy import Date, FromClause, Row, Select, Text, Uuid, bindparam, select, union_all
from sqlmodel import case, cast, col, func, literal, null, true, tuple_

from lotwise.alerts.schemas import AlertResponse, Urgency
from lotwise.auth.context import CenterContext
from lotwise.core.pagination import Page, PageRequest
from lotwise.models.alert import IS_OPEN_BELOW_MIN_ALERT, Alert, AlertKind
from lotwise.models.order import ON_ORDER_QUANTITY
from lotwise.models.product import Product
from lotwise.models.stock import IS_BATCH_OF_PRODUCT, IS_IN_STOCK, Batch

URGENCIES: tuple[Urgency, ...] = get_args(Urgency)
EXPIRED, OUT_OF_STOCK, BELOW_MIN, EXPIRING = range(len(URGENCIES))

TODAY = bindparam("today", type_=Date)
IS_EXPIRING_BATCH = IS_IN_STOCK & (col(Batch.expiry_date) <= bindparam("expiry_warning_date"))

STOCK = (
    select(func.coalesce(func.sum(Batch.quantity), 0).label("quantity"))
    .where(IS_BATCH_OF_PRODUCT, IS_IN_STOCK)
    .correlate(Product)
    .lateral("stock")
)

# Within one urgency the lowest `remainder` comes first. It is the share of the minimum that is
# in stock, or the days until the expiry.
BELOW_MIN_ROWS = (
    select(
        col(Alert.id),
        col(Alert.center_id),
        col(Alert.product_id),
        col(Alert.kind),
        case((STOCK.c.quantity == 0, OUT_OF_STOCK), else_=BELOW_MIN).label("urgency_index"),
        func.round(STOCK.c.quantity / Product.min_level, 3).label("remainder"),
        STOCK.c.quantity,
        null().label("lot"),
        null().label("expiry_date"),
    )
    .join_from(Alert, Product)
    .join(STOCK, true())
    .where(IS_OPEN_BELOW_MIN_ALERT)
)
EXPIRING_ROWS = (
    select(
        # A lot is not a record, so its first batch identifies it.
        cast(func.min(cast(Batch.id, Text)), Uuid),
        col(Batch.center_id),
        col(Batch.product_id),
        literal("expiring"),
        case((col(Batch.expiry_date) < TODAY, EXPIRED), else_=EXPIRING),
        col(Batch.expiry_date) - TODAY,
        func.sum(Batch.quantity),
        col(Batch.lot),
        col(Batch.expiry_date),
    )
    .where(IS_EXPIRING_BATCH)
    .group_by(col(Batch.center_id), col(Batch.product_id), col(Batch.lot), col(Batch.expiry_date))
)
OPEN_ALERTS = union_all(BELOW_MIN_ROWS, EXPIRING_ROWS).subquery("open_alerts")
SORT_COLUMNS = (OPEN_ALERTS.c.urgency_index, OPEN_ALERTS.c.remainder, OPEN_ALERTS.c.id)


class SortKey(NamedTuple):
    urgency_index: Annotated[int, Field(ge=EXPIRED, le=EXPIRING)]
    remainder: Annotated[Decimal, Field(max_digits=20)]
    id: UUID


def select_with_products(alerts: FromClause) -> Select[Any]:
    """Add the product's columns to rows of `OPEN_ALERTS`, after these have been limited."""
    is_product_of_alert = (col(Product.center_id) == alerts.c.center_id) & (
        col(Product.id) == alerts.c.product_id
    )
    return (
        select(
            alerts,
            col(Product.name).label("product_name"),
            col(Product.unit),
            col(Product.min_level),
            ON_ORDER_QUANTITY.label("on_order_quantity"),
        )
        .join_from(alerts, Product, is_product_of_alert)
        .order_by(alerts.c.urgency_index, alerts.c.remainder, alerts.c.id)
    )


def build_alert(row: Row[Any]) -> AlertResponse:
    return AlertResponse(**row._asdict(), urgency=URGENCIES[row.urgency_index])


def list_alerts(
    context: CenterContext, *, kind: AlertKind | None, page: PageRequest
) -> Page[AlertResponse]:
    """Return the open alerts, the most urgent first."""
    alerts = select(OPEN_ALERTS).order_by(*SORT_COLUMNS).limit(page.fetch_count)
    if kind:
        alerts = alerts.where(OPEN_ALERTS.c.kind == kind)
    if sort_key := page.decode_cursor(SortKey):
        alerts = alerts.where(tuple_(*SORT_COLUMNS) > tuple_(*sort_key))
    statement = select_with_products(alerts.subquery())
    rows = context.session.connection().execute(statement, context.date_parameters).all()
    sort_keys = {row.id: (row.urgency_index, row.remainder, row.id) for row in rows}
    return page.build_page([build_alert(row) for row in rows], lambda alert: sort_keys[alert.id])
