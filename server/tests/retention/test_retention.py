from datetime import timedelta

import pytest
from sqlalchemy import inspect

from lotwise.core.clock import get_utc_now
from lotwise.models.idempotency import IdempotencyRecord
from lotwise.models.notification import Device, OutboxMessage
from lotwise.models.user import LoginAttempt, LoginSession
from lotwise.retention.service import delete_expired_rows


def get_past_time(*, days):
    return get_utc_now() - timedelta(days=days)


def is_kept_by_job(database, record):
    with database.create_owner_session() as session, session.begin():
        delete_expired_rows(session, now=get_utc_now())
        return session.get(type(record), inspect(record).identity) is not None


@pytest.mark.parametrize(("days", "is_kept"), [(-1, True), (1, False)])
def test_login_session_is_kept_until_it_expires(database, tenant, staff, days, is_kept):
    login_session = LoginSession(user_id=staff.user_id, expires_at=get_past_time(days=days))

    assert is_kept_by_job(database, tenant.insert_record(login_session)) == is_kept


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (31, False)])
def test_device_outlives_its_expired_login_session_by_30_days(
    database, tenant, manager, days, is_kept
):
    login_session = LoginSession(user_id=manager.user_id, expires_at=get_past_time(days=days))
    tenant.insert_record(login_session)
    device = Device(token=manager.email, login_session_id=login_session.id)

    assert is_kept_by_job(database, tenant.insert_record(device)) == is_kept


@pytest.mark.parametrize(("days", "is_kept"), [(0, True), (2, False)])
def test_login_attempt_is_kept_for_a_day(database, tenant, staff, days, is_kept):
    attempt = LoginAttempt(email=staff.email, created_at=get_past_time(days=days))

    assert is_kept_by_job(database, tenant.insert_record(attempt)) == is_kept


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
def test_idempotency_record_is_kept_for_a_week(database, tenant, staff, days, is_kept):
    record = IdempotencyRecord(
        center_id=staff.center_id,
        user_id=staff.user_id,
        key="key",
        request_hash="",
        response_json="",
        created_at=get_past_time(days=days),
    )

    assert is_kept_by_job(database, tenant.insert_record(record)) == is_kept


@pytest.mark.parametrize(
    ("status", "days", "is_kept"),
    [("delivered", 6, True), ("delivered", 8, False), ("failed", 8, False), ("pending", 8, True)],
)
def test_finished_outbox_message_is_kept_for_a_week(database, tenant, status, days, is_kept):
    message = OutboxMessage(
        center_id=tenant.center_id,
        task_name="test.task",
        payload={},
        status=status,
        next_attempt_at=get_past_time(days=days),
    )

    assert is_kept_by_job(database, tenant.insert_record(message)) == is_kept
