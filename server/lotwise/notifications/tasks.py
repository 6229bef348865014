from functools import partial
from uuid import UUID

from celery import shared_task

from lotwise.core.clock import get_utc_now
from lotwise.notifications.outbox import deliver_outbox_message, schedule_overdue_messages
from lotwise.notifications.push import SEND_PUSH_TASK
from lotwise.notifications.push_delivery import deliver_push, process_receipts
from lotwise.notifications.worker_context import get_worker_context, open_job_session

PUSH_RETRY_DELAYS_SECONDS = (3, 12)


@shared_task(name=SEND_PUSH_TASK)
def send_push(message_id: str) -> None:
    context = get_worker_context()
    deliver_outbox_message(
        context.database,
        UUID(message_id),
        deliver=partial(deliver_push, client=context.push_client),
        retry_delays=PUSH_RETRY_DELAYS_SECONDS,
    )


@shared_task(name="notifications.sweep_outbox")
def sweep_outbox() -> None:
    with open_job_session() as session:
        schedule_overdue_messages(session, now=get_utc_now())


@shared_task(name="notifications.read_push_receipts")
def read_push_receipts() -> None:
    with open_job_session() as session:
        process_receipts(session, get_worker_context().push_client, now=get_utc_now())
