"""Draft, sent and cancelled orders. The demo delivery notes add the received ones."""

from decimal import Decimal

from dev.demo.organization import Demo
from lotwise.models.order import PurchaseOrder
from lotwise.orders.closing import cancel_order
from lotwise.orders.drafts import create_empty_draft, replace_lines
from lotwise.orders.sending import get_supplier_email, mark_order_sent


def create_demo_order(
    demo: Demo,
    center_key: str,
    supplier_name: str,
    quantities_by_sku: dict[str, int],
    *,
    days_ago: float,
    is_sent: bool = True,
) -> PurchaseOrder:
    """Create an order. A sent one is recorded as emailed, without queueing an email."""
    quantities = {
        demo.product_ids[center_key, sku]: Decimal(quantity)
        for sku, quantity in quantities_by_sku.items()
    }
    with demo.open_context(center_key, days_ago=days_ago) as context:
        order = create_empty_draft(context, demo.supplier_ids[supplier_name])
        replace_lines(context, order, quantities)
        if is_sent:
            mark_order_sent(context, order)
            order.email_recipient = get_supplier_email(context, order) or None
            order.email_status = "sent" if order.email_recipient else None
    return order


def seed_orders(demo: Demo) -> None:
    cancelled = create_demo_order(demo, "riverside", "Dermapharm Iberia", {"HA-1": 8}, days_ago=21)
    with demo.open_context("riverside", days_ago=20) as context:
        cancel_order(context, cancelled.id)

    dental_supplies = {"ART-4": 150, "NDL-30S": 3, "COT-2": 6}
    create_demo_order(demo, "riverside", "Norte Dental Supply", dental_supplies, days_ago=4)
    medical_supplies = {"IVC-20": 50, "BND-10": 12, "PAP-60": 8}
    create_demo_order(demo, "northgate", "Meditrade Wholesale", medical_supplies, days_ago=2)
    disinfectants = {"WIP-120": 12, "DIS-5L": 2}
    create_demo_order(demo, "riverside", "SteriLine", disinfectants, days_ago=1, is_sent=False)
