"""Makes a recall follow the goods that its center has already sent."""

from sqlalchemy import update
from sqlmodel import col

from lotwise.auth.context import CenterContext
from lotwise.models.recall import Recall
from lotwise.models.transfer import IS_IN_TRANSIT, IS_TRANSFER_OF_LINE, TransferLine
from lotwise.notifications.events import queue_live_event


def mark_lines_in_transit(context: CenterContext, recall: Recall) -> None:
    """Mark the lines of the recall's lot while it is active, and unmark them once it is lifted.

    The receiver cannot read the sender's recalls, and opens its own for a marked line.
    """
    statement = (
        update(TransferLine)
        .where(
            IS_TRANSFER_OF_LINE,
            IS_IN_TRANSIT,
            col(TransferLine.center_id) == recall.center_id,
            col(TransferLine.product_id) == recall.product_id,
            col(TransferLine.lot_key) == recall.lot_key,
        )
        .values(recall_group_id=None if recall.lifted_at else recall.group_id)
        .returning(col(TransferLine.destination_center_id), col(TransferLine.transfer_id))
    )
    for destination_center_id, transfer_id in context.session.connection().execute(statement):
        for center_id in (recall.center_id, destination_center_id):
            queue_live_event(
                context.session, center_id=center_id, resource="transfers", ids=[transfer_id]
            )
