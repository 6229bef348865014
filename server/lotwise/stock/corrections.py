"""Undo, discards and lot corrections. Each adds movements and changes none."""

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError, NotFoundError
from lotwise.stock.batches import filter_lot, load_batches, lock_products
from lotwise.stock.fefo import AvailableBatch, allocate_fefo, sum_quantities
from lotwise.stock.history import get_operation
from lotwise.stock.posting import NewBatch, StockChange, post_operation
from lotwise.stock.reversal_rules import find_reversal_error
from lotwise.stock.schemas import (
    DiscardRequest,
    LotCorrectionRequest,
    LotRequest,
    OperationResponse,
    ReversalRequest,
)


def reverse_operation(context: CenterContext, request: ReversalRequest) -> OperationResponse:
    lock_products(context, [get_operation(context, request.operation_id).movements[0].product_id])
    # Read again under the lock, which a simultaneous reversal has released by now.
    movements = get_operation(context, request.operation_id).movements
    if error := find_reversal_error(context, movements[0]):
        raise error

    changes = [
        StockChange(
            product_id=movement.product_id,
            batch=movement.batch_id,
            quantity=-movement.quantity,
            reason="reversal",
            reversed_movement_id=movement.id,
        )
        for movement in movements
    ]
    return get_operation(context, post_operation(context, changes))


def discard_stock(context: CenterContext, request: DiscardRequest) -> OperationResponse:
    changes = [
        StockChange(
            product_id=request.product_id,
            batch=allocation.batch.id,
            quantity=-allocation.quantity,
            reason=request.reason,
        )
        for allocation in allocate_fefo(lock_lot(context, request), request.quantity)
    ]
    return get_operation(context, post_operation(context, changes))


def correct_lot(context: CenterContext, request: LotCorrectionRequest) -> OperationResponse:
    """Move stock to new batches with the right lot and expiry, keeping their receipt times."""
    if (request.new_lot, request.new_expiry_date) == (request.lot, request.expiry_date):
        raise InvalidInputError("lot_unchanged", "Change the lot or the expiry date")
    batches = lock_lot(context, request)
    if not batches:
        raise NotFoundError("lot", repr(request.lot))

    changes = []
    for allocation in allocate_fefo(batches, request.quantity or sum_quantities(batches)):
        new_batch = NewBatch(request.new_lot, request.new_expiry_date, allocation.batch.received_at)
        changes += [
            StockChange(
                product_id=request.product_id,
                batch=allocation.batch.id,
                quantity=-allocation.quantity,
                reason="lot_correction",
            ),
            StockChange(
                product_id=request.product_id,
                batch=new_batch,
                quantity=allocation.quantity,
                reason="lot_correction",
            ),
        ]
    return get_operation(context, post_operation(context, changes))


def lock_lot(context: CenterContext, request: LotRequest) -> list[AvailableBatch]:
    lock_products(context, [request.product_id])
    return filter_lot(load_batches(context, [request.product_id]), request.lot, request.expiry_date)
