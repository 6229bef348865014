"""Goods coming in."""

from collections.abc import Iterable
from datetime import date

from lotwise.auth.context import CenterContext
from lotwise.core.errors import InvalidInputError
from lotwise.stock.fefo import is_expired
from lotwise.stock.history import get_operation
from lotwise.stock.posting import NewBatch, StockChange, post_operation
from lotwise.stock.schemas import EntryRequest, OperationResponse


def require_expiry_confirmation(
    context: CenterContext, expiry_dates: Iterable[date | None], *, is_confirmed: bool
) -> None:
    """Refuse to receive expired goods until the user has confirmed it."""
    today = context.today
    for expiry_date in expiry_dates:
        if is_expired(expiry_date, today) and not is_confirmed:
            raise InvalidInputError(
                "past_expiry_unconfirmed",
                "The expiry date is in the past. Confirm to add it anyway.",
                expiry_date=expiry_date,
            )


def record_entry(context: CenterContext, request: EntryRequest) -> OperationResponse:
    require_expiry_confirmation(
        context, [request.expiry_date], is_confirmed=request.confirm_expired
    )
    change = StockChange(
        product_id=request.product_id,
        batch=NewBatch(request.lot, request.expiry_date),
        quantity=request.quantity,
        type="entry",
        scanned_code=request.scanned_code,
        serial_number=request.serial_number,
    )
    return get_operation(context, post_operation(context, [change]))
