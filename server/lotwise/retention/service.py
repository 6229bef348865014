"""Deletes the rows that are only needed for a limited time."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, or_, select

from lotwise.models.idempotency import IdempotencyRecord
from lotwise.models.notification import Device, OutboxMessage
from lotwise.models.user import LoginAttempt, LoginSession

# A manager who has not opened the app since the login session expired still gets pushes.
DEVICE_RETENTION = timedelta(days=30)
LOGIN_ATTEMPT_RETENTION = timedelta(days=1)
IDEMPOTENCY_RECORD_RETENTION = timedelta(days=7)
OUTBOX_MESSAGE_RETENTION = timedelta(days=7)


def delete_expired_rows(session: Session, *, now: datetime) -> None:
    statements = [
        delete(LoginSession).where(
            col(LoginSession.expires_at) < now,
            or_(
                col(LoginSession.id).not_in(select(Device.login_session_id)),
                col(LoginSession.expires_at) < now - DEVICE_RETENTION,
            ),
        ),
        delete(LoginAttempt).where(col(LoginAttempt.created_at) < now - LOGIN_ATTEMPT_RETENTION),
        delete(IdempotencyRecord).where(
            col(IdempotencyRecord.created_at) < now - IDEMPOTENCY_RECORD_RETENTION
        ),
        delete(OutboxMessage).where(
            col(OutboxMessage.status) != "pending",
            col(OutboxMessage.next_attempt_at) < now - OUTBOX_MESSAGE_RETENTION,
        ),
    ]
    for statement in statements:
        session.connection().execute(statement)
