from uuid import UUID

from sqlmodel import Session

from lotwise.notifications.messages import Push
from lotwise.notifications.outbox import queue_outbox_message

SEND_PUSH_TASK = "notifications.send_push"


def queue_push(session: Session, *, center_id: UUID, push: Push) -> None:
    """Notify the managers and admins of `center_id` once the transaction has committed."""
    queue_outbox_message(
        session, center_id=center_id, task_name=SEND_PUSH_TASK, payload=push.model_dump(mode="json")
    )
