from datetime import timedelta
from unittest.mock import Mock

import pytest

from lotwise.core.clock import get_utc_now
from lotwise.models.notification import OutboxMessage
from lotwise.models.organization import Center
from lotwise.notifications.outbox import (
    TemporaryDeliveryError,
    deliver_outbox_message,
    queue_outbox_message,
    schedule_overdue_messages,
)
from tests.support.api import run_concurrently


def queue_message(session, center_id):
    return queue_outbox_message(session, center_id=center_id, task_name="test.task", payload={})


@pytest.fixture
def message_id(database, tenant, publisher):
    with database.create_owner_session() as session, session.begin():
        return queue_message(session, tenant.center_id)


def test_task_starts_after_the_commit(publisher, message_id):
    assert publisher.tasks == [("test.task", message_id, 0)]


def test_rollback_starts_no_task(database, tenant, publisher):
    with database.create_owner_session() as session:
        queue_message(session, tenant.center_id)
        session.rollback()
        session.commit()

    assert publisher.tasks == []


def test_request_can_queue_for_another_center_of_its_organization(database, tenant, staff):
    other_center_id = tenant.create_center("Northgate")

    with database.create_request_session(
        user_id=staff.user_id, center_id=staff.center_id
    ) as session:
        message_id = queue_message(session, other_center_id)
        session.commit()

    with database.create_owner_session() as session:
        assert session.get_one(OutboxMessage, message_id).center_id == other_center_id


def test_repeated_tasks_deliver_once(database, message_id):
    deliver = Mock()

    run_concurrently(
        *[lambda: deliver_outbox_message(database, message_id, deliver=deliver, retry_delays=())]
        * 4
    )

    assert deliver.call_count == 1


def test_retry_is_scheduled_with_its_delay(database, publisher, message_id):
    deliver = Mock(side_effect=TemporaryDeliveryError)

    deliver_outbox_message(database, message_id, deliver=deliver, retry_delays=(60,))

    assert publisher.tasks[-1] == ("test.task", message_id, 60)


def test_repeated_task_does_not_retry_early(database, message_id):
    deliver = Mock(side_effect=TemporaryDeliveryError)

    for _ in range(2):
        deliver_outbox_message(database, message_id, deliver=deliver, retry_delays=(60,))

    assert deliver.call_count == 1


def test_on_failure_runs_once_after_the_last_attempt(database, message_id):
    deliver, on_failure = Mock(side_effect=TemporaryDeliveryError), Mock()

    for _ in range(3):
        deliver_outbox_message(
            database, message_id, deliver=deliver, retry_delays=(0,), on_failure=on_failure
        )

    assert (deliver.call_count, on_failure.call_count) == (2, 1)


def test_unexpected_error_fails_the_attempt_and_keeps_no_write(database, tenant, message_id):
    def deliver(session, message):
        session.get_one(Center, tenant.center_id).name = "Changed"
        session.flush()
        raise KeyError("order_id")

    deliver_outbox_message(database, message_id, deliver=deliver, retry_delays=())

    with database.create_owner_session() as session:
        assert session.get_one(OutboxMessage, message_id).status == "failed"
        assert session.get_one(Center, tenant.center_id).name == "Riverside Dental"


@pytest.mark.parametrize(("seconds", "is_started"), [(-1, False), (6, True)])
def test_sweep_starts_only_overdue_messages(database, tenant, publisher, seconds, is_started):
    # Older than the pending rows of every other test, which share the database.
    due_time = get_utc_now() - timedelta(days=1)
    message = tenant.insert_record(
        OutboxMessage(
            center_id=tenant.center_id, task_name="test.task", payload={}, next_attempt_at=due_time
        )
    )

    with database.create_owner_session() as session, session.begin():
        schedule_overdue_messages(session, now=due_time + timedelta(seconds=seconds))

    assert (("test.task", message.id, 0) in publisher.tasks) == is_started
