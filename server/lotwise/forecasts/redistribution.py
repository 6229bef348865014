"""Finds which of the user's other centers would use a lot at risk before it expires."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from lotwise.auth.context import CenterAccess, CenterContext, visit_center
from lotwise.core.statements import match_any_id
from lotwise.forecasts.calculations import (
    LotStock,
    compute_absorbable_quantity,
    count_usable_days,
    sort_fefo,
)
from lotwise.forecasts.inputs import load_lots, load_usage
from lotwise.forecasts.schemas import AtRiskLotResponse, SuggestedTransferResponse
from lotwise.models.transfer import IS_IN_TRANSIT, IS_TRANSFER_OF_LINE, Transfer, TransferLine
from lotwise.products.matching import ProductIdentity, find_matches, get_only_exact_match

TRANSIT_TIME = timedelta(days=1)


@dataclass
class Demand:
    """One other center's usage of a product, and the stock that it has or is about to get."""

    center: CenterAccess
    daily_usage: Decimal
    lots: list[LotStock]


def suggest_transfers(
    context: CenterContext,
    products: Mapping[UUID, ProductIdentity],
    at_risk_lots: Sequence[AtRiskLotResponse],
) -> list[SuggestedTransferResponse | None]:
    """Return, for each of `at_risk_lots`, the transfer that saves the most of it."""
    demands = load_demands(context, products) if products else {}
    add_lines_in_transit(context, demands)
    return [
        assign_lot(
            build_arriving_lot(context, lot.at_risk_quantity, lot.expiry_date),
            demands.get(lot.product_id, []),
        )
        for lot in at_risk_lots
    ]


def assign_lot(lot: LotStock, demands: list[Demand]) -> SuggestedTransferResponse | None:
    """Add the quantity to the chosen demand, so that a later lot does not count on it too."""
    offers = [
        (
            compute_absorbable_quantity(
                lot, own_lots=sort_fefo(demand.lots), daily_usage=demand.daily_usage
            ),
            demand,
        )
        for demand in demands
    ]
    quantity, demand = max(offers, key=lambda offer: offer[0], default=(Decimal(0), None))
    if demand is None or quantity == 0:
        return None
    demand.lots.append(LotStock(quantity, lot.usable_days))
    return SuggestedTransferResponse(
        destination_center_id=demand.center.id,
        destination_center_name=demand.center.name,
        quantity=quantity,
    )


def load_demands(
    context: CenterContext, products: Mapping[UUID, ProductIdentity]
) -> dict[UUID, list[Demand]]:
    """Return the demands by the id of this center's product. Only exact matches count."""
    demands = defaultdict(list)
    for center in context.user.centers:
        if center.id == context.center.id:
            continue
        with visit_center(context, center.id) as center_context:
            matched_ids = {
                source_id: product.id
                for source_id, matches in find_matches(context.session, products.values()).items()
                if (product := get_only_exact_match(matches))
            }
            usage = load_usage(center_context, matched_ids.values())
            lots = load_lots(center_context, product_ids=matched_ids.values())
        for source_id, product_id in matched_ids.items():
            if daily_usage := usage[product_id].daily_usage:
                demands[source_id].append(Demand(center, daily_usage, list(lots[product_id])))
    return demands


def add_lines_in_transit(context: CenterContext, demands: Mapping[UUID, list[Demand]]) -> None:
    statement = (
        select(TransferLine)
        .join(Transfer, IS_TRANSFER_OF_LINE)
        .where(IS_IN_TRANSIT, match_any_id(TransferLine.product_id, demands))
    )
    for line in context.session.exec(statement):
        for demand in demands[line.product_id]:
            if demand.center.id == line.destination_center_id:
                demand.lots.append(build_arriving_lot(context, line.quantity, line.expiry_date))


def build_arriving_lot(
    context: CenterContext, quantity: Decimal, expiry_date: date | None
) -> LotStock:
    arrival_date = context.today + TRANSIT_TIME
    return LotStock(quantity, count_usable_days(expiry_date=expiry_date, today=arrival_date))
