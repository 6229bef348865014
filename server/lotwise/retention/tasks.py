from celery import shared_task

from lotwise.core.clock import get_utc_now
from lotwise.notifications.worker_context import open_job_session
from lotwise.retention import service


@shared_task(name="retention.delete_expired_rows")
def delete_expired_rows() -> None:
    with open_job_session() as session:
        service.delete_expired_rows(session, now=get_utc_now())
