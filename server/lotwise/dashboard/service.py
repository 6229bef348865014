"""The figures of the Home screen. Each count equals the length of the list that it opens."""

from sqlalchemy import select
from sqlmodel import col, func, true

from lotwise.alerts.queries import (
    IS_EXPIRING_BATCH,
    OPEN_ALERTS,
    SORT_COLUMNS,
    build_alert,
    select_with_products,
)
from lotwise.auth.context import CenterContext
from lotwise.dashboard.schemas import DashboardResponse
from lotwise.models.alert import IS_OPEN_BELOW_MIN_ALERT, Alert
from lotwise.models.delivery_note import DeliveryNote
from lotwise.models.order import (
    IS_OPEN_ORDER,
    IS_ORDER_OF_LINE,
    IS_OUTSTANDING_LINE,
    OrderLine,
    PurchaseOrder,
)
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock import Batch

URGENT_ALERT_COUNT = 4

PRODUCT_IDS_ON_ORDER = (
    select(col(OrderLine.product_id))
    .join(PurchaseOrder, IS_ORDER_OF_LINE)
    .where(IS_OPEN_ORDER, IS_OUTSTANDING_LINE)
)
EXPIRING_LOTS = (
    select(col(Batch.product_id), col(Batch.lot), col(Batch.expiry_date))
    .where(IS_EXPIRING_BATCH)
    .distinct()
    .subquery()
)

BELOW_MIN_COUNTS = (
    select(
        func.count().label("below_min_count"),
        func.count()
        .filter(col(Alert.product_id).in_(PRODUCT_IDS_ON_ORDER))
        .label("below_min_on_order_count"),
    )
    .where(IS_OPEN_BELOW_MIN_ALERT)
    .subquery()
)
EXPIRING_BATCH_COUNT = select(func.count()).select_from(EXPIRING_LOTS)
ORDER_COUNTS = (
    select(
        func.count().label("open_order_count"),
        func.min(PurchaseOrder.sent_at).label("oldest_open_order_sent_at"),
    )
    .where(IS_OPEN_ORDER)
    .subquery()
)
PENDING_NOTE_COUNT = select(func.count()).where(col(DeliveryNote.status) == "pending")
HAS_PRODUCTS = select(col(Product.id)).where(IS_ACTIVE_PRODUCT).exists()

SELECT_COUNTS = select(
    BELOW_MIN_COUNTS,
    EXPIRING_BATCH_COUNT.label("expiring_batch_count"),
    ORDER_COUNTS,
    PENDING_NOTE_COUNT.label("pending_note_count"),
    HAS_PRODUCTS.label("has_products"),
).select_from(BELOW_MIN_COUNTS.join(ORDER_COUNTS, true()))

# The first alert of every urgency comes before the second of any, so none hides the others.
POSITION_IN_URGENCY = func.row_number().over(
    partition_by=OPEN_ALERTS.c.urgency_index, order_by=SORT_COLUMNS
)
SELECT_URGENT_ALERTS = select_with_products(
    select(OPEN_ALERTS)
    .order_by(POSITION_IN_URGENCY, OPEN_ALERTS.c.urgency_index)
    .limit(URGENT_ALERT_COUNT)
    .subquery()
)


def get_dashboard(context: CenterContext) -> DashboardResponse:
    connection = context.session.connection()
    parameters = context.date_parameters
    counts = connection.execute(SELECT_COUNTS, parameters).one()
    urgent_rows = connection.execute(SELECT_URGENT_ALERTS, parameters)
    return DashboardResponse(
        **counts._asdict(),
        expiry_warning_days=context.user.expiry_warning_days,
        urgent_alerts=[build_alert(row) for row in urgent_rows],
    )
