"""The movements of a date range."""

from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.core.clock import get_start_of_day
from lotwise.core.errors import InvalidInputError
from lotwise.core.xlsx import write_workbook
from lotwise.models.export_texts import build_columns, get_label
from lotwise.models.product import Product
from lotwise.models.stock import IS_BATCH_OF_MOVEMENT, IS_BATCH_OF_PRODUCT, Batch, Movement
from lotwise.models.user import Language, User

MAX_MOVEMENT_COUNT = 100_000

COLUMNS: dict[str, Any] = {
    "created_at": Movement.created_at,
    "type": Movement.type,
    "reason": Movement.reason,
    "name": Product.name,
    "sku": Product.sku,
    "quantity": Movement.quantity,
    "unit": Product.unit,
    "lot": Batch.lot,
    "expiry_date": Batch.expiry_date,
    "serial_number": Movement.serial_number,
    "scanned_code": Movement.scanned_code,
    "user": User.display_name,
}


def export_movements(
    context: CenterContext, *, start_date: date, end_date: date, language: Language
) -> bytes:
    """Both dates are inclusive. They and the exported times are in the center's time zone."""
    if end_date < start_date:
        detail = f"end_date must not be before start_date {start_date}, got {end_date}"
        raise InvalidInputError("invalid_input", detail, field="end_date")
    time_zone = context.center.time_zone
    statement = (
        select(*COLUMNS.values())
        .join_from(Movement, Batch, IS_BATCH_OF_MOVEMENT)
        .join(Product, IS_BATCH_OF_PRODUCT)
        .join(User, col(User.id) == Movement.user_id)
        .where(
            col(Movement.created_at) >= get_start_of_day(start_date, time_zone),
            col(Movement.created_at) < get_start_of_day(end_date + timedelta(days=1), time_zone),
        )
        .order_by(col(Movement.created_at), col(Movement.id))
        .limit(MAX_MOVEMENT_COUNT + 1)
    )
    movements = context.session.connection().execute(statement).all()
    if len(movements) > MAX_MOVEMENT_COUNT:
        detail = f"These dates have more than {MAX_MOVEMENT_COUNT} movements. Choose fewer days"
        raise InvalidInputError("export_too_large", detail, limit=MAX_MOVEMENT_COUNT)

    rows = (
        [
            created_at.astimezone(ZoneInfo(time_zone)),
            get_label(movement_type, language),
            reason and get_label(reason, language),
            *other_cells,
        ]
        for created_at, movement_type, reason, *other_cells in movements
    )
    return write_workbook(
        sheet_name=get_label("movements", language),
        columns=build_columns(list(COLUMNS), language),
        rows=rows,
    )
