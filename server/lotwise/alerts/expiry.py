"""The daily expiry check. Its stored alerts only decide whether a digest has something new."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from lotwise.alerts.service import resolve_alerts
from lotwise.core.statements import insert_rows
from lotwise.models.alert import Alert, ExpiryCheck
from lotwise.models.base import generate_id
from lotwise.models.organization import Center
from lotwise.models.stock import IS_IN_STOCK, Batch
from lotwise.notifications.messages import ExpiryDigestPush
from lotwise.notifications.push import queue_push

DIGEST_LOCAL_HOUR = 8
DIGEST_WINDOW_DAYS = 30


def check_center_expiry(session: Session, center: Center, *, now: datetime) -> None:
    """Run the check of `center` once per local day, at the first call from 08:00 on."""
    local_time = now.astimezone(ZoneInfo(center.time_zone))
    today = local_time.date()
    if local_time.hour < DIGEST_LOCAL_HOUR or not claim_check(session, center.id, today):
        return

    expiry_dates = get_latest_expiry_dates(session, center.id, today)
    kept_product_ids, resolved_alert_ids = set(), []
    for alert in list_open_alerts(session, center.id):
        expiry_date = expiry_dates.get(alert.product_id)
        if expiry_date and alert.expiry_date and expiry_date <= alert.expiry_date:
            kept_product_ids.add(alert.product_id)
        else:
            resolved_alert_ids.append(alert.id)
    resolve_alerts(session, resolved_alert_ids)

    alert_values = {"center_id": center.id, "kind": "expiring", "created_at": now}
    new_alerts = [
        {"id": generate_id(), "product_id": product_id, "expiry_date": expiry_date, **alert_values}
        for product_id, expiry_date in expiry_dates.items()
        if product_id not in kept_product_ids
    ]
    insert_rows(session, Alert, new_alerts)
    if new_alerts:
        push = ExpiryDigestPush(product_count=len(expiry_dates), day_count=DIGEST_WINDOW_DAYS)
        queue_push(session, center_id=center.id, push=push)


def claim_check(session: Session, center_id: UUID, today: date) -> bool:
    statement = (
        insert(ExpiryCheck)
        .values(center_id=center_id, check_date=today)
        .on_conflict_do_update(
            index_elements=["center_id"],
            set_={"check_date": today},
            where=col(ExpiryCheck.check_date) < today,
        )
        .returning(col(ExpiryCheck.center_id))
    )
    return session.connection().execute(statement).first() is not None


def get_latest_expiry_dates(
    session: Session, center_id: UUID, today: date
) -> dict[UUID, date | None]:
    """Return, by product id, the latest expiry among the batches inside the digest's window."""
    rows = session.exec(
        select(Batch.product_id, func.max(Batch.expiry_date))
        .where(Batch.center_id == center_id, IS_IN_STOCK)
        .where(col(Batch.expiry_date) <= today + timedelta(days=DIGEST_WINDOW_DAYS))
        .group_by(col(Batch.product_id))
    )
    return dict(rows.all())


def list_open_alerts(session: Session, center_id: UUID) -> list[Alert]:
    statement = select(Alert).where(
        Alert.center_id == center_id, Alert.kind == "expiring", col(Alert.resolved_at).is_(None)
    )
    return list(session.exec(statement))
