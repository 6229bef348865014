"""Ends a recall in every center that the user manages, and restores what it withdrew."""

from uuid import UUID

from sqlmodel import col, func, select

from lotwise.auth.context import CenterContext, visit_center
from lotwise.core.errors import ConflictError
from lotwise.core.rows import get_record
from lotwise.models.product import IS_ACTIVE_PRODUCT, Product
from lotwise.models.recall import IS_ACTIVE_RECALL, Recall
from lotwise.models.stock import Movement
from lotwise.recalls.queries import get_recall
from lotwise.recalls.schemas import RecallResponse
from lotwise.recalls.transit import mark_lines_in_transit
from lotwise.stock.batches import lock_products
from lotwise.stock.posting import StockChange, post_operation
from lotwise.stock.recalled_lots import queue_recall_event


def lift_recall(context: CenterContext, recall_id: UUID) -> RecallResponse:
    recall = get_record(context.session, Recall, recall_id, resource="recall")
    if context.session.get_one(Product, recall.product_id).archived_at:
        raise ConflictError(
            "recall_product_deleted", "The product was deleted, so its stock cannot be restored"
        )

    lifted_ids = []
    for center in context.user.centers:
        if center.has_role("manager"):
            with visit_center(context, center.id) as center_context:
                lifted_ids += lift_group(center_context, recall.group_id)
    if recall_id not in lifted_ids:
        raise ConflictError("recall_already_lifted", "This recall was already lifted")
    return get_recall(context, recall_id)


def lift_group(context: CenterContext, group_id: UUID) -> list[UUID]:
    """Lift the group's recalls in the context's center, except those of deleted products."""
    statement = (
        select(Recall)
        .join(Product, col(Product.id) == Recall.product_id)
        .where(Recall.group_id == group_id, IS_ACTIVE_RECALL, IS_ACTIVE_PRODUCT)
    )
    lock_products(context, [recall.product_id for recall in context.session.exec(statement)])
    # Read again under the lock, which a simultaneous lifting has released by now.
    recalls = context.session.exec(statement).all()
    for recall in recalls:
        recall.lifted_by = context.user.id
        recall.lifted_at = context.now
        restore_stock(context, recall)
        mark_lines_in_transit(context, recall)
        queue_recall_event(context, recall)
    return [recall.id for recall in recalls]


def restore_stock(context: CenterContext, recall: Recall) -> None:
    statement = (
        select(Movement.batch_id, func.sum(Movement.quantity))
        .where(Movement.recall_id == recall.id)
        .group_by(col(Movement.batch_id))
    )
    changes = [
        StockChange(
            product_id=recall.product_id,
            batch=batch_id,
            quantity=-quantity,
            reason="recall_lifted",
            recall_id=recall.id,
        )
        for batch_id, quantity in context.session.exec(statement)
    ]
    post_operation(context, changes)
