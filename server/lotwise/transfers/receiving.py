"""The receiver's side: confirming that a transfer has arrived."""

from uuid import UUID

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ForbiddenError, InvalidInputError
from lotwise.models.recall import Recall
from lotwise.models.transfer import TransferLine
from lotwise.stock.batches import lock_products
from lotwise.stock.posting import NewBatch, StockChange, post_operation
from lotwise.stock.recalled_lots import (
    RecallKey,
    append_withdrawal,
    load_active_recalls,
    open_recall,
)
from lotwise.transfers.documents import close_transfer, load_lines, lock_transfer_in_transit
from lotwise.transfers.product_resolution import ResolvedLine, resolve_lines
from lotwise.transfers.queries import get_transfer
from lotwise.transfers.schemas import (
    ReceivedLineRequest,
    TransferConfirmationRequest,
    TransferResponse,
)


def confirm_transfer(
    context: CenterContext, transfer_id: UUID, request: TransferConfirmationRequest
) -> TransferResponse:
    transfer = lock_transfer_in_transit(context, transfer_id)
    if transfer.destination_center_id != context.center.id:
        raise ForbiddenError("transfer_receiver_required", "Only the receiving center can confirm")

    lines = load_lines(context, transfer_id)
    resolved_lines = resolve_lines(context, lines, index_choices(request, lines))
    recalls = adopt_recalls(context, resolved_lines)

    changes = []
    for resolved in resolved_lines:
        increase = StockChange(
            product_id=resolved.product_id,
            batch=NewBatch(resolved.line.lot, resolved.line.expiry_date),
            quantity=resolved.quantity,
            reason="transfer_received",
            transfer_id=transfer_id,
        )
        recall = recalls.get((resolved.product_id, resolved.line.lot_key))
        changes += append_withdrawal(increase, recall)
    post_operation(context, changes)
    transfer.received_product_ids = {
        str(resolved.line.id): str(resolved.product_id) for resolved in resolved_lines
    }
    close_transfer(context, transfer, "received")
    return get_transfer(context, transfer_id)


def index_choices(
    request: TransferConfirmationRequest, lines: list[TransferLine]
) -> dict[UUID, ReceivedLineRequest]:
    unused_line_ids = {line.id for line in lines}
    for index, choice in enumerate(request.lines):
        if choice.line_id not in unused_line_ids:
            field = f"lines.{index}.line_id"
            raise InvalidInputError(
                "invalid_input",
                f"{field} must name a line of the transfer once, got {choice.line_id}",
                field=field,
            )
        unused_line_ids.remove(choice.line_id)
    return {choice.line_id: choice for choice in request.lines}


def adopt_recalls(
    context: CenterContext, resolved_lines: list[ResolvedLine]
) -> dict[RecallKey, Recall]:
    """Return the products' active recalls, after opening those that the sender made in transit."""
    products = lock_products(context, {resolved.product_id for resolved in resolved_lines})
    recalls = load_active_recalls(context, products)
    for resolved in resolved_lines:
        line = resolved.line
        key = (resolved.product_id, line.lot_key)
        if line.recall_group_id and key not in recalls:
            recalls[key] = open_recall(
                context, products[resolved.product_id], lot=line.lot, group_id=line.recall_group_id
            )
    return recalls
