"""The transfer document: its lines, its lock and its status."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.rows import get_record
from lotwise.models.transfer import Transfer, TransferLine, TransferStatus
from lotwise.notifications.events import queue_live_event
from lotwise.products.matching import ProductIdentity


def lock_transfer_in_transit(context: CenterContext, transfer_id: UUID) -> Transfer:
    """Of a simultaneous confirmation and cancellation, the second one fails here."""
    transfer = get_record(
        context.session, Transfer, transfer_id, resource="transfer", lock="no_key_update"
    )
    if transfer.status != "in_transit":
        raise ConflictError(
            f"transfer_already_{transfer.status}",
            f"Transfer {transfer.number} was already {transfer.status}",
            number=transfer.number,
        )
    return transfer


def load_lines(context: CenterContext, transfer_id: UUID) -> list[TransferLine]:
    statement = (
        select(TransferLine)
        .where(TransferLine.transfer_id == transfer_id)
        .order_by(col(TransferLine.id))
    )
    return list(context.session.exec(statement))


def get_sent_products(lines: list[TransferLine]) -> dict[UUID, ProductIdentity]:
    """Return the sender's products by id, from the copies in `lines`."""
    return {
        line.product_id: ProductIdentity(
            id=line.product_id,
            name=line.product_name,
            sku=line.sku,
            unit=line.unit,
            barcodes={code: Decimal(unit_count) for code, unit_count in line.barcodes},
        )
        for line in lines
    }


def close_transfer(context: CenterContext, transfer: Transfer, status: TransferStatus) -> None:
    transfer.status = status
    transfer.closed_by = context.user.id
    transfer.closed_at = context.now
    context.session.flush()
    queue_transfer_events(context, transfer)


def queue_transfer_events(context: CenterContext, transfer: Transfer) -> None:
    for center_id in (transfer.center_id, transfer.destination_center_id):
        queue_live_event(
            context.session, center_id=center_id, resource="transfers", ids=[transfer.id]
        )
