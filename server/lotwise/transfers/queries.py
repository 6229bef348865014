"""Reads transfers, as the context's center sees them."""

from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnyRow
from lotwise.models.organization import Center
from lotwise.models.transfer import IS_TRANSFER_OF_LINE, Transfer, TransferLine, TransferStatus
from lotwise.models.user import User
from lotwise.products.matching import ProductMatch, find_matches, get_only_exact_match
from lotwise.stock.recalled_lots import load_active_recalls
from lotwise.transfers.documents import get_sent_products, load_lines
from lotwise.transfers.schemas import (
    ProductMatchResponse,
    TransferDestinationResponse,
    TransferDirection,
    TransferLineResponse,
    TransferResponse,
    TransferSummaryResponse,
)

Source, Destination = aliased(Center), aliased(Center)
Creator, Closer = aliased(User), aliased(User)

PRODUCT_NAMES = (
    select(func.array_agg(col(TransferLine.product_name).distinct()))
    .where(IS_TRANSFER_OF_LINE)
    .scalar_subquery()
)
SELECT_TRANSFERS = (
    select(
        *Transfer.metadata.tables["transfers"].columns,
        col(Source.id).label("source_center_id"),
        col(Source.name).label("source_center_name"),
        col(Destination.name).label("destination_center_name"),
        col(Creator.display_name).label("created_by_name"),
        col(Closer.display_name).label("closed_by_name"),
        PRODUCT_NAMES.label("product_names"),
    )
    .select_from(Transfer)
    .join(Source, col(Source.id) == Transfer.center_id)
    .join(Destination, col(Destination.id) == Transfer.destination_center_id)
    .join(Creator, col(Creator.id) == Transfer.created_by)
    .outerjoin(Closer, col(Closer.id) == Transfer.closed_by)
)


def list_destinations(
    context: CenterContext, page: PageRequest
) -> Page[TransferDestinationResponse]:
    """Return the organization's other centers, whether or not the user belongs to them."""
    sort_key = (col(Center.name), col(Center.id))
    statement = select(*sort_key).where(col(Center.id) != context.center.id)
    statement = page.paginate_statement(statement, sort_key, tuple[str, UUID])
    rows = context.session.connection().execute(statement)
    centers = [TransferDestinationResponse.model_validate(row) for row in rows]
    return page.build_page(centers, lambda center: (center.name, center.id))


def list_transfers(
    context: CenterContext,
    status: TransferStatus | None,
    direction: TransferDirection | None,
    page: PageRequest,
) -> Page[TransferSummaryResponse]:
    statement = SELECT_TRANSFERS
    if status:
        statement = statement.where(col(Transfer.status) == status)
    if direction == "incoming":
        statement = statement.where(col(Transfer.destination_center_id) == context.center.id)
    if direction == "outgoing":
        statement = statement.where(col(Transfer.center_id) == context.center.id)
    sort_key = (col(Transfer.created_at), col(Transfer.id))
    statement = page.paginate_statement(
        statement, sort_key, tuple[AwareDatetime, UUID], descending=True
    )
    rows = context.session.connection().execute(statement)
    transfers = [build_summary(context, row) for row in rows]
    return page.build_page(transfers, lambda transfer: (transfer.created_at, transfer.id))


def get_transfer(context: CenterContext, transfer_id: UUID) -> TransferResponse:
    statement = SELECT_TRANSFERS.where(col(Transfer.id) == transfer_id)
    row = context.session.connection().execute(statement).first()
    if row is None:
        raise NotFoundError("transfer", transfer_id)
    summary = build_summary(context, row)
    lines = load_lines(context, transfer_id)

    matches: dict[UUID, list[ProductMatch]] = {}
    is_in_transit = summary.status == "in_transit"
    if summary.direction == "incoming" and is_in_transit:
        matches = find_matches(context.session, get_sent_products(lines).values())
    recalled_line_ids = find_recalled_line_ids(context, transfer_id, lines, matches)
    return TransferResponse(
        **dict(summary),
        lines=[
            TransferLineResponse(
                **line.model_dump(),
                is_recalled=line.id in recalled_line_ids
                or (is_in_transit and line.recall_group_id is not None),
                match=build_best_match(matches.get(line.product_id, [])),
            )
            for line in lines
        ],
    )


def find_recalled_line_ids(
    context: CenterContext,
    transfer_id: UUID,
    lines: list[TransferLine],
    matches: dict[UUID, list[ProductMatch]],
) -> set[UUID]:
    """Return the lines whose lot this center has recalled, as sender or as receiver."""
    product_ids = {
        line.id: {
            line.product_id,
            *(match.product.id for match in matches.get(line.product_id, [])),
        }
        for line in lines
    }
    transfer = context.session.get_one(Transfer, transfer_id)
    for line_id, product_id in (transfer.received_product_ids or {}).items():
        product_ids[UUID(line_id)].add(UUID(product_id))
    recalls = load_active_recalls(context, set().union(*product_ids.values()))
    return {
        line.id
        for line in lines
        if any((product_id, line.lot_key) in recalls for product_id in product_ids[line.id])
    }


def build_summary(context: CenterContext, row: AnyRow) -> TransferSummaryResponse:
    is_outgoing = row.center_id == context.center.id
    return TransferSummaryResponse(
        **row._asdict(), direction="outgoing" if is_outgoing else "incoming"
    )


def build_best_match(matches: list[ProductMatch]) -> ProductMatchResponse | None:
    if not matches:
        return None
    product = matches[0].product
    return ProductMatchResponse(
        kind="exact" if get_only_exact_match(matches) else "proposed",
        product_id=product.id,
        product_name=product.name,
        sku=product.sku,
        unit=product.unit,
    )
