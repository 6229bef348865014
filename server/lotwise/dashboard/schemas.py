from datetime import datetime

from lotwise.alerts.schemas import AlertResponse
from lotwise.core.schemas import ResponseModel


class DashboardResponse(ResponseModel):
    below_min_count: int
    # The part of `below_min_count` that an open order will restock.
    below_min_on_order_count: int
    # One per product, lot and expiry; the expired ones are included.
    expiring_batch_count: int
    expiry_warning_days: int
    open_order_count: int
    oldest_open_order_sent_at: datetime | None
    pending_note_count: int
    has_products: bool
    urgent_alerts: list[AlertResponse]
