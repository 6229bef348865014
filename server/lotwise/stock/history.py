"""Reads movements."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from lotwise.auth.context import CenterContext
from lotwise.core.clock import get_start_of_day
from lotwise.core.errors import NotFoundError
from lotwise.core.pagination import Page, PageRequest
from lotwise.core.rows import AnyRow
from lotwise.core.schemas import CalendarDate
from lotwise.models.delivery_note import DeliveryNote
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.stock import IS_BATCH_OF_MOVEMENT, TOTAL_QUANTITY, Batch, Movement, MovementType
from lotwise.models.stock_count import StockCount
from lotwise.models.transfer import Transfer
from lotwise.models.user import User
from lotwise.stock.reversal_rules import find_reversal_error
from lotwise.stock.schemas import MovementResponse, OperationResponse

Reversal = aliased(Movement)

IS_REVERSED = (
    select(col(Reversal.id))
    .where(col(Reversal.reversed_movement_id) == Movement.id)
    .scalar_subquery()
).is_not(None)
DOCUMENT_NUMBER = func.coalesce(
    select(col(DeliveryNote.note_number))
    .where(col(DeliveryNote.id) == Movement.delivery_note_id)
    .scalar_subquery(),
    select(col(StockCount.number))
    .where(col(StockCount.id) == Movement.stock_count_id)
    .scalar_subquery(),
    select(col(Transfer.number)).where(col(Transfer.id) == Movement.transfer_id).scalar_subquery(),
)
SELECT_MOVEMENTS = (
    select(
        *Movement.metadata.tables["movements"].columns,
        col(Product.name).label("product_name"),
        col(Product.unit),
        IS_ACTIVE_PRODUCT.label("is_product_active"),
        col(Batch.lot),
        col(Batch.expiry_date),
        col(User.display_name).label("user_name"),
        DOCUMENT_NUMBER.label("document_number"),
        IS_REVERSED.label("is_reversed"),
    )
    .select_from(Movement)
    .join(Batch, IS_BATCH_OF_MOVEMENT)
    .join(
        Product,
        (col(Product.center_id) == Movement.center_id) & (col(Product.id) == Movement.product_id),
    )
    .join(User, col(User.id) == Movement.user_id)
)
SELECT_OPERATION = (
    SELECT_MOVEMENTS.add_columns(TOTAL_QUANTITY.label("total_quantity"))
    .where(col(Movement.operation_id) == bindparam("operation_id"))
    .order_by(col(Movement.id))
)


@dataclass(frozen=True)
class MovementFilter:
    product_id: UUID | None = None
    user_id: UUID | None = None
    type: MovementType | None = None
    # Inclusive, in the center's time zone.
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


def build_movement(context: CenterContext, row: AnyRow) -> MovementResponse:
    movement = MovementResponse.model_validate(row._asdict())
    movement.can_undo = row.is_product_active and find_reversal_error(context, movement) is None
    return movement


def get_operation(context: CenterContext, operation_id: UUID) -> OperationResponse:
    """Return the operation, with the current stock of its first product."""
    connection = context.session.connection()
    rows = connection.execute(SELECT_OPERATION, {"operation_id": operation_id}).all()
    if not rows:
        raise NotFoundError("operation", operation_id)
    return OperationResponse(
        operation_id=operation_id,
        movements=[build_movement(context, row) for row in rows],
        total_quantity=rows[0].total_quantity,
    )


def list_movements(
    context: CenterContext, filters: MovementFilter, page: PageRequest
) -> Page[MovementResponse]:
    statement = SELECT_MOVEMENTS
    time_zone = context.center.time_zone
    if filters.product_id:
        statement = statement.where(col(Movement.product_id) == filters.product_id)
    if filters.user_id:
        statement = statement.where(col(Movement.user_id) == filters.user_id)
    if filters.type:
        statement = statement.where(col(Movement.type) == filters.type)
    if filters.start_date:
        start_time = get_start_of_day(filters.start_date, time_zone)
        statement = statement.where(col(Movement.created_at) >= start_time)
    if filters.end_date:
        end_time = get_start_of_day(filters.end_date + timedelta(days=1), time_zone)
        statement = statement.where(col(Movement.created_at) < end_time)
    sort_key = (col(Movement.created_at), col(Movement.id))
    statement = page.paginate_statement(
        statement, sort_key, tuple[AwareDatetime, UUID], descending=True
    )
    rows = context.session.connection().execute(statement)
    movements = [build_movement(context, row) for row in rows]
    return page.build_page(movements, lambda movement: (movement.created_at, movement.id))
