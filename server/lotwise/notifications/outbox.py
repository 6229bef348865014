"""The transactional outbox: a row is the record of a delivery, and a Celery task only triggers it.

A task may therefore be lost or repeated. Delivery is at least once: a worker that dies between
the sending and its commit sends again.
"""

import logging
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, select

from lotwise.core.clock import get_utc_now
from lotwise.core.database import Database, run_after_commit
from lotwise.models.notification import OutboxMessage
from lotwise.notifications.publisher import get_publisher

logger = logging.getLogger(__name__)

OVERDUE_DELAY = timedelta(seconds=5)
MAX_SWEEP_ROW_COUNT = 500

MessageHandler = Callable[[Session, OutboxMessage], None]


class TemporaryDeliveryError(Exception):
    """Another attempt may succeed. What the handler wrote so far is kept."""


class PermanentDeliveryError(Exception):
    """Another attempt would fail in the same way. What the handler wrote so far is kept."""


def queue_outbox_message(
    session: Session, *, center_id: UUID, task_name: str, payload: dict[str, Any]
) -> UUID:
    """Store a message, and start the Celery task `task_name` with its id after the commit."""
    message = OutboxMessage(center_id=center_id, task_name=task_name, payload=payload)
    session.add(message)
    schedule_task(session, message, delay_seconds=0)
    return message.id


def deliver_outbox_message(
    database: Database,
    message_id: UUID,
    *,
    deliver: MessageHandler,
    retry_delays: Sequence[float],
    on_failure: MessageHandler | None = None,
) -> None:
    """Make one attempt, if the message is due. `retry_delays` has the seconds before each retry.

    `on_failure` is called after the last failed attempt, in the same transaction.
    """
    with database.create_owner_session() as session:
        message = session.exec(
            select(OutboxMessage)
            .where(OutboxMessage.id == message_id, OutboxMessage.status == "pending")
            .where(OutboxMessage.next_attempt_at <= get_utc_now())
            .with_for_update(skip_locked=True, key_share=True)
        ).first()
        if message is None:
            return
        error = run_handler(session, message, deliver)
        message.attempt_count += 1
        if error is None:
            message.status = "delivered"
        else:
            record_failure(session, message, error=error, retry_delays=retry_delays)
        if message.status == "failed" and on_failure:
            on_failure(session, message)
        session.commit()


def run_handler(
    session: Session, message: OutboxMessage, deliver: MessageHandler
) -> Exception | None:
    """Return the error of `deliver`. An unexpected one also rolls back what it wrote."""
    try:
        with session.begin_nested():
            try:
                deliver(session, message)
            except (TemporaryDeliveryError, PermanentDeliveryError) as error:
                return error
    except Exception as error:
        logger.exception("Task %s raised for outbox message %s", message.task_name, message.id)
        return error
    return None


def record_failure(
    session: Session, message: OutboxMessage, *, error: Exception, retry_delays: Sequence[float]
) -> None:
    logger.warning(
        "Attempt %d of outbox message %s failed: %r", message.attempt_count, message.id, error
    )
    message.last_error = repr(error)
    if isinstance(error, PermanentDeliveryError) or message.attempt_count > len(retry_delays):
        message.status = "failed"
        return
    delay_seconds = retry_delays[message.attempt_count - 1]
    message.next_attempt_at = get_utc_now() + timedelta(seconds=delay_seconds)
    schedule_task(session, message, delay_seconds=delay_seconds)


def schedule_overdue_messages(session: Session, *, now: datetime) -> None:
    """Start the tasks that never reached the broker, or that it lost."""
    messages = session.exec(
        select(OutboxMessage)
        .where(OutboxMessage.status == "pending")
        .where(OutboxMessage.next_attempt_at < now - OVERDUE_DELAY)
        .order_by(col(OutboxMessage.next_attempt_at))
        .limit(MAX_SWEEP_ROW_COUNT)
    )
    for message in messages:
        schedule_task(session, message, delay_seconds=0)


def schedule_task(session: Session, message: OutboxMessage, *, delay_seconds: float) -> None:
    publisher = get_publisher(session)
    run_after_commit(
        session, lambda: publisher.publish_task(message.task_name, message.id, delay_seconds)
    )
