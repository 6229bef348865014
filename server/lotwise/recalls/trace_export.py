"""A lot's trace as a workbook, for the manufacturer or an inspector."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from lotwise.auth.context import CenterContext
from lotwise.core.xlsx import XlsxValue, write_workbook
from lotwise.models.export_texts import build_columns, get_label
from lotwise.models.user import Language
from lotwise.recalls.trace import load_traced_movements

COLUMN_NAMES = [
    "created_at",
    "center",
    "name",
    "lot",
    "expiry_date",
    "type",
    "reason",
    "quantity",
    "remaining_quantity",
    "unit",
    "document",
    "serial_number",
    "user",
]


def export_trace(context: CenterContext, lot: str, language: Language) -> bytes:
    """Write the movements oldest first, each in the time zone of its center."""
    remaining_quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    rows: list[list[XlsxValue]] = []
    for movement in reversed(load_traced_movements(context, lot)):
        remaining_quantities[movement.product_id] += movement.quantity
        time_zone = ZoneInfo(context.user.get_center(movement.center_id).time_zone)
        rows.append(
            [
                movement.created_at.astimezone(time_zone),
                movement.center_name,
                movement.product_name,
                movement.lot,
                movement.expiry_date,
                get_label(movement.type, language),
                movement.reason and get_label(movement.reason, language),
                movement.quantity,
                remaining_quantities[movement.product_id],
                movement.unit,
                movement.document_number,
                movement.serial_number,
                movement.user_name,
            ]
        )
    return write_workbook(
        sheet_name=get_label("lot_trace", language),
        columns=build_columns(COLUMN_NAMES, language),
        rows=rows,
    )
