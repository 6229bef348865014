"""Keeps an open below-minimum alert for exactly the products that are below their minimum."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import Session, and_, col, update

from lotwise.core.clock import get_utc_now
from lotwise.core.rows import AnyRow
from lotwise.core.statements import insert_rows, match_any_id
from lotwise.models.alert import IS_OPEN_BELOW_MIN_ALERT, Alert
from lotwise.models.base import generate_id
from lotwise.models.product import ANY_PRODUCT_ID, IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock import TOTAL_QUANTITY
from lotwise.notifications.messages import BelowMinPush, BelowMinSummaryPush, Push
from lotwise.notifications.push import queue_push

# A subquery keeps the plan an index lookup per product even while the statistics are stale, as
# they are during an import.
OPEN_ALERT_ID = (
    select(col(Alert.id))
    .where(col(Alert.center_id) == Product.center_id, col(Alert.product_id) == Product.id)
    .where(IS_OPEN_BELOW_MIN_ALERT)
    .correlate(Product)
    .scalar_subquery()
)
IS_BELOW_MIN = and_(IS_ACTIVE_PRODUCT, col(Product.min_level) > TOTAL_QUANTITY)

SELECT_CHANGED_PRODUCTS = select(
    col(Product.id),
    col(Product.name),
    col(Product.min_level),
    TOTAL_QUANTITY.label("total_quantity"),
    OPEN_ALERT_ID.label("alert_id"),
).where(
    col(Product.center_id) == bindparam("center_id"),
    col(Product.id) == ANY_PRODUCT_ID,
    OPEN_ALERT_ID.is_not(None) != IS_BELOW_MIN,
)


def evaluate_below_min_alerts(
    session: Session, *, center_id: UUID, product_ids: Iterable[UUID], notify: bool = True
) -> None:
    """Open and resolve the alerts of `product_ids`, whose rows the caller has locked.

    Call it after each change of stock or minimum, and after archiving. With `notify`, the
    newly opened alerts together cause one push.
    """
    session.flush()
    parameters = {"center_id": center_id, "product_ids": list(product_ids)}
    products = session.connection().execute(SELECT_CHANGED_PRODUCTS, parameters).all()
    low_products = [product for product in products if product.alert_id is None]
    resolve_alerts(session, [product.alert_id for product in products if product.alert_id])

    alert_values = {"center_id": center_id, "kind": "below_min", "created_at": get_utc_now()}
    alerts = [{"id": generate_id(), "product_id": row.id, **alert_values} for row in low_products]
    insert_rows(session, Alert, alerts)
    if notify and low_products:
        queue_push(session, center_id=center_id, push=build_push(low_products))


def resolve_alerts(session: Session, alert_ids: Sequence[UUID]) -> None:
    if alert_ids:
        session.connection().execute(
            update(Alert).where(match_any_id(Alert.id, alert_ids)).values(resolved_at=get_utc_now())
        )


def build_push(low_products: Sequence[AnyRow]) -> Push:
    if len(low_products) > 1:
        return BelowMinSummaryPush(product_count=len(low_products))
    product = low_products[0]
    return BelowMinPush(
        product_id=product.id,
        product_name=product.name,
        total_quantity=product.total_quantity,
        min_level=product.min_level,
    )
