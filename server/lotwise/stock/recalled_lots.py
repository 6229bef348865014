"""What recalls and transfers share: opening a recall in one center, and withdrawing its stock."""

from collections.abc import Collection
from dataclasses import replace
from uuid import UUID

from sqlmodel import select

from lotwise.auth.context import CenterContext
from lotwise.core.statements import match_any_id
from lotwise.core.text import normalize_identifier
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.notifications.events import queue_live_event
from lotwise.notifications.messages import LotRecalledPush
from lotwise.notifications.push import queue_push
from lotwise.stock.batches import StockProduct, load_batches
from lotwise.stock.posting import StockChange, build_recalled_lot_error, post_operation

# A product id and a `lot_key`.
RecallKey = tuple[UUID, str]


def build_recall_key(product_id: UUID, lot: str) -> RecallKey:
    return (product_id, normalize_identifier(lot))


def load_active_recalls(
    context: CenterContext, product_ids: Collection[UUID]
) -> dict[RecallKey, Recall]:
    """The result stays valid for as long as the products are locked."""
    statement = select(Recall).where(match_any_id(Recall.product_id, product_ids), IS_ACTIVE_RECALL)
    return {
        (recall.product_id, recall.lot_key): recall for recall in context.session.exec(statement)
    }


def require_no_recall(context: CenterContext, lots: Collection[tuple[UUID, str]]) -> None:
    """Refuse the first of `lots`, each a product id and a lot, that is recalled."""
    recalls = load_active_recalls(context, {product_id for product_id, _ in lots})
    for product_id, lot in lots:
        if recall := recalls.get(build_recall_key(product_id, lot)):
            raise build_recalled_lot_error(product_id, recall.lot)


def open_recall(
    context: CenterContext, product: StockProduct, *, lot: str, group_id: UUID, comment: str = ""
) -> Recall:
    """Withdraw `lot` of the locked `product` in the context's center, and notify its managers."""
    recall = Recall(
        center_id=context.center.id,
        group_id=group_id,
        product_id=product.id,
        lot=lot,
        lot_key=normalize_identifier(lot),
        comment=comment,
        created_by=context.user.id,
        created_at=context.now,
    )
    context.session.add(recall)
    changes = [
        StockChange(
            product_id=product.id,
            batch=batch.id,
            quantity=-batch.quantity,
            reason="recall",
            recall_id=recall.id,
        )
        for batch in load_batches(context, [product.id])
        if normalize_identifier(batch.lot) == recall.lot_key
    ]
    post_operation(context, changes)

    push = LotRecalledPush(recall_id=recall.id, product_name=product.name, lot=lot)
    queue_push(context.session, center_id=context.center.id, push=push)
    queue_recall_event(context, recall)
    return recall


def append_withdrawal(increase: StockChange, recall: Recall | None) -> list[StockChange]:
    """Return `increase`, followed by its withdrawal if its lot is under `recall`."""
    if recall is None:
        return [increase]
    withdrawal = replace(
        increase,
        quantity=-increase.quantity,
        reason="recall",
        transfer_id=None,
        recall_id=recall.id,
    )
    return [increase, withdrawal]


def queue_recall_event(context: CenterContext, recall: Recall) -> None:
    queue_live_event(
        context.session, center_id=context.center.id, resource="recalls", ids=[recall.id]
    )
