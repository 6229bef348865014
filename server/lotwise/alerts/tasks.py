from celery import shared_task
from sqlmodel import select

from lotwise.alerts.expiry import check_center_expiry
from lotwise.core.clock import get_utc_now
from lotwise.models.organization import Center
from lotwise.notifications.worker_context import open_job_session


@shared_task(name="alerts.check_expiry")
def check_expiry() -> None:
    with open_job_session() as session:
        centers = session.exec(select(Center)).all()
    for center in centers:
        with open_job_session() as session:
            check_center_expiry(session, center, now=get_utc_now())
