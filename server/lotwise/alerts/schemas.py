from datetime import date
from typing import Literal
from uuid import UUID

from lotwise.core.quantities import Quantity
from lotwise.core.schemas import ResponseModel
from lotwise.models.alert import AlertKind

# From the most urgent to the least.
Urgency = Literal["expired", "out_of_stock", "below_min", "expiring"]


class AlertResponse(ResponseModel):
    """A product below its minimum, or one lot and expiry of a product that expires soon."""

    id: UUID
    kind: AlertKind
    urgency: Urgency
    product_id: UUID
    product_name: str
    unit: str
    # The product's stock for the kind "below_min", and the lot's for "expiring".
    quantity: Quantity
    min_level: Quantity
    on_order_quantity: Quantity
    lot: str | None
    expiry_date: date | None
