"""The sender's side: sending a transfer, and cancelling it while it is in transit."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ForbiddenError, InvalidInputError
from lotwise.core.rows import get_record
from lotwise.core.text import normalize_identifier
from lotwise.models.organization import Center, allocate_numbers
from lotwise.models.stock import IS_BATCH_OF_MOVEMENT, Batch, Movement
from lotwise.models.transfer import Transfer, TransferLine
from lotwise.notifications.messages import TransferIncomingPush
from lotwise.notifications.push import queue_push
from lotwise.products.matching import load_identities
from lotwise.stock.batches import lock_products
from lotwise.stock.fefo import BatchAllocation
from lotwise.stock.posting import StockChange, post_operation
from lotwise.stock.recalled_lots import append_withdrawal, load_active_recalls
from lotwise.transfers.allocation import allocate_lines
from lotwise.transfers.documents import (
    close_transfer,
    lock_transfer_in_transit,
    queue_transfer_events,
)
from lotwise.transfers.queries import get_transfer
from lotwise.transfers.schemas import TransferRequest, TransferResponse


def send_transfer(context: CenterContext, request: TransferRequest) -> TransferResponse:
    validate_destination(context, request.destination_center_id)
    products = lock_products(context, {line.product_id for line in request.lines})
    allocations = allocate_lines(context, products, request.lines)

    transfer = insert_transfer(context, request.destination_center_id)
    insert_lines(context, transfer, allocations)
    changes = [
        StockChange(
            product_id=allocation.batch.product_id,
            batch=allocation.batch.id,
            quantity=-allocation.quantity,
            reason="transfer_sent",
            transfer_id=transfer.id,
        )
        for allocation in allocations
    ]
    post_operation(context, changes)

    push = TransferIncomingPush(transfer_id=transfer.id, source_center_name=context.center.name)
    queue_push(context.session, center_id=transfer.destination_center_id, push=push)
    queue_transfer_events(context, transfer)
    return get_transfer(context, transfer.id)


def cancel_transfer(context: CenterContext, transfer_id: UUID) -> TransferResponse:
    """Return the stock to the batches that it came from."""
    transfer = lock_transfer_in_transit(context, transfer_id)
    if transfer.center_id != context.center.id:
        raise ForbiddenError("transfer_sender_required", "Only the sending center can cancel")

    statement = (
        select(Movement, Batch.lot_key)
        .join(Batch, IS_BATCH_OF_MOVEMENT)
        .where(Movement.transfer_id == transfer_id)
        .order_by(col(Movement.id))
    )
    rows = context.session.exec(statement).all()
    products = lock_products(context, {movement.product_id for movement, _ in rows})
    recalls = load_active_recalls(context, products)

    changes = []
    for movement, lot_key in rows:
        increase = StockChange(
            product_id=movement.product_id,
            batch=movement.batch_id,
            quantity=-movement.quantity,
            reason="transfer_cancelled",
            transfer_id=transfer_id,
        )
        changes += append_withdrawal(increase, recalls.get((movement.product_id, lot_key)))
    post_operation(context, changes)
    close_transfer(context, transfer, "cancelled")
    return get_transfer(context, transfer_id)


def validate_destination(context: CenterContext, center_id: UUID) -> None:
    if center_id == context.center.id:
        raise InvalidInputError(
            "invalid_input",
            f"destination_center_id must differ from the sending center, got {center_id}",
            field="destination_center_id",
        )
    # The policy hides other organizations' centers, which the foreign key would accept.
    get_record(context.session, Center, center_id, resource="center")


def insert_transfer(context: CenterContext, destination_center_id: UUID) -> Transfer:
    numbers = allocate_numbers(
        context.session, organization_id=context.user.organization_id, name="transfer"
    )
    transfer = Transfer(
        center_id=context.center.id,
        destination_center_id=destination_center_id,
        number=f"TR-{numbers[0]:04}",
        created_by=context.user.id,
        created_at=context.now,
    )
    context.session.add(transfer)
    context.session.flush()
    return transfer


def insert_lines(
    context: CenterContext, transfer: Transfer, allocations: list[BatchAllocation]
) -> None:
    """Add one line per product, lot and expiry."""
    quantities: defaultdict[tuple[UUID, str, date | None], Decimal] = defaultdict(Decimal)
    for allocation in allocations:
        batch = allocation.batch
        quantities[batch.product_id, batch.lot, batch.expiry_date] += allocation.quantity

    products = load_identities(context.session, {product_id for product_id, _, _ in quantities})
    for (product_id, lot, expiry_date), quantity in quantities.items():
        product = products[product_id]
        line = TransferLine(
            center_id=transfer.center_id,
            destination_center_id=transfer.destination_center_id,
            transfer_id=transfer.id,
            product_id=product_id,
            product_name=product.name,
            sku=product.sku,
            barcodes=[[code, str(unit_count)] for code, unit_count in product.barcodes.items()],
            unit=product.unit,
            lot=lot,
            lot_key=normalize_identifier(lot),
            expiry_date=expiry_date,
            quantity=quantity,
        )
        context.session.add(line)
