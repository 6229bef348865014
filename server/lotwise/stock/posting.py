"""The one function through which stock changes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, Uuid, any_, bindparam, func, select, update
from sqlmodel import col

from lotwise.alerts.service import evaluate_below_min_alerts
from lotwise.auth.context import CenterContext
from lotwise.core.errors import ConflictError
from lotwise.core.statements import insert_rows
from lotwise.core.text import normalize_identifier
from lotwise.models.base import generate_id
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.models.stock import AdjustmentReason, Batch, Movement, MovementType
from lotwise.notifications.events import queue_live_event
from lotwise.stock.batches import lock_products

BATCH_IDS = bindparam("batch_ids", type_=ARRAY(Uuid))
DIFFERENCES = select(
    func.unnest(BATCH_IDS).label("batch_id"),
    func.unnest(bindparam("differences", type_=ARRAY(Numeric))).label("difference"),
).subquery()
NEW_QUANTITY = col(Batch.quantity) + DIFFERENCES.c.difference
UPDATE_BATCHES = (
    update(Batch)
    .where(col(Batch.id) == DIFFERENCES.c.batch_id, NEW_QUANTITY >= 0)
    .values(quantity=NEW_QUANTITY)
)
SELECT_RECALLED_LOT = (
    select(col(Recall.lot), col(Recall.product_id))
    .join(
        Batch,
        (col(Batch.center_id) == Recall.center_id)
        & (col(Batch.product_id) == Recall.product_id)
        & (col(Batch.lot_key) == Recall.lot_key),
    )
    .where(col(Batch.id) == any_(BATCH_IDS), IS_ACTIVE_RECALL)
)


@dataclass(frozen=True, slots=True)
class NewBatch:
    """A batch that the operation creates. Several changes can share one."""

    lot: str
    expiry_date: date | None
    received_at: datetime | None = None
    id: UUID = field(default_factory=generate_id)


@dataclass(frozen=True, slots=True, kw_only=True)
class StockChange:
    """One movement to post. `quantity` is signed, and only an adjustment has a `reason`."""

    product_id: UUID
    batch: UUID | NewBatch
    quantity: Decimal
    type: MovementType = "adjustment"
    reason: AdjustmentReason | None = None
    scanned_code: str | None = None
    serial_number: str | None = None
    reversed_movement_id: UUID | None = None
    delivery_note_id: UUID | None = None
    stock_count_id: UUID | None = None
    transfer_id: UUID | None = None
    recall_id: UUID | None = None

    @property
    def batch_id(self) -> UUID:
        return self.batch.id if isinstance(self.batch, NewBatch) else self.batch


def post_operation(
    context: CenterContext, changes: Sequence[StockChange], *, notify: bool = True
) -> UUID:
    """Post `changes` as one operation and return its id. The statement count is constant.

    A caller that computes `changes` from batches calls `lock_products` before it loads them.
    With `notify` false, the alerts that open send no push.
    """
    operation_id = generate_id()
    if not changes:
        return operation_id
    product_ids = list({change.product_id for change in changes})
    lock_products(context, product_ids)

    differences: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for change in changes:
        differences[change.batch_id] += change.quantity

    insert_batches(context, changes, differences)
    update_batches(context, changes, differences)
    reject_recalled_lots(context, differences)
    insert_movements(context, changes, operation_id)

    session, center_id = context.session, context.center.id
    evaluate_below_min_alerts(session, center_id=center_id, product_ids=product_ids, notify=notify)
    queue_live_event(session, center_id=center_id, resource="stock", ids=product_ids)
    return operation_id


def insert_batches(
    context: CenterContext, changes: Sequence[StockChange], differences: dict[UUID, Decimal]
) -> None:
    rows = {
        change.batch.id: {
            "id": change.batch.id,
            "center_id": context.center.id,
            "product_id": change.product_id,
            "lot": change.batch.lot,
            "lot_key": normalize_identifier(change.batch.lot),
            "expiry_date": change.batch.expiry_date,
            "quantity": differences[change.batch.id],
            "received_at": change.batch.received_at or context.now,
        }
        for change in changes
        if isinstance(change.batch, NewBatch)
    }
    insert_rows(context.session, Batch, list(rows.values()))


def update_batches(
    context: CenterContext, changes: Sequence[StockChange], differences: dict[UUID, Decimal]
) -> None:
    batch_ids = list({change.batch for change in changes if isinstance(change.batch, UUID)})
    if not batch_ids:
        return
    result = context.session.connection().execute(
        UPDATE_BATCHES,
        {"batch_ids": batch_ids, "differences": [differences[batch_id] for batch_id in batch_ids]},
    )
    if result.rowcount != len(batch_ids):
        raise ConflictError("negative_stock", "Part of this stock has already been used")


def reject_recalled_lots(context: CenterContext, differences: dict[UUID, Decimal]) -> None:
    batch_ids = [batch_id for batch_id, difference in differences.items() if difference > 0]
    if not batch_ids:
        return
    connection = context.session.connection()
    if recall := connection.execute(SELECT_RECALLED_LOT, {"batch_ids": batch_ids}).first():
        raise build_recalled_lot_error(recall.product_id, recall.lot)


def build_recalled_lot_error(product_id: UUID, lot: str) -> ConflictError:
    return ConflictError("lot_recalled", f"Lot {lot} is recalled", lot=lot, product_id=product_id)


def insert_movements(
    context: CenterContext, changes: Sequence[StockChange], operation_id: UUID
) -> None:
    rows = [
        {
            "id": generate_id(),
            "center_id": context.center.id,
            "operation_id": operation_id,
            "product_id": change.product_id,
            "batch_id": change.batch_id,
            "type": change.type,
            "reason": change.reason,
            "quantity": change.quantity,
            "scanned_code": change.scanned_code,
            "serial_number": change.serial_number,
            "reversed_movement_id": change.reversed_movement_id,
            "delivery_note_id": change.delivery_note_id,
            "stock_count_id": change.stock_count_id,
            "transfer_id": change.transfer_id,
            "recall_id": change.recall_id,
            "user_id": context.user.id,
            "created_at": context.now,
        }
        for change in changes
    ]
    insert_rows(context.session, Movement, rows)
