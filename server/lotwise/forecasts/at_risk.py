"""Lists the lots that the center will not use up before they expire."""

import heapq
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.pagination import Page, PageRequest
from lotwise.forecasts.calculations import compute_at_risk_quantities
from lotwise.forecasts.inputs import load_lots, load_usage
from lotwise.forecasts.redistribution import suggest_transfers
from lotwise.forecasts.schemas import AtRiskLotResponse
from lotwise.products.matching import load_identities

# The usage of 90 days says little about a lot that expires much later.
HORIZON_DAYS = 180
# A large catalog fills a page with its earliest lots, which spares computing the others.
NEAR_HORIZON_DAYS = 21


class AtRiskLot(NamedTuple):
    """The first three fields are the list's sort key."""

    expiry_date: date
    product_id: UUID
    lot: str
    quantity: Decimal
    at_risk_quantity: Decimal


def list_at_risk_lots(context: CenterContext, page: PageRequest) -> Page[AtRiskLotResponse]:
    lots = find_page_lots(context, page)
    products = load_identities(context.session, {lot.product_id for lot in lots})
    items = [
        AtRiskLotResponse(
            **lot._asdict(),
            product_name=products[lot.product_id].name,
            unit=products[lot.product_id].unit,
        )
        for lot in lots
    ]
    for item, transfer in zip(items, suggest_transfers(context, products, items), strict=True):
        item.suggested_transfer = transfer
    return page.build_page(items, lambda item: (item.expiry_date, item.product_id, item.lot))


def find_page_lots(context: CenterContext, page: PageRequest) -> list[AtRiskLot]:
    cursor = page.decode_cursor(tuple[date, UUID, str])
    for horizon_days in (NEAR_HORIZON_DAYS, HORIZON_DAYS):
        lots = find_at_risk_lots(context, horizon_days)
        page_lots = heapq.nsmallest(
            page.fetch_count, (lot for lot in lots if cursor is None or lot[:3] > cursor)
        )
        if len(page_lots) == page.fetch_count:
            break
    return page_lots


def find_at_risk_lots(context: CenterContext, horizon_days: int) -> Iterator[AtRiskLot]:
    """Later lots need not be loaded: by FEFO, a lot's risk depends only on earlier ones."""
    product_lots = load_lots(context, last_expiry_date=context.today + timedelta(days=horizon_days))
    for product_id, usage in load_usage(context, product_lots).items():
        daily_usage = usage.daily_usage
        if daily_usage is None:
            continue
        lots = product_lots[product_id]
        quantities = compute_at_risk_quantities(lots, daily_usage=daily_usage)
        for lot, quantity in zip(lots, quantities, strict=True):
            if lot.expiry_date and quantity > 0:
                yield AtRiskLot(lot.expiry_date, product_id, lot.lot, lot.quantity, quantity)
