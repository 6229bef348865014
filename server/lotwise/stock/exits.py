"""Goods going out: the proposed allocation, and posting it once the user has confirmed it."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.text import normalize_identifier
from lotwise.stock.batches import (
    StockProduct,
    filter_lot,
    load_batches,
    load_products,
    lock_products,
)
from lotwise.stock.fefo import (
    AvailableBatch,
    BatchAllocation,
    allocate_fefo,
    is_expired,
    sum_quantities,
)
from lotwise.stock.history import get_operation
from lotwise.stock.lots import is_expiring
from lotwise.stock.posting import StockChange, post_operation
from lotwise.stock.recalled_lots import require_no_recall
from lotwise.stock.schemas import (
    AllocatedLot,
    ExitPreviewResponse,
    ExitRequest,
    ExpectedLot,
    OperationResponse,
)


def preview_exit(context: CenterContext, request: ExitRequest) -> ExitPreviewResponse:
    product = load_products(context, [request.product_id])[request.product_id]
    batches = load_batches(context, [product.id])
    return build_preview(context, product, batches, allocate_exit(context, batches, request))


def record_exit(context: CenterContext, request: ExitRequest) -> OperationResponse:
    product = lock_products(context, [request.product_id])[request.product_id]
    batches = load_batches(context, [product.id])
    allocations = allocate_exit(context, batches, request)
    validate_confirmation(request, build_preview(context, product, batches, allocations))

    changes = [
        StockChange(
            product_id=product.id,
            batch=allocation.batch.id,
            quantity=-allocation.quantity,
            type="exit",
            scanned_code=request.scanned_code,
            serial_number=request.serial_number,
        )
        for allocation in allocations
    ]
    return get_operation(context, post_operation(context, changes))


def allocate_exit(
    context: CenterContext, batches: list[AvailableBatch], request: ExitRequest
) -> list[BatchAllocation]:
    if request.skip_expired:
        batches = filter_in_date(batches, context.today)
    if request.lot is not None:
        lot_key = normalize_identifier(request.lot)
        batches = [batch for batch in batches if normalize_identifier(batch.lot) == lot_key]
        if not batches:
            require_no_recall(context, [(request.product_id, request.lot)])
    return allocate_fefo(batches, request.quantity)


def filter_in_date(batches: list[AvailableBatch], today: date) -> list[AvailableBatch]:
    return [batch for batch in batches if not is_expired(batch.expiry_date, today)]


def build_preview(
    context: CenterContext,
    product: StockProduct,
    batches: list[AvailableBatch],
    allocations: list[BatchAllocation],
) -> ExitPreviewResponse:
    lot_quantities: defaultdict[tuple[str, date | None], Decimal] = defaultdict(Decimal)
    for allocation in allocations:
        lot_quantities[allocation.batch.lot, allocation.batch.expiry_date] += allocation.quantity

    lots = [
        AllocatedLot(
            lot=lot,
            expiry_date=expiry_date,
            quantity=quantity,
            remaining_quantity=sum_quantities(filter_lot(batches, lot, expiry_date)) - quantity,
            is_expired=is_expired(expiry_date, context.today),
            is_expiring=is_expiring(context, expiry_date),
        )
        for (lot, expiry_date), quantity in lot_quantities.items()
    ]
    total_quantity = sum_quantities(batches)
    remaining_quantity = total_quantity - sum(lot_quantities.values())
    return ExitPreviewResponse(
        allocation=lots,
        total_quantity=total_quantity,
        in_date_quantity=sum_quantities(filter_in_date(batches, context.today)),
        remaining_quantity=remaining_quantity,
        min_level=product.min_level,
        is_below_min=remaining_quantity < product.min_level,
        uses_expired=any(lot.is_expired for lot in lots),
    )


def validate_confirmation(request: ExitRequest, preview: ExitPreviewResponse) -> None:
    """Refuse an exit that differs from what the user confirmed."""
    expected_lots = request.expected_allocation
    if expected_lots is not None and get_lot_keys(expected_lots) != get_lot_keys(
        preview.allocation
    ):
        raise ConflictError(
            "allocation_changed",
            "Stock has changed. Check the new lots.",
            **preview.model_dump(mode="json"),
        )
    if preview.uses_expired and not request.confirm_expired:
        raise ConflictError(
            "expired_stock_unconfirmed",
            "This would use expired stock. Confirm to use it anyway.",
            **preview.model_dump(mode="json"),
        )


def get_lot_keys(
    lots: Iterable[AllocatedLot | ExpectedLot],
) -> set[tuple[str, date | None, Decimal]]:
    return {(lot.lot, lot.expiry_date, lot.quantity) for lot in lots}
